import { v7 as uuid } from "uuid";
import { createLocalLock } from "../mobile/src/platform/localLock.js";
import { systemClock } from "../mobile/src/sync/loop.js";
import { createPhotoQueue } from "../mobile/src/sync/photos/queue.js";

/**
 * A phone's photo folders in memory, as `openFolder`. `files` maps a folder and a name to `{bytes, savedAt}`.
 * `beforeWrite({name, lasting, isRemoval})` may throw, as a crash or a full disk would.
 */
export function memoryFolders({ files = new Map(), clock = systemClock, beforeWrite = () => {} } = {}) {
  return function openFolder(folderName, { lasting }) {
    const prefix = `${folderName}/`;
    const read = async (name) => files.get(prefix + name)?.bytes ?? null;
    return {
      read,
      async write(name, bytes) {
        await beforeWrite({ name, lasting, isRemoval: false });
        files.set(prefix + name, { bytes, savedAt: clock.now() });
      },
      async remove(name) {
        await beforeWrite({ name, lasting, isRemoval: true });
        files.delete(prefix + name);
      },
      open: (name) => read(name).then((bytes) => bytes && new Blob([bytes], { type: "image/jpeg" })),
      list: async () =>
        [...files]
          .filter(([path]) => path.startsWith(prefix))
          .map(([path, { bytes, savedAt }]) => ({ name: path.slice(prefix.length), size: bytes.length, savedAt })),
    };
  };
}

/** The names in one of those folders: "unsent", "full" or "thumb". */
export const namesIn = (files, folder) =>
  [...files.keys()].map((path) => path.split("/")).flatMap((parts) => (parts.at(-2) === folder ? [parts.at(-1)] : []));

/** The app's real photo queue under plain Node, beside a phone from `openPhone`. */
export const openPhotoQueue = (phone, overrides) =>
  createPhotoQueue({
    engine: phone,
    storage: phone.storage,
    openFolder: memoryFolders(),
    transport: phone.photos,
    clock: systemClock,
    lock: createLocalLock(),
    newId: uuid,
    ...overrides,
  });
