import { invalidField } from "#domain/errors.js";
import { isScientific } from "#domain/importing.js";
import { CATEGORIES, SERIAL_STATUSES } from "#domain/items.js";
import { niinOf } from "#domain/stockNumber.js";
import { readingsInFile } from "./numbers.js";

const QUOTED_LENGTH = 40;
const quoted = (written) => `“${written.length > QUOTED_LENGTH ? `${written.slice(0, QUOTED_LENGTH)}…` : written}”`;

/** A cell's text without the marks that keep a spreadsheet from reading it as a number or a formula. */
export const unmarked = (cell) => cell.replace(/^="(.*)"$/, "$1").replace(/^'(?=[=+\-@]|\d[\d-]*$)/, "");

/** Empty text for the ways that people write "there is none". */
export const unlessNone = (written) => (/^(n\/?a|none|nsl|unk(nown)?|tbd|[-–—?]+)$/i.test(written) ? "" : written);

export function refuseShortened(field, written, isShortened = isScientific(written)) {
  if (!isShortened) return;
  const message = `A spreadsheet has shortened this number to ${quoted(written)}. Format the column as text and retype it.`;
  throw invalidField(field, message);
}

/** `{niin}`, or `{localNumber}` for a lettered stock number, or nothing. */
export function readStockNumber(written) {
  if (!written) return {};
  // Saving 5.31E+12 again spells it out, with zeros for the digits that were lost.
  refuseShortened("niin", written, isScientific(written) || /^\d{6}0{7}$/.test(written));
  const digits = written.replace(/^(\d+)[.,]0+$/, "$1");
  const niin = niinOf(/^\d{7,8}$/.test(digits) ? digits.padStart(9, "0") : digits);
  if (niin) return { niin };
  if (/\p{L}/u.test(written) && !written.startsWith("#")) return { localNumber: written };
  throw invalidField("niin", `${quoted(written)} is no stock number. A NIIN has 9 digits and an NSN has 13.`);
}

export function readNumber(field, written, decimalMark) {
  if (!written) return undefined;
  const [number, other] = readingsInFile(written, decimalMark);
  if (number === undefined) throw invalidField(field, `${quoted(written)} is not a number of zero or more.`);
  if (other === undefined) return number;
  const fix = `Write ${other}, or add a zero to show that they are decimals: ${written}0.`;
  throw invalidField(field, `${quoted(written)} could mean ${other} or ${number}. ${fix}`);
}

const lettersOf = (written) => written.toLowerCase().replace(/[^a-z]/g, "");

function choiceReader(field, values, synonyms) {
  const byLetters = new Map([...values.map((value) => [lettersOf(value), value]), ...Object.entries(synonyms)]);
  const choices = values.join(", ").replaceAll("_", " ");
  return (written) => {
    const value = byLetters.get(lettersOf(written));
    if (value || !written) return value;
    throw invalidField(field, `${quoted(written)} is not one of: ${choices}. Correct it, or leave this column out.`);
  };
}

export const readCategory = choiceReader("category", CATEGORIES, {
  bench: "bench_stock",
  tools: "tool",
  serialised: "serialized",
});

export const readSerialStatus = choiceReader("serialStatus", SERIAL_STATUSES, {
  serviceable: "on_hand",
  available: "on_hand",
  instock: "on_hand",
  signedout: "issued",
});
