import { Refusal } from "../errors.js";
import { standingId } from "./loans.js";
import { checkOrderOfReceipt, settleOrder } from "./orders.js";
import { post, requireRoomFor } from "./post.js";
import { counted } from "./recount.js";
import { checkUndo, readUndone } from "./undo.js";

const deltaOf = ({ type, quantity }) => (type === "issue" ? -quantity : quantity);

/** A receipt's order, which undoing the receipt opens again. */
const orderIdOf = (state, change) => {
  const { original } = readUndone(state, change);
  return change.orderId ?? (change.type === "adjust" ? original?.orderId : null);
};

/** A transaction that opens and closes no loan: any of a consumable's, and a tool's receipt or adjustment. */
export const moveStock = {
  reads: (state, change) => state.order(orderIdOf(state, change)),

  check(context, item) {
    const { change } = context;
    if (change.undoes) checkUndo(context);
    if (change.type === "adjust" && (change.expected ?? item.quantity) !== item.quantity) {
      throw new Refusal("stock_moved", {
        message: `This was counted against ${change.expected}, but the record had moved to ${item.quantity}.`,
      });
    }
    checkOrderOfReceipt(context);
    requireRoomFor(item, deltaOf(change));
  },

  effect(context, before) {
    const { state, change, now } = context;
    const { type, quantity } = change;
    const undoes = standingId(state, change.undoes) ?? null;
    const [[, item], line] = post(context, before, { type, quantity, delta: deltaOf(change), undoes });
    const isCount = type === "adjust" && !undoes;
    return [
      ["item", isCount ? counted(item, line[1].occurredAt, now) : item],
      line,
      ...settleOrder(context, orderIdOf(state, change), quantity),
    ];
  },
};
