import { Mutex } from "async-mutex";
import { Refusal } from "#domain/errors.js";
import { inImportTurn } from "../childTurns.js";

const MAX_WAITING_PER_ORGANIZATION = 10;
const RETRY_AFTER_SECONDS = 10;

// A server runs one import at a time, and organizations take turns.
const lines = new Map();

/** Runs an import after the organization's earlier ones, so that it sees what they added. */
export async function queueImport(orgId, work) {
  const line = lines.get(orgId) ?? { mutex: new Mutex(), length: 0 };
  if (line.length >= MAX_WAITING_PER_ORGANIZATION) {
    const message = "Other imports of this organization are still waiting. Try again in a moment.";
    throw new Refusal("too_many_tries", { message, retryAfter: RETRY_AFTER_SECONDS });
  }
  lines.set(orgId, line);
  line.length++;
  try {
    return await line.mutex.runExclusive(() => inImportTurn(work));
  } finally {
    if (--line.length === 0) lines.delete(orgId);
  }
}
