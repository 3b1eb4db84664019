import * as v from "valibot";
import { found, invalidField, Refusal } from "../errors.js";
import { isLent } from "../items.js";
import { can } from "../permissions.js";
import { addQuantities } from "../quantity.js";
import { idSchema, optionalText, timeSchema } from "../text.js";

export const changeSchema = (fields) =>
  v.object({
    kind: v.string(),
    clientId: idSchema,
    occurredAt: v.nullish(timeSchema),
    replaces: v.nullish(idSchema),
    ...fields,
  });

/** The same fields, each of which may be left out. */
export const partial = (fields) => v.partial(v.object(fields)).entries;

/** Those of the fields that a change gives. */
export const given = (fields, change) =>
  Object.fromEntries(Object.keys(fields).flatMap((name) => (change[name] === undefined ? [] : [[name, change[name]]])));

export const noteSchema = optionalText(500);

export function requireNote(note) {
  if (!note || note.length < 3) throw invalidField("note", "Say why, in at least 3 characters.");
}

export function requireRight(actor, action, sectionId) {
  if (!can(actor, action, sectionId)) throw new Refusal("forbidden");
}

export function requireWhole(item, quantity, field = "quantity") {
  if (isLent(item) && !Number.isInteger(quantity)) {
    throw invalidField(field, "Tools and serialized items are counted in whole numbers.");
  }
}

/** The item that a change acts on, if it is there to act on and the actor has the right. */
export function actionableItem({ state, actor }, itemId, action) {
  const item = found(state.item(itemId));
  requireRight(actor, action, item.sectionId);
  if (item.deletedAt) throw new Refusal("item_deleted");
  return item;
}

/** A phone's clock may run ahead; the ledger's may not. */
export const timeOf = ({ change, now }) => (change.occurredAt && change.occurredAt < now ? change.occurredAt : now);

/** The only way that a quantity moves: a transaction, and the item with that transaction's balance. */
export function post(context, item, { type, quantity, delta, serial }) {
  const { state, actor, change, now } = context;
  const balance = addQuantities(item.quantity, delta);
  return {
    item: { ...item, quantity: balance, hasHistory: true, updatedAt: now },
    transaction: {
      id: change.clientId,
      clientId: change.clientId,
      itemId: item.id,
      serialId: serial?.id ?? null,
      type,
      quantity,
      delta,
      balance,
      toFrom: change.toFrom ?? "",
      jobRef: change.jobRef ?? null,
      note: change.note ?? null,
      userId: actor.userId,
      userName: actor.displayName,
      sectionId: item.sectionId,
      sectionName: state.section(item.sectionId)?.name ?? "",
      nomenclature: item.nomenclature,
      niin: item.niin,
      unitOfIssue: item.unitOfIssue,
      serialNumber: serial?.serialNumber ?? null,
      serialStatus: serial?.status ?? null,
      occurredAt: timeOf(context),
      createdAt: now,
    },
  };
}
