import { Mutex } from "async-mutex";

/** A folder kept within `maxBytes` by dropping what was used longest ago. Anything in it can be downloaded again. */
export function createFileCache(folder, maxBytes) {
  const writing = new Mutex();
  // In order of use. After a restart, the order in which the files were saved stands in for that.
  let sizes = null;
  let total = 0;

  async function readSizes() {
    const files = (await folder.list()).sort((a, b) => a.savedAt - b.savedAt);
    sizes = new Map(files.map(({ name, size }) => [name, size]));
    total = files.reduce((sum, { size }) => sum + size, 0);
  }

  function note(name, size) {
    total += size - (sizes.get(name) ?? 0);
    sizes.delete(name);
    if (size) sizes.set(name, size);
  }

  async function remove(name) {
    await folder.remove(name);
    note(name, 0);
  }

  async function shrinkTo(bytes) {
    for (const name of sizes.keys()) {
      if (total <= bytes) return;
      await remove(name);
    }
  }

  return {
    read: folder.read,
    async open(name) {
      const file = await folder.open(name);
      if (file && !sizes) await writing.runExclusive(() => sizes ?? readSizes());
      if (file && sizes.has(name)) note(name, sizes.get(name));
      return file;
    },
    write: (name, bytes) =>
      writing.runExclusive(async () => {
        if (!sizes) await readSizes();
        await shrinkTo(maxBytes - bytes.length);
        await folder.write(name, bytes);
        note(name, bytes.length);
      }),
    empty: (keptNames = []) =>
      writing.runExclusive(async () => {
        await readSizes();
        for (const name of sizes.keys()) if (!keptNames.includes(name)) await remove(name);
      }),
  };
}
