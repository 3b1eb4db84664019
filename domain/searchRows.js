import { FIELD, searchTextOfCode, searchTextOfItem } from "./search.js";
import { exactSearch, NO_MATCH } from "./searchQuery.js";

const textOfPart = (part) => (typeof part === "object" ? searchTextOfItem(part) : searchTextOfCode(part));

/**
 * The rows of a list that a search finds, by the inventory's own rule. `partsOf(row)` gives what to look in: a text, an
 * item, or a list of those.
 */
export function rowsHolding(typed, rows, partsOf) {
  const search = exactSearch(typed);
  if (!search) return rows;
  const textOf = (row) => FIELD + [partsOf(row)].flat().filter(Boolean).map(textOfPart).join(FIELD);
  return rows.filter((row) => search.rank(textOf(row)) !== NO_MATCH);
}
