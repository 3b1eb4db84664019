import { invalidField } from "#domain/errors.js";
import { isScientific } from "#domain/importing.js";
import { fscOf, niinOf } from "#domain/stockNumber.js";
import { isKnownUnit, unitCodeOf } from "#domain/units.js";
import { readingsInFile } from "./numbers.js";

const QUOTED_LENGTH = 40;

export const shortened = (text, length) => (text.length > length ? `${text.slice(0, length)}…` : text);
export const quoted = (written) => `“${shortened(written, QUOTED_LENGTH)}”`;

/** A cell's text without the marks that keep a spreadsheet from reading it as a number or a formula. */
export const unmarked = (cell) => cell.replace(/^="(.*)"$/, "$1").replace(/^'(?=[=+\-@]|\d[\d-]*$)/, "");

const NOTHING =
  /^[(<[]?(n[/.]?a\.?|nil|none|null|nan|nsl|nsn|cnr|unk(nown)?|tbd|blank|various|not (applicable|available|listed|serial[a-z]*)|(no|non)[ -]?(serial[a-z ]*|s\/?n|nsn)|\\N|[-–—?]+)[)>\]]?$/i;

/** The ways that people and databases write "there is none". */
export const isNothing = (written) => NOTHING.test(written);

export const isFormulaError = (written) => /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|#+)$/.test(written);

export function refuseShortened(field, written, isShortened = isScientific(written)) {
  if (!isShortened) return;
  const message = `A spreadsheet has shortened this number to ${quoted(written)}. Format the column as text and retype it.`;
  throw invalidField(field, message);
}

/** A spreadsheet takes a stock number for a number: it drops leading zeros, and may add grouping or decimals. */
function withoutNumberFormat(written) {
  const whole = written.replace(/^(\d[\d,]*)\.0{1,2}$|^(\d[\d.]*),0{1,2}$/, "$1$2");
  const digits = /^\d{1,3}([,.]\d{3})+$/.test(whole) ? whole.replace(/\D/g, "") : whole.replace(/^(NSN|NIIN)\W*/i, "");
  return /^\d{7,8}$/.test(digits) ? digits.padStart(9, "0") : digits;
}

export const isStockNumber = (written) => !!niinOf(withoutNumberFormat(written));

/** Also a shortened one, and a lettered local one such as 5120-DS-WRE-NCH1. */
export const mayBeStockNumber = (written) =>
  isStockNumber(written) || isScientific(written) || /^\d{4}-?\w\w-?\w{3}-?\w{3,5}$/.test(written);

/** `{niin, fsc?}`, or `{localNumber}` for a lettered stock number, or nothing. */
export function readStockNumber(written) {
  if (!written) return {};
  // Saving 5.31E+12 again spells it out, with zeros for the digits that were lost.
  refuseShortened("niin", written, isScientific(written) || /^\d{6}0{7}$/.test(written));
  const number = withoutNumberFormat(written);
  if (niinOf(number)) return { niin: niinOf(number), fsc: fscOf(number) ?? undefined };
  if (/\p{L}/u.test(written) && !written.startsWith("#")) return { localNumber: written };
  throw invalidField("niin", `${quoted(written)} is not a stock number. A NIIN has 9 digits and an NSN has 13.`);
}

// Beside a number these can only be units.
const SHORT_UNITS = { pc: "EA", unit: "EA", pr: "PR", pk: "PG", l: "LI", m: "MR", kg: "KG", tin: "CN" };

/** `2 boxes` is `{number: "2", unit: "BX"}`, and `x3` is `{number: "3"}`. */
export function splitUnit(written) {
  const [, number, word] = /^([\d.,][\d.,\s']{0,20}?) ?(\p{L}[\p{L} .]{0,14})$/u.exec(written) ?? [];
  const short = word?.toLowerCase().replace(/s?\.?$/, "");
  const unit = word && (isKnownUnit(word) ? unitCodeOf(word) : Object.hasOwn(SHORT_UNITS, short) && SHORT_UNITS[short]);
  if (unit) return { number, unit };
  return { number: written.replace(/^[x×] ?(?=\d+$)|(?<=\d) ?[x×]$/i, "") };
}

export function readNumber(field, written, decimalMark) {
  if (!written) return undefined;
  const [number, other] = readingsInFile(written, decimalMark);
  if (number === undefined) throw invalidField(field, `${quoted(written)} is not a number of zero or more.`);
  if (other === undefined) return number;
  const fix = `Write ${other}, or add a zero to show that they are decimals: ${written}0.`;
  throw invalidField(field, `${quoted(written)} could mean ${other} or ${number}. ${fix}`);
}
