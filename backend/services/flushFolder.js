import fs from "node:fs/promises";

/** A file's name is on the disk only once its folder has been flushed. Windows does that unasked. */
export async function flushFolder(folder) {
  if (process.platform === "win32") return;
  const handle = await fs.open(folder);
  await handle.sync().finally(() => handle.close());
}
