import { readCaption } from "./barcodes.js";
import { bareCode, BEFORE_NIIN, BEFORE_NOTES, FIELD, foldForSearch, wordsOf } from "./search.js";
import { niinOf, stockNumberSoFar } from "./stockNumber.js";
import { comparable } from "./text.js";

/**
 * A search is `{clues, rank}`, the same on a device and on the server. `rank(searchText)` is one of RANKS, or NO_MATCH.
 * `clues` lets a database pass over most items: a match holds at least one string of each of its lists.
 */
export const RANKS = { wholeField: 0, startOfField: 1, startOfWords: 2, insideWords: 3, inNotes: 4 };
export const NO_MATCH = -1;

const MAX_TERMS = 8;
// Shorter ones keep their marks, since 1/2 is not 12.
const MIN_BARE_CODE = 5;
const MIN_NIIN_START = 3;
// A part number such as 1234-567 is not.
const LIKE_AN_NSN = /^\d{4}(\D+\d\d(\D|$)|\d{6})/;

const distinct = (list) => [...new Set(list.filter(Boolean))];

function spellingsOfWord(word) {
  const joined = foldForSearch(word);
  const bare = bareCode(joined);
  // O-RING also finds O RING, and 51200 the NSNs that start so.
  const spaced = foldForSearch(word.replace(/-/g, " "));
  const nsnStart = /^\d{5,9}$/.test(word) && FIELD + word.slice(0, 4) + BEFORE_NIIN + word.slice(4);
  return distinct([joined, spaced, bare.length >= MIN_BARE_CODE && bare, nsnStart]);
}

/** The start of an NSN is not looked for inside a NIIN, where it could only be a coincidence. */
function spellingsOfNsn({ fsc, digits }, written) {
  const niin = niinOf(written);
  const ofUnknownClass = digits.length >= MIN_NIIN_START && FIELD + BEFORE_NIIN + digits;
  const inOtherFields = [fsc + digits, foldForSearch(written)].flatMap((form) =>
    [FIELD, " ", BEFORE_NOTES].map((start) => start + form),
  );
  return distinct([niin && BEFORE_NIIN + niin, FIELD + fsc + BEFORE_NIIN + digits, ofUnknownClass, ...inOtherFields]);
}

/** The ways in which each thing that was typed may stand in a search text. */
export function termsOf(written) {
  const stockNumber = stockNumberSoFar(written);
  if (stockNumber?.fsc && (niinOf(written) || LIKE_AN_NSN.test(written))) return [spellingsOfNsn(stockNumber, written)];
  const words = comparable(written).split(/[ ,;]+/);
  return words
    .map(spellingsOfWord)
    .filter((spellings) => spellings.length)
    .slice(0, MAX_TERMS);
}

function phrasesOf(written) {
  const words = wordsOf(written);
  const bare = bareCode(words.join(""));
  return [words.join(" "), words.join(""), bare.length >= MIN_BARE_CODE && bare];
}

function holdsAny(text, spellings) {
  for (const spelling of spellings) if (text.includes(spelling)) return true;
  return false;
}

export function holdsEach(text, terms) {
  for (const spellings of terms) if (!holdsAny(text, spellings)) return false;
  return true;
}

/** Every word that was typed stands somewhere in the item. Null when nothing was. */
export function exactSearch(typed) {
  const { number } = readCaption(typed);
  const clues = termsOf(number);
  if (!clues.length) return null;
  const niin = niinOf(number);
  const fieldStarts = distinct([typed, number].flatMap(phrasesOf)).map((phrase) => FIELD + phrase);
  const wholeFields = [...fieldStarts, ...(niin ? [BEFORE_NIIN + niin] : [])].map((start) => start + FIELD);
  const wordStarts = clues.map((spellings) =>
    spellings.flatMap((one) => (/^\s/.test(one) ? one : [FIELD + one, BEFORE_NIIN + one, ` ${one}`])),
  );

  function rank(text) {
    if (!holdsEach(text, clues)) return NO_MATCH;
    if (holdsAny(text, wholeFields)) return RANKS.wholeField;
    if (holdsAny(text, fieldStarts)) return RANKS.startOfField;
    const notesAt = text.indexOf(BEFORE_NOTES);
    const fields = notesAt < 0 ? text : text.slice(0, notesAt);
    if (holdsEach(fields, wordStarts)) return RANKS.startOfWords;
    return notesAt < 0 || holdsEach(fields, clues) ? RANKS.insideWords : RANKS.inNotes;
  }
  return { clues, rank };
}
