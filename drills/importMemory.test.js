import { MAX_IMPORT_ROWS } from "#domain/importing.js";
import { installationsPerTest } from "../backend/tests/support/installation.js";
import { csvOf, importAs, withPart, workbookOf, workbookOfXml } from "../backend/tests/support/spreadsheets.js";
import { peakMemoryOf } from "./support/memory.js";
import { say } from "./support/programs.js";

const CAP_MB = 512;
const MB = 2 ** 20;

const start = installationsPerTest();

const listOf = (noteLength, aisle = "A") => [
  ["NSN", "Item", "UI", "Qty", "Bin", "Notes"],
  ...Array.from({ length: MAX_IMPORT_ROWS }, (_, at) => [
    ...[String(10 ** 8 + at), `PART ${at}`, "EA", 1, `${aisle}${at % 99}`],
    `${at}’`.padEnd(noteLength, "n"),
  ]),
];

/** The same archive, claiming that each part unpacks to 1,000 bytes. */
function withFalseSizes(file) {
  for (let at = 0; (at = file.indexOf("PK\x01\x02", at + 1, "latin1")) > 0;) file.writeUInt32LE(1000, at + 24);
  return file;
}

const repeatedEverywhere = (xml) =>
  xml
    .replace("<table:table-row", '$& table:number-rows-repeated="1000000"')
    .replace("<table:table-cell", '$& table:number-columns-repeated="1000"');

const manySpaces = (xml) => xml.replace(">Item<", '>A<text:s text:c="250000000"/>B<');

/** Each file, and the status that it gets. */
const FILES = {
  "the largest CSV, and again with new bins": () => ["A", "B"].map((aisle) => [csvOf(listOf(370, aisle)), 200]),
  "the largest .xlsx": () => [[workbookOf({ Stock: listOf(370) }), 200]],
  "the largest .xls": () => [[workbookOf({ Stock: listOf(100) }, "biff8"), 200]],
  "the largest .ods": () => [[workbookOf({ Stock: listOf(200) }, "ods"), 200]],
  "workbooks that hold too much": () => [
    [workbookOfXml(`<row>${"<c><v>1</v></c>".repeat(200)}</row>`.repeat(15_000)), 413],
    [withPart(workbookOf({ Stock: [["Item"]] }, "ods"), "content.xml", repeatedEverywhere), 413],
    [withPart(workbookOf({ Stock: [["Item"]] }, "ods"), "content.xml", manySpaces), 413],
    [workbookOf({ Stock: [["Item", "Qty"], ...Array(20_000).fill(["N".repeat(30_000), "some"])] }), 413],
    ["a\n".repeat(10 * MB), 413],
    [withFalseSizes(workbookOfXml(" ".repeat(300 * MB))), 422],
    [`<table>${`<tr>${"<td>1</td>".repeat(20)}</tr>`.repeat(95_000)}</table>`, 413],
  ],
};

test.each(Object.keys(FILES))(`the server stays under ${CAP_MB} MB with %s`, async (name) => {
  const files = FILES[name]();
  const server = await start({ NODE_OPTIONS: "--max-old-space-size=256" });
  const { admin, sections } = await server.newUnit();
  const peak = await peakMemoryOf(server.pid(), async () => {
    for (const [file, status] of files) {
      for (const commit of status === 200 ? ["false", "true"] : ["true"]) {
        await importAs(admin, sections.a.id, file, { commit, whole: "true" }).expect(status);
      }
    }
  });
  say(`${name}: ${peak} MB`);
  expect(peak).toBeLessThan(CAP_MB);
});
