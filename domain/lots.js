/**
 * Lots divide a consumable's quantity on hand, and the rest has none. An item's `quantityInLots` is their sum, or null
 * if it never had one. A lot is a row of its own, so that an issue touches only the lot that it takes from.
 */
import { isPastDue } from "./dueDates.js";
import { idFrom } from "./ids.js";
import { sortedByKey } from "./order.js";
import { addQuantities } from "./quantity.js";
import { comparable, requiredText } from "./text.js";

export const MAX_LOT_LENGTH = 40;
export const lotNumberSchema = requiredText(MAX_LOT_LENGTH, "Enter the lot number.");
const NO_DATE = "9999-99-99";

/** Two offline phones that receive one lot make the same row. */
export const idOfLot = (itemId, lot) => idFrom(itemId, "lot", comparable(lot));

export const isSameLot = (one, other) => comparable(one) === comparable(other);

/** A lot's row. Its `place` sorts by date and then by number, alike in JavaScript and in SQL. */
export function lotRow(itemId, { lot, dueOn = null, quantity }, now) {
  const id = idOfLot(itemId, lot);
  const place = `${dueOn ?? NO_DATE} ${lot.replace(/[^a-z\d]/gi, "").toLowerCase()} ${id.slice(0, 8)}`;
  return { id, itemId, lot, dueOn, quantity, place, deletedAt: quantity > 0 ? null : now };
}

export const inDateOrder = (lots) => sortedByKey(lots, ({ place }) => place);

/** The lots that an item has on hand, earliest first. */
export const lotsOnHand = (state, item) => (item?.quantityInLots ? inDateOrder(state.lotsOf(item.id)) : []);

/** Some lots in the order that an issue takes them on a day. */
export const goodAndExpired = (lots, today) => ({
  good: lots.filter((lot) => !isPastDue(lot, today)),
  expired: lots.filter((lot) => isPastDue(lot, today)),
});

export const sumOfLots = (lots) => lots.reduce((sum, { quantity }) => addQuantities(sum, quantity), 0);

/**
 * An item as Reorder and Excess see it on a day: what has expired is no part of its `quantity`, though it stays on the
 * books until it is written off. `lotsOf(itemId)` gives its lots.
 */
export function usableOn(today, item, lotsOf) {
  const expired = item.quantityInLots && sumOfLots(goodAndExpired(lotsOf(item.id), today).expired);
  return expired ? { ...item, quantity: addQuantities(item.quantity, -expired), expired } : item;
}

export const quantityWithoutLot = (item) => Math.max(0, addQuantities(item.quantity, -(item.quantityInLots ?? 0)));

/** What the API and the ledger show of a lot. */
export const lotFacts = ({ lot, dueOn, quantity }) => ({ lot, dueOn, quantity });
