import * as fc from "fast-check";
import { CATEGORIES } from "@benchstock/domain/items.js";
import { backendForFile } from "../../../../backend/tests/support/backend.js";
import { adjust, change, issue, receive, turnIn } from "../../../../backend/tests/support/changes.js";
import { newUnit } from "../../../../backend/tests/support/unit.js";
import { openPhone } from "../../../../simulation/phone.js";
import { todayOf } from "../../utils/days.js";
import { countsToPost } from "../counts.js";
import { listDue } from "../due.js";
import { FIGURES, figuresOf, summaryOf, unreadableReviews } from "../figures.js";
import { countItems } from "../itemCounts.js";
import { listItems } from "../items.js";
import { listLoans, listOverdueLoans } from "../loans.js";
import { listReorder } from "../reorder.js";
import { listRequests } from "../requests.js";
import { listReviews } from "../reviews.js";
import { listToExplain } from "../toExplain.js";

const backend = backendForFile();
const ROLES = ["admin", "lead", "maintainer", "viewer"];
const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();

/** What each screen lists for the params that a figure opens it with. */
const LISTS = {
  Inventory: (view, sectionIds, { low, ...params } = {}) =>
    listItems(view, { sectionIds, low: low === "true", ...params }),
  Reviews: listReviews,
  Counts: countsToPost,
  Due: (view, sectionIds, { due }) => listDue(view, sectionIds, due, todayOf(view)),
  Reorder: (view, sectionIds, { list }) =>
    list === "requests"
      ? listRequests(view, sectionIds).filter(({ state }) => state === "waiting")
      : listReorder(view, sectionIds).filter(({ suggested }) => suggested),
  SignedOut: (view, sectionIds, { only } = {}) => (only === "overdue" ? listOverdueLoans : listLoans)(view, sectionIds),
  Incidents: listToExplain,
};

/** Many are refused, for the stock or for the role, and so open reviews. */
const STEPS = {
  issue: (item) => [issue(item, 1)],
  lendPastDue: (item) => [issue(item, 1, { occurredAt: hoursAgo(9), dueAt: hoursAgo(3) })],
  lendUntilTomorrow: (item) => [issue(item, 1, { dueAt: hoursAgo(-24) })],
  lendAndLose(item) {
    const loan = issue(item, 1);
    return [loan, change("incident.report", { loanId: loan.clientId, cause: "lost", note: "Left in the field" })];
  },
  turnUp: (item) => [turnIn(item, 1, { unrecorded: true })],
  countOver: (item) => [issue(item, 1), adjust(item, 1, { expected: item.quantity - 1 })],
  overIssue: (item) => [issue(item, 99)],
  receive: (item) => [receive(item, 2)],
  lateIssue: (item) => [
    adjust(item, 1, { expected: item.quantity, occurredAt: hoursAgo(1) }),
    issue(item, 1, { occurredAt: hoursAgo(2) }),
  ],
  move: (item, sections) => [
    change("item.update", { itemId: item.id, sectionId: sections.find((id) => id !== item.sectionId) }),
  ],
  overTransfer: (item, sections) => [
    change("transfer", { itemId: item.id, toSectionId: sections.find((id) => id !== item.sectionId), quantity: 99 }),
  ],
  miscount({ id: itemId, sectionId }) {
    const start = change("count.start", { sectionId });
    const countId = start.clientId;
    return [start, change("count.line", { countId, itemId, counted: 7 }), change("count.finish", { countId })];
  },
  order: (item) => [change("order.create", { itemId: item.id, quantity: 2 })],
  expire: (item) => [receive(item, 9, { lot: "OLD", dueOn: "2020-03-31" })],
  request: ({ id: itemId, sectionId }) => [change("request.create", { itemId, sectionId, quantity: 2 })],
  dueLongAgo: (item) => [change("item.update", { itemId: item.id, dueOn: "2020-03-31" })],
  dueFarOff: (item) => [change("item.update", { itemId: item.id, dueOn: "2999-03-31" })],
  raiseMinimum: (item) => [change("item.update", { itemId: item.id, minLevel: 9 })],
  delete: (item) => [change("item.delete", { itemId: item.id })],
  unknownItem: () => [issue({ id: change().clientId }, 1)],
};

const story = fc.record({
  items: fc.array(
    fc.record({
      section: fc.nat(2),
      category: fc.constantFrom("bench_stock", "tool", "tool", "pol"),
      quantity: fc.nat(3),
      minLevel: fc.nat(2),
    }),
    { minLength: 12, maxLength: 12 },
  ),
  steps: fc.array(
    fc.record({
      role: fc.constantFrom("admin", ...ROLES),
      step: fc.constantFrom(...Object.keys(STEPS)),
      item: fc.nat(11),
    }),
    { minLength: 40, maxLength: 40 },
  ),
});

const [seen, kindsToExplain] = [new Set(), new Set()];

function expectFiguresToEqualLists(view, sectionIds) {
  const lengths = FIGURES.map(({ name, screen, params }) => [name, LISTS[screen](view, sectionIds, params).length]);
  expect(figuresOf(view, sectionIds)).toEqual(Object.fromEntries(lengths));
  for (const [name, length] of lengths) if (length) seen.add(name);
  for (const params of [{ only: "healthy" }, ...CATEGORIES.map((category) => ({ category }))]) {
    expect(countItems(view, params.only ?? params.category, sectionIds)).toBe(
      LISTS.Inventory(view, sectionIds, params).length,
    );
  }
}

async function check({ items: wanted, steps }) {
  const unit = await newUnit(backend);
  const third = (await unit.admin.post("/sections", { name: "Section C" })).body;
  const sections = [unit.sections.a.id, unit.sections.b.id, third.id];
  const items = [];
  for (const { section, ...fields } of wanted)
    items.push(await unit.addItem({ ...fields, sectionId: sections[section] }));
  // Each step also happens once for certain, so that no figure is only ever zero.
  for (const [at, step] of Object.values(STEPS).entries()) {
    const tool = await unit.addItem({ category: "tool", quantity: 3, sectionId: sections[at % 3] });
    await unit.admin.post("/changes", { changes: step(tool, sections) }).expect(200);
  }
  for (const { role, step, item } of steps) {
    await unit[role].post("/changes", { changes: STEPS[step](await unit.readItem(items[item]), sections) }).expect(200);
  }

  const filters = [undefined, sections.slice(0, 2), ...sections.map((id) => [id])];
  const adminsView = await viewOf(unit.admin);
  for (const role of ROLES) {
    const phone = openPhone({ server: backend.url, person: unit[role] });
    await phone.syncOnce();
    const summary = (await unit[role].get("/summary").expect(200)).body;
    expect(summary).toMatchObject(summaryOf(phone.view(), summary));
    for (const { kind } of listToExplain(phone.view())) kindsToExplain.add(kind);
    for (const sectionIds of filters) {
      expectFiguresToEqualLists(phone.view(), sectionIds);
      const open = listReviews(phone.view(), sectionIds).length + unreadableReviews(summary, sectionIds);
      expect(open).toBe(listReviews(adminsView, sectionIds).length);
    }
    const { id, name, ...figures } = summary.sections[1];
    expect((await unit[role].get(`/summary?section=${id}`)).body).toMatchObject(figures);

    // Offline: what is queued counts on both sides.
    await Promise.allSettled(items.map((item) => phone.submit(issue(item, 1))));
    for (const sectionIds of filters) expectFiguresToEqualLists(phone.view(), sectionIds);
  }
}

async function viewOf(person) {
  const phone = openPhone({ server: backend.url, person });
  await phone.syncOnce();
  return phone.view();
}

test("for each role and section filter, every figure equals its list, on the device and from the server", async () => {
  await fc.assert(fc.asyncProperty(story, check), { seed: 14, numRuns: 4, endOnFailure: true });
  expect([...seen].sort()).toEqual(FIGURES.map(({ name }) => name).sort());
  expect([...kindsToExplain].sort()).toEqual(["lost", "over", "unrecorded"]);
});
