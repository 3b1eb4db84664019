import { compareKeys, nameAndBinKeyOf } from "@benchstock/domain/order.js";

export const toListing = (row) => ({ row, key: nameAndBinKeyOf(row) });

/** The order of `listKeyOf`. */
export const inListOrder = (a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : compareKeys(a.row.id, b.row.id));

/** Whether two versions of an item have one place in the list. Moving stock does not disturb it. */
export const isListedAlike = (a, b) => a.nomenclature === b.nomenclature && a.location === b.location;

/** The items in the order of the inventory. They are sorted, and any missing keys made, when the list is asked for. */
export function createListings() {
  const byId = new Map();
  const list = [];
  let isSorted = true;

  return {
    put(row, key = null) {
      const listing = byId.get(row.id) ?? { row: null, key };
      if (!listing.row) {
        list.push(listing);
        byId.set(row.id, listing);
      }
      if (!listing.row || !isListedAlike(listing.row, row)) [listing.key, isSorted] = [key, false];
      listing.row = row;
    },
    of: (itemId) => byId.get(itemId),
    inOrder() {
      if (isSorted) return list;
      for (const listing of list) listing.key ??= nameAndBinKeyOf(listing.row);
      isSorted = true;
      return list.sort(inListOrder);
    },
  };
}
