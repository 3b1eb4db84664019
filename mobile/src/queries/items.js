import { twinsOf } from "@benchstock/domain/changes/destination.js";
import { binAskedFor, onlyInBin } from "@benchstock/domain/bins.js";
import { ITEM_CONDITIONS } from "@benchstock/domain/itemConditions.js";
import { todayOf } from "../utils/days.js";
import { listDue } from "./due.js";

export const isItemCondition = (name) => Object.keys(ITEM_CONDITIONS).includes(name);

/** As `view.findItems`, but a search such as "Bin D-1" gives that bin alone. */
export function findItems(view, filter) {
  const bin = !filter.near && binAskedFor(filter.query);
  return (bin && onlyInBin(view.findItems({ ...filter, query: bin }), bin)) || view.findItems(filter);
}

/**
 * The inventory's list. It takes the filter of `view.findItems`, and `only`, which names an item condition.
 * With `due`, a filter of `listDue`, it has the items that are due or have a serial that is.
 */
export function listItems(view, { only, due, ...filter }) {
  const dueIds = due && new Set(listDue(view, undefined, due, todayOf(view)).map(({ item }) => item.id));
  const items = due ? findItems(view, filter).filter(({ id }) => dueIds.has(id)) : findItems(view, filter);
  return isItemCondition(only) ? items.filter(ITEM_CONDITIONS[only]) : items;
}

/** With no NIIN, finding an item's twins compares every name in its section. That is worth it only once there is doubt. */
export const twinsShown = (view, item) =>
  !item.deletedAt && (item.niin || item.isInDoubt) ? twinsOf(view.state, item) : [];
