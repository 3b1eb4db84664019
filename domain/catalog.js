import { parseSearch, searchTextOfItem } from "./search.js";

export const CATALOG_PAGE = 1000;
export const MAX_SUGGESTIONS = 20;
/** Past this many records, devices hold only the supply classes that the operator lists. */
export const WHOLE_CATALOG_LIMIT = 500_000;

const MIN_TYPED = 3;
const NIIN_DIGITS = 9;
const CLASS_DIGITS = 4;

export const searchTextOfName = (nomenclature) => searchTextOfItem({ nomenclature, location: "" }).trim();

/**
 * What typed text asks of the catalog: `{prefix}` of a NIIN, `{terms}` that a name must hold, or null while it is too
 * short. Digits are the start of an NSN when there are more than nine, or when a dash follows the first four.
 */
export function catalogQuery(typed) {
  const digits = typed.replace(/[\s\u2010-\u2015-]/g, "");
  if (/^\d+$/.test(digits)) {
    const isNsn = digits.length > NIIN_DIGITS || /^\s*\d{4}[\s\u2010-\u2015-]/.test(typed);
    const prefix = isNsn ? digits.slice(CLASS_DIGITS) : digits;
    return prefix.length >= MIN_TYPED && prefix.length <= NIIN_DIGITS ? { prefix } : null;
  }
  const { terms } = parseSearch(typed);
  return terms.join("").length >= MIN_TYPED ? { terms } : null;
}

export const nameMatches = (searchText, terms) => terms.every((term) => searchText.includes(term));

export const recordMatches = ({ niin, nomenclature }, { prefix, terms }) =>
  prefix ? niin.startsWith(prefix) : nameMatches(searchTextOfName(nomenclature), terms);

/** One list of suggestions from several. A NIIN keeps its first place. */
export function mergeSuggestions(...lists) {
  const byNiin = new Map();
  for (const record of lists.flat()) if (!byNiin.has(record.niin)) byNiin.set(record.niin, record);
  return [...byNiin.values()].slice(0, MAX_SUGGESTIONS);
}
