import * as v from "valibot";
import { found, invalidField, Refusal } from "../errors.js";
import { isLent, isSerialized, itemFields } from "../items.js";
import { idSchema } from "../text.js";
import { withSupplyClass } from "./createItem.js";
import { recordEdit } from "./history.js";
import {
  actionableItem,
  changeSchema,
  given,
  itemOrSerial,
  partial,
  readItem,
  requireSection,
  requireWhole,
} from "./shared.js";
import { transferWhole } from "./transferLines.js";

const editsOnlyNotes = (change) => Object.keys(given(itemFields, change)).every((field) => field === "notes");

const changesSection = (item, { sectionId = item.sectionId }) => sectionId !== item.sectionId;

export const updateItem = {
  name: "item.update",
  route: "PATCH /items/:itemId",
  status: 200,
  movesNoStock: true,
  mayLackAnId: true,
  overwritesFields: true,
  answer: ({ itemId }) => ["item", itemId],
  schema: changeSchema({
    itemId: idSchema,
    ...partial(itemFields),
    quantity: v.optional(v.never("A quantity changes only by a transaction.")),
  }),
  complete: withSupplyClass,
  right: (change) => (editsOnlyNotes(change) ? "editNotes" : "manageItems"),
  subjects: itemOrSerial,
  serialsAltered: (state, { itemId, sectionId }) => state.serialsOf(sectionId && itemId),

  reads(state, change) {
    const item = state.item(change.itemId);
    state.section(change.sectionId);
    if (!item || !changesSection(item, change)) return;
    readItem(state, item.id);
    state.serialsOf(item.id);
  },

  check(context, right) {
    const before = actionableItem(context, context.change.itemId, right);
    const after = { ...before, ...given(itemFields, context.change) };
    if (changesSection(before, after)) requireSection(context, after.sectionId, right);
    requireWhole(after, after.quantity, "category");
    if (isLent(after) && !isLent(before) && before.quantityMissing > 0) {
      const message = "Some of these are unserviceable. Settle those before this becomes a tool.";
      throw new Refusal("item_in_use", { message, details: { category: message } });
    }
    if (isLent(before) && !isLent(after) && before.quantityOut + before.quantityMissing > 0) {
      const message = "Some of these are signed out, lost or broken, so this must stay a tool until they are settled.";
      throw new Refusal("item_in_use", { message, details: { category: message } });
    }
    if (isLent(after) && before.quantityInLots > 0) {
      const message = "Some of this is in lots, and tools have none. Set each lot's quantity to zero first.";
      throw new Refusal("item_in_use", { message, details: { category: message } });
    }
    if (!before.hasHistory) return;
    if (after.unitOfIssue !== before.unitOfIssue) {
      throw invalidField("unitOfIssue", "The unit of issue is fixed once an item has transactions.");
    }
    if (isSerialized(after) !== isSerialized(before)) {
      throw invalidField("category", "An item with transactions cannot become or stop being serialized.");
    }
  },

  effect(context) {
    const { state, change, now } = context;
    const before = found(state.item(change.itemId));
    const edits = given(itemFields, change);
    // A supply class belongs to its NIIN.
    if (edits.niin !== undefined && edits.niin !== before.niin) edits.fsc ??= null;
    const edit = (item) => [["item", { ...item, ...edits, updatedAt: now }]];
    return [
      ...(changesSection(before, edits) ? transferWhole(context, before, edits.sectionId, edit) : edit(before)),
      ...recordEdit(context, { itemId: before.id, before, edits }),
    ];
  },
};
