import * as v from "valibot";

// Control characters and broken surrogate pairs are stored differently by each database engine.
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

/** Trimmed text of a bounded length, which may be empty. */
export const text = (maxLength, missing = "Enter text.") =>
  v.pipe(
    v.string(missing),
    v.trim(),
    v.maxLength(maxLength, `Use at most ${maxLength} characters.`),
    v.check((value) => !UNSTORABLE.test(value), "Remove the control characters."),
  );

export const requiredText = (maxLength, missing) => v.pipe(text(maxLength, missing), v.nonEmpty(missing));

/** Text that may be left out; empty text becomes null. */
export const optionalText = (maxLength) =>
  v.nullish(
    v.pipe(
      text(maxLength),
      v.transform((value) => value || null),
    ),
  );

export const idSchema = v.pipe(v.string("Give an id."), v.uuid("This is not an id."), v.toLowerCase());

const END_OF_YEAR_9999 = 253_402_300_799_999;

export const timeSchema = v.pipe(
  v.string("Give a time."),
  v.regex(/^\d{4}-\d\d-\d\d(T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d))?$/, "Give an ISO 8601 time."),
  v.transform(Date.parse),
  v.number("Give a real date and time."),
  // Within these bounds, times compare as text.
  v.transform((milliseconds) => new Date(Math.min(Math.max(milliseconds, 0), END_OF_YEAR_9999)).toISOString()),
);

// Most text has none of this, and every item is folded when the app starts.
const NEEDS_FOLDING = /[^ -_a-~]|--| {2}/;
// Only Latin, Greek and Cyrillic letters lose their marks: in other scripts a mark makes another letter.
const ACCENTED = /[\u00c0-\u052f\u1e00-\u1fff]/g;
const PLAIN_FORMS = [
  [/[\u0300-\u036f]|[\u00ad\u200b\u200e\u200f\u2060]/g, ""],
  [/[`\u00b4\u02b9\u02bb\u02bc\u2018-\u201b\u2032]/g, "'"],
  [/[\u00ab\u00bb\u02ba\u201c-\u201f\u2033]/g, '"'],
  [/[\u2010-\u2015\u2212]/g, "-"],
];
const PLAIN_LETTERS = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ı: "i", ς: "σ" };

const withPlainCharacters = (lowerCase) =>
  PLAIN_FORMS.reduce(
    (written, [styled, plain]) => written.replace(styled, plain),
    lowerCase.replace(ACCENTED, (letter) =>
      letter.normalize("NFD").replace(/./, (base) => PLAIN_LETTERS[base] ?? base),
    ),
  );

/**
 * How people, serial numbers and names are compared: without regard to case, spacing, accents, or the style of
 * quotation marks and dashes. An iPhone types a long dash for two hyphens. The result is at most twice as long.
 */
export function comparable(value) {
  const lowerCase = value.toLowerCase();
  if (!NEEDS_FOLDING.test(lowerCase)) return lowerCase.trim();
  return withPlainCharacters(lowerCase).replace(/--+/g, "-").replace(/\s+/g, " ").trim();
}
