import { isStockNumber } from "./cells.js";
import { meaningsOf } from "./headings.js";

/** How many rows that hold anything may stand above the header, and how many columns are looked at. */
export const HEADER_SEARCH_ROWS = 100;
export const MAX_COLUMNS = 200;
const MAX_HEADING_LENGTH = 80;

export const filledCells = (cells) => cells.filter(Boolean);
export const namesItems = (field) => field === "niin" || field === "nomenclature";

const headingsOf = (cells) => cells.slice(0, MAX_COLUMNS).map((cell) => cell.slice(0, MAX_HEADING_LENGTH));
const isLabel = (cell) => cell.endsWith(":");
const isKnown = (heading) => meaningsOf(heading).some(({ isGuess }) => !isGuess);
export const holdsFigures = (cells) => cells.some((cell) => /^[\d.,]+$/.test(cell) || isStockNumber(cell));

/** How many different fields a row names, if it is a header of items. */
export function knownFieldsIn(cells) {
  const headings = filledCells(headingsOf(cells));
  const known = headings.filter((heading) => meaningsOf(heading).length);
  const meanings = known.map(meaningsOf);
  // The top of a form, such as "Unit: | Alpha | Name: | Smith", holds known words as well.
  const isFormLine = known.every(isLabel) && !headings.every(isLabel);
  if (isFormLine || !meanings.flat().some(({ field }) => namesItems(field))) return 0;
  return new Set(meanings.map(([{ field }]) => field)).size;
}

/** One header from two rows, as where "Quantity" stands over "Auth" and "On hand". */
const joined = (upper, lower) =>
  Array.from({ length: Math.max(upper.length, lower.length) }, (_, at) => {
    const [top = "", bottom = ""] = [upper[at], lower[at]];
    const both = top === bottom ? top : `${top} ${bottom}`.trim();
    return [both, bottom].find(isKnown) ?? both;
  });

function candidateAt(rows, at) {
  const headerOf = (last, cells) => ({
    ...{ firstAt: at, at: last, row: rows[last].row, width: cells.length },
    ...{ cells: headingsOf(cells), known: knownFieldsIn(cells) },
  });
  const single = headerOf(at, rows[at].cells);
  const below = headingsOf(rows[at + 1]?.cells ?? []);
  if (!single.known || holdsFigures(below) || !below.some(isKnown)) return single;
  const double = headerOf(at + 1, joined(single.cells, below));
  return double.known > Math.max(single.known, knownFieldsIn(below)) ? double : single;
}

/**
 * The header among a table's rows: `{firstAt, at, row, cells, width, known}`, where `known` counts the fields that it
 * names. Where no row names items, it is the fullest row, for a person to match; or none, if that row holds figures.
 */
export function findHeader(rows) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map((_, at) => candidateAt(rows, at));
  const best = Math.max(...candidates.map(({ known }) => known));
  const named = candidates.find(({ known, cells }) => known * 2 > best && (known > 1 || !holdsFigures(cells)));
  if (named) return named;
  const fullest = Math.max(...candidates.map(({ cells }) => filledCells(cells).length));
  const header = candidates.find(({ cells }) => filledCells(cells).length === fullest);
  if (!header || !holdsFigures(header.cells)) return header;
  const width = Math.max(...candidates.map((candidate) => candidate.width));
  return { firstAt: 0, at: -1, row: null, width, cells: headingsOf(Array(width).fill("")), known: 0 };
}
