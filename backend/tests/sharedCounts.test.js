import { ITEMS_PER_PART } from "#domain/changes/counts.js";
import { auditRecords } from "../services/auditRecords.js";
import { backendForFile } from "./support/backend.js";
import { change, issue } from "./support/changes.js";
import { startCount } from "./support/counts.js";
import { at, shelfOf } from "./support/shelf.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
let unit, shelf, check;

beforeEach(async () => {
  unit = await newUnit(backend);
  shelf = shelfOf(unit);
  check = await startCount(unit, { scope: "shift" });
});
afterEach(async () => expect(await auditRecords(backend.services.db)).toEqual([]));

describe("two phones that tick serials", () => {
  let meter, first, second;
  const tick = ({ id }, minutes, more) =>
    check.line(meter, 1, { serialIds: [id], notSeenIds: [], ...at(minutes), ...more }).expect(201);
  const finish = () => check.finish().expect(200);

  beforeEach(async () => {
    meter = await shelf.serials("S1", "S2");
    [first, second] = meter.serials;
  });

  test.each([
    ["in order", [() => tick(first, 30), () => tick(second, 20), finish]],
    ["out of order", [() => tick(second, 20), () => tick(first, 30), finish]],
    ["with the finish between them", [() => tick(first, 30), finish, () => tick(second, 20)]],
    ["with the earlier after the finish", [() => tick(second, 20), finish, () => tick(first, 30)]],
    [
      "as whole lists",
      [
        () => tick(first, 30, { notSeenIds: null }),
        () => tick(second, 20, { notSeenIds: null, by: unit.lead }),
        finish,
      ],
    ],
  ])("add up, %s", async (_, steps) => {
    for (const step of steps) await step();
    expect(await shelf.standing(meter)).toBe("2 in");
    expect(await check.read()).toMatchObject({
      lineCount: 1,
      differenceCount: 0,
      unpostedCount: 0,
      lines: [{ counted: 2 }],
    });
  });

  test("may come after the finish and after the serial's transfer", async () => {
    await finish();
    const transfer = { itemId: meter.id, serialId: first.id, toSectionId: unit.sections.b.id, ...at(10) };
    expect(await shelf.codeOf(change("transfer", transfer), unit.admin)).toBe("ok");
    await check.line(meter, 2, { serialIds: [first.id, second.id], ...at(30) }).expect(201);
    expect(await shelf.standing(meter)).toBe("1 in");
  });

  test("add up when all come after the finish, one at a time", async () => {
    meter = await shelf.serials("S1", "S2", "S3");
    await finish();
    for (const [place, serial] of meter.serials.entries()) await tick(serial, 30 - place);
    expect(await shelf.standing(meter)).toBe("3 in");
  });

  test.each([
    ["clearing it", () => ({ notSeenIds: [first.id] })],
    ["one's own whole list without it", () => ({ notSeenIds: null })],
  ])("take a tick back by %s", async (_, more) => {
    await tick(first, 30);
    await tick(second, 20, more());
    await finish();
    expect(await shelf.reportsOf(meter)).toMatchObject([{ serialId: first.id }]);
  });

  test("hold each tick against its own moment", async () => {
    await tick(first, 30);
    await tick(second, 10);
    await shelf.send(issue(meter, first, at(20)));
    await finish();
    expect([await shelf.standing(meter), (await check.read()).differenceCount]).toEqual(["1 in, 1 out", 0]);
  });
});

test("pliers that the second of two offline phones found missing go on the lost list", async () => {
  const [socket, pliers] = [await shelf.tools(3), await shelf.tools(2)];
  const day = (item, counted) => [
    change("count.line", { countId: check.id, itemId: item.id, counted, ...at(20) }),
    change("count.finish", { countId: check.id }),
  ];
  await shelf.results(day(socket, 3), unit.maintainer);
  await shelf.results(day(pliers, 1));
  expect(await shelf.standing(pliers)).toBe("1 in, 1 missing");
  const { lines, ...record } = await check.read();
  expect(record).toMatchObject({ lineCount: 2, differenceCount: 1, uncountedCount: 0 });
  expect(lines.filter(({ isAddition }) => isAddition)).toMatchObject([{ itemId: pliers.id, result: "lost" }]);
});

test.each([
  [2, "2 in, 1 missing", "lost"],
  [3, "3 in", "found"],
])(
  "after one phone missed a socket and finished, another's line of %i leaves %s",
  async (counted, standing, result) => {
    const socket = await shelf.tools(3);
    await check.line(socket, 2, at(30)).expect(201);
    await check.finish().expect(200);
    await check.line(socket, counted, at(20)).expect(201);
    expect([await shelf.standing(socket), (await check.read()).lines]).toMatchObject([standing, [{ result }]]);
  },
);

describe("a large count", () => {
  const SIZE = 2.4 * ITEMS_PER_PART;
  let count, ids;
  const versions = async () =>
    new Set(
      (await unit.lead.get("/transactions?type=adjust&limit=1000")).body.transactions.map(({ version }) => version),
    );

  // The last ten are not counted, and every second of the others is one short.
  beforeEach(async () => {
    const fields = {
      sectionId: unit.sections.a.id,
      unitOfIssue: "EA",
      category: "bench_stock",
      quantity: 5,
      nomenclature: "NUT",
    };
    const created = Array.from({ length: SIZE }, () => change("item.create", fields));
    await shelf.send(...created);
    ids = created.map(({ clientId }) => clientId);
    count = await startCount(unit);
    await shelf.send(
      ...ids
        .slice(0, -10)
        .map((itemId, n) => change("count.line", { countId: count.id, itemId, counted: 5 - (n % 2) })),
    );
  });

  const TOTALS = { lineCount: SIZE - 10, uncountedCount: 10, differenceCount: (SIZE - 10) / 2 };

  test("is finished and posted in several commits, once, with the lead's choices", async () => {
    const ending = [
      change("count.finish", { countId: count.id, witness: "SGT Example" }),
      change("count.post", { countId: count.id, note: "Counted", itemIds: ids.slice(2) }),
    ];
    expect((await shelf.results([ending[1]].map((sent) => ({ ...sent, ...change("count.post") }))))[0].code).toBe(
      "count_open",
    );
    await shelf.send(...ending);
    await shelf.send(...ending);
    expect(await count.read()).toMatchObject({ ...TOTALS, state: "posted", unpostedCount: 0, witness: "SGT Example" });
    expect((await versions()).size).toBe(2);
    const standings = await Promise.all([0, 1, 3].map((n) => shelf.standing({ id: ids[n] })));
    expect(standings).toEqual(["5 in", "5 in, asks", "4 in"]);
  });

  test("whose finish was cut short takes a line meanwhile, and is finished by anyone", async () => {
    await shelf.send(change("count.finish", { countId: count.id, part: ids.slice(-ITEMS_PER_PART) }));
    await count.line({ id: ids.at(-1) }, 5).expect(201);
    await count.finish({ by: unit.viewer }).expect(403);
    await count.finish().expect(200);
    const totals = { ...TOTALS, lineCount: SIZE - 9, uncountedCount: 9, unpostedCount: TOTALS.differenceCount };
    expect(await count.read()).toMatchObject({ ...totals, state: "finished" });
  });
});
