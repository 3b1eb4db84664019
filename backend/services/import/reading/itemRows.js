import { isKnownUnit } from "#domain/units.js";
import { groupBy, isMost } from "../lists.js";
import { isNothing, isStockNumber, quoted, splitUnit } from "./cells.js";
import { filledCells, holdsFigures, knownFieldsIn } from "./header.js";

export const NUMBER_FIELDS = ["quantity", "minLevel", "stockTo"];
export const DATE_FIELDS = ["dueOn", "lotDueOn", "serialDueOn", "dueBack"];

const REPEAT = "It repeats the headings.";
const SURE_TOTAL =
  /^((grand|sub|page)[ -]?)?(totals?|sum)( (items|lines|count|qty|quantity|on hand|for .*))?$|^(sub-?)?totals? ?[:(-]|\b(sub-?)?totals?:$/i;
const POSSIBLE_TOTAL = /^((grand|sub)[ -]?)?totals?\b|\b(sub-?)?totals?$/i;
const FOOTER =
  /^\W*(page \d|end of (report|list|data|file|inventory)|as of|(prepared|printed|generated|exported|counted|approved|inventoried) (by|on|at)\b|(signature|signed|source|date|notes?) ?:|(cui|fouo|unclassified|signature)\W*$)/i;

/** A row's cells by field. A workbook's numbers and dates are taken by their value, whatever their format. */
function writtenIn({ cells, values }, columns) {
  const written = {};
  for (const [field, index] of columns) {
    const isOfType = (typeof values?.[index] === "number" ? NUMBER_FIELDS : DATE_FIELDS).includes(field);
    written[field] = String((isOfType ? values?.[index] : undefined) ?? cells[index] ?? "");
  }
  return written;
}

const isIdentified = ({ niin = "", serialNumber, exportId }) => !!(isStockNumber(niin) || serialNumber || exportId);
const amountOf = ({ quantity = "" }) => Number(splitUnit(quantity).number.replace(",", ".")) || 0;

/** Gives a function that says, for each row in turn, why it is not an item. */
function judgeOfRows(header, indexes, isLoneNameAnItem) {
  const columns = Object.values(indexes);
  const sums = { all: 0, group: 0 };

  function isTotal({ cells, written }) {
    const labels = filledCells(cells).slice(0, 2);
    if (labels.some((label) => SURE_TOTAL.test(label))) return true;
    if (!labels.some((label) => POSSIBLE_TOTAL.test(label))) return false;
    // "Total station" is an instrument, and "Hardware total" is not. Only a total equals the rows above it.
    const isSum = [sums.all, sums.group].some((sum) => sum > 0 && Math.abs(sum - amountOf(written)) < 0.001);
    return !written.unitOfIssue && (isSum || /totals?$/i.test(labels[0]));
  }

  function whyNoItem(row) {
    const { cells, written } = row;
    if (columns.every((index) => cells[index] && cells[index] === header.cells[index])) return REPEAT;
    if (isIdentified(written)) return undefined;
    const filled = filledCells(cells);
    if (isTotal(row)) return "It was taken for a total.";
    const isCounted = amountOf(written) || isKnownUnit(written.unitOfIssue ?? "");
    if (!isCounted && FOOTER.test(filled[0])) return "It was taken for a footer.";
    if (filled.length > 1 || (written.nomenclature && isLoneNameAnItem(row))) return undefined;
    return "It has only one cell, like a heading or a note.";
  }

  return (row) => {
    const reason = whyNoItem(row);
    const amount = reason ? 0 : amountOf(row.written);
    sums.all += amount;
    sums.group = reason ? 0 : sums.group + amount;
    return reason;
  };
}

const startsAnotherTable = ({ cells }) => !holdsFigures(cells) && knownFieldsIn(cells) > 2;

/** A hand receipt repeats an item's total on the row of each serial. That is read like a merged cell. */
function markRepeatedTotals(rows, findings) {
  const hasOneSerial = ({ serialNumber = "" }) => !isNothing(serialNumber) && /^(?!0+$)[^,;\n]+$/.test(serialNumber);
  const totals = rows.filter(({ written }) => hasOneSerial(written) && amountOf(written) > 1);
  const keyOf = ({ written: { niin, nomenclature, quantity } }) => [niin, nomenclature, quantity].join("\n");
  for (const group of groupBy(totals, keyOf).values()) {
    const [{ row, written }] = group;
    if (group.length === 1) continue;
    for (const source of group) source.quantityMergedFrom = row;
    const message = `The total is ${written.quantity}, but ${group.length} serials are listed. Each counts as one.`;
    if (group.length !== amountOf(written)) findings.warning(row, "quantity", message);
  }
}

/**
 * The rows under a header that are meant as items, each with its cells by field in `written`. Every other filled row
 * is told to `findings`. A row under a second, different header has that header's row in `under`.
 */
export function itemRowsOf({ rows, header, indexes }, { findings, questions }) {
  const skip = ({ row, cells }, reason) =>
    findings.warning(row, null, `${quoted(filledCells(cells).join(" "))} is not an item. ${reason}`, "no_item");
  const below = rows.slice(header.at + 1);
  // A few names alone head groups of items. Where most rows are so, the list has not been counted yet.
  const isUncounted = () => isMost(below, ({ cells }) => filledCells(cells).length === 1);
  const loneNames = () => ({ options: ["headings", "items"], usual: isUncounted() ? "items" : "headings" });
  const isLoneNameAnItem = ({ row }) =>
    !("quantity" in indexes) || questions.settle("loneNames", null, row, loneNames).answer === "items";
  const columns = Object.entries(indexes);
  const whyNoItem = judgeOfRows(header, indexes, isLoneNameAnItem);
  const itemRows = [];
  let under;
  for (const row of rows.slice(0, header.firstAt)) skip(row, "It stands above the headings.");
  for (const row of below) {
    row.written = writtenIn(row, columns);
    const reason = whyNoItem(row);
    if (reason === REPEAT) under = undefined;
    if (reason) skip(row, reason);
    else if (!amountOf(row.written) && startsAnotherTable(row)) {
      under = row.row;
      skip(row, "It heads another table.");
    } else itemRows.push(Object.assign(row, { under, quantityMergedFrom: row.mergedFrom?.[indexes.quantity] }));
  }
  markRepeatedTotals(itemRows, findings);
  return itemRows;
}
