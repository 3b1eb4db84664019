import { CSV_START, toCsvLines } from "./csv.js";
import { formatNiin } from "./stockNumber.js";

const TYPE_NAMES = { issue: "Issue", turn_in: "Turn-in", adjust: "Adjust", receive: "Receive" };
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

function offsetFinder(timeZone) {
  const numeric = { year: "numeric", month: "numeric", day: "numeric", hour: "numeric", minute: "numeric" };
  const format = new Intl.DateTimeFormat("en-US", { timeZone, hourCycle: "h23", ...numeric });
  return (moment) => {
    const [month, day, year, hour, minute] = format.format(moment).match(/\d+/g).map(Number);
    return Date.UTC(year, month - 1, day, hour % 24, minute) - moment;
  };
}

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

/** The ledger as CSV: its `header`, and `lines(transactions)` for each batch. A queued row has no recorded time. */
export function ledgerCsv(timeZone) {
  const localTime = localClock(timeZone);
  const columns = [
    [`Occurred (${timeZone})`, (row) => localTime(row.occurredAt)],
    [`Recorded (${timeZone})`, (row) => (row.pending ? "Not yet sent" : localTime(row.createdAt))],
    ["Type", (row) => TYPE_NAMES[row.type]],
    ["Section", (row) => row.sectionName],
    ["Nomenclature", (row) => row.nomenclature],
    ["NIIN", (row) => row.niin && formatNiin(row.niin)],
    ["Serial", (row) => row.serialNumber],
    ["Quantity", (row) => row.quantity],
    ["Unit", (row) => row.unitOfIssue],
    ["Balance", (row) => row.balance],
    ["To or from", (row) => row.toFrom],
    ["Job reference", (row) => row.jobRef],
    ["Note", (row) => row.note],
    ["User", (row) => row.userName],
  ];
  return {
    header: CSV_START + toCsvLines([columns.map(([title]) => title)]),
    lines: (transactions) => toCsvLines(transactions.map((row) => columns.map(([, valueOf]) => valueOf(row)))),
  };
}
