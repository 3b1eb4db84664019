import { backendForFile } from "./support/backend.js";
import { issue } from "./support/changes.js";
import { exportedRowsOf, importerForEachTest, lines } from "./support/importing.js";
import { csvOf } from "./support/spreadsheets.js";

const importer = importerForEachTest(backendForFile());
const { importing, stock } = importer;

const NOTHING = { itemCount: 0, serialCount: 0, changed: [], possiblySame: [] };
const changesIn = ({ changed }) => changed.flatMap(({ changes }) => changes.map(({ field, to }) => `${field} ${to}`));
const summary = async () => (await stock()).map((item) => `${item.nomenclature}|${item.location}|${item.quantity}`);

describe("a list", () => {
  const HEADER = "NSN,Item,UI,Qty,Bin";
  const FIRST = lines(HEADER, '012345678,"WASHER,FLAT",EA,4,A', ",RAG,BX,2,B");

  test.each([
    ["a bin", FIRST.replace(",A", ",C").replace(",B\r", ",D\r").replace(/B$/, "D"), ["location C", "location D"]],
    [
      "a space in a name",
      FIRST.replace("R,F", "R, F").replace("RAG", "R AG"),
      ["nomenclature WASHER, FLAT", "nomenclature R AG"],
    ],
    ["a numbered item's name", FIRST.replace("WASHER,FLAT", "FLAT WASHERS"), ["nomenclature FLAT WASHERS"]],
    ["only case and spacing", FIRST.replace("RAG,BX", " rag ,boxes"), []],
    ["its columns", lines("Item,Qty", '"WASHER,FLAT",4', "RAG,2"), []],
    ["a new number", FIRST.replace(",RAG", "010001111,RAG"), ["niin 010001111"]],
  ])("with %s changed gives the same items", async (_, second, changes) => {
    await importing(FIRST);
    const preview = await importing(second, { commit: false });
    expect(preview).toMatchObject({ itemCount: 0, possiblySame: [] });
    expect(changesIn(preview)).toEqual(changes);
    await importing(second);
    expect(await stock()).toHaveLength(2);
    expect(await importing(second)).toMatchObject(NOTHING);
  });

  test("finds an item that was added by hand, and erases nothing of it", async () => {
    await importer.unit.addItem({ nomenclature: "Washer", niin: "012345678", quantity: 4, notes: "Keep dry" });
    await importer.unit.addItem({ nomenclature: "rag", unitOfIssue: "Box", partNumber: "R-1", quantity: 2 });
    expect(await importing(FIRST)).toMatchObject({ itemCount: 0, changedCount: 2 });
    const [washer, rag] = await stock();
    expect([washer, rag]).toMatchObject([
      { nomenclature: "Washer", notes: "Keep dry", location: "A" },
      { partNumber: "R-1" },
    ]);
    await importing(lines("NSN,Item,Condition", '012345678,"WASHER,FLAT",Rusty'));
    expect((await stock())[0].notes).toBe("Keep dry\nCondition: Rusty");
  });

  test.each([
    ["another bin and quantity", FIRST.replace("4,A", "5,C")],
    ["a corrected stock number", FIRST.replace("012345678", "012345679")],
    ["another unit", FIRST.replace("EA", "HD")],
    ["a corrected name and no number", FIRST.replace("RAG", "RAGS")],
    ["its words in another order", lines("Item,Qty", "FLAT WASHER,9")],
    ["another bin and quantity, in a list of nothing else", lines(HEADER, ",RAG,BX,9,TRUCK")],
    ["a part of its quantity in a second bin", `${FIRST.replace("BX,2", "BX,1")}\r\n,RAG,BX,1,C`],
  ])("with %s is possibly the same, and is added only when asked, once", async (_, second) => {
    await importing(FIRST);
    const before = await summary();
    const { possiblySame, problems } = await importing(second);
    expect(problems.filter(({ code }) => code === "possibly_there")).toHaveLength(1);
    expect(await summary()).toEqual(before);
    const answers = { [possiblySame[0].choice.id]: "new" };
    for (const itemCount of [1, 0]) expect(await importing(second, { answers })).toMatchObject({ itemCount });
  });

  test("can be told that a doubtful row is the same item, or that a close one is not", async () => {
    await importing(FIRST);
    const second = FIRST.replace("RAG", "WIPE").replace("4,A", "4,C").concat("\r\n,PIN,EA,1,D");
    await importing(second, { answers: { "match:2": "new", "match:3": "same" } });
    expect(await summary()).toEqual(["PIN|D|1", "WASHER,FLAT|A|4", "WASHER,FLAT|C|4", "WIPE|B|2"]);
  });

  test("with one name for different numbers or sizes gives different items", async () => {
    await importing(lines("NSN,Item,Qty", "010000001,WASHER,5", ",BIT 1/2,1"));
    expect(await importing(lines("NSN,Item,Qty", "010000002,WASHER,6", ",BIT 12,1"))).toMatchObject({ itemCount: 2 });
  });

  test("offers a different quantity as a count", async () => {
    await importing(lines("Item,Qty", "NUT,4"));
    const corrected = lines("Item,Qty", "NUT,4", "NUT,3");
    expect(await importing(corrected)).toMatchObject({ changed: [{ count: { from: 4, to: 7, answer: "keep" } }] });
    expect(await summary()).toEqual(["NUT||4"]);
    for (const countedCount of [1, 0]) {
      expect(await importing(corrected, { answers: { counts: "count" } })).toMatchObject({ countedCount });
    }
    expect(await importer.unit.ledgerOf((await stock())[0])).toMatchObject([
      { type: "adjust", delta: 3, balance: 7 },
      {},
    ]);
  });

  test("records no count over an issue that came after the preview", async () => {
    await importing(lines("Item,Qty", "NUT,10"));
    const counted = lines("Item,Qty", "NUT,8");
    const { version } = await importing(counted, { commit: false });
    await importer.unit.lead.post("/transactions", issue((await stock())[0], 3)).expect(201);
    const { warnings } = await importing(counted, { answers: { "count:2": "count" }, seenVersion: version });
    expect(warnings.map(({ message }) => message).join()).toContain("changed after the preview");
    expect(await summary()).toEqual(["NUT||7"]);
  });

  test("keeps a serial on its item when its row gives another bin, or has lost its zeros", async () => {
    await importing(lines("Item,Serial,Bin", "METER,00123,A", "METER,S2,A"));
    await importing(lines("Item,Serial,Bin", "METER,123,A", "METER,S2,B", "METER,S3,A"));
    expect(await summary()).toEqual(["METER|A|3"]);
  });
});

describe("an export", () => {
  const exported = async (edit = (rows) => rows) => csvOf(edit(await exportedRowsOf(importer.unit)));

  beforeEach(async () => {
    const { unit } = importer;
    await unit.addItem({ nomenclature: "BOLT", partNumber: "0042", quantity: 4, location: "3-4", notes: "Old" });
    const meter = await unit.addSerialized(["00123", "S2"], { nomenclature: "METER", location: "T" });
    await unit.lead
      .post(
        "/transactions",
        issue(
          meter,
          meter.serials.find(({ serialNumber }) => serialNumber === "00123"),
        ),
      )
      .expect(201);
  });

  test("that was edited lists its changes, and applies them once", async () => {
    const file = await exported(([bolt, lent, other]) => [
      { ...bolt, Min: 2, Bin: "", Nomenclature: "BOLT,MACHINE", Notes: "New" },
      lent,
      { ...other, Condition: "Worn" },
    ]);
    const changes = ["condition Worn", "location ", "minLevel 2", "nomenclature BOLT,MACHINE", "notes New"];
    expect(changesIn(await importing(file, { commit: false })).sort()).toEqual(changes);
    expect(await importing(file)).toMatchObject({ changedCount: 2, problems: [], warnings: [] });
    const [bolt, meter] = await stock();
    expect(bolt).toMatchObject({ nomenclature: "BOLT,MACHINE", minLevel: 2, location: "", notes: "New", quantity: 4 });
    expect((await importer.unit.readItem(meter)).serials.map(({ condition }) => condition).sort()).toEqual([
      "",
      "Worn",
    ]);
    expect(await importing(file)).toMatchObject(NOTHING);
  });

  test("that another copy has changed meanwhile is asked about, and can then undo that edit", async () => {
    const original = await exported();
    await importing(original.replace("'3-4", "Z"));
    expect(await importing(original)).toMatchObject({ changedCount: 0, questions: [{ id: "conflicts" }] });
    expect(await importing(original, { answers: { conflicts: "file" } })).toMatchObject({ changedCount: 1 });
    expect((await stock())[0].location).toBe("3-4");
  });

  test("whose codes a spreadsheet took for numbers changes nothing", async () => {
    const file = await exported();
    expect(file).toMatch(/'0042.*'3-4[^]*'00123/);
    expect(await importing(file.replace(/'0+/g, ""))).toMatchObject({ ...NOTHING, warnings: [] });
  });

  test("with a serial's bin changed gives one item, and with a row copied, ID and all, a new one", async () => {
    const file = await exported(([bolt, lent, other]) => [
      { ...bolt, Nomenclature: "NUT", "Part number": "" },
      bolt,
      lent,
      { ...other, Bin: "U" },
    ]);
    expect(await importing(file)).toMatchObject({
      itemCount: 1,
      serialCount: 0,
      changedCount: 1,
    });
    expect(await importing(file)).toMatchObject(NOTHING);
    expect(await summary()).toEqual(["BOLT|3-4|4", "METER|U|1", "NUT|3-4|4"]);
  });

  test("changes no unit, status or holder, and corrects a serial's number", async () => {
    const file = await exported(([bolt, lent, other]) => [
      { ...bolt, "Unit of issue": "HD", Category: "tool" },
      { ...lent, Status: "on_hand", "Issued to": "" },
      { ...other, "Serial number": "S3" },
    ]);
    const answer = await importing(file);
    expect(changesIn(answer)).toEqual(["category tool", "serialNumber S3"]);
    expect(answer.warnings.map(({ column }) => column)).toEqual(["Unit of issue", "Status"]);
    expect(answer).toMatchObject({ serialCount: 0, problems: [] });
  });

  test("of another section is asked about first, and its serials are asked about again", async () => {
    const file = await exported();
    const intoB = (answers) => importing(file, { as: "admin", sectionId: importer.unit.sections.b.id, answers });
    const { questions, ...first } = await intoB();
    expect(first).toMatchObject({ ...NOTHING, problems: { length: 3 } });
    expect(await intoB({ [questions[0].id]: "without_stock" })).toMatchObject({ itemCount: 2, totalQuantity: 0 });
    const withStock = { [questions[0].id]: "with_stock" };
    expect(await intoB(withStock)).toMatchObject({ itemCount: 0, serialCount: 0 });
    expect(await intoB({ ...withStock, movedSerials: "new" })).toMatchObject({ serialCount: 1, onLoan: 0 });
  });
});
