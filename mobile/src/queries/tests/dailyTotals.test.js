import { openPhone } from "../../../../simulation/phone.js";
import { backendForFile } from "../../../../backend/tests/support/backend.js";
import { issue, receive } from "../../../../backend/tests/support/changes.js";
import { newUnit } from "../../../../backend/tests/support/unit.js";
import { dailyTotals, ledgerEdge, olderQuery, stockLevels } from "../dailyTotals.js";

const backend = backendForFile();
const DAY = 86_400_000;
const now = Date.now();
const starts = [4, 3, 2, 1, 0].map((daysAgo) => new Date(now - 60_000 - daysAgo * DAY).toISOString());
const on = (day) => ({ occurredAt: starts[day] });
let unit, oil, fuse;

beforeAll(async () => {
  unit = await newUnit(backend);
  const longAgo = { quantity: 2000, occurredAt: new Date(now - 9 * DAY).toISOString() };
  [oil, fuse] = [await unit.addItem(longAgo), await unit.addItem({ ...longAgo, sectionId: unit.sections.b.id })];
  await send([issue(oil, 0.1, on(0)), issue(oil, 0.2, on(1)), receive(oil, 5, on(1)), issue(fuse, 1, on(3))]);
});

const send = (changes) => unit.admin.post("/changes", { changes }).expect(200);

async function phoneWithAQueuedIssue() {
  const phone = openPhone({ server: backend.url, person: unit.admin });
  await phone.syncOnce();
  await phone.submit(issue(oil, 1, on(4)));
  return phone.view();
}

async function totalsOf(view, filter) {
  const [edge, asked] = [ledgerEdge(view), { starts, ...filter }];
  const query = olderQuery(edge, asked);
  const older = query && (await unit.viewer.get("/summary/daily").query(query).expect(200)).body.totals;
  return { online: dailyTotals(view, edge, asked, older), offline: dailyTotals(view, edge, asked) };
}

test("a device with the whole ledger draws both charts by itself, with its queue", async () => {
  const view = await phoneWithAQueuedIssue();
  expect((await totalsOf(view, {})).offline).toEqual([1, 1, 0, 1, 1]);
  const { offline } = await totalsOf(view, { item: oil.id });
  expect(stockLevels(view.item(oil.id).quantity, offline)).toEqual([1999.9, 2004.7, 2004.7, 2004.7, 2003.7]);
});

test("a device with only the latest gets the rest from the server, counts each once, and offline claims none of it", async () => {
  for (const day of [2, 3, 2]) await send(Array.from({ length: 400 }, () => issue(oil, 1, on(day))));
  const view = await phoneWithAQueuedIssue();
  expect(await totalsOf(view, {})).toEqual({ online: [1, 1, 800, 401, 1], offline: starts.map(() => null) });
  expect((await totalsOf(view, { sectionIds: [unit.sections.b.id] })).online).toEqual([0, 0, 0, 1, 0]);
  const { online, offline } = await totalsOf(view, { item: oil.id });
  const { quantity } = view.item(oil.id);
  expect(stockLevels(quantity, online)).toEqual([1999.9, 2004.7, 1204.7, 804.7, 803.7]);
  expect(stockLevels(quantity, offline)).toEqual([null, null, null, null, 803.7]);
});

test.each(["", "starts=soon", `starts=${starts[1]},${starts[0]}`, `starts=${Array(93).fill(starts[0])}`])(
  "days that are missing, unreadable, out of order or too many are refused (%#)",
  (query) => unit.viewer.get(`/summary/daily?${query}`).expect(422),
);
