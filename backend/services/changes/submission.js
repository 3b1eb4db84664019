import { hash } from "node:crypto";
import { fieldsOfKind, parseChange } from "#domain/changes/index.js";
import { Refusal } from "#domain/errors.js";

/** Tells a repeat from another change under the same id: by its fields as they were sent, in any order. */
const fingerprintOf = (input) =>
  hash("sha256", JSON.stringify(fieldsOfKind(input.kind).map((field) => input[field])), "base64url").slice(0, 22);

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
