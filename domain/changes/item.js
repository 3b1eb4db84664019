import * as v from "valibot";
import { found, invalidField, Refusal } from "../errors.js";
import { hasSignedOut, isSerialized, itemFields } from "../items.js";
import { quantitySchema } from "../quantity.js";
import { idSchema } from "../text.js";
import { actionableItem, changeSchema, given, partial, post, requireRight, requireWhole } from "./shared.js";

function requireManagedSection({ state, actor }, sectionId) {
  const section = state.section(sectionId);
  if (!section || section.deletedAt) throw new Refusal("not_found", { message: "That section does not exist." });
  requireRight(actor, "manageItems", sectionId);
}

/** A new row that is given no id takes its change's. */
export const idOfNewRow = (change) => change.id ?? change.clientId;

export const createItem = {
  schema: changeSchema({ id: v.nullish(idSchema), ...itemFields, quantity: v.nullish(quantitySchema) }),

  checkFields(change) {
    requireWhole(change, change.quantity ?? 0);
    if (isSerialized(change) && change.quantity) {
      throw invalidField("quantity", "A serialized item's quantity comes from its serials.");
    }
  },

  check(context) {
    requireManagedSection(context, context.change.sectionId);
    if (context.state.item(idOfNewRow(context.change))) throw new Refusal("id_taken");
  },

  effect(context) {
    const { actor, change, now } = context;
    const item = {
      id: idOfNewRow(change),
      sectionId: change.sectionId,
      niin: change.niin ?? null,
      partNumber: change.partNumber ?? null,
      nomenclature: change.nomenclature,
      category: change.category,
      unitOfIssue: change.unitOfIssue,
      quantity: 0,
      minLevel: change.minLevel ?? 0,
      location: change.location ?? "",
      notes: change.notes ?? "",
      hasHistory: false,
      countedAt: null,
      needsRecount: false,
      serialsOut: 0,
      holdings: [],
      createdBy: actor.userId,
      updatedAt: now,
      deletedAt: null,
    };
    const { quantity } = change;
    return quantity ? post(context, item, { type: "receive", quantity, delta: quantity }) : { item };
  },
};

export const updateItem = {
  schema: changeSchema({
    itemId: idSchema,
    ...partial(itemFields),
    quantity: v.optional(v.never("A quantity changes only by a transaction.")),
  }),

  check(context) {
    const edits = given(itemFields, context.change);
    const action = Object.keys(edits).every((field) => field === "notes") ? "editNotes" : "manageItems";
    const before = actionableItem(context, context.change.itemId, action);
    const after = { ...before, ...edits };
    if (after.sectionId !== before.sectionId) requireManagedSection(context, after.sectionId);
    requireWhole(after, after.quantity, "category");
    if (!before.hasHistory) return;
    if (after.unitOfIssue !== before.unitOfIssue) {
      throw invalidField("unitOfIssue", "The unit of issue is fixed once an item has transactions.");
    }
    if (isSerialized(after) !== isSerialized(before)) {
      throw invalidField("category", "An item with transactions cannot become or stop being serialized.");
    }
  },

  effect: ({ state, change, now }) => ({
    item: { ...found(state.item(change.itemId)), ...given(itemFields, change), updatedAt: now },
  }),
};

export const deleteItem = {
  schema: changeSchema({ itemId: idSchema }),

  check(context) {
    if (hasSignedOut(actionableItem(context, context.change.itemId, "manageItems"))) throw new Refusal("item_in_use");
  },

  effect: ({ state, change, now }) => ({
    item: { ...found(state.item(change.itemId)), updatedAt: now, deletedAt: now },
  }),
};
