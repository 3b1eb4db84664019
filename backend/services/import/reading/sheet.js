import { invalidField, Refusal } from "#domain/errors.js";
import { MAX_IMPORT_ROWS } from "#domain/importing.js";
import { describeColumns, findHeader, namesItems } from "./header.js";
import { itemRowsOf } from "./itemRows.js";
import { decimalMarkOf } from "./numbers.js";
import { readRecord } from "./record.js";
import { tooManyRows } from "../refusals.js";
import { readTable } from "./table.js";

const NUMBER_FIELDS = ["quantity", "minLevel"];
const NO_HEADER = "No column was found for the item's name or stock number. Head one “Nomenclature” or “NSN”.";
const SPILLS_OVER = "This row has more cells than the header. Put text that holds the separator in quotation marks.";

function recordsOf(rows, { header, indexes, separator }) {
  const isTypedNumber = ({ values }, field) => typeof values?.[indexes[field]] === "number";
  const writtenNumbers = rows.flatMap((row) =>
    NUMBER_FIELDS.filter((field) => row.written[field] && !isTypedNumber(row, field)).map(
      (field) => row.written[field],
    ),
  );
  const decimalMark = decimalMarkOf(writtenNumbers, separator);
  return rows.map((source) => {
    const { row, cells, written } = source;
    if (separator && cells.slice(header.width).some(Boolean)) return { row, fault: { message: SPILLS_OVER } };
    try {
      return { row, ...readRecord(written, (field) => (isTypedNumber(source, field) ? "." : decimalMark)) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const [field, message] = Object.entries(error.details)[0];
      return { row, fault: { field, message } };
    }
  });
}

/**
 * Reads a list of items into `{headerRow, columns, otherSheets, records}`. A record is `{row, item, serials?,
 * exportId?}` or `{row, fault}`. `chosenColumns` gives each field's column in place of the header's own words.
 */
export async function readSheet(bytes, chosenColumns) {
  const { rows, separator, otherSheets } = await readTable(bytes);
  const header = findHeader(rows);
  if (!header) throw invalidField("file", "This file is empty.");
  const indexes = chosenColumns ?? header.indexes;
  const columns = describeColumns(header, indexes);
  if (!namesItems(indexes)) {
    throw new Refusal("invalid", { message: NO_HEADER, details: { file: NO_HEADER, headerRow: header.row, columns } });
  }
  const itemRows = itemRowsOf(rows, header, indexes);
  if (itemRows.length > MAX_IMPORT_ROWS) throw tooManyRows();
  return { headerRow: header.row, columns, otherSheets, records: recordsOf(itemRows, { header, indexes, separator }) };
}
