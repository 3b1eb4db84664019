import * as v from "valibot";
import { isoTime } from "../clock.js";
import { dayInUtc } from "../dueDates.js";
import { found, invalidField, Refusal } from "../errors.js";
import { isLent } from "../items.js";
import { can } from "../permissions.js";
import { quantitySchema } from "../quantity.js";
import { idSchema, optionalText, timeSchema } from "../text.js";

const NOT_AN_OFFSET = "Give the minutes by which your clock is ahead of UTC, from -720 to 840.";
const utcOffsetSchema = v.pipe(
  v.number(NOT_AN_OFFSET),
  v.integer(NOT_AN_OFFSET),
  v.minValue(-720, NOT_AN_OFFSET),
  v.maxValue(840, NOT_AN_OFFSET),
);

export const changeSchema = (fields) =>
  v.object({
    kind: v.string(),
    clientId: idSchema,
    occurredAt: v.nullish(timeSchema),
    occurredBy: v.nullish(timeSchema),
    utcOffset: v.nullish(utcOffsetSchema),
    replaces: v.nullish(idSchema),
    handoverId: v.nullish(idSchema),
    ...fields,
  });

/** The same fields, each of which may be left out. */
export const partial = (fields) => v.partial(v.object(fields)).entries;

/** Those of the fields that a change gives. */
export const given = (fields, change) =>
  Object.fromEntries(Object.keys(fields).flatMap((name) => (change[name] === undefined ? [] : [[name, change[name]]])));

/** A new row that is given no id takes its change's. */
export const idOfNewRow = (change) => change.id ?? change.clientId;

export const flagSchema = v.nullish(v.boolean("Give true or false."));

export const noteSchema = optionalText(500);

export const toolCountSchema = v.pipe(
  quantitySchema,
  v.integer("Enter a whole number."),
  v.minValue(1, "Enter 1 or more."),
);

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

export function requireSection({ state, actor }, sectionId, action) {
  const section = state.section(sectionId);
  if (!section || section.deletedAt) throw new Refusal("not_found", { message: "That section does not exist." });
  requireRight(actor, action, sectionId);
}

/** Reads an item with its section, whose name goes into the ledger. */
export function readItem(state, itemId) {
  const item = state.item(itemId);
  state.section(item?.sectionId);
  return item;
}

/** The subjects of a change to one item, or to one of its serials. */
export function itemOrSerial(state, { itemId, serialId, serialNumber }) {
  const serial = state.serial(serialId);
  return [{ itemId: itemId ?? serial?.itemId, serialNumber: serial?.serialNumber ?? serialNumber ?? undefined }];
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

/** The day that it was at some time where a change was made. Lots expire by that. */
export const dayOf = ({ utcOffset }, time) => dayInUtc(isoTime(Date.parse(time) + (utcOffset ?? 0) * 60_000));
