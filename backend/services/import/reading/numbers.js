import { readingsOfQuantity } from "#domain/quantity.js";

// 1,000 or 1.000: the mark could be a decimal one or could set off thousands.
const TWO_WAYS = /^[1-9]\d{0,2}([.,])\d{3}$/;
const OTHER_MARK = { ".": ",", ",": "." };

/** The decimal mark that a number shows its writer to use, if it shows one. */
function markShownBy(written) {
  const marks = written.match(/[.,]/g);
  if (!marks || TWO_WAYS.test(written) || !readingsOfQuantity(written).length) return undefined;
  const last = marks.at(-1);
  return marks.indexOf(last) === marks.length - 1 ? last : OTHER_MARK[last];
}

/** The decimal mark of a file, from the `numbers` written in it and its separator; undefined if they don't tell. */
export function decimalMarkOf(numbers, separator) {
  const shown = new Set(numbers.map(markShownBy).filter(Boolean));
  if (shown.size) return shown.size === 1 ? [...shown][0] : undefined;
  // Spreadsheets separate with commas only where the comma is not the decimal mark.
  if (separator === ",") return ".";
  // If other cells have no decimals, 1,200 is not 1.2 padded with zeros, so its mark separates thousands.
  const [paddedThousands, decimalMark] = separator === ";" ? [/^\d+\.\d\d0$/, ","] : [/^\d+,\d\d0$/, "."];
  const has = (pattern) => numbers.some((written) => pattern.test(written));
  return has(/^\d+$/) && has(paddedThousands) ? decimalMark : undefined;
}

/** Every number that a cell can mean in a file with this decimal mark: none, one or two. */
export function readingsInFile(written, decimalMark) {
  const mark = TWO_WAYS.exec(written)?.[1];
  if (!mark) return readingsOfQuantity(written);
  const [small, large] = [".", ""].map((replacement) => Number(written.replace(mark, replacement)));
  if (!decimalMark) return [small, large];
  return [mark === decimalMark ? small : large];
}
