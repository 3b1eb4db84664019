import { KINDS, parseChange } from "#domain/changes/index.js";
import { correctedTimes, isoTime } from "#domain/clock.js";
import { Refusal } from "#domain/errors.js";
import { fingerprintOf } from "./fingerprint.js";
import { refusalAskedFor } from "./reviews.js";

const lastSyncOf = ({ lastSync }) =>
  Number.isSafeInteger(lastSync?.error) && Number.isSafeInteger(lastSync.at) && lastSync.at > 0 ? lastSync : undefined;

function correctTimes(change, input, clock) {
  if (!change.occurredAt || !clock || input.isServerTime === true) return;
  const read = Date.parse(change.occurredAt);
  const [corrected, latest] = correctedTimes(read, { ...clock, lastSync: lastSyncOf(input) });
  change.occurredAt = isoTime(corrected);
  if (latest > corrected) change.occurredBy = isoTime(latest);
  // A loan is not due before it is made, unless the same wrong clock set its date.
  if (change.dueAt < change.occurredAt && Date.parse(change.dueAt) >= read) {
    change.dueAt = isoTime(Date.parse(change.dueAt) + corrected - read);
  }
}

/**
 * A change as the writer takes it, or `{clientId, refusal}` when it is malformed.
 *
 * - `queued`: it came from a phone's queue, so nobody is at a form to correct it.
 * - `refusal`: its sender asks for a review and not for the change, by `refusedAs`.
 * - `clock`: what `correctedTimes` needs to know of the sender's clock, if it said what that read.
 * - `leftReason`: a lead sends it to review for its author, and this is what the review says.
 */
export function toSubmission(actor, input, { queued, clock, leftReason }) {
  try {
    const change = parseChange(input);
    correctTimes(change, input, clock);
    const asked = input.refusedAs ? refusalAskedFor(input.refusedAs) : undefined;
    const refusal = leftReason ? new Refusal("withdrawn", { message: leftReason }) : asked;
    return { actor, change, fingerprint: fingerprintOf(input), queued, refusal };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { clientId: typeof input?.clientId === "string" ? input.clientId : null, refusal: error };
  }
}

const ABOUT_SENDING = ["refusedAs", "lastSync", "isServerTime"];

/** Our own app sends only what its schema gave, so anything else comes from a newer app, and must not be dropped. */
export function requireKnownFields(input) {
  const fields = KINDS.get(input?.kind)?.schema.entries;
  if (!fields || Object.keys(input).some((name) => !(name in fields) && !ABOUT_SENDING.includes(name))) {
    throw new Refusal("server_outdated");
  }
}
