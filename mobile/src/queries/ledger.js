const EXPORT_PAGE = 1000;

const matches = (row, { from, to, type, section, user, item }) =>
  (!from || row.occurredAt >= from) &&
  (!to || row.occurredAt < to) &&
  (!type || row.type === type) &&
  (!section || section.includes(row.sectionId)) &&
  (!user || row.userId === user) &&
  (!item || row.itemId === item);

/** The device's transactions, queued ones too, that pass the filter of `GET /transactions`. */
export const transactionsOnDevice = (view, filter) => view.transactions().filter((row) => matches(row, filter));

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
