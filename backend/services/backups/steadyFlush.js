import fs from "node:fs";
import { isMainThread, Worker, workerData } from "node:worker_threads";

const FLUSH_EVERY_MS = 10;

/**
 * Keeps flushing a file while `work` writes it. Left to the end, one flush of a large copy would take the disk for
 * seconds, and every commit would wait behind it. SQLite keeps this thread busy, so another does the flushing.
 */
export async function whileFlushing(file, work) {
  const handle = fs.openSync(file, "a", 0o600);
  // The copy is flushed at its end in any case, so a failure here costs only the smoothness.
  const flusher = new Worker(new URL(import.meta.url), { workerData: { flush: handle } }).on("error", () => {});
  try {
    return await work();
  } finally {
    await flusher.terminate();
    fs.closeSync(handle);
  }
}

if (!isMainThread && workerData?.flush) setInterval(() => fs.fdatasyncSync(workerData.flush), FLUSH_EVERY_MS);
