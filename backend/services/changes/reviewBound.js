import { countOpenReviewsBy } from "../../database/queries/reviews.js";

export const MAX_OPEN_REVIEWS = 1000;
const NO_ROOM = " Too many of your changes need review, so this one stays on your device.";

/** Bounds the open reviews of each member's changes, within one commit. It reads nothing until a review is wanted. */
export function createReviewBound(trx, orgId) {
  const counts = new Map();
  return {
    async takeRoom({ actor: { userId }, isReplayed, refusal, reviewId }) {
      // No device holds a replayed change, so it gets a review unless it was first refused without one.
      if (isReplayed) return !refusal || !!reviewId;
      counts.set(userId, (counts.get(userId) ?? (await countOpenReviewsBy(trx, orgId, userId))) + 1);
      return counts.get(userId) <= MAX_OPEN_REVIEWS;
    },

    /** A refusal that is stored with no review stays on the device that made the change. */
    turnAway: ({ status, refusal }, { isReplayed }) => ({
      status,
      refusal: isReplayed ? refusal : { ...refusal, message: refusal.message + NO_ROOM },
    }),
  };
}
