import { readFileSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import Papa from "papaparse";
import { v7 as uuid } from "uuid";
import { inventoryCsv } from "#domain/inventoryCsv.js";
import { latestVersion } from "../../database/queries/counter.js";
import { callsFor } from "../../services/import/index.js";
import { runImport } from "../../services/import/job.js";
import { newUnit } from "./unit.js";

/** An import without its upload and its child process, which cost far more than a small file does. It commits. */
export async function importDirectly({ services, dataDir }, { member }, sectionId, file, fields) {
  const location = path.join(dataDir, uuid());
  await fs.writeFile(location, file);
  const request = { path: location, sectionId, category: "bench_stock", commit: true, whole: true, ...fields };
  const calls = await callsFor(services, member, request);
  const asJson = (value) => value && JSON.parse(JSON.stringify(value));
  return asJson(await runImport(async (call, input) => asJson(await calls[call](asJson(input)))));
}

/** All of an organization's records, as a device would hold them. */
async function recordsOf({ admin }) {
  const records = {};
  for (let page, cursor = ""; !page || page.more; cursor = `?since=${page.cursor}`) {
    page = (await admin.get(`/changes${cursor}`).expect(200)).body;
    for (const [name, rows] of Object.entries(page)) if (Array.isArray(rows)) (records[name] ??= []).push(...rows);
  }
  return records;
}

export const lines = (...rows) => rows.join("\r\n");
export const sheet = (name) => readFileSync(new URL(`../sheets/${name}.csv`, import.meta.url));
export const said = ({ warnings }) => warnings.map(({ message }) => message).join("\n");

/** Gives each test an empty `unit`, with `importing(file, fields)` into its first section and its `stock()` by name. */
export function importerForEachTest(backend) {
  const importer = {
    importing: (file, { as = "lead", sectionId = importer.unit.sections.a.id, ...fields } = {}) =>
      importDirectly(backend, importer.unit[as], sectionId, file, fields),
    previewing: (file, fields) => importer.importing(file, { commit: false, ...fields }),
    startOver: async () => (importer.unit = await newUnit(backend, "Test unit", ["lead"])),
    async stock() {
      const { items } = (await importer.unit.admin.get("/items?limit=1000").expect(200)).body;
      const keyOf = ({ nomenclature, location }) => `${nomenclature} ${location}`;
      return items.sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
    },
  };
  // Making a unit takes longer than most of these tests, and a preview leaves it as new.
  let unitAsNew, versionAsNew;
  const versionNow = () => latestVersion(backend.services.db, importer.unit.organization.id);
  beforeEach(async () => {
    if (importer.unit && importer.unit === unitAsNew && (await versionNow()) === versionAsNew) return;
    unitAsNew = await importer.startOver();
    versionAsNew = await versionNow();
  });
  // A refused change would open one, for something that nobody did at the shelf.
  afterEach(async () => expect((await importer.unit.admin.get("/reviews")).body.reviews).toEqual([]));
  return importer;
}

/** What the app gives to an export, for the whole organization. */
export async function exportableStockOf(unit) {
  const { items, serials, lots, loans, incidents } = await recordsOf(unit);
  const ofItem = (rows) => (itemId) => rows.filter((row) => row.itemId === itemId && !row.deletedAt);
  const dayOf = (date) => date.toISOString().slice(0, 10);
  return {
    items: items.filter(({ deletedAt }) => !deletedAt),
    serialsOf: ofItem(serials),
    lotsOf: ({ id }) => ofItem(lots)(id),
    loansOn: ofItem(loans),
    incidentsOf: ofItem(incidents),
    dayOf,
  };
}

/** The rows of the first section's export, by heading, in the order of name and serial. */
export async function exportedRowsOf(unit) {
  const stock = await exportableStockOf(unit);
  const items = stock.items.filter(({ sectionId }) => sectionId === unit.sections.a.id);
  const { data } = Papa.parse([...inventoryCsv({ ...stock, items })].join(""), { header: true, skipEmptyLines: true });
  const keyOf = (row) => row.Nomenclature + row["Serial number"];
  return data.sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
}
