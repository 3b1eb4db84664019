import { invalidField, Refusal } from "../errors.js";

export const NOT_LENT = { holder: null, jobRef: null, issuedAt: null, issueId: null };

export const countOnHand = ({ status }) => (status === "on_hand" ? 1 : 0);

export function refuseIssuedStatus({ status }) {
  if (status === "issued") throw invalidField("status", "Only an issue makes a serial issued.");
}

export function requireUnusedNumber(state, serial) {
  const other = state.serialsNumbered(serial).find(({ id }) => id !== serial.id);
  if (!other) return;
  const message = `This item already has serial ${other.serialNumber}.`;
  throw new Refusal("duplicate_serial", { message, details: { serialNumber: message } });
}

/** One of an item's serials, or a 404. */
export function serialOfItem(state, item, serialId) {
  if (!serialId) throw invalidField("serialId", "Choose a serial.");
  const serial = state.serial(serialId);
  if (serial?.itemId !== item.id) throw new Refusal("not_found", { message: "This item has no such serial." });
  return serial;
}

/** The refusal that says where a serial is instead. */
export function unavailable({ serialNumber, status, holder }) {
  const where = { issued: `is issued to ${holder}`, turned_in: "has left the unit", on_hand: "is on hand" };
  return new Refusal("serial_unavailable", { message: `Serial ${serialNumber} ${where[status] ?? `is ${status}`}.` });
}

/** A change moves a quantity or one serial. */
export function requireQuantityOrSerial({ quantity, serialId }) {
  if (serialId && (quantity ?? 1) !== 1) throw invalidField("quantity", "A serial moves one at a time.");
  if (!serialId && quantity == null) throw invalidField("quantity", "Enter a quantity, or choose a serial.");
}
