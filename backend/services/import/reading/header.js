import { IMPORT_HEADINGS } from "#domain/importing.js";

/** How many rows that hold anything may stand above the header, and how many columns are looked at. */
export const HEADER_SEARCH_ROWS = 100;
export const MAX_COLUMNS = 200;
const MAX_HEADING_LENGTH = 80;

const fold = (heading) =>
  heading
    .slice(0, MAX_HEADING_LENGTH)
    .toLowerCase()
    .replace(/\(.*\)/, "")
    .replace(/[^\p{L}\d#]/gu, "")
    .replace(/(no|nr|nbr|num|#)$/, "number");

const FOLDED_HEADINGS = Object.entries(IMPORT_HEADINGS).map(([field, headings]) => [field, headings.map(fold)]);

/** The index of each field's column. */
function matchColumns(cells) {
  const folded = cells.slice(0, MAX_COLUMNS).map(fold);
  const indexes = {};
  for (const [field, headings] of FOLDED_HEADINGS) {
    const heading = headings.find((known) => folded.includes(known));
    if (heading) indexes[field] = folded.indexOf(heading);
  }
  return indexes;
}

export const namesItems = (indexes) => "niin" in indexes || "nomenclature" in indexes;
export const filledCells = (cells) => cells.filter(Boolean);

const isLabel = (cell) => cell.endsWith(":");

/** The top of a form, such as "Unit: | Alpha | Name: | Smith", holds known words as well. */
const isFormLine = (cells, indexes) =>
  Object.values(indexes).every((index) => isLabel(cells[index])) && !filledCells(cells).every(isLabel);

/**
 * The header among a table's rows: `{at, row, cells, indexes, known}`, where `known` counts its known headings.
 * Where no row names items, it is the fullest row, for a person to match.
 */
export function findHeader(rows) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map(({ row, cells }, at) => {
    const indexes = matchColumns(cells);
    const known = namesItems(indexes) && !isFormLine(cells, indexes) ? Object.keys(indexes).length : 0;
    const headings = cells.slice(0, MAX_COLUMNS).map((cell) => cell.slice(0, MAX_HEADING_LENGTH));
    return { at, row, cells: headings, width: cells.length, indexes, known };
  });
  const fullest = Math.max(...candidates.map(({ cells }) => filledCells(cells).length));
  return (
    candidates.find(({ known }) => known > 1) ??
    candidates.find(({ known }) => known) ??
    candidates.find(({ cells }) => filledCells(cells).length === fullest)
  );
}

/** The header's columns as the answer lists them. */
export function describeColumns({ cells }, indexes) {
  const fieldAt = new Map(Object.entries(indexes).map(([field, index]) => [index, field]));
  return cells
    .map((heading, index) => ({ index, heading, field: fieldAt.get(index) ?? null }))
    .filter(({ heading, field }) => heading || field);
}
