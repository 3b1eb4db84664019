import { comparable } from "./text.js";

const MAX_WORDS = 8;

// An item's search text has a line for each field. Folded text has none of these three characters.
export const FIELD = "\n";
export const BEFORE_NIIN = "\t";
export const BEFORE_NOTES = "\r";

// Marks inside a word go, so that 01-234-5678, A-03 and MECHANIC'S are found with or without them.
export const foldForSearch = (written) =>
  comparable(written)
    .replace(/[-']/g, "")
    .replace(/[ ,;]+/g, " ")
    .trim();

export const wordsOf = (typed) => foldForSearch(typed).split(" ", MAX_WORDS).filter(Boolean);

/** Folded text with no spaces or marks at all, since part numbers, serials and bins are written every way. */
export const bareCode = (folded) => folded.replace(/[ -/:-@[-`{-~]/g, "");

const line = (written) => (written ? foldForSearch(written) + FIELD : "");

function linesOfCode(written) {
  if (!written) return "";
  const folded = foldForSearch(written);
  const bare = bareCode(folded);
  return folded + FIELD + (bare === folded ? "" : bare + FIELD);
}

/** What a search is matched against. The server stores it, so a change to its form needs a migration. */
export const searchTextOfItem = ({ nomenclature, shopName, fsc, niin, partNumber, location, notes }) =>
  FIELD +
  line(nomenclature) +
  line(shopName) +
  (niin ? (fsc ?? "") + BEFORE_NIIN + niin + FIELD : "") +
  linesOfCode(partNumber) +
  linesOfCode(location) +
  (notes ? BEFORE_NOTES + foldForSearch(notes) : "");

/** Text that may be a name or a number. A number is also found without its marks. */
export const searchTextOfCode = (written) => (/\d/.test(written) ? linesOfCode(written) : line(written));

/** A serialized item is searched with these put before its own text. */
export const searchTextOfSerial = ({ serialNumber }) => FIELD + linesOfCode(serialNumber);
