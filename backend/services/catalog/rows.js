import { createReadStream } from "node:fs";
import path from "node:path";
import { rowBatches, textOf, UnreadableText } from "../delimitedText.js";
import { layoutOf } from "./layouts.js";

const MAX_ROW_CHARACTERS = 64 * 1024;
const MAX_HEADER_ROW = 20;

/** A fault in the operator's files, in words that say how to put it right. */
export class CatalogFileError extends Error {}

/** Yields what `read(chunks)` does for a file, and names the file in any fault of its text. */
async function* reading(location, signal, read) {
  try {
    yield* read(createReadStream(location, { signal }));
  } catch (error) {
    if (!(error instanceof UnreadableText)) throw error;
    const fault = error.row
      ? `cannot be read at row ${error.row}: a quotation mark is out of place or never closed, or the row is too long`
      : "is not a text file";
    throw new CatalogFileError(`${path.basename(location)} ${fault}. Correct the file and sync again.`);
  }
}

export async function countLines(location, signal) {
  let lines = 0;
  let last = "";
  for await (const text of reading(location, signal, textOf)) {
    lines += (last + text).match(/[^\r\n][\r\n]/g)?.length ?? 0;
    last = text.at(-1);
  }
  return /[^\r\n]/.test(last) ? lines + 1 : lines;
}

const CSV = { scoreOf: (rows) => Number(rows.some(layoutOf)), maxRowCharacters: MAX_ROW_CHARACTERS };
const batchesOf = (location, signal) => reading(location, signal, (chunks) => rowBatches(textOf(chunks), CSV));

/** A file's `{layout, row, linesAbove}`, if one of its first rows is a catalog's header. */
export async function findHeader(location) {
  let linesAbove = 0;
  for await (const { rows } of batchesOf(location)) {
    for (const { row, cells } of rows) {
      const layout = layoutOf(cells);
      if (layout) return { layout, row, linesAbove };
      if (++linesAbove === MAX_HEADER_ROW) return undefined;
    }
  }
}

/** Yields the cells of the rows under a file's header, in batches. */
export async function* recordBatches({ location, header }, signal) {
  for await (const { rows } of batchesOf(location, signal)) {
    yield rows.filter(({ row }) => row > header.row).map(({ cells }) => cells);
  }
}
