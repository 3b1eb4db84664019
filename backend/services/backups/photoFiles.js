import { pagesOf } from "../../database/copy.js";
import { keysOfPhoto } from "../photos/store.js";

const FILES_AT_ONCE = 8;

/** Asks `isSound(key)` of each file of each live photo. Resolves to the `count` of photos and the keys that `failed`. */
export async function checkPhotoFiles(db, isSound) {
  const result = { count: 0, failed: [] };
  for await (const page of pagesOf(db, "photos", ["storageKey", "deletedAt"])) {
    const live = page.filter(({ storageKey, deletedAt }) => storageKey && !deletedAt);
    const keys = live.flatMap((photo) => Object.values(keysOfPhoto(photo))).values();
    const work = async () => {
      for (const key of keys) if (!(await isSound(key))) result.failed.push(key);
    };
    // All must have ended before a failure has their folder removed.
    const ended = await Promise.allSettled(Array.from({ length: FILES_AT_ONCE }, work));
    for (const { status, reason } of ended) if (status === "rejected") throw reason;
    result.count += live.length;
  }
  return result;
}

/**
 * Copies between two stores the photos that a database lists, and resolves as `checkPhotoFiles` does.
 * A key's bytes never change, so with `onlyNew` a file that is already there is not read again.
 */
export const copyPhotos = (db, from, to, { onlyNew } = {}) =>
  checkPhotoFiles(db, async (key) => {
    if (onlyNew && (await to.exists(key))) return true;
    const bytes = await from.read(key);
    if (bytes) await to.put(key, bytes);
    return bytes || to.exists(key);
  });

export const describeMissing = (keys) =>
  [...keys.map((key) => `The photo file ${key} is missing.`), `Photo files missing: ${keys.length}.`].join("\n");
