import { isLow, isSerialized } from "@benchstock/domain/items.js";
import { parseSearch, searchTextOfItem, searchTextOfSerial } from "@benchstock/domain/search.js";
import { inListOrder } from "./tables.js";

const serialTexts = new WeakMap();

function textOfSerial(serial) {
  if (!serialTexts.has(serial)) serialTexts.set(serial, searchTextOfSerial(serial));
  return serialTexts.get(serial);
}

function matcherFor({ query = "", category, sectionIds, low, niin: wantedNiin }, serialsOf) {
  const { terms, niin } = parseSearch(query);
  const isInASerial = (item, term) => serialsOf(item.id).some((serial) => textOfSerial(serial).includes(term));
  function hasTerms(item, text) {
    for (const term of terms)
      if (!text.includes(term) && !(isSerialized(item) && isInASerial(item, term))) return false;
    return true;
  }
  return (item, text) => {
    if (item.deletedAt || (category && item.category !== category) || (low && !isLow(item))) return false;
    if ((sectionIds && !sectionIds.includes(item.sectionId)) || (wantedNiin && item.niin !== wantedNiin)) return false;
    return hasTerms(item, text) || (niin !== null && item.niin === niin);
  };
}

const isListedAlike = (a, b) =>
  a.nomenclature === b.nomenclature && a.niin === b.niin && a.partNumber === b.partNumber && a.location === b.location;

/** The live items that match, in list order. A queued version takes its item's place, unless it is new or renamed. */
export function findItems(tables, overlay, filter) {
  const matches = matcherFor(filter, overlay.state.serialsOf);
  const standIns = new Map();
  const relisted = [];
  for (const row of overlay.laid.items.values()) {
    const listing = tables.listingOf(row.id);
    const keepsPlace = listing && isListedAlike(listing.row, row);
    if (listing) standIns.set(listing, keepsPlace ? row : null);
    if (!keepsPlace) relisted.push({ row, text: searchTextOfItem(row) });
  }
  const queued = relisted.filter(({ row, text }) => matches(row, text)).sort(inListOrder);

  const items = [];
  let next = 0;
  for (const listing of tables.listings()) {
    const standIn = standIns.size ? standIns.get(listing) : undefined;
    if (standIn === null || !matches(standIn ?? listing.row, listing.text)) continue;
    while (next < queued.length && inListOrder(queued[next], listing) < 0) items.push(queued[next++].row);
    items.push(standIn ?? listing.row);
  }
  while (next < queued.length) items.push(queued[next++].row);
  return items;
}
