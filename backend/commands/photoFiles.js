import { pagesOf } from "../database/copy.js";
import { keysOfPhoto } from "../services/photos/store.js";

const FILES_AT_ONCE = 8;

/** Asks `isSound(key)` of each file of each live photo. Resolves to the `count` of photos and the keys that `failed`. */
export async function checkPhotoFiles(db, isSound) {
  const result = { count: 0, failed: [] };
  for await (const page of pagesOf(db, "photos", ["storageKey", "deletedAt"])) {
    const live = page.filter(({ deletedAt }) => !deletedAt);
    const keys = live.flatMap((photo) => Object.values(keysOfPhoto(photo))).values();
    const work = async () => {
      for (const key of keys) if (!(await isSound(key))) result.failed.push(key);
    };
    await Promise.all(Array.from({ length: FILES_AT_ONCE }, work));
    result.count += live.length;
  }
  return result;
}

/** Copies the photos that a database lists between two stores, and resolves to their number. */
export async function copyPhotos(db, from, to) {
  const { count, failed } = await checkPhotoFiles(db, async (key) => {
    const bytes = await from.read(key);
    if (bytes) await to.put(key, bytes);
    return bytes || to.exists(key);
  });
  // A lost photo is no reason to leave the ledger uncopied.
  for (const key of failed) console.error(`The photo file ${key} is missing, so it was not copied.`);
  return count;
}
