import { invalidField, Refusal } from "#domain/errors.js";
import { MAX_IMPORT_ROWS } from "#domain/importing.js";
import { isKnownUnit, unitCodeOf } from "#domain/units.js";
import { tooManyRows } from "../refusals.js";
import { describeColumns, matchColumns } from "./columns.js";
import { findHeader, namesItems } from "./header.js";
import { itemRowsOf } from "./itemRows.js";
import { meaningsIn } from "./meanings.js";
import { readRecord } from "./record.js";
import { readTable } from "./table.js";

const NO_HEADER = "No column was found for the item's name or stock number. Head one “Nomenclature” or “NSN”.";
const SPILLS_OVER = "This row has more cells than the header. Put text that holds the separator in quotation marks.";

function recordsOf(table, context) {
  const { rows, header, indexes, separator } = table;
  const meaning = meaningsIn(table, context);
  const records = [];
  context.findings.accepted(rows, (source) => {
    const { cells, under, mergedFrom } = source;
    if (under)
      throw invalidField("", `This row is under the other headings of row ${under}. Import that table by itself.`);
    if (separator && cells.slice(header.width).some(Boolean)) throw invalidField("", SPILLS_OVER);
    source.quantityMergedFrom = mergedFrom?.[indexes.quantity];
    records.push(readRecord(source, meaning));
  });
  return records;
}

/** The unit in a heading such as "Qty (gal)". */
function unitInHeading(heading = "") {
  const word = /\((?:in )?(.+)\)/i.exec(heading)?.[1];
  return word && isKnownUnit(word) ? unitCodeOf(word) : undefined;
}

const describeTab = ({ name, isHidden }) =>
  isHidden ? `The hidden tab “${name}” was not read.` : `The tab “${name}” was not read. Import it by itself.`;

/**
 * Reads a list of items into `{layout, records, usualUnit?, table}`, and tells `context.findings` of every filled row
 * that gives no record. `choices.columns` and `choices.sheet` take the place of what would be found.
 */
export async function readSheet(bytes, choices, context) {
  const { findings } = context;
  const { rows, separator, sheet, sheets, unread = [] } = await readTable(bytes, choices.sheet);
  const header = findHeader(rows);
  if (!header) throw invalidField("file", "This file is empty.");
  const below = rows.slice(header.at + 1);
  const { indexes, doubts = [] } = choices.columns ? { indexes: choices.columns } : matchColumns(header, below);
  const layout = { sheet, sheets, headerRow: header.row, columns: describeColumns(header, indexes, below) };
  if (!Object.keys(indexes).some(namesItems)) {
    throw new Refusal("invalid", { message: NO_HEADER, details: { file: NO_HEADER, ...layout } });
  }
  for (const tab of unread) findings.warning(null, null, describeTab(tab));
  for (const doubt of doubts) findings.warning(header.row, null, doubt);
  if (!("quantity" in indexes || "serialNumber" in indexes)) {
    findings.warning(header.row, null, "No column holds the quantity, so every new item starts at 0.");
  }
  const table = { header, indexes, separator, rows: itemRowsOf(rows, header, indexes, context) };
  if (table.rows.length > MAX_IMPORT_ROWS) throw tooManyRows();
  const usualUnit = unitInHeading(header.cells[indexes.quantity]);
  return { layout, table, usualUnit, records: recordsOf(table, context) };
}
