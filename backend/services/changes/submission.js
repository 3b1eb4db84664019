import { KINDS, parseChange } from "#domain/changes/index.js";
import { Refusal } from "#domain/errors.js";
import { fingerprintOf } from "./fingerprint.js";

/**
 * A change as the writer takes it, or `{clientId, refusal}` when it is malformed.
 *
 * - `queued`: it came from a phone's queue, so nobody is at a form to correct it.
 * - `refusedAs`: the phone asks for a review and not for the change, after withdrawing it or after a restore.
 * - `resent`: it was confirmed before the server was restored.
 */
export function toSubmission(actor, input, { queued }) {
  try {
    const change = parseChange(input);
    const { refusedAs, resent } = input;
    return { actor, change, fingerprint: fingerprintOf(input), queued, refusedAs, resent: resent === true };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { clientId: typeof input?.clientId === "string" ? input.clientId : null, refusal: error };
  }
}

const ABOUT_SENDING = ["refusedAs", "resent"];

/** Our own app sends only what its schema gave, so anything else comes from a newer app, and must not be dropped. */
export function requireKnownFields(input) {
  const fields = KINDS.get(input?.kind)?.schema.entries;
  if (!fields || Object.keys(input).some((name) => !(name in fields) && !ABOUT_SENDING.includes(name))) {
    throw new Refusal("server_outdated");
  }
}
