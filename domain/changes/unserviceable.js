/** Turn-ins of what cannot be used. They add no stock, and go on the list that lost and broken tools are on. */
import { readMovementsAfter } from "../counts/balance.js";
import { newIncident } from "../custody.js";
import { invalidField, Refusal } from "../errors.js";
import { addQuantities, MAX_QUANTITY } from "../quantity.js";
import { newSerial } from "./createSerial.js";
import { post } from "./post.js";
import { equipmentOfReturn } from "./returnParts.js";
import { moveSerial, sourceOf, unavailable } from "./serials.js";
import { timeOf } from "./shared.js";

/** Release 0.2.0 had this for serials alone, as their `serialStatus`. */
export const isUnserviceable = ({ type, unserviceable, serialId, serialStatus }) =>
  type === "turn_in" && (!!unserviceable || (!!serialId && serialStatus === "unserviceable"));

export function checkUnserviceableFields(change) {
  const { unserviceable, serialNumber, serialId, serialStatus, quantity } = change;
  if (serialNumber && !unserviceable)
    throw invalidField("serialNumber", "Only an unserviceable serial can be typed in.");
  if (serialNumber && serialId) throw invalidField("serialNumber", "Give serialId or serialNumber, not both.");
  if (serialNumber && (quantity ?? 1) !== 1) throw invalidField("quantity", "A serial moves one at a time.");
  if (!unserviceable) return;
  if (serialStatus === "on_hand") throw invalidField("serialStatus", "It cannot be both on hand and unserviceable.");
  const other = ["isUndo", "returnId", "nextDueOn"].find((field) => change[field]);
  if (other) throw invalidField(other, `Give unserviceable or ${other}, not both.`);
}

/** A serial number that was typed in means the item's serial of that number, if it has one. */
export function withSerialOnRecord(state, change) {
  const [serial] = state.serialsNumbered(change.serialNumber && change);
  return serial ? { ...change, serialId: serial.id } : change;
}

/** The row that lists a quantity which a change turns in unserviceable. */
export function reportOfTurnIn(context, fields) {
  const { actor, change } = context;
  const { clientId: id, itemId, quantity, note } = change;
  const report = { id, itemId, cause: "broken", quantity, note, since: timeOf(context), userName: actor.displayName };
  return ["incident", newIncident({ ...report, ...fields })];
}

/** A consumable. It is not what was issued but what that replaced, so it gives nothing back to the job. */
export const unserviceableParts = {
  reads: equipmentOfReturn,

  check({ change }, item) {
    if (change.undoes) throw invalidField("undoes", "An unserviceable part undoes no issue.");
    if (addQuantities(item.quantityMissing, change.quantity) > MAX_QUANTITY) {
      throw invalidField("quantity", "That would list more than 999,999,999 as unserviceable.");
    }
  },

  effect(context, item) {
    const { state, change } = context;
    const { quantity } = change;
    const equipment = equipmentOfReturn(state, change);
    return [
      reportOfTurnIn(context, { source: { ...sourceOf(change), equipment } }),
      ...post(context, item, { type: "turn_in", quantity, delta: 0, missingDelta: quantity, equipment }),
    ];
  },
};

const UNLISTED = { type: "turn_in", basis: "unlisted" };

/** A serial that the unit has never recorded, such as one that came with the vehicle. It takes its change's id. */
export const unlistedSerial = {
  reads: (state, { clientId }) => state.serial(clientId),

  check({ state, change }) {
    if (state.serial(change.clientId)) throw new Refusal("id_taken");
  },

  effect(context, item) {
    const { clientId: id, serialNumber } = context.change;
    const serial = newSerial(context, { id, itemId: item.id, serialNumber, status: null });
    return moveSerial(context, item, serial, "unserviceable", UNLISTED);
  },
};

/** These say only that nobody could find it, which a part among the dead ones explains. */
const isOfAbsence = ({ type, explainedBy }) => type === "lost" || type === "write_off" || !!explainedBy;

/**
 * A serial that the record does not have out. It may be lost, have left the unit, or have been issued on a phone that
 * has not synced. One that anyone has handled since this turn-in is no longer as this says.
 */
export const straySerial = {
  reads: (state, change) => readMovementsAfter(state, change.itemId, change.occurredAt),

  check({ state, change, now }, serial) {
    const isGone = ["lost", "turned_in"].includes(serial.status) && (change.unrecorded || change.serialNumber);
    const isHandled = straySerial
      .reads(state, change)
      .some((line) => line.serialId === serial.id && line.occurredAt <= now && !isOfAbsence(line));
    if (isHandled || !(isGone || (serial.status === "on_hand" && change.unrecorded))) {
      throw unavailable(serial, change.serialNumber && "serialNumber");
    }
  },

  effect: (context, item, serial) =>
    moveSerial(context, item, serial, "unserviceable", serial.status === "turned_in" ? UNLISTED : { type: "turn_in" }),
};
