import { openPhone } from "../../simulation/phone.js";
import { backendForFile } from "./support/backend.js";
import { adjust, change, issue } from "./support/changes.js";
import { finishAndPost, minutesAgo, startCount } from "./support/counts.js";
import { nextMoment } from "./support/nextMoment.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
let unit, item, count;

const addItem = (fields) => unit.addItem({ quantity: 10, occurredAt: minutesAgo(600), ...fields });
const draw = (from, what, minutes) =>
  unit.maintainer.post("/transactions", issue(from, what, minutes && { occurredAt: minutesAgo(minutes) })).expect(201);
const at = (minutes) => ({ occurredAt: minutesAgo(minutes) });
const expectItem = async (fields, which = item) => expect(await unit.readItem(which)).toMatchObject(fields);

beforeEach(async () => {
  unit = await newUnit(backend);
  item = await addItem();
  count = await startCount(unit);
});

test("a matching line sets the last count and posts nothing", async () => {
  const { body } = await count.line(item, 10).expect(201);
  await finishAndPost(count);
  await expectItem({ quantity: 10, countedAt: body.countedAt });
  expect(await unit.ledgerOf(item)).toHaveLength(1);
});

test("the record keeps who counted, the witness, the lines and what was left out", async () => {
  const skipped = await addItem({ nomenclature: "NUT" });
  await count.line(item, 8.5).expect(201);
  await count.finish({ by: unit.lead, witness: "SGT Example" }).expect(200);
  await count.post().expect(200);
  await unit.lead.patch(`/items/${item.id}`, { nomenclature: "RENAMED" }).expect(200);
  const record = await count.read();
  expect(record).toMatchObject({
    ...{ state: "posted", counterNames: ["Test maintainer"], finishedByName: "Test lead", witness: "SGT Example" },
    lines: [{ itemId: item.id, nomenclature: "WASHER,FLAT", counted: 8.5, expected: 10, difference: -1.5 }],
    uncounted: [{ itemId: skipped.id, expected: 10 }],
  });
  expect((await unit.ledgerOf(item))[0]).toMatchObject({ type: "adjust", delta: -1.5, note: "Monthly count" });
  expect((await unit.viewer.get("/summary")).body.lastCountAt).toBe(record.finishedAt);
});

describe("8 are counted of 10", () => {
  const line = () => count.line(item, 8, at(30)).expect(201);
  const finish = () => count.finish().expect(200);
  const post = () => count.post().expect(200);
  const later = () => draw(item, 3, 20);
  const earlier = () => draw(item, 2, 40);

  test.each([
    ["before the line arrives", [later, line, finish, post]],
    ["before the finish", [line, later, finish, post]],
    ["before posting", [line, finish, later, post]],
    ["after posting", [line, finish, post, later]],
  ])("and a later issue of 3 that arrives %s leaves 5", async (_, steps) => {
    for (const step of steps) await step();
    await expectItem({ quantity: 5, needsRecount: false });
  });

  test.each([
    ["before the line", [earlier, line, finish, post], { expected: 8, result: "matched" }],
    ["before the finish", [line, earlier, finish, post], { expected: 8, result: "matched" }],
    ["before posting", [line, finish, earlier, post], { expected: 8, result: "matched", posted: null }],
    ["after posting", [line, finish, post, earlier], { expected: 10, result: "adjusted", posted: -2 }],
  ])("and an earlier issue of 2 that arrives %s explains it", async (_, steps, recorded) => {
    for (const step of steps) await step();
    await expectItem({ quantity: 8, needsRecount: false });
    expect((await count.read()).lines).toMatchObject([recorded]);
  });

  test("and 9 are then issued, which cannot be: nothing is posted, and it asks for a recount", async () => {
    for (const step of [line, () => draw(item, 9), finish, post]) await step();
    await expectItem({ quantity: 1, needsRecount: true });
  });

  test.each([
    ["the same moment", 0, "this"],
    ["a later moment", 1, "this"],
    ["a later moment", 1, "the other"],
  ])(
    "and again by another count at %s (%i s), with %s one posted first: it is taken once",
    async (_, seconds, first) => {
      const [other, time] = [await startCount(unit), Date.now() - 60_000];
      await count.line(item, 8, { occurredAt: new Date(time).toISOString() }).expect(201);
      await other.line(item, 8, { occurredAt: new Date(time + seconds * 1000).toISOString() }).expect(201);
      for (const each of first === "this" ? [count, other] : [other, count]) await finishAndPost(each);
      await expectItem({ quantity: 8, needsRecount: false });
    },
  );

  test("and a single count then finds 7, which supersedes the line", async () => {
    await line();
    await unit.lead.post("/transactions", adjust(item, undefined, { counted: 7 })).expect(201);
    await finishAndPost(count);
    await expectItem({ quantity: 7 });
    expect((await count.read()).lines).toMatchObject([{ result: "superseded" }]);
  });

  test("by a single count, which arrives after a later issue of 3: 5 are left", async () => {
    await later();
    await unit.lead.post("/transactions", adjust(item, undefined, { counted: 8, ...at(30) })).expect(201);
    await expectItem({ quantity: 5, needsRecount: false });
    await unit.lead.post("/transactions", adjust(item, undefined, { counted: 2, ...at(50) })).expect(201);
    await expectItem({ quantity: 5, needsRecount: false });
  });

  test("and a second lead's posting does nothing", async () => {
    for (const step of [line, finish, post]) await step();
    expect((await count.post({ by: unit.admin }).expect(409)).body.message).toMatch("Test lead has already posted");
    await expectItem({ quantity: 8 });
  });

  test("but the lead's screen did not show it: it asks for a recount instead", async () => {
    for (const step of [line, finish]) await step();
    await count.post({ itemIds: [] }).expect(200);
    await expectItem({ quantity: 10, needsRecount: true });
  });
});

test.each([
  [[30, 20], 6],
  [[20, 30], 8],
])("of two lines for one item, counted %j minutes ago, the later stands", async ([first, second], quantity) => {
  await count.line(item, 8, at(first)).expect(201);
  await count.line(item, 6, { by: unit.lead, ...at(second) }).expect(201);
  await finishAndPost(count);
  await expectItem({ quantity });
});

test("a line that comes after the posting is an addition to the record, and its difference waits for a lead", async () => {
  const [matching, differing] = [await addItem({ location: "A" }), await addItem({ location: "B" })];
  await count.line(item, 10).expect(201);
  await count.post().expect(409);
  await finishAndPost(count);
  await count.finish({ by: unit.lead }).expect(409);
  await count.line(matching, 10, { by: unit.lead }).expect(201);
  expect(await count.read()).toMatchObject({ state: "posted", lineCount: 2, uncountedCount: 1 });
  await count.line(differing, 9).expect(201);
  const record = await count.read();
  expect(record).toMatchObject({
    state: "finished",
    lineCount: 3,
    differenceCount: 1,
    unpostedCount: 1,
    uncounted: [],
  });
  expect([record.counterNames, record.lines.filter(({ isAddition }) => isAddition).length]).toEqual([
    ["Test lead", "Test maintainer"],
    2,
  ]);
  await count.post().expect(200);
  await expectItem({ quantity: 9 }, differing);
});

test("bad input is refused at its field", async () => {
  const [tool, elsewhere] = [await addItem({ category: "tool" }), await addItem({ sectionId: unit.sections.b.id })];
  const start = (fields) => unit.lead.post("/counts", change(undefined, { sectionId: item.sectionId, ...fields }));
  for (const [field, request] of [
    ["counted", () => count.line(item, -1)],
    ["counted", () => count.line(tool, 1.5)],
    ["itemId", () => count.line(elsewhere, 1)],
    ["serialIds", () => count.line(item, 1, { serialIds: [item.id] })],
    ["lines", () => count.bin([])],
    ["note", () => count.post({ note: "" })],
    ["category", () => start({ scope: "category" })],
    ["toBin", () => start({ scope: "bins", fromBin: "A-10", toBin: "A-9" })],
  ]) {
    expect(Object.keys((await request().expect(422)).body.details)).toEqual([field]);
  }
});

test.each([
  [{ scope: "category", category: "pol" }, ["B-2"]],
  [{ scope: "bins", fromBin: "a 9", toBin: "B" }, ["A-9", "A-10", "B-2"]],
  [{ scope: "shift" }, ["A-2"]],
  [{ scope: "oldest" }, ["A-9"]],
])("the scope %j asks for %j", async (scope, bins) => {
  const categories = { "A-2": "tool", "B-2": "pol" };
  const added = [];
  for (const location of ["A-2", "A-9", "A-10", "B-2", "C-1"]) {
    added.push(await addItem({ location, category: categories[location] ?? "other" }));
  }
  await count.line(added[0], 10).expect(201);
  const scoped = await startCount(unit, scope);
  await scoped.line(item, 10).expect(201);
  await scoped.finish().expect(200);
  expect((await scoped.read()).uncounted.map(({ location }) => location)).toEqual(bins);
});

describe("tools", () => {
  let wrench, meter;
  const incidents = async () => (await unit.viewer.get("/incidents")).body.incidents;

  beforeEach(async () => {
    wrench = await addItem({ nomenclature: "WRENCH", category: "tool", quantity: 4 });
    meter = await unit.addSerialized(["S1", "S2", "S3"]);
  });

  test("that are missing at a shift check are on the lost list as soon as it is finished, once", async () => {
    await draw(wrench, 1);
    const checks = [await startCount(unit, { scope: "shift" }), await startCount(unit, { scope: "shift" })];
    const lines = [
      { itemId: wrench.id, counted: 2 },
      { itemId: item.id, counted: 2 },
      { itemId: meter.id, counted: 1, serialIds: [meter.serials[0].id] },
    ];
    for (const check of checks) await check.bin(lines).expect(204);
    for (const check of checks) await check.finish().expect(200);
    await expectItem({ quantity: 2, quantityOut: 1, quantityMissing: 1, needsRecount: false }, wrench);
    await expectItem({ quantity: 1, serials: [{ status: "on_hand" }, { status: "lost" }, { status: "lost" }] }, meter);
    expect((await incidents()).map(({ cause, note }) => [cause, note])).toEqual(
      Array(3).fill(["lost", "Missing at a shift check"]),
    );
    await expectItem({ quantity: 10, quantityMissing: 0 });
    const { lines: recorded, unpostedCount } = await checks[0].read();
    expect([unpostedCount, recorded[2].loans]).toMatchObject([1, [{ holder: "Test mechanic", quantity: 1 }]]);
  });

  test("a serial that is issued after it was ticked, or after it was missed, is not reported lost", async () => {
    const [ticked, missed, third] = meter.serials;
    await count.line(meter, 2, { serialIds: [ticked.id, third.id] }).expect(201);
    await nextMoment();
    for (const serial of [ticked, missed]) await draw(meter, serial);
    await finishAndPost(count);
    expect(await incidents()).toEqual([]);
    await expectItem({ quantity: 1, needsRecount: true }, meter);
  });

  test("a bare number that differs cannot say which serial, and asks for a recount", async () => {
    await count.line(meter, 2).expect(201);
    await finishAndPost(count);
    await expectItem({ quantity: 3, needsRecount: true }, meter);
  });
});

test("a new device gets open counts, unposted differences and ten summaries. The rest are on the server", async () => {
  await count.line(item, 9, at(90)).expect(201);
  await count.finish().expect(200);
  const other = await addItem();
  for (let turn = 0; turn < 13; turn++) {
    const later = await startCount(unit);
    await later.line(other, 10).expect(201);
    if (turn < 12) await later.finish().expect(200);
  }
  const phone = openPhone({ server: backend.url, person: unit.viewer });
  await phone.syncOnce();
  expect(["counts", "countLines"].map((list) => phone.view().all(list).length)).toEqual([12, 2]);
  const first = (await unit.viewer.get("/counts?limit=8").expect(200)).body;
  const rest = (await unit.viewer.get(`/counts?limit=8&after=${first.next}`).expect(200)).body;
  expect([new Set([...first.counts, ...rest.counts].map(({ id }) => id)).size, rest.next]).toEqual([13, null]);
});
