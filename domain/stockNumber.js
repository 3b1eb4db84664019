import * as v from "valibot";

const NIIN_DIGITS = 9;
const CLASS_DIGITS = 4;

/**
 * The `{fsc, digits}` of a NIIN or an NSN that may be unfinished, or null for other text. It starts with its supply
 * class when there are more than nine digits, or when a dash or a space follows the first four.
 */
export function stockNumberSoFar(written) {
  const all = written.replace(/[\s\u2010-\u2015-]/g, "");
  if (!/^\d{1,13}$/.test(all)) return null;
  const hasClass = all.length > NIIN_DIGITS || /^\s*\d{4}[\s\u2010-\u2015-]/.test(written);
  return hasClass ? { fsc: all.slice(0, CLASS_DIGITS), digits: all.slice(CLASS_DIGITS) } : { fsc: null, digits: all };
}

/** The nine digits of a NIIN or an NSN, written with or without dashes; otherwise null. */
export function niinOf(written) {
  const digits = stockNumberSoFar(written)?.digits;
  return digits?.length === NIIN_DIGITS ? digits : null;
}

/** The supply class of a whole NSN; otherwise null. */
export const fscOf = (written) => (niinOf(written) ? stockNumberSoFar(written).fsc : null);

/** The dashed form, which also keeps its zeros in a spreadsheet. */
export const formatNiin = (niin) => `${niin.slice(0, 2)}-${niin.slice(2, 5)}-${niin.slice(5)}`;

/** The whole NSN where the supply class is known, or else the NIIN, or null. */
export const formatStockNumber = ({ fsc, niin }) => (niin ? (fsc ? `${fsc}-` : "") + formatNiin(niin) : null);

/** The number that an item goes by. */
export const numberOfItem = (item) => formatStockNumber(item) ?? item.partNumber;

const NOT_A_NIIN = "A NIIN has exactly 9 digits.";

/** Empty text means that the item has no NIIN. */
export const niinSchema = v.pipe(
  v.string(NOT_A_NIIN),
  v.trim(),
  v.check((written) => written === "" || niinOf(written) !== null, NOT_A_NIIN),
  v.transform(niinOf),
);

const NOT_A_CLASS = "A supply class has exactly 4 digits.";

export const fscSchema = v.pipe(
  v.string(NOT_A_CLASS),
  v.trim(),
  v.regex(/^(\d{4})?$/, NOT_A_CLASS),
  v.transform((written) => written || null),
);
