import { useSyncExternalStore } from "react";
import { photoQueueOf } from "../actions/photoQueues";
import { engineFor } from "../stores/engines";
import { useSession } from "../stores/session";

/** The queue of the organization on screen. */
export const usePhotoQueue = () => photoQueueOf(engineFor(useSession((session) => session.orgId)));

/** Part of the photos taken on this device that the pull has yet to bring back; `sync/photos/status.js` has their fields. */
export function useLocalPhotos(select = (photos) => photos) {
  const queue = usePhotoQueue();
  return useSyncExternalStore(queue.subscribe, () => select(queue.shown()));
}

/** The photos that were removed on this device: `hidden` though the cached rows have them, and `untold` to the server. */
export function usePhotoRemovals(select = (removals) => removals) {
  const queue = usePhotoQueue();
  return useSyncExternalStore(queue.subscribe, () => select(queue.removals()));
}

export const isWaiting = ({ state }) => state !== "uploaded";

/** How many photos of the organization on screen are not yet uploaded, or not yet withdrawn. */
export const useWaitingPhotoCount = () =>
  useLocalPhotos((photos) => photos.filter(isWaiting).length) + usePhotoRemovals(({ untold }) => untold.length);

/** How many of those ask for a person's attention. */
export const useFailedPhotoCount = () =>
  useLocalPhotos((photos) => photos.filter(({ state }) => state === "failed").length);
