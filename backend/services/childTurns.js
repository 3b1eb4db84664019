/** An import's process may take 220 MB and a backup's 70 MB. They take turns, so that the server stays within its limit. */
import { Mutex } from "async-mutex";

// A backup to a slow or hung share must not keep imports waiting.
const LONGEST_BACKUP_TURN_MS = 30_000;

const turn = new Mutex();

export const inImportTurn = (work) => turn.runExclusive(work);

export async function inBackupTurn(work) {
  const release = await turn.acquire();
  const timer = setTimeout(release, LONGEST_BACKUP_TURN_MS).unref();
  try {
    return await work();
  } finally {
    clearTimeout(timer);
    release();
  }
}
