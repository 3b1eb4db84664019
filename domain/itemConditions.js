import { isLent, isLow, isSerialized } from "./items.js";

/** The conditions that items are counted by, and that the inventory can be narrowed to. */
export const ITEM_CONDITIONS = {
  countsAsked: ({ needsRecount }) => needsRecount,
  // A tool's shelf is empty whenever it is lent, which needs no action unless it has a minimum.
  outOfStock: (item) => item.quantity === 0 && (!isLent(item) || item.minLevel > 0),
  lowStock: isLow,
  withoutSerials: (item) => !isSerialized(item),
  healthy: (item) => !isLow(item) && !ITEM_CONDITIONS.outOfStock(item),
};
