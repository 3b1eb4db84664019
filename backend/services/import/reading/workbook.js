import { CFB, parse_zip as parseParts, read, SSF } from "@e965/xlsx";
import { isScientific } from "#domain/importing.js";
import { Refusal } from "#domain/errors.js";
import { tooManyRows, unreadable } from "../refusals.js";
import { unpack } from "./archive.js";
import { dayFrom } from "./dates.js";
import { MAX_COLUMNS, ROWS_IN_A_SPREADSHEET } from "./header.js";

const OPTIONS = { dense: true, cellNF: true, cellFormula: false, cellHTML: false };

/** SheetJS does not say which tabs of an .ods file are hidden: those whose style is not displayed. */
function hiddenInOpenDocument(content = Buffer.alloc(0)) {
  const xml = content.toString("latin1");
  const hiddenStyle = /<style:style [^<>]*style:name="([^"]+)"[^<>]*>\s*<style:table-properties [^<>]*display="false"/g;
  const styles = new Set(Array.from(xml.matchAll(hiddenStyle), ([, name]) => name));
  const styleOf = (tag) => /style-name="([^"]+)"/.exec(tag)?.[1];
  return Array.from(xml.matchAll(/<table:table [^<>]*>/g), ([tag]) => styles.has(styleOf(tag)));
}

function openZipped(bytes) {
  const parts = unpack(bytes);
  const hidden = hiddenInOpenDocument(parts.get("content.xml"));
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
    return [shown ?? "", dayFrom(y, m, d)];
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
    const { book, hidden } = isZipped
      ? openZipped(bytes)
      : { book: read(bytes, { ...OPTIONS, raw: true }), hidden: [] };
    const { Sheets: facts, WBProps } = book.Workbook ?? {};
    return book.SheetNames.map((name, at) => ({
      name,
      isHidden: !!(hidden[at] || facts?.[at]?.Hidden),
      rows: rowsOf(book.Sheets[name], WBProps?.date1904),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}
