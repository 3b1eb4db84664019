/**
 * A request is stored as `open` until it is `in`, `declined` or `withdrawn`. Whether an open one is on order is worked
 * out from its item's orders, so that placing or cancelling an order needs to know nothing of requests.
 */
import { sortedByKey } from "./order.js";
import { stillDue } from "./orders.js";
import { addQuantities } from "./quantity.js";

export const inTurnOfAsking = (requests) => sortedByKey(requests, ({ requestedAt, id }) => requestedAt + id);

export const deliveredFor = ({ deliveries }) =>
  (deliveries ?? []).reduce((sum, { quantity }) => addQuantities(sum, quantity), 0);

export const stillWanted = (request) => Math.max(0, addQuantities(request.quantity, -deliveredFor(request)));

/** Whether the item that a request names is stock of the section that asks. If not, it only says what is wanted. */
export const isStockedFor = (request, item) => !!item && !item.deletedAt && item.sectionId === request.sectionId;

/** One item's open requests, each with the part of its open orders that falls to it. The first to ask is served first. */
function shareOrders(requests, orders) {
  const unshared = sortedByKey(orders, ({ orderedAt, id }) => orderedAt + id).map((order) => ({
    id: order.id,
    left: stillDue(order),
  }));
  return inTurnOfAsking(requests).map((request) => {
    let [toOrder, orderId] = [stillWanted(request), null];
    for (const order of unshared) {
      const share = Math.min(toOrder, order.left);
      if (!share) continue;
      [toOrder, order.left, orderId] = [addQuantities(toOrder, -share), addQuantities(order.left, -share), order.id];
    }
    return { ...request, state: toOrder ? "waiting" : "ordered", toOrder, orderId };
  });
}

/**
 * Open requests as `waiting` or `ordered`, each with what is left `toOrder` and the `orderId` that it has joined.
 * Give all the open requests of an item together. `itemOf(id)` and `ordersOf(itemId)` look up the rest.
 */
export function withOrders(requests, { itemOf, ordersOf }) {
  const byStock = new Map();
  for (const request of requests) {
    const itemId = isStockedFor(request, itemOf(request.itemId)) ? request.itemId : null;
    if (!byStock.has(itemId)) byStock.set(itemId, []);
    byStock.get(itemId).push(request);
  }
  return [...byStock].flatMap(([itemId, own]) => shareOrders(own, itemId ? ordersOf(itemId) : []));
}
