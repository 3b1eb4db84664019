import { isLow } from "@benchstock/domain/items.js";
import { usableOn } from "@benchstock/domain/lots.js";
import { sortedBy } from "@benchstock/domain/order.js";
import { dueInOf, suggestedOrder, USING_TYPES } from "@benchstock/domain/orders.js";
import { addQuantities } from "@benchstock/domain/quantity.js";
import { todayOf } from "../utils/days.js";

/** An item without what has expired of it. */
export const usable = (view, item) => (item.quantityInLots ? usableOn(todayOf(view), item, view.state.lotsOf) : item);

/** An item as `{id, item, expired, dueIn, suggested}`. */
export function reorderOf(view, item) {
  const [good, dueIn] = [usable(view, item), dueInOf(view.state.ordersOf(item.id))];
  return { id: item.id, item, expired: good.expired ?? 0, dueIn, suggested: suggestedOrder(good, dueIn) };
}

/** The items that are low in what can be used, those with something to order first. */
export function listReorder(view, sectionIds) {
  const low = view.findItems({ sectionIds }).filter((item) => isLow(usable(view, item)));
  const rows = low.map((item) => reorderOf(view, item));
  return [...rows.filter(({ suggested }) => suggested), ...rows.filter(({ suggested }) => !suggested)];
}

export const itemsToOrder = (view, sectionIds) =>
  view
    .unsortedItems()
    .filter((item) => isLow(usable(view, item)) && (sectionIds?.includes(item.sectionId) ?? true))
    .filter((item) => reorderOf(view, item).suggested);

export const ordersOfItem = (view, itemId) => sortedBy(view.state.ordersOf(itemId), "orderedAt");

/** The open orders, oldest first, each with its `item`. */
export const listOrders = (view, sectionIds) =>
  sortedBy(
    view.all("orders").filter(({ deletedAt }) => !deletedAt),
    "orderedAt",
  )
    .map((order) => ({ ...order, item: view.item(order.itemId) }))
    .filter(({ item }) => item && !item.deletedAt && (sectionIds?.includes(item.sectionId) ?? true));

/** Each item's use since a time, as far as this device's transactions show it. */
export function usedOnDevice(view, since) {
  const used = new Map();
  for (const { itemId, type, delta, occurredAt } of view.transactions()) {
    if (occurredAt >= since && USING_TYPES.includes(type))
      used.set(itemId, addQuantities(used.get(itemId) ?? 0, -delta));
  }
  return used;
}

/** The open order that a receipt starts with: that of its refused `attempt`, the one asked for, or else the oldest. */
export function offeredOrder(view, itemId, attempt, orderId) {
  const open = ordersOfItem(view, itemId);
  return attempt || orderId ? open.find(({ id }) => id === (attempt ? attempt.orderId : orderId)) : open[0];
}
