import * as v from "valibot";
import { invalidField, Refusal } from "../errors.js";
import { isSerialized, itemFields } from "../items.js";
import { quantitySchema } from "../quantity.js";
import { fscOf } from "../stockNumber.js";
import { idSchema } from "../text.js";
import { post } from "./post.js";
import { changeSchema, idOfNewRow, requireSection, requireWhole } from "./shared.js";

const BLANK = {
  id: null,
  ...Object.fromEntries(Object.keys(itemFields).map((name) => [name, null])),
  minLevel: 0,
  location: "",
  notes: "",
  quantity: 0,
  hasHistory: false,
  countedAt: null,
  needsRecount: false,
  isInDoubt: false,
  wasLastFitted: false,
  quantityOut: 0,
  quantityMissing: 0,
  quantityUnrecorded: 0,
  quantityIssued: 0,
  quantityInLots: null,
  countState: null,
  createdBy: null,
  updatedAt: null,
  deletedAt: null,
};

/** An item with no stock yet, which takes from `fields` whatever describes an item. */
export function newItem({ actor, now }, id, fields) {
  const item = { ...BLANK, id, createdBy: actor.userId, updatedAt: now };
  for (const name in itemFields) item[name] = fields[name] ?? BLANK[name];
  return item;
}

/** A whole NSN gives the supply class as well as the NIIN. */
export function withSupplyClass(input) {
  const fsc = typeof input.niin === "string" && fscOf(input.niin);
  return fsc ? { ...input, fsc } : input;
}

export const createItem = {
  name: "item.create",
  route: "POST /items",
  status: 201,
  movesNoStock: true,
  mayLackAnId: true,
  answer: (change) => ["item", idOfNewRow(change)],
  schema: changeSchema({ id: v.nullish(idSchema), ...itemFields, quantity: v.nullish(quantitySchema) }),
  complete: withSupplyClass,
  right: () => "manageItems",
  reads: (state, change) => [state.item(idOfNewRow(change)), state.section(change.sectionId)],
  subjects(_, change) {
    const { sectionId, nomenclature, unitOfIssue } = change;
    return [{ itemId: idOfNewRow(change), sectionId, nomenclature, unitOfIssue }];
  },

  checkFields(change) {
    requireWhole(change, change.quantity ?? 0);
    if (isSerialized(change) && change.quantity) {
      throw invalidField("quantity", "A serialized item's quantity comes from its serials.");
    }
  },

  check(context, right) {
    requireSection(context, context.change.sectionId, right);
    if (context.state.item(idOfNewRow(context.change))) throw new Refusal("id_taken");
  },

  effect(context) {
    const { change } = context;
    const item = newItem(context, idOfNewRow(change), change);
    const { quantity } = change;
    return quantity ? post(context, item, { type: "receive", quantity, delta: quantity }) : [["item", item]];
  },
};
