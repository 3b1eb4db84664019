import Papa from "papaparse";
import { isScientific } from "./importing.js";

// Without this mark, Excel reads UTF-8 as the system's code page.
const UTF8_MARK = "\ufeff";
const ROWS_PER_PART = 1000;

// Papa's own pattern misses a formula that runs over several lines.
const READ_AS_FORMULA = /^[=+\-@\t\r]/;

const LONGEST_VALUE = 60;
const MONTH = "(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*";
const READ_AS_VALUE = new RegExp(
  `^(?=.*\\d)([\\d\\s.,/:%$€£()+-]|(?<=\\d)e(?=[\\d+-])|${MONTH}|(?<=[\\d ])[ap]m?$)+$|^(true|false|#.+[!?a])$`,
  "i",
);
const SURVIVES_AS_A_NUMBER = /^(0|[1-9]\d{0,10})$/;

/** The import drops one leading apostrophe from every cell of an export, and distrusts bare scientific notation. */
export const needsMarkAnywhere = (text) => text.startsWith("'") || isScientific(text);

/** A spreadsheet that opens a CSV file turns `00123` into 123, and the bin `3-4` into a date. */
const needsMarkInCsv = (text) =>
  needsMarkAnywhere(text) ||
  (text.length <= LONGEST_VALUE && READ_AS_VALUE.test(text) && !SURVIVES_AS_A_NUMBER.test(text));

/** A row's cells, with a leading apostrophe on each text that `needsMark`. */
export const cellsOf = (columns, row, needsMark = () => false) =>
  columns.map(({ of, isValue }) => {
    const cell = of(row);
    return typeof cell === "string" && !isValue && needsMark(cell) ? `'${cell}` : cell;
  });

/** Rows of cells as CSV lines. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export const toCsvLines = (rows, delimiter = ",") =>
  rows.length ? `${Papa.unparse(rows, { delimiter, escapeFormulae: READ_AS_FORMULA })}\r\n` : "";

const heading = (columns, separator) => UTF8_MARK + toCsvLines([columns.map(({ title }) => title)], separator);

function* linesOf(columns, rows, separator) {
  for (let from = 0; from < rows.length; from += ROWS_PER_PART) {
    const part = rows.slice(from, from + ROWS_PER_PART).map((row) => cellsOf(columns, row, needsMarkInCsv));
    yield toCsvLines(part, separator);
  }
}

/**
 * Yields a CSV file for a spreadsheet, part by part. A column is `{title, of(row)}`, and its text stays text.
 * One with `isValue` holds dates, times or dashed stock numbers, which a spreadsheet may read as it likes.
 */
export function* csvFile(columns, rows, separator) {
  yield heading(columns, separator);
  yield* linesOf(columns, rows, separator);
}

/** The same file, from rows that arrive in `batches`. */
export async function* streamedCsvFile(columns, batches) {
  yield heading(columns);
  for await (const rows of batches) yield* linesOf(columns, rows);
}
