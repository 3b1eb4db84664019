import fs from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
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

/** Locks an empty SQLite file, since the system lifts that lock when its process dies. Returns what releases it. */
function lock(folder, statement, refusal, { name = "in-use.lock", timeout = 0 } = {}) {
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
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

export function shareFolder(folder, name) {
  const refusal = `A restore or a move is under way in ${folder}. Wait for it.`;
  return lock(folder, "BEGIN; SELECT 1 FROM sqlite_master", refusal, { name });
}

export const shareFolderForBackup = (folder) => shareFolder(folder, BACKUP_LOCK);

/** Refuses at once while a server runs, but waits for a backup that has outlived its server. */
export function claimFolder(folder) {
  const release = lock(folder, "BEGIN EXCLUSIVE", `Benchstock is using ${folder}. Stop it first.`);
  try {
    const waiting = { name: BACKUP_LOCK, timeout: LONGEST_BACKUP_STEP_MS };
    const allowBackups = lock(folder, "BEGIN EXCLUSIVE", `A backup is still reading ${folder}. Try again.`, waiting);
    return () => {
      allowBackups();
      release();
    };
  } catch (error) {
    release();
    throw error;
  }
}

/** Keeps two servers that were given one folder of backups from thinning it under each other. */
export const claimBackupFolder = (folder) =>
  lock(folder, "BEGIN EXCLUSIVE", `Another backup is under way in ${folder}.`);
