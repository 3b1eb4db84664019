import { readCaption } from "./barcodes.js";
import { BEFORE_NOTES } from "./search.js";
import { holdsEach, NO_MATCH, RANKS, termsOf } from "./searchQuery.js";

// A number that is nearly right is another part, so only words are forgiven a slip.
const WORD = /^[a-z]{4,30}$/;
const MIN_STEM = 3;
const MIN_SLIPPED = 4;
// A shorter word with a slip in it is the start of too many others.
const MIN_UNFINISHED = 6;

/** The word, and what may be its singular: wrenches, batteries, knives. */
function formsOf(word) {
  const singulars = [
    word.replace(/s$/, ""),
    word.replace(/(s|x|z|ch|sh|o)es$/, "$1"),
    word.replace(/ies$/, "y"),
    word.replace(/ves$/, "f"),
  ];
  return [...new Set([word, ...singulars])].filter((form) => form.length >= MIN_STEM);
}

/** Patterns for a word with one letter left out, added or wrong, or with two swapped. */
const slipsOf = (word) =>
  [...word].flatMap((letter, at) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    return [
      `${before}[a-z ]${letter}${after}`,
      `${before}[a-z]?${after}`,
      before + after.slice(0, 1) + letter + after.slice(1),
    ];
  });

const patternOf = (form) =>
  form.length < MIN_SLIPPED
    ? `${form}\\b`
    : `(?:${slipsOf(form).join("|")})${form.length < MIN_UNFINISHED ? "(?:e?s)?\\b" : ""}`;

/** One slip leaves whole either what is before the middle letter or what is after it. */
function halvesOf(form) {
  const middle = form.length >> 1;
  return [form.slice(0, middle), form.slice(middle + 1)];
}

/** For when `exactSearch` finds nothing: each word may be a plural, or have one slip. Null when there is no word. */
export function nearSearch(typed) {
  const terms = termsOf(readCaption(typed).number);
  const words = terms.filter(([word]) => WORD.test(word)).map(([word]) => formsOf(word));
  if (!words.length) return null;
  const others = terms.filter(([word]) => !WORD.test(word));
  const patterns = words.map((forms) => new RegExp(`${forms[0]}|\\b(?:${forms.map(patternOf).join("|")})`));
  const clues = [...others, ...words.map((forms) => forms.flatMap(halvesOf))];
  const holdsWords = (text) => patterns.every((pattern) => pattern.test(text));

  function rank(text) {
    if (!holdsEach(text, clues) || !holdsWords(text)) return NO_MATCH;
    const [fields] = text.split(BEFORE_NOTES);
    if (!holdsWords(fields)) return RANKS.inNotes;
    // A plural is a likelier guess than a slip: "bolts" means BOLT before BELT.
    return holdsEach(fields, words) ? RANKS.startOfWords : RANKS.insideWords;
  }
  return { clues, rank };
}
