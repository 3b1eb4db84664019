import { useSyncExternalStore } from "react";
import { storage } from "../services/storage";
import { prefixOf, storedScopes } from "../sync/keys";
import { unsentPhotosOnDevice } from "../sync/photos/records";
import { closeEngine, engineFor, scopeOf, useSnapshots } from "./engines";
import { recoverPickedPhotos } from "./photoCapture";
import { followEngines, photoQueueOf, usePhotoQueue } from "./photoQueues";
import { onSignOut } from "./session";

async function clearCaches() {
  for (const scope of await storedScopes(storage)) {
    if (prefixOf(scope) !== prefixOf(scopeOf(scope.orgId))) continue;
    const engine = engineFor(scope.orgId);
    await photoQueueOf(engine).clearCache();
    await closeEngine(engine);
  }
}

export function startPhotos() {
  useSnapshots.subscribe(followEngines);
  onSignOut(clearCaches);
  Promise.allSettled([recoverPickedPhotos()]);
}

/** Part of the photos taken on this device that the pull has yet to bring back; `sync/photos/standing.js` has their fields. */
export function useLocalPhotos(select = (photos) => photos) {
  const queue = usePhotoQueue();
  return useSyncExternalStore(queue.subscribe, () => select(queue.snapshot()));
}

export const isWaiting = ({ state }) => state !== "uploaded";

/** How many photos of the organization on screen are not yet uploaded. */
export const useWaitingPhotoCount = () => useLocalPhotos((photos) => photos.filter(isWaiting).length);

/** How many of those ask for a person's attention. */
export const useFailedPhotoCount = () =>
  useLocalPhotos((photos) => photos.filter(({ state }) => state === "failed").length);

/** Every photo queue on this device with unsent photos, as `{scope, photos}`, whoever is signed in. */
export const readUnsentPhotos = () => unsentPhotosOnDevice(storage);
