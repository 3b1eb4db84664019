/**
 * SQLite commits to a log, and a checkpoint copies that into the database. Left to the commit that fills the log, that
 * holds up every request, and for longest after a backup, during which the log only grows. So a thread of its own copies
 * the bulk, and the server's connection only the last few pages, without which the log could never start over.
 */
import { once } from "node:events";
import { isMainThread, parentPort, Worker, workerData } from "node:worker_threads";
import { ignoreFailure } from "../../ignoreFailure.js";
import { LONGEST_LOG_PAGES, openSqliteFile } from "./sqlite.js";
import { query } from "../table.js";

const COPY_EVERY_MS = 250;
const CHECKPOINT = "pragma wal_checkpoint(passive)";

/** Takes the checkpoints off the thread that serves `db`. Resolves to the function that stops that. */
export async function startCheckpoints(db, sqlitePath, log) {
  const run = (statement) => ignoreFailure(query(db, statement, []), log, "the database's log was not copied");
  await run("pragma wal_autocheckpoint = 0");
  const thread = new Worker(new URL(import.meta.url), { workerData: { checkpoint: sqlitePath } });
  const hasEnded = new Promise((resolve) => thread.on("exit", resolve));
  thread.on("message", () => run(CHECKPOINT));
  thread.on("error", (error) => {
    log.warn({ err: error }, "commits now copy the database's log themselves");
    run(`pragma wal_autocheckpoint = ${LONGEST_LOG_PAGES}`);
  });
  return () => {
    thread.postMessage("stop");
    return hasEnded;
  };
}

async function keepCopying(sqlitePath) {
  const file = openSqliteFile(sqlitePath);
  const checkpoint = file.prepare(CHECKPOINT);
  let pagesBefore;
  const timer = setInterval(() => {
    const { log: pages, checkpointed } = checkpoint.get();
    if (pages > LONGEST_LOG_PAGES && checkpointed === pages && pages !== pagesBefore) {
      checkpoint.get();
      parentPort.postMessage("caught up");
    }
    pagesBefore = pages;
  }, COPY_EVERY_MS);
  await once(parentPort, "message");
  clearInterval(timer);
  file.close();
}

if (!isMainThread && workerData?.checkpoint) await keepCopying(workerData.checkpoint);
