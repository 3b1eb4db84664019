import { isUnserviceableLine } from "../custody.js";
import { isLent } from "../items.js";
import { addQuantities } from "../quantity.js";
import { afterLine, asksForCount } from "./recount.js";
import { timeOf } from "./shared.js";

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
 * A transaction, and the item with that transaction's balance, as two rows of an effect. Kinds call `post`, which holds
 * the line against the item's counts first.
 *
 * `basis` says why the line is there, if no movement was entered: a `count`, a tool that was `found`, or a lead's word
 * that it is an `extra`. A line that takes back what an earlier one posted names the change that it is `explainedBy`.
 */
export function ledgerLine(context, item, { delta, outDelta = 0, missingDelta = 0, serial, ...fields }) {
  const { state, change, now } = context;
  const balance = addQuantities(item.quantity, delta);
  const { userId, userName, correctedByName } = authorsOf(context);
  const transaction = {
    itemId: item.id,
    serialId: serial?.id ?? null,
    delta,
    balance,
    outDelta: isLent(item) ? outDelta : null,
    missingDelta: isLent(item) || missingDelta ? missingDelta : null,
    toFrom: change.toFrom ?? "",
    jobRef: change.jobRef ?? null,
    equipment: change.equipment ?? null,
    fitted: null,
    note: change.note ?? null,
    userId,
    userName,
    correctedByName,
    sectionId: item.sectionId,
    sectionName: state.section(item.sectionId)?.name ?? "",
    nomenclature: item.nomenclature,
    niin: item.niin,
    unitOfIssue: item.unitOfIssue,
    serialNumber: serial?.serialNumber ?? null,
    serialStatus: serial?.status ?? null,
    personId: change.personId ?? null,
    loanId: null,
    issueId: null,
    undoes: null,
    transferId: null,
    lots: null,
    basis: null,
    explainedBy: null,
    // A refused line that is corrected rejoins its handover.
    handoverId: change.handoverId ?? state.review(change.replaces)?.change.handoverId ?? null,
    orderId: change.orderId ?? null,
    pastDueOn: change.pastDueOn ?? null,
    occurredAt: timeOf(context),
    createdAt: now,
    ...fields,
  };
  transaction.unserviceable = isUnserviceableLine(transaction);
  const after = {
    ...afterLine(item, transaction, change.occurredBy, now),
    quantity: balance,
    quantityOut: item.quantityOut + outDelta,
    quantityMissing: addQuantities(item.quantityMissing, missingDelta),
    hasHistory: true,
    updatedAt: now,
  };
  after.needsRecount = asksForCount(after);
  return [
    ["item", after],
    ["transaction", transaction],
  ];
}

/** The context of a line that a change brings about besides its own. It takes none of the change's details. */
export const aside = (context, fields) => ({ ...context, change: { clientId: context.change.clientId, ...fields } });
