import fc from "fast-check";
import { IMPORT_FIELDS } from "#domain/importing.js";
import { backendForFile } from "./support/backend.js";
import { importerForEachTest, lines, said, sheet } from "./support/importing.js";
import { csvOf } from "./support/spreadsheets.js";

const importer = importerForEachTest(backendForFile());
const { importing, previewing, stock } = importer;

const answersOf = ({ questions }) => Object.fromEntries(questions.map(({ id, answer }) => [id, answer]));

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
