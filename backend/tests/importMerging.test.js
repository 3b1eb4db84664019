import fc from "fast-check";
import { backendForFile } from "./support/backend.js";
import { adjust, change, issue } from "./support/changes.js";
import { exportableStockOf, exportedRowsOf, importerForEachTest, lines } from "./support/importing.js";
import { nextMoment } from "./support/nextMoment.js";
import { csvOf } from "./support/spreadsheets.js";

const backend = backendForFile();
const importer = importerForEachTest(backend);
const { importing, stock } = importer;

const apply = (...changes) => backend.services.writer.apply(importer.unit.admin.member, changes);
const update = ({ id }, fields) => change("item.update", { itemId: id, ...fields });
const transfer = ({ id }, what) =>
  change("transfer", { itemId: id, toSectionId: importer.unit.sections.b.id, ...what });
const previewing = (file, fields) => importing(file, { commit: false, ...fields });
const total = async () => (await stock()).reduce((sum, { quantity }) => sum + quantity, 0);
const said = ({ problems, warnings }) => [...problems, ...warnings].map(({ message }) => message).join("\n");

const LIST = lines(
  "NSN,Item,UI,Qty,Bin,Min,Stock to,Notes,Cal due,Serial",
  "5305-01-234-5678,BOLT,EA,40,A,1,50,Old,2027-01-31,",
  ",NUT,EA,10,B,1,50,,,",
  ",RADIO,EA,1,C,,,,,R1",
  ",RADIO,EA,1,C,,,,,R2",
);

/** Each stocks the same items, and gives the rows of a file that knows them. */
const SOURCES = {
  async "an export"() {
    await importing(LIST);
    return exportedRowsOf(importer.unit);
  },
  async "the shop's own list"() {
    await importing(LIST);
    const [header, ...rows] = LIST.split("\r\n").map((line) => line.replace("Qty", "Quantity").split(","));
    return rows.map((cells) => Object.fromEntries(header.map((heading, at) => [heading, cells[at]])));
  },
};

describe.each(Object.keys(SOURCES))("%s", (source) => {
  let rows, bolt, nut, radio;
  beforeEach(async () => {
    rows = await SOURCES[source]();
    [bolt, nut, radio] = await stock();
  });
  const edited = (...edits) => csvOf(rows.map((row, at) => ({ ...row, ...edits[at] })));

  test("writes only what was changed in the file, and does not write it again over later work", async () => {
    const inApp = { notes: "DO NOT USE", location: "Z", dueOn: "2028-01-31", nomenclature: "BOLT,HEX" };
    await apply(update(bolt, inApp));
    expect(await importing(edited({ Min: 2 }))).toMatchObject({ changedCount: 1, questions: [], warnings: [] });
    expect((await stock())[0]).toMatchObject({ ...inApp, minLevel: 2 });
    await apply(update(bolt, { minLevel: 1 }));
    expect(await importing(edited({ Min: 2 }))).toMatchObject({ changed: [], itemCount: 0 });
  });

  test("counts only the quantity that was edited", async () => {
    await apply(issue(bolt, 5));
    for (const countedCount of [1, 0]) {
      expect(await importing(edited({}, { Quantity: 8 }), { answers: { counts: "count" } })).toMatchObject({
        countedCount,
      });
    }
    expect(await stock()).toMatchObject([{ quantity: 35 }, { quantity: 8 }, {}]);
  });

  test("asks where both sides changed a field, and chooses the app's value", async () => {
    await apply(update(bolt, { notes: "DO NOT USE" }));
    const file = edited({ Notes: "Fine", Min: 2 });
    const { changed, questions } = await importing(file);
    expect(questions).toMatchObject([{ id: "conflicts", answer: "app", count: 1 }]);
    expect((await stock())[0]).toMatchObject({ notes: "DO NOT USE", minLevel: 2 });
    await importing(file, { answers: { [changed[0].changes.find(({ isConflict }) => isConflict).id]: "file" } });
    expect((await stock())[0].notes).toBe("Fine");
  });

  test("leaves out a change that was unticked, also the next time", async () => {
    const file = edited({ Notes: "Fine", Min: 2 });
    await importing(file, { answers: { "change:2:notes": "app" } });
    await importing(file);
    expect((await stock())[0]).toMatchObject({ notes: "Old", minLevel: 2 });
  });

  test("writes nothing over what was saved after the preview, whatever the answers", async () => {
    await apply(update(bolt, { location: "Y" }));
    const [file, answers] = [edited({ Notes: "Fine", Bin: "X", Min: 2 }), { conflicts: "file" }];
    const { version } = await previewing(file, { answers });
    await apply(update(bolt, { notes: "DO NOT USE", location: "Z" }));
    expect(said(await importing(file, { answers, seenVersion: version }))).toContain("after the preview");
    expect((await stock())[0]).toMatchObject({ notes: "DO NOT USE", location: "Z", minLevel: 2 });
  });

  test("reports a serial that was transferred as moved", async () => {
    const { serials } = await importer.unit.readItem(radio);
    await apply(...serials.map(({ id }) => transfer(radio, { serialId: id })));
    expect(said(await importing(edited()))).toMatch(/R1 has moved to .*\n.*R2 has moved to/);
    expect(await total()).toBe(52);
  });

  test("adds nothing that was moved, or emptied and deleted, though its row was edited", async () => {
    await apply(update(nut, { sectionId: importer.unit.sections.b.id }), transfer(bolt, { quantity: 40 }));
    await apply(change("item.delete", { itemId: bolt.id }));
    for (const file of [edited(), edited({ Bin: "X" }, { Bin: "Y" })]) {
      const answer = await importing(file);
      expect(answer).toMatchObject({
        itemCount: 0,
        questions: expect.arrayContaining([expect.objectContaining({ id: "gone" })]),
      });
      expect(said(answer)).toContain("was deleted");
    }
    expect(await total()).toBe(52);
  });

  test("keeps the supply class when a stock number is corrected", async () => {
    await importing(edited({ NSN: "5305-01-234-5679" }), { answers: { "match:2": "same" } });
    expect((await stock())[0]).toMatchObject({ id: bolt.id, niin: "012345679", fsc: "5305" });
  });

  test("reports a minimum above the stock-to level", async () => {
    await apply(update(nut, { stockTo: 5 }));
    const { problems } = await importing(edited({ Min: 60 }, { Min: 6 }));
    expect(problems.filter(({ message }) => /above the stock-to/.test(message))).toMatchObject([
      { row: 2 },
      { row: 3 },
    ]);
    expect(await stock()).toMatchObject([{ minLevel: 1 }, { minLevel: 1 }, {}]);
  });

  test("offers no count that would add a tool while one is out", async () => {
    await apply(update(nut, { category: "tool" }), issue(nut, 1));
    expect(said(await importing(edited({}, { Quantity: 12 }), { answers: { counts: "count" } }))).toContain(
      "Use Adjust",
    );
    expect((await stock())[1].quantity).toBe(9);
  });
});

describe("a count from an export", () => {
  let nut, file;
  beforeEach(async () => {
    nut = await importer.unit.addItem({ quantity: 10 });
    file = csvOf([{ ...(await exportedRowsOf(importer.unit))[0], Quantity: 8 }]);
    await nextMoment();
  });

  test("is from the time of the export, so a later issue still counts", async () => {
    await apply(issue(nut, 5));
    const { count } = (await previewing(file)).changed[0];
    expect(count).toMatchObject({ answer: "keep", from: 5, results: { count: 3, count_now: 8 } });
    for (let times = 0; times < 2; times++) await importing(file, { answers: { counts: "count" } });
    expect(await total()).toBe(3);
  });

  test("is offered though a later issue has brought the record to the same number", async () => {
    await apply(issue(nut, 2));
    const preview = await previewing(file);
    expect(preview.changed[0].count).toMatchObject({ answer: "keep", options: ["keep", "count"], to: 6 });
    expect(said(preview)).toContain("stock has moved since its export");
    for (let times = 0; times < 2; times++) await importing(file, { answers: { counts: "count" } });
    expect(await total()).toBe(6);
  });

  test("gives way to a later count, unless it is said to be from now", async () => {
    await apply(adjust(nut, undefined, { counted: 9 }));
    expect(await importing(file, { answers: { counts: "count" } })).toMatchObject({ countedCount: 0 });
    await importing(file, { answers: { "count:2": "count_now" } });
    expect(await total()).toBe(8);
  });
});

test("an export of 0.2.0 has no base, so each of its differences is asked about", async () => {
  await importing(LIST);
  const rows = (await exportedRowsOf(importer.unit)).map(({ "As exported": base, ...row }) => row);
  const [bolt] = await stock();
  await apply(update(bolt, { notes: "" }));
  const file = csvOf([{ ...rows[0], Min: 2 }, rows[1], rows[2], { ...rows[3], "Serial number": "R3" }]);
  const answer = await importing(file);
  expect(answer).toMatchObject({
    changedCount: 0,
    serialCount: 0,
    questions: [{ id: "conflicts", count: 2 }, { id: "doubts" }],
  });
  await importing(file, { answers: { "change:2:minLevel": "file" } });
  expect((await stock())[0]).toMatchObject({ notes: "", minLevel: 2 });
});

test("a list that 0.2.0 imported has no base either, and still finds its renamed and moved items", async () => {
  const file = lines("Item,Qty,Notes", "BOLT,4,Old", "NUT,2,");
  await importing(file);
  await backend.services.db.deleteFrom("importBases").execute();
  const [bolt, nut] = await stock();
  await apply(
    update(bolt, { nomenclature: "HEX BOLT", notes: "" }),
    update(nut, { sectionId: importer.unit.sections.b.id }),
  );
  expect(await importing(file)).toMatchObject({
    itemCount: 0,
    changedCount: 0,
    possiblySameCount: 1,
    changed: [{ id: bolt.id }],
  });
});

test("a count that the write path refuses is reported, and is offered again", async () => {
  await importing(lines("Item,Qty", "NUT,4"));
  const { writer } = backend.services;
  const refusal = { code: "may_be_out", message: "Test refusal" };
  backend.services.writer = { apply: async () => [{ status: 409, refusal }] };
  const counting = () => importing(lines("Item,Qty", "NUT,5"), { answers: { counts: "count" } });
  const refused = await counting().finally(() => (backend.services.writer = writer));
  expect(refused).toMatchObject({ countedCount: 0, problems: [{ row: 2, code: "refused" }] });
  expect(await counting()).toMatchObject({ countedCount: 1 });
});

test("a bin that a list changed is changed back by the list", async () => {
  for (const bin of ["A", "B", "A"]) {
    await importing(lines("Item,Qty,Bin", `NUT,4,${bin}`));
    expect(await stock()).toMatchObject([{ location: bin, quantity: 4 }]);
  }
});

test("a corrected row adds what was left out, also after an issue", async () => {
  const { problemRows } = await importing(lines("Item,Qty", "NUT,10", "NUT,ten"));
  await apply(issue((await stock())[0], 5));
  for (let times = 0; times < 2; times++) await importing(problemRows.replace(/ten\r/, "10\r"));
  expect(await total()).toBe(15);
});

test("a serial is looked for in the whole organization, and a short one only among things of its kind", async () => {
  const elsewhere = { sectionId: importer.unit.sections.b.id, as: "admin" };
  await importing(lines("Item,Serial", "RADIO SET,RT-100200", "METER,001"), elsewhere);
  const answer = await importing(lines("Item,Serial", "RADIO,RT100200", "METER,1", "JACK,001"));
  expect(answer).toMatchObject({ itemCount: 1, serialCount: 1, problems: [{ row: 2 }, { row: 3 }] });
});

test("an unticked item is not added, and neither is one that was renamed after the preview", async () => {
  const nut = await importer.unit.addItem({ nomenclature: "NUT", quantity: 4 });
  const [file, answers] = [lines("Item,Qty", "NUT,4", "PIN,2"), { "add:3": "leave_out" }];
  const { version, itemCount } = await previewing(file, { answers });
  await apply(update(nut, { nomenclature: "FASTENER" }));
  await importing(file, { answers, seenVersion: version });
  expect([itemCount, await total()]).toEqual([0, 4]);
});

describe("whatever the shop does meanwhile", () => {
  const word = (name) => fc.nat(2).map((at) => `${name} ${at}`);
  const day = fc.constantFrom("2028-01-31", "2029-06-30");
  /** By heading: whose field it is, the field, and its values. */
  const CELLS = {
    Nomenclature: ["item", "nomenclature", word("NAME")],
    "Part number": ["item", "partNumber", word("P")],
    "Shop name": ["item", "shopName", word("Slang")],
    Bin: ["item", "location", fc.constantFrom("", "X", "3-4")],
    Min: ["item", "minLevel", fc.nat(3)],
    Notes: ["item", "notes", fc.constantFrom("", "DO NOT USE", "Two\nlines")],
    "Due date": ["item", "dueOn", day],
    Condition: ["serial", "condition", word("Worn")],
    "Serial notes": ["serial", "notes", word("Note")],
    "Serial due date": ["serial", "dueOn", day],
  };
  const anyCell = fc.oneof(
    ...Object.entries(CELLS).map(([heading, [owner, field, value]]) =>
      fc.record({ at: fc.nat(4), value }).map((edit) => ({ ...edit, heading, owner, field })),
    ),
  );
  const anyMovement = fc.record({ at: fc.nat(4), move: fc.constantFrom("issue", "transfer", "delete") });

  async function recordsNow() {
    const { items, serialsOf } = await exportableStockOf(importer.unit);
    const records = items.flatMap((item) => [item, ...serialsOf(item.id)]);
    return Object.fromEntries(records.map(({ version, updatedAt, ...record }) => [record.id, record]));
  }

  /** The item and the serial that an exported row is about. */
  const subjectsIn = (records) => (row) => ({
    item: records[row["Benchstock ID"]],
    serial: Object.values(records).find(({ serialNumber }) => serialNumber === row["Serial number"]),
  });

  async function work({ item, serial }, { owner, field, value, move }) {
    const what = serial ? { serialId: serial.id } : { quantity: 1 };
    if (move === "issue") await apply(issue(item, serial ?? 1));
    else if (move === "transfer") await apply(transfer(item, what));
    else if (move) await apply(change("item.delete", { itemId: item.id }));
    else if (owner === "item") await apply(update(item, { [field]: value }));
    else if (serial) await apply(change("serial.update", { serialId: serial.id, [field]: value }));
  }

  async function changesOnlyEditedCells(shopsWork, edits) {
    await importer.startOver();
    await importing(lines(LIST, ",JACK,EA,3,D,,,,,"));
    const [rows, exported] = [await exportedRowsOf(importer.unit), await recordsNow()];
    const subjects = rows.map(subjectsIn(exported));
    for (const step of shopsWork) await work(subjects[step.at], step);
    const expected = await recordsNow();
    const edited = new Set();
    for (const { at, heading, owner, field, value } of edits) {
      const { item, [owner]: before } = subjects[at];
      if (!before || edited.has(before.id + field) || (before[field] ?? "") === value) continue;
      edited.add(before.id + field);
      rows[at][heading] = value;
      const now = expected[before.id];
      const isInPlace = now && expected[item.id] && now.itemId === before.itemId;
      if (isInPlace && now[field] === before[field]) now[field] = value;
    }
    for (let times = 0; times < 2; times++) {
      await importing(csvOf(rows));
      expect(await recordsNow()).toEqual(expected);
    }
  }

  test("an edited export changes exactly its edited cells, once, and moves no total", async () => {
    const shopsWork = fc.array(fc.oneof(anyCell, anyCell, anyMovement), { maxLength: 6 });
    const property = fc.asyncProperty(shopsWork, fc.array(anyCell, { maxLength: 8 }), changesOnlyEditedCells);
    await fc.assert(property, { seed: 25, numRuns: 20 });
    // The shop's own refused changes opened reviews.
    await importer.startOver();
  });

  test("any list changes nothing the second time", async () => {
    const cells = [
      ["", "012345678"],
      ["NUT", "JACK", "jack "],
      ["", 1, 2, "some"],
      ["", "A", "B"],
      ["", "", "", "S1", "S2"],
    ];
    const others = [
      ["", "", "Out", "Broken"],
      ["", "", "2028-01-31", "3/4/27"],
      ["", "Old", "New"],
    ];
    const anyList = fc.array(fc.tuple(...[...cells, ...others].map((values) => fc.constantFrom(...values))), {
      minLength: 1,
      maxLength: 5,
    });
    const anyAnswers = fc
      .subarray([
        ["counts", "count"],
        ["conflicts", "file"],
        ["doubts", "new"],
      ])
      .map(Object.fromEntries);
    async function isRepeatable(lists, answers) {
      await importer.startOver();
      for (const rows of lists) {
        const file = csvOf([["NSN", "Item", "Qty", "Bin", "Serial", "Status", "Expires", "Notes"], ...rows]);
        await importing(file, { answers });
        const once = await recordsNow();
        await importing(file, { answers });
        expect(await recordsNow()).toEqual(once);
      }
    }
    // One serial under two spellings; and two names with one stock number.
    const examples = [
      [",jack,,B", ",jack,,B,S1\n012345678,JACK,,,S1"],
      [",NUT,0", ",NUT,,,S1\n012345678,NUT,,A,S1\n012345678,NUT,,A"],
      ["012345678,NUT\n,jack,0", "012345678,NUT,,A\n,NUT,0\n012345678,jack"],
      [",JACK,,,S1\n,NUT,,,,Out", "012345678,NUT,,,S1\n012345678,JACK,,,S2"],
    ].map((lists) => [lists.map((list) => list.split("\n").map((row) => row.split(","))), {}]);
    await fc.assert(fc.asyncProperty(fc.tuple(anyList, anyList, anyList), anyAnswers, isRepeatable), {
      seed: 25,
      numRuns: 13,
      examples,
    });
  });
});
