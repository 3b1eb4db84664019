import { Semaphore } from "async-mutex";
import { ignoreFailure } from "../../platform/ignoreFailure.js";
import { createFileCache } from "./cache.js";
import { cacheFolderOf } from "./records.js";

const CACHE_BYTES = { thumb: 40 * 2 ** 20, full: 100 * 2 ** 20 };
// A browser opens six connections to a server, and changes must always find one free.
const DOWNLOADS_AT_ONCE = 3;

/** Finds a photo to show: among the `unsent`, then in the cache, then on the server. */
export function createLibrary({ scope, openFolder, unsent, transport, isStopped, cacheBytes = CACHE_BYTES }) {
  const cacheOf = (size) => createFileCache(cacheFolderOf(scope, openFolder, size), cacheBytes[size]);
  const caches = { thumb: cacheOf("thumb"), full: cacheOf("full") };
  const downloads = new Semaphore(DOWNLOADS_AT_ONCE);

  function download(id, size, isWanted) {
    async function whenItsTurnComes() {
      const cached = await caches[size].open(id);
      if (cached || !isWanted()) return cached;
      const bytes = await transport.download(id, size);
      // After a sign-out nothing more may be cached.
      if (isStopped()) return null;
      await caches[size].write(id, bytes);
      return caches[size].open(id);
    }
    // The photo that a person opened goes ahead of a list's thumbnails.
    return downloads.runExclusive(whenItsTurnComes, 1, size === "full" ? 1 : 0);
  }

  return {
    /** Resolves to a file, as a folder opens it. `isWanted()` lets a row that has scrolled away skip its download. */
    async open(id, size, isWanted = () => true) {
      const file = (await caches[size].open(id)) ?? (await unsent.open(id));
      if (file) return file;
      // A photo that was taken here has no thumbnail yet, and stands in for it this once.
      const standIn = await caches.full.open(id);
      if (!standIn) return download(id, size, isWanted);
      ignoreFailure(download(id, size, isWanted));
      return standIn;
    },
    /** Caches a photo that has just been uploaded. With no room for it, it is downloaded when next wanted. */
    keep: (id, bytes) => bytes && ignoreFailure(caches.full.write(id, bytes)),
    readKept: caches.full.read,
    empty: (keptIds = []) => Promise.all([caches.thumb.empty(), caches.full.empty(keptIds)]),
  };
}
