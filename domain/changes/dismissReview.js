import { found, Refusal } from "../errors.js";
import { canDismissReview } from "../permissions.js";
import { idSchema } from "../text.js";
import { openReview, settle } from "./reviews.js";
import { changeSchema, noteSchema, requireNote } from "./shared.js";

export const dismissReview = {
  name: "review.dismiss",
  route: "POST /reviews/:reviewId/dismiss",
  status: 204,
  mayLackAnId: true,
  schema: changeSchema({ reviewId: idSchema, note: noteSchema }),
  checkFields: ({ note }) => requireNote(note),
  right: () => "settleReviews",
  reads: (state, { reviewId }) => state.item(state.review(reviewId)?.itemId),
  subjects: (state, { reviewId }) => [{ itemId: state.review(reviewId)?.itemId }],

  check({ state, actor, change }, _right, kindOf) {
    const review = openReview(state, change.reviewId);
    if (!canDismissReview(actor, review, kindOf(review))) throw new Refusal("forbidden");
  },

  effect: (context) => [["review", settle(context, found(context.state.review(context.change.reviewId)), "dismissed")]],
};
