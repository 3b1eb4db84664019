import { isLow } from "@benchstock/domain/items.js";
import { parseSearch, searchTextOfSerial } from "@benchstock/domain/search.js";
import { inListOrder, toListing } from "./tables.js";

const serialTexts = new WeakMap();

function textOfSerial(serial) {
  if (!serialTexts.has(serial)) serialTexts.set(serial, searchTextOfSerial(serial));
  return serialTexts.get(serial);
}

/** A listing's text is tried first, so that a miss never has to fetch its row from memory. */
function matcherFor({ query = "", category, sectionIds, low, niin: wantedNiin }, serialsOf) {
  const { terms, niin } = parseSearch(query);
  const isInASerial = (item, term) => serialsOf(item.id).some((serial) => textOfSerial(serial).includes(term));
  function hasTerms({ row, text, hasSerials }) {
    for (const term of terms) if (!text.includes(term) && !(hasSerials && isInASerial(row, term))) return false;
    return true;
  }
  return (listing, item) => {
    if (!hasTerms(listing) && (niin === null || item.niin !== niin)) return false;
    if (item.deletedAt || (category && item.category !== category) || (low && !isLow(item))) return false;
    return (!sectionIds || sectionIds.includes(item.sectionId)) && (!wantedNiin || item.niin === wantedNiin);
  };
}

const isListedAlike = (a, b) =>
  a.nomenclature === b.nomenclature &&
  a.niin === b.niin &&
  a.partNumber === b.partNumber &&
  a.location === b.location &&
  a.category === b.category;

/** The live items that match, in list order. A queued version takes its item's place, unless it is new or renamed. */
export function findItems(tables, overlay, filter) {
  const matches = matcherFor(filter, overlay.state.serialsOf);
  const standIns = new Map();
  const relisted = [];
  for (const row of overlay.laid.items.values()) {
    const listing = tables.listingOf(row.id);
    const keepsPlace = listing && isListedAlike(listing.row, row);
    if (listing) standIns.set(listing, keepsPlace ? row : null);
    if (!keepsPlace) relisted.push(toListing(row));
  }
  const queued = relisted.filter((listing) => matches(listing, listing.row)).sort(inListOrder);

  const items = [];
  let next = 0;
  for (const listing of tables.listings()) {
    const standIn = standIns.size ? standIns.get(listing) : undefined;
    if (standIn === null || !matches(listing, standIn ?? listing.row)) continue;
    while (next < queued.length && inListOrder(queued[next], listing) < 0) items.push(queued[next++].row);
    items.push(standIn ?? listing.row);
  }
  while (next < queued.length) items.push(queued[next++].row);
  return items;
}
