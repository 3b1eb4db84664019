import fc from "fast-check";
import iconv from "iconv-lite";
import { Refusal } from "#domain/errors.js";
import { createFindings } from "../services/import/findings.js";
import { createQuestions } from "../services/import/questions.js";
import { readingsOfDate } from "../services/import/reading/dates.js";
import { readSheet } from "../services/import/reading/sheet.js";
import { csvOf, workbookOf } from "./support/spreadsheets.js";

async function read(file) {
  const findings = createFindings();
  const sheet = await readSheet(Buffer.from(file), {
    findings,
    sections: [],
    questions: createQuestions({}, findings),
  });
  return { ...sheet, faults: findings.faults() };
}

/** Each row's item, or its fault. */
async function itemsIn(file) {
  const { records, faults } = await read(file);
  const itemOf = ({ item: { fsc, ...item }, quantity }) => ({ ...item, quantity });
  return [...records, ...faults].sort((a, b) => a.row - b.row).map((found) => (found.item ? itemOf(found) : found));
}

const lines = (...rows) => rows.join("\n");

const HEADER = ["NSN", "Nomenclature", "UI", "Qty", "Bin"];
const ROWS = [
  ["5120-01-234-5678", "MECHANIC’S KIT – ÜBER", "Kit", 2, "T-1"],
  ["001234567", 'WRENCH,BOX 1/2"', "ea", 1200, "T-2"],
  ["9150-00-111-2222", "OIL; Ø5 µm", "Gallons", 2.5, "P-1"],
];
const LIST = [HEADER, ...ROWS];
const ITEMS = [
  { niin: "012345678", nomenclature: "MECHANIC’S KIT – ÜBER", unitOfIssue: "KT", quantity: 2, location: "T-1" },
  { niin: "001234567", nomenclature: 'WRENCH,BOX 1/2"', unitOfIssue: "EA", quantity: 1200, location: "T-2" },
  { niin: "001112222", nomenclature: "OIL; Ø5 µm", unitOfIssue: "GL", quantity: 2.5, location: "P-1" },
];
const withQuantities = (...quantities) => [HEADER, ...ROWS.map((row, at) => row.with(3, quantities[at]))];
const TITLES = [["TEST LIST, Bay 2"], ["Unit:", "Test", "Name:", "Test lead"], []];

test.each(
  Object.entries({
    "CSV UTF-8": `\ufeff${csvOf(LIST)}`,
    "UTF-8 with no mark": csvOf(LIST),
    "plain CSV by Excel on Windows": iconv.encode(csvOf(LIST), "windows-1252"),
    "Unicode text": iconv.encode(csvOf(LIST, { delimiter: "\t" }), "utf-16"),
    "a workbook": workbookOf({ Stock: LIST }),
    "an .xls workbook": workbookOf({ Stock: LIST }, "biff8"),
    "an .ods workbook": workbookOf({ Stock: LIST }, "ods"),
    "a workbook with a cover sheet and titles": workbookOf({ Cover: TITLES, Stock: [...TITLES, ...LIST] }),
    "a workbook with numbers for stock numbers": workbookOf({
      Stock: [HEADER, ...[5120012345678, 1234567, 9150001112222].map((niin, at) => ROWS[at].with(0, niin))],
    }),
    "semicolons and decimal commas": csvOf(withQuantities("2", "1.200", "2,5"), { delimiter: ";" }),
    "semicolons and decimal points": csvOf(withQuantities("2", "1,200", "2.5"), { delimiter: ";" }),
    "bars, after a separator hint": `sep=|\r\n${csvOf(LIST, { delimiter: "|" })}`,
    "thousands commas": csvOf(withQuantities("2.00", "1,200.00", "2.50")),
    "thousands spaces": csvOf(withQuantities("2", "1\u00a0200", "2.5")),
    "NUL padding and a closing Ctrl-Z": `${csvOf(LIST).replace("T-1", "T-1\0")}\r\n\x1a`,
    "LF line ends": csvOf(LIST, { newline: "\n" }),
    "CR line ends": csvOf(LIST, { newline: "\r" }),
    "mixed line ends": csvOf(LIST, { quotes: true }).replace('T-1"\r\n', 'T-1"\n'),
    "title rows": csvOf([...TITLES, ...LIST], { delimiter: ";" }),
    "empty rows": csvOf([[], HEADER, ["", "", "", "", ""], ROWS[0], [], ROWS[1], ROWS[2], [], []]),
    "other headings, case and order": csvOf(
      [[" stock no. ", "NOUN", "u/i", "On-Hand", "LOCATION"], ...ROWS].map((row) => [...row].reverse()),
    ),
    "line numbers under Item": csvOf([["Item", ...HEADER], ...ROWS.map((row, at) => [at + 1, ...row])]),
    "page headers, totals and footers": csvOf([
      ...[HEADER, ROWS[0], ["Page 1 of 2"], HEADER, ROWS[1], ROWS[2]],
      ...[["", "Grand total", "", 1204.5], [], ["Checked against the shelf"]],
    ]),
  }),
)("one list gives the same items as %s", async (_, file) => {
  expect(await itemsIn(file)).toEqual(ITEMS);
});

test.each([
  [",", ["1,000", "7"], [1000, 7]],
  [",", ["1.125", "7"], [1.125, 7]],
  [",", ["1,125", "0,5"], [1.125, 0.5]],
  [";", ["1,125", "0,5"], [1.125, 0.5]],
  [";", ["1.000", "1.000.000"], [1000, 1e6]],
  [";", ["1,000", "7"], [null, 7]],
  [";", ["1.000", "7"], [1000, 7]],
  [";", ["1.125", "7"], [null, 7]],
  ["\t", ["1,000", "7"], [1000, 7]],
  ["\t", ["1,125", "7"], [null, 7]],
  [",", ["1,000", "0,5", "0.5"], [null, 0.5, 0.5]],
  [",", ["-3", "some", "1.2345", "1e3"], [null, null, null, null]],
])("separated by %j, the quantities %j mean %j, where null is reported", async (delimiter, written, meant) => {
  const file = csvOf([["Item", "UI", "Qty"], ...written.map((quantity) => ["OIL", "GL", quantity])], { delimiter });
  expect((await itemsIn(file)).map(({ quantity = null }) => quantity)).toEqual(meant);
});

test("a workbook's numbers are never ambiguous, and lose their binary noise", async () => {
  const file = workbookOf({ Stock: withQuantities(1.125, 0.1 + 0.2, "2,5") });
  expect((await itemsIn(file)).map(({ quantity }) => quantity)).toEqual([1.125, 0.3, 2.5]);
});

test.each([
  ["12345678", { niin: "012345678" }],
  ['="001234567"', { niin: "001234567" }],
  ["'001234567", { niin: "001234567" }],
  ["5120-DS-TES-T001", { partNumber: "5120-DS-TES-T001" }],
  ["N/A", { nomenclature: "NUT" }],
  ["5.31E+12", { field: "niin", message: expect.stringContaining("shortened") }],
  ["5,31001E+12", { field: "niin", message: expect.stringContaining("shortened") }],
  ["5310010000000", { field: "niin", message: expect.stringContaining("shortened") }],
  ["12345", { field: "niin" }],
])("the stock number %s gives %j", async (written, expected) => {
  expect(await itemsIn(csvOf([HEADER, [written, "NUT", "EA", 1], ROWS[0]]))).toMatchObject([expected, {}]);
});

test("rows are numbered as a spreadsheet numbers them", async () => {
  const { layout, records } = await read(lines("Title", "", "Item,UI,Notes", 'A,EA,"two\nlines"', "", "B,EA,"));
  expect([layout.headerRow, ...records.map(({ row }) => row)]).toEqual([3, 4, 6]);
});

test("an item whose name starts with Total is an item", async () => {
  expect(await itemsIn(lines("Item,UI,Qty", "TOTAL STATION,EA,1", "Total,EA,1"))).toHaveLength(1);
});

test("a separator inside unquoted text is reported, and does not shift the row", async () => {
  expect(await itemsIn(lines("Item,UI,Qty", "WASHER,FLAT,EA,4"))).toMatchObject([
    { message: expect.stringMatching(/more cells/) },
  ]);
});

test("a quotation mark that would swallow rows is refused with its row", async () => {
  await expect(read(lines("Item,UI", "A,EA", '"B,EA', "C,EA"))).rejects.toThrow("Row 3 has a quotation mark");
});

test.each([
  ...["2027-03-31", "2027/3/31 0:00", "20270331", "31MAR27", "31-Mar-27", "31 March 2027", "Mar 31st, 2027", "46477"],
  ...["2027-03-31T23:00:00Z", "Wednesday, March 31, 2027", "Mar 31, 2027 12:00:00 AM", "Mar 2027", "03/2027"],
  ...["Mar-27", "03/27", "2027-03", "1Q27", "Q1 2027", "2027-Q1", "1st Qtr 27", "2QFY27", "FY27 Q2"],
  ...["27090", "2027090", "27-090"],
])("%s is the last day of March 2027", (written) =>
  expect(Object.values(readingsOfDate(written))[0]).toBe("2027-03-31"),
);

test("a short year is never put decades ahead", () => {
  const year = new Date().getUTCFullYear();
  for (let ahead = -70; ahead <= 15; ahead++) {
    expect(readingsOfDate(`4/15/${String(year + ahead).slice(2)}`)).toEqual({ monthFirst: `${year + ahead}-04-15` });
  }
  for (let ahead = -4; ahead <= 5; ahead++) {
    expect(readingsOfDate(`${(year + ahead) % 10}052`)).toEqual({ julian: `${year + ahead}-02-21` });
  }
  expect(Object.values(readingsOfDate(`4/15/${String(year + 20).slice(2)}`)).filter((day) => day > `${year}`)).toEqual(
    [],
  );
});

test.each(["2027-02-30", "soon", "13/13/2027", "27366", "27000", "5Q27", "0/0/27", "Marsh 2027", "12"])(
  "%s is no day",
  (written) => expect(readingsOfDate(written)).toEqual({}),
);

test("no bytes make the reader crash or hang", async () => {
  const damaged = (bytes) =>
    fc
      .tuple(fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { maxLength: 4 }), fc.nat(2 * bytes.length))
      .map(([edits, length]) => edits.reduce((file, [at, byte]) => file.with(at, byte), bytes).slice(0, length));
  const word = fc.constantFrom(...LIST.flat().map(String), ...',;\t"\r\n', "Serial", "Status", "constructor", "1,000");
  const files = fc.oneof(
    fc.uint8Array({ maxLength: 300 }),
    fc.array(word, { size: "medium" }).map((words) => words.join("")),
    fc.array(fc.array(fc.oneof(word, fc.string({ unit: "binary" })))).map((rows) => csvOf([HEADER, ...rows])),
    damaged(Buffer.from(csvOf(LIST))),
    ...["xlsx", "ods"].map((type) => damaged(workbookOf({ Stock: LIST }, type))),
  );
  const answers = async (file) => {
    const outcome = await read(file).catch((error) => error);
    if (outcome instanceof Refusal) expect([413, 422]).toContain(outcome.status);
    else expect(outcome).toMatchObject({ records: expect.any(Array) });
  };
  await fc.assert(fc.asyncProperty(files, answers), { seed: 6, numRuns: 600, timeout: 20_000 });
});
