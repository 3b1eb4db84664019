import { IMPORT_TITLES } from "#domain/importing.js";
import { isKnownUnit, unitCodeOf } from "#domain/units.js";
import { isStockNumber, isNothing, mayBeStockNumber, quoted, splitUnit, unmarked } from "./cells.js";
import { isDate } from "./dates.js";
import { MAX_COLUMNS, namesItems } from "./header.js";
import { meaningsOf, wordsOfHeading } from "./headings.js";
import { guessStatus, knownCategory, knownStatus, yesOrNo } from "./words.js";

const SAMPLE_ROWS = 2000;

const most = (test) => (values) => values.filter(test).length * 2 > values.length;
const some = (test) => (values) => values.some(test);
const always = () => true;
const isAmount = (value) => /^[\d.,\s']+$/.test(splitUnit(value).number);
const isWords = (value) =>
  /\p{L}{2}/u.test(value) && (/\s/.test(value) || !/^[\p{L}\d]*[-_./]?\d[\w./-]*$/u.test(value));
const isYesOrNo = (value) => yesOrNo(value) !== undefined;
const isLineNumbers = (values) => values.every((value, at) => Number(value) === at + 1);
const isCodes = (values) => !isLineNumbers(values) && !values.every(isYesOrNo);
const isNames = most((value) => /\p{L}{2}/u.test(value) && !isYesOrNo(value) && !isDate(value));

/** Whether a column's values fit a field: first under a plain heading, then under a vague one. */
const FITS = {
  niin: [some(mayBeStockNumber), most(isStockNumber)],
  fsc: [some((value) => /^\d{4}\b/.test(value)), most((value) => /^\d{4}$/.test(value))],
  partNumber: [always, (values) => isCodes(values) && most((value) => /\d/.test(value))(values)],
  nomenclature: [some((value) => /\p{L}/u.test(value)), most(isWords)],
  nameDetail: [always, (values) => isCodes(values) && values.every((value) => value.length <= 60)],
  unitOfIssue: [some((value) => /^\p{L}[\p{L} ./]{0,11}$/u.test(value) || isKnownUnit(value)), most(isKnownUnit)],
  quantity: [some(isAmount), most((value) => isAmount(value) && !/^\d{9}/.test(value))],
  minLevel: [some(isAmount), most(isAmount)],
  stockTo: [some(isAmount), most(isAmount)],
  category: [always, most(knownCategory)],
  serialNumber: [isCodes, isCodes],
  serialStatus: [always, most((value) => knownStatus(value) || guessStatus(value) || isYesOrNo(value))],
  dueOn: [some(isDate), most(isDate)],
  dueBack: [some(isDate), most(isDate)],
  holder: [isCodes, isNames],
};

function fits(values, { field, isPlain }) {
  if (!values.length) return !!isPlain || field === "quantity";
  return FITS[field]?.[isPlain ? 0 : 1](values) ?? true;
}

/** Columns that no heading explains, whose values can be only one thing. */
const BY_VALUES_ALONE = {
  niin: (values) => values.every((value) => /^\d{4}-\d\d-\d{3}-\d{4}$/.test(value)),
  unitOfIssue: (values) => values.every(isKnownUnit) && values.some((value) => unitCodeOf(value) === "EA"),
};

function offersOf(column) {
  const offers = column.meanings.filter((meaning) => fits(column.values, meaning));
  for (const [field, test] of column.meanings.length ? [] : Object.entries(BY_VALUES_ALONE)) {
    if (column.values.length && test(column.values)) offers.push({ field, rank: 1000 });
  }
  return offers.map((meaning) => ({ ...meaning, column }));
}

const letterOf = (index) =>
  (index < 26 ? "" : letterOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
export const nameOfColumn = ({ heading, index }) => `${heading && `${quoted(heading)} in `}column ${letterOf(index)}`;

/** Whether a second column of words tells apart rows whose names are the same. */
function tellsApart(rows, nameAt, index) {
  const distinct = (textOf) => new Set(rows.map(({ cells }) => textOf(cells))).size;
  return distinct((cells) => `${cells[nameAt]}\n${cells[index]}`) > distinct((cells) => cells[nameAt]);
}

function assign(columns, rows) {
  const indexes = {};
  const offers = columns.flatMap(offersOf);
  const sparseness = ({ column }) => (column.values.length * 2 < rows.length) + !column.values.length;
  const isFallback = ({ field, column }) => field !== offers.find((offer) => offer.column === column).field;
  const order = (a, b) => isFallback(a) - isFallback(b) || sparseness(a) - sparseness(b) || a.rank - b.rank;
  for (const { field, column } of offers.toSorted(order)) {
    if (field in indexes || column.field) continue;
    const isSecondName = field === "nameDetail" && column.meanings.length > 1;
    if (isSecondName && !tellsApart(rows, indexes.nomenclature, column.index)) continue;
    indexes[field] = column.index;
    column.field = field;
  }
  return indexes;
}

/** Where no column fits a field that the list needs, one that is headed so is believed after all. */
function assignLastResorts(columns, indexes) {
  function take(field, column) {
    if (!column) return;
    delete indexes[column.field];
    indexes[field] = column.index;
    column.field = field;
  }
  const headed = (wanted) => columns.filter(({ meanings: [first] }) => first?.field === wanted);
  // Names such as M4 look like part numbers.
  const hasLetters = ({ values }) => FITS.nomenclature[0](values);
  if (!Object.keys(indexes).some(namesItems)) take("nomenclature", headed("nomenclature").find(hasLetters));
  // Reporting each unreadable quantity is safer than starting every item at 0.
  if (!("quantity" in indexes))
    take(
      "quantity",
      headed("quantity").find(({ meanings }) => meanings[0].isPlain),
    );
}

/** A plain "Due" that is filled only beside a borrower is the loan's date, and not the item's. */
function moveLoanDate(indexes, header, rows) {
  const { dueOn, holder } = indexes;
  const heading = wordsOfHeading(header.cells[dueOn] ?? "");
  const isBesideHolder = rows.every(({ cells }) => !cells[dueOn] || cells[holder]);
  if (!/^(date )?due( date)?$/.test(heading) || holder === undefined || "dueBack" in indexes || !isBesideHolder) return;
  indexes.dueBack = dueOn;
  delete indexes.dueOn;
}

function doubtAbout(column, columns) {
  const { meanings, values, field } = column;
  if (!meanings.length || !values.length || (field && (field === meanings[0].field || !meanings[0].isPlain))) return;
  const title = (name) => `“${IMPORT_TITLES[name]}”`;
  const wanted = offersOf(column)[0]?.field;
  const rival = wanted && wanted !== field && columns.find((other) => other.field === wanted);
  const outcome = field ? `is read as ${title(field)}` : "is left out";
  if (rival) {
    const both = `${nameOfColumn(rival)} and ${nameOfColumn(column)}`;
    return `Two columns could be ${title(wanted)}: ${both}. The first is used, and the second ${outcome}.`;
  }
  if (wanted && !field) return `${nameOfColumn(column)} ${outcome}.`;
  if (!field && meanings[0].field === "serialStatus" && most(isAmount)(values)) {
    const advice = "Give what is out or broken a row of its own, with a status.";
    return `${nameOfColumn(column)} is left out, and is not taken off the quantity on hand. ${advice}`;
  }
  if (!field && isLineNumbers(values)) return `${nameOfColumn(column)} seems to number the lines, and is left out.`;
  const example = quoted(values[0]);
  return `The values of ${nameOfColumn(column)}, such as ${example}, do not fit ${title(meanings[0].field)}, so it ${outcome}.`;
}

/** Each field's column in `indexes`, by the headings that the values bear out, and `doubts` to tell the person. */
export function matchColumns(header, rowsBelow) {
  const isData = ({ cells }) => cells.filter(Boolean).length > 1 || header.width === 1;
  const rows = rowsBelow.slice(0, SAMPLE_ROWS).filter(isData);
  const isExport = header.cells.includes(IMPORT_TITLES.exportId);
  const columns = header.cells.map((heading, index) => {
    const values = rows.map(({ cells }) => unmarked(cells[index] ?? "")).filter((cell) => cell && cell !== heading);
    // Our own export's headings need no proof.
    const isOwn = isExport && meaningsOf(heading)[0]?.isPlain;
    return {
      index,
      heading,
      meanings: meaningsOf(heading),
      values: isOwn ? [] : values.filter((cell) => !isNothing(cell)),
    };
  });
  const indexes = assign(columns, rows);
  assignLastResorts(columns, indexes);
  const doubts = columns.map((column) => doubtAbout(column, columns)).filter(Boolean);
  moveLoanDate(indexes, header, rows);
  return { indexes, doubts };
}

/** The header's columns as the answer lists them: those with a heading, a field or any value. */
export function describeColumns(header, indexes, rowsBelow) {
  const fieldAt = new Map(Object.entries(indexes).map(([field, index]) => [index, field]));
  const width = rowsBelow.reduce((widest, { cells }) => Math.max(widest, cells.length), header.cells.length);
  return Array.from({ length: Math.min(width, MAX_COLUMNS) }, (_, index) => ({
    index,
    heading: header.cells[index] ?? "",
    field: fieldAt.get(index) ?? null,
  })).filter(({ index, heading, field }) => heading || field || rowsBelow.some(({ cells }) => cells[index]));
}
