import * as v from "valibot";
import { found, invalidField } from "../errors.js";
import { isSerialized, itemFields } from "../items.js";
import { idSchema } from "../text.js";
import { actionableItem, changeSchema, given, itemOrSerial, partial, requireSection, requireWhole } from "./shared.js";

const editsOnlyNotes = (change) => Object.keys(given(itemFields, change)).every((field) => field === "notes");

export const updateItem = {
  name: "item.update",
  route: "PATCH /items/:itemId",
  status: 200,
  answer: ({ itemId }) => ["item", itemId],
  schema: changeSchema({
    itemId: idSchema,
    ...partial(itemFields),
    quantity: v.optional(v.never("A quantity changes only by a transaction.")),
  }),
  right: (change) => (editsOnlyNotes(change) ? "editNotes" : "manageItems"),
  reads: (state, { itemId, sectionId }) => [state.item(itemId), state.section(sectionId)],
  subjects: itemOrSerial,

  check(context, right) {
    const before = actionableItem(context, context.change.itemId, right);
    const after = { ...before, ...given(itemFields, context.change) };
    if (after.sectionId !== before.sectionId) requireSection(context, after.sectionId, right);
    requireWhole(after, after.quantity, "category");
    if (!before.hasHistory) return;
    if (after.unitOfIssue !== before.unitOfIssue) {
      throw invalidField("unitOfIssue", "The unit of issue is fixed once an item has transactions.");
    }
    if (isSerialized(after) !== isSerialized(before)) {
      throw invalidField("category", "An item with transactions cannot become or stop being serialized.");
    }
  },

  effect: ({ state, change, now }) => [
    ["item", { ...found(state.item(change.itemId)), ...given(itemFields, change), updatedAt: now }],
  ],
};
