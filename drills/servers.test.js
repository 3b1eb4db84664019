import { scratchDatabase } from "../backend/tests/support/backend.js";
import { issue } from "../backend/tests/support/changes.js";
import {
  addPhoto,
  AGREES,
  benchstock,
  installationsPerTest,
  refused,
  succeeded,
} from "../backend/tests/support/installation.js";
import { fillAsFirstRelease } from "../backend/tests/support/onDisk.js";
import { contentsOf } from "../backend/tests/support/contents.js";
import { withDatabase } from "../backend/database/connection.js";
import { ROOT } from "../scripts/steps/run.js";
import { openPhone } from "../simulation/phone.js";
import { ask, startMariadb } from "./support/mariadb.js";
import { afterwards, exec, scratchFolder } from "./support/programs.js";
import { startSeaweed } from "./support/seaweed.js";

// These use SQLite or no database, whatever the settings, so a second run would show nothing.
const NEVER_ON_SERVERS = [
  "operator/(serve|restore|recovery|automaticBackups|accounts)",
  "network/",
  "importFiles",
  "upgradeCustody",
];

const start = installationsPerTest();
let mariadb;
let s3;

beforeAll(async () => {
  // The suite makes many databases, which is slow on a disk.
  [mariadb, s3] = await Promise.all([startMariadb({ under: "/dev/shm" }), startSeaweed()]);
});

async function emptyDatabase() {
  const { source, drop } = await scratchDatabase(mariadb.url);
  afterwards(drop);
  return source.mysqlUrl;
}

/** An embedded installation with more rows than one page of a copy, odd text and a photo. */
async function stockedInstallation() {
  const server = await start();
  const unit = await server.newUnit();
  const item = await unit.addItem({ nomenclature: "Ölfilter 🔧 'a\\b' ?", quantity: 999_999_999 });
  await unit.addSerialized(["M-1", "M-2"]);
  for (let batch = 0; batch < 3; batch++) {
    const changes = Array.from({ length: 400 }, () => issue(item, 0.001));
    await unit.admin.post("/changes", { changes }).expect(200);
  }
  return { server, ...unit, item, photo: await addPhoto(unit.admin, item) };
}

test("the backend's suite passes on MariaDB and SeaweedFS", async () => {
  const s3ForTests = Object.entries({ ...s3, S3_URL: `${s3.S3_URL}-suite` }).map(([name, value]) => [
    `TEST_${name}`,
    value,
  ]);
  const env = { TEST_DATABASE_URL: mariadb.url, FUZZ_RUNS: 10, ...Object.fromEntries(s3ForTests) };
  const embeddedOnly = `--testPathIgnorePatterns=backend/tests/(${NEVER_ON_SERVERS.join("|")})`;
  await exec("npm", ["run", "test:node", "--", "backend/tests", "--maxWorkers=2", embeddedOnly], { cwd: ROOT, env });
});

test("move takes every row and photo to MariaDB and S3, and a phone carries on", async () => {
  const { server, admin, maintainer, item, photo } = await stockedInstallation();
  const phone = openPhone({ server: server.url, person: maintainer });
  await phone.syncOnce();
  const target = { ...s3, DATABASE_URL: await emptyDatabase() };
  const move = (env) => benchstock(["move"], { ...server.env, ...target, ...env });

  expect(await move()).toEqual(refused(/Stop it first/));
  await server.stop();
  await phone.submit(issue(item, 1));
  const before = await server.inDatabase(contentsOf);
  expect(await move({ S3_SECRET_KEY: "wrong" })).toEqual(refused(/^The bucket in S3_URL/));
  expect(await move({ DATABASE_URL: `${mariadb.url}/absent` })).toEqual(refused(/^The database in DATABASE_URL/));
  expect(await move({ DATABASE_URL: `${mariadb.url}/mysql` })).toEqual(refused(/not empty/));
  expect(await move()).toEqual(succeeded(/Copied 1 photos[^]*Copied the database/));
  expect(await withDatabase({ mysqlUrl: target.DATABASE_URL }, contentsOf)).toEqual(before);
  expect(await benchstock(["serve"], { ...server.env, PORT: 0 })).toEqual(refused(/was moved/));

  const moved = await start(target);
  const there = openPhone({ server: server.url, person: maintainer, storage: phone.storage });
  there.client.defaults.baseURL = `${moved.url}/api`;
  await there.syncOnce();
  expect([there.view().pending, there.view().item(item.id).quantity]).toEqual([[], 999_999_996.8]);
  await moved.signIn(admin);
  await admin.get(`/photos/${photo.id}`).expect(200);
  expect(await moved.run("verify")).toEqual(succeeded(AGREES));
});

test("a backup restores into MariaDB and S3, and a backup of those restores into a folder", async () => {
  const { server, admin, photo } = await stockedInstallation();
  const backup = await server.backUp();
  const target = { ...s3, DATABASE_URL: await emptyDatabase() };
  const restore = () => benchstock(["restore", backup, "--replace"], { DATA_DIR: `${server.dataDir}-new`, ...target });
  expect(await restore()).toEqual(succeeded(/Restored/));
  const large = await start(target);
  expect(await restore()).toEqual(refused(/not empty/));

  const { transactions } = await server.inDatabase(contentsOf);
  await server.stop();
  const DATA_DIR = `${server.dataDir}-small`;
  expect(await benchstock(["restore", await large.backUp()], { DATA_DIR })).toEqual(succeeded(/Restored/));
  const small = await start({ DATA_DIR });
  await small.signIn(admin);
  await admin.get(`/photos/${photo.id}`).expect(200);
  expect((await small.inDatabase(contentsOf)).transactions).toEqual(transactions);
  expect(await small.run("verify")).toEqual(succeeded(/1203 transactions and 1 photos\.\nEverything agrees/));
});

test("the first release's tables on MariaDB are backed up before their upgrade", async () => {
  const env = { DATA_DIR: await scratchFolder(), DATABASE_URL: await emptyDatabase() };
  fillAsFirstRelease(env.DATA_DIR);
  expect(await benchstock(["move"], env)).toEqual(succeeded(/Copied the database/));
  const server = await start(env);
  expect(server.log).toMatch(/^Backed up to .*automatic/m);
  for (const backup of [[], [`${env.DATA_DIR}/backups`]]) {
    expect(await server.run("verify", ...backup)).toEqual(succeeded(/4 items.*1 photos\.\nEverything agrees/));
  }
});

test("an account that may not make triggers still serves, and verify says what is missing", async () => {
  const url = new URL(await emptyDatabase());
  const rights = "select, insert, update, delete, create, alter, index";
  await ask(mariadb.url, `grant ${rights} on ${url.pathname.slice(1)}.* to plain@localhost identified by 'p@ss'`);
  const server = await start({ DATABASE_URL: `mysql://plain:p%40ss@${url.host}${url.pathname}` });
  expect(await server.run("verify")).toEqual(succeeded(/lacks the triggers/));
  expect(await server.run("backup")).toEqual(succeeded(/Backed up/));

  await ask(mariadb.url, `grant trigger on ${url.pathname.slice(1)}.* to plain@localhost`);
  await ask(url.href, "delete from kysely_migration where name = '004-append-only-ledger'");
  await server.restart();
  expect(await server.run("verify")).toEqual(succeeded(/photos\.\nEverything agrees/));
});
