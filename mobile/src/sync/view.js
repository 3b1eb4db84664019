import { sortedBy } from "@benchstock/domain/order.js";
import { canSeeReview } from "@benchstock/domain/permissions.js";
import { findItems } from "./itemSearch.js";
import { setAsideIds } from "./push.js";
import { isRefusedHereOnly, isUnanswered } from "./queue.js";

function once(compute) {
  let value;
  return () => (value ??= compute());
}

const newestFirst = (field) => (a, b) =>
  a[field] === b[field] ? (a.id < b.id ? 1 : -1) : a[field] < b[field] ? 1 : -1;

/**
 * What the screens show of one organization: the server's rows with the queue laid over them. A new view is made
 * after every change. A row that an unanswered change has touched has `pending: true`.
 */
export function createView({ tables, position, entries, overlay, loaded }) {
  const { laid, state, actor } = overlay;
  function allOf(table) {
    const fromServer = [...tables.rows[table].values()];
    if (!laid[table].size) return fromServer;
    return fromServer.filter((row) => !laid[table].has(row.id)).concat([...laid[table].values()]);
  }
  const setAside = setAsideIds(entries);

  return {
    /** Whether the device's storage has been read. */
    loaded,
    /** Whether a pull has ever finished, so that a missing row really is missing. */
    complete: !!position?.complete,
    /** The membership as of the last pull, with `displayName`. */
    actor,
    organization: position?.organization ?? null,
    /** Changes whenever the cache is built anew, as after a restore. */
    generation: position?.generation ?? null,
    state,
    /** Every row of a record, by the name of its list, in no order. */
    all: allOf,
    section: state.section,
    item: state.item,
    serial: state.serial,
    review: state.review,
    sections: tables.liveSections,
    /** Takes any of `{query, category, sectionIds, low, niin}`. */
    findItems: (filter = {}) => findItems(tables, overlay, filter),
    /** The live items in no order, which spares a count the sorting. */
    unsortedItems: () => allOf("items").filter((item) => !item.deletedAt),
    serials: once(() => allOf("serials")),
    serialsOf: (itemId) => sortedBy(state.serialsOf(itemId), "serialNumber"),
    /** Uploaded photos of the item and of its transactions. */
    photosOf: (itemId) => state.photosOf(itemId).filter((photo) => !photo.deletedAt),
    /** Those on this device, which are the organization's latest. */
    transactions: once(() => allOf("transactions").sort(newestFirst("occurredAt"))),
    transactionsOf: (itemId) =>
      allOf("transactions")
        .filter((transaction) => transaction.itemId === itemId)
        .sort(newestFirst("occurredAt")),
    reviews: once(() =>
      allOf("reviews")
        .filter((review) => review.state === "open" && canSeeReview(actor, review))
        .sort(newestFirst("createdAt")),
    ),
    /** Unanswered queue entries, oldest first. */
    pending: entries.filter(isUnanswered).map((entry) => ({
      ...entry,
      setAside: setAside.has(entry.change.clientId),
      expectedRefusal: overlay.expectedRefusals.get(entry.change.clientId) ?? null,
    })),
    refusedHereOnly: entries.filter(isRefusedHereOnly),
  };
}
