import { isLow } from "@benchstock/domain/items.js";
import { parseSearch, searchTextOfItem, searchTextOfSerial } from "@benchstock/domain/search.js";
import { inListOrder } from "./tables.js";

const serialTexts = new WeakMap();

function textOfSerial(serial) {
  if (!serialTexts.has(serial)) serialTexts.set(serial, searchTextOfSerial(serial));
  return serialTexts.get(serial);
}

function matcherFor({ query = "", category, sectionIds, low, niin: wantedNiin }, serialsOf) {
  const { terms, niin } = parseSearch(query);
  const hasTerm = ({ row, text }, term) =>
    text.includes(term) ||
    (row.category === "serialized" && serialsOf(row.id).some((serial) => textOfSerial(serial).includes(term)));
  return (listing) => {
    const { row } = listing;
    if (row.deletedAt || (category && row.category !== category) || (low && !isLow(row))) return false;
    if ((sectionIds && !sectionIds.includes(row.sectionId)) || (wantedNiin && row.niin !== wantedNiin)) return false;
    return terms.every((term) => hasTerm(listing, term)) || (niin !== null && row.niin === niin);
  };
}

/** The live items that match, in list order, with the queue's versions merged in among the server's. */
export function findItems(tables, overlay, filter) {
  const matches = matcherFor(filter, overlay.state.serialsOf);
  const laidItems = overlay.laid.items;
  const queued = [...laidItems.values()]
    .map((row) => ({ row, text: searchTextOfItem(row) }))
    .filter(matches)
    .sort(inListOrder);
  const items = [];
  let next = 0;
  for (const listing of tables.listings()) {
    if (!matches(listing) || laidItems.has(listing.row.id)) continue;
    while (next < queued.length && inListOrder(queued[next], listing) < 0) items.push(queued[next++].row);
    items.push(listing.row);
  }
  while (next < queued.length) items.push(queued[next++].row);
  return items;
}
