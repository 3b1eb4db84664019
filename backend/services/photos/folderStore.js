import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { flushFolder, makeFolder, rename } from "../../disk.js";

const unlessMissing = (value) => (error) => {
  if (error.code === "ENOENT") return value;
  throw error;
};

export function createFolderStore(root) {
  const fileOf = (key) => path.resolve(root, key);
  return {
    async put(key, bytes) {
      const file = fileOf(key);
      const unfinished = `${file}.${randomUUID()}.part`;
      await makeFolder(path.dirname(file));
      try {
        await fs.writeFile(unfinished, bytes, { mode: 0o600, flush: true });
        await rename(unfinished, file);
      } catch (error) {
        await fs.rm(unfinished, { force: true });
        throw error;
      }
      await flushFolder(path.dirname(file));
    },
    read: (key) => fs.readFile(fileOf(key)).catch(unlessMissing(null)),
    exists: (key) => fs.access(fileOf(key)).then(() => true, unlessMissing(false)),
    remove: (key) => fs.rm(fileOf(key), { force: true }),
    async removeHalfWritten(before) {
      for await (const entry of await fs.opendir(root, { recursive: true }).catch(unlessMissing([]))) {
        if (!entry.name.endsWith(".part")) continue;
        const file = path.join(entry.parentPath, entry.name);
        const stats = await fs.stat(file).catch(unlessMissing(null));
        if (stats && stats.mtimeMs < before) await fs.rm(file, { force: true });
      }
    },
  };
}
