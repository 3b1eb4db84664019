import * as v from "valibot";
import { found, invalidField, invalidFields, Refusal } from "../errors.js";
import { lend, MAX_HOLDINGS, takeBack } from "../holdings.js";
import { isLent, isSerialized } from "../items.js";
import { quantitySchema, signedQuantitySchema } from "../quantity.js";
import { idSchema, optionalText } from "../text.js";
import { post, requireRoomFor } from "./post.js";
import { NOT_LENT, requireQuantityOrSerial, serialOfItem, unavailable } from "./serials.js";
import {
  actionableItem,
  changeSchema,
  itemOrSerial,
  noteSchema,
  readItem,
  requireNote,
  requireWhole,
  timeOf,
} from "./shared.js";

/** The right that each type of transaction needs. */
export const RIGHT_FOR_TYPE = { issue: "issue", turn_in: "turnIn", adjust: "adjust", receive: "receive" };
export const TRANSACTION_TYPES = Object.keys(RIGHT_FOR_TYPE);

const schema = changeSchema({
  itemId: idSchema,
  type: v.picklist(TRANSACTION_TYPES, "Choose issue, turn_in, adjust or receive."),
  quantity: v.nullish(signedQuantitySchema),
  serialId: v.nullish(idSchema),
  toFrom: optionalText(80),
  jobRef: optionalText(60),
  note: noteSchema,
  serialStatus: v.nullish(v.picklist(["on_hand", "unserviceable"], "Choose serviceable or unserviceable.")),
  expected: v.nullish(quantitySchema),
  undoes: v.nullish(idSchema),
});

export const changesHands = ({ type }) => type === "issue" || type === "turn_in";
const deltaOf = ({ type, quantity }) => (type === "issue" ? -quantity : quantity);

/** Refuses for every field at once that this type of transaction needs, and that this item does, if it is known. */
export function requireDetails(change, item) {
  if (change.type === "adjust") requireNote(change.note);
  if (!changesHands(change)) return;
  const details = {};
  if (!change.toFrom) details.toFrom = "Enter the person's name.";
  if (item && isLent(item) && !change.jobRef) details.jobRef = "Enter the work order or job reference.";
  if (details.toFrom || details.jobRef) throw invalidFields(details);
}

function checkFields(change) {
  const { type, quantity, serialId, expected } = change;
  requireQuantityOrSerial(change);
  // A count that confirms the balance is an adjustment of zero.
  if (!serialId && (type === "adjust" ? quantity === 0 && expected == null : quantity <= 0)) {
    throw invalidField("quantity", "Enter more than zero.");
  }
  requireDetails(change);
}

/** The id of the change that stands for an issue: its own, or its replacement's. */
function standingIssue(state, clientId) {
  const review = state.review(clientId);
  if (!review) return clientId;
  if (review.state !== "replaced") throw new Refusal("issue_refused");
  return review.settledBy;
}

function checkSerial({ state, change }, item, issueId) {
  if (!changesHands(change)) throw invalidField("type", "Add or edit this item's serials instead.");
  const serial = serialOfItem(state, item, change.serialId);
  const isSameLoan = !issueId || issueId === serial.issueId;
  if (change.type === "issue" ? serial.status === "on_hand" : serial.status === "issued" && isSameLoan) return;
  throw unavailable(serial);
}

function checkQuantity({ change }, item) {
  if (change.serialId) throw invalidField("serialId", "This item has no serials.");
  requireWhole(item, change.quantity);
  if (change.type === "adjust" && (change.expected ?? item.quantity) !== item.quantity) {
    throw new Refusal("stock_moved", {
      message: `This was counted against ${change.expected}, but the record had moved to ${item.quantity}.`,
    });
  }
  requireRoomFor(item, deltaOf(change));
  if (change.type === "issue" && item.holdings.length >= MAX_HOLDINGS) {
    throw new Refusal("item_in_use", { message: `This tool has ${MAX_HOLDINGS} open loans. Turn some in first.` });
  }
}

function check(context, right) {
  const { state, change } = context;
  const item = actionableItem(context, change.itemId, right);
  requireDetails(change, item);
  const issueId = change.type === "turn_in" && change.undoes && standingIssue(state, change.undoes);
  if (isSerialized(item)) checkSerial(context, item, issueId);
  else checkQuantity(context, item);
}

function moveSerial(context, item) {
  const { state, change, now } = context;
  const { type, toFrom, jobRef, clientId } = change;
  const isIssue = type === "issue";
  const custody = isIssue
    ? { status: "issued", holder: toFrom, jobRef, issuedAt: timeOf(context), issueId: clientId }
    : { status: change.serialStatus ?? "on_hand", ...NOT_LENT };
  const serial = { ...found(state.serial(change.serialId)), ...custody, updatedAt: now };
  const delta = { issued: -1, on_hand: 1, unserviceable: 0 }[serial.status];
  const serialsOut = item.serialsOut + (isIssue ? 1 : -1);
  return [["serial", serial], ...post(context, { ...item, serialsOut }, { type, quantity: 1, delta, serial })];
}

function moveQuantity(context, before) {
  const { change } = context;
  const effect = post(context, before, { type: change.type, quantity: change.quantity, delta: deltaOf(change) });
  const [[, item], [, transaction]] = effect;
  if (change.type === "issue" && isLent(item)) item.holdings = lend(item.holdings, change, transaction.occurredAt);
  if (change.type === "turn_in" && item.holdings.length) item.holdings = takeBack(item.holdings, change);
  const isLatestCount = change.type === "adjust" && !(transaction.occurredAt < item.countedAt);
  if (isLatestCount) Object.assign(item, { countedAt: transaction.occurredAt, needsRecount: false });
  return effect;
}

function effect(context) {
  const item = found(context.state.item(context.change.itemId));
  return context.change.serialId ? moveSerial(context, item) : moveQuantity(context, item);
}

export const transaction = {
  name: "transaction",
  route: "POST /transactions",
  status: 201,
  answer: ({ clientId }) => ["transaction", clientId],
  right: ({ type }) => RIGHT_FOR_TYPE[type],
  reads: (state, { itemId, serialId, undoes }) => [
    readItem(state, itemId),
    state.serial(serialId),
    state.review(undoes),
  ],
  subjects: itemOrSerial,
  ...{ schema, checkFields, check, effect },
};
