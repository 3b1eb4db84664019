import { found, invalidField, Refusal } from "../errors.js";
import { canDismissReview, canSeeReview } from "../permissions.js";

export function openReview(state, id) {
  const review = found(state.review(id));
  if (review.state !== "open") throw new Refusal("already_settled");
  return review;
}

/** A settled review leaves every phone's list, so it travels as a deleted row. */
export const settle = ({ actor, change, now }, review, state) => ({
  ...review,
  state,
  settledBy: change.clientId,
  settledByName: actor.displayName,
  settledNote: change.note ?? null,
  deletedAt: now,
});

/** Any small change would otherwise make a refused issue disappear without a lead. */
export function checkReplacement({ state, actor, change }, [{ itemId }], kind) {
  const review = openReview(state, change.replaces);
  if (!canSeeReview(actor, review)) throw new Refusal("forbidden");
  if (review.kind !== change.kind || review.change.type !== change.type) {
    throw invalidField("replaces", "A refused change is replaced by one of its own kind.");
  }
  if (itemId !== review.itemId && !canDismissReview(actor, review, kind)) {
    throw new Refusal("forbidden", { message: "Only a section lead can settle this with another item." });
  }
}
