import { Refusal } from "@benchstock/domain/errors.js";
import { ignoreFailure } from "../platform/ignoreFailure";
import { storage } from "../platform/storage";
import { surrenderCatalogSpace } from "../stores/catalog";
import { openEngines } from "../stores/engines";
import { useSession } from "../stores/session";
import { dropOthersBundles } from "../sync/journal";
import { isOutOfRoom } from "../utils/errors";
import { photoQueueOf } from "./photoQueues";

// The server has all that is freed here, and freeing it needs no room of its own.

const allOf = (steps) => Promise.all(steps.map(ignoreFailure));

export const freeCatalogAndPhotos = () =>
  allOf([surrenderCatalogSpace(), ...openEngines().map((engine) => photoQueueOf(engine).emptyCache())]);

/** They are downloaded again when the user next switches organization or returns to the app. Others' journal entries go too. */
function freeOtherOrganizations() {
  const others = openEngines().filter(({ scope }) => scope.orgId !== useSession.getState().orgId);
  return allOf([dropOthersBundles(storage), ...others.map((engine) => engine.clearCache())]);
}

/** Runs a write of unsent work. If the device refuses it, caches give way, those that are missed least first. */
export async function withRoomMade(write) {
  try {
    return await write();
  } catch (error) {
    // Not every system says that it is full, so any failure to store is taken for that at first.
    if (error instanceof Refusal) throw error;
    await freeCatalogAndPhotos();
  }
  return write().catch((error) => (isOutOfRoom(error) ? freeOtherOrganizations().then(write) : Promise.reject(error)));
}
