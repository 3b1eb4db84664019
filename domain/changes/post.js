import { invalidField, Refusal } from "../errors.js";
import { isLent } from "../items.js";
import { addQuantities, MAX_QUANTITY } from "../quantity.js";
import { isBeforeLastCount } from "./recount.js";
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

/** A change that corrects someone else's refused one names both: who did it, and who corrected it. */
function authorsOf({ state, actor, change }) {
  const review = state.review(change.replaces);
  const isAnothers = !!review && review.userId !== actor.userId;
  return {
    userId: isAnothers ? review.userId : actor.userId,
    userName: isAnothers ? review.userName : actor.displayName,
    correctedByName: isAnothers ? actor.displayName : null,
  };
}

/**
 * The only way that a quantity moves: a transaction, and the item with that transaction's balance, as two rows of an
 * effect. `delta` is the change on hand, `outDelta` on loan, and `missingDelta` in what is lost or broken. Other fields
 * go to the transaction, which gets its id from its place in the effect.
 */
export function post(context, item, { delta, outDelta = 0, missingDelta = 0, serial, ...fields }) {
  const { state, change, now } = context;
  const balance = addQuantities(item.quantity, delta);
  const transaction = {
    itemId: item.id,
    serialId: serial?.id ?? null,
    delta,
    balance,
    outDelta: isLent(item) ? outDelta : null,
    missingDelta: isLent(item) ? missingDelta : null,
    toFrom: change.toFrom ?? "",
    jobRef: change.jobRef ?? null,
    note: change.note ?? null,
    ...authorsOf(context),
    sectionId: item.sectionId,
    sectionName: state.section(item.sectionId)?.name ?? "",
    nomenclature: item.nomenclature,
    niin: item.niin,
    unitOfIssue: item.unitOfIssue,
    serialNumber: serial?.serialNumber ?? null,
    serialStatus: serial?.status ?? null,
    personId: change.personId ?? null,
    loanId: null,
    undoes: null,
    transferId: null,
    // A refused line that is corrected rejoins its handover.
    handoverId: change.handoverId ?? state.review(change.replaces)?.change.handoverId ?? null,
    orderId: change.orderId ?? null,
    pastDueOn: change.pastDueOn ?? null,
    occurredAt: timeOf(context),
    createdAt: now,
    ...fields,
  };
  const isInDoubt = item.isInDoubt || (delta !== 0 && isBeforeLastCount(item, transaction.occurredAt, now));
  const after = {
    ...item,
    quantity: balance,
    quantityOut: item.quantityOut + outDelta,
    quantityMissing: item.quantityMissing + missingDelta,
    isInDoubt,
    needsRecount: isInDoubt || item.quantityUnrecorded > 0,
    hasHistory: true,
    updatedAt: now,
  };
  return [
    ["item", after],
    ["transaction", transaction],
  ];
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
