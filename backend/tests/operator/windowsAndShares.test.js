// None of this runs on Windows or a share. Each test makes this machine fail in the way that they do.
import { ChildProcess } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { jest } from "@jest/globals";
import Database from "better-sqlite3";
import restore from "../../commands/restore.js";
import { asOnlyBackup } from "../../database/engines/folderLock.js";
import { flushFolder, rename } from "../../disk.js";
import { ownCertificate } from "../../network/ownCertificate.js";
import { makeAutomaticBackup } from "../../services/backups/automatic.js";
import { draftOf } from "../../services/backups/drafts.js";
import { backupsIn, timeStamp } from "../../services/backups/folder.js";
import { makeBackup } from "../../services/backups/make.js";
import { issue } from "../support/changes.js";
import { movableClock } from "../support/clock.js";
import { addPhoto } from "../support/installation.js";
import { dataFolderPerTest, fillAsFirstRelease } from "../support/onDisk.js";
import { newUnit } from "../support/unit.js";

const place = dataFolderPerTest();
const pass = movableClock();
beforeEach(() => jest.spyOn(console, "log").mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

const failure = (code) => Object.assign(new Error(code), { code });
const backUp = ({ services }, madeAt) => makeAutomaticBackup(services.db, place.settings, { madeAt });
const inBackups = (ending) =>
  fs.readdirSync(place.backupDir, { recursive: true }).filter((name) => name.endsWith(ending));

/** Makes a function of `fs` fail in both of its forms, whenever `codeFor(path)` gives a code. */
function failWhen(name, codeFor) {
  for (const [api, form] of [
    [fs, `${name}Sync`],
    [fs.promises, name],
  ]) {
    const real = api[form];
    jest.spyOn(api, form).mockImplementation((first, ...rest) => {
      const code = codeFor(first);
      if (code) throw failure(code);
      return real(first, ...rest);
    });
  }
}

function failFolderFlushes(code) {
  const { open } = fs.promises;
  jest.spyOn(fs.promises, "open").mockImplementation(async (...args) => {
    const handle = await open(...args);
    if ((await handle.stat()).isDirectory()) handle.sync = () => Promise.reject(failure(code));
    return handle;
  });
}

/** Takes the authority, a photo and an issue through backups, their thinning, the journal and a restore. */
async function expectLostDiskRestored() {
  const { authority } = await ownCertificate(place.settings);
  const backend = await place.open();
  const { admin, addItem } = await newUnit(backend);
  const item = await addItem({ quantity: 10 });
  for (const madeAt of [1, 2, 3, 4]) await backUp(backend, madeAt);
  expect(backupsIn(place.backupDir).map(({ number }) => number)).toEqual([4, 3, 2]);
  await addPhoto(admin, item);
  await admin.post("/transactions", issue(item, 3)).expect(201);
  await backend.services.copier.copy();
  expect(backend.logs.filter(({ err }) => err)).toEqual([]);
  await backend.close();

  for (const name of ["benchstock.sqlite", "photos", "tls"])
    fs.rmSync(path.join(place.dataDir, name), { recursive: true });
  await restore(place.settings, undefined, {});
  const { db } = (await place.open()).services;
  expect(await db.selectFrom("transactions").select("id").execute()).toHaveLength(2);
  expect(fs.readdirSync(path.join(place.dataDir, "photos"), { recursive: true }).join()).toMatch(/\.jpg/);
  expect((await ownCertificate(place.settings)).authority).toEqual(authority);
}

test("an import and a backup use no pipe but the standard ones and Node's own, since another blocks on Windows", async () => {
  const furtherPipes = [];
  const { spawn } = ChildProcess.prototype;
  jest.spyOn(ChildProcess.prototype, "spawn").mockImplementation(function (options) {
    furtherPipes.push(options.stdio.slice(3));
    return spawn.call(this, options);
  });
  const backend = await place.open();
  const { admin, sections } = await newUnit(backend);
  const fields = { sectionId: sections.a.id, category: "bench_stock" };
  const sheet = Buffer.from("Nomenclature,Quantity,Unit\r\nTest bolt,4,EA");
  const { text } = await admin.post("/imports/items").field(fields).attach("file", sheet, "a.csv").expect(200);
  expect(text).toContain("Test bolt");
  await backend.services.backups.check();
  expect(backupsIn(place.backupDir)).toHaveLength(1);
  expect(furtherPipes).toEqual([["ipc"], ["ipc"]]);
});

test("the data and the backups may each be at a drive's root, which Windows refuses to make", async () => {
  fillAsFirstRelease(place.dataDir);
  fs.mkdirSync(place.backupDir);
  const roots = [place.backupDir];
  failWhen("mkdir", (folder) => roots.includes(folder) && "EPERM");
  const backend = await place.open();
  roots.push(place.dataDir);
  await asOnlyBackup(place.dataDir, () => backUp(backend));
  await makeBackup(backend.services.db, place.settings, place.backupDir);
  expect(backupsIn(place.backupDir)).toHaveLength(3);
});

describe("beside a virus scanner", () => {
  test("every rename is blocked at first, and nothing fails", async () => {
    fs.mkdirSync(place.dataDir);
    const tried = new Set();
    failWhen("rename", (from) => !tried.has(from) && tried.add(from) && "EPERM");
    await expectLostDiskRestored();
  });

  test("a rename that stays blocked says why, and one that cannot succeed fails at once", async () => {
    const [from, to] = ["from", "to"].map((name) => path.join(place.root, name));
    failWhen("rename", (file) => (file === from ? "EPERM" : "ENOENT"));
    await expect(rename(to, from)).rejects.toMatchObject({ code: "ENOENT" });
    await expect(rename(from, place.root)).rejects.toMatchObject({ code: "EPERM" });
    let now = 0;
    jest.spyOn(performance, "now").mockImplementation(() => (now += 20_000));
    await expect(rename(from, to)).rejects.toThrow(/virus scanner/);
  });
});

describe("on a network share", () => {
  test("folders need not be flushed, but a disk's fault is still one", async () => {
    fs.mkdirSync(place.dataDir);
    failFolderFlushes("EINVAL");
    await expectLostDiskRestored();
    for (const [code, outcome] of [
      ["ENOTSUP", "flushed"],
      ["EIO", "EIO"],
    ]) {
      jest.restoreAllMocks();
      failFolderFlushes(code);
      expect(
        await flushFolder(place.root).then(
          () => "flushed",
          ({ code }) => code,
        ),
      ).toBe(outcome);
    }
  });

  test("a backup is written, checked and thinned though SQLite can get no lock there", async () => {
    place.backupDir = place.settings.backupDir = path.join(place.root, "100% of #1? é");
    const holders = [];
    function refuseLocksOn(...parts) {
      fs.mkdirSync(path.join(...parts.slice(0, -1)), { recursive: true });
      holders.push(new Database(path.join(...parts)).exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE"));
    }
    const backend = await place.open();
    const { admin, addItem } = await newUnit(backend);
    const photo = await addPhoto(admin, await addItem());
    await backUp(backend, 1);
    await admin.delete(`/photos/${photo.id}`).expect(204);
    for (const madeAt of [2, 3]) refuseLocksOn((await backUp(backend, madeAt)).folder, "benchstock.sqlite");
    expect(await backUp(backend, 4)).not.toHaveProperty("warning");
    expect(inBackups(".jpg")).toEqual([]);

    const next = path.join(place.backupDir, `benchstock-${timeStamp(5)}`);
    refuseLocksOn(draftOf(next, place.dataDir), "benchstock.sqlite");
    const made = await makeBackup(backend.services.db, place.settings, place.backupDir, { madeAt: 5 });
    expect(made).toEqual({ folder: next, photos: 0 });
    expect(inBackups(".lock")).toEqual([]);
    for (const holder of holders) holder.close();
  });

  test("a server clears away its own drafts, and spares another's with the photos that it may need", async () => {
    const backend = await place.open();
    const { admin, addItem } = await newUnit(backend);
    const photo = await addPhoto(admin, await addItem());
    await backUp(backend, 1);
    await admin.delete(`/photos/${photo.id}`).expect(204);
    const [own, others] = [place.dataDir, "elsewhere"].map((dataDir) =>
      draftOf(path.join(place.backupDir, `automatic-${timeStamp()}`), dataDir),
    );
    for (const draft of [own, others]) fs.mkdirSync(draft);
    for (const madeAt of [2, 3, 4]) await backUp(backend, madeAt);
    expect(inBackups(".unfinished")).toEqual([path.basename(others)]);
    expect(inBackups(".jpg")).toHaveLength(2);

    pass(25 * 3600);
    await backUp(backend, 5);
    expect([...inBackups(".unfinished"), ...inBackups(".jpg")]).toEqual([]);
  });

  test("of two servers that start an upgrade together, only one backs up", async () => {
    fillAsFirstRelease(place.dataDir);
    await asOnlyBackup(place.dataDir, () => expect(place.open()).rejects.toThrow(/has not begun.*under way/));
    expect(backupsIn(place.backupDir)).toEqual([]);
  });
});
