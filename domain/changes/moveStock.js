import { standingId } from "./loans.js";
import { checkOrderOfReceipt, settleOrder } from "./orders.js";
import { post, requireRoomFor } from "./post.js";
import { checkUndo, readUndone } from "./undo.js";

const deltaOf = ({ type, quantity }) => (type === "issue" ? -quantity : quantity);

/** A receipt's order, which undoing the receipt opens again. */
const orderIdOf = (state, change) => {
  const { original } = readUndone(state, change);
  return change.orderId ?? (change.type === "adjust" ? original?.orderId : null);
};

/** A consumable's issue, any receipt, the adjustment of a lot, and the Undo of a receipt or of a consumable's turn-in. */
export const moveStock = {
  reads: (state, change) => state.order(orderIdOf(state, change)),

  check(context, item) {
    const { change } = context;
    if (change.undoes) checkUndo(context);
    checkOrderOfReceipt(context);
    requireRoomFor(item, deltaOf(change));
  },

  effect(context, item) {
    const { state, change } = context;
    const { type, quantity } = change;
    const undoes = standingId(state, change.undoes) ?? null;
    return [
      ...post(context, item, { type, quantity, delta: deltaOf(change), undoes }),
      ...settleOrder(context, orderIdOf(state, change), quantity),
    ];
  },
};
