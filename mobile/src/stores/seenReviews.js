import { create } from "zustand";

/** The refusals that the user has looked at since the app opened. The banner stops calling for those. */
export const useSeenReviews = create(() => ({}));

export const markReviewsSeen = (ids) => useSeenReviews.setState(Object.fromEntries(ids.map((id) => [id, true])));
