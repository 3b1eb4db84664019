import { checkChange, effectOfChange, parseChange, subjectsOfChange } from "@benchstock/domain/changes/index.js";
import { Refusal } from "@benchstock/domain/errors.js";
import { comparable } from "@benchstock/domain/text.js";

/** The issue that a turn-in reverses, where that issue could still fall. */
function issueUndoneBy(view, turnIn) {
  if (turnIn.serialId) return view.serial(turnIn.serialId)?.issueId;
  const isItsIssue = ({ type, itemId, toFrom }) =>
    type === "issue" && itemId === turnIn.itemId && comparable(toFrom) === comparable(turnIn.toFrom);
  const queued = view.pending.filter(({ change }) => isItsIssue(change)).at(-1);
  return queued?.change.clientId ?? view.reviews().find(({ change }) => isItsIssue(change))?.id;
}

/** Turns what a form confirmed into the fields of a queue entry, or throws the Refusal that the server would give. */
export function prepareEntry(view, input, now) {
  const change = parseChange({ ...input, occurredAt: input.occurredAt ?? now });
  if (change.type === "turn_in") change.undoes ??= issueUndoneBy(view, change);
  checkChange({ state: view.state, actor: view.actor, change, now });
  return { change, subjects: subjectsOfChange(view.state, change) };
}

/** What a change would do if it were confirmed now: `{effect}` or `{refusal}`. */
export function previewChange(view, input) {
  const now = new Date().toISOString();
  try {
    const { change } = prepareEntry(view, input, now);
    return { effect: effectOfChange({ state: view.state, actor: view.actor, change, now }) };
  } catch (refusal) {
    if (refusal instanceof Refusal) return { refusal };
    throw refusal;
  }
}
