import { isLent } from "./items.js";
import { addQuantities } from "./quantity.js";

/** An item's fields at a time, from its `edits` in the order in which the server took them. */
export function itemAsOf(item, edits, at) {
  const later = edits.filter(({ serialId, occurredAt }) => !serialId && occurredAt > at);
  const then = { ...item };
  for (const { fields } of later.reverse()) {
    for (const [field, { from }] of Object.entries(fields)) then[field] = from;
  }
  // An item that release 0.1.0 deleted has no edit that says so.
  const isDeletedByEdit = edits.some(({ fields }) => fields.deletedAt);
  if (!isDeletedByEdit && then.deletedAt > at) then.deletedAt = null;
  return then;
}

/**
 * The quantities of an item as it was `then`: those that it has `now`, less what has `moved` since. An entry that is
 * dated before the delivery that it drew on would leave less than nothing, which no shelf ever held.
 */
export function quantitiesAsOf(now, then, moved) {
  const before = (quantity, change = 0) => Math.max(0, addQuantities(quantity, -change));
  // Release 0.1.0 did not record what was out, which its issues and turn-ins of a tool show all the same.
  const unmarkedLoans = isLent(now) && isLent(then) ? -(moved.unmarked ?? 0) : 0;
  return {
    quantity: before(now.quantity, moved.delta),
    quantityOut: before(now.quantityOut, (moved.outDelta ?? 0) + unmarkedLoans),
    quantityMissing: before(now.quantityMissing, moved.missingDelta),
  };
}
