import * as v from "valibot";
import { daySchema } from "../dueDates.js";
import { found, invalidField, invalidFields, refusalOf } from "../errors.js";
import { isLent, isSerialized } from "../items.js";
import { quantitySchema, signedQuantitySchema } from "../quantity.js";
import { referenceSchema } from "../references.js";
import { idSchema, optionalText, timeSchema } from "../text.js";
import { countItem } from "./countItem.js";
import { requireEquipment } from "./fitLoan.js";
import { lend } from "./lend.js";
import { loanNamed, requireStanding } from "./loans.js";
import { checkLot, lotFields } from "./lotFields.js";
import { moveStock } from "./moveStock.js";
import { receiptAsSeen } from "./orders.js";
import { needsNoJob } from "./outsideShops.js";
import { requireRightToLink } from "./people.js";
import { returnParts } from "./returnParts.js";
import { requireQuantityOrSerial } from "./serials.js";
import {
  actionableItem,
  changeSchema,
  flagSchema,
  itemOrSerial,
  noteSchema,
  readItem,
  requireNote,
  requireWhole,
} from "./shared.js";
import { takeBack } from "./takeBack.js";
import { timeOfUndone } from "./undo.js";
import { checkUnserviceableFields, unlistedSerial, unserviceableParts, withSerialOnRecord } from "./unserviceable.js";

/** The right that each type of transaction needs. */
export const RIGHT_FOR_TYPE = { issue: "issue", turn_in: "turnIn", adjust: "adjust", receive: "receive" };
/** These are posted by other kinds: reports, their settling, and passing or fitting a loan. */
const OTHER_TYPES = ["lost", "broken", "restock", "sent_out", "write_off", "pass", "fit"];
export const TRANSACTION_TYPES = [...Object.keys(RIGHT_FOR_TYPE), ...OTHER_TYPES];

const schema = changeSchema({
  itemId: idSchema,
  type: v.picklist(Object.keys(RIGHT_FOR_TYPE), "Choose issue, turn_in, adjust or receive."),
  quantity: v.nullish(signedQuantitySchema),
  serialId: v.nullish(idSchema),
  toFrom: optionalText(80),
  personId: v.nullish(idSchema),
  toUserId: v.nullish(idSchema),
  jobRef: referenceSchema,
  equipment: referenceSchema,
  fitted: flagSchema,
  unserviceable: flagSchema,
  serialNumber: optionalText(60),
  nextDueOn: v.nullish(daySchema),
  note: noteSchema,
  dueAt: v.nullish(timeSchema),
  serialStatus: v.nullish(v.picklist(["on_hand", "unserviceable"], "Choose serviceable or unserviceable.")),
  expected: v.nullish(quantitySchema),
  counted: v.nullish(quantitySchema),
  orderId: v.nullish(idSchema),
  expectedReceived: v.nullish(quantitySchema),
  pastDueOn: v.nullish(daySchema),
  ...lotFields,
  dueOn: v.nullish(daySchema),
  undoes: v.nullish(idSchema),
  isUndo: flagSchema,
  unrecorded: flagSchema,
  returnId: v.nullish(idSchema),
  issueId: v.nullish(idSchema),
  extra: flagSchema,
  reportsLost: flagSchema,
});

export const changesHands = ({ type }) => type === "issue" || type === "turn_in";

const lacksJob = (state, change, item) =>
  isLent(item) && changesHands(change) && !change.jobRef && !needsNoJob(state, change);

/** Refuses for every field at once that this type of transaction needs, and that this item does, if it is known. */
export function requireDetails(change, item, state) {
  if (change.type === "adjust") requireNote(change.note);
  if (!changesHands(change)) return;
  const details = {};
  if (!change.toFrom) details.toFrom = "Enter the person's name.";
  if (item && lacksJob(state, change, item)) details.jobRef = "Enter the work order or job reference.";
  if (change.fitted) Object.assign(details, refusalOf(() => requireEquipment(change))?.details);
  if (Object.keys(details).length) throw invalidFields(details);
}

const TYPE_FOR_FIELD = {
  counted: "adjust",
  orderId: "receive",
  pastDueOn: "issue",
  withoutLot: "issue",
  dueOn: "receive",
  returnId: "turn_in",
  issueId: "turn_in",
  fitted: "issue",
  unserviceable: "turn_in",
  nextDueOn: "turn_in",
};

function checkCount(change) {
  const other = ["quantity", "expected", "serialId", "undoes", "lot"].find((field) => change[field] != null);
  if (other) throw invalidField(other, `Give counted or ${other}, not both.`);
  requireDetails(change);
}

function checkFields(change) {
  const { type, quantity, serialId, expected } = change;
  for (const field in TYPE_FOR_FIELD) {
    if (change[field] == null || change[field] === false || type === TYPE_FOR_FIELD[field]) continue;
    throw invalidField(field, `This goes only with the type ${TYPE_FOR_FIELD[field]}.`);
  }
  if (change.equipment && !changesHands(change))
    throw invalidField("equipment", "This goes only with an issue or a turn-in.");
  checkUnserviceableFields(change);
  if (change.counted != null) return checkCount(change);
  if (change.serialNumber) return requireDetails(change);
  if (change.lot && expected != null) throw invalidField("lot", "A count is of the total, and names no lot.");
  requireQuantityOrSerial(change);
  // A count that confirms the balance is an adjustment of zero.
  if (!serialId && (type === "adjust" ? quantity === 0 && expected == null : quantity <= 0)) {
    throw invalidField("quantity", "Enter more than zero.");
  }
  requireDetails(change);
}

/** The adjustment of a lot, such as its write-off, says nothing of the rest of the shelf. */
const isCount = ({ type, undoes, lot }) => type === "adjust" && !undoes && !lot;

/** Which rules apply. A turn-in that names a loan follows the loan's, though the item has since stopped being a tool. */
function rulesFor(state, change, item) {
  if (change.type === "turn_in") {
    if (change.serialNumber && !change.serialId) return unlistedSerial;
    if (isLent(item) || loanNamed(state, change.undoes)) return takeBack;
    return change.unserviceable ? unserviceableParts : returnParts;
  }
  if (isCount(change)) return countItem;
  return change.type === "issue" && isLent(item) ? lend : moveStock;
}

function reads(state, given) {
  const change = withSerialOnRecord(state, given);
  const item = readItem(state, change.itemId);
  state.serial(change.serialId);
  state.review(change.undoes);
  if (!item) return;
  lacksJob(state, change, item);
  rulesFor(state, change, item).reads(state, change);
}

function checkWhatMoves(change, item) {
  if (!isSerialized(item)) {
    const ofSerial = ["serialId", "serialNumber", "fitted"].find((field) => change[field]);
    if (ofSerial) throw invalidField(ofSerial, "This item has no serials.");
    if (change.nextDueOn && !isLent(item))
      throw invalidField("nextDueOn", "Only a tool comes back with a next due date.");
    return change.counted == null ? requireWhole(item, change.quantity) : requireWhole(item, change.counted, "counted");
  }
  if (!changesHands(change)) throw invalidField("type", "Add or edit this item's serials instead.");
  if (!change.serialId && !change.serialNumber) throw invalidField("serialId", "Choose a serial.");
}

function resolved(context) {
  const change = withSerialOnRecord(context.state, context.change);
  return change === context.change ? context : { ...context, change };
}

function check(given, right) {
  const context = resolved(given);
  const { state, change } = context;
  const item = actionableItem(context, change.itemId, right);
  requireDetails(change, item, state);
  requireRightToLink(context);
  if (!(change.unrecorded && isLent(item))) requireStanding(state, change.undoes);
  checkWhatMoves(change, item);
  checkLot(context, item);
  rulesFor(state, change, item).check(context, item);
}

function effect(given) {
  const context = resolved(given);
  const item = found(context.state.item(context.change.itemId));
  return rulesFor(context.state, context.change, item).effect(context, item);
}

export const transaction = {
  name: "transaction",
  route: "POST /transactions",
  status: 201,
  answer: ({ clientId }) => ["transaction", clientId],
  right: ({ type }) => RIGHT_FOR_TYPE[type],
  asSeen: receiptAsSeen,
  subjects: itemOrSerial,
  happenedAt: timeOfUndone,
  isCount,
  isDelivery: ({ type, undoes }) => type === "receive" || (type === "adjust" && !!undoes),
  schema,
  checkFields,
  reads,
  check,
  effect,
};
