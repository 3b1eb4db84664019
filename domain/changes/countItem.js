import { readMovementsAfter } from "../counts/balance.js";
import { isSuperseded, newLine } from "../counts/lines.js";
import { Refusal } from "../errors.js";
import { isLent } from "../items.js";
import { adjustmentOf, carryOut } from "./countDifferences.js";
import { planOf } from "./countPlan.js";
import { ledgerLine } from "./ledgerLine.js";
import { post, requireRoomFor } from "./post.js";
import { timeOf } from "./shared.js";
import { readExplanations } from "./turnedUp.js";

/** With `expected`, the count gives its difference. With neither that nor `counted`, it is a lead's plain word. */
function lineOf(context, item) {
  const { counted, quantity, clientId } = context.change;
  if (counted != null) return newLine(context, clientId, item, { counted }, timeOf(context));
  return { itemId: item.id, difference: quantity, countedAt: timeOf(context) };
}

/** What a count of one item comes to. See `countPlan.js`. */
export function planOfItemCount(context, item, line = lineOf(context, item)) {
  const { counted, expected, quantity, extra, reportsLost } = context.change;
  if (counted == null && expected == null) return { result: "adjusted", adjusted: quantity, isExtra: true };
  return planOf(context, line, { isExtra: extra, losesTools: reportsLost });
}

/** An adjustment. Like a count's line, it is held against the ledger at its own moment, and it is posted at once. */
export const countItem = {
  reads(state, { itemId, occurredAt }) {
    readMovementsAfter(state, itemId, occurredAt);
    if (isLent(state.item(itemId))) readExplanations(state, itemId);
  },

  check(context, item) {
    const { counted, expected, quantity } = context.change;
    if ((expected ?? item.quantity) !== item.quantity) {
      const message = `This was counted against ${expected}, but the record had moved to ${item.quantity}.`;
      throw new Refusal("stock_moved", { message });
    }
    if (counted == null) return requireRoomFor(item, quantity);
    const [[, left = 0] = []] = planOfItemCount(context, item).left ?? [];
    if (left < 0) {
      throw new Refusal("stock_moved", { message: "More has been issued since than was counted. Count it again." });
    }
    requireRoomFor(item, left);
    if (left) throw new Refusal("may_be_out");
  },

  effect(context, before) {
    const line = lineOf(context, before);
    const plan = planOfItemCount(context, before, line);
    const adjust = (item) => ledgerLine(context, item, adjustmentOf(item, plan));
    if (plan.result === "superseded") return adjust(before);
    // A plain adjustment says what has changed and not what is there, so a later count may have seen it.
    const isLate = !!plan.adjusted && isSuperseded(line, before, context.now);
    if (isLate) return post(context, before, { ...adjustmentOf(before, plan), basis: "extra" });
    return carryOut(context, line, plan, { name: `the count by ${context.actor.displayName}`, adjust });
  },
};
