import { comparable } from "#domain/text.js";
import { unitCodeOf } from "#domain/units.js";

/** Items are alike when their number, name, unit and bin are. An imported item's id is made from this. */
export const likenessOf = ({ niin, partNumber, location }, { nomenclature, unitOfIssue }) =>
  [niin ?? "", partNumber ?? "", nomenclature, unitCodeOf(unitOfIssue), location ?? ""].map(comparable).join("\n");

/** Text without its spaces and punctuation, except a point or a slash inside a number: `1/2` is not `12`. */
const bare = (text) => comparable(text ?? "").replace(/(?<!\d)[./]|[./](?!\d)|[^\p{L}\d./#+]/gu, "");

/** A code as it comes back from a spreadsheet, which drops a number's leading zeros and trailing decimal zeros. */
export const codeKeyOf = (code) =>
  bare(/^\d{1,15}([.,]\d+)?$/.test(code) ? String(Number(code.replace(",", "."))) : code);

const wordsOf = (name) => (comparable(name).match(/[\p{L}\d./#+]+/gu) ?? []).sort().join(" ");

/** What is compared to tell whether a row and an item are the same. An unknown value is empty. */
class Traits {
  #nomenclature;
  #words;

  constructor({ niin, partNumber, unitOfIssue, location }, nomenclature) {
    this.#nomenclature = nomenclature;
    this.niin = niin ?? "";
    this.part = partNumber ? codeKeyOf(partNumber) : "";
    this.name = bare(nomenclature);
    this.unit = unitOfIssue ? unitCodeOf(unitOfIssue) : "";
    this.bin = location ? codeKeyOf(location) : "";
  }

  /** The name's words in order of spelling. Few comparisons need them. */
  get words() {
    return (this.#words ??= wordsOf(this.#nomenclature));
  }
}

export const traitsOf = (fields, nomenclature) => new Traits(fields, nomenclature);

const shares = (a, b, trait) => !!a[trait] && a[trait] === b[trait];
const differs = (a, b, trait) => !!a[trait] && !!b[trait] && a[trait] !== b[trait];

/** Whether two have the same number, or the same name and no numbers that tell them apart. */
export function isSameKind(a, b) {
  if (a.niin && b.niin) return a.niin === b.niin;
  if (a.part && b.part) return a.part === b.part;
  return a.name === b.name || a.words === b.words;
}

/** Up to this many differences, a row and an item of the same kind are the same item. With more, they possibly are. */
export const MAX_SURE_DIFFERENCES = 1;

/** Counts the ways in which two differ. A difference that leaves real doubt counts twice. */
export function differencesBetween(a, b) {
  const isNumbered = shares(a, b, "niin") || shares(a, b, "part");
  const isNumberedOnOneSide = !isNumbered && !!(a.niin || a.part || b.niin || b.part);
  // Different makers use the same part numbers, so a part number alone does not vouch for another name.
  const vouchesForName = shares(a, b, "niin") || (isNumbered && shares(a, b, "bin"));
  return (
    isNumberedOnOneSide +
    (differs(a, b, "name") ? (vouchesForName ? 1 : 2) : 0) +
    differs(a, b, "part") +
    differs(a, b, "bin") +
    2 * differs(a, b, "niin") +
    2 * differs(a, b, "unit")
  );
}
