import { invalidField } from "#domain/errors.js";
import { CATEGORIES } from "#domain/items.js";
import { isNothing, quoted, readNumber, splitUnit } from "./cells.js";
import { dateOrderOf, readingsOfDate } from "./dates.js";
import { meaningsOf, wordsOfHeading } from "./headings.js";
import { DATE_FIELDS, NUMBER_FIELDS } from "./itemRows.js";
import { decimalMarkOf } from "./numbers.js";
import {
  guessCategory,
  guessDueReason,
  guessStatus,
  knownCategory,
  knownStatus,
  STATUSES,
  statusOfCondition,
  statusOfYesOrNo,
  yesOrNo,
} from "./words.js";

function numberReader({ rows, indexes, separator }) {
  const isValue = ({ values }, field) => typeof values?.[indexes[field]] === "number";
  const typedIn = (source) => NUMBER_FIELDS.filter((field) => source.written[field] && !isValue(source, field));
  const typed = rows.flatMap((source) => typedIn(source).map((field) => splitUnit(source.written[field]).number));
  const mark = decimalMarkOf(typed, separator);
  return (source, field, written, isExport) =>
    readNumber(field, written, isValue(source, field) ? "." : (mark ?? (isExport && ".")));
}

function dayReader({ rows, indexes }, questions, warn) {
  const fields = DATE_FIELDS.filter((field) => field in indexes);
  const shownOrder = dateOrderOf(fields.flatMap((field) => rows.map(({ written }) => written[field])));

  function orderOf(row, example, readings) {
    const usual = example.includes(".") ? "dayFirst" : "monthFirst";
    const question = () => ({ options: ["monthFirst", "dayFirst"], usual, example, readings });
    return shownOrder ?? questions.settle("dateOrder", null, row, question).answer;
  }

  return (row, cells, field) => {
    const written = cells[field];
    if (!written) return undefined;
    const { day, isWholeMonth, ...readings } = readingsOfDate(written);
    const { monthFirst, dayFirst } = readings;
    if (isWholeMonth && day) warn(row, field, `${quoted(written)} names no day, so it is taken as ${day}.`);
    if (monthFirst && dayFirst && monthFirst !== dayFirst) return readings[orderOf(row, written, readings)];
    if (day ?? monthFirst ?? dayFirst) return day ?? monthFirst ?? dayFirst;
    throw invalidField(field, `${quoted(written)} is not a date. Write it like 2027-03-31 or 31 Mar 2027.`);
  };
}

function statusReader({ rows, header, indexes }, questions) {
  const heading = header.cells[indexes.serialStatus] ?? "";
  const guess = (word) => (yesOrNo(word) === undefined ? guessStatus(word) : statusOfYesOrNo(yesOrNo(word), heading));
  const hasConditionCodes = rows.some(({ written }) => /^a$/i.test(written.condition));
  const ask = (kind, row, word, usual) =>
    questions.settle(kind, word, row, () => ({ options: STATUSES, usual })).answer;
  // "User" or "Assigned to" may name whoever looks after a shelf, most likely so if every row has one.
  const isHolderVague = meaningsOf(header.cells[indexes.holder] ?? "").some(({ isPlain }) => !isPlain);
  const holderQuestion = () => ({
    options: ["issued", "on_hand"],
    usual: rows.every(({ written }) => written.holder) ? "on_hand" : "issued",
  });
  const withHolder = (row) =>
    isHolderVague ? questions.settle("holder", header.cells[indexes.holder], row, holderQuestion).answer : "issued";

  function statedIn(row, { serialStatus: word, holder, quantity, serialNumber }) {
    if (!word || (isNothing(word) && !guess(word))) return holder ? withHolder(row) : "on_hand";
    const status = knownStatus(word) ?? ask("status", row, word, guess(word) ?? (holder ? "issued" : "on_hand"));
    const isOutOfStock = status === "issued" && !holder && !serialNumber && quantity === "0";
    return isOutOfStock ? "on_hand" : status;
  }

  return (row, cells, isExport) => {
    const { condition } = cells;
    const status = statedIn(row, cells);
    const byCondition =
      status === "on_hand" && !isExport && condition && statusOfCondition(condition, hasConditionCodes);
    return byCondition ? ask("condition", row, condition, byCondition) : status;
  };
}

/** Reads the cells whose meaning depends on the rest of the file, or on the person's answer to a question. */
export function meaningsIn(table, { questions, findings, usualCategory }) {
  const warn = findings.warning;
  const day = dayReader(table, questions, warn);
  const reasonInHeading = guessDueReason(wordsOfHeading(table.header.cells[table.indexes.dueOn] ?? ""));
  return {
    warn,
    day,
    number: numberReader(table),
    status: statusReader(table, questions),

    due(row, cells, dayField, reasonField) {
      const dueOn = cells[dayField] === "" ? null : day(row, cells, dayField);
      const reason = cells[reasonField];
      const dueFor = reason === "" ? null : reason && guessDueReason(reason);
      if (reason && !dueFor) {
        warn(row, reasonField, `${quoted(reason)} is not calibration, inspection or shelf life, and is left out.`);
      }
      return { dueOn, dueFor: dueFor === undefined && dueOn ? reasonInHeading : dueFor };
    },

    /** A guess is only the `usualCategory` of a new item: it never changes an item that is there. */
    category(row, { category: word }) {
      const category = word && knownCategory(word);
      if (category || !word) return { category: category || undefined };
      const question = () => ({ options: CATEGORIES, usual: guessCategory(word) ?? usualCategory });
      const { answer, isAnswered } = questions.settle("category", word, row, question);
      return isAnswered ? { category: answer } : { usualCategory: answer };
    },
  };
}
