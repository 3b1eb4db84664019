import {
  checkChange,
  effectOfChange,
  kindOf,
  parseChange,
  subjectsOfChange,
} from "@benchstock/domain/changes/index.js";
import { isoTime } from "@benchstock/domain/clock.js";
import { Refusal } from "@benchstock/domain/errors.js";
import { RECORDS } from "@benchstock/domain/records.js";
import { layOver } from "@benchstock/domain/rowSet.js";

/** An entry's change as the server will date it, as far as this device can tell. */
export function onServerClock({ change, lastSync }) {
  if (!lastSync?.error) return change;
  return { ...change, occurredAt: isoTime(Math.max(0, Date.parse(change.occurredAt) + lastSync.error)) };
}

const contextOf = ({ state, actor }, change, now) => ({ state, actor, change, now });

/**
 * Turns what a form confirmed into the fields of a queue entry, or throws the Refusal that the server would give.
 * A form gives `occurredAt` by the server's clock, as when it corrects a refused change, unless it says `isDeviceTime`.
 */
function prepareEntry(view, input) {
  const change = parseChange({ ...input, occurredAt: input.occurredAt ?? isoTime(view.deviceNow()) });
  const utcOffset = -new Date(change.occurredAt).getTimezoneOffset();
  if (utcOffset) change.utcOffset = Math.round(utcOffset);
  Object.assign(change, kindOf(change).asSeen?.(view.state, change));
  // A turn-in from a stale screen must not take a serial from its next holder.
  if (change.type === "turn_in" && change.serialId) change.undoes ??= view.state.serial(change.serialId)?.issueId;
  const entry = {
    change,
    ...(input.occurredAt && !input.isDeviceTime ? { isServerTime: true } : { lastSync: view.lastSync }),
  };
  checkChange(contextOf(view, onServerClock(entry), view.now()));
  return { ...entry, subjects: subjectsOfChange(view.state, change) };
}

/**
 * What some changes would do if they were confirmed now, each after those before it: `{entry, effect}` or `{refusal}`
 * for each. The view is left as it is.
 */
export function previewChanges(view, inputs) {
  const { laid, state } = layOver(view.state.source);
  const trial = { ...view, state };
  return inputs.map((input) => {
    try {
      const entry = prepareEntry(trial, input);
      const effect = effectOfChange(contextOf(trial, onServerClock(entry), view.now()));
      for (const [record, row] of effect) laid[RECORDS[record].list].put(row);
      return { entry, effect };
    } catch (refusal) {
      if (refusal instanceof Refusal) return { refusal };
      throw refusal;
    }
  });
}

export const previewChange = (view, input) => previewChanges(view, [input])[0];

/** The queue entries of some changes. Throws the first Refusal among them. */
export function prepareEntries(view, inputs) {
  return previewChanges(view, inputs).map(({ entry, refusal }) => {
    if (refusal) throw refusal;
    return entry;
  });
}
