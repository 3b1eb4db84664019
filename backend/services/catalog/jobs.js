import os from "node:os";
import path from "node:path";
import { v7 as uuid } from "uuid";
import { found, Refusal } from "#domain/errors.js";
import {
  asCatalogWriter,
  catalogState,
  findJob,
  insertJob,
  updateCatalogState,
  updateJob,
} from "../../database/queries/catalogJobs.js";
import { outageOf } from "../../database/engine.js";
import { ignoreFailure } from "../../ignoreFailure.js";
import { loadCatalog } from "./load.js";
import { CatalogFileError } from "./rows.js";

const HEARTBEAT_MS = 2000;
const SILENT_FOR_DEAD_MS = 10_000;
const INTERRUPTED = "The server stopped during the sync. Start it again to carry on from where it was.";
const BROKEN = "The server could not finish the sync. Start it again to carry on; the server's log has the cause.";

const jobsOfThisProcess = new Set();

function processExists(pid) {
  try {
    // Signal 0 only asks.
    return process.kill(pid, 0);
  } catch (error) {
    return error.code === "EPERM";
  }
}

/** A wrong "no" does no harm: a job that was replaced finds that out before its next write. */
function isAlive(job) {
  if (job?.status !== "queued" && job?.status !== "running") return false;
  if (jobsOfThisProcess.has(job.id)) return true;
  const diedHere = job.host === os.hostname() && (job.pid === process.pid || !processExists(job.pid));
  return !diedHere && Math.abs(Date.now() - job.aliveAt) < SILENT_FOR_DEAD_MS;
}

const looksDead = (job) => !job.finishedAt && !isAlive(job);

const isoTime = (milliseconds) => milliseconds && new Date(milliseconds).toISOString();

/** Every organization can read a job, so nothing here names who started it. */
function present(job) {
  const { id, status, processed, total, skipped, error } = job;
  return {
    ...{ id, status, processed, total, skipped, error },
    ...(looksDead(job) && { status: "failed", error: INTERRUPTED }),
    startedAt: isoTime(job.startedAt),
    finishedAt: isoTime(job.finishedAt),
  };
}

/** The server's half of the NIIN sync. One job runs at a time, across all processes that share the database. */
export function createCatalogJobs({ db, settings, log }) {
  const stopping = new AbortController();
  const running = new Set();

  function describeFailure(error) {
    if (error instanceof CatalogFileError) return error.message;
    if (stopping.signal.aborted) return INTERRUPTED;
    log.error({ err: error }, "the catalog sync failed");
    return outageOf(error)?.message ?? BROKEN;
  }

  async function run(job) {
    const commit = (fields, work) =>
      asCatalogWriter(db, async (trx, state) => {
        if (state.jobId !== job.id) throw new Error("Another job has taken this one's place.");
        await work?.(trx, state);
        await updateJob(trx, job.id, { ...fields, aliveAt: Date.now() });
      });
    const showLife = () => ignoreFailure(commit({}), log, "the catalog sync's heartbeat was not stored");
    const heartbeat = setInterval(showLife, HEARTBEAT_MS);
    try {
      const folder = path.join(settings.dataDir, "catalog");
      const { total } = await loadCatalog({ folder, job, commit, log, signal: stopping.signal });
      const finishedAt = Date.now();
      await commit({ status: "done", total, finishedAt }, (trx) => updateCatalogState(trx, { syncedAt: finishedAt }));
    } catch (error) {
      // If even this cannot be stored, the job reads as interrupted.
      const failure = { status: "failed", error: describeFailure(error), finishedAt: Date.now() };
      await ignoreFailure(commit(failure), log, "the catalog sync's failure was not stored");
    } finally {
      clearInterval(heartbeat);
    }
  }

  function claim(id, startedBy) {
    return asCatalogWriter(db, async (trx, { jobId }) => {
      const last = jobId && (await findJob(trx, jobId));
      if (isAlive(last)) throw new Refusal("sync_running");
      const now = Date.now();
      if (last && !last.finishedAt)
        await updateJob(trx, last.id, { status: "failed", error: INTERRUPTED, finishedAt: now });
      const { processed = 0, total = 0, skipped = 0, fingerprint = null } = last && last.status !== "done" ? last : {};
      const job = {
        ...{ id, startedBy, status: "queued", processed, total, skipped, fingerprint, error: null },
        ...{ host: os.hostname(), pid: process.pid, aliveAt: now, startedAt: now, finishedAt: null },
      };
      await insertJob(trx, job);
      await updateCatalogState(trx, { jobId: id });
      return job;
    });
  }

  async function read(id) {
    const job = found(await findJob(db, id));
    // It may have ended well since its row was read. A job stores its end before it stops looking alive.
    return present(looksDead(job) ? await findJob(db, id) : job);
  }

  return {
    async start(startedBy) {
      const id = uuid();
      jobsOfThisProcess.add(id);
      const claiming = claim(id, startedBy);
      const work = ignoreFailure(claiming.then(run), log, "a catalog sync did not start").then(() => {
        jobsOfThisProcess.delete(id);
        running.delete(work);
      });
      running.add(work);
      return present(await claiming);
    },

    read,

    async overview() {
      const { jobId, records, syncedAt } = await catalogState(db);
      return { job: jobId && (await read(jobId)), records, syncedAt: isoTime(syncedAt) };
    },

    async stop() {
      stopping.abort();
      await Promise.all(running);
    },
  };
}
