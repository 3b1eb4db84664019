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

/** Resolves to whether `to` has the file. A key's bytes never change, so with `onlyNew` one that is there is not read again. */
async function copyFile(key, from, to, { onlyNew } = {}) {
  if (onlyNew && (await to.exists(key))) return true;
  const bytes = await from.read(key);
  if (bytes) await to.put(key, bytes);
  return bytes || to.exists(key);
}

/** Copies between two stores the photos that a database lists, and resolves as `checkPhotoFiles` does. */
export const copyPhotos = (db, from, to, options) => checkPhotoFiles(db, (key) => copyFile(key, from, to, options));

/** Resolves to whether `to` now has all of one photo's files. */
export async function copyPhoto(photo, from, to) {
  for (const key of Object.values(keysOfPhoto(photo)))
    if (!(await copyFile(key, from, to, { onlyNew: true }))) return false;
  return true;
}

export const describeMissing = (keys) =>
  [...keys.map((key) => `The photo file ${key} is missing.`), `Photo files missing: ${keys.length}.`].join("\n");
