import { CFB, parse_zip as parseParts, read, SSF } from "@e965/xlsx";
import { isScientific } from "#domain/importing.js";
import { Refusal } from "#domain/errors.js";
import { requireRoom, tooManyRows, unreadable } from "../refusals.js";
import { unpack } from "./archive.js";
import { dayFrom } from "./dates.js";
import { MAX_COLUMNS } from "./header.js";

const OPTIONS = { dense: true, cellNF: true, cellFormula: false, cellHTML: false };
const ROWS_IN_A_SPREADSHEET = 1_048_576;
const BYTES_PER_SPACE = 8;

/** SheetJS does not say which tabs of an .ods file are hidden: those whose style is not displayed. */
function hiddenInOpenDocument(xml) {
  const hiddenStyle = /<style:style [^<>]*style:name="([^"]+)"[^<>]*>\s*<style:table-properties [^<>]*display="false"/g;
  const styles = new Set(Array.from(xml.matchAll(hiddenStyle), ([, name]) => name));
  const styleOf = (tag) => /style-name="([^"]+)"/.exec(tag)?.[1];
  return Array.from(xml.matchAll(/<table:table [^<>]*>/g), ([tag]) => styles.has(styleOf(tag)));
}

/** OpenDocument writes a run of spaces as its length, which SheetJS spells out in one step, past any limit on memory. */
function requireRoomForSpaces(bytes) {
  // In UTF-16, a NUL follows each character.
  const runs = bytes.toString("latin1").matchAll(/:\0?c\0?=\0?"([\d\0]+)/g);
  const lengths = Array.from(runs, ([, length]) => Number(length.replaceAll("\0", "")));
  requireRoom(BYTES_PER_SPACE * lengths.reduce((sum, length) => sum + length, 0));
}

function openZipped(bytes) {
  const parts = unpack(bytes);
  parts.forEach(requireRoomForSpaces);
  const hidden = hiddenInOpenDocument(parts.get("content.xml")?.toString("latin1") ?? "");
  const container = CFB.utils.cfb_new();
  for (const [name, content] of parts) CFB.utils.cfb_add(container, name, content, { unsafe: true });
  const book = parseParts(container, { ...OPTIONS });
  // The library would keep a second copy of every text until it reads another workbook.
  book.Strings?.splice(0);
  return { book, hidden };
}

// A spreadsheet keeps 15 digits. Any beyond those are the noise of binary fractions, or were never typed.
const plainNumber = (value) => (Math.abs(value) < 1e15 ? String(Number(value.toPrecision(15))) : value.toExponential());

/** A cell's text as the sheet shows it, and the number or the ISO day behind that text. */
function readCell({ t: type, v: value, w: shown, z: format = "General" }, date1904) {
  if (type !== "n") return [String((type === "s" ? value : shown) ?? "")];
  if (format !== "General" && SSF.is_date(format)) {
    const { y, m, d } = SSF.parse_date_code(value, { date1904 }) ?? {};
    // A month that was typed alone is stored as its first day, and means its last.
    return [shown ?? "", dayFrom(y, m, d === 1 && /^[my\W]+$/i.test(format) ? undefined : d)];
  }
  const isUnformatted = format === "General" || !shown || isScientific(shown);
  return [isUnformatted ? plainNumber(value) : shown, Number(plainNumber(value))];
}

/** Gives a merged cell to each filled row that it covers, and notes in `mergedFrom` the row where it starts. */
function fillMergedCells(rows, merges = []) {
  for (const { s: start, e: end } of merges) {
    const top = rows[start.r];
    if (!top?.cells[start.c] || end.r === start.r) continue;
    for (const covered of rows.slice(start.r, end.r + 1).filter((row) => row?.cells.some(Boolean))) {
      while (covered.cells.length < start.c) covered.cells.push("");
      covered.cells[start.c] = top.cells[start.c];
      covered.values[start.c] = top.values[start.c];
      (covered.mergedFrom ??= {})[start.c] = top.row;
    }
  }
}

function rowsOf(sheet, date1904) {
  const rows = sheet["!data"] ?? [];
  if (rows.length > ROWS_IN_A_SPREADSHEET) throw tooManyRows();
  rows.forEach((source, at) => {
    const pairs = Array.from(source.slice(0, MAX_COLUMNS), (cell) => (cell ? readCell(cell, date1904) : [""]));
    // In place, so that the library's larger cells are freed as we go.
    rows[at] = { row: at + 1, cells: pairs.map(([text]) => text), values: pairs.map(([, value]) => value) };
  });
  fillMergedCells(rows, sheet["!merges"]);
  return Object.values(rows);
}

/** The tabs of an .xlsx, .xls or .ods file, as `{name, isHidden, rows}`. */
export function tabsOf(bytes, isZipped) {
  try {
    if (!isZipped) requireRoomForSpaces(bytes);
    const { book, hidden = [] } = isZipped ? openZipped(bytes) : { book: read(bytes, { ...OPTIONS, raw: true }) };
    const { Sheets: facts, WBProps } = book.Workbook ?? {};
    const isHidden = (at) => !!(hidden[at] || facts?.[at]?.Hidden);
    const rowsIn = (name) => rowsOf(book.Sheets[name], WBProps?.date1904);
    return book.SheetNames.map((name, at) => ({ name, isHidden: isHidden(at), rows: rowsIn(name) }));
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}
