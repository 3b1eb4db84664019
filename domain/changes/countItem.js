import { balanceAt, readMovementsAfter } from "../counts/balance.js";
import { isSuperseded } from "../counts/lines.js";
import { Refusal } from "../errors.js";
import { addQuantities } from "../quantity.js";
import { post, requireRoomFor } from "./post.js";
import { counted } from "./recount.js";
import { timeOf } from "./shared.js";

function differenceOf(context, item) {
  const countedAt = timeOf(context);
  if (isSuperseded({ countedAt }, item, context.now)) return 0;
  return addQuantities(context.change.counted, -balanceAt(context, item, countedAt));
}

/** An adjustment that gives what was `counted`. Like a count's line, it is held against the ledger at that moment. */
export const countItem = {
  reads: (state, { itemId, occurredAt }) => readMovementsAfter(state, itemId, occurredAt),

  check(context, item) {
    const difference = differenceOf(context, item);
    if (difference < -item.quantity) {
      throw new Refusal("stock_moved", { message: "More has been issued since than was counted. Count it again." });
    }
    requireRoomFor(item, difference);
  },

  effect(context, before) {
    const delta = differenceOf(context, before);
    const [[, item], line] = post(context, before, { type: "adjust", quantity: delta, delta });
    return [["item", counted(item, timeOf(context), context.now)], line];
  },
};
