import { readCaption } from "./barcodes.js";
import { foldForSearch, wordsOf } from "./search.js";
import { stockNumberSoFar } from "./stockNumber.js";
import { unitCodeOf } from "./units.js";

export const CATALOG_PAGE = 1000;
export const MAX_SUGGESTIONS = 20;
/** Past this many records, devices hold only the supply classes that the operator lists. */
export const WHOLE_CATALOG_LIMIT = 500_000;

const MIN_TYPED = 3;

export const searchTextOfName = foldForSearch;

/** What typed text asks of the catalog: `{prefix}` of a NIIN, `{terms}` that a name must hold, or null while it is too short. */
export function catalogQuery(typed) {
  const { number } = readCaption(typed);
  const prefix = stockNumberSoFar(number)?.digits;
  if (prefix !== undefined) return prefix.length >= MIN_TYPED ? { prefix } : null;
  const terms = wordsOf(typed);
  return terms.join("").length >= MIN_TYPED ? { terms } : null;
}

/** How the likeliest names start, best first: "o ring" is O-RING or O RING before it is part of SOLDERING IRON. */
export const likelyStartsOf = (terms) => [...new Set([terms.join(" "), terms.join("")])];

export const nameMatches = (searchText, terms) => terms.every((term) => searchText.includes(term));

export const recordMatches = ({ niin, nomenclature }, { prefix, terms }) =>
  prefix ? niin.startsWith(prefix) : nameMatches(searchTextOfName(nomenclature), terms);

/** One list of suggestions from several. A NIIN keeps its first place, and has another for each other unit. */
export function mergeSuggestions(...lists) {
  const kept = [];
  const isRepeat = ({ niin, unitOfIssue }) =>
    kept.some(
      (other) => other.niin === niin && (!unitOfIssue || unitCodeOf(other.unitOfIssue) === unitCodeOf(unitOfIssue)),
    );
  for (const record of lists.flat()) if (kept.length < MAX_SUGGESTIONS && !isRepeat(record)) kept.push(record);
  return kept;
}
