import {
  addToTotals,
  ledgerTermsOf,
  searchTextOfTransaction,
  subtractUndone,
} from "@benchstock/domain/ledgerSearch.js";
import { sortedBy } from "@benchstock/domain/order.js";
import { isSameReference } from "@benchstock/domain/references.js";
import { holdsEach } from "@benchstock/domain/searchQuery.js";
import { withUndone } from "@benchstock/domain/undone.js";
import { perRow } from "../sync/perRow.js";
import { markedLine } from "./undo.js";

const EXPORT_PAGE = 1000;

const searchTextOf = perRow(searchTextOfTransaction);

const matches = (row, { from, to, type, section, user, item, job, equipment }) =>
  (!from || row.occurredAt >= from) &&
  (!to || row.occurredAt < to) &&
  (!type || row.type === type) &&
  (!section || section.includes(row.sectionId)) &&
  (!user || row.userId === user) &&
  (!item || row.itemId === item) &&
  (!job || isSameReference(row.jobRef, job)) &&
  (!equipment || isSameReference(row.equipment, equipment));

/** The device's transactions, queued ones too, that pass the filter of `GET /transactions`. */
export function transactionsOnDevice(view, { q = "", ...filter }) {
  const terms = ledgerTermsOf(q);
  return view
    .transactions()
    .filter((row) => matches(row, filter) && (!terms.length || holdsEach(searchTextOf(row), terms)));
}

/**
 * A filter's totals, by name: those of the server's first `page`, with the device's rows that they lack because they
 * are queued or came later. With no page, the device's alone. Null when the filter meets too many items.
 */
export function totalsOf(view, page, deviceRows) {
  const { totals = [], totalsAt, transactions = [] } = page ?? {};
  if (!totals) return null;
  // The server's row tells of one that it has applied and the device still takes for queued.
  const rows = new Map([...deviceRows, ...transactions].map((row) => [row.id, row]));
  const isNew = ({ version }) => !(version <= totalsAt);
  const uncounted = [...rows.values()].filter(isNew).map((row) => markedLine(view, row));
  const undoneSince = [...rows.values()]
    .filter((row) => !isNew(row))
    .map((row) => withUndone({ ...row, undone: 0 }, view.state.transactionsUndoing(row.id).filter(isNew)))
    .filter(({ undone }) => undone);
  return sortedBy(subtractUndone(addToTotals(totals, uncounted), undoneSince), "nomenclature");
}

const newestFirst = (a, b) => (a.occurredAt === b.occurredAt ? 0 : a.occurredAt < b.occurredAt ? 1 : -1);

/** The latest few of some transactions from the device and some from the server, each once. */
export const latestOf = (deviceRows, serverRows, count) =>
  withDeviceRows({ transactions: serverRows ?? [], next: null }, deviceRows.slice(0, count)).slice(0, count);

/**
 * The server's `{transactions, next}` with the device's rows that it lacks: those still queued, and those that came
 * since it answered. Each shows once. Sent rows that are older than the pages read so far wait for their own page.
 */
export function withDeviceRows({ transactions, next }, deviceRows) {
  const listed = new Set(transactions.map(({ id }) => id));
  const oldest = next ? transactions.at(-1).occurredAt : "";
  const extra = deviceRows.filter((row) => !listed.has(row.id) && (row.pending || row.occurredAt > oldest));
  return [...extra, ...transactions].sort(newestFirst);
}

/** The batches, with the marks of Undos that the server does not have yet. */
export async function* markedBatches(view, batches) {
  for await (const rows of batches) yield rows.map((row) => markedLine(view, row));
}

/** Yields every matching row once, a page at a time. `fetchPage({after, limit})` asks the server. */
export async function* allTransactions(fetchPage, deviceRows) {
  let page = await fetchPage({ limit: EXPORT_PAGE });
  const first = withDeviceRows(page, deviceRows);
  const given = new Set(first.map(({ id }) => id));
  yield first;
  while (page.next) {
    page = await fetchPage({ limit: EXPORT_PAGE, after: page.next });
    yield page.transactions.filter(({ id }) => !given.has(id));
  }
}
