import { invalidField, Refusal } from "#domain/errors.js";
import { MAX_IMPORT_ROWS } from "#domain/importing.js";
import { isKnownUnit, unitCodeOf } from "#domain/units.js";
import { createFindings } from "../findings.js";
import { createQuestions } from "../questions.js";
import { tooManyRows } from "../refusals.js";
import { describeColumns, holdsNumbers, matchColumns, nameOfColumn } from "./columns.js";
import { findHeader, namesItems } from "./header.js";
import { itemRowsOf } from "./itemRows.js";
import { meaningsIn } from "./meanings.js";
import { readRecord } from "./record.js";
import { readTable } from "./table.js";

const NO_HEADER = "No column was found for the item's name or stock number. Head one “Nomenclature” or “NSN”.";
const SPILLS_OVER = "This row has more cells than the header. Put text that holds the separator in quotation marks.";
const TRIAL_ROWS = 200;

/** Reads the rows of `{rows, header, indexes, separator}` into `{table, records}`. */
function readRows(sheet, context, usualQuantity) {
  const table = { ...sheet, rows: itemRowsOf(sheet, context) };
  if (table.rows.length > MAX_IMPORT_ROWS) throw tooManyRows();
  const meaning = meaningsIn(table, context);
  const records = [];
  context.findings.accepted(table.rows, (source) => {
    const { cells, under } = source;
    if (under) throw invalidField("", `This row is under the other headings of row ${under}. Import it by itself.`);
    if (sheet.separator && cells.slice(sheet.header.width).some(Boolean)) throw invalidField("", SPILLS_OVER);
    records.push(readRecord(source, meaning, usualQuantity));
  });
  return { table, records };
}

/** Gives a function that says how many of the first rows some columns would refuse. */
const trialOf = (sheet) => (indexes) => {
  const findings = createFindings();
  const rows = sheet.rows.slice(0, sheet.header.at + 1 + TRIAL_ROWS).map((row) => ({ ...row }));
  const { table } = readRows({ ...sheet, rows, indexes }, { findings, questions: createQuestions({}, findings) });
  // A shortened number shows that the column is right, and must be typed again.
  return { rows: table.rows, refused: findings.faults().filter(({ message }) => !/shortened/.test(message)).length };
};

/** Where no column was found for the quantity: the one that the person picks, or else what each row counts as. */
function askForQuantity({ header, indexes }, below, questions) {
  const isOffered = ({ index, field }) => !field && holdsNumbers(below, index);
  const offered = describeColumns(header, indexes, below).filter(isOffered);
  const columns = Object.fromEntries(offered.map((column) => [column.index, nameOfColumn(column)]));
  const usual = ["serialNumber", "serialStatus", "holder"].some((field) => field in indexes) ? "one_each" : "none";
  const assumed = `No column holds the quantity, so ${usual === "none" ? "new items start at 0" : "each row is one"}.`;
  const question = () => ({ options: [...Object.keys(columns), "one_each", "none"], usual, columns, assumed });
  const { answer } = questions.settle("quantity", null, header.row, question);
  if (answer in columns) indexes.quantity = Number(answer);
  return answer === "one_each" ? 1 : undefined;
}

/** The unit in a heading such as "Qty (gal)". */
function unitInHeading(heading = "") {
  const word = /\((?:in )?(.+)\)/i.exec(heading)?.[1];
  return word && isKnownUnit(word) ? unitCodeOf(word) : undefined;
}

/**
 * Reads a list of items into `{layout, records, usualUnit?, table}`, and tells `context.findings` of every filled row
 * that gives no record. `context.columns` and `context.sheet` take the place of what would be found.
 */
export async function readSheet(bytes, context) {
  const { rows, separator, sheet, sheets, unread = [] } = await readTable(bytes, context.sheet);
  const header = findHeader(rows);
  if (!header) throw invalidField("file", "This file is empty.");
  const below = rows.slice(header.at + 1);
  const { indexes, doubts = [] } = context.columns
    ? { indexes: { ...context.columns } }
    : matchColumns(header, below, context.sections, trialOf({ rows, header, separator }));
  const layoutNow = () => ({ sheet, sheets, headerRow: header.row, columns: describeColumns(header, indexes, below) });
  if (!Object.keys(indexes).some(namesItems)) {
    throw new Refusal("invalid", { message: NO_HEADER, details: { file: NO_HEADER, ...layoutNow() } });
  }
  for (const message of unread) context.findings.warning(null, null, message);
  for (const doubt of doubts) context.findings.warning(header.row, null, doubt);
  const hasQuantity = "quantity" in indexes || "exportId" in indexes;
  const usualQuantity = hasQuantity ? undefined : askForQuantity({ header, indexes }, below, context.questions);
  const usualUnit = unitInHeading(header.cells[indexes.quantity]);
  return { layout: layoutNow(), usualUnit, ...readRows({ rows, header, indexes, separator }, context, usualQuantity) };
}
