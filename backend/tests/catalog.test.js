import fc from "fast-check";
import { catalogRecordsFor } from "../database/queries/catalog.js";
import { updateCatalogState, updateJob } from "../database/queries/catalogJobs.js";
import { createCatalogJobs } from "../services/catalog/jobs.js";
import { startBackend } from "./support/backend.js";
import { endOfJob, madeUpRecords, placeCatalog, PLAIN_HEADER, plainCsv, syncAs } from "./support/catalog.js";
import { apiAs, newUnit } from "./support/unit.js";

let backend, unit;
beforeEach(async () => {
  backend = await startBackend({ CATALOG_CLASSES: "91" });
  unit = await newUnit(backend);
});
afterEach(() => backend.close());

async function load(files) {
  await placeCatalog(backend, files);
  return syncAs(unit.admin);
}
const get = async (route) => (await unit.viewer.get(route).expect(200)).body;
const withoutStamp = ({ updatedAt, ...record }) => record;
const stored = async () => (await get("/niin")).records.map(withoutStamp);
const found = async (q) => (await get(`/niin/search?q=${encodeURIComponent(q)}`)).records;
const pagesLogged = () => backend.logs.filter(({ msg }) => msg === "catalog page stored").map((line) => line.processed);

test("a plain file is served in pages of 1000 by NIIN, and logged once a page", async () => {
  const records = madeUpRecords(21_500);
  const job = await load({ "a.csv": plainCsv([...records].reverse()) });
  expect(job).toMatchObject({ status: "done", processed: 21_500, total: 21_500, error: null });
  expect(pagesLogged()).toHaveLength(22);
  const served = [];
  for (let page = 1; page <= 23; page++) {
    const answer = await get(`/niin?page=${page}`);
    expect(answer).toMatchObject({ page, pages: 22, total: 21_500, partial: false });
    served.push(...answer.records.map(withoutStamp));
  }
  expect(served).toEqual(records);
  expect((await get(`/niin?after=${records[499].niin}`)).records.map(withoutStamp)).toEqual(records.slice(500, 1500));
  expect(await catalogRecordsFor(backend.services.db, [records[7].niin, "999999999"])).toEqual(
    new Map([[records[7].niin, records[7]]]),
  );
});

test("a second sync stamps only what changed, even when the clock has gone back", async () => {
  const records = madeUpRecords(5);
  await load({ "a.csv": plainCsv(records) });
  await updateCatalogState(backend.services.db, { stamp: Date.now() + 3_600_000 });
  const { asOf } = await get("/niin");
  records[2].nomenclature = "PLIERS,TEST";
  await load({ "a.csv": plainCsv(records) });
  expect((await get(`/niin?updatedSince=${asOf}`)).records.map(withoutStamp)).toEqual([records[2]]);
  expect(await found("pliers")).toHaveLength(1);
  expect(await found("washer flat")).toEqual([]);
});

test("the PUB LOG pair is joined by column name, with each NIIN's newest unit", async () => {
  const names = '"NIIN","INC","FSC","ITEM_NAME"\r\n"000000001","1","5120","CLÉ,TEST"\r\n"000000002","1","5120",""\r\n';
  const pair = (...units) => ({
    "P_FLIS_NSN.CSV": Buffer.from(`${names}"000000003","1","9150","OIL,TEST"\r\n`, "latin1"),
    "V_FLIS_MANAGEMENT.CSV": ['"UI","EFFECTIVE_DATE","NIIN"', ...units.map((row) => `${row},"000000001"`)].join("\r\n"),
  });
  const job = await load(pair('"BX","30-DEC-2019"', '"EA","02-JUL-2026"', '"PG","31-JAN-2026"'));
  expect(job).toMatchObject({ status: "done", total: 6, skipped: 1 });
  expect(await stored()).toEqual([
    { niin: "000000001", fsc: "5120", nomenclature: "CLÉ,TEST", unitOfIssue: "EA" },
    { niin: "000000003", fsc: "9150", nomenclature: "OIL,TEST", unitOfIssue: "" },
  ]);
  await load(pair('"BX","30-DEC-2019"'));
  expect((await stored())[0].unitOfIssue).toBe("BX");
});

const NAME = "KIT,MECHANIC’S – Ü";
const saved = (separator, niin = "000001234") =>
  `${PLAIN_HEADER.replaceAll(",", separator)}\r\n${[niin, "5180", `"${NAME}"`, "kt"].join(separator)}\r\n`;
test.each([
  ["UTF-8 with a mark", `\ufeff${saved(",")}`],
  ["semicolons and dropped zeros", saved(";", "1234")],
  ["a dashed NSN and blank lines", `\n${saved(",", "5180-00-000-1234")}\n\n`],
  ["numbers and words", saved(";", "1,234").replace("5180", "5180.0").replace("kt", "Kit")],
  ["a list under a title", `Catalog, January\r\n;;;\r\n${saved(";")}`],
  ["Unicode text", Buffer.from(`\ufeff${saved("\t")}`, "utf16le")],
  ["Windows' code page", Buffer.from(saved(",").replace("’", "\x92").replace("–", "\x96"), "latin1")],
])("a file saved as %s gives the same record", async (_, content) => {
  expect(await load({ "a.csv": content })).toMatchObject({ status: "done", total: 1 });
  expect(await stored()).toEqual([{ niin: "000001234", fsc: "5180", nomenclature: NAME, unitOfIssue: "KT" }]);
});

test.each([
  [{}, /DATA_DIR\/catalog.*niin, fsc, nomenclature and unit_of_issue.*P_FLIS_NSN/],
  [{ "list.csv": "a,b\n1,2\n" }, /list.csv does not start with a catalog's header/],
  [{ "P_FLIS_NSN.CSV": "FSC,NIIN,ITEM_NAME\n" }, /Put V_FLIS_MANAGEMENT.CSV/],
  [{ "a.csv": `${PLAIN_HEADER}\r\n1,5120,NUT,EA\r\n2,5120,"BOLT,EA\r\n3,5120,"PIN",EA\r\n` }, /a.csv .* row 3: a quot/],
  [{ "a.csv": `${PLAIN_HEADER}\n1,5120,"${"x".repeat(200_000)}` }, /a.csv .* row 2/],
  [{ "a.csv": `${PLAIN_HEADER}\n1.2E+8,5120,NUT,EA\n` }, /no readable row with a NIIN and a name/],
])("unusable files fail the job with their cause (%#)", async (files, cause) => {
  expect(await load(files)).toMatchObject({ status: "failed", error: expect.stringMatching(cause) });
});

test("a letter is read right when it is the first past ASCII and falls between two pieces of the file", async () => {
  const start = `${PLAIN_HEADER}\n1,5120,NUT,EA`.padEnd(64 * 1024 - 11, "\n");
  await load({ "a.csv": `${start}\n2,5120,CLÉ,EA\n` });
  expect(await stored()).toMatchObject([{ nomenclature: "NUT" }, { nomenclature: "CLÉ" }]);
});

test("any file ends in records or in a message about that file", async () => {
  const pieces = fc.constantFrom(",", '"', "\n", "\r", "012345678", "5120", "EA", "é", "\0", " ", "\ud800", ";");
  const text = fc.array(pieces, { maxLength: 40 }).map((parts) => `${PLAIN_HEADER}\n${parts.join("")}`);
  const property = fc.asyncProperty(fc.oneof(text, fc.uint8Array({ maxLength: 200 })), async (content) => {
    const { error } = await load({ "a.csv": content });
    expect(error ?? "a.csv").toMatch(/^a.csv|no readable row/);
  });
  await fc.assert(property, { seed: 5, numRuns: 120 });
});

test("search starts at three characters, gives at most 20, and reads words in any order", async () => {
  await load({ "a.csv": plainCsv(madeUpRecords(4000)) });
  expect(await found("01")).toEqual([]);
  expect(await found("wr")).toEqual([]);
  expect((await found("01234")).map(({ niin }) => niin.slice(0, 5))).toEqual(Array(20).fill("01234"));
  expect(await found("5306-01-200-0100")).toMatchObject([{ niin: "012000100" }]);
  const wrenches = await found("torque wrench");
  expect(wrenches.map(({ nomenclature }) => nomenclature.slice(0, 13))).toEqual(Array(20).fill("WRENCH,TORQUE"));
  expect(await found("rubber")).toHaveLength(20);
  expect(await found("%%%")).toEqual([]);
});

test("o ring offers O-RING first, however many other names hold those letters", async () => {
  const names = [...Array.from({ length: 30 }, (_, at) => `OIL,BEARING ${at}`), "SOLDERING IRON", "O-RING"];
  await load({ "a.csv": plainCsv(madeUpRecords(32).map((record, at) => ({ ...record, nomenclature: names[at] }))) });
  expect((await found("o ring"))[0].nomenclature).toBe("O-RING");
});

test("past 500,000 records devices get only the listed classes, and search still has them all", async () => {
  await load({ "a.csv": plainCsv(madeUpRecords(8)) });
  const whole = await get("/niin");
  await updateCatalogState(backend.services.db, { records: 500_001 });
  const part = await get("/niin");
  expect(part).toMatchObject({ partial: true, total: 2, records: [{ fsc: "9150" }, { fsc: "9150" }] });
  expect(part.edition).not.toBe(whole.edition);
  expect(await found("012")).toHaveLength(8);
});

test("only an admin starts a job, one runs at a time, and it names nobody", async () => {
  await placeCatalog(backend, { "a.csv": plainCsv(madeUpRecords(30_000)) });
  const other = await newUnit(backend, "Other test unit");
  await unit.lead.post("/niin/sync").expect(403);
  await apiAs(backend).get("/niin").expect(401);
  const answers = await Promise.all([unit.admin.post("/niin/sync"), other.admin.post("/niin/sync")]);
  expect(answers.map(({ status }) => status).sort()).toEqual([202, 409]);
  const { job } = (await other.admin.get("/niin/sync")).body;
  expect(Object.keys(job).sort().join()).toBe("error,finishedAt,id,processed,skipped,startedAt,status,total");
  await unit.admin.get("/niin/sync/unknown").expect(404);
});

test("a job that ends while its row is on the way from the database reads as done, not as interrupted", async () => {
  await placeCatalog(backend, { "a.csv": plainCsv(madeUpRecords(3000)) });
  const { db } = backend.services;
  const jobs = createCatalogJobs(backend.services);
  const { id } = await jobs.start(unit.admin.user.id);
  const slowAnswers = {
    async executeQuery(query) {
      const answer = await db.executeQuery(query);
      await endOfJob(() => jobs.read(id));
      await jobs.stop();
      return answer;
    },
  };
  const reader = createCatalogJobs({ ...backend.services, db: slowAnswers });
  expect(await reader.read(id)).toMatchObject({ status: "done", error: null });
});

describe("a job that stopped at 40%", () => {
  let id;
  beforeEach(async () => {
    await placeCatalog(backend, { "a.csv": plainCsv(madeUpRecords(5000)) });
    let stopped;
    const log = { info: ({ processed }) => processed === 2000 && (stopped = jobs.stop()) };
    const jobs = createCatalogJobs({ ...backend.services, log });
    ({ id } = await jobs.start(unit.admin.user.id));
    await endOfJob(() => jobs.read(id));
    await stopped;
  });
  const runsElsewhere = (aliveAt) =>
    updateJob(backend.services.db, id, { status: "running", finishedAt: null, host: "other.example", aliveAt });

  test("resumes from its last page", async () => {
    expect(await get(`/niin/sync/${id}`)).toMatchObject({ status: "failed", processed: 2000, total: 5000 });
    expect(await syncAs(unit.admin)).toMatchObject({ status: "done", processed: 5000 });
    expect(pagesLogged()).toEqual([3000, 4000, 5000]);
    expect((await get("/niin")).total).toBe(5000);
  });

  test("starts over when the files have changed", async () => {
    await load({ "a.csv": plainCsv(madeUpRecords(2500)) });
    expect(pagesLogged()).toEqual([1000, 2000, 2500]);
  });

  test("on another machine holds the lock only while it shows signs of life", async () => {
    await runsElsewhere(Date.now());
    await unit.admin.post("/niin/sync").expect(409);
    await runsElsewhere(Date.now() - 11_000);
    expect(await syncAs(unit.admin)).toMatchObject({ status: "done" });
  });
});
