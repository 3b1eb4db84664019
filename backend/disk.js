/** Making, renaming and flushing, in ways that also work on Windows and on a network share. */
import fs from "node:fs/promises";
import path from "node:path";
import pRetry from "p-retry";
import { OperatorError } from "./operatorError.js";

const CANNOT_FLUSH_FOLDERS = ["EINVAL", "ENOTSUP"];
const HELD_BY_ANOTHER_PROGRAM = ["EPERM", "EACCES", "EBUSY"];
const RENAME_TRIES = { retries: Infinity, minTimeout: 10, maxTimeout: 1000, maxRetryTime: 60_000 };

const isFolder = (place) =>
  fs.stat(place).then(
    (stats) => stats.isDirectory(),
    () => false,
  );

/** A file's name is on the disk only once its folder has been flushed. Windows and shares see to that themselves. */
export async function flushFolder(folder) {
  if (process.platform === "win32") return;
  const handle = await fs.open(folder);
  try {
    await handle.sync();
  } catch (error) {
    if (!CANNOT_FLUSH_FOLDERS.includes(error.code)) throw error;
  } finally {
    await handle.close();
  }
}

/** Makes a private folder and any above it. One that exists is left alone, since Windows refuses a drive's root. */
export async function makeFolder(folder) {
  if (await isFolder(folder)) return;
  const firstMade = await fs.mkdir(folder, { recursive: true, mode: 0o700 });
  if (!firstMade) return;
  for (let made = folder; made.length >= firstMade.length; made = path.dirname(made)) {
    await flushFolder(path.dirname(made));
  }
}

/** Waits for a virus scanner, which holds a new file and the folder that it is in. */
export async function rename(from, to) {
  // Windows gives the same code when a folder is in the way, which no waiting helps.
  const isHeld = async (error) => HELD_BY_ANOTHER_PROGRAM.includes(error.code) && !(await isFolder(to));
  try {
    await pRetry(() => fs.rename(from, to), { ...RENAME_TRIES, shouldRetry: ({ error }) => isHeld(error) });
  } catch (error) {
    if (!(await isHeld(error))) throw error;
    throw new OperatorError(
      `${from} could not be renamed for a minute (${error.code}). Another program, such as a virus scanner, ` +
        "is holding it, or this user may not change it.",
    );
  }
}
