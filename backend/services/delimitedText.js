import iconv from "iconv-lite";
import { chardet } from "jschardet";
import Papa from "papaparse";

// What spreadsheets save in. Given a free choice, a detector takes a short Western file for a Central European one.
const ENCODINGS = ["ascii", "utf-8", "utf-16", "utf-16-le", "utf-16-be", "cp1252"];

/** The encoding of some bytes, by a name that iconv-lite knows; null if they are no text. */
export const encodingOf = (bytes) =>
  chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length || 1 }).encoding;

/** The text of a saved file, or null if it holds none. */
export function decodeText(bytes) {
  const encoding = encodingOf(bytes);
  return encoding && iconv.decode(bytes, encoding);
}

/**
 * Calls `take({row, cells, badQuotes})` for each row, numbered as a spreadsheet would, up to `limit` rows.
 * After `badQuotes`, the row has swallowed some of those that follow it.
 */
export function forEachRow(text, { separator, limit = 0 }, take) {
  const options = { delimiter: separator, fastMode: false };
  // A file may mix CRLF with LF. Splitting at LF serves both, and leaves only white space at the end of a row.
  const newline = Papa.parse(text, { ...options, preview: 1 }).meta.linebreak.at(-1);
  let row = 0;
  const step = ({ data, errors }) => take({ row: ++row, cells: data, badQuotes: errors.length > 0 });
  Papa.parse(text, { ...options, newline, preview: limit, step });
}
