import { streamedCsvFile } from "./csv.js";
import { shownTypeOf } from "./ledgerTypes.js";
import { formatNiin } from "./stockNumber.js";
import { offsetFinder } from "./timeZones.js";
import { remarkOf } from "./undone.js";

const TYPE_NAMES = {
  issue: "Issue",
  turn_in: "Turn-in",
  adjust: "Adjust",
  receive: "Receive",
  lost: "Lost",
  broken: "Broken",
  restock: "Restock",
  write_off: "Write-off",
  sent_out: "Sent out",
  pass: "Passed",
  fit: "Fitted",
  unserviceable: "Unserviceable turn-in",
  transfer_out: "Transfer out",
  transfer_in: "Transfer in",
  undo: "Undo",
};
const STATUS_NAMES = {
  on_hand: "On hand",
  issued: "Issued",
  unserviceable: "Unserviceable",
  lost: "Lost",
  turned_in: "Left the unit",
};
const REMARKS = {
  undone: "Undone",
  partlyUndone: "Partly undone",
  undo: "Undo",
  unrecorded: "Unrecorded",
  explained: "Explained",
  found: "Found",
  extra: "An extra",
};
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** Writes times as `2026-07-02 14:05:00` in a zone. Intl is slow, so it is asked about days and not about rows. */
function localClock(timeZone) {
  const findOffset = offsetFinder(timeZone);
  const offsets = new Map();
  const offsetAt = (moment) => offsets.get(moment) ?? offsets.set(moment, findOffset(moment)).get(moment);
  return (time) => {
    const moment = Date.parse(time);
    const dayStart = moment - (moment % DAY_MS);
    const clocksChange = offsetAt(dayStart) !== offsetAt(dayStart + DAY_MS);
    const local = new Date(moment + offsetAt(clocksChange ? moment - (moment % QUARTER_HOUR_MS) : dayStart));
    return local.toISOString().slice(0, 19).replace("T", " ");
  };
}

const statusOf = ({ type, fitted, undoes, serialStatus }) =>
  serialStatus === "issued" && fitted && !(type === "fit" && undoes) ? "Fitted" : STATUS_NAMES[serialStatus];

const remarkOn = (row) => REMARKS[remarkOf(row)] ?? (row.pastDueOn && `Issued though due ${row.pastDueOn}`);

/**
 * The ledger's columns. `itemOf(id)` gives a row's item. A queued row has no recorded time. Rows are in the order of
 * what happened, and a late entry's balance in the order of recording; so the top balance need not be the stock, which
 * has a column of its own.
 */
export function ledgerColumns(timeZone, itemOf) {
  const localTime = localClock(timeZone);
  const onHandOf = (item) => (item?.deletedAt ? 0 : item?.quantity);
  return [
    { title: `Occurred (${timeZone})`, of: (row) => localTime(row.occurredAt), isValue: true },
    {
      title: `Recorded (${timeZone})`,
      of: (row) => (row.pending ? "Not yet sent" : localTime(row.createdAt)),
      isValue: true,
    },
    { title: "Type", of: (row) => TYPE_NAMES[shownTypeOf(row)] },
    { title: "Section", of: (row) => row.sectionName },
    { title: "Nomenclature", of: (row) => row.nomenclature },
    { title: "NIIN", of: (row) => row.niin && formatNiin(row.niin), isValue: true },
    { title: "Part number", of: (row) => itemOf(row.itemId)?.partNumber },
    { title: "Serial", of: (row) => row.serialNumber },
    { title: "Serial status", of: statusOf },
    { title: "Quantity", of: (row) => row.quantity },
    { title: "Change", of: (row) => row.delta },
    { title: "Unit", of: (row) => row.unitOfIssue },
    { title: "Balance when recorded", of: (row) => row.balance },
    { title: "On hand now", of: (row) => onHandOf(itemOf(row.itemId)) },
    { title: "To or from", of: (row) => row.toFrom },
    { title: "Job reference", of: (row) => row.jobRef },
    { title: "Note", of: (row) => row.note },
    { title: "User", of: (row) => row.userName },
    { title: "Corrected by", of: (row) => row.correctedByName },
    { title: "Remark", of: remarkOn },
    { title: "Lots", of: (row) => row.lots?.map(({ lot, quantity }) => `${quantity} of ${lot}`).join(", ") },
    { title: "Equipment", of: (row) => row.equipment },
  ];
}

/** Yields the ledger as CSV, from `batches` of transactions. `itemOf(id)` gives an item of the latest batch. */
export const ledgerCsv = (timeZone, batches, itemOf) => streamedCsvFile(ledgerColumns(timeZone, itemOf), batches);
