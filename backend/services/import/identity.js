import { comparable } from "#domain/text.js";
import { unitCodeOf } from "#domain/units.js";

export const MOST_COMPARED = 50;
export const IDENTIFYING = ["niin", "partNumber", "nomenclature", "location", "dueOn"];

/** Rows and items are alike when their number, name, unit and bin are. An imported item's id is made from this. */
export const likenessOf = ({ niin, partNumber, location }, { nomenclature, unitOfIssue }) =>
  [niin ?? "", partNumber ?? "", nomenclature, unitCodeOf(unitOfIssue), location ?? ""].map(comparable).join("\n");

/** Text without its spaces and punctuation, except a point or a slash inside a number: `1/2` is not `12`. */
export const bare = (text) => comparable(text ?? "").replace(/(?<!\d)[./]|[./](?!\d)|[^\p{L}\d./#+]/gu, "");

/** A code as it comes back from a spreadsheet, which drops a number's leading zeros and trailing decimal zeros. */
export const codeKeyOf = (code) =>
  bare(/^\d{1,15}([.,]\d+)?$/.test(code) ? String(Number(code.replace(",", "."))) : code);

/** A name in any order of its words: `WASHER,FLAT` is `Flat washer`. */
export const wordsOf = (name) => comparable(name).split(/[ ,]+/).map(bare).sort().join("");

/** What a thing is, wherever in its section it lies: its stock number, or else its part number and name. */
export const identityOf = ({ sectionId, niin, partNumber, nomenclature }) =>
  `${sectionId}\n${niin || `${codeKeyOf(partNumber)}\n${bare(nomenclature)}`}`;

/** Whether two have the same number, or the same name and no numbers that tell them apart. */
export function isSameKind(a, b) {
  if (a.niin && b.niin) return a.niin === b.niin;
  if (a.partNumber && b.partNumber) return codeKeyOf(a.partNumber) === codeKeyOf(b.partNumber);
  return bare(a.nomenclature) === bare(b.nomenclature) || wordsOf(a.nomenclature) === wordsOf(b.nomenclature);
}
