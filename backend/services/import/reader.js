import { fork } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { Mutex } from "async-mutex";
import { Refusal } from "#domain/errors.js";
import { tooLarge, unreadable } from "./reading/refusals.js";

const READER = fileURLToPath(new URL("readerProcess.js", import.meta.url));
const LIMITS = {
  execArgv: ["--max-old-space-size=176", "--max-semi-space-size=4"],
  timeout: 30_000,
  killSignal: "SIGKILL",
};

const oneAtATime = new Mutex();

async function runReader(job, log) {
  const reader = fork(READER, [JSON.stringify(job)], { ...LIMITS, stdio: ["ignore", "ignore", "pipe", "ipc"] });
  const records = [];
  let outcome = {};
  let complaint = "";
  reader.on("message", (message) => (message.records ? records.push(...message.records) : (outcome = message)));
  reader.stderr.on("data", (text) => (complaint ||= String(text)));
  const [, signal] = await once(reader, "close");
  if (outcome.sheet) return { ...outcome.sheet, records };
  if (outcome.refusal) throw new Refusal(outcome.refusal.code, outcome.refusal);
  log.warn({ signal, complaint }, "a file to import could not be read");
  throw signal ? tooLarge("This file holds too much to read.") : unreadable();
}

/**
 * Runs `readSheet` on a file in a process of its own. Whatever the file holds, other requests go on meanwhile, and
 * it can take only so much memory and time.
 */
export const readApart = ({ path, columns }, log) => oneAtATime.runExclusive(() => runReader({ path, columns }, log));
