import { invalidField } from "#domain/errors.js";
import { MAX_IMPORT_ROWS } from "#domain/importing.js";
import { decodeInPieces, rowBatches, UnreadableText } from "../../delimitedText.js";
import { requireRoom, tooManyRows, unreadable } from "../refusals.js";
import { findHeader, HEADER_SEARCH_ROWS } from "./header.js";

// Older programs pad text with NUL, and end a file with Ctrl-Z.
// eslint-disable-next-line no-control-regex
const FILLER = /[\0\x1a]/g;
// An .xls file is binary or, from some reporting systems, XML or a web page.
const UNZIPPED_WORKBOOK = /^\xd0\xcf.\xe0\xa1\xb1|^(\xef\xbb\xbf)?<(\?xml|!doctype html|html|table)/i;
const MOST_ROWS = MAX_IMPORT_ROWS + 2 * HEADER_SEARCH_ROWS;
const COLUMNS_IN_A_SPREADSHEET = 16_384;

/** The rows that hold anything, with their cells trimmed. */
function collect(sourceRows) {
  // A workbook can name one long text in every cell.
  requireRoom(sourceRows.reduce((sum, { cells }) => cells.reduce((all, cell) => all + cell.length, sum), 0));
  if (sourceRows.some(({ cells }) => cells.length > COLUMNS_IN_A_SPREADSHEET)) throw unreadable();
  for (const row of sourceRows) row.cells = row.cells.map((cell) => cell.replace(FILLER, "").trim());
  return sourceRows.filter(({ cells }) => cells.some(Boolean));
}

function scoreOfHeader(firstRows) {
  const { known = 0, cells = [] } = findHeader(collect(firstRows.map((cells) => ({ cells })))) ?? {};
  return known * 1000 + cells.length;
}

async function readDelimited(bytes) {
  const rows = [];
  let separator;
  try {
    for await (const batch of rowBatches(decodeInPieces(bytes), { scoreOf: scoreOfHeader })) {
      separator = batch.separator;
      for (const row of collect(batch.rows)) if (rows.push(row) > MOST_ROWS) throw tooManyRows();
    }
  } catch (error) {
    if (!(error instanceof UnreadableText)) throw error;
    throw error.row ? invalidField("file", `${error.message} Remove it, or save the list as .xlsx.`) : unreadable();
  }
  return { rows, separator };
}

const describeTab = ({ name, isHidden }) =>
  isHidden ? `The hidden tab “${name}” was not read.` : `The tab “${name}” was not read. Import it by itself.`;

async function readWorkbook(bytes, isZipped, chosenName) {
  const { tabsOf } = await import("./workbook.js");
  const filled = tabsOf(bytes, isZipped).filter(({ rows }) => rows.some(({ cells }) => cells.some(Boolean)));
  const visible = filled.filter(({ isHidden }) => !isHidden);
  const listsItems = ({ rows }) => findHeader(collect(rows.slice(0, 10 * HEADER_SEARCH_ROWS)))?.known > 1;
  const sheets = visible.map(({ name }) => name);
  const chosen = chosenName ? visible[sheets.indexOf(chosenName)] : (visible.find(listsItems) ?? visible[0]);
  if (chosenName && !chosen) throw invalidField("sheet", "The workbook has no visible tab of that name.");
  const unread = filled.filter((tab) => tab !== chosen).map(describeTab);
  return { rows: collect(chosen?.rows ?? []), sheet: chosen?.name, sheets, unread };
}

/**
 * A CSV file as `{rows, separator}`, or one tab of a workbook as `{rows, sheet, sheets, unread}`. A row is
 * `{row, cells}`, and in a workbook also has the `values` behind its text and the columns that are `mergedFrom` a row.
 */
export async function readTable(bytes, sheetName) {
  const start = bytes.toString("latin1", 0, 200);
  const isZipped = start.startsWith("PK\x03\x04");
  return isZipped || UNZIPPED_WORKBOOK.test(start) ? readWorkbook(bytes, isZipped, sheetName) : readDelimited(bytes);
}
