import fs from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { makeFolder } from "../../disk.js";
import { OperatorError } from "../../operatorError.js";

// A killed server's backup ends after its present step, which takes a while in a large database.
const LONGEST_BACKUP_STEP_MS = 5 * 60_000;
const BACKUP_LOCK = "backing-up.lock";

/** SQLite opens a file that it may not write without a word, and every change would then fail. */
export function refuseIfReadOnly(place) {
  try {
    fs.accessSync(place, fs.constants.W_OK);
  } catch ({ code }) {
    const why = code === "EROFS" ? "its disk is mounted read-only" : "this user may not change it";
    throw new OperatorError(`${place} is read-only: ${why}. Nothing could be saved there.`);
  }
}

/**
 * Locks an empty SQLite file, since the system lifts that lock when its process dies. Resolves to what releases it.
 * It is only for the data folder, which is on a local disk.
 */
async function lock(folder, statement, refusal, { name = "in-use.lock", timeout = 0 } = {}) {
  await makeFolder(folder);
  refuseIfReadOnly(folder);
  const file = new Database(path.join(folder, name), { timeout });
  try {
    file.pragma("journal_mode = MEMORY");
    file.exec(statement);
  } catch (error) {
    file.close();
    throw error.code === "SQLITE_BUSY" ? new OperatorError(refusal) : error;
  }
  return () => file.close();
}

export function shareFolder(folder) {
  const refusal = `A restore or a move is under way in ${folder}. Wait for it.`;
  return lock(folder, "BEGIN; SELECT 1 FROM sqlite_master", refusal);
}

const claimBackups = (folder, timeout = 0) =>
  lock(folder, "BEGIN EXCLUSIVE", `A backup, restore or move is under way in ${folder}. Try again.`, {
    name: BACKUP_LOCK,
    timeout,
  });

/** Runs `work` as the only automatic backup of a data folder, and keeps a restore or a move waiting meanwhile. */
export async function asOnlyBackup(folder, work) {
  const release = await claimBackups(folder);
  try {
    return await work();
  } finally {
    release();
  }
}

/** Refuses at once while a server runs, but waits for a backup that has outlived its server. */
export async function claimFolder(folder) {
  const release = await lock(folder, "BEGIN EXCLUSIVE", `Benchstock is using ${folder}. Stop it first.`);
  try {
    const allowBackups = await claimBackups(folder, LONGEST_BACKUP_STEP_MS);
    return () => {
      allowBackups();
      release();
    };
  } catch (error) {
    release();
    throw error;
  }
}
