import { found, invalidField, Refusal } from "../errors.js";
import { canDismissReview, canSeeReview } from "../permissions.js";
import { idSchema } from "../text.js";
import { changeSchema, noteSchema, requireNote } from "./shared.js";

function openReview(state, id) {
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

export function checkReplacement({ state, actor, change }) {
  const review = openReview(state, change.replaces);
  if (!canSeeReview(actor, review)) throw new Refusal("forbidden");
  // Otherwise any small edit would make a refused issue disappear without a lead.
  if (review.kind !== change.kind || review.change.type !== change.type) {
    throw invalidField("replaces", "A refused change is replaced by one of its own kind.");
  }
}

export const dismissReview = {
  schema: changeSchema({ reviewId: idSchema, note: noteSchema }),
  checkFields: ({ note }) => requireNote(note),

  check({ state, actor, change }) {
    if (!canDismissReview(actor, openReview(state, change.reviewId))) throw new Refusal("forbidden");
  },

  effect: (context) => ({ review: settle(context, found(context.state.review(context.change.reviewId)), "dismissed") }),
};
