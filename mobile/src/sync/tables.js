import { sortedBy } from "@benchstock/domain/order.js";
import { LISTS, RECORDS } from "@benchstock/domain/records.js";
import { createRowSets } from "@benchstock/domain/rowSet.js";
import { createListings } from "./listings.js";

const TRIMMED = Object.values(RECORDS).filter(({ keepsLatest }) => keepsLatest);
const OPEN_ONLY = Object.values(RECORDS).filter(({ keepsOpenOnly }) => keepsOpenOnly);

/** The server's rows, in memory. A row never replaces a newer one. */
export function createTables() {
  const rows = createRowSets();
  const listings = createListings();
  let liveSections;
  let revision = 0;

  const isNews = (list, row) => !(rows[list].get(row.id)?.version >= row.version);

  function put(list, row, listKey) {
    if (!isNews(list, row)) return;
    rows[list].put(row);
    if (list === "items") listings.put(row, listKey);
    if (list === "sections") liveSections = undefined;
  }

  function forgetOldest({ list, keepsLatest }) {
    if (rows[list].size < keepsLatest * 3) return;
    const newestFirst = [...rows[list].values()].sort((a, b) => b.version - a.version);
    for (const { id } of newestFirst.slice(keepsLatest * 2)) rows[list].drop(id);
  }

  const closedRows = () =>
    OPEN_ONLY.flatMap(({ list }) =>
      [...rows[list].values()].filter((row) => row.deletedAt).map(({ id }) => [list, id]),
    );

  return {
    rows,
    isNews,
    /** Rises whenever the rows may have changed. */
    revision: () => revision,
    /** Takes `{items: [...], serials: [...], ...}`, and the items' `listKeys` if they are known. */
    merge(page) {
      for (const list of LISTS) page[list]?.forEach((row, at) => put(list, row, page.listKeys?.[at]));
      TRIMMED.forEach(forgetOldest);
      revision++;
    },
    size: () => LISTS.reduce((sum, list) => sum + rows[list].size, 0),
    /** How many rows are closed, of the records that a device keeps only while they are open. */
    closedCount: () => closedRows().length,
    forgetClosed: () => closedRows().forEach(([list, id]) => rows[list].drop(id)),
    /** By name. It is the same list until a section changes. */
    liveSections: () =>
      (liveSections ??= sortedBy(
        [...rows.sections.values()].filter((section) => !section.deletedAt),
        "name",
      )),
    listingOf: listings.of,
    listings: listings.inOrder,
  };
}
