import { isSerialized } from "@benchstock/domain/items.js";
import { searchTextOfItem } from "@benchstock/domain/search.js";

export const toListing = (row) => ({ row, text: searchTextOfItem(row), hasSerials: isSerialized(row) });

export const inListOrder = (a, b) => (a.text === b.text ? (a.row.id < b.row.id ? -1 : 1) : a.text < b.text ? -1 : 1);

/** Each item with the text that it is searched and ordered by. */
export function createListings() {
  const byId = new Map();
  const list = [];
  let isSorted = true;

  return {
    put(row) {
      const relisted = toListing(row);
      const listing = byId.get(row.id);
      isSorted &&= listing?.text === relisted.text;
      if (listing) return void Object.assign(listing, relisted);
      list.push(relisted);
      byId.set(row.id, relisted);
    },
    of: (itemId) => byId.get(itemId),
    /** Moving stock does not disturb the order. */
    inOrder() {
      if (!isSorted) list.sort(inListOrder);
      isSorted = true;
      return list;
    },
  };
}
