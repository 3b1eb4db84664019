/** A transfer in the ledger: an adjustment out of one section and a receipt into the other, each naming the other. */
import { quantityOwned } from "../custody.js";
import { isSerialized } from "../items.js";
import { sortedByKey } from "../order.js";
import { inTurn, post } from "./post.js";
import { timeOf } from "./shared.js";

function postSide(context, item, otherSectionId, { type, delta, serial }) {
  const toFrom = context.state.section(otherSectionId)?.name ?? "";
  return post(context, item, { type, quantity: delta, delta, serial, toFrom, transferId: context.change.clientId });
}

export const postTransferOut = (context, item, toSectionId, { quantity, serial }) =>
  postSide(context, item, toSectionId, { type: "adjust", delta: 0 - quantity, serial });

export const postTransferIn = (context, item, fromSectionId, { quantity, serial }) =>
  postSide(context, item, fromSectionId, { type: "receive", delta: quantity, serial });

/** What is on hand, serial by serial. An item that is all signed out or lost still leaves its two lines, of zero. */
function partsOf(state, item) {
  if (!quantityOwned(item)) return [];
  if (!isSerialized(item) || !item.quantity) return [{ quantity: item.quantity }];
  const onHand = state.serialsOf(item.id).filter(({ status }) => status === "on_hand");
  return sortedByKey(onHand, ({ id }) => id).map((serial) => ({ quantity: 1, serial }));
}

/** The rows that take a whole item to another section. The step `move(item)` changes its section, between the sides. */
export function transferWhole(context, item, toSectionId, move) {
  const parts = partsOf(context.state, item);
  // The quantity ends as it began, so there is nothing here for an earlier count to have seen.
  const occurredAt = item.countedAt > timeOf(context) ? item.countedAt : timeOf(context);
  const dated = { ...context, change: { ...context.change, occurredAt } };
  return inTurn(item, [
    ...parts.map((part) => (current) => postTransferOut(dated, current, toSectionId, part)),
    move,
    ...parts.map((part) => (current) => postTransferIn(dated, current, item.sectionId, part)),
  ]);
}
