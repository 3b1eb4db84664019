import { isAscii } from "node:buffer";
import { createReadStream } from "node:fs";
import path from "node:path";
import iconv from "iconv-lite";
import Papa from "papaparse";
import { encodingOf } from "../delimitedText.js";

const MAX_ROW_CHARACTERS = 64 * 1024;
const MAX_HEADER_ROW = 20;

/** A fault in the operator's files, in words that say how to put it right. */
export class CatalogFileError extends Error {}

/** Yields a file's bytes in pieces that do not end inside a UTF-8 character. */
async function* piecesOf(location, signal) {
  let rest = Buffer.alloc(0);
  for await (const read of createReadStream(location, { signal })) {
    const bytes = Buffer.concat([rest, read]);
    const end = bytes.findLastIndex((byte) => byte < 0x80) + 1 || bytes.length;
    yield bytes.subarray(0, end);
    rest = bytes.subarray(end);
  }
  yield rest;
}

/** Yields a file's text piece by piece. Its encoding shows only where the first byte past ASCII does. */
async function* textOf(location, signal) {
  let decoder;
  for await (const bytes of piecesOf(location, signal)) {
    if (!decoder && !isAscii(bytes)) decoder = iconv.getDecoder(encodingOf(bytes) ?? "latin1");
    yield (decoder?.write(bytes) ?? bytes.toString("latin1")).replaceAll("\r", "\n");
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

/** Each of a file's first lines, read as if it were the header: `{cells, separator, row, end}`. */
export async function possibleHeaders(location) {
  for await (const text of textOf(location)) {
    return [...text.matchAll(/.+/g)].slice(0, MAX_HEADER_ROW).map(({ 0: line, index }, at) => {
      const separator = line.match(/[,;\t|]/)?.[0] ?? ",";
      const [cells = []] = Papa.parse(line, { delimiter: separator }).data;
      return { cells, separator, row: at + 1, end: index + line.length };
    });
  }
}

/** Yields the rows after a file's header in batches, in bounded memory. */
export async function* rowBatches({ location, header }, signal) {
  const parser = new Papa.Parser({ delimiter: header.separator, newline: "\n" });
  let charactersToSkip = header.end;
  let unfinished = "";
  let rowsRead = header.row;
  const badQuote = (row) =>
    new CatalogFileError(
      `${path.basename(location)} cannot be read at row ${rowsRead + row + 1}: a quotation mark is out of place ` +
        "or never closed, or the row is too long. Correct the file and sync again.",
    );
  for await (const piece of textOf(location, signal)) {
    const text = unfinished + piece.slice(charactersToSkip);
    charactersToSkip = 0;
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
