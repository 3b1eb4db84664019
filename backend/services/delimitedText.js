import { isAscii } from "node:buffer";
import iconv from "iconv-lite";
import { chardet } from "jschardet";
import Papa from "papaparse";
import { inChunks } from "#domain/chunks.js";

// What spreadsheets save in. Given a free choice, a detector takes a short Western file for a Central European one.
const ENCODINGS = ["ascii", "utf-8", "utf-16", "utf-16-le", "utf-16-be", "cp1252", "iso8859-1"];
const SEPARATORS = [",", ";", "\t", "|"];
// A spreadsheet takes a first line like "sep=;" as a hint, and does not count it as a row.
const SEPARATOR_HINT = /^sep=.\r?\n/i;
const PIECE_BYTES = 2 ** 20;
const SAMPLE = { characters: 100_000, rows: 1000 };

/** Bytes that are no text, or text with a quotation mark out of place in `row`. */
export class UnreadableText extends Error {
  constructor(row) {
    super(row ? `Row ${row} has a quotation mark out of place.` : "This is not text.");
    this.row = row;
  }
}

/** Yields the same bytes in pieces that do not end inside a UTF-8 character. */
async function* atWholeCharacters(chunks) {
  let rest = Buffer.alloc(0);
  for await (const chunk of chunks) {
    const bytes = rest.length ? Buffer.concat([rest, chunk]) : chunk;
    const end = bytes.findLastIndex((byte) => byte < 0x80) + 1 || bytes.length;
    yield bytes.subarray(0, end);
    rest = bytes.subarray(end);
  }
  yield rest;
}

function encodingOf(bytes) {
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length || 1 });
  if (!encoding) throw new UnreadableText();
  return encoding;
}

/** Yields the text of a file that fits in memory, in pieces. As one text, it would be kept whole by any cell cut from it. */
export function* decodeInPieces(bytes) {
  const decoder = iconv.getDecoder(encodingOf(bytes));
  for (const piece of inChunks(bytes, PIECE_BYTES)) yield decoder.write(piece);
  yield decoder.end() ?? "";
}

/** Yields the text of a catalog's `chunks`, which may be gigabytes. The first that is not ASCII gives the encoding. */
export async function* textOf(chunks) {
  let decoder;
  for await (const bytes of atWholeCharacters(chunks)) {
    if (!isAscii(bytes) || bytes.includes(0)) decoder ??= iconv.getDecoder(encodingOf(bytes));
    const text = decoder?.write(bytes) ?? bytes.toString("latin1");
    if (text) yield text;
  }
}

/** The separator whose rows score best. Title rows, and commas in names, would mislead a count of characters. */
function dialectOf(text, scoreOf) {
  const sample = text.slice(0, SAMPLE.characters);
  // A file may mix CRLF with LF. Splitting at LF serves both, and leaves only white space at the end of a row.
  const newline = Papa.parse(sample, { delimiter: ",", preview: 1 }).meta.linebreak.at(-1);
  const dialects = SEPARATORS.map((delimiter) => ({ delimiter, newline }));
  const scores = dialects.map((dialect) => scoreOf(Papa.parse(sample, { ...dialect, preview: SAMPLE.rows }).data));
  return dialects[scores.indexOf(Math.max(...scores))];
}

/**
 * Reads CSV from `pieces` of text in bounded memory, and yields it in batches of `{rows, separator}`. A row is
 * `{row, cells}`, numbered as a spreadsheet would; blank lines are left out. `scoreOf(arraysOfCells)` says how well a
 * separator splits the first rows.
 */
export async function* rowBatches(pieces, { scoreOf, maxRowCharacters = Infinity }) {
  let dialect;
  let unfinished = "";
  let rowsRead = 0;

  function* takeWholeRows(text) {
    const wholeLines = text.slice(0, text.lastIndexOf(dialect.newline) + 1);
    const { data, errors, meta } = new Papa.Parser(dialect).parse(wholeLines, 0, true);
    if (errors.length) throw new UnreadableText(rowsRead + errors[0].row + 1);
    const rows = [];
    for (const cells of data) {
      rowsRead++;
      if (cells.length > 1 || cells[0].trim()) rows.push({ row: rowsRead, cells });
    }
    unfinished = text.slice(meta.cursor);
    if (rows.length) yield { rows, separator: dialect.delimiter };
    if (unfinished.length > maxRowCharacters) throw new UnreadableText(rowsRead + 1);
  }

  for await (const piece of pieces) {
    const text = dialect ? piece : piece.replace(SEPARATOR_HINT, "");
    dialect ??= dialectOf(text, scoreOf);
    yield* takeWholeRows(unfinished + text);
  }
  if (unfinished) yield* takeWholeRows(unfinished + dialect.newline);
  if (unfinished) throw new UnreadableText(rowsRead + 1);
}
