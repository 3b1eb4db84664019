import { checkChange, effectOfChange } from "@benchstock/domain/changes/index.js";
import { Refusal } from "@benchstock/domain/errors.js";
import { isSerialized } from "@benchstock/domain/items.js";
import { comparable } from "@benchstock/domain/text.js";
import { isAccepted, isUnanswered } from "./queue.js";
import { TABLES } from "./tables.js";

const TABLE_OF_ROW = {
  item: "items",
  serial: "serials",
  photo: "photos",
  transaction: "transactions",
  review: "reviews",
};

/** Stands in for a review until the pull brings the server's own. */
const reviewOf = ({ change, item, outcome }, actor) => ({
  id: outcome.reviewId,
  state: "open",
  kind: change.kind,
  change,
  code: outcome.code,
  message: outcome.message,
  userId: actor.userId,
  userName: actor.displayName,
  itemId: item.id,
  nomenclature: item.nomenclature,
  sectionId: item.sectionId,
  createdAt: change.occurredAt,
});

/**
 * Lays the queue over the server's rows, counting each change exactly once. Gives the rows that differ, look-ups that
 * see through to the rest, and the refusal that each unanswered change is heading for, if any.
 */
function createOverlay(tables, actor) {
  const laid = Object.fromEntries(TABLES.map((table) => [table, new Map()]));
  const addedSerialIds = new Map();
  const expectedRefusals = new Map();

  const lookUp = (table) => (id) => laid[table].get(id) ?? tables.rows[table].get(id);
  const serialsOf = (itemId) =>
    [...tables.idsOfItem("serials", itemId), ...(addedSerialIds.get(itemId) ?? [])].map(lookUp("serials"));
  const state = {
    section: lookUp("sections"),
    item: lookUp("items"),
    serial: lookUp("serials"),
    photo: lookUp("photos"),
    review: lookUp("reviews"),
    transaction: lookUp("transactions"),
    serialsOf,
    serialNumbered: (itemId, number) =>
      serialsOf(itemId).find((serial) => comparable(serial.serialNumber) === comparable(number)),
  };

  function layRow(table, row, entry) {
    const fromServer = tables.rows[table].get(row.id);
    if (entry.outcome && fromServer?.version >= entry.outcome.version) return;
    if (table === "serials" && !state.serial(row.id)) {
      addedSerialIds.set(row.itemId, [...(addedSerialIds.get(row.itemId) ?? []), row.id]);
    }
    laid[table].set(row.id, { ...row, pending: !entry.outcome });
  }

  function layChange(entry) {
    const { change } = entry;
    const context = { state, actor, change, now: change.occurredAt };
    if (isUnanswered(entry)) {
      if (entry.refusedAs) throw new Refusal(entry.refusedAs);
      if (expectedRefusals.has(change.undoes)) throw new Refusal("issue_refused");
      checkChange(context);
    }
    for (const [name, row] of Object.entries(effectOfChange(context))) layRow(TABLE_OF_ROW[name], row, entry);
  }

  function layEntry(entry) {
    const reviewId = entry.outcome?.reviewId;
    if (reviewId && !state.review(reviewId)) laid.reviews.set(reviewId, reviewOf(entry, actor));
    if (!isUnanswered(entry) && !isAccepted(entry)) return;
    try {
      layChange(entry);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (isUnanswered(entry)) expectedRefusals.set(entry.change.clientId, error);
    }
  }

  function lay(entries) {
    entries.forEach(layEntry);
    // Between two pages of a pull, an item can be older than its serials, or than a delivery that a change drew on.
    for (const item of laid.items.values()) {
      const onHand = isSerialized(item) && serialsOf(item.id).filter(({ status }) => status === "on_hand");
      item.quantity = onHand ? onHand.length : Math.max(0, item.quantity);
    }
  }

  return { laid, state, expectedRefusals, actor, lay };
}

/** Gives the overlay of some entries. When the queue has only grown since the last call, it lays just the new ones. */
export function createOverlayKeeper(identity) {
  let last = {};
  return function overlayOf(tables, position, entries) {
    const isSameBase = last.tables === tables && last.revision === tables.revision() && last.position === position;
    const hasOnlyGrown = isSameBase && last.entries.every((entry, at) => entry === entries[at]);
    const overlay = hasOnlyGrown ? last.overlay : createOverlay(tables, { ...identity, ...position?.membership });
    overlay.lay(entries.slice(hasOnlyGrown ? last.entries.length : 0));
    last = { tables, revision: tables.revision(), position, entries, overlay };
    return overlay;
  };
}
