/** Stock that comes into a section answers its requests for that item, and an Undo of the receipt opens them again. */
import { addQuantities } from "../quantity.js";
import { inTurnOfAsking, stillWanted } from "../requests.js";

/** The requests that name the item of a delivery. A transfer's may name the item that the stock comes from. */
export function requestsMetBy(state, change, kind) {
  if (!kind.isDelivery?.(change)) return [];
  const itemIds = new Set(kind.subjects(state, change).map(({ itemId }) => itemId));
  return inTurnOfAsking([...itemIds].flatMap((itemId) => state.requestsOf(itemId)));
}

function withDeliveries(request, deliveries) {
  const changed = { ...request, deliveries: deliveries.length ? deliveries : null };
  return { ...changed, state: stillWanted(changed) ? "open" : "in" };
}

function deliver(requests, { itemId, sectionId, delta }, id) {
  let left = delta;
  return requests.flatMap((request) => {
    const isWaiting = request.state === "open" && request.sectionId === sectionId;
    const quantity = isWaiting ? Math.min(left, stillWanted(request)) : 0;
    if (!quantity) return [];
    left = addQuantities(left, -quantity);
    return withDeliveries({ ...request, itemId }, [...(request.deliveries ?? []), { id, quantity }]);
  });
}

/** Of a receipt that is undone in part, the first to ask keep what is left. */
function takeBack(state, requests, { undoes, delta }) {
  const undone = state.transactionsUndoing(undoes).reduce((sum, line) => addQuantities(sum, line.delta), delta);
  let left = Math.max(0, addQuantities(state.transaction(undoes)?.delta ?? 0, undone));
  return requests.flatMap((request) => {
    const share = request.deliveries?.find(({ id }) => id === undoes);
    if (!share) return [];
    const quantity = Math.min(left, share.quantity);
    left = addQuantities(left, -quantity);
    const others = request.deliveries.filter((each) => each !== share);
    return withDeliveries(request, quantity ? [...others, { id: undoes, quantity }] : others);
  });
}

/** The rows of the requests that an `effect` answers or opens again. */
export function answeredRequests({ state, change }, kind, effect) {
  const requests = requestsMetBy(state, change, kind);
  if (!requests.length) return [];
  const lines = effect.flatMap(([record, row]) => (record === "transaction" ? [row] : []));
  const leaves = (sectionId) => lines.some((line) => line.transferId && line.delta < 0 && line.sectionId === sectionId);
  const receipt = lines.find(({ type, delta, sectionId }) => type === "receive" && delta > 0 && !leaves(sectionId));
  const undo = lines.find(({ undoes }) => undoes);
  const changed = receipt ? deliver(requests, receipt, change.clientId) : undo ? takeBack(state, requests, undo) : [];
  return changed.map((request) => ["request", request]);
}
