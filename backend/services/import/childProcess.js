import { fork } from "node:child_process";
import { Refusal } from "#domain/errors.js";
import { stoppedPartWay, tooLarge, unreadable } from "./refusals.js";

const JOB_PROCESS = new URL("jobProcess.js", import.meta.url);
// Left to itself, V8 fills its whole allowance before it collects.
const MEMORY_LIMITS = ["--max-old-space-size=192", "--max-semi-space-size=4", "--heap-growing-percent=20"];
const MAX_SILENCE_MS = 30_000;

/**
 * Runs an import in a child process with limits on memory and time, so that no file can stall or crash the server.
 * The child reaches the database only through `calls`. Resolves to its answer, as JSON in gzip.
 */
export function runInChildProcess(calls, log) {
  // No further pipe: on Windows a child blocks on one.
  const job = fork(JOB_PROCESS, { execArgv: MEMORY_LIMITS, stdio: ["ignore", "ignore", "pipe", "ipc"] });
  const stop = () => job.kill("SIGKILL");
  let watchdog = setTimeout(stop, MAX_SILENCE_MS);
  let hasWritten = false;
  let complaint = "";
  let failure;
  const answer = [];

  function fail(error) {
    failure ??= error;
    stop();
  }

  async function answerCall({ call, input }) {
    clearTimeout(watchdog);
    hasWritten ||= call === "apply";
    job.send({ result: call === "answer" ? answer.push(Buffer.from(input, "base64")) : await calls[call](input) });
    watchdog = setTimeout(stop, MAX_SILENCE_MS).unref();
  }

  function deathOf(signal) {
    log.warn({ signal, complaint }, "an import's process died");
    if (hasWritten) return stoppedPartWay();
    return signal ? tooLarge("This file holds too much to read.") : unreadable();
  }

  job.stderr.on("data", (text) => (complaint ||= String(text)));
  job.on("error", fail);
  job.on("message", (message) => {
    if (message.call) answerCall(message).catch(fail);
    else fail(new Refusal(message.refusal.code, message.refusal));
  });
  return new Promise((resolve, reject) =>
    job.on("close", (code, signal) => {
      clearTimeout(watchdog);
      if (code === 0 && !failure) resolve(Buffer.concat(answer));
      else reject(failure ?? deathOf(signal));
    }),
  );
}
