import pino from "pino";

// A database error also carries its statement, whose values may be a password's hash or a session's id.
const withoutValues = ({ name, code, message, stack }) => ({ type: name, code, message, stack });

const MOST_WAITING_BYTES = 8 * 2 ** 20;

/**
 * Where a running server writes. A console takes nothing while its text is selected on Windows, or after Ctrl+S, and
 * Node would wait for it. So another thread writes there, and lines past a backlog are dropped.
 */
export function serverOutput() {
  if (!process.stdout.isTTY) return process.stdout;
  return pino
    .destination({ dest: process.stdout.fd, sync: false, maxLength: MOST_WAITING_BYTES })
    .on("error", () => {});
}

/** Writes a line of JSON for each event. */
export const createLog = (destination) => pino({ serializers: { err: withoutValues } }, destination);
