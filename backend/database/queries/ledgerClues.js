/**
 * A clue is a token of the ledger's search index. A line that matches a search has all of that search's clues, but one
 * that has them need not match. The index stores them, so a change to their form needs a migration that empties it.
 */
import { ledgerTermsOf } from "#domain/ledgerSearch.js";

const NUMBER_OR_WORD = /\d+|\p{L}+/gu;
const DIGIT = /\d/;
// One look in the index reads one period, so it is short however long the ledger is.
const PERIOD_MS = 30 * 24 * 3600 * 1000;

export const startOfPeriod = (moment) => Math.floor(moment / PERIOD_MS) * PERIOD_MS;

const runsOf = (letters, length) => letters.slice(length - 1).map((_, at) => letters.slice(at, at + length).join(""));

const everyPart = (letters) => [...runsOf(letters, 2), ...runsOf(letters, 3)];

/** Enough parts to cover a word. Each one more would be another list for the index to read. */
const fewParts = (letters) =>
  runsOf(letters, letters.length > 2 ? 3 : 2).filter((_, at, runs) => at % 3 === 0 || at === runs.length - 1);

/** A number is found by its end, and a word by its parts. */
const cluesIn = (text, partsOf) =>
  (text.match(NUMBER_OR_WORD) ?? []).flatMap((run) => (DIGIT.test(run) ? run.slice(-4) : partsOf([...run])));

const clueOfValue = (value) => `is${value.replace(/[^a-z\d]/gi, "")}`;

/** Each organization's period has tokens of its own. Two that share a prefix by chance only cost each other time. */
const prefixOf = (orgId, moment) => `${orgId.slice(-6)}${Math.abs(startOfPeriod(moment) / PERIOD_MS)}x`;

/** The clues of one moment's lines: of their search `text`, and of the `values` that the log can be filtered by. */
export function cluesToStore(orgId, { moment, text, values }) {
  const prefix = prefixOf(orgId, moment);
  return prefix + [...cluesIn(text, everyPart), ...values.split(",").map(clueOfValue)].join(` ${prefix}`);
}

/**
 * Gives `queryAt(moment)`: what to ask the index for a filter of `GET /transactions`, in that moment's period.
 * Gives null if the filter's text has no clue, as a single letter has none.
 */
export function queriesFor(orgId, { q, item, user, section, type }) {
  const terms = ledgerTermsOf(q)
    .map((spellings) => spellings.map((spelling) => cluesIn(spelling, fewParts)))
    .filter((spellings) => spellings.every((clues) => clues.length));
  if (!terms.length) return null;
  const values = [item, user, section, type]
    .filter(Boolean)
    .map((some) => [some].flat().map((one) => [clueOfValue(one)]));
  return function queryAt(moment) {
    const allOf = (clues) => `(${clues.map((clue) => `"${prefixOf(orgId, moment)}${clue}"`).join(" AND ")})`;
    return [...terms, ...values].map((choices) => `(${choices.map(allOf).join(" OR ")})`).join(" AND ");
  };
}
