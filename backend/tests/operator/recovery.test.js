import fs from "node:fs";
import path from "node:path";
import { jest } from "@jest/globals";
import { withDatabase } from "../../database/connection.js";
import { installationValue, placeHold } from "../../database/queries/installation.js";
import { query } from "../../database/table.js";
import { makeBackup } from "../../services/backups/make.js";
import { AGREES, benchstock, refused, succeeded } from "../support/installation.js";
import { dataFolderPerTest, fillAsFirstRelease } from "../support/onDisk.js";
import { apiAs, newUnit } from "../support/unit.js";

const place = dataFolderPerTest();
const onUnix = process.platform === "win32" ? test.skip : test;
const preload = (file) => `--import ${new URL(file, import.meta.url)}`;

const backUp = async ({ services }) => (await makeBackup(services.db, place.settings, place.backupDir)).folder;
const runKilledAt = (KILL_AT, ...args) =>
  benchstock(args, { ...place.env, KILL_AT, NODE_OPTIONS: preload("../support/killAt.js") });

/** Runs the command as a user who may read everything under `folder` and change none of it. */
async function runWithReadOnly(folder, ...args) {
  const setModes = (forFolders, forFiles) => {
    for (const name of ["", ...fs.readdirSync(folder, { recursive: true })]) {
      const entry = path.join(folder, name);
      fs.chmodSync(entry, fs.statSync(entry).isDirectory() ? forFolders : forFiles);
    }
  };
  setModes(0o555, 0o444);
  // Root gives up its right to ignore modes. Another user might be unable to read this checkout.
  const launcher =
    process.getuid() === 0 ? ["setpriv", "--bounding-set=-dac_override", "--inh-caps=-dac_override"] : [];
  return benchstock(args, { ...place.env, PORT: 0 }, launcher).finally(() => setModes(0o700, 0o600));
}

function writeAuthority(text) {
  fs.mkdirSync(path.join(place.dataDir, "tls"), { recursive: true });
  fs.writeFileSync(path.join(place.dataDir, "tls", "authority.crt"), text);
}
const authority = () => fs.readFileSync(path.join(place.dataDir, "tls", "authority.crt"), "utf8");

afterEach(() => jest.restoreAllMocks());

test("a database that was rolled back, and has carried on since, does not bring a removed member back", async () => {
  let backend = await place.open();
  const { admin, maintainer, sections } = await newUnit(backend);
  await backend.close();
  const earlier = fs.readFileSync(place.database.sqlitePath);
  backend = await place.open();
  await apiAs(backend, admin.token).patch(`/members/${maintainer.member.id}`, { status: "removed" }).expect(200);
  await backUp(backend);
  await backend.close();
  fs.writeFileSync(place.database.sqlitePath, earlier);
  backend = await place.open();
  for (const name of ["One", "Two"])
    await apiAs(backend, admin.token).patch(`/sections/${sections.a.id}`, { name }).expect(200);
  await backend.close();

  expect(await place.run("restore", "--replace")).toEqual(succeeded(/Restored/));
  const sql = "select userId from memberships where status = 'removed'";
  expect(await withDatabase(place.database, (db) => query(db, sql, []))).toEqual([{ userId: maintainer.user.id }]);
});

onUnix.each([1, 2, 3, 4, 5])("a restore that is killed at rename %i is undone or finished", async (nth) => {
  const original = await place.open();
  await (await newUnit(original)).addItem();
  writeAuthority("trusted");
  const backup = (await makeBackup(original.services.db, place.settings, place.root)).folder;
  await original.close();
  fs.rmSync(place.dataDir, { recursive: true });
  await (await place.open()).close();
  writeAuthority("from a trial start");

  expect((await runKilledAt(`rename:${nth}`, "restore", backup, "--replace")).status).toBe("SIGKILL");
  const [items, kept] = nth === 1 ? [0, "from a trial start"] : [1, "trusted"];
  expect(await place.run("verify")).toEqual(succeeded(`Checked ${items} items`));
  expect(authority()).toBe(kept);
});

onUnix("a backup that is killed after copying the database has never held a secret", async () => {
  const backend = await place.open();
  const { admin } = await newUnit(backend);
  writeAuthority("trusted");
  expect((await runKilledAt("writeFileSync:1", "backup")).status).toBe("SIGKILL");
  const [unfinished] = fs.readdirSync(place.backupDir);
  const file = fs.readFileSync(path.join(place.backupDir, unfinished, "benchstock.sqlite"));
  const secret = await installationValue(backend.services.db, "signingSecret");
  expect([admin.user.email, secret, admin.caller.sessionId].map((text) => file.includes(text))).toEqual([
    true,
    false,
    false,
  ]);
  await backend.close();
  expect(await place.run("restore", "--replace")).toEqual(refused(/not a finished backup, and holds none/));
});

onUnix("a backup of release 0.1.0 is checked on read-only media, and restores", async () => {
  const media = path.join(place.root, "media");
  const backup = path.join(media, "benchstock-2027-01-06T02-00-00-000Z");
  fillAsFirstRelease(backup);
  await withDatabase({ sqlitePath: path.join(backup, "benchstock.sqlite") }, (db) => placeHold(db, "backup"));
  expect(await runWithReadOnly(media, "verify", backup)).toEqual(succeeded(AGREES));
  expect(await place.run("restore", media)).toEqual(succeeded(/Restored/));
  fillAsFirstRelease(place.dataDir);
  expect(await place.run("restore", backup, "--replace")).toEqual(succeeded(/Restored/));
  jest.spyOn(console, "log").mockImplementation(() => {});
  await place.open();
  expect(await place.run("verify")).toEqual(succeeded(/4 items, .* and 1 photos\.\nEverything agrees/));
});

onUnix("a server does not start on a read-only folder", async () => {
  await (await place.open()).close();
  expect(await runWithReadOnly(place.dataDir, "serve")).toEqual(
    refused(/data is read-only: this user may not change it/),
  );
});

test("a start sets the planner's statistics that a kill left unset, and commits reach the drive on macOS", async () => {
  const statistics = ({ services }) => query(services.db, "select * from sqlite_stat1", []);
  const first = await place.open();
  const wanted = await statistics(first);
  await query(first.services.db, "delete from sqlite_stat1", []);
  await first.close();
  const second = await place.open();
  expect(wanted.length).toBeGreaterThan(20);
  expect(await statistics(second)).toEqual(wanted);
  expect(await query(second.services.db, "pragma fullfsync", [])).toEqual([{ fullfsync: 1 }]);
});
