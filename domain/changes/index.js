/**
 * Every write to the inventory is a change. These functions decide one on the server and preview it on the phone.
 *
 * A context is `{state, actor, change, now}`. `actor` is a membership with its `displayName`. `state` looks rows up:
 * `section(id)`, `item(id)`, `serial(id)`, `serialNumbered(itemId, serialNumber)`, `photo(id)` and `review(id)`.
 */
import { invalidField } from "../errors.js";
import { parse } from "../parse.js";
import { createItem, deleteItem, idOfNewRow, updateItem } from "./item.js";
import { deletePhoto } from "./photo.js";
import { checkReplacement, dismissReview, settle } from "./review.js";
import { createSerial, updateSerial } from "./serial.js";
import { transaction } from "./transaction.js";

const KINDS = new Map([
  ["transaction", transaction],
  ["item.create", createItem],
  ["item.update", updateItem],
  ["item.delete", deleteItem],
  ["serial.create", createSerial],
  ["serial.update", updateSerial],
  ["photo.delete", deletePhoto],
  ["review.dismiss", dismissReview],
]);

export const CHANGE_KINDS = [...KINDS.keys()];
export const MAX_CHANGES_PER_REQUEST = 500;
export const TRANSACTIONS_IN_FIRST_PULL = 1000;

/** The names of the fields that a kind of change takes. */
export const fieldsOfKind = (kind) => Object.keys(KINDS.get(kind).schema.entries);

/** The change with its fields checked and normalized. Throws a Refusal for faults that need no state to see. */
export function parseChange(input) {
  const kind = KINDS.get(input?.kind);
  if (!kind) throw invalidField("kind", `A change's kind is one of ${CHANGE_KINDS.join(", ")}.`);
  const change = parse(kind.schema, input);
  kind.checkFields?.(change);
  return change;
}

/** Throws the Refusal that the change earns against this state, if any. */
export function checkChange(context) {
  if (context.change.replaces) checkReplacement(context);
  KINDS.get(context.change.kind).check(context);
}

/** The rows that the change writes: any of `{item, serial, transaction, photo, review}`. */
export function effectOfChange(context) {
  const { state, change } = context;
  const effect = KINDS.get(change.kind).effect(context);
  const replaced = change.replaces && state.review(change.replaces);
  if (replaced) effect.review = settle(context, replaced, "replaced");
  return effect;
}

/** The id of the item that a change concerns, as far as the state can tell. */
export function itemIdOfChange(state, change) {
  if (change.kind === "item.create") return idOfNewRow(change);
  if (change.itemId) return change.itemId;
  const row = state.serial(change.serialId) ?? state.photo(change.photoId) ?? state.review(change.reviewId);
  return row?.itemId ?? null;
}
