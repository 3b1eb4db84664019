import { niinOf } from "#domain/stockNumber.js";
import { unitCodeOf } from "#domain/units.js";

const MAX_NAME = 200;
const MONTHS = "JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC".split(" ");

/** A spreadsheet takes a code for a number: it drops leading zeros, and may add grouping or an empty fraction. */
const digitsOf = (cell) => cell.replace(/[.,]0{1,2}$|[\s,.](?=\d{3})/g, "");

function readNiin(cell) {
  const digits = digitsOf(cell);
  return /^\d{1,9}$/.test(digits) ? digits.padStart(9, "0") : niinOf(cell);
}

const isUnit = (code) => /^[A-Z\d]{2}$/.test(code);
const readUnit = (cell) => (isUnit(cell) ? cell : unitCodeOf(cell));

function readRecord(number, supplyClass, name, unit = "") {
  const [niin, fsc, unitOfIssue] = [readNiin(number), digitsOf(supplyClass), unit && readUnit(unit)];
  const nomenclature = name
    .slice(0, MAX_NAME)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, " ")
    .trim();
  const isReadable = niin && nomenclature && /^(\d{4})?$/.test(fsc) && (!unit || isUnit(unitOfIssue));
  return isReadable ? { niin, fsc: fsc || null, nomenclature, unitOfIssue } : null;
}

/** `02-JUL-2026` becomes 20260702. Any other date counts as the oldest. */
function readDate(cell) {
  const [, day, month, year] = cell.toUpperCase().match(/^(\d\d?)-([A-Z]{3})-(\d{4})$/) ?? [];
  return day ? Number(year) * 10_000 + (MONTHS.indexOf(month) + 1) * 100 + Number(day) : 0;
}

function readUnitRow(number, unit, date) {
  const row = { niin: readNiin(number), unitOfIssue: readUnit(unit), effective: readDate(date) };
  return row.niin && isUnit(row.unitOfIssue) ? row : null;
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
