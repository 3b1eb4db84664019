import * as fc from "fast-check";
import { catalogQuery, recordMatches } from "@benchstock/domain/catalog.js";
import { backendForFile } from "../../../../backend/tests/support/backend.js";
import {
  madeUpRecord,
  madeUpRecords,
  placeCatalog,
  plainCsv,
  syncAs,
} from "../../../../backend/tests/support/catalog.js";
import { issue } from "../../../../backend/tests/support/changes.js";
import { newUnit } from "../../../../backend/tests/support/unit.js";
import { openCatalog, pagesOf } from "../../../../simulation/deviceCatalog.js";
import { memoryStorage, openPhone } from "../../../../simulation/phone.js";
import { createLocalLock } from "../../platform/localLock.js";
import { fetchCatalogPage } from "../../services/catalog.js";

const backend = backendForFile();
const MB = 1024 * 1024;

async function everyRecord(catalog, records) {
  const held = [];
  for (const prefix of new Set(records.map(({ niin }) => niin.slice(0, 6)))) held.push(...(await catalog.find(prefix)));
  return held;
}

test("a download cut off at 40% resumes at its next page, and catches up with what changed meanwhile", async () => {
  const { admin } = await newUnit(backend);
  const records = madeUpRecords(5000);
  const publish = () => placeCatalog(backend, { "a.csv": plainCsv(records) }).then(() => syncAs(admin));
  await publish();
  const { client, storage } = openPhone({ server: backend.url, person: admin });
  const cutOff = (asked) => (asked.page > 2 ? Promise.reject(new Error("cut off")) : fetchCatalogPage(client, asked));
  await expect(openCatalog({ storage }).download(cutOff)).rejects.toThrow("cut off");

  records[3].nomenclature = "PLIERS,TEST";
  await publish();
  const restarted = openCatalog({ storage });
  expect((await restarted.state()).download).toMatchObject({ processed: 2000, total: 5000 });
  const pages = [];
  const counted = (asked) => pages.push(asked.page) && fetchCatalogPage(client, asked);
  await restarted.download(counted);
  expect(pages).toEqual([3, 4, 5, 6, 1]);
  expect(await everyRecord(restarted, records)).toEqual(records);

  const { revision } = await restarted.state();
  await restarted.download(counted);
  expect(await restarted.state()).toMatchObject({ revision });
});

test("a crash at any write of an update that splits shards loses and doubles nothing", async () => {
  const records = madeUpRecords(4200);
  const [few, others] = [records.filter((_, n) => n % 4 === 0), records.filter((_, n) => n % 4)];
  const update = pagesOf(others.length, (n) => others[n], "2026-02-01T00:00:00.000Z");
  const before = memoryStorage();
  await openCatalog({ storage: before }).download(pagesOf(few.length, (n) => few[n]));
  for (let writesLeft = 0, crashed = true; crashed; writesLeft++) {
    const values = new Map(before.values);
    let writes = 0;
    const dying = memoryStorage(values, () => writes++ >= writesLeft && Promise.reject(new Error("crash")));
    crashed = (await Promise.allSettled([openCatalog({ storage: dying }).download(update)]))[0].reason;
    const restarted = openCatalog({ storage: memoryStorage(values) });
    if (crashed) await restarted.download(update);
    expect(await everyRecord(restarted, records)).toEqual(records);
  }
});

test("the device's search agrees with a plain filter", async () => {
  const word = fc.constantFrom("OIL", "COIL", "NUT", "O-RING", "ÜBER", "KIT'S", "1/2", "İ", "\\", "012");
  const name = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(","));
  const property = fc.asyncProperty(fc.array(name, { maxLength: 60 }), name, async (names, typed) => {
    fc.pre(!!catalogQuery(typed));
    const records = names.map((nomenclature, n) => ({ ...madeUpRecord(n), nomenclature }));
    const catalog = openCatalog({ storage: memoryStorage() });
    await catalog.download(pagesOf(records.length, (n) => records[n]));
    const matching = records.filter((record) => recordMatches(record, catalogQuery(typed)));
    const found = await catalog.find(typed);
    expect(found).toHaveLength(Math.min(20, matching.length));
    expect(matching).toEqual(expect.arrayContaining(found));
  });
  await fc.assert(property, { seed: 5, numRuns: 300 });
});

test("names that start with the word come first", async () => {
  const catalog = openCatalog({ storage: memoryStorage() });
  await catalog.download(pagesOf(50, (n) => ({ ...madeUpRecord(n), nomenclature: n === 49 ? "OIL,TEST" : "COIL" })));
  expect((await catalog.find("oil"))[0].nomenclature).toBe("OIL,TEST");
});

test.each([2, 50])("o ring offers O-RING before SOLDERING IRON, among %i records", async (count) => {
  const catalog = openCatalog({ storage: memoryStorage() });
  const nameOf = (n) => (n === count - 1 ? "O-RING" : "SOLDERING IRON");
  await catalog.download(pagesOf(count, (n) => ({ ...madeUpRecord(n), nomenclature: nameOf(n) })));
  expect((await catalog.find("o ring"))[0].nomenclature).toBe("O-RING");
});

test("a name that 0.1.0 stored with its accent is found without it", async () => {
  const storage = memoryStorage();
  await openCatalog({ storage }).download(pagesOf(1, (n) => ({ ...madeUpRecord(n), nomenclature: "CLÉ" })));
  for (const [key, value] of storage.values) storage.values.set(key, value.replace("\ncle\n\f", "\nclé\n"));
  expect([...storage.values.values()].join()).toContain("clé");
  expect(await openCatalog({ storage }).find("cle")).toMatchObject([{ nomenclature: "CLÉ" }]);
});

test("another edition replaces the copy, another server sees none of it, and another tab sees it all", async () => {
  const device = { storage: memoryStorage(), lock: createLocalLock() };
  const [catalog, otherTab] = [openCatalog(device), openCatalog(device)];
  await catalog.download(pagesOf(30, madeUpRecord));
  expect(await otherTab.find("012")).toHaveLength(20);
  expect(await openCatalog({ ...device, server: "https://other.example" }).find("012")).toEqual([]);
  await catalog.download(async (asked) => ({ ...(await pagesOf(2, madeUpRecord)(asked)), edition: "restored" }));
  expect(await otherTab.find("012")).toHaveLength(2);
});

describe("with 6 MB of storage and 2 MB a value", () => {
  async function smallPhone() {
    const unit = await newUnit(backend);
    const item = await unit.addItem({ quantity: 10 });
    const values = new Map();
    const used = () => [...values.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0);
    const storage = memoryStorage(values, (key, value) => {
      const [size, freed] = [value, values.get(key)].map((text) => Buffer.byteLength(text ?? ""));
      if (size > 2 * MB || used() + size - freed > 6 * MB) throw new Error("database or disk is full");
    });
    const open = () => openPhone({ server: backend.url, person: unit.maintainer, storage });
    const phone = open();
    await phone.syncOnce();
    async function expectIssueAfterRestart() {
      await open().syncOnce();
      expect((await unit.readItem(item)).quantity).toBe(9);
    }
    return { phone, item, storage, used, catalog: openCatalog({ storage }), expectIssueAfterRestart };
  }

  test("a catalog of 500,000 leaves room for an issue, which survives a restart", async () => {
    const { phone, item, catalog, expectIssueAfterRestart } = await smallPhone();
    await expect(catalog.download(pagesOf(500_000, madeUpRecord))).rejects.toThrow("disk is full");
    expect(await catalog.state()).toMatchObject({ noRoomAt: expect.any(Number) });
    await phone.submit(issue(item, 1));
    await expectIssueAfterRestart();
  });

  test("a download that has just filled it gives way to an issue, and stops", async () => {
    const { phone, item, storage, used, catalog, expectIssueAfterRestart } = await smallPhone();
    await catalog.download(async (asked) => {
      if (asked.page === 50) {
        storage.values.set("other", "x".repeat(6 * MB - used()));
        const change = issue(item, 1);
        await expect(phone.submit(change)).rejects.toThrow("disk is full");
        await catalog.surrender();
        await phone.submit(change);
      }
      return pagesOf(500_000, madeUpRecord)(asked);
    });
    expect(await catalog.find("012")).toEqual([]);
    await expectIssueAfterRestart();
  });
});
