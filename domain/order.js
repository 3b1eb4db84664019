import { comparable } from "./text.js";

// Sizes such as 1-1/4 and 0.375 count by their value. Other fractions, as in M83248/1, are two numbers.
const NUMBER = /(?:(\d{1,2})[- ])?\b(\d{1,2})\/(2|4|8|16|32|64)\b|(\d+)(?:\.(\d+))?/g;
const DIGIT_ZERO = 48;
const MAX_LENGTH_MARK = 9;

/** Its length, its digits and then a mark that sorts before any digit, so that 8 is before 8.5 and 10. */
function keyOfNumber(whole, decimals = "") {
  const digits = whole.replace(/^0+/, "");
  return `${String.fromCharCode(DIGIT_ZERO + Math.min(digits.length, MAX_LENGTH_MARK))}${digits}${decimals}!`;
}

const keyOfMatch = (_, units = 0, numerator, denominator, whole, decimals) =>
  whole ? keyOfNumber(whole, decimals) : keyOfNumber(...String(Number(units) + numerator / denominator).split("."));

/** Text that sorts as people expect with a plain `<`, alike on every device. A collator is slow on Hermes. */
export const sortKey = (written) =>
  comparable(written)
    .replace(NUMBER, keyOfMatch)
    .replace(/[-']/g, "")
    .replace(/[ ,;]+/g, " ");

export const compareKeys = (a, b) => (a === b ? 0 : a < b ? -1 : 1);

/** A sorted copy. Rows with the same key keep their order. */
export const sortedByKey = (rows, keyOf) =>
  rows
    .map((row) => ({ row, key: keyOf(row) }))
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({ row }) => row);

/** A copy in the order of one text field. */
export const sortedBy = (rows, field) => sortedByKey(rows, (row) => sortKey(row[field]));

/** A walk along the shelves: A-2 before A 10, and items with no bin last. */
export const binKeyOf = ({ location }) => (location ? sortKey(location).replaceAll(" ", "") : "\uffff");

/** Devices store it with their rows, so a change to its form must raise PROTOCOL, which has them pull afresh. */
export const nameAndBinKeyOf = (item) => `${sortKey(item.nomenclature)}\n${binKeyOf(item)}`;

/** The inventory's order: by name, then by bin. */
export const listKeyOf = (item) => `${nameAndBinKeyOf(item)}\n${item.id}`;
