import { cellsOf, csvFile, needsMarkAnywhere } from "./csv.js";
import { baseCellOf, digestOf, lotsText } from "./importBase.js";
import { IMPORT_FIELDS, IMPORT_TITLES } from "./importing.js";
import { quantityWithoutLot } from "./lots.js";
import { formatStockNumber } from "./stockNumber.js";

// The whole NSN and the whole name each have one column, and an export is one section's.
const FIELDS = IMPORT_FIELDS.filter((field) => !["fsc", "nameDetail", "section"].includes(field));
const SAFE_IN_A_SPREADSHEET = ["niin", "dueOn", "lotDueOn", "serialDueOn", "dueBack", "exportId", "exportBase"];
const MAX_CONDITION_LENGTH = 60;

const COLUMNS = FIELDS.map((field) => ({
  title: IMPORT_TITLES[field],
  of: (row) => row[field],
  isValue: SAFE_IN_A_SPREADSHEET.includes(field),
}));

const serialCells = ({ serialNumber, status, condition, notes, dueOn, dueFor }) => ({
  ...{ serialNumber, serialStatus: status, condition, serialNotes: notes, serialDueOn: dueOn, serialDueFor: dueFor },
  quantity: status === "turned_in" ? 0 : 1,
});

const loanCells = ({ holder, jobRef, quantity, dueAt }, dayOf) => ({
  ...{ serialStatus: "issued", quantity, holder, jobRef },
  dueBack: dueAt && dayOf(new Date(dueAt)),
});

const fittingCells = ({ isFitted, holder, jobRef }) => isFitted && { serialStatus: "fitted", holder, jobRef };

/** Whoever only turned something in is not named, since an import would lend it to them. */
const incidentCells = ({ cause, personId, holder, jobRef, quantity, note, serialId }) => ({
  ...{ serialStatus: cause === "lost" ? "lost" : "unserviceable", quantity },
  ...(personId && { holder, jobRef }),
  ...(!serialId && { condition: note.slice(0, MAX_CONDITION_LENGTH).replace(/\p{Cs}$/u, "") }),
});

/** A row for each lot, after one for what has none, and then those of what is `away`. */
function rowsOfLots(item, own, { lots, away }, exportedAt) {
  const withDigest = { ...item, lotsDigest: digestOf(lotsText(lots)) };
  const rowOf = (lot, cells) => ({ ...own, ...cells, exportBase: baseCellOf(withDigest, lot, exportedAt) });
  const rest = quantityWithoutLot(item);
  return [
    ...(rest ? [rowOf(null, { quantity: rest })] : []),
    ...lots.map((lot) => rowOf(lot, { lot: lot.lot, lotDueOn: lot.dueOn, quantity: lot.quantity })),
    ...away.map(([, cells]) => rowOf(null, cells)),
  ];
}

function rowsOf(item, { serialsOf, lotsOf, loansOn, incidentsOf, dayOf }, exportedAt) {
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
  if (item.quantityInLots) return rowsOfLots(item, own, { lots: lotsOf(item), away }, exportedAt);
  const serials = serialsOf(item.id);
  if (!serials.length) return [own, ...away.map(([, cells]) => ({ ...own, ...cells }))];
  const awayOfSerial = new Map(away);
  return serials.map((serial) => ({
    ...own,
    ...serialCells(serial),
    ...fittingCells(serial),
    ...awayOfSerial.get(serial.id),
    exportBase: baseCellOf(item, serial, exportedAt),
  }));
}

function allRows(stock) {
  const exportedAt = stock.now ? Date.parse(stock.now) : Date.now();
  return stock.items.flatMap((item) => rowsOf(item, stock, exportedAt));
}

/**
 * A workbook's rows that import back as the same `items`: one for each item, lot or serial, and one for each loan or loss of
 * a tool. `serialsOf`, `loansOn` and `incidentsOf` give an item's open rows, `lotsOf(item)` its lots,
 * and `dayOf(date)` a local day.
 * `now` is the time by the server's clock.
 */
export const inventoryRows = (stock) => [
  COLUMNS.map(({ title }) => title),
  ...allRows(stock).map((row) => cellsOf(COLUMNS, row, needsMarkAnywhere)),
];

/** Yields the same rows as the text of a CSV file. */
export const inventoryCsv = (stock) => csvFile(COLUMNS, allRows(stock));
