import { isAscii } from "node:buffer";
import { createReadStream } from "node:fs";
import path from "node:path";
import chardet from "chardet";
import Papa from "papaparse";

const MAX_ROW_CHARACTERS = 64 * 1024;
const ENCODINGS = ["UTF-8", "UTF-16LE", "UTF-16BE"];

/** A fault in the operator's files, in words that say how to put it right. */
export class CatalogFileError extends Error {}

/** Yields a file's text piece by piece. Its encoding shows only where the first byte past ASCII does. */
async function* textOf(location, signal) {
  let decoder;
  for await (const bytes of createReadStream(location, { signal })) {
    if (!decoder && !isAscii(bytes)) {
      const detected = chardet.detect(bytes);
      decoder = new TextDecoder(ENCODINGS.includes(detected) ? detected : "windows-1252");
    }
    yield (decoder?.decode(bytes, { stream: true }) ?? bytes.toString("latin1")).replaceAll("\r", "\n");
  }
  yield "\n";
}

export async function countLines(location, signal) {
  let lines = 0;
  let last = "";
  for await (const text of textOf(location, signal)) {
    lines += (last + text).match(/[^\n]\n/g)?.length ?? 0;
    last = text.at(-1) ?? last;
  }
  return lines;
}

const isBlank = (cells) => cells.length === 1 && cells[0] === "";

/** Yields a delimited file's rows in batches, in bounded memory. */
export async function* rowBatches(location, signal) {
  let parser;
  let unfinished = "";
  let rowsRead = 0;
  const badQuote = (row) =>
    new CatalogFileError(
      `${path.basename(location)} cannot be read at row ${rowsRead + row + 1}: a quotation mark is out of place ` +
        "or never closed, or the row is too long. Correct the file and sync again.",
    );
  for await (const piece of textOf(location, signal)) {
    const text = unfinished + piece;
    parser ??= new Papa.Parser({ delimiter: text.match(/[,;\t|]/)?.[0], newline: "\n" });
    const wholeLines = text.slice(0, text.lastIndexOf("\n") + 1);
    const { data, errors, meta } = parser.parse(wholeLines, 0, true);
    if (errors.length) throw badQuote(data.slice(0, errors[0].row).filter((cells) => !isBlank(cells)).length);
    const rows = data.filter((cells) => !isBlank(cells));
    if (rows.length) yield rows;
    rowsRead += rows.length;
    unfinished = text.slice(meta.cursor);
    if (unfinished.length > MAX_ROW_CHARACTERS) throw badQuote(0);
  }
  if (unfinished) throw badQuote(0);
}
