/**
 * Holds every kind of change to the two rules of the shelf: `alreadyCounted.js` and `turnedUp.js`. A change that is not
 * late, of an item with nothing to explain, passes straight through.
 */
import { addQuantities } from "../quantity.js";
import { postingsOf } from "./alreadyCounted.js";
import { draftOf } from "./draft.js";
import { missAgain, takeBackMiss } from "./missedSerials.js";
import { readSerial } from "./serials.js";
import { readItem } from "./shared.js";
import { readExplanations, turnedUp } from "./turnedUp.js";

/** The change, dated when the thing happened on the shelf. That is before it was entered, if it tells of an earlier one. */
function dated(state, change, kind) {
  const refused = !kind.movesNoStock && !kind.isCount?.(change) && state.review(change.replaces)?.change;
  const told = refused ? { ...change, occurredAt: refused.occurredAt, occurredBy: refused.occurredBy } : change;
  const occurredAt = kind.happenedAt?.(state, told);
  return occurredAt ? { ...change, occurredAt, occurredBy: null } : told;
}

/** Asks the state for what a kind and the two rules will read. */
export function readOnShelf(state, given, kind) {
  const change = dated(state, given, kind);
  const { occurredAt, unrecorded, serialId, undoes } = change;
  kind.reads(state, change);
  for (const { itemId } of kind.subjects(state, change)) {
    const item = state.item(itemId);
    if (!item) continue;
    const isLate = occurredAt < item.countedAt;
    if (unrecorded || item.quantityUnrecorded > 0) readExplanations(state, itemId);
    if (!isLate) continue;
    readItem(state, itemId);
    readSerial(state, serialId);
    if (undoes && item.quantityMissing > 0) readExplanations(state, itemId);
    for (const { incidentId } of postingsOf(item)) state.incident(incidentId);
  }
}

/** The context in which a kind decides its change. If it has `rows`, they come before the kind's own. */
function onShelf(context, kind) {
  const change = dated(context.state, context.change, kind);
  const own = change === context.change ? context : { ...context, change };
  const rows = change.serialId ? takeBackMiss(own) : [];
  return rows.length ? draftOf(own, rows) : own;
}

/** The items as they would be once counts had given back what a change explains. */
function withWhatIsGivenBack(context, kind) {
  const draft = draftOf(context);
  for (const [record, { itemId, delta, explainedBy }] of kind.effect(context)) {
    if (record !== "transaction" || !explainedBy || delta <= 0) continue;
    const item = draft.state.item(itemId);
    draft.add([["item", { ...item, quantity: addQuantities(item.quantity, delta) }]]);
  }
  return draft;
}

/** Runs a kind's `check(context)`. Stock that a count took off the record is there for the change that explains it. */
export function checkOnShelf(given, kind, check) {
  const context = onShelf(given, kind);
  try {
    check(context);
  } catch (refusal) {
    if (refusal.code !== "insufficient_stock") throw refusal;
    const fuller = withWhatIsGivenBack(context, kind);
    if (!fuller.rows.length) throw refusal;
    check(fuller);
  }
}

const mayFind = ([record, row]) => record === "item" && row.quantityUnrecorded > 0 && row.quantityMissing > 0;
const mayBeMissed = ([record, row]) => record === "serial" && !!row.missedAt;
const mayBeBack = ([record, row]) => record === "serial" && row.status === "lost" && !!row.returnedAt;

export function effectOnShelf(given, kind) {
  const context = onShelf(given, kind);
  const effect = context.rows ? [...context.rows, ...kind.effect(context)] : kind.effect(context);
  if (!effect.some((row) => mayFind(row) || mayBeMissed(row) || mayBeBack(row))) return effect;

  const draft = draftOf(context, effect);
  const lines = effect.flatMap(([record, row]) => (record === "transaction" ? [row] : []));
  const idsIn = (field, isWanted) => new Set(lines.filter(isWanted).map((line) => line[field]));
  for (const id of idsIn("serialId", ({ serialId, basis, transferId }) => serialId && !basis && !transferId)) {
    draft.add(missAgain(draft, draft.state.serial(id)));
  }
  for (const id of idsIn("itemId", () => true)) {
    if (mayFind(["item", draft.state.item(id)])) draft.add(turnedUp.findAmongReturns(draft, id));
  }
  for (const id of idsIn("serialId", ({ serialId, type }) => serialId && type === "lost")) {
    draft.add(turnedUp.findReturned(draft, draft.state.serial(id)));
  }
  return draft.rows;
}
