import fs from "node:fs";
import path from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { jest } from "@jest/globals";
import fc from "fast-check";
import { withDatabase } from "../../database/connection.js";
import { asOnlyBackup } from "../../database/engines/folderLock.js";
import { needsUpgrade } from "../../database/migrate.js";
import { makeAutomaticBackup } from "../../services/backups/automatic.js";
import { backupsIn, databaseOfBackup } from "../../services/backups/folder.js";
import { makeBackup } from "../../services/backups/make.js";
import { outdated } from "../../services/backups/thinning.js";
import { keysOfPhoto } from "../../services/photos/store.js";
import { issue } from "../support/changes.js";
import { movableClock } from "../support/clock.js";
import { addPhoto, AGREES, refused, succeeded } from "../support/installation.js";
import { dataFolderPerTest, fillAsFirstRelease } from "../support/onDisk.js";
import { newUnit } from "../support/unit.js";

const [MINUTE, HOUR, DAY] = [60, 3600, 24 * 3600];
const place = dataFolderPerTest();
const pass = movableClock();

const made = () => backupsIn(place.backupDir);
const sharedPhotos = () => fs.readdirSync(place.backupDir, { recursive: true }).filter((name) => name.endsWith(".jpg"));
const backUpNow = ({ services }) => makeAutomaticBackup(services.db, place.settings, {});

test("two processes make one backup between them: hourly if anything has changed", async () => {
  const [one, two] = [await place.open(), await place.open()];
  async function backupsAfter(seconds) {
    pass(seconds);
    await Promise.all([one, two].map(({ services }) => services.backups.check()));
    return made().length;
  }
  expect(await backupsAfter(0)).toBe(0);
  const { admin, maintainer, addItem } = await newUnit(one);
  const item = await addItem({ quantity: 10 });
  await addPhoto(admin, item);
  expect((await admin.get("/backups")).body).toMatchObject({ lastGoodAt: null, problem: null });
  expect(await backupsAfter(0)).toBe(1);

  await admin.post("/transactions", issue(item, 1)).expect(201);
  expect(await backupsAfter(50 * MINUTE)).toBe(1);
  expect(await backupsAfter(10 * MINUTE)).toBe(2);
  expect(await backupsAfter(5 * HOUR)).toBe(2);
  await admin.patch(`/members/${maintainer.member.id}`, { status: "removed" }).expect(200);
  expect(await backupsAfter(0)).toBe(3);

  const lastGoodAt = new Date(made()[0].madeAt).toISOString();
  expect((await admin.get("/backups")).body).toEqual({
    lastGoodAt,
    problem: null,
    sharesDisk: true,
    secondsBehind: expect.any(Number),
  });
  expect(sharedPhotos()).toHaveLength(2);

  await Promise.all([one.close(), two.close()]);
  for (const name of ["benchstock.sqlite", "photos"]) fs.rmSync(path.join(place.dataDir, name), { recursive: true });
  expect(await place.run("serve")).toEqual(refused(/database is empty, but .* holds backups/));
  expect(await place.run("restore")).toEqual(succeeded(made()[0].folder));
  expect(await place.run("verify")).toEqual(succeeded(/2 transactions and 1 photos\.\nEverything agrees/));
  const { db } = (await place.open()).services;
  const removed = await db.selectFrom("memberships").select("userId").where("status", "=", "removed").execute();
  expect(removed).toEqual([{ userId: maintainer.user.id }]);
});

test("a restore waits for a backup that a killed server left running", async () => {
  const server = await place.open();
  await newUnit(server);
  await backUpNow(server);
  await server.close();
  let restoring;
  await asOnlyBackup(place.dataDir, async () => {
    restoring = place.run("restore", "--replace");
    expect(await Promise.race([restoring, pause(2000, "still waiting")])).toBe("still waiting");
  });
  expect(await restoring).toEqual(succeeded(/Restored/));
});

test("admins are told of a backup that lacks photos, and a clock that jumped does not stop the next", async () => {
  const backend = await place.open();
  const { admin, addItem } = await newUnit(backend);
  const file = path.join(place.dataDir, "photos", keysOfPhoto(await addPhoto(admin, await addItem())).full);
  fs.renameSync(file, `${file}.away`);
  pass(20 * DAY);
  await backend.services.backups.check();
  const problem = { code: "photos_missing", count: 1, at: expect.any(String) };
  expect((await admin.get("/backups")).body).toMatchObject({ lastGoodAt: null, problem });

  fs.renameSync(`${file}.away`, file);
  pass(-20 * DAY);
  await backend.services.backups.check();
  expect((await admin.get("/backups")).body).toMatchObject({ lastGoodAt: expect.any(String), problem: null });
  expect(made().map((backup) => backup.problem)).toEqual([undefined, "photos_missing"]);
});

test("thinning takes a removed photo with the last backup that lists it, and nothing made by hand", async () => {
  const backend = await place.open();
  const { admin, addItem } = await newUnit(backend);
  const photo = await addPhoto(admin, await addItem());
  const byHand = await makeBackup(backend.services.db, place.settings, place.backupDir);
  const backUpAt = (madeAt) => makeAutomaticBackup(backend.services.db, place.settings, { madeAt });
  await backUpAt(1);
  await admin.delete(`/photos/${photo.id}`).expect(204);
  const inShared = () => sharedPhotos().filter((name) => name.startsWith("automatic"));
  for (const madeAt of [2, 3]) await backUpAt(madeAt);
  expect(inShared()).toHaveLength(2);
  await backUpAt(4);
  expect(made().map(({ number }) => number)).toEqual([5, 4, 3, 1]);
  expect(inShared()).toEqual([]);
  expect(await place.run("verify", byHand.folder)).toEqual(succeeded(/1 photos\.\nEverything agrees/));
});

test("old backups give way on a disk that fills, and the last good one never does", async () => {
  const backend = await place.open();
  await newUnit(backend);
  for (let count = 0; count < 4; count++) await backUpNow(backend).then(() => pass(DAY));
  const size = fs.statSync(databaseOfBackup(made()[0].folder).sqlitePath).size;
  const roomForCopies = (copies) =>
    jest.spyOn(fs, "statfsSync").mockImplementation(() => {
      return { bsize: 1, blocks: 100 * size, bavail: (10 + copies - made().length) * size };
    });

  roomForCopies(1.5);
  await expect(backUpNow(backend)).rejects.toThrow(/too little room/);
  expect(made()).toHaveLength(4);
  roomForCopies(2.5);
  await backUpNow(backend);
  expect(made().map(({ number }) => number)).toEqual([5, 4]);
});

test("however backups are spaced, few are kept, with the newest, a good one and the last day's", () => {
  const steps = fc.array(fc.record({ gap: fc.constantFrom(180, HOUR, DAY, 40 * DAY), isBad: fc.boolean() }), {
    minLength: 1,
    maxLength: 300,
    size: "max",
  });
  const holds = (history) => {
    const all = [];
    let kept = [];
    for (const { gap, isBad } of history) {
      all.unshift({ madeAt: (all[0]?.madeAt ?? 0) + gap * 1000, problem: isBad ? "photos_missing" : undefined });
      const dropped = outdated([all[0], ...kept]);
      kept = [all[0], ...kept].filter((backup) => !dropped.includes(backup));
    }
    const hoursOf = (backups) =>
      [...new Set(backups.map(({ madeAt }) => Math.floor(madeAt / HOUR / 1000)))].slice(0, 24);
    expect(kept.length).toBeLessThanOrEqual(60);
    expect(kept[0]).toBe(all[0]);
    expect(kept.find(({ problem }) => !problem)).toBe(all.find(({ problem }) => !problem));
    expect(hoursOf(kept)).toEqual(hoursOf(all));
  };
  fc.assert(fc.property(steps, holds), { seed: 17, numRuns: 30 });
});

test("an upgrade is backed up first, and does not begin if that fails", async () => {
  jest.spyOn(console, "log").mockImplementation(() => {});
  fillAsFirstRelease(place.dataDir);
  const isOld = (source) => withDatabase(source, needsUpgrade);
  fs.writeFileSync(place.backupDir, "a file where the folder belongs");
  await expect(place.open()).rejects.toThrow(/upgrade has not begun/);
  expect(await isOld(place.database)).toBe(true);

  fs.rmSync(place.backupDir);
  await (await place.open()).close();
  await place.open();
  expect(made()).toMatchObject([{ beforeUpgrade: true }]);
  expect([await isOld(databaseOfBackup(made()[0].folder)), await isOld(place.database)]).toEqual([true, false]);
  expect(await place.run("verify", place.backupDir)).toEqual(succeeded(AGREES));
});
