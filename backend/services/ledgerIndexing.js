import { setTimeout as pause } from "node:timers/promises";
import { indexNextSlice, organizationsToIndex } from "../database/queries/ledgerIndex.js";
import { ignoreFailure } from "../ignoreFailure.js";
import { repeat } from "../repeat.js";

const LOOK_EVERY_MS = 30_000;
// Requests keep most of the server's time, also while a whole ledger is indexed.
const REST_PER_MS_OF_WORK = 3;

/** Brings the ledger's search index up to date, and awaits `rest(workedMs)` after each slice. */
export async function indexLedgers(db, rest) {
  for (const orgId of await organizationsToIndex(db)) {
    for (let began = performance.now(); await indexNextSlice(db, orgId); began = performance.now()) {
      await rest?.(performance.now() - began);
    }
  }
}

/** Keeps that index up to date. Gives the function that stops it. */
export function startIndexing({ db, log }) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const rest = (workedMs) => pause(workedMs * REST_PER_MS_OF_WORK, null, { signal });

  function index() {
    const unlessStopped = indexLedgers(db, rest).catch((error) => signal.aborted || Promise.reject(error));
    return ignoreFailure(unlessStopped, log, "the log's search index was not brought up to date");
  }

  const running = repeat(index, { everyMs: LOOK_EVERY_MS, signal });
  return () => {
    stopping.abort();
    return running;
  };
}
