import { invalidField } from "#domain/errors.js";
import { MAX_IMPORT_ROWS } from "#domain/importing.js";
import { rowBatches, UnreadableText } from "../../delimitedText.js";
import { tooManyRows, unreadable } from "../refusals.js";
import { findHeader, HEADER_SEARCH_ROWS } from "./header.js";

// Older programs pad text with NUL, and end a file with Ctrl-Z.
// eslint-disable-next-line no-control-regex
const FILLER = /[\0\x1a]/g;
const ROWS_IN_A_SPREADSHEET = 1_048_576;
const COLUMNS_IN_A_SPREADSHEET = 16_384;

/** Collects the rows that hold anything, with their cells trimmed. */
function rowCollector() {
  const rows = [];
  function add({ row, cells, ...rest }) {
    if (cells.length > COLUMNS_IN_A_SPREADSHEET) throw unreadable();
    const trimmed = cells.map((cell) => cell.replace(FILLER, "").trim());
    if (trimmed.some(Boolean)) rows.push({ row, cells: trimmed, ...rest });
    if (rows.length > MAX_IMPORT_ROWS + 2 * HEADER_SEARCH_ROWS || row > ROWS_IN_A_SPREADSHEET + 1) throw tooManyRows();
  }
  return { rows, add };
}

function scoreOfHeader(firstRows) {
  const { rows, add } = rowCollector();
  for (const cells of firstRows) add({ cells });
  const { known = 0, cells = [] } = findHeader(rows) ?? {};
  return known * 1000 + cells.length;
}

async function readDelimited(bytes) {
  const { rows, add } = rowCollector();
  let separator;
  try {
    for await (const batch of rowBatches([bytes], { scoreOf: scoreOfHeader })) {
      batch.rows.forEach(add);
      separator = batch.separator;
    }
  } catch (error) {
    if (!(error instanceof UnreadableText)) throw error;
    throw error.row ? invalidField("file", `${error.message} Remove it, or save the list as .xlsx.`) : unreadable();
  }
  return { rows, separator, otherSheets: [] };
}

function textOfCell(value) {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? "";
  // A spreadsheet shows 15 digits. Any beyond those are the noise of binary fractions, or were never typed.
  if (typeof value !== "number") return String(value ?? "");
  return Math.abs(value) < 1e15 ? String(Number(value.toPrecision(15))) : value.toExponential();
}

async function readWorkbook(bytes) {
  const { sheetsOf } = await import("./workbook.js");
  const sheets = (await sheetsOf(bytes)).map(({ sheet, data }) => {
    const headerRows = data.slice(0, 10 * HEADER_SEARCH_ROWS).map((values) => ({ cells: values.map(textOfCell) }));
    return { name: sheet, data, listsItems: findHeader(headerRows)?.known > 1 };
  });
  const chosen = sheets.find(({ listsItems }) => listsItems) ?? sheets.find(({ data }) => data.length);
  const { rows, add } = rowCollector();
  chosen?.data.forEach((values, at) => add({ row: at + 1, cells: values.map(textOfCell), values }));
  return { rows, otherSheets: sheets.filter((sheet) => sheet.listsItems && sheet !== chosen).map(({ name }) => name) };
}

/**
 * A CSV file or a workbook as `{rows, separator?, otherSheets}`. A row is `{row, cells, values?}`: its number, its
 * text, and in a workbook its typed values. `otherSheets` names further sheets that list items.
 */
export const readTable = async (bytes) =>
  bytes.toString("latin1", 0, 4) === "PK\x03\x04" ? readWorkbook(bytes) : readDelimited(bytes);
