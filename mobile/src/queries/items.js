import { ITEM_CONDITIONS } from "@benchstock/domain/itemConditions.js";

export const isItemCondition = (name) => Object.keys(ITEM_CONDITIONS).includes(name);

/** The inventory's list. It takes the filter of `view.findItems`, and `only`, which names an item condition. */
export function listItems(view, { only, ...filter }) {
  const items = view.findItems(filter);
  return isItemCondition(only) ? items.filter(ITEM_CONDITIONS[only]) : items;
}
