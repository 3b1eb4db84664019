import path from "node:path";
import { createFolderStore } from "./folderStore.js";
import { createS3Store } from "./s3Store.js";

/** Where a photo's files are, from its row. */
export const keysOfPhoto = ({ storageKey }) => ({
  full: storageKey,
  thumb: storageKey.replace(/\.jpg$/, ".thumb.jpg"),
});

/**
 * Photo files by key, in a bucket when `s3` is set and otherwise in `dataDir`.
 *
 * - `put(key, bytes)` resolves once the whole file is stored durably. A failed one leaves nothing.
 * - `read(key)` resolves to a Buffer, or to null if there is no such file.
 * - `exists(key)` resolves to true or false.
 * - `remove(key)` accepts a file that is already gone.
 * - `removeHalfWritten(before)` removes what a `put` left when its process was killed, if that was before a time.
 */
export const createPhotoStore = ({ s3, dataDir }) =>
  s3 ? createS3Store(s3) : createFolderStore(path.join(dataDir, "photos"));
