import { useWaitingPhotoCount } from "../../hooks/useLocalPhotos";
import { useSnapshot } from "../../hooks/useSnapshot";

/** Unanswered changes and photos. */
export const usePendingCount = () => useSnapshot(({ view }) => view.pending.length) + useWaitingPhotoCount();

export const useReviewCount = () => useSnapshot(({ view }) => view.reviews().length + view.refusedHereOnly.length);

/** The ids of the user's own refused changes. */
export const ownRefusalIds = (view) => [
  ...view
    .reviews()
    .filter(({ userId }) => userId === view.actor.userId)
    .map(({ id }) => id),
  ...view.refusedHereOnly.map(({ change }) => change.clientId),
];
