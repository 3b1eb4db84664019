import { allTransactions, withDeviceRows } from "../ledger.js";

const row = (id, day, pending) => ({ id, occurredAt: `2026-01-0${day}T00:00:00.000Z`, pending });
const ids = (rows) => rows.map(({ id }) => id);
const firstPage = { transactions: [row("c", 6), row("b", 5)], next: "more" };
const onDevice = [row("new", 7), row("c", 6, true), row("queued", 3, true), row("a", 2)];

test("the log has queued and newly pulled rows once, and leaves no gap before an unread page", () => {
  const rows = withDeviceRows(firstPage, onDevice);
  expect(ids(rows)).toEqual(["new", "c", "b", "queued"]);
  expect(rows[1].pending).toBeUndefined();
});

test("an export has a row once even when it leaves the queue between two pages", async () => {
  const lastPage = { transactions: [row("queued", 3), row("a", 2)], next: null };
  const exported = [];
  for await (const rows of allTransactions(async ({ after }) => (after ? lastPage : firstPage), onDevice)) {
    exported.push(...rows);
  }
  expect(ids(exported)).toEqual(["new", "c", "b", "queued", "a"]);
});
