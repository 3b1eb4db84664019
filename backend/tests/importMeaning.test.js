import fs from "node:fs";
import fc from "fast-check";
import { IMPORT_FIELDS } from "#domain/importing.js";
import { backendForFile } from "./support/backend.js";
import { importerForEachTest, lines } from "./support/importing.js";
import { csvOf } from "./support/spreadsheets.js";

const importer = importerForEachTest(backendForFile());
const { importing, stock } = importer;

const sheet = (name) => fs.readFileSync(new URL(`sheets/${name}.csv`, import.meta.url));
const said = ({ warnings }) => warnings.map(({ message }) => message).join("\n");
const answersOf = ({ questions }) => Object.fromEntries(questions.map(({ id, answer }) => [id, answer]));
const previewing = (file, fields) => importing(file, { commit: false, ...fields });

test.each(
  Object.entries({
    "no-unit": [
      { quantity: 200, unitOfIssue: "EA" },
      { nomenclature: "HOSE CLAMP", partNumber: "HC-20", quantity: 12, unitOfIssue: "EA", location: "A-1" },
    ],
    "supply-system-headings": [
      { niin: "001234567", unitOfIssue: "HD", quantity: 3, location: "A01B2", minLevel: 1 },
      { niin: "012345678", nomenclature: "FILTER ELEMENT,FLUID", quantity: 12, location: "A01A1", minLevel: 4 },
    ],
    "authorized-and-on-hand": [{ quantity: 3, stockTo: 4, fsc: "5120", niin: "012345678" }],
    "tools-out-and-broken": [{ quantity: 4, quantityOut: 2, quantityMissing: 1 }],
    "stock-means-quantity": [
      { nomenclature: "RIVET", quantity: 1234567, niin: null, partNumber: null },
      { nomenclature: "WRENCH", quantity: 14, niin: null },
    ],
    "unit-means-company": [{ unitOfIssue: "EA", quantity: 3 }],
    "unit-in-quantity": [
      { quantity: 2.5, unitOfIssue: "GL" },
      { quantity: 2, unitOfIssue: "BX" },
      { quantity: 3, unitOfIssue: "EA" },
    ],
    "own-categories": [{ category: "pol" }, { category: "bench_stock" }, { category: "tool" }],
    "null-serials": [
      { category: "bench_stock", quantity: 1 },
      { category: "bench_stock", quantity: 2 },
    ],
    "assigned-property": [6, 3, 1, 2].map((quantity) => ({ quantity, quantityOut: 0 })),
    "shop-means-supplier": [4, 5, 2, 1].map((quantity) => ({ quantity })),
    "who-has-it": [{ quantity: 1, quantityOut: 2, quantityMissing: 1, dueOn: null }],
    "total-on-each-serial": [{ quantity: 4 }, { quantity: 3, category: "serialized" }],
    "one-row-each": Array(3).fill({ quantity: 1, category: "serialized" }),
    "kit-components": [
      [1, 1],
      [0, 1],
      [1, 1],
      [10, 12],
    ].map(([quantity, stockTo]) => ({ quantity, stockTo })),
    "names-like-footers": [6, 0, 2, 5].map((quantity) => ({ quantity })),
  }),
)("%s.csv needs no further input, and adds nothing the second time", async (name, items) => {
  expect(await importing(sheet(name))).toMatchObject({ problems: [] });
  expect(await stock()).toMatchObject(items);
  expect(await importing(sheet(name))).toMatchObject({ itemCount: 0, changed: [], sameCount: items.length });
});

test.each([
  ["Nomen,QTY O/H,Auth Qty,Bin Loc", "NUT,3,4,A", "nomenclature quantity stockTo location"],
  ["ItemName,QtyOnHand,ReorderLevel,MfgPartNo", "NUT,3,1,N-1", "nomenclature quantity minLevel partNumber"],
  ["Gear,Size,# in stock,Qty (on order)", "BOOTS,9,3,5", "nomenclature nameDetail quantity -"],
  ["S/N,Item,Description,Total", "1,X-100,NUT,3", "- partNumber nomenclature quantity"],
  ["Material,Units,Count", "Safety wire,rolls,3", "nomenclature unitOfIssue quantity"],
  ["Stock,Name,On hand,Qty", "5120-01-234-5678,NUT,yes,3", "niin nomenclature - quantity"],
  ["Stock No,Noun,Qty,Min", "1001,NUT,3,as needed", "partNumber nomenclature quantity -"],
  ["Ref,Tool,Pack,Qty,Type", "5120-01-234-5678,AWL,each,3,curved", "niin nomenclature unitOfIssue quantity -"],
  ["Item,Qty,Borrower,Due,Cal due", "JACK,1,SGT Example,2027-02-01,2027-03-31", "nomenclature quantity holder - dueOn"],
  ["Matl No.,Matl Desc,Unrestricted-Use Stock,Reorder Pt", "012345678,NUT,3,1", "niin nomenclature quantity minLevel"],
  ["Name,Item,Stock level,On hand,Who", "SGT Example,JACK,5,1,SGT Example", "- nomenclature stockTo quantity holder"],
  ["Item,Qty,Borrower,Due", "JACK,1,SGT Example,2027-02-01", "nomenclature quantity holder dueBack"],
])("the headings %s over %s are believed as %s", async (header, row, fields) => {
  const { columns } = await previewing(lines(header, row));
  expect(columns.map(({ field }) => field ?? "-").join(" ")).toBe(fields);
});

test("a column that is doubted, or that has a rival, is named", async () => {
  expect(said(await previewing(sheet("two-quantities")))).toMatch(
    /Two columns could be “Quantity”.*column D.*column E/,
  );
  expect(said(await previewing(sheet("unit-means-company")))).toMatch(/“Unit” in column C.*left out/);
});

test("a column that is left out is named where it would change what is on hand", async () => {
  expect(said(await previewing(lines("Item,Qty,Qty out", "JACK,7,2")))).toMatch(/“Qty out”.*not taken off/);
  expect(said(await previewing(lines("Item,Qty,Platoon", "JACK,4,1st", "JACK,3,2nd")))).toMatch(/differ in “Platoon”/);
});

test.each([
  ["Serviceable", "Yes", "No"],
  ["Broken?", "", "x"],
  ["Status", "N/A", "Not available"],
  ["Cond", "A", "F"],
])("under %s, %j is on hand and %j is not", async (heading, good, bad) => {
  const answer = await previewing(lines(`Item,Qty,${heading}`, `JACK,4,${good}`, `JACK,1,${bad}`));
  expect(answer).toMatchObject({ totalQuantity: 4, lostOrBroken: 1 });
});

test("a vague column of people opens loans only where some rows have one, and Out with 0 is out of stock", async () => {
  expect(await previewing(lines("Item,Qty,User", "JACK,4,Test lead", "SAW,1,Test lead"))).toMatchObject({ onLoan: 0 });
  expect(await previewing(lines("Item,Qty,User", "JACK,4,", "SAW,1,Test lead"))).toMatchObject({ onLoan: 1 });
  expect(await previewing(lines("Item,Qty,Status", "RAG,0,Out"))).toMatchObject({ itemCount: 1, problems: [] });
});

test("a name alone heads a group, unless the person says otherwise or the list is not yet counted", async () => {
  const file = lines("Item,Qty", "TOOLS,", "JACK,4", "SAW,1");
  expect(await previewing(file)).toMatchObject({ itemCount: 2 });
  expect(await previewing(file, { answers: { loneNames: "items" } })).toMatchObject({ itemCount: 3 });
  expect(await previewing(lines("Item,Qty", "AWL,", "JACK,", "SAW,1"))).toMatchObject({ itemCount: 3 });
  expect(await previewing(lines("Item,Qty", "AWL,", "JACK,"))).toMatchObject({ itemCount: 2 });
});

test("a header may take two rows, and a second column of words keeps alike names apart", async () => {
  await importing(lines("Item,Description,Quantity,", ",,Auth,OH", "Wrench,1/2 in,4,3", "Wrench,3/4 in,4,2"));
  expect(await stock()).toMatchObject([
    { nomenclature: "Wrench, 1/2 in", quantity: 3 },
    { nomenclature: "Wrench, 3/4 in", quantity: 2 },
  ]);
});

test("a list with no headings loses no row when its columns are matched by hand", async () => {
  await importing(lines("BOLT,4", "NUT,5"), { columns: { nomenclature: 0, quantity: 1 } });
  expect(await stock()).toMatchObject([{ quantity: 4 }, { quantity: 5 }]);
});

test("a missing unit and each unknown word are asked once, and the answer counts for all their rows", async () => {
  const file = lines("Item,Qty,Category", "AWL,1,Hand tools", "SAW,2,hand  Tools", "RAG,3,Cleaning");
  const preview = await previewing(file);
  expect(answersOf(preview)).toEqual({ unit: "EA", "category:hand tools": "tool", "category:cleaning": "bench_stock" });
  expect(said(preview)).toContain("EA is assumed");
  await expect(importing(file, { answers: { unit: "dozens" } })).rejects.toMatchObject({ status: 422 });
  await expect(importing(file, { answers: { "category:cleaning": "x" } })).rejects.toMatchObject({ status: 422 });
  await importing(file, { answers: { unit: "KT", "category:hand tools": "other" } });
  expect((await stock()).map(({ unitOfIssue, category }) => `${unitOfIssue} ${category}`)).toEqual([
    "KT other",
    "KT bench_stock",
    "KT other",
  ]);
});

test("a unit in the heading is suggested, and a quantity in another unit than its row's is reported", async () => {
  expect(answersOf(await previewing(lines("Item,Qty (gal)", "OIL,2")))).toEqual({ unit: "GL" });
  const { problems } = await previewing(lines("Item,UI,Qty", "SCREW,HD,50 EA", "RAG,EA,3 missing", "NUT,EA,x3"));
  expect(problems.map(({ row }) => row)).toEqual([2, 3]);
});

test("rows go to the sections that they name, and an unknown or forbidden one is asked about", async () => {
  const { a, b } = importer.unit.sections;
  const file = sheet("two-sections");
  const asLead = await previewing(file);
  expect(asLead).toMatchObject({
    itemCount: 0,
    problems: { length: 2 },
    questions: [{ options: [a.id, "leave_out"] }, {}],
  });
  await expect(importing(file, { answers: { "section:section b": b.id } })).rejects.toMatchObject({ status: 422 });

  await importer.unit.admin.patch(`/sections/${a.id}`, { name: "Section A" }).expect(200);
  await importing(file, { as: "admin" });
  expect(Object.fromEntries((await stock()).map((item) => [item.sectionId, item.quantity]))).toEqual({
    [a.id]: 4,
    [b.id]: 3,
  });
});

test("stock that is not on the shelf is never counted as on hand", async () => {
  const file = lines(
    "Item,UI,Qty,Category,Status,Condition",
    "FILTER,EA,5,Bench stock,In stock,worn",
    "FILTER,EA,2,Bench stock,Disposed,",
    "FILTER,EA,3,Bench stock,,Damaged",
    "FILTER,EA,7,Bench stock,Reserved,",
  );
  const answer = await importing(file, { answers: { "status:reserved": "turned_in" } });
  expect(await stock()).toMatchObject([{ quantity: 5, notes: "Condition: worn" }]);
  expect(answer.warnings.filter(({ code }) => !code).map(({ row }) => row)).toEqual([3, 4, 5]);
});

test("what is signed out opens a loan, what is broken or lost is listed, and neither happens twice", async () => {
  const file = lines(
    "Item,Qty,Serial,Status,Condition,Signed out to,Due back,Cal due",
    "JACK,4,,,Good,,,",
    "JACK,2,,,,SGT Example,31 Mar 2027,",
    "JACK,1,,,Needs repair,,,",
    "METER,1,S1,In use,,Test mechanic,,1 Jan 2020",
    "METER,1,S2,Missing,,,,",
  );
  await importing(file);
  expect(await importing(file)).toMatchObject({ sameCount: 2, onLoan: 0 });
  const read = async (route) => (await importer.unit.admin.get(route).expect(200)).body;
  expect(await stock()).toMatchObject([
    { category: "tool", quantity: 4, quantityOut: 2, quantityMissing: 1 },
    { quantity: 0, quantityOut: 1, quantityMissing: 1, dueOn: null },
  ]);
  expect((await read("/signed-out")).holdings).toContainEqual(
    expect.objectContaining({ holder: "SGT Example", dueAt: expect.stringMatching(/^2027-03-31/) }),
  );
  expect((await read("/incidents")).incidents.map(({ cause }) => cause).sort()).toEqual(["broken", "lost"]);
});

test.each([
  ["Pacific/Honolulu", "2027-04-01T09:59:59.000Z"],
  ["Pacific/Kwajalein", "2027-03-31T11:59:59.000Z"],
  ["America/Santiago", "2027-04-01T02:59:59.000Z"],
])("a loan is due at the end of its day in %s", async (tz, dueAt) => {
  await importing(lines("Item,Qty,Signed out to,Due back", "JACK,2,SGT Example,31 Mar 2027"), { tz });
  expect((await importer.unit.admin.get("/signed-out").expect(200)).body.holdings).toMatchObject([{ dueAt }]);
});

test("a date that can be read two ways follows the file's other dates, or else is asked about", async () => {
  const daysIn = async (dates, answers) => {
    const file = lines("Item,Qty,Expires", ...dates.map((date, at) => `OIL ${at},1,${date}`));
    const { preview, questions } = await previewing(file, { answers });
    return [...preview.map(({ dueOn }) => dueOn), questions.some(({ id }) => id === "dateOrder")];
  };
  expect(await daysIn(["3/4/27", "31/3/27"])).toEqual(["2027-04-03", "2027-03-31", false]);
  expect(await daysIn(["3/4/27", "5/5/27"])).toEqual(["2027-03-04", "2027-05-05", true]);
  expect(await daysIn(["3/4/27"], { dateOrder: "dayFirst" })).toEqual(["2027-04-03", true]);
  await importing(lines("Item,Qty,Expires,Common name", "OIL,1,2027-04-03,Slick"));
  expect(await stock()).toMatchObject([{ dueOn: "2027-04-03", dueFor: "shelf_life", shopName: "Slick" }]);
  expect(await importing(lines("Item,Qty,Expires", "OIL,1,03/04/2027"))).toMatchObject({ sameCount: 1 });
});

test("rows with different dates and no lots stay apart, and keep their items when their order changes", async () => {
  const lots = async () => (await stock()).map(({ dueOn, quantity }) => `${dueOn} ${quantity}`).sort();
  const [header, ...rows] = String(sheet("lots"))
    .replace("Lot,", "Line,")
    .replace(/,[LB]\d+,/g, ",1,")
    .trim()
    .split(/\r?\n/);
  expect(await importing(lines(header, ...rows))).toMatchObject({ problems: [] });
  expect(await lots()).toEqual(["1999-04-15 12", "2027-09-30 3", "2028-11-30 24"]);
  expect(await importing(lines(header, ...rows.toReversed()))).toMatchObject({ sameCount: 3 });
  // A new lot in the place of the old one must not give the old stock its date.
  const newLot = lines(header, rows[2].replace(",3,", ",9,").replace("3Q27", "3Q29"));
  expect(await importing(newLot)).toMatchObject({ changedCount: 0, possiblySameCount: 1 });
});

test("a date that may be a month or a day, or a year or a Julian date, is asked about once", async () => {
  const file = lines("Item,Qty,Expires", "OIL,1,Nov-28", "GREASE,1,Dec-28", "GLUE,1,2029");
  const { questions, preview } = await previewing(file, { answers: { "dateForm:month": "thisYear" } });
  expect(questions.map(({ id, count }) => `${id} ${count}`)).toEqual(["dateForm:month 2", "dateForm:year 1", "unit 3"]);
  expect(preview.map(({ dueOn }) => dueOn.slice(5))).toEqual(["11-28", "12-28", "12-31"]);
});

test("a date beside loans is the day they are due back, and no serial's", async () => {
  await importing(sheet("who-has-it"));
  const { holdings } = (await importer.unit.admin.get("/signed-out").expect(200)).body;
  expect(holdings.map(({ dueAt }) => dueAt.slice(0, 10)).sort()).toEqual(["2026-12-01", "2027-02-05"]);
  expect((await importer.unit.readItem((await stock())[0])).serials).toMatchObject(Array(4).fill({ dueOn: null }));
});

test.each([
  ["a word that would sign everything out", "Status", ["Assigned", "Assigned", "In use"], /taken as on hand/],
  ["Issued on most rows, with no holder", "Status", ["Issued", "Issued", "OK"], /no name is taken as on hand/],
  ["a word that would dispose of everything", "Status", ["Transferred", "Transferred", "OK"], /taken as on hand/],
  ["sections that the unit does not have", "Section", ["Top", "Middle", "Top"], /go to the chosen one/],
  ["serials that cannot be", "Serial", ["L-1", "L-2", "L-3"], /would refuse most of its rows/],
  ["dates that are mostly none", "Due date", ["soon", "later", "2027-03-31"], /would refuse most of its rows/],
  ["a shop's own numbers as stock numbers", "NSN", ["123", "456", "012345678"], /is read as “Part number”/],
  ["places too long for a bin", "Where", ["x", "y", "z"].map((cell) => cell.repeat(70)), /would refuse most/],
])("%s costs no row, and the preview says so", async (_, heading, cells, message) => {
  const answer = await previewing(
    csvOf([["Item", "Qty", heading], ...cells.map((cell, at) => [`JACK ${at}`, 2, cell])]),
  );
  expect(answer).toMatchObject({ itemCount: 3, totalQuantity: 6, problems: [] });
  expect(said(answer)).toMatch(message);
});

test("a few lost or broken rows are read among many statuses that mean nothing", async () => {
  const file = lines("Item,Qty,Tool status", "JACK,1,Active", "SAW,1,Active", "AWL,1,Missing");
  expect(await previewing(file)).toMatchObject({ totalQuantity: 2, lostOrBroken: 1 });
});

test("signed-out rows that name nobody are asked about once", async () => {
  const file = lines("Item,Qty,Status", "JACK,4,", "JACK,1,Checked out", "SAW,3,", "SAW,2,On loan");
  const answer = await previewing(file);
  expect(answer).toMatchObject({ totalQuantity: 7, onLoan: 3, problems: [] });
  expect(answer.questions[0]).toMatchObject({ id: "noHolder", count: 2 });
  expect(await previewing(file, { answers: { noHolder: "on_hand" } })).toMatchObject({ totalQuantity: 10, onLoan: 0 });
});

test("with no quantity found, the first question offers the columns of numbers", async () => {
  const file = lines("Item,Maker,Got,Price", "JACK,Acme,4,9.50", "SAW,Acme,3,2.00");
  const { questions, totalQuantity } = await previewing(file);
  expect([questions[0].id, questions[0].options, totalQuantity]).toEqual([
    "quantity",
    ["2", "3", "one_each", "none"],
    0,
  ]);
  expect(await previewing(file, { answers: { quantity: "2" } })).toMatchObject({ totalQuantity: 7 });
  expect(await previewing(file, { answers: { quantity: "one_each" } })).toMatchObject({ totalQuantity: 2 });
});

test("a tag is no serial where the rows have quantities", async () => {
  expect(await previewing(lines("Item,Tag,Qty", "JACK,T1,1", "SAW,T2,1", "RAG,T3,9"))).toMatchObject({
    totalQuantity: 11,
  });
});

test("totals, group headings, footers and a second table are reported, and are no items", async () => {
  const answer = await importing(
    lines(
      "Test list,,",
      "Item,Qty,Bin",
      "HARDWARE,,",
      "NUT,4,A",
      "BOLT,6,A",
      "Hardware total,10,",
      "TOTAL STATION,1,B",
      "Total of everything,11,",
      "Counted by:,Test lead,",
      "Bin,Qty,Nomenclature",
      "C,2,AWL",
    ),
  );
  expect(answer).toMatchObject({ itemCount: 3, totalQuantity: 11, problems: [{ row: 11 }] });
  expect(answer.warnings.filter(({ code }) => code === "no_item").map(({ row }) => row)).toEqual([1, 3, 6, 8, 9, 10]);
});

test("the rows with problems come as a file that can be corrected and imported", async () => {
  const { problemRows } = await importing(lines("Item;Qty", "NUT;1.200", "OIL;2,5", "NUT;some", "=PIN;few"));
  expect(problemRows).toMatch(/^.Row;Problem;Item;Qty\r\n2;None.*\r\n4;.*not a number.*\r\n5;.*;"'=PIN";few\r\n$/);
  const corrected = problemRows.replace(/some\r/, "3\r").replace(/few\r/, "1\r");
  await importing(corrected);
  await importing(corrected);
  expect((await stock()).map(({ nomenclature, quantity }) => `${nomenclature} ${quantity}`)).toEqual([
    "=PIN 1",
    "NUT 1203",
    "OIL 2.5",
  ]);
});

test("every filled row is an item or is in the report, which shows no name from the code", async () => {
  const cell = fc.constantFrom(
    ...["", "", "NUT", "Total", "Page 1", "3", "2 boxes", "EA", "N/A", "Broken", "Out", "S1", "012345678", "3/4/27"],
    ...["Item", "Qty", "x".repeat(70), "#REF!", "Section B"],
  );
  const headings = [
    "NSN",
    "Qty",
    "UI",
    "Serial",
    "Status",
    "Issued to",
    "Due date",
    "Category",
    "Section",
    "Bin",
    "Min",
  ];
  const codeName = new RegExp(IMPORT_FIELDS.filter((field) => /[A-Z]/.test(field)).join("|") + "|undefined|null");
  const rows = fc.array(fc.array(cell, { maxLength: 5 }), { maxLength: 8 });
  const isAccountedFor = async (header, body) => {
    const table = [["Nomenclature", ...header], ["BOLT"], ...body];
    const answer = await previewing(csvOf(table)).catch((error) => error);
    if (answer.status === 422) return;
    const findings = [...answer.problems, ...answer.warnings];
    const reported = new Set(
      [...answer.problems, ...answer.warnings.filter(({ code }) => code === "no_item")].map(({ row }) => row),
    );
    const inItems = answer.preview.reduce((sum, { rowCount }) => sum + rowCount, 0);
    const headerRows = table
      .slice(0, answer.headerRow)
      .filter((cells, at) => cells.some(Boolean) && !reported.has(at + 1));
    expect(inItems + reported.size + headerRows.length).toBe(table.filter((cells) => cells.some(Boolean)).length);
    expect(findings.map(({ column, message }) => `${column ?? ""} ${message}`).join()).not.toMatch(codeName);
  };
  const header = fc.shuffledSubarray(headings, { minLength: 4, maxLength: 4 });
  await fc.assert(fc.asyncProperty(header, rows, isAccountedFor), { seed: 16, numRuns: 200 });
});
