import { found, Refusal } from "../errors.js";
import { hasSignedOut } from "../items.js";
import { idSchema } from "../text.js";
import { actionableItem, changeSchema, itemOrSerial } from "./shared.js";

export const deleteItem = {
  name: "item.delete",
  route: "DELETE /items/:itemId",
  status: 204,
  schema: changeSchema({ itemId: idSchema }),
  right: () => "manageItems",
  reads: (state, { itemId }) => state.item(itemId),
  subjects: itemOrSerial,

  check(context, right) {
    if (hasSignedOut(actionableItem(context, context.change.itemId, right))) throw new Refusal("item_in_use");
  },

  effect: ({ state, change, now }) => [
    ["item", { ...found(state.item(change.itemId)), updatedAt: now, deletedAt: now }],
  ],
};
