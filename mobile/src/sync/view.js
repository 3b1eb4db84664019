import { isoTime } from "@benchstock/domain/clock.js";
import { oldestFirst } from "@benchstock/domain/custody.js";
import { sortedBy } from "@benchstock/domain/order.js";
import { canSeeReview } from "@benchstock/domain/permissions.js";
import { printedSeal } from "@benchstock/domain/seal.js";
import { withLatestRights } from "./authors.js";
import { markOf } from "./cursors.js";
import { createItemFinder } from "./itemSearch.js";
import { perRow } from "./perRow.js";
import { setAsideIds } from "./push.js";
import { isRefusedHereOnly, isUnanswered } from "./queue.js";

function once(compute) {
  let value;
  return () => (value ??= compute());
}

// It stays one object from change to change, so that rows that depend on rights are not all drawn again.
const actorAt = perRow((position) => perRow((person) => withLatestRights(person, position)));

const newestFirst = (field) => (a, b) =>
  a[field] === b[field] ? (a.id < b.id ? 1 : -1) : a[field] < b[field] ? 1 : -1;

/**
 * What the screens show of one organization: the server's rows with the queue laid over them. A new view is made
 * after every change. A row that an unanswered change has touched has `pending: true`.
 *
 * It is the view of one `person`. A shared device holds the reviews of all its clerks, and a view gives out only theirs.
 */
export function createView(parts) {
  const { tables, position, entries, overlay, loaded, isPartlyRead, clock, person, isAway } = parts;
  const { laid, state } = overlay;
  const actor = position ? actorAt(position)(person) : withLatestRights(person, position);
  const isShown = (review) => !!review && canSeeReview(actor, review);
  const othersViews = new Map();

  function everyRowOf(table) {
    const fromServer = [...tables.rows[table].values()];
    if (!laid[table].size) return fromServer;
    return fromServer.filter((row) => !laid[table].has(row.id)).concat([...laid[table].values()]);
  }
  const allOf = (table) => (table === "reviews" ? everyRowOf(table).filter(isShown) : everyRowOf(table));
  const openOf = (list) =>
    allOf(list)
      .filter(({ deletedAt }) => !deletedAt)
      .sort(oldestFirst);
  const unanswered = entries.filter(isUnanswered);
  const setAside = setAsideIds(unanswered);
  // What its author is no longer here to clear falls to whoever could have read its review.
  const isTheirsToClear = ({ author = actor, subjects }) =>
    author.userId === actor.userId || (isAway(author) && isShown({ ...subjects[0], subjects, userId: author.userId }));

  const view = {
    /** Whether the device's storage has been read. */
    loaded,
    /** Whether the kits' lists have yet to be read, as for a moment after a start. */
    isPartlyRead,
    /** Whether a pull has ever finished, so that a missing row really is missing. */
    complete: !!position?.complete,
    /** The membership as of the last pull, with `displayName`. */
    actor,
    /** The same rows as an entry's or a photo's `author` sees them. */
    seenBy(author = actor) {
      if (author.userId === actor.userId) return view;
      if (!othersViews.has(author.userId)) othersViews.set(author.userId, createView({ ...parts, person: author }));
      return othersViews.get(author.userId);
    },
    /** Whether an `author` must sign in again before their work can be sent. */
    isAway,
    organization: position?.organization ?? null,
    /** The ledger's mark at the last pull, as it is printed. */
    seal: printedSeal(markOf(position?.cursor)),
    /** Changes whenever the cache is built anew, as after a restore. */
    generation: position?.generation ?? null,
    /** `{at, error}`: the server's time at the last pull, and what this device's clock lacked of it. */
    lastSync: position?.lastSync,
    deviceNow: clock.now,
    /** The time by the server's clock, as far as this device can tell. */
    now: () => isoTime(clock.now() + (position?.lastSync?.error ?? 0)),
    state,
    /** Every row of a record, by the name of its list, in no order. */
    all: allOf,
    section: state.section,
    item: state.item,
    serial: state.serial,
    review: (id) => (isShown(state.review(id)) ? state.review(id) : undefined),
    sections: tables.liveSections,
    /** Takes any of `{query, category, sectionIds, low, niin}`. */
    findItems: createItemFinder(tables, overlay),
    /** The live items in no order, which spares a count the sorting. */
    unsortedItems: () => allOf("items").filter((item) => !item.deletedAt),
    /** The roster by name, with those who have left the unit. */
    people: once(() =>
      sortedBy(
        allOf("people").filter(({ mergedInto }) => !mergedInto),
        "name",
      ),
    ),
    /** The open loans, and the unsettled incidents, oldest first. */
    loans: once(() => openOf("loans")),
    incidents: once(() => openOf("incidents")),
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
        .filter((review) => review.state === "open")
        .sort(newestFirst("createdAt")),
    ),
    /** Unanswered queue entries, oldest first. */
    pending: unanswered.map((entry) => ({
      ...entry,
      isLeft: isAway(entry.author),
      setAside: setAside.has(entry.change.clientId),
      expectedRefusal: overlay.expectedRefusals.get(entry.change.clientId) ?? null,
    })),
    setAsideCount: setAside.size,
    leftCount: unanswered.filter(({ author }) => isAway(author)).length,
    refusedHereOnly: entries.filter(isRefusedHereOnly).filter(isTheirsToClear),
  };
  return view;
}
