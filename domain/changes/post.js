import { addQuantities, MAX_QUANTITY } from "../quantity.js";
import { invalidField, Refusal } from "../errors.js";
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
 * The only way that a quantity moves: a transaction, and the item with that transaction's balance, as two rows of an
 * effect. Other fields go to the transaction, which gets its id from its place in the effect.
 */
export function post(context, item, { delta, serial, ...fields }) {
  const { state, actor, change, now } = context;
  const balance = addQuantities(item.quantity, delta);
  const transaction = {
    itemId: item.id,
    serialId: serial?.id ?? null,
    delta,
    balance,
    toFrom: change.toFrom ?? "",
    jobRef: change.jobRef ?? null,
    note: change.note ?? null,
    userId: actor.userId,
    userName: actor.displayName,
    sectionId: item.sectionId,
    sectionName: state.section(item.sectionId)?.name ?? "",
    nomenclature: item.nomenclature,
    niin: item.niin,
    unitOfIssue: item.unitOfIssue,
    serialNumber: serial?.serialNumber ?? null,
    serialStatus: serial?.status ?? null,
    transferId: null,
    occurredAt: timeOf(context),
    createdAt: now,
    ...fields,
  };
  // The last count may already include a movement that happened before it.
  const needsRecount = item.needsRecount || (!!item.countedAt && transaction.occurredAt < item.countedAt);
  return [
    ["item", { ...item, quantity: balance, needsRecount, hasHistory: true, updatedAt: now }],
    ["transaction", transaction],
  ];
}
