import fs from "node:fs/promises";
import path from "node:path";
import fc from "fast-check";
import iconv from "iconv-lite";
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from "#domain/importing.js";
import { backendForFile } from "./support/backend.js";
import { importAs, workbookOfXml } from "./support/spreadsheets.js";
import { newUnit } from "./support/unit.js";

const FILE = "Item,UI,Qty\nBOLT,EA,4";
const backend = backendForFile();
let unit;
beforeAll(async () => (unit = await newUnit(backend)));
afterEach(async () => expect(await fs.readdir(path.join(backend.dataDir, "uploads")).catch(() => [])).toEqual([]));

const preview = (file, fields) => importAs(unit.lead, unit.sections.a.id, file, { commit: "false", ...fields });

test("only an admin, or a lead of the section, imports", async () => {
  const { a, b } = unit.sections;
  await importAs(unit.viewer, a.id, FILE).expect(403);
  await importAs(unit.maintainer, a.id, FILE).expect(403);
  await importAs(unit.lead, b.id, FILE, { commit: "false" }).expect(403);
  await importAs((await newUnit(backend)).admin, a.id, FILE).expect(404);
  expect((await unit.admin.get("/items")).body.items).toEqual([]);
  expect((await unit.admin.get("/reviews")).body.reviews).toEqual([]);
  await importAs(unit.admin, b.id, FILE).expect(200);
});

test("a request that is no proper form is refused", async () => {
  await unit.lead.post("/imports/items", { sectionId: unit.sections.a.id }).expect(422);
  await unit.lead.post("/imports/items", "--x\r\nhalf").type("multipart/form-data; boundary=x").expect(400);
  for (const fields of [{ category: "food" }, { sectionId: "x" }, { columns: "{" }, { columns: '{"niin":-1}' }]) {
    expect((await preview(FILE, fields).expect(422)).body.details).toHaveProperty(Object.keys(fields));
  }
  await preview("").expect(422);
});

test.each([
  ["utf-8", "gzip"],
  ["utf-16", "identity"],
])("a long list in %s is read and answered whole, in pieces and as %s", async (encoding, accepted) => {
  const names = Array.from({ length: 2700 }, (_, at) => `PART ${at} `.padEnd(190, "’"));
  const file = iconv.encode(["Nomenclature,UI,Qty", ...names.map((name) => `${name},EA,1`)].join("\n"), encoding);
  const { body } = await preview(file, { whole: "true" }).set("Accept-Encoding", accepted).expect(200);
  expect(body.preview.map(({ nomenclature }) => nomenclature)).toEqual(names);
});

test("the limit of rows is exact", async () => {
  const rows = (count) => `Title\nItem,UI,Qty\n${"BOLT,EA,1\n".repeat(count)}Total,,${count}`;
  expect((await preview(rows(MAX_IMPORT_ROWS)).expect(200)).body.totalQuantity).toBe(MAX_IMPORT_ROWS);
  expect((await preview(rows(MAX_IMPORT_ROWS + 1)).expect(413)).body.message).toContain("50,000 rows");
});

test("the limit of bytes is exact", async () => {
  await preview(FILE.padEnd(MAX_IMPORT_BYTES)).expect(200);
  expect((await preview(FILE.padEnd(MAX_IMPORT_BYTES + 1)).expect(413)).body.message).toContain("20 MB");
});

test("a small workbook that unpacks to far more is refused", async () => {
  const file = workbookOfXml(" ".repeat(70 * 1024 * 1024));
  expect((await preview(file).expect(413)).body.message).toContain("unpacks");
});

test("a file that exhausts the reader is refused, and the server goes on", async () => {
  await preview(workbookOfXml('<row r="900000000"><c r="A900000000"><v>1</v></c></row>')).expect(413);
  await preview(FILE).expect(200);
});

test("no bytes get a server error", async () => {
  const starts = fc.constantFrom("", "PK\x03\x04", `${FILE}\n`, "NIIN;Serial;Qty\n");
  const answers = async (start, bytes) => {
    const { status } = await preview(Buffer.concat([Buffer.from(start), bytes]), { commit: "true" });
    expect([200, 422]).toContain(status);
  };
  await fc.assert(fc.asyncProperty(starts, fc.uint8Array({ size: "medium" }), answers), { seed: 6, numRuns: 16 });
});
