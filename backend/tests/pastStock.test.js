import * as fc from "fast-check";
import { v7 as uuid } from "uuid";
import { idOfSeparateItem } from "#domain/changes/destination.js";
import { isoTime } from "#domain/clock.js";
import { backendForFile } from "./support/backend.js";
import { adjust, change, issue, receive, turnIn } from "./support/changes.js";
import { movableClock } from "./support/clock.js";
import { minutesAgo } from "./support/counts.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
const pass = movableClock();
let unit, a, b;

const daysAgo = (days) => minutesAgo(days * 24 * 60);
const on = (days) => ({ occurredAt: daysAgo(days) });
const addItem = (days, fields) => unit.addItem({ ...change(undefined, on(days)), quantity: 10, ...fields });

async function send(...changes) {
  const { results } = (await unit.admin.post("/changes", { changes }).expect(200)).body;
  expect(results.filter(({ status }) => status >= 400)).toEqual([]);
}

const rowsAt = async (days, section) =>
  (await unit.viewer.get(`/stock?at=${daysAgo(days)}&section=${section?.id ?? ""}`).expect(200)).body.rows;
const onHandAt = async (days, section) => (await rowsAt(days, section)).map(({ quantity }) => quantity);

beforeEach(async () => {
  unit = await newUnit(backend);
  ({ a, b } = unit.sections);
});

test("a late entry counts on the day when it happened, and what was undone never happened", async () => {
  const item = await addItem(10);
  const mistake = issue(item, 4, on(6));
  await send(receive(item, 5.5, on(4)), issue(item, 1, on(8)), mistake);
  expect(await onHandAt(5)).toEqual([5]);
  await send(turnIn(item, 4, { undoes: mistake.clientId, isUndo: true }));
  expect([await onHandAt(9), await onHandAt(7), await onHandAt(5), await onHandAt(3)]).toEqual([
    [10],
    [9],
    [9],
    [14.5],
  ]);
});

test("an entry that a later count had seen leaves the days after that count as counted", async () => {
  const item = await addItem(10);
  await send(adjust(item, undefined, { counted: 7, ...on(5) }), issue(item, 3, on(7)));
  expect([await onHandAt(8), await onHandAt(6), await onHandAt(4)]).toEqual([[10], [7], [7]]);
});

test("an issue that is dated before the delivery that it drew on leaves none, and not less", async () => {
  const item = await addItem(10, { quantity: 1 });
  await send(receive(item, 9, on(4)), issue(item, 3, on(6)));
  expect([await onHandAt(5), await onHandAt(3)]).toEqual([[0], [7]]);
});

test("tools that were out or lost show as they were", async () => {
  const tool = await addItem(10, { category: "tool" });
  const loan = issue(tool, 3, on(8));
  const report = change("incident.report", { loanId: loan.clientId, cause: "lost", quantity: 1, note: "Lost" });
  const writeOff = { incidentId: report.clientId, result: "written_off", note: "Not found" };
  await send(
    loan,
    { ...report, ...on(6) },
    turnIn(tool, 2, on(4)),
    change("incident.settle", { ...writeOff, ...on(2) }),
  );
  const figures = [];
  for (const days of [9, 7, 5, 3, 1]) {
    const [{ quantity, quantityOut, quantityMissing }] = await rowsAt(days);
    figures.push([quantity, quantityOut, quantityMissing].join());
  }
  expect(figures).toEqual(["10,0,0", "7,3,0", "7,2,1", "9,0,1", "9,0,0"]);
});

test("a dead part that was turned in counts as broken until it is written off", async () => {
  const item = await addItem(10);
  const dead = turnIn(item, 1, { unserviceable: true, ...on(6) });
  await send(
    dead,
    change("incident.settle", { incidentId: dead.clientId, result: "written_off", note: "Scrap", ...on(4) }),
  );
  const brokenAt = async (days) => (await rowsAt(days))[0].quantityMissing;
  expect([await brokenAt(7), await brokenAt(5), await brokenAt(3)]).toEqual([0, 1, 0]);
});

test("a transfer counts in one section or the other, and never in both", async () => {
  const item = await addItem(10);
  await send(change("transfer", { itemId: item.id, toSectionId: b.id, quantity: 4, ...on(5) }));
  expect([await onHandAt(6, a), await onHandAt(6, b)]).toEqual([[10], []]);
  expect([await onHandAt(4, a), await onHandAt(4, b)]).toEqual([[6], [4]]);
});

test("an item that has moved is where it was, under its old name, with its loans and its late entries", async () => {
  const tool = await addItem(10, { category: "tool", nomenclature: "OLD NAME", location: "A-1" });
  const move = { itemId: tool.id, sectionId: b.id, nomenclature: "NEW NAME", location: "B-1", ...on(5) };
  await send(issue(tool, 2, on(8)), change("item.update", move), issue(tool, 1, on(7)));
  const figures = { quantity: 7, quantityOut: 3 };
  expect(await rowsAt(6, a)).toMatchObject([{ ...figures, nomenclature: "OLD NAME", location: "A-1" }]);
  expect(await rowsAt(4, b)).toMatchObject([{ ...figures, nomenclature: "NEW NAME", location: "B-1" }]);
  expect([await rowsAt(6, b), await rowsAt(4, a)]).toEqual([[], []]);
});

test("an item is listed from when it was added until it was deleted, also while it had none", async () => {
  const [deleted, emptied] = [await addItem(10), await addItem(10)];
  await addItem(3, { quantity: 2 });
  await addItem(0, { quantity: 0 });
  await send(change("item.delete", { itemId: deleted.id, ...on(5) }), issue(emptied, 10, on(8)));
  expect([await onHandAt(11), await onHandAt(6), await onHandAt(4)]).toEqual([[], [10, 0], [0]]);
  expect((await unit.viewer.get("/stock").expect(200)).body.rows.map(({ quantity }) => quantity)).toEqual([0, 2, 0]);
});

test("an item that was added with none is listed, though its first delivery or edit came later", async () => {
  const addEmpty = (fields) => unit.addItem({ quantity: 0, ...fields });
  const [stocked, renamed] = [await addEmpty(), await addEmpty()];
  const withOwnId = await addEmpty({ id: uuid(), clientId: uuid() });
  const at = isoTime(Date.now() + 5000);
  pass(10);
  const later = await addEmpty();
  await send(receive(stocked, 5), receive(later, 5), change("item.update", { itemId: renamed.id, location: "B-1" }));
  await send(receive(withOwnId, 5));
  expect((await unit.viewer.get(`/stock?at=${at}`).expect(200)).body.rows).toMatchObject(
    [stocked, renamed, withOwnId].map(({ id }) => ({ itemId: id, quantity: 0 })),
  );
});

test("an item that a transfer made apart from its like is not listed before that", async () => {
  const [item] = [await addItem(10), await addItem(10, { sectionId: b.id })];
  const apart = change("transfer", { itemId: item.id, toSectionId: b.id, quantity: 4, ...on(5) });
  await send({ ...apart, toItemId: idOfSeparateItem(apart) });
  expect([await onHandAt(6, b), await onHandAt(4, b)]).toEqual([[10], [10, 4]]);
});

const step = fc.record({
  deed: fc.constantFrom("issue", "receive", "transfer", "mistake"),
  days: fc.integer({ min: 1, max: 8 }),
  quantity: fc.integer({ min: 1, max: 9 }),
});

test("whatever the order in which entries arrive, each day shows what was on the shelves", async () => {
  async function check(steps) {
    const items = [await addItem(10, { quantity: 200 }), await addItem(10, { quantity: 200, sectionId: b.id })];
    const changesOf = ({ deed, days, quantity }) => {
      const sent = (deed === "receive" ? receive : issue)(items[0], quantity, on(days));
      const route = { itemId: items[0].id, toSectionId: b.id, toItemId: items[1].id };
      if (deed === "transfer") return [change("transfer", { ...route, quantity, ...on(days) })];
      return deed === "mistake" ? [sent, turnIn(items[0], quantity, { undoes: sent.clientId, isUndo: true })] : [sent];
    };
    await send(...steps.flatMap(changesOf));
    for (const day of [7.5, 4.5, 1.5]) {
      const total = (wanted) =>
        steps.reduce((sum, { deed, days, quantity }) => sum + (deed === wanted && days > day ? quantity : 0), 0);
      const shelves = [200 + total("receive") - total("issue") - total("transfer"), 200 + total("transfer")];
      expect((await onHandAt(day)).slice(-2)).toEqual(shelves);
    }
  }
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 20 }), check), { seed: 28, numRuns: 8 });
});

test("the pages hold every item of a section once", async () => {
  const fields = { nomenclature: "BOLT", category: "bench_stock", unitOfIssue: "EA", quantity: 1, ...on(2) };
  const made = Array.from({ length: 230 }, (_, n) =>
    change("item.create", { ...fields, sectionId: (n % 2 ? a : b).id }),
  );
  await send(...made);
  const ids = [];
  for (let after = ""; after !== null;) {
    const { body } = await unit.viewer
      .get(`/stock?at=${daysAgo(1)}&section=${a.id}&limit=50&after=${after}`)
      .expect(200);
    ids.push(...body.rows.map(({ itemId }) => itemId));
    after = body.next;
  }
  expect(ids).toEqual(made.filter(({ sectionId }) => sectionId === a.id).map(({ clientId }) => clientId));
  expect((await unit.viewer.get("/stock?at=yesterday").expect(422)).body.details).toHaveProperty("at");
});
