import { canSeeReview } from "@benchstock/domain/permissions.js";

const NEWS_FOR_MS = 30 * 24 * 60 * 60_000;

/** What the member has to review, in some sections or in all. What belongs to no section is only among all. */
export const listReviews = (view, sectionIds) =>
  sectionIds
    ? view.reviews().filter(({ sectionId }) => sectionIds.includes(sectionId))
    : [...view.refusedHereOnly, ...view.reviews()];

/** The dismissed and corrected reviews that are the member's to see, the last to be settled first. */
export const listSettledReviews = (view) =>
  view
    .all("reviews")
    .filter((review) => review.state !== "open" && canSeeReview(view.actor, review))
    .sort((a, b) => (a.deletedAt < b.deletedAt ? 1 : -1));

/** The member's own changes that someone else has lately dismissed. */
export function ownDismissalIds(view) {
  const { userId, displayName } = view.actor;
  const isRecent = ({ deletedAt }) => Date.parse(view.now()) - Date.parse(deletedAt) < NEWS_FOR_MS;
  return view
    .all("reviews")
    .filter((review) => review.state === "dismissed" && review.userId === userId)
    .filter((review) => review.settledByName !== displayName && isRecent(review))
    .map(({ id }) => id);
}
