import { custodyOf, fittingOf, newIncident } from "../custody.js";
import { invalidField, Refusal } from "../errors.js";
import { idFrom } from "../ids.js";
import { linkTo, reduced } from "./loans.js";
import { post } from "./post.js";
import { timeOf } from "./shared.js";

const CAUSE_OF_STATUS = { unserviceable: "broken", lost: "lost" };

/** These follow from a transaction or a report, and cannot be set by an edit. */
export function refuseDerivedStatus({ status }) {
  if (status === "issued") throw invalidField("status", "Only an issue makes a serial issued.");
  if (status === "lost") throw invalidField("status", "Report the serial as lost instead.");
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
export function unavailable({ serialNumber, status, holder, isFitted }, field) {
  const issued = isFitted ? `is fitted to ${holder}` : `is issued to ${holder}`;
  const where = { issued, turned_in: "has left the unit", on_hand: "is on hand" };
  const message = `Serial ${serialNumber} ${where[status] ?? `is ${status}`}.`;
  return new Refusal("serial_unavailable", { message, details: field ? { [field]: message } : undefined });
}

/** A change moves a quantity or one serial. */
export function requireQuantityOrSerial({ quantity, serialId }) {
  if (serialId && (quantity ?? 1) !== 1) throw invalidField("quantity", "A serial moves one at a time.");
  if (!serialId && quantity == null) throw invalidField("quantity", "Enter a quantity, or choose a serial.");
}

/** Reads a serial with the loan or the incident that it is on. */
export function readSerial(state, serialId) {
  const serial = state.serial(serialId);
  state.loan(serial?.issueId);
  state.incident(serial?.incidentId);
  return serial;
}

/** The loan or the fitting that a serial is on. */
export const heldBy = (state, serial) => fittingOf(serial) ?? state.loan(serial?.issueId);

/** Where something came from that was on no loan, as its turn-in says. Whoever brought it does not answer for it. */
export const sourceOf = ({ toFrom, jobRef, equipment }) => ({ holder: toFrom, jobRef, equipment });

/** A fitted serial is used, like any other part, and is not out. */
const isOut = ({ status, isFitted }) => status === "issued" && !isFitted;

/** See `missedSerials.js`. */
function missedAtAfter(context, { missedAt = null }, status, { type, basis, explainedBy }) {
  if (basis === "count" && status === "lost") return timeOf(context);
  const stands = explainedBy || type === "write_off" || (timeOf(context) < missedAt && missedAt <= context.now);
  return stands ? missedAt : null;
}

/**
 * The one place where a serial's status changes. It closes the loan or the incident that the serial was on, opens the
 * one that it is now on, and posts the `line`. An issue gives its new `loan`, or a fitting in its place.
 */
export function moveSerial(context, item, before, status, { loan, ...line }) {
  const { state, actor, change, now } = context;
  const [held, oldIncident] = [heldBy(state, before), state.incident(before.incidentId)];
  const oldLoan = before.isFitted ? undefined : held;
  const cause = CAUSE_OF_STATUS[status];
  const incidentId = cause ? (line.explainedBy ? idFrom(change.clientId, before.id) : change.clientId) : null;
  const missedAt = missedAtAfter(context, before, status, line);
  // Whoever had a kit last may answer for what its next check misses.
  const lastLoanId = oldLoan && !change.isUndo ? oldLoan.id : (before.lastLoanId ?? null);
  const serial = { ...before, status, ...custodyOf(loan), incidentId, missedAt, lastLoanId, updatedAt: now };
  const effect = [["serial", serial]];
  if (oldLoan) effect.push(["loan", reduced(context, oldLoan, 1)]);
  if (oldIncident) effect.push(["incident", reduced(context, oldIncident, 1)]);
  if (loan && !loan.isFitted) effect.push(["loan", loan]);
  if (cause) {
    const report = { cause, quantity: 1, note: change.note, since: timeOf(context), userName: actor.displayName };
    const ids = { id: serial.incidentId, itemId: item.id, serialId: serial.id };
    const source = oldLoan ?? { ...sourceOf(change), ...(held && { equipment: held.equipment }) };
    effect.push(["incident", newIncident({ ...ids, ...report, loan: oldLoan, source })]);
  }
  const gain = (...statuses) => statuses.includes(status) - statuses.includes(before.status);
  const outDelta = isOut(serial) - isOut(before);
  const deltas = { delta: gain("on_hand"), outDelta, missingDelta: gain("unserviceable", "lost") };
  const quantity = line.type === "adjust" ? deltas.delta : 1;
  const links = { ...linkTo(held), ...linkTo(loan) };
  return [...effect, ...post(context, item, { serial, quantity, ...deltas, ...links, ...line })];
}
