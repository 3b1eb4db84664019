import { jest } from "@jest/globals";
import { v7 as uuid } from "uuid";
import { MAX_MOVEMENTS_SINCE_COUNT } from "#domain/records.js";
import { eventually } from "../../e2e/support/waiting.js";
import { isSqlite } from "../database/engine.js";
import { readPage } from "../services/changes/pull.js";
import { backendForFile } from "./support/backend.js";
import { change, issue } from "./support/changes.js";
import { minutesAgo, startCount } from "./support/counts.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
let unit, neighbour, bolt;

const times = (length, make) => Array.from({ length }, (_, at) => make(at));
const apply = ({ admin }, changes) => backend.services.writer.apply(admin.member, changes, { queued: true });
const statusesOf = (outcomes) => [...new Set(outcomes.map(({ status }) => status))];
const newItem = (at) =>
  change("item.create", {
    ...{ sectionId: unit.sections.a.id, nomenclature: `PART ${at}`, unitOfIssue: "EA" },
    ...{ category: "bench_stock", quantity: 5, location: `A-${at}` },
  });

/** Resolves to what `work` does. At least `fewest` of the neighbour's issues, one after another, are answered meanwhile. */
async function expectNeighbourIssues(fewest, work) {
  let [isDone, issues] = [false, -1];
  const working = work.finally(() => (isDone = true));
  for (; !isDone; issues++) await apply(neighbour, [issue(bolt, 1)]);
  // Only SQLite's writers take turns. On MySQL they run side by side, so the number would be a timing.
  if (isSqlite(backend.services.db)) expect(issues).toBeGreaterThanOrEqual(fewest);
  return working;
}

beforeEach(async () => {
  [unit, neighbour] = [await newUnit(backend), await newUnit(backend, "Other test unit")];
  bolt = await neighbour.addItem({ quantity: 100_000 });
});

test("a long batch is decided in order, across the commits that it is cut into", async () => {
  const item = await unit.addItem({ quantity: 450 });
  const batch = times(500, () => issue(item, 1));
  const outcomes = await apply(unit, [...batch, batch[0]]);
  expect(outcomes.map(({ status }) => status)).toEqual([...times(450, () => 201), ...times(50, () => 409), 201]);
  expect((await unit.readItem(item)).quantity).toBe(0);
});

test.each([
  ["read", 2100],
  ["sort", 1200],
])("other organizations write between the changes of a batch that each %s a whole section", async (_, itemCount) => {
  await apply(unit, times(itemCount, newItem));
  const starts = times(30, () => change("count.start", { sectionId: unit.sections.a.id, scope: "oldest" }));
  const outcomes = await expectNeighbourIssues(3, apply(unit, starts));
  expect([outcomes.length, statusesOf(outcomes)]).toEqual([30, [201]]);
});

test("a pull that names a long queue lets others write, and tells of nothing decided after its rows", async () => {
  const item = await unit.addItem({ quantity: 5 });
  const [early, late] = [issue(item, 1), issue(item, 1)];
  await apply(unit, [early]);
  const unanswered = [...times(49_998, () => uuid()), early.clientId, late.clientId];
  const reading = readPage(backend.services, unit.organization.id, null, { unanswered });
  await apply(neighbour, [issue(bolt, 1)]);
  const [{ version }] = await apply(unit, [late]);
  const page = await expectNeighbourIssues(1, reading);
  const decided = version <= page.latest ? [early, late] : [early];
  expect(page.outcomes.map(({ clientId }) => clientId)).toEqual(decided.map(({ clientId }) => clientId));
});

test("a count's lines come in pages, each line once", async () => {
  const items = times(5, newItem);
  await apply(unit, items);
  const count = await startCount(unit);
  for (const { clientId: id } of items.slice(2)) await count.line({ id }, 5).expect(201);
  await count.finish().expect(200);
  const pages = [];
  for (let after = ""; after !== null; after = pages.at(-1).next) {
    pages.push((await unit.viewer.get(`/counts/${count.id}`).query({ limit: 2, after }).expect(200)).body);
  }
  const namesIn = (list) => pages.flatMap((page) => page[list].map(({ nomenclature }) => nomenclature)).sort();
  expect([pages.length, namesIn("uncounted"), namesIn("lines")]).toEqual([
    3,
    ["PART 0", "PART 1"],
    ["PART 2", "PART 3", "PART 4"],
  ]);
});

test("a line is held against a thousand later movements, and past that asks to be counted again", async () => {
  const item = await unit.addItem({ quantity: 5000, occurredAt: minutesAgo(600) });
  const count = await startCount(unit);
  const line = () => count.line(item, 4999, { clientId: uuid(), occurredAt: minutesAgo(30) });
  await apply(
    unit,
    times(MAX_MOVEMENTS_SINCE_COUNT, () => issue(item, 1)),
  );
  expect((await line().expect(201)).body).toMatchObject({ expected: 5000, difference: -1 });
  await apply(unit, [issue(item, 1)]);
  expect((await line().expect(409)).body.message).toMatch(/Count it again/);
  await count.finish().expect(200);
  await count.post().expect(200);
  expect((await unit.readItem(item)).quantity).toBe(3998);
});

test("a user is given eight lists at once, which holds up nobody else, and held pulls take no turn", async () => {
  const { cursor } = (await unit.admin.get("/changes").expect(200)).body;
  const hold = jest.spyOn(backend.services.news, "hold");
  const held = times(10, () =>
    unit.admin
      .get("/changes")
      .query({ since: cursor, wait: 25 })
      .then(({ status }) => status),
  );
  await eventually(() => expect(hold).toHaveBeenCalledTimes(10));

  const stuck = [];
  const { db } = backend.services;
  const { transact } = db;
  // Each pull is stopped where it would begin to read.
  jest.spyOn(db, "transact").mockImplementation(async (work, settings) => {
    if (settings) await new Promise((resume) => stuck.push(resume));
    return transact(work, settings);
  });
  const pulls = times(9, () => unit.admin.get("/changes").then(({ status }) => status));
  await eventually(() => expect(stuck).toHaveLength(8));
  await unit.lead.get("/items").expect(200);
  expect(stuck).toHaveLength(8);

  jest.restoreAllMocks();
  for (const resume of stuck) resume();
  await unit.addItem();
  expect(await Promise.all([...held, ...pulls])).toEqual(times(19, () => 200));
});
