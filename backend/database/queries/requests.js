import { withOrders } from "#domain/requests.js";
import { items, requests } from "../tables.js";
import { openOrdersOf } from "./reorder.js";

/** The requests that are not yet in or declined, each as `waiting` or `ordered`. */
export async function openRequests(db, orgId) {
  const open = await requests.where(db, orgId, "state = 'open'");
  const itemIds = [...new Set(open.flatMap(({ itemId }) => itemId ?? []))];
  const named = new Map((await items.whereIn(db, orgId, "id", itemIds)).map((item) => [item.id, item]));
  const orders = await openOrdersOf(db, orgId, itemIds);
  return withOrders(open, { itemOf: (id) => named.get(id), ordersOf: (id) => orders.get(id) });
}
