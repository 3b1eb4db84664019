import { TRANSACTIONS_IN_FIRST_PULL } from "@benchstock/domain/changes/index.js";
import { addQuantities } from "@benchstock/domain/quantity.js";
import { linesThatCount } from "@benchstock/domain/undone.js";
import { markedLine } from "./undo.js";

// A row that the queue has laid over the others has `pending`, true or false.
const isPulled = (row) => row.pending === undefined;

/**
 * Where the device's part of the ledger begins, or null if it has the whole. It holds every transaction after
 * `version`. None happens after the server took it, so that is also every one that happened after `time`.
 */
export function ledgerEdge(view) {
  const sent = view.transactions().filter(isPulled);
  if (sent.length < TRANSACTIONS_IN_FIRST_PULL) return null;
  const { version, createdAt } = sent.reduce((oldest, row) => (row.version < oldest.version ? row : oldest));
  return { version, time: createdAt };
}

/** What to ask `GET /summary/daily` for the part that the device lacks, or null if it lacks none of those days. */
export function olderQuery(edge, { starts, item, sectionIds }) {
  if (!edge || edge.time < starts[0]) return null;
  return { starts: starts.join(), item, section: sectionIds?.join(), throughVersion: edge.version };
}

/**
 * For each day that `starts` begins, the change in an `item`'s stock or, without one, the number of issues that stand.
 * `older` is the server's answer to `olderQuery`. Without it, a day that the device holds only in part is null.
 */
export function dailyTotals(view, edge, { starts, item, sectionIds }, older) {
  const isIssueHere = (row) => row.type === "issue" && (sectionIds?.includes(row.sectionId) ?? true);
  const rows = view.transactions().filter(item ? (row) => row.itemId === item : isIssueHere);
  const totals = starts.map((start, day) => older?.[day] ?? (edge?.time >= start ? null : 0));
  for (const row of item ? rows : linesThatCount(rows.map((line) => markedLine(view, line)))) {
    const day = starts.filter((start) => start <= row.occurredAt).length - 1;
    const isInOlder = older && isPulled(row) && row.version <= edge.version;
    if (totals[day] != null && !isInOlder) totals[day] = addQuantities(totals[day], item ? row.delta : 1);
  }
  return totals;
}

/** The stock at the end of each day, worked back from what is on hand now. It is null before an unknown change. */
export function stockLevels(quantity, changes) {
  const levels = [quantity];
  for (const change of changes.slice(1).reverse()) {
    levels.unshift(levels[0] === null || change === null ? null : addQuantities(levels[0], -change));
  }
  return levels;
}
