import { invalidField } from "#domain/errors.js";
import { CATEGORIES, SERIAL_STATUSES } from "#domain/items.js";
import { groupBy, isMost } from "../lists.js";
import { isNothing, quoted, readNumber, splitUnit } from "./cells.js";
import { readingsOfDate } from "./dates.js";
import { meaningsOf, wordsOfHeading } from "./headings.js";
import { DATE_FIELDS, NUMBER_FIELDS } from "./itemRows.js";
import { decimalMarkOf } from "./numbers.js";
import * as words from "./words.js";

const NOBODY = "Unknown holder";

const isTakenAs = (what, answer) => `${what} is taken as ${answer.replaceAll("_", " ")}.`;

function numberReader({ rows, indexes, separator }) {
  const isValue = ({ values }, field) => typeof values?.[indexes[field]] === "number";
  const typedIn = (source) => NUMBER_FIELDS.filter((field) => source.written[field] && !isValue(source, field));
  const typed = rows.flatMap((source) => typedIn(source).map((field) => splitUnit(source.written[field]).number));
  const mark = decimalMarkOf(typed, separator);
  return (source, field, written, isExport) =>
    readNumber(field, written, isValue(source, field) ? "." : (mark ?? (isExport && ".")));
}

/** A date that can be read two ways follows the file's dates that can be read only one way, or is asked about. */
function dayReader({ rows }, { questions, findings }) {
  const dates = new Set(DATE_FIELDS.flatMap((field) => rows.map(({ written }) => written[field] ?? "")));
  const readingsOf = new Map([...dates].map((date) => [date, readingsOfDate(date)]));
  const shown = new Set([...readingsOf.values()].map((readings) => Object.keys(readings).join()));

  function readingOf(row, field, example, readings) {
    const options = Object.keys(readings);
    const settled = options.filter((option) => shown.has(option) && option !== "day");
    if (new Set(Object.values(readings)).size === 1 || settled.length === 1) return settled[0] ?? options[0];
    const isOrder = "dayFirst" in readings;
    const usual = isOrder && example.includes(".") ? "dayFirst" : options[0];
    const assumed = `Dates such as ${quoted(example)} can be read two ways. This one is taken as ${readings[usual]}.`;
    const question = () => ({ options, usual, example, readings, assumed, field });
    return questions.settle(isOrder ? "dateOrder" : "dateForm", isOrder ? null : options[0], row, question).answer;
  }

  return (row, cells, field) => {
    const written = cells[field];
    if (!written) return undefined;
    const readings = readingsOf.get(written) ?? readingsOfDate(written);
    const [first, second] = Object.keys(readings);
    if (!first) throw invalidField(field, `${quoted(written)} is not a date. Write it like 2027-03-31 or 31 Mar 2027.`);
    const day = readings[readingOf(row, field, written, readings)];
    if (!second && !/^day|First/.test(first)) findings.warning(row, field, isTakenAs(quoted(written), day));
    return day;
  };
}

/** Reads where a row's things are, as `{status, holder?}`. */
function statusReader({ rows, header, indexes }, { questions }) {
  const all = rows.map(({ written }) => written);
  const rowsSaying = groupBy(all, ({ serialStatus }) => serialStatus?.toLowerCase());
  const hasConditionCodes = all.some(({ condition }) => /^a$/i.test(condition));
  const [heading = "", holderHeading = ""] = [header.cells[indexes.serialStatus], header.cells[indexes.holder]];
  const isHolderPlain = meaningsOf(holderHeading).every(({ isPlain }) => isPlain);
  const isOutToNobody = ({ serialStatus = "", holder }) => !holder && words.knownStatus(serialStatus) === "issued";

  const guesses = {
    // A word that comes with holders means a loan. One that would empty most of the list means nothing of the kind.
    status(word) {
      const [guess, saying = []] = [words.statusUnder(heading, word), rowsSaying.get(word.toLowerCase())];
      if (guess === "turned_in" && saying.length * 2 > all.length) return "on_hand";
      return guess ?? (isMost(saying, ({ holder }) => holder && !isNothing(holder)) ? "issued" : "on_hand");
    },
    condition: (word) => words.statusOfCondition(word, hasConditionCodes),
    // "User" or "Assigned to" may name whoever looks after a shelf, most likely so if every row has one.
    holder: () => (all.every(({ holder }) => holder) ? "on_hand" : "issued"),
    // A property book calls all that the unit holds "Issued".
    noHolder: () => (all.length > 1 && isMost(all, isOutToNobody) ? "on_hand" : "issued"),
  };

  function ask(kind, word, row, what = `The ${kind} ${quoted(word)}`) {
    const options = /holder/i.test(kind) ? ["issued", "on_hand"] : SERIAL_STATUSES;
    const field = kind === "condition" ? kind : "serialStatus";
    const question = (usual) => ({ options, usual, field, assumed: isTakenAs(what, usual) });
    return questions.settle(kind, word, row, () => question(guesses[kind](word))).answer;
  }

  function statedIn(row, { serialStatus: word, holder, quantity, serialNumber }) {
    if (!word || (isNothing(word) && !words.guessStatus(word))) {
      if (!holder || isHolderPlain) return holder ? "issued" : "on_hand";
      return ask("holder", holderHeading, row, `A row with a name under ${quoted(holderHeading)}`);
    }
    const status = words.knownStatus(word) ?? ask("status", word, row);
    if (status !== "issued" || holder) return status;
    return !serialNumber && quantity === "0" ? "on_hand" : ask("noHolder", null, row, "A signed-out row with no name");
  }

  return (row, cells, isExport) => {
    const { condition, holder } = cells;
    const stated = statedIn(row, cells);
    const isDoubted = stated === "on_hand" && !isExport && condition && guesses.condition(condition);
    const status = isDoubted ? ask("condition", condition, row) : stated;
    return { status, holder: holder || (status === "issued" ? NOBODY : undefined) };
  };
}

/** Reads the cells whose meaning depends on the rest of the file, or on the person's answer to a question. */
export function meaningsIn(table, context) {
  const warn = context.findings.warning;
  const day = dayReader(table, context);
  const reasonInHeading = words.guessDueReason(wordsOfHeading(table.header.cells[table.indexes.dueOn] ?? ""));
  return {
    warn,
    day,
    usualCategory: context.category,
    number: numberReader(table),
    status: statusReader(table, context),

    due(row, cells, dayField, reasonField) {
      const dueOn = cells[dayField] === "" ? null : day(row, cells, dayField);
      const reason = cells[reasonField];
      const dueFor = reason === "" ? null : reason && words.guessDueReason(reason);
      if (reason && !dueFor) {
        warn(row, reasonField, `${quoted(reason)} is not calibration, inspection or shelf life, and is left out.`);
      }
      return { dueOn, dueFor: dueFor === undefined && dueOn ? reasonInHeading : dueFor };
    },

    /** A guess is only the `usualCategory` of a new item: it never changes an item that is there. */
    category(row, { category: word }) {
      const category = word && words.knownCategory(word);
      if (category || !word) return { category: category || undefined };
      const usual = words.guessCategory(word) ?? context.category ?? "bench_stock";
      const assumed = isTakenAs(`The category ${quoted(word)}`, usual);
      const question = () => ({ options: CATEGORIES, usual, assumed, field: "category" });
      const { answer, isAnswered } = context.questions.settle("category", word, row, question);
      return isAnswered ? { category: answer } : { usualCategory: answer };
    },
  };
}
