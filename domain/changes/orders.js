import * as v from "valibot";
import { found, invalidField, Refusal } from "../errors.js";
import { withReceipt } from "../orders.js";
import { quantitySchema } from "../quantity.js";
import { idSchema, optionalText } from "../text.js";
import {
  actionableItem,
  changeSchema,
  idOfNewRow,
  itemOrSerial,
  requireRight,
  requireWhole,
  timeOf,
} from "./shared.js";

export const orderFields = {
  quantity: v.pipe(quantitySchema, v.gtValue(0, "Enter more than zero.")),
  documentNumber: optionalText(40),
};

export const createOrder = {
  name: "order.create",
  route: "POST /orders",
  status: 201,
  movesNoStock: true,
  answer: (change) => ["order", idOfNewRow(change)],
  schema: changeSchema({ id: v.nullish(idSchema), itemId: idSchema, ...orderFields }),
  right: () => "order",
  reads: (state, change) => [state.item(change.itemId), state.order(idOfNewRow(change))],
  subjects: itemOrSerial,

  check(context, right) {
    const { state, change } = context;
    requireWhole(actionableItem(context, change.itemId, right), change.quantity);
    if (state.order(idOfNewRow(change))) throw new Refusal("id_taken");
  },

  effect(context) {
    const { actor, change } = context;
    const order = {
      id: idOfNewRow(change),
      itemId: change.itemId,
      state: "open",
      quantity: change.quantity,
      received: 0,
      documentNumber: change.documentNumber ?? null,
      orderedAt: timeOf(context),
      userName: actor.displayName,
      deletedAt: null,
    };
    return [["order", order]];
  },
};

/** What has already come stays received. An order that is no longer open has nothing left to cancel. */
export const cancelOrder = {
  name: "order.cancel",
  route: "POST /orders/:orderId/cancel",
  status: 200,
  movesNoStock: true,
  answer: ({ orderId }) => ["order", orderId],
  schema: changeSchema({ orderId: idSchema }),
  right: () => "order",
  reads: (state, { orderId }) => state.item(state.order(orderId)?.itemId),
  subjects: (state, { orderId }) => [{ itemId: state.order(orderId)?.itemId }],

  check({ state, actor, change }, right) {
    const order = found(state.order(change.orderId));
    requireRight(actor, right, found(state.item(order.itemId)).sectionId);
  },

  effect({ state, change, now }) {
    const order = found(state.order(change.orderId));
    return order.state === "open" ? [["order", { ...order, state: "cancelled", deletedAt: now }]] : [];
  },
};

/**
 * Checks the order that a receipt names, if any. Goods may still come after a cancellation, but a receipt for an order
 * that is filled is probably the same delivery, entered on two phones.
 */
export function checkOrderOfReceipt({ state, change }) {
  if (!change.orderId) return;
  const order = state.order(change.orderId);
  if (!order) throw new Refusal("not_found", { message: "That order does not exist." });
  if (order.itemId !== change.itemId) throw invalidField("orderId", "That order is for another item.");
  if (order.state === "received") throw new Refusal("order_filled");
}

/** The row that a receipt of `quantity` writes for its order, if it has one. */
export function settleOrder({ state, now }, orderId, quantity) {
  const order = state.order(orderId);
  return order ? [["order", withReceipt(order, quantity, now)]] : [];
}
