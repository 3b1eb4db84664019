import { CSV_START, toCsvLines } from "./csv.js";
import { baseCellOf } from "./importBase.js";
import { IMPORT_FIELDS, IMPORT_TITLES, isScientific } from "./importing.js";
import { formatStockNumber } from "./stockNumber.js";

// The whole NSN and the whole name each have one column, and an export is one section's.
const FIELDS = IMPORT_FIELDS.filter((field) => !["fsc", "nameDetail", "section"].includes(field));
const SAFE_IN_A_SPREADSHEET = ["niin", "dueOn", "serialDueOn", "dueBack", "exportId", "exportBase"];
const MAX_CONDITION_LENGTH = 60;
const ROWS_PER_PART = 1000;

const MONTH = "(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*";
const TAKEN_FOR_A_VALUE = new RegExp(
  `^(?=.*\\d)([\\d\\s.,/:%$€£()+-]|(?<=\\d)e(?=[\\d+-])|${MONTH}|(?<=[\\d ])[ap]m?$)+$|^(true|false|#.+[!?a])$`,
  "i",
);
const SURVIVES_AS_A_NUMBER = /^(0|[1-9]\d{0,10})$/;

/** The import drops one leading apostrophe from every cell of an export, and distrusts bare scientific notation. */
const needsMarkAnywhere = (text) => text.startsWith("'") || isScientific(text);

/** A spreadsheet that opens a CSV file turns `00123` into 123, and the bin `3-4` into a date. */
const needsMarkInCsv = (text) =>
  needsMarkAnywhere(text) || (text.length <= 60 && TAKEN_FOR_A_VALUE.test(text) && !SURVIVES_AS_A_NUMBER.test(text));

const cellsOf = (row, needsMark) =>
  FIELDS.map((field) => {
    const value = row[field];
    return typeof value === "string" && !SAFE_IN_A_SPREADSHEET.includes(field) && needsMark(value)
      ? `'${value}`
      : value;
  });

const serialCells = ({ serialNumber, status, condition, notes, dueOn, dueFor }) => ({
  ...{ serialNumber, serialStatus: status, condition, serialNotes: notes, serialDueOn: dueOn, serialDueFor: dueFor },
  quantity: status === "turned_in" ? 0 : 1,
});

const loanCells = ({ holder, jobRef, quantity, dueAt }, dayOf) => ({
  ...{ serialStatus: "issued", quantity, holder, jobRef },
  dueBack: dueAt && dayOf(new Date(dueAt)),
});

const incidentCells = ({ cause, holder, jobRef, quantity, note, serialId }) => ({
  ...{ serialStatus: cause === "lost" ? "lost" : "unserviceable", quantity, holder, jobRef },
  ...(!serialId && { condition: note.slice(0, MAX_CONDITION_LENGTH).replace(/\p{Cs}$/u, "") }),
});

function rowsOf(item, { serialsOf, loansOn, incidentsOf, dayOf }, exportedAt) {
  const own = {
    ...item,
    niin: formatStockNumber(item),
    exportId: item.id,
    exportBase: baseCellOf(item, null, exportedAt),
  };
  const away = [
    ...loansOn(item.id).map((loan) => [loan.serialId, loanCells(loan, dayOf)]),
    ...incidentsOf(item.id).map((incident) => [incident.serialId, incidentCells(incident)]),
  ];
  const serials = serialsOf(item.id);
  if (!serials.length) return [own, ...away.map(([, cells]) => ({ ...own, ...cells }))];
  const awayOfSerial = new Map(away);
  return serials.map((serial) => ({
    ...own,
    ...serialCells(serial),
    ...awayOfSerial.get(serial.id),
    exportBase: baseCellOf(item, serial, exportedAt),
  }));
}

const HEADER = FIELDS.map((field) => IMPORT_TITLES[field]);

function allRows(stock) {
  const exportedAt = stock.now ? Date.parse(stock.now) : Date.now();
  return stock.items.flatMap((item) => rowsOf(item, stock, exportedAt));
}

/**
 * A workbook's rows that import back as the same `items`: one for each item or serial, and one for each loan or loss of
 * a tool. `serialsOf`, `loansOn` and `incidentsOf` give an item's open rows, and `dayOf(date)` a local day.
 * `now` is the time by the server's clock.
 */
export const inventoryRows = (stock) => [HEADER, ...allRows(stock).map((row) => cellsOf(row, needsMarkAnywhere))];

/** Yields the same rows as the text of a CSV file. */
export function* inventoryCsv(stock) {
  const rows = allRows(stock);
  yield CSV_START + toCsvLines([HEADER]);
  for (let from = 0; from < rows.length; from += ROWS_PER_PART) {
    yield toCsvLines(rows.slice(from, from + ROWS_PER_PART).map((row) => cellsOf(row, needsMarkInCsv)));
  }
}
