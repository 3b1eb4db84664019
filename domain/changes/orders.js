import * as v from "valibot";
import { found, invalidField, Refusal } from "../errors.js";
import { dueInOf, withReceipt } from "../orders.js";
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

const MAX_KNOWN_ORDERS = 1000;

/** An open order that the author did not know of is probably this same need, ordered by another lead. */
function requireNoOtherOrder(state, { knownOrderIds }, item) {
  const others = knownOrderIds ? state.ordersOf(item.id).filter(({ id }) => !knownOrderIds.includes(id)) : [];
  if (!others.length) return;
  const names = [...new Set(others.map(({ userName }) => userName))].sort().join(" and ");
  const message = `${names} ordered this in the meantime, and ${dueInOf(others)} ${item.unitOfIssue} of that is due in.`;
  throw new Refusal("out_of_date", { message });
}

export const createOrder = {
  name: "order.create",
  route: "POST /orders",
  status: 201,
  movesNoStock: true,
  answer: (change) => ["order", idOfNewRow(change)],
  schema: changeSchema({
    id: v.nullish(idSchema),
    itemId: idSchema,
    ...orderFields,
    knownOrderIds: v.nullish(
      v.pipe(v.array(idSchema, "Give a list of ids."), v.maxLength(MAX_KNOWN_ORDERS, "That is too many orders.")),
    ),
  }),
  asSeen: (state, { itemId, knownOrderIds }) => ({
    knownOrderIds: knownOrderIds ?? state.ordersOf(itemId).map(({ id }) => id),
  }),
  right: () => "order",
  reads: (state, change) => [state.item(change.itemId), state.order(idOfNewRow(change)), state.ordersOf(change.itemId)],
  subjects: itemOrSerial,

  check(context, right) {
    const { state, change } = context;
    const item = actionableItem(context, change.itemId, right);
    requireWhole(item, change.quantity);
    if (state.order(idOfNewRow(change))) throw new Refusal("id_taken");
    requireNoOtherOrder(state, change, item);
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

/** A receipt says how much of its order had come before it. */
export function receiptAsSeen(state, { orderId, expectedReceived }) {
  const order = state.order(orderId);
  return order ? { expectedReceived: expectedReceived ?? order.received } : {};
}

/**
 * Checks the order that a receipt names, if any. Goods may still come after a cancellation. But if the order is filled,
 * or has had a receipt that the author did not see, this is probably the same delivery entered on two phones.
 */
export function checkOrderOfReceipt({ state, change }) {
  if (!change.orderId) return;
  const order = state.order(change.orderId);
  if (!order) throw new Refusal("not_found", { message: "That order does not exist." });
  if (order.itemId !== change.itemId) throw invalidField("orderId", "That order is for another item.");
  if (order.state === "received") throw new Refusal("order_filled");
  if ((change.expectedReceived ?? order.received) === order.received) return;
  const received = `${order.received} of the ${order.quantity} ordered is now received, not ${change.expectedReceived}.`;
  throw new Refusal("out_of_date", { message: `${received} Someone else may have entered this delivery.` });
}

/** The row that a receipt of `quantity` writes for its order, if it has one. */
export function settleOrder({ state, now }, orderId, quantity) {
  const order = state.order(orderId);
  return order ? [["order", withReceipt(order, quantity, now)]] : [];
}
