import { checkChange, effectOfChange } from "@benchstock/domain/changes/index.js";
import { isoTime } from "@benchstock/domain/clock.js";
import { Refusal } from "@benchstock/domain/errors.js";
import { isSerialized } from "@benchstock/domain/items.js";
import { RECORDS } from "@benchstock/domain/records.js";
import { layOver } from "@benchstock/domain/rowSet.js";
import { withLatestRights } from "./authors.js";
import { onServerClock } from "./prepare.js";
import { isAccepted, isUnanswered } from "./queue.js";

/** A count's line tells by their versions which movements it has not seen, so queued ones are given versions in their order. */
const IN_ORDER = ["transactions", "countLines"];
const AFTER_ANY_VERSION = 2 ** 50;

/** Stands in for a review until the pull brings the server's own. */
const reviewOf = ({ change, subjects, outcome }, actor) => ({
  id: outcome.reviewId,
  state: "open",
  kind: change.kind,
  change,
  code: outcome.code,
  message: outcome.message,
  userId: actor.userId,
  userName: actor.displayName,
  ...subjects[0],
  subjects,
  createdAt: change.occurredAt,
});

/**
 * Lays the queue over the server's rows, counting each change exactly once. Gives the rows that differ, look-ups that
 * see through to the rest, and the refusal that each unanswered change is heading for, if any. `now` is the time
 * of the last pull, and `actorOf(entry)` gives its author.
 */
function createOverlay(tables, actorOf, now) {
  const { laid, state } = layOver({
    byId: (list, id) => tables.rows[list].get(id),
    find: (list, lookUp, example) => tables.rows[list].find(lookUp, example),
  });
  const expectedRefusals = new Map();
  let laidCount = 0;

  function layRow(list, row, entry) {
    const fromServer = tables.rows[list].get(row.id);
    if (entry.outcome && fromServer?.version >= entry.outcome.version) return;
    const version = IN_ORDER.includes(list) ? AFTER_ANY_VERSION + laidCount : row.version;
    laid[list].put({ ...row, version, pending: !entry.outcome });
  }

  function layChange(entry) {
    const change = onServerClock(entry);
    const context = { state, actor: actorOf(entry), change, now: change.occurredAt > now ? change.occurredAt : now };
    if (isUnanswered(entry)) {
      if (entry.refusedAs) throw new Refusal(entry.refusedAs);
      if (expectedRefusals.has(change.undoes ?? change.loanId)) throw new Refusal("issue_refused");
      checkChange(context);
    }
    laidCount++;
    for (const [record, row] of effectOfChange(context)) layRow(RECORDS[record].list, row, entry);
  }

  function layEntry(entry) {
    const reviewId = entry.outcome?.reviewId;
    if (reviewId && !state.review(reviewId)) laid.reviews.put(reviewOf(entry, actorOf(entry)));
    if (!isUnanswered(entry) && !isAccepted(entry)) return;
    try {
      layChange(entry);
    } catch (error) {
      // An accepted change is not checked, so a row that it needs may be on a later page. The pull brings its effect.
      if (isAccepted(entry)) return;
      if (!(error instanceof Refusal)) throw error;
      expectedRefusals.set(entry.change.clientId, error);
    }
  }

  function lay(entries) {
    entries.forEach(layEntry);
    // Between two pages of a pull, an item can be older than its serials, or than a delivery that a change drew on.
    for (const item of laid.items.values()) {
      const onHand = isSerialized(item) && state.serialsOf(item.id).filter(({ status }) => status === "on_hand");
      item.quantity = onHand ? onHand.length : Math.max(0, item.quantity);
      item.quantityOut = Math.max(0, item.quantityOut);
    }
  }

  return { laid, state, expectedRefusals, lay };
}

/** Gives the overlay of some entries. When the queue has only grown since the last call, it lays just the new ones. */
export function createOverlayKeeper(identity) {
  let last = {};
  return function overlayOf(tables, position, entries) {
    const isSameBase = last.tables === tables && last.revision === tables.revision() && last.position === position;
    const hasOnlyGrown = isSameBase && last.entries.every((entry, at) => entry === entries[at]);
    const actorOf = ({ author = identity }) => withLatestRights(author, position);
    const overlay = hasOnlyGrown ? last.overlay : createOverlay(tables, actorOf, isoTime(position?.lastSync?.at ?? 0));
    overlay.lay(entries.slice(hasOnlyGrown ? last.entries.length : 0));
    last = { tables, revision: tables.revision(), position, entries, overlay };
    return overlay;
  };
}
