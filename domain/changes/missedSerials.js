/**
 * The first rule of the shelf, for serials. One that a count reported lost keeps that count's time as `missedAt`, until
 * something happens to it after that time, other than a write-off.
 */
import { alreadyCounted, correctionOf } from "./alreadyCounted.js";
import { moveSerial } from "./serials.js";
import { timeOf } from "./shared.js";

function wasMissedAfter(context, serial) {
  const time = timeOf(context);
  return serial?.missedAt > time && alreadyCounted.hasSeen(context, context.state.item(serial.itemId), time);
}

function correct(context, serial, status, type) {
  const item = context.state.item(serial.itemId);
  const correction = correctionOf(context, { at: serial.missedAt, name: "the count that missed this serial" });
  return moveSerial(correction, item, serial, status, { type, explainedBy: context.change.clientId });
}

const takesFromShelf = ({ kind, type }) => type === "issue" || kind === "transfer" || kind === "incident.report";

/** The rows that put a serial back on hand, for a change that took it from the shelf before the count missed it. */
export function takeBackMiss(context) {
  const { state, change } = context;
  const serial = takesFromShelf(change) && !change.loanId ? state.serial(change.serialId) : undefined;
  if (!["lost", "turned_in"].includes(serial?.status) || !wasMissedAfter(context, serial)) return [];
  return correct(context, serial, "on_hand", serial.status === "lost" ? "restock" : "adjust");
}

/** The rows that report a serial lost again, if it turns out to have been back on the shelf when it was missed. */
export function missAgain(context, serial) {
  return serial.status === "on_hand" && wasMissedAfter(context, serial) ? correct(context, serial, "lost", "lost") : [];
}
