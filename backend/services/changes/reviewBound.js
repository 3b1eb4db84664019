import { countOpenReviewsBy } from "../../database/queries/reviews.js";

export const MAX_OPEN_REVIEWS = 1000;
// After a restore, a month of one phone's changes may all be waiting for another phone's.
const MAX_WHILE_RESENDING = 10_000;

/** Bounds the open reviews of each member's changes, within one commit. It reads nothing until a review is wanted. */
export function createReviewBound(trx, orgId) {
  const counts = new Map();
  return {
    async hasRoom({ actor: { userId }, resent }) {
      if (!counts.has(userId)) counts.set(userId, await countOpenReviewsBy(trx, orgId, userId));
      return counts.get(userId) < (resent ? MAX_WHILE_RESENDING : MAX_OPEN_REVIEWS);
    },
    noteOpened: ({ userId }) => counts.set(userId, counts.get(userId) + 1),
  };
}

/** A refusal that is stored with no review, and so stays on the device that made the change. */
export const withNoRoomForReview = (refusal) => ({
  ...refusal.toJSON(),
  message: `${refusal.message} Too many of your changes need review, so this one stays on your device.`,
});
