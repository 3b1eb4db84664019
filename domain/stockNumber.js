import * as v from "valibot";

/** The nine digits of a NIIN or an NSN, written with or without dashes; otherwise null. */
export function niinOf(written) {
  const digits = written.replace(/[\s\u2010-\u2015-]/g, "");
  return /^(\d{4})?\d{9}$/.test(digits) ? digits.slice(-9) : null;
}

/** The dashed form, which also keeps its zeros in a spreadsheet. */
export const formatNiin = (niin) => `${niin.slice(0, 2)}-${niin.slice(2, 5)}-${niin.slice(5)}`;

const NOT_A_NIIN = "A NIIN has exactly 9 digits.";

/** Empty text means that the item has no NIIN. */
export const niinSchema = v.pipe(
  v.string(NOT_A_NIIN),
  v.trim(),
  v.check((written) => written === "" || niinOf(written) !== null, NOT_A_NIIN),
  v.transform(niinOf),
);
