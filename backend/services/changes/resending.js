/** What is different about a change that a phone sends again after the server has lost it. */
import { timeOf } from "#domain/changes/shared.js";
import { Refusal } from "#domain/errors.js";
import { fieldsEditedAfter } from "../../database/queries/recovery.js";
import { hasSameSubjects } from "./places.js";
import { reviewSettledBy } from "./reviews.js";

const EDITS = ["item.update", "serial.update"];
const NONE = [];

/** The changes whose outcomes a resent one depends on. */
export function idsAwaitedBy({ change, resent, place }) {
  if (!resent) return NONE;
  return [reviewSettledBy(change), ...(place?.needs.map(({ after }) => after) ?? [])].filter(Boolean);
}

/** Throws while something that first came before this change has yet to come back. */
export function requireItsTurn({ known, lastChanges }, { state, change }, { resent, place }) {
  // Only the change that it corrects can say whose a correction's ledger line is.
  if (resent && change.replaces && !known.has(change.replaces)) throw new Refusal("waiting");
  if (!place) return;
  const isDecided = (clientId) => known.has(clientId) && !known.get(clientId).refusal?.waits;
  if (!lastChanges.isReached(place, isDecided) || !hasSameSubjects(state, change, place)) throw new Refusal("waiting");
}

/** The same refusal, in words that say that it need not be the last. */
export const asWaiting = (refusal) =>
  refusal.code === "waiting"
    ? refusal
    : new Refusal(refusal.code, { message: `${refusal.message} It is tried again as other devices send theirs.` });

/** The context with the time at which the change was first decided. An edit gives up the fields edited since then. */
export async function withoutLaterEdits({ trx, orgId, rows }, context, { place, isApp }) {
  const { state, change } = context;
  const decidedAt = place?.decidedAt ?? timeOf(context);
  const { serialId = null, itemId = state.serial(serialId)?.itemId } = change;
  if (!EDITS.includes(change.kind) || !itemId) return { ...context, decidedAt };
  const inThisCommit = rows.written("edits").filter((edit) => edit.itemId === itemId && edit.serialId === serialId);
  const later = [
    ...(await fieldsEditedAfter(trx, orgId, { itemId, serialId }, decidedAt)),
    ...inThisCommit.filter((edit) => edit.decidedAt > decidedAt).flatMap(({ fields }) => Object.keys(fields)),
  ];
  const kept = Object.entries(change).filter(([field]) => !later.includes(field));
  // An outside client has no place to wait for, so its edit that changes nothing yet must still keep an earlier one from overwriting it.
  return { ...context, decidedAt, change: Object.fromEntries(kept), recordsUnchanged: !isApp };
}
