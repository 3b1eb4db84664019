import { categoriesUnder, isLow, isSerialized } from "@benchstock/domain/items.js";
import { nearSearch } from "@benchstock/domain/nearSearch.js";
import { binKeyOf, sortedByKey } from "@benchstock/domain/order.js";
import { searchTextOfItem, searchTextOfSerial } from "@benchstock/domain/search.js";
import { exactSearch, NO_MATCH, RANKS } from "@benchstock/domain/searchQuery.js";
import { inListOrder, isListedAlike, toListing } from "./listings.js";
import { perRow } from "./perRow.js";

const textOfItem = perRow(searchTextOfItem);
const textOfSerial = perRow(searchTextOfSerial);
const keptBinKeyOf = perRow(binKeyOf);

function matcherFor({ category, sectionIds, low, niin }) {
  const categories = category && categoriesUnder(category);
  return (item) =>
    !item.deletedAt &&
    (!niin || item.niin === niin) &&
    (!categories || categories.includes(item.category)) &&
    (!low || isLow(item)) &&
    (!sectionIds || sectionIds.includes(item.sectionId));
}

/** In list order. A queued version takes its item's place, unless it is new or renamed. */
function itemsThat(matches, tables, overlay) {
  const standIns = new Map();
  const relisted = [];
  for (const row of overlay.laid.items.values()) {
    const listing = tables.listingOf(row.id);
    const keepsPlace = listing && isListedAlike(listing.row, row);
    if (listing) standIns.set(listing, keepsPlace ? row : null);
    if (!keepsPlace && matches(row)) relisted.push(toListing(row));
  }
  const queued = relisted.sort(inListOrder);

  const items = [];
  let next = 0;
  for (const listing of tables.listings()) {
    const standIn = standIns.size ? standIns.get(listing) : undefined;
    if (standIn === null || !matches(standIn ?? listing.row)) continue;
    while (next < queued.length && inListOrder(queued[next], listing) < 0) items.push(queued[next++].row);
    items.push(standIn ?? listing.row);
  }
  while (next < queued.length) items.push(queued[next++].row);
  return items;
}

const searchTextOf = (item, { serialsOf }) =>
  isSerialized(item) ? serialsOf(item.id).map(textOfSerial).join("") + textOfItem(item) : textOfItem(item);

function bestFirst({ items, texts }, search) {
  const byRank = Object.values(RANKS).map(() => []);
  for (let at = 0; at < texts.length; at++) {
    const rank = search.rank(texts[at]);
    if (rank !== NO_MATCH) byRank[rank].push(items[at]);
  }
  return [].concat(...byRank);
}

/**
 * Gives one view's `findItems`: the live items that match, the best for the `query` first and otherwise by name. With
 * `near`, those that nearly match. With `byBin`, in the order of their bins instead. Callers must not alter the list.
 */
export function createItemFinder(tables, overlay) {
  // From one keystroke to the next only the query changes, so what the other filters leave is kept.
  const byFilter = new Map();
  return function findItems({ query = "", near, byBin, ...filter } = {}) {
    const search = near ? nearSearch(query) : exactSearch(query);
    if (near && !search) return [];
    // A filter that is off is left out, so that the inventory and the look-up above it share one list.
    const key = JSON.stringify(Object.entries(filter).filter(([, value]) => value));
    if (!byFilter.has(key)) byFilter.set(key, { items: itemsThat(matcherFor(filter), tables, overlay) });
    const listed = byFilter.get(key);
    if (search) listed.texts ??= listed.items.map((item) => searchTextOf(item, overlay.state));
    const found = search ? bestFirst(listed, search) : listed.items;
    return byBin ? sortedByKey(found, keptBinKeyOf) : found;
  };
}
