import { niinRecords } from "../database/queries/catalog.js";
import { backendForFile } from "./support/backend.js";
import { importDirectly } from "./support/importing.js";
import { csvOf, importAs } from "./support/spreadsheets.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
let unit;
beforeEach(async () => (unit = await newUnit(backend, "Test unit", ["lead"])));

const lines = (...rows) => rows.join("\r\n");
const uploading = async (file, fields) =>
  (await importAs(unit.lead, unit.sections.a.id, file, fields).expect(200)).body;
const importing = (file, fields) => importDirectly(backend, unit.lead, unit.sections.a.id, file, fields);
const read = async (route) => (await unit.admin.get(route).expect(200)).body;
const stock = async () =>
  (await read("/items?limit=1000")).items.sort((a, b) => a.nomenclature.localeCompare(b.nomenclature));

const SHOP_LIST = lines(
  "TEST STOCK LIST;;;;;",
  ";;;;;",
  "Stock Number;Noun;U/I;On Hand;Min;Bin",
  "9150-01-000-1111;GREASE,TEST;cn;2,5;1;P-1",
  "7654321;WASHER,TEST;Hundred;12;4;A-1",
  ";;;;;",
  '5120-DS-TES-T001;"WRENCH 3/8""";Each;3;;T-1',
  "5.31E+12;NUT,TEST;EA;40;10;A-2",
  "010002222;BOLT,TEST;EA;a few;;A-3",
  ";Total;;57,5;;",
);

test("a preview says what would be added and adds nothing; the import then adds that, as receipts", async () => {
  const preview = await uploading(SHOP_LIST, { commit: "false" });
  expect(preview).toMatchObject({ rowsRead: 5, itemCount: 3, totalQuantity: 17.5, headerRow: 3 });
  expect(preview.columns[1]).toEqual({ index: 1, heading: "Noun", field: "nomenclature" });
  expect(preview.problems).toMatchObject([
    { row: 8, column: "Stock Number" },
    { row: 9, column: "On Hand" },
  ]);
  expect(await stock()).toEqual([]);

  expect(await uploading(SHOP_LIST)).toEqual(preview);
  const items = await stock();
  expect(items).toMatchObject([
    { niin: "010001111", unitOfIssue: "CN", quantity: 2.5, minLevel: 1, location: "P-1", category: "bench_stock" },
    { niin: "007654321", unitOfIssue: "HD", quantity: 12 },
    { niin: null, partNumber: "5120-DS-TES-T001", nomenclature: 'WRENCH 3/8"', quantity: 3 },
  ]);
  expect(await unit.ledgerOf(items[0])).toMatchObject([{ type: "receive", delta: 2.5, userName: "Test lead" }]);
});

test("alike rows are added together, and another bin is another item", async () => {
  const file = lines(
    "Item,UI,Qty,Bin,Notes",
    "OIL,Gallon,0.1,A,old",
    " oil ,GL,0.2,a,new",
    "OIL,GL,5,B,",
    "OIL,GL,,B,",
  );
  expect(await importing(file)).toMatchObject({ rowsRead: 4, itemCount: 2, problems: [], warnings: [{ row: 5 }] });
  expect((await stock()).find(({ location }) => location === "A")).toMatchObject({ quantity: 0.3, notes: "old\nnew" });
});

test("a missing name or unit comes from the catalog, and a row with no name is a problem", async () => {
  await niinRecords.save(backend.services.db, [
    { niin: "010003333", fsc: "5310", nomenclature: "NUT,TEST", unitOfIssue: "HD", stamp: 1 },
  ]);
  const { problems } = await importing(lines("NIIN,Item,Qty", "010003333,,2", "010004444,,1", ",PIN,1"));
  expect(await stock()).toMatchObject([
    { nomenclature: "NUT,TEST", unitOfIssue: "HD", quantity: 2 },
    { unitOfIssue: "EA" },
  ]);
  expect(problems).toMatchObject([{ row: 3, column: "Item" }]);
});

test("a serial column makes serials, and rows that break a rule are reported without opening reviews", async () => {
  const file = csvOf([
    ["Item", "UI", "Qty", "Serial", "Status", "Category"],
    ["METER", "EA", 1, "", "", ""],
    ["METER", "EA", 1, "S1", "", "Tool"],
    ["METER", "EA", 2, "S2, S3", "", ""],
    ["METER", "EA", 1, "S4", "Unserviceable", ""],
    ["METER", "EA", 1, " s1", "", ""],
    ["METER", "EA", 3, "S5", "", ""],
    ["METER", "EA", 1, "S6", "Issued", ""],
    ["METER", "EA", 1, "1.23E+11", "", ""],
    ["PLIERS", "EA", 1.5, "", "", "Tool"],
    ["PLIERS", "EA", 2, "N/A", "", "tools"],
    ["X".repeat(201), "EA", 2, "", "", ""],
  ]);
  const answer = await importing(file);
  expect(answer).toMatchObject({ itemCount: 2, serialCount: 5, totalQuantity: 5, onLoan: 1 });
  expect(answer.problems.map(({ row, column }) => `${row} ${column}`).join()).toBe(
    "2 Serial,6 Serial,7 Qty,9 Serial,10 Qty,12 Item",
  );
  const [meter, pliers] = await stock();
  expect(pliers).toMatchObject({ category: "tool", quantity: 2 });
  expect(await unit.readItem(meter)).toMatchObject({ category: "serialized", quantity: 3, serials: { length: 5 } });
  expect(await read("/reviews")).toEqual({ reviews: [], next: null });
});

test("columns can be matched by hand, also where no heading is known", async () => {
  const file = lines("Teil;Menge;Einheit", "BOLT;4;EA");
  const refused = await importAs(unit.lead, unit.sections.a.id, file).expect(422);
  expect(refused.body.details.columns.map(({ heading }) => heading)).toEqual(["Teil", "Menge", "Einheit"]);
  await uploading(file, { columns: JSON.stringify({ nomenclature: 0, quantity: 1, unitOfIssue: 2 }) });
  expect(await stock()).toMatchObject([{ nomenclature: "BOLT", quantity: 4 }]);
});

describe("importing again", () => {
  const FILE = lines("Item,UI,Qty,Bin,Serial", "BOLT,Each,4,A,", "METER,EA,1,B,S1", "METER,EA,1,B,S2");
  const LONG_LIST = [
    ["Item", "UI", "Qty", "Serial"],
    ...Array.from({ length: 300 }, (_, at) => ["METER", "EA", 1, `S${at}`]),
    ...Array.from({ length: 300 }, (_, at) => [`PART ${at}`, "EA", 2, ""]),
  ];
  const LONG_FILE = csvOf(LONG_LIST);

  async function expectLongFileOnce() {
    const items = await stock();
    expect([items.length, items.reduce((sum, { quantity }) => sum + quantity, 0)]).toEqual([301, 900]);
    expect(await read("/reviews")).toEqual({ reviews: [], next: null });
  }

  test("adds nothing and reports each row, also after the items were edited", async () => {
    await importing(FILE);
    const [bolt, meter] = await stock();
    await unit.lead.patch(`/items/${bolt.id}`, { location: "Z" }).expect(200);
    await unit.lead.patch(`/serials/${(await unit.readItem(meter)).serials[0].id}`, { serialNumber: "S9" }).expect(200);
    const again = await importing(FILE);
    expect(again).toMatchObject({ itemCount: 0, serialCount: 0, totalQuantity: 0 });
    expect(again.problems).toMatchObject([2, 3, 4].map((row) => ({ row, code: "already_there" })));
  });

  test("adds no stock to the items that were entered by hand", async () => {
    await unit.addItem({ nomenclature: "Bolt", location: "a", quantity: 9 });
    await unit.addSerialized(["S1", "SN-2"], { nomenclature: "METER", location: "B" });
    expect(await importing(FILE)).toMatchObject({ itemCount: 0, serialCount: 0, problems: { length: 3 } });
    expect(await stock()).toMatchObject([{ quantity: 9 }, { quantity: 2 }]);
  });

  test("brings back an item that was deleted only when asked", async () => {
    await importing(FILE);
    for (const { id } of await stock()) await unit.lead.delete(`/items/${id}`).expect(204);
    expect(await importing(FILE)).toMatchObject({ itemCount: 0, serialCount: 0, questions: [{ id: "gone" }] });
    const asked = { answers: { gone: "new" } };
    expect(await importing(FILE, asked)).toMatchObject({ itemCount: 2, totalQuantity: 6, problems: [] });
    expect(await importing(FILE, asked)).toMatchObject({ itemCount: 0, serialCount: 0 });
  });

  test("after an interruption adds the rest, with an item's remaining serials", async () => {
    const { writer } = backend.services;
    let commits = 0;
    backend.services.writer = {
      apply: (...input) => (++commits > 1 ? Promise.reject(new Error("Test outage")) : writer.apply(...input)),
    };
    await importAs(unit.lead, unit.sections.a.id, csvOf(LONG_LIST.slice(0, 301))).expect(500);
    backend.services.writer = writer;
    expect(await stock()).toMatchObject([{ quantity: 199 }]);
    expect(await importing(LONG_FILE)).toMatchObject({ itemCount: 300, serialCount: 101 });
    await expectLongFileOnce();
  });

  test("at the same moment adds everything once", async () => {
    const answers = await Promise.all([uploading(LONG_FILE), uploading(LONG_FILE)]);
    expect(answers.map(({ totalQuantity }) => totalQuantity).sort()).toEqual([0, 900]);
    await expectLongFileOnce();
  });

  test("while another server process imports the same file for someone else adds everything once", async () => {
    const { writer } = backend.services;
    backend.services.writer = {
      apply: (member, changes) => writer.apply(unit.admin.member, changes).then(() => writer.apply(member, changes)),
    };
    const answer = await importing(LONG_FILE).finally(() => (backend.services.writer = writer));
    expect(answer).toMatchObject({ itemCount: 0, totalQuantity: 0, problems: { length: 600 } });
    await expectLongFileOnce();
  });
});
