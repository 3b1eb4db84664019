import { found, invalidField, Refusal } from "../errors.js";
import { canDismissReview, canSeeReview } from "../permissions.js";
import { loanNamed } from "./loans.js";
import { timeOf } from "./shared.js";

export function openReview(state, id) {
  const review = found(state.review(id));
  if (review.state !== "open") throw new Refusal("already_settled");
  return review;
}

/** A settled review leaves every phone's list, so it travels as a deleted row. A correction is its last attempt. */
export function settle(context, review, state) {
  const { actor, change, now } = context;
  const correction = { change: { ...change, occurredAt: timeOf(context) }, userName: actor.displayName };
  return {
    ...review,
    ...(state === "replaced" && { lastAttempt: correction }),
    state,
    settledBy: change.clientId,
    settledByName: actor.displayName,
    settledNote: change.note ?? null,
    deletedAt: now,
  };
}

/** The change that corrected a review. One that was settled before release 0.3.0 did not keep it. */
export const correctionOf = ({ lastAttempt, settledBy }) =>
  lastAttempt && lastAttempt.change.clientId === settledBy ? lastAttempt.change : undefined;

function requireNoLess(state, change, refused) {
  // With no quantity, a change is of one serial, or of all that its loan has out.
  const amountOf = ({ quantity }) => quantity ?? loanNamed(state, change.loanId)?.quantity ?? 1;
  if (amountOf(change) >= amountOf(refused)) return;
  const message = `Only a section lead can record less than the ${amountOf(refused)} that was refused. Ask one to correct it.`;
  throw new Refusal("forbidden", { message, details: { quantity: message } });
}

/** To replace a refused change by another item, or by less, dismisses some of it. That takes the right to dismiss. */
export function checkReplacement({ state, actor, change }, [{ itemId }], kind) {
  const review = openReview(state, change.replaces);
  if (!canSeeReview(actor, review)) throw new Refusal("forbidden");
  if (review.kind !== change.kind || review.change.type !== change.type) {
    throw invalidField("replaces", "A refused change is replaced by one of its own kind.");
  }
  if (canDismissReview(actor, review, kind)) return;
  if (itemId !== review.itemId) {
    throw new Refusal("forbidden", { message: "Only a section lead can settle this with another item." });
  }
  requireNoLess(state, change, review.change);
}
