import { checkChange, effectOfChange, parseChange, subjectsOfChange } from "@benchstock/domain/changes/index.js";
import { isoTime } from "@benchstock/domain/clock.js";
import { Refusal } from "@benchstock/domain/errors.js";

/** An entry's change as the server will date it, as far as this device can tell. */
export function onServerClock({ change, lastSync }) {
  if (!lastSync?.error) return change;
  return { ...change, occurredAt: isoTime(Math.max(0, Date.parse(change.occurredAt) + lastSync.error)) };
}

const contextOf = ({ state, actor }, change, now) => ({ state, actor, change, now });

/**
 * Turns what a form confirmed into the fields of a queue entry, or throws the Refusal that the server would give.
 * A form gives `occurredAt` only by the server's clock, as when it corrects a refused change.
 */
export function prepareEntry(view, input) {
  const change = parseChange({ ...input, occurredAt: input.occurredAt ?? isoTime(view.deviceNow()) });
  // A turn-in from a stale screen must not take a serial from its next holder.
  if (change.type === "turn_in" && change.serialId) change.undoes ??= view.serial(change.serialId)?.issueId;
  const entry = { change, ...(input.occurredAt ? { isServerTime: true } : { lastSync: view.lastSync }) };
  checkChange(contextOf(view, onServerClock(entry), view.now()));
  return { ...entry, subjects: subjectsOfChange(view.state, change) };
}

/** What a change would do if it were confirmed now: `{effect}` or `{refusal}`. */
export function previewChange(view, input) {
  try {
    return { effect: effectOfChange(contextOf(view, onServerClock(prepareEntry(view, input)), view.now())) };
  } catch (refusal) {
    if (refusal instanceof Refusal) return { refusal };
    throw refusal;
  }
}
