import { addQuantities } from "./quantity.js";

export const USE_DAYS = 90;
/** Use is what these take from the shelf, less what they put back. */
export const USING_TYPES = ["issue", "turn_in"];
export const startOfUse = (nowMs) => new Date(nowMs - USE_DAYS * 24 * 3600 * 1000).toISOString();

export const stillDue = ({ quantity, received }) => Math.max(0, addQuantities(quantity, -received));

export const dueInOf = (openOrders) => openOrders.reduce((sum, order) => addQuantities(sum, stillDue(order)), 0);

/** The level to stock up to, or else twice the minimum. It is zero for an item that has neither. */
export const fullLevelOf = ({ stockTo, minLevel }) => stockTo || 2 * minLevel;

/** The full level, less what is on hand, out on loan and due in, in whole units. */
export function suggestedOrder(item, dueIn) {
  const short = [item.quantity, item.quantityOut, dueIn].reduce(
    (left, had) => addQuantities(left, -had),
    fullLevelOf(item),
  );
  return Math.max(0, Math.ceil(short));
}

/** The order once `quantity` more has come, or less if a receipt is undone. A cancelled order stays cancelled. */
export function withReceipt(order, quantity, now) {
  const received = { ...order, received: addQuantities(order.received, quantity) };
  if (order.state === "cancelled") return received;
  const isFilled = stillDue(received) === 0;
  return { ...received, state: isFilled ? "received" : "open", deletedAt: isFilled ? now : null };
}
