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

/** How people, serial numbers and names are compared: without regard to case or spacing. */
export const comparable = (value) => value.trim().replace(/\s+/g, " ").toLowerCase();
