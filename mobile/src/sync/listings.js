import { compareKeys, listKeyOf } from "@benchstock/domain/order.js";

export const toListing = (row) => ({ row, key: listKeyOf(row) });

export const inListOrder = (a, b) => compareKeys(a.key, b.key);

/** Whether two versions of an item have one place in the list. Moving stock does not disturb it. */
export const isListedAlike = (a, b) => a.nomenclature === b.nomenclature && a.location === b.location;

/** The items in the order of the inventory. They are keyed and sorted when the list is first asked for. */
export function createListings() {
  const byId = new Map();
  const list = [];
  let isSorted = true;

  return {
    put(row) {
      const listing = byId.get(row.id) ?? {};
      if (!listing.row) {
        list.push(listing);
        byId.set(row.id, listing);
      }
      if (!listing.row || !isListedAlike(listing.row, row)) [listing.key, isSorted] = [null, false];
      listing.row = row;
    },
    of: (itemId) => byId.get(itemId),
    inOrder() {
      if (isSorted) return list;
      for (const listing of list) listing.key ??= listKeyOf(listing.row);
      isSorted = true;
      return list.sort(inListOrder);
    },
  };
}
