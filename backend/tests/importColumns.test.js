import { backendForFile } from "./support/backend.js";
import { importerForEachTest, lines, said, sheet } from "./support/importing.js";
import { csvOf } from "./support/spreadsheets.js";

const { importing, previewing, stock } = importerForEachTest(backendForFile());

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
