import { Directory, File, Paths } from "expo-file-system";

const EXTENSION = ".jpg";
const SPARE_BYTES = 1024 * 1024;

/**
 * JPEG files by name. The system may empty a folder that is not `lasting`.
 * No address is ever stored, because iOS moves the app's folders when it is updated.
 */
export function openFolder(folderName, { lasting }) {
  const directory = () =>
    new Directory(lasting ? Paths.document : Paths.cache, "photos", folderName.replace(/[^\w-]/g, "_"));
  const fileOf = (name) => new File(directory(), name + EXTENSION);

  async function remove(name) {
    const file = fileOf(name);
    if (file.exists) file.delete();
  }

  return {
    /** The file appears whole or not at all. */
    async write(name, bytes) {
      const unfinished = `${name}-part`;
      directory().create({ intermediates: true, idempotent: true });
      try {
        const file = fileOf(unfinished);
        file.write(bytes);
        await file.move(fileOf(name), { overwrite: true });
      } catch (error) {
        // iOS gives the cause only in the phone's language.
        throw Paths.availableDiskSpace < bytes.length + SPARE_BYTES ? new Error("The disk is full.") : error;
      } finally {
        await remove(unfinished);
      }
    },
    /** Resolves to the bytes, or to null. */
    read: async (name) => (fileOf(name).exists ? fileOf(name).bytes() : null),
    /** Resolves to what a FormData and `sourceOf` take, or to null. */
    async open(name) {
      const { exists, uri } = fileOf(name);
      return exists ? { uri, name: name + EXTENSION, type: "image/jpeg" } : null;
    },
    async list() {
      const files = directory().exists ? directory().list() : [];
      return files.map((file) => ({
        name: file.name.replace(EXTENSION, ""),
        size: file.size,
        savedAt: file.lastModified,
      }));
    },
    remove,
  };
}

/** An opened file as an image's source. Call `release` once it is off the screen. */
export const sourceOf = ({ uri }) => ({ source: { uri }, release() {} });
