/** What the ledger says for a moment in the past. */
import { Refusal } from "../errors.js";
import { addQuantities } from "../quantity.js";
import { MAX_MOVEMENTS_SINCE_COUNT } from "../records.js";

export const sumOfDeltas = (movements) => movements.reduce((sum, { delta }) => addQuantities(sum, delta), 0);

/** Asks the state for what `movementsAfter` will read. A change with no time of its own is counted now. */
export const readMovementsAfter = (state, itemId, occurredAt) =>
  state.movementsAfter(occurredAt && { itemId, occurredAt });

export const isTooLongAgo = ({ state, now }, itemId, at) =>
  at < now && readMovementsAfter(state, itemId, at).length > MAX_MOVEMENTS_SINCE_COUNT;

/** The item's movements from a moment until now. One that is dated later still was posted by a clock that ran ahead. */
export function movementsAfter(context, itemId, at) {
  const { state, now } = context;
  if (isTooLongAgo(context, itemId, at)) {
    throw new Refusal("stock_moved", {
      message: "This item has moved too often since it was counted. Count it again.",
    });
  }
  return at < now ? readMovementsAfter(state, itemId, at).filter(({ occurredAt }) => occurredAt <= now) : [];
}

/** What was on hand at a moment. Only the server has the whole ledger, so a device asks only about the present. */
export const balanceAt = (context, item, at) =>
  addQuantities(item.quantity, -sumOfDeltas(movementsAfter(context, item.id, at)));
