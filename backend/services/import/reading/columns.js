import { IMPORT_TITLES } from "#domain/importing.js";
import { isKnownUnit, unitCodeOf } from "#domain/units.js";
import { isMost } from "../lists.js";
import { sectionNamed } from "../sections.js";
import { isStockNumber, isNothing, mayBeStockNumber, quoted, splitUnit, unmarked } from "./cells.js";
import { isDate } from "./dates.js";
import { MAX_COLUMNS, namesItems } from "./header.js";
import { meaningsOf, wordsOfHeading } from "./headings.js";
import { guessCategory, guessStatus, knownCategory, knownStatus, yesOrNo } from "./words.js";

const SAMPLE_ROWS = 2000;
const NEVER_GIVEN_UP = [undefined, "quantity", "nomenclature", "unitOfIssue"];

const most = (test) => (values, sections) => isMost(values, (value) => test(value, sections));
const some = (test) => (values) => values.some(test);
const always = () => true;
const isAmount = (value) => /^[\d.,\s']+$/.test(splitUnit(value).number);
const isWords = (value) =>
  /\p{L}{2}/u.test(value) && (/\s/.test(value) || !/^[\p{L}\d]*[-_./]?\d[\w./-]*$/u.test(value));
const isYesOrNo = (value) => yesOrNo(value) !== undefined;
const isCodes = (values) => !values.every((value, at) => Number(value) === at + 1) && !values.every(isYesOrNo);
const isAway = (value) => (knownStatus(value) ?? guessStatus(value) ?? "on_hand") !== "on_hand";
const isStatus = (value) => knownStatus(value) || isYesOrNo(value);
const isEach = (value) => unitCodeOf(value) === "EA";
const hasLetters = some((value) => /\p{L}/u.test(value));

/** Whether a column's values fit a field: first under a plain heading, then under a vague one. */
const FITS = {
  niin: [some(mayBeStockNumber), most(isStockNumber)],
  fsc: [some((value) => /^\d{4}\b/.test(value)), most((value) => /^\d{4}$/.test(value))],
  partNumber: [always, (values) => isCodes(values) && most((value) => /\d/.test(value))(values)],
  nomenclature: [hasLetters, most(isWords)],
  nameDetail: [always, isCodes],
  unitOfIssue: [some((value) => /^\p{L}[\p{L} ./]{0,11}$/u.test(value) || isKnownUnit(value)), most(isKnownUnit)],
  quantity: [some(isAmount), most((value) => isAmount(value) && !/^\d{9}/.test(value))],
  minLevel: [some(isAmount), most(isAmount)],
  stockTo: [some(isAmount), most(isAmount)],
  category: [always, most((value) => knownCategory(value) || guessCategory(value))],
  section: [always, most((value, sections) => sectionNamed(sections, value))],
  serialNumber: [isCodes, (values) => !values.every(isYesOrNo) && new Set(values).size > 0.9 * values.length],
  serialStatus: [always, (values) => values.some(isAway) || isMost(values, isStatus)],
  dueOn: [some(isDate), most(isDate)],
  dueBack: [some(isDate), most(isDate)],
  holder: [isCodes, most((value) => /\p{L}{2}/u.test(value) && !isYesOrNo(value) && !isDate(value))],
};

/** Columns that no heading explains, whose values can be only one thing. */
const BY_VALUES_ALONE = [
  { field: "niin", rank: 1000, fits: (values) => values.every((value) => /^\d{4}-\d\d-\d{3}-\d{4}$/.test(value)) },
  { field: "unitOfIssue", rank: 1000, fits: (values) => values.every(isKnownUnit) && values.some(isEach) },
];

function offersOf(meanings, values, sections) {
  if (!values.length) return meanings.filter(({ field, isPlain }) => isPlain || field === "quantity");
  if (!meanings.length) return BY_VALUES_ALONE.filter(({ fits }) => fits(values));
  return meanings.filter(({ field, isPlain }) => FITS[field]?.[isPlain ? 0 : 1](values, sections) ?? true);
}

const valuesIn = (rows, index) =>
  rows.map(({ cells }) => unmarked(cells[index] ?? "")).filter((cell) => cell && !isNothing(cell));

const letterOf = (index) =>
  (index < 26 ? "" : letterOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
export const nameOfColumn = ({ heading, index }) => `${heading && `${quoted(heading)} in `}column ${letterOf(index)}`;

const indexesOf = (columns) =>
  Object.fromEntries(columns.filter(({ field }) => field).map(({ field, index }) => [field, index]));

/** Gives each column its `field`, the likeliest meanings first. */
function assign(columns, rows) {
  const holding = (field) => columns.find((column) => column.field === field);
  const distinct = (a, b) => new Set(rows.map(({ cells }) => `${cells[a?.index]}\n${cells[b?.index]}`)).size;
  const tellsApart = (column) => distinct(holding("nomenclature"), column) > distinct(holding("nomenclature"));
  const offers = columns.flatMap((column) => column.offers.map((offer, at) => ({ ...offer, column, at })));
  const isCounted = offers.some(({ field }) => field === "quantity");
  const sparseness = ({ column }) => (column.values.length * 2 < rows.length) + !column.values.length;
  for (const column of columns) column.field = undefined;
  offers.sort((a, b) => !b.at - !a.at || sparseness(a) - sparseness(b) || a.rank - b.rank);
  for (const { field, column, isPlain, isGuess } of offers) {
    // A second column of names is used only where it tells rows apart, and a tag only where nothing counts them.
    const isIdleName = field === "nameDetail" && column.meanings.length > 1 && !tellsApart(column);
    const isIdleTag = field === "serialNumber" && !isPlain && !isGuess && isCounted;
    if (!holding(field) && !isIdleName && !isIdleTag) column.field ??= field;
  }
  // Names such as M4 look like part numbers, and reporting each unreadable quantity is safer than starting at 0.
  const named = columns.find(({ meanings, values }) => meanings[0]?.field === "nomenclature" && hasLetters(values));
  if (named && !columns.some(({ field }) => namesItems(field))) named.field = "nomenclature";
  const counted = columns.find(({ meanings }) => meanings[0]?.field === "quantity" && meanings[0].isPlain);
  if (counted && !holding("quantity")) counted.field = "quantity";
}

/** A plain "Due" that is filled only beside what is signed out is the loan's date, and not the item's. */
function moveLoanDate(columns, rows) {
  const { dueOn, dueBack, holder, serialStatus } = indexesOf(columns);
  const isOut = (cells) => cells[holder] || knownStatus(cells[serialStatus] ?? "") === "issued";
  const isPlainDue = /^(date )?due( date)?$/.test(wordsOfHeading(columns[dueOn]?.heading ?? ""));
  const isOfLoans = rows.every(({ cells }) => !cells[dueOn] || isOut(cells));
  if (isPlainDue && isOfLoans && dueBack === undefined) columns[dueOn].field = "dueBack";
}

function doubtAbout(column, columns) {
  const { meanings, values, field, offers, isCostly } = column;
  const [meant] = meanings;
  if (!meant || !values.length || (field && !isCostly && (field === meant.field || !meant.isPlain))) return undefined;
  const title = (name) => `“${IMPORT_TITLES[name]}”`;
  const [name, outcome] = [nameOfColumn(column), field ? `is read as ${title(field)}` : "is left out"];
  const rival = columns.find((other) => other !== column && other.field && other.field === offers[0]?.field);
  if (isCostly) return `As ${title(meant.field)}, ${name} would refuse most of its rows, so it ${outcome}.`;
  if (rival) return `Two columns could be ${title(rival.field)}: ${nameOfColumn(rival)} is, and ${name} ${outcome}.`;
  if (meant.field === "serialStatus" && most(isAmount)(values)) {
    return `${name} ${outcome}, and is not taken off the quantity. Give what is out or broken a row with a status.`;
  }
  if (offers.length && !field) return `${name} ${outcome}.`;
  return `The values of ${name}, such as ${quoted(values[0])}, do not fit ${title(meant.field)}, so it ${outcome}.`;
}

/** The column whose meaning refuses most rows: of those that it fills or, if its heading is plain, of all. */
function costlyColumn(columns, trial) {
  const { rows, refused } = trial(indexesOf(columns));
  return columns.find((column) => {
    const others = indexesOf(columns.filter((other) => other !== column));
    if (!refused || NEVER_GIVEN_UP.includes(column.field) || !Object.keys(others).some(namesItems)) return false;
    const filled = column.offers[0].isPlain ? Math.max(rows.length, 2) : valuesIn(rows, column.index).length;
    return (refused - trial(others).refused) * 2 > filled;
  });
}

/**
 * Each field's column in `indexes`, by the headings that the values bear out, and `doubts` to tell the person.
 * `trial(indexes)` reads the first rows, and says how many are refused.
 */
export function matchColumns(header, rowsBelow, sections, trial) {
  const sample = rowsBelow.slice(0, SAMPLE_ROWS);
  const isData = ({ cells }) => cells.filter(Boolean).length > 1;
  const rows = sample.some(isData) ? sample.filter(isData) : sample;
  const isExport = header.cells.includes(IMPORT_TITLES.exportId);
  const columns = header.cells.map((heading, index) => {
    const meanings = meaningsOf(heading);
    // Our own export's headings need no proof.
    const values = isExport && meanings[0]?.isPlain ? [] : valuesIn(rows, index).filter((cell) => cell !== heading);
    return { index, heading, meanings, values, offers: offersOf(meanings, values, sections) };
  });
  assign(columns, rows);
  for (let costly; !isExport && (costly = costlyColumn(columns, trial)); assign(columns, rows)) {
    Object.assign(costly, { isCostly: true, offers: costly.offers.filter(({ field }) => field !== costly.field) });
  }
  const doubts = columns.map((column) => doubtAbout(column, columns)).filter(Boolean);
  moveLoanDate(columns, rows);
  return { indexes: indexesOf(columns), doubts };
}

export const holdsNumbers = (rows, index) => most(isAmount)(valuesIn(rows.slice(0, SAMPLE_ROWS), index));

/** The header's columns as the answer lists them: those with a heading, a field or any value. */
export function describeColumns(header, indexes, rowsBelow) {
  const fieldAt = new Map(Object.entries(indexes).map(([field, index]) => [index, field]));
  const width = rowsBelow.reduce((widest, { cells }) => Math.max(widest, cells.length), header.cells.length);
  const describe = (_, index) => ({ index, heading: header.cells[index] ?? "", field: fieldAt.get(index) ?? null });
  const columns = Array.from({ length: Math.min(width, MAX_COLUMNS) }, describe);
  return columns.filter(({ index, heading, field }) => heading || field || rowsBelow.some(({ cells }) => cells[index]));
}
