import { niinOf } from "./stockNumber.js";

const MAX_TERMS = 8;

// Marks inside a word go, so that 01-234-5678, A-03 and MECHANIC'S are found with or without them.
export const foldForSearch = (written) =>
  written
    .toLowerCase()
    .replace(/[-'\u2010-\u2015\u2019]/g, "")
    .replace(/[\s,;]+/g, " ");

/** What a search is matched against. It starts with the name, so it also gives the list its order. */
export const searchTextOfItem = ({ nomenclature, niin, partNumber, location }) =>
  foldForSearch(`${nomenclature} ${niin ?? ""} ${partNumber ?? ""} ${location}`);

export const searchTextOfSerial = ({ serialNumber }) => foldForSearch(serialNumber);

/** An item matches a query when every term stands in its search text or a serial's, or when it has the `niin`. */
export function parseSearch(query) {
  const folded = foldForSearch(query).trim();
  return { terms: folded ? folded.split(" ").slice(0, MAX_TERMS) : [], niin: niinOf(query) };
}
