import { invalidField, Refusal } from "../errors.js";
import { addQuantities, MAX_QUANTITY } from "../quantity.js";
import { alreadyCounted } from "./alreadyCounted.js";
import { ledgerLine } from "./ledgerLine.js";
import { timeOf } from "./shared.js";

/** Refuses a movement that would take an item's quantity below zero, or past the most that can be stored. */
export function requireRoomFor(item, delta) {
  const balance = addQuantities(item.quantity, delta);
  if (balance < 0) {
    const message = `Only ${item.quantity} ${item.unitOfIssue} on hand.`;
    throw new Refusal("insufficient_stock", { message, details: { quantity: message } });
  }
  if (balance > MAX_QUANTITY) throw invalidField("quantity", "That would put more than 999,999,999 on hand.");
}

/**
 * The only way that a quantity moves: the rows of a transaction and its item, with those that take back whatever a
 * count has already posted for it. `delta` is the change on hand, `outDelta` on loan, and `missingDelta` in what is
 * lost or broken. Other fields go to the transaction, which gets its id from its place in the effect.
 */
export function post(context, item, line) {
  const isSeen =
    !line.serial && line.delta && alreadyCounted.hasSeen(context, item, line.occurredAt ?? timeOf(context));
  return isSeen ? alreadyCounted.post(context, item, line) : ledgerLine(context, item, line);
}

/** The rows of several steps, each of which takes the item as the one before it left it. */
export function inTurn(item, steps) {
  const effect = [];
  for (const step of steps) {
    for (const row of step(item)) {
      effect.push(row);
      if (row[0] === "item") item = row[1];
    }
  }
  return effect;
}
