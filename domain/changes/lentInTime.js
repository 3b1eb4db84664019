/** A tool cannot come back before it has left. These say which loans a late change can be of. */
import { readMovementsAfter } from "../counts/balance.js";
import { Refusal } from "../errors.js";
import { sortedByKey } from "../order.js";
import { notSignedOut, standingId } from "./loans.js";
import { timeOf } from "./shared.js";

/**
 * The latest that a loan can have begun and be ended at a time. That is the time itself, unless a later turn-in of that
 * person's, or of that serial, arrived first and closed the loan that was meant. The two then change places.
 */
export function latestLoanAt({ state, now }, { itemId, serialId, personId, occurredAt }) {
  let until = timeOf({ change: { occurredAt }, now });
  const later = until >= now ? [] : readMovementsAfter(state, itemId, occurredAt);
  const lentAt = new Map(later.map((line) => [line.id, line.occurredAt]));
  const isAlike = (line) => (serialId ? line.serialId === serialId : line.personId === personId);
  const theirs = later.filter((line) => !line.undoes && line.occurredAt <= now && isAlike(line));
  const waitingIds = new Set(state.unrecordedReturnsOf(theirs.length > 0 && itemId).map(({ id }) => id));
  // An unrecorded turn-in names no loan. One that is no longer waiting was explained by an issue, from before or since.
  let explainedSince = 0;
  for (const line of sortedByKey(theirs, (each) => each.occurredAt)) {
    const { id, type, fitted } = line;
    const [loanId, hasGoneOut] = fitted ? [line.issueId, line.delta] : [line.loanId, line.outDelta];
    if (type === "issue" && !hasGoneOut) explainedSince++;
    if (type !== "turn_in" || waitingIds.has(id)) continue;
    if (loanId ? !(lentAt.get(loanId) > until) : --explainedSince < 0) until = line.occurredAt;
  }
  return until;
}

const latestTimeOf = ({ occurredAt, occurredBy }) => occurredBy ?? occurredAt;

/** Reads what `requireLentInTime` will. */
export function readLentInTime(state, change, itemId) {
  const refused = itemId && state.review(change.replaces)?.change;
  if (!refused) return;
  standingId(state, refused.loanId ?? refused.undoes);
  readMovementsAfter(state, itemId, latestTimeOf(refused));
  state.unrecordedReturnsOf(itemId);
}

/**
 * A correction tells of what happened when its change was refused, so it is not of a loan or a fitting that began later.
 * The one that the refused change named was there for its author to see, whatever the clocks say.
 */
export function requireLentInTime(context, { itemId, serialId }, { id, personId, since }) {
  const { state, change, now } = context;
  const refused = state.review(change.replaces)?.change;
  if (!refused || since > now || id === standingId(state, refused.loanId ?? refused.undoes)) return;
  if (since <= latestLoanAt(context, { itemId, serialId, personId, occurredAt: latestTimeOf(refused) })) return;
  throw notSignedOut("That loan began after this happened. Choose an earlier one, or have this dismissed.");
}

/** The lines that say that a loan was fitted after a turn-in of it. */
export const fitsAfter = (state, change, held) =>
  readMovementsAfter(state, change.itemId, held?.isFitted && !change.isUndo && latestTimeOf(change)).filter(
    ({ type, undoes, loanId }) => type === "fit" && !undoes && loanId === held.id,
  );

/** Either that fitting is wrong, or the part went out again. Ending it in silence would lose where the part is. */
export function requireNotFittedSince({ state, change, now }, held) {
  if (!fitsAfter(state, change, held).some(({ occurredAt }) => occurredAt <= now)) return;
  const message = `It has since been recorded as fitted to ${held.equipment}. If it is not there, undo that first.`;
  throw new Refusal("serial_unavailable", { message });
}
