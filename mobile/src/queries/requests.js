import { sameStockIn } from "@benchstock/domain/changes/destination.js";
import { can } from "@benchstock/domain/permissions.js";
import { addQuantities } from "@benchstock/domain/quantity.js";
import { inTurnOfAsking, isStockedFor, withOrders } from "@benchstock/domain/requests.js";
import { reorderOf, usable } from "./reorder.js";

const requestsOfViews = new WeakMap();

export const isAnswered = ({ state }) => state === "in" || state === "declined";

/** Every request that its author has not closed, oldest first, with the `item` that it names. */
function allRequests(view) {
  if (!requestsOfViews.has(view)) {
    const kept = view.all("requests").filter(({ deletedAt }) => !deletedAt);
    const open = withOrders(
      kept.filter((request) => !isAnswered(request)),
      { itemOf: view.item, ordersOf: view.state.ordersOf },
    );
    const withItem = (request) => {
      const item = view.item(request.itemId);
      return { ...request, item: item?.deletedAt ? undefined : item, isStocked: isStockedFor(request, item) };
    };
    requestsOfViews.set(view, inTurnOfAsking([...open, ...kept.filter(isAnswered)]).map(withItem));
  }
  return requestsOfViews.get(view);
}

const firstThose = (requests, isFirst) => [...requests.filter(isFirst), ...requests.filter((one) => !isFirst(one))];
const isWaiting = ({ state }) => state === "waiting";

/** The open requests of some sections, or of all. Those that wait for a lead come first. */
export const listRequests = (view, sectionIds) =>
  firstThose(
    allRequests(view).filter((request) => !isAnswered(request) && (sectionIds?.includes(request.sectionId) ?? true)),
    isWaiting,
  );

export const waitingRequests = (view, sectionIds) => listRequests(view, sectionIds).filter(isWaiting);

export const requestsOfItem = (view, itemId) => listRequests(view).filter((request) => request.itemId === itemId);

/** The member's own, the answered ones first. */
export const ownRequests = (view) =>
  firstThose(
    allRequests(view).filter(({ userId }) => userId === view.actor.userId),
    isAnswered,
  );

export const requestWithId = (view, id) => allRequests(view).find((request) => request.id === id);

export const sectionsToRequestFor = (view) => view.sections().filter(({ id }) => can(view.actor, "request", id));

/** The section's own stock of what an item is, or else that item. */
export const stockIn = (view, item, sectionId) =>
  item.sectionId === sectionId ? item : (sameStockIn(view.state, item, sectionId)[0] ?? item);

/** The other sections' items that could answer a request, the fullest first. */
export function sourcesFor(view, { item, isStocked, sectionId }) {
  if (!item) return [];
  const others = view.sections().filter(({ id }) => id !== sectionId);
  const sources = isStocked ? others.flatMap(({ id }) => sameStockIn(view.state, item, id)) : [item];
  const good = (source) => usable(view, source).quantity;
  return sources.filter(good).sort((a, b) => good(b) - good(a));
}

/** An item as MarkOrderedDialog takes it. The suggestion is at least what its requests still need. */
export function orderRowOf(view, item) {
  const row = reorderOf(view, item);
  const asked = requestsOfItem(view, item.id).filter(({ isStocked }) => isStocked);
  const toOrder = asked.reduce((sum, request) => addQuantities(sum, request.toOrder), 0);
  return { ...row, suggested: Math.max(row.suggested, Math.ceil(toOrder)) };
}
