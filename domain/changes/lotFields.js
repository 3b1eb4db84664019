/** What a transaction or a transfer may say of lots, and the checks of that. */
import { invalidField, Refusal } from "../errors.js";
import { isLent } from "../items.js";
import { isSameLot, lotsOnHand, MAX_LOT_LENGTH } from "../lots.js";
import { optionalText } from "../text.js";
import { flagSchema } from "./shared.js";

/** With `withoutLot`, stock that has no lot is taken first. */
export const lotFields = { lot: optionalText(MAX_LOT_LENGTH), withoutLot: flagSchema };

export function requireConsumable(item, field = "lot") {
  if (isLent(item)) throw invalidField(field, "Tools and serialized items have no lots.");
}

/** No issue is refused for its lot. A lot is written off only once, or good stock would go in its place. */
export function checkLot({ state, change }, item) {
  const { type, lot, dueOn, quantity } = change;
  if (type === "receive" && (lot || dueOn)) requireConsumable(item, lot ? "lot" : "dueOn");
  if (type !== "adjust" || !lot) return;
  requireConsumable(item);
  const left = lotsOnHand(state, item).find((each) => isSameLot(each.lot, lot))?.quantity ?? 0;
  if (-quantity <= left) return;
  const message = `Only ${left} ${item.unitOfIssue} of lot ${lot} on hand.`;
  throw new Refusal("stock_moved", { message, details: { quantity: message } });
}
