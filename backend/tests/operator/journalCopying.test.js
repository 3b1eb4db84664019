import fs from "node:fs";
import path from "node:path";
import zlib from "node:zlib";
import { jest } from "@jest/globals";
import { PASSWORD as FIXTURE_PASSWORD } from "../../../e2e/support/api.js";
import { withDatabase } from "../../database/connection.js";
import { journal } from "../../database/journal/entries.js";
import { makeAutomaticBackup } from "../../services/backups/automatic.js";
import { readEntries } from "../../services/journal/files.js";
import { trimJournals } from "../../services/sweeping.js";
import { issue } from "../support/changes.js";
import { movableClock } from "../support/clock.js";
import { AGREES, succeeded } from "../support/installation.js";
import { backedUpUnit, copy, folder, journalled, loseData, place, placePerTest, signIn } from "../support/journal.js";
import { apiAs } from "../support/unit.js";

const DAY = 24 * 3600;
placePerTest();
const pass = movableClock();

test.each([
  [
    "absent",
    () => (
      fs.renameSync(place.backupDir, `${place.root}/away`),
      () => fs.renameSync(`${place.root}/away`, place.backupDir)
    ),
  ],
  ["full", () => jest.spyOn(fs.promises, "statfs").mockResolvedValue({ bsize: 1, blocks: 100, bavail: 0 }).mockRestore],
])("a backups' disk that is %s stops no issue, admins see how far behind it is, and it catches up", async (_, fail) => {
  const { backend, admin, draw, quantityOn } = await backedUpUnit();
  const secondsBehind = async () => (await admin.get("/backups")).body.secondsBehind;
  await copy(backend);
  const mend = fail();
  await draw(5);
  pass(600);
  await copy(backend);
  expect(await secondsBehind()).toBeGreaterThanOrEqual(600);
  mend();
  await copy(backend);
  expect(await secondsBehind()).toBe(0);

  await backend.close();
  loseData();
  expect(await place.run("restore")).toEqual(succeeded(/Restored/));
  expect(await quantityOn(await place.open())).toBe(95);
});

test("two processes copy each entry once between them, and one takes over from the other", async () => {
  const { backend, admin, draw } = await backedUpUnit();
  const other = await place.open();
  for (const seconds of [0, 0, 3, 3]) {
    await Promise.all([draw(1), draw(1, apiAs(other, admin.token))]);
    pass(seconds);
    await Promise.all([copy(other), copy(backend)]);
  }
  await backend.close();
  await draw(1, apiAs(other, admin.token));
  pass(3);
  await copy(other);
  const marks = [];
  for await (const { mark } of readEntries(folder(), 0)) marks.push(mark);
  const stored = await other.services.db.selectFrom("journal").select("mark").execute();
  expect(marks.sort()).toEqual(stored.map(({ mark }) => mark).sort());
});

test("old entries leave the database once they are copied, and the folder with the backups that need them", async () => {
  const { backend, admin, draw } = await backedUpUnit();
  const { db } = backend.services;
  const kept = async () => (await journal.where(db, admin.member.orgId, "body is not null")).length;
  const before = await kept();
  pass(29 * DAY);
  await draw(1);
  pass(2 * DAY);
  await trimJournals(backend.services);
  expect(await kept()).toBe(before + 1);
  await copy(backend);
  await trimJournals(backend.services);
  expect(await kept()).toBe(1);
  expect(await place.run("verify")).toEqual(succeeded(AGREES));

  fs.writeFileSync(path.join(folder(), "00000002.log"), "");
  await draw(1);
  await copy(backend);
  const backUpAt = (madeAt) => makeAutomaticBackup(db, place.settings, { madeAt });
  await backUpAt(1);
  expect(fs.readdirSync(folder())).toHaveLength(2);
  fs.rmSync(
    path.join(
      place.backupDir,
      fs.readdirSync(place.backupDir).findLast((name) => /^automatic-2/.test(name)),
    ),
    {
      recursive: true,
    },
  );
  await backUpAt(2);
  expect(fs.readdirSync(folder())).toEqual(["00000002.log"]);
});

test("the upgrade seals the ledger of 0.2.0, keeps its cursors, and its backup takes the journal that follows", async () => {
  const fixture = (name) => new URL(`../../../fixtures/0.2.0/${name}`, import.meta.url);
  const about = JSON.parse(fs.readFileSync(fixture("about.json")));
  fs.cpSync(fixture("photos"), path.join(place.dataDir, "photos"), { recursive: true });
  fs.writeFileSync(place.database.sqlitePath, zlib.gunzipSync(fs.readFileSync(fixture("benchstock.sqlite.gz"))));
  jest.spyOn(console, "log").mockImplementation(() => {});
  const backend = await place.open();
  const admin = await signIn(backend, { user: { email: about.admin }, member: about }, FIXTURE_PASSWORD);
  const [cursor] = fs.readFileSync(fixture("device.json"), "utf8").match(/[\da-f]{16}\.\d+\.0\.m[\da-f]+/);
  await admin.post("/transactions", issue({ id: about.oilId }, 1)).expect(201);
  expect((await admin.get("/changes").query({ since: cursor })).body.reset).toBe(false);
  await copy(backend);
  const before = await journalled(backend.services.db);
  await backend.close();

  loseData();
  expect(await place.run("restore")).toEqual(succeeded(/from the journal: 1\./));
  expect(await withDatabase(place.database, journalled)).toEqual(before);
  expect(await place.run("verify")).toEqual(succeeded(AGREES));
});
