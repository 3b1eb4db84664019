import { isSerialized } from "@benchstock/domain/items.js";
import { searchTextOfItem } from "@benchstock/domain/search.js";

/** Serials come before items, so that an interrupted write never leaves an item newer than its serials. */
export const TABLES = ["sections", "serials", "items", "photos", "transactions", "reviews"];

const KEPT_TRANSACTIONS = 2000;

export const toListing = (row) => ({ row, text: searchTextOfItem(row), hasSerials: isSerialized(row) });

export const inListOrder = (a, b) => (a.text === b.text ? (a.row.id < b.row.id ? -1 : 1) : a.text < b.text ? -1 : 1);

/** The server's rows, in memory. A row never replaces a newer one. */
export function createTables() {
  const rows = Object.fromEntries(TABLES.map((table) => [table, new Map()]));
  const byItem = { serials: new Map(), photos: new Map() };
  const listings = new Map();
  const list = [];
  let listIsSorted = true;
  let liveSections;
  let revision = 0;

  function relist(row) {
    const relisted = toListing(row);
    const listing = listings.get(row.id);
    listIsSorted &&= listing?.text === relisted.text;
    if (listing) return void Object.assign(listing, relisted);
    list.push(relisted);
    listings.set(row.id, relisted);
  }

  const isNews = (table, row) => !(rows[table].get(row.id)?.version >= row.version);

  function put(table, row) {
    if (!isNews(table, row)) return;
    rows[table].set(row.id, row);
    if (table === "items") relist(row);
    if (table === "sections") liveSections = undefined;
    const index = byItem[table];
    if (index) index.set(row.itemId, (index.get(row.itemId) ?? new Set()).add(row.id));
  }

  function forgetOldTransactions() {
    if (rows.transactions.size < KEPT_TRANSACTIONS * 1.5) return;
    const newestFirst = [...rows.transactions.values()].sort((a, b) => b.version - a.version);
    for (const { id } of newestFirst.slice(KEPT_TRANSACTIONS)) rows.transactions.delete(id);
  }

  return {
    rows,
    isNews,
    /** Rises whenever the rows may have changed. */
    revision: () => revision,
    /** Takes `{items: [...], serials: [...], ...}`. */
    merge(page) {
      for (const table of TABLES) for (const row of page[table] ?? []) put(table, row);
      forgetOldTransactions();
      revision++;
    },
    size: () => TABLES.reduce((sum, table) => sum + rows[table].size, 0),
    idsOfItem: (table, itemId) => byItem[table].get(itemId) ?? [],
    /** By name. It is the same list until a section changes. */
    liveSections: () =>
      (liveSections ??= [...rows.sections.values()]
        .filter((section) => !section.deletedAt)
        .sort((a, b) => a.name.localeCompare(b.name))),
    listingOf: (itemId) => listings.get(itemId),
    /** Every item's listing, in list order. Moving stock does not disturb it. */
    listings() {
      if (!listIsSorted) list.sort(inListOrder);
      listIsSorted = true;
      return list;
    },
  };
}
