import { fork } from "node:child_process";
import { fileURLToPath } from "node:url";

const JOB_PROCESS = fileURLToPath(new URL("jobProcess.js", import.meta.url));

/**
 * Makes an automatic backup in a process of its own, at the lowest priority, so that it holds up no request.
 * Resolves to `{folder?, problem?, warning?}`, and never rejects. `signal` ends the process.
 */
export function runBackupJob({ dataDir, backupDir, database, s3 }, madeAt, signal) {
  const execArgv = ["--max-old-space-size=256", "--max-semi-space-size=2"];
  const job = fork(JOB_PROCESS, {
    execArgv,
    stdio: ["ignore", "ignore", "pipe", "ipc"],
    signal,
    killSignal: "SIGKILL",
  });
  let complaint = "";
  let outcome;
  job.stderr.on("data", (text) => (complaint ||= String(text)));
  job.on("error", (error) => (complaint ||= error.message));
  job.on("message", (message) => (outcome = message));
  job.send({ settings: { dataDir, backupDir, database, s3 }, madeAt });
  return new Promise((resolve) =>
    job.on("close", (status, ended) => {
      const message = `The backup's process ended with ${ended ?? status}. ${complaint}`;
      resolve(outcome ?? { problem: { code: "failed", message } });
    }),
  );
}
