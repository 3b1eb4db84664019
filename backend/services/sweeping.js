import { inTransaction } from "../database/connection.js";
import { allJournals, dropBodies, VERSIONS_PER_READ } from "../database/journal/entries.js";
import { firstVersionSince } from "../database/queries/writeTimes.js";
import { giveWay } from "../giveWay.js";
import { ignoreFailure } from "../ignoreFailure.js";
import { clearPhotoFiles } from "./photos/clearing.js";
import { sweepExpired } from "./sessions.js";

const SWEEP_EVERY_MS = 3600 * 1000;
const KEEP_ENTRIES_MS = 30 * 24 * 3600 * 1000;

/** An entry that the backups have, and that no device is given any more, keeps only its mark. */
export async function trimJournals({ db }) {
  for (const { orgId, copied, trimmed } of await allJournals(db)) {
    const firstKept = (await firstVersionSince(db, orgId, Date.now() - KEEP_ENTRIES_MS)) ?? Infinity;
    const last = Math.min(copied, firstKept - 1);
    for (let after = trimmed; after < last; after += VERSIONS_PER_READ) {
      await inTransaction(db, (trx) => dropBodies(trx, orgId, after, Math.min(after + VERSIONS_PER_READ, last)));
      await giveWay();
    }
  }
}

/** Clears away what has expired, now and then every hour. Gives the function that stops it. */
export function startSweeping(services) {
  const { log } = services;
  async function sweep() {
    await ignoreFailure(sweepExpired(services), log, "expired rows were not removed");
    await ignoreFailure(clearPhotoFiles(services), log, "unused photo files were not removed");
    await ignoreFailure(trimJournals(services), log, "old journal entries were not dropped");
  }
  sweep();
  const timer = setInterval(sweep, SWEEP_EVERY_MS);
  return () => clearInterval(timer);
}
