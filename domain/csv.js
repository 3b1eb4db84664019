import Papa from "papaparse";

/** Without this mark, Excel reads UTF-8 as the system's code page. */
export const CSV_START = "\ufeff";

// Papa's own pattern misses a formula that runs over several lines.
const READ_AS_FORMULA = /^[=+\-@\t\r]/;

/** Rows as CSV lines. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export const toCsvLines = (rows, delimiter = ",") =>
  rows.length ? `${Papa.unparse(rows, { delimiter, escapeFormulae: READ_AS_FORMULA })}\r\n` : "";
