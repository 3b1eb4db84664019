import { niinOf } from "#domain/stockNumber.js";

const MAX_NAME = 200;
const MONTHS = "JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC".split(" ");

/** A spreadsheet drops the leading zeros of a NIIN. */
const readNiin = (cell) => (/^\d{1,9}$/.test(cell) ? cell.padStart(9, "0") : niinOf(cell));
const readUnit = (cell) => (/^[A-Z\d]{2}$/i.test(cell) ? cell.toUpperCase() : "");

function readRecord(number, fsc, name, unit) {
  const niin = readNiin(number);
  const nomenclature = name
    .slice(0, MAX_NAME)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, " ")
    .trim();
  if (!niin || !nomenclature) return null;
  return { niin, fsc: /^\d{4}$/.test(fsc) ? fsc : null, nomenclature, unitOfIssue: readUnit(unit ?? "") };
}

/** `02-JUL-2026` becomes 20260702. Any other date counts as the oldest. */
function readDate(cell) {
  const [, day, month, year] = cell.toUpperCase().match(/^(\d\d?)-([A-Z]{3})-(\d{4})$/) ?? [];
  return day ? Number(year) * 10_000 + (MONTHS.indexOf(month) + 1) * 100 + Number(day) : 0;
}

function readUnitRow(number, unit, date) {
  const row = { niin: readNiin(number), unitOfIssue: readUnit(unit), effective: readDate(date) };
  return row.niin && row.unitOfIssue ? row : null;
}

/** In the order in which files are loaded, so that a plain file corrects PUB LOG. */
export const LAYOUTS = [
  { kind: "units", columns: ["niin", "ui", "effectivedate"], read: readUnitRow },
  { kind: "names", columns: ["niin", "fsc", "itemname"], read: readRecord },
  { kind: "plain", columns: ["niin", "fsc", "nomenclature", "unitofissue"], read: readRecord },
];

/** The `{kind, read(cells)}` that a header row names, or null. `read` gives null for a row that holds no record. */
export function layoutOf(header) {
  const titles = header.map((title) => title.toLowerCase().replace(/[^a-z]/g, ""));
  const layout = LAYOUTS.find(({ columns }) => columns.every((column) => titles.includes(column)));
  if (!layout) return null;
  const positions = layout.columns.map((column) => titles.indexOf(column));
  return { kind: layout.kind, read: (cells) => layout.read(...positions.map((at) => cells[at]?.trim() ?? "")) };
}
