import fs from "node:fs";
import path from "node:path";
import zlib from "node:zlib";
import { jest } from "@jest/globals";
import { transaction } from "#domain/changes/transaction.js";
import { PASSWORD as FIXTURE_PASSWORD } from "../../../e2e/support/api.js";
import { openPhone } from "../../../simulation/phone.js";
import { withDatabase } from "../../database/connection.js";
import { journal } from "../../database/journal/entries.js";
import { makeAutomaticBackup } from "../../services/backups/automatic.js";
import { readEntries } from "../../services/journal/files.js";
import { trimJournals } from "../../services/sweeping.js";
import { issue } from "../support/changes.js";
import { movableClock } from "../support/clock.js";
import { contentsOf } from "../support/contents.js";
import { addPhoto, AGREES, refused, succeeded } from "../support/installation.js";
import { dataFolderPerTest } from "../support/onDisk.js";
import { apiAs, newUnit, PASSWORD } from "../support/unit.js";

const DAY = 24 * 3600;
const place = dataFolderPerTest();
const pass = movableClock();

const backUp = ({ services }) => makeAutomaticBackup(services.db, place.settings, {});
const copy = ({ services }) => services.copier.copy();
const folder = () =>
  path.join(
    place.backupDir,
    fs.readdirSync(place.backupDir).find((name) => /^journal/.test(name)),
  );
const lastFile = () => path.join(folder(), fs.readdirSync(folder()).at(-1));

const importNuts = (person, section) =>
  person
    .post("/imports/items")
    .field({ sectionId: section.id, category: "bench_stock", commit: "true" })
    .attach("file", Buffer.from("nomenclature,ui,qty\nNUT,EA,4\n"), "stock.csv")
    .expect(200);

function loseData() {
  for (const name of fs.readdirSync(place.dataDir).filter((each) => /^(benchstock|photos)/.test(each))) {
    fs.rmSync(path.join(place.dataDir, name), { recursive: true });
  }
}

async function journalled(db) {
  const { installation, sessions, links, limits, knownSources, journalProgress, ...rest } = await contentsOf(db);
  return rest;
}

async function signIn(backend, { user, member }, password = PASSWORD) {
  const { body } = await apiAs(backend).post("/auth/signin", { email: user.email, password }).expect(200);
  const { token } = (await apiAs(backend, body.token).post("/auth/org", { orgId: member.orgId }).expect(200)).body;
  return { token, ...apiAs(backend, token) };
}

/** A backend with a unit, 100 of an item, and a backup of those. */
async function backedUpUnit() {
  const backend = await place.open();
  const unit = await newUnit(backend);
  const item = await unit.addItem({ quantity: 100 });
  const backup = (await backUp(backend)).folder;
  const draw = (quantity, api = unit.admin) => api.post("/transactions", issue(item, quantity)).expect(201);
  const quantityOn = async (opened) =>
    (await (await signIn(opened, unit.admin)).get(`/items/${item.id}`)).body.quantity;
  return { ...unit, backend, backup, item, draw, quantityOn };
}

test("a restore after the loss of the disk ends with every row as it was, with no phone", async () => {
  const { backend, admin, lead, maintainer, sections, item, draw } = await backedUpUnit();
  await draw(3);
  await lead.post("/changes", { changes: [issue(item, 500), issue(item, 1)] }).expect(200);
  await importNuts(admin, sections.a);
  await admin.patch(`/members/${maintainer.member.id}`, { status: "removed" }).expect(200);
  await admin.delete(`/sections/${sections.b.id}`).expect(204);
  await admin.post(`/orgs/${admin.member.orgId}/joincode/regenerate`).expect(200);
  await lead.post("/auth/password/change", { currentPassword: PASSWORD, password: "another-one-2" }).expect(204);
  await addPhoto(admin, item);
  await (await newUnit(backend, "Founded later")).addItem();
  await copy(backend);
  const before = await journalled(backend.services.db);
  await backend.close();

  loseData();
  expect(await place.run("restore")).toEqual(succeeded(/replayed from the journal: \d\d/));
  expect(await withDatabase(place.database, journalled)).toEqual(before);
  expect(await place.run("verify")).toEqual(succeeded(/and 1 photos\.\nEverything agrees/));
});

test("a torn last entry is left out, which the command says, and a phone then brings it", async () => {
  const { backend, lead, draw, quantityOn } = await backedUpUnit();
  await draw(1);
  await copy(backend);
  await draw(2);
  const phone = openPhone({ server: backend.url, person: lead });
  await phone.syncOnce();
  await copy(backend);
  await backend.close();
  fs.truncateSync(lastFile(), fs.statSync(lastFile()).size - 40);

  loseData();
  expect(await place.run("restore")).toEqual(succeeded(/last entry was torn/));
  const restored = await place.open();
  expect(await quantityOn(restored)).toBe(99);
  const person = { ...lead, ...(await signIn(restored, lead)) };
  await openPhone({ server: restored.url, person, scope: phone.scope, storage: phone.storage }).syncOnce();
  expect(await quantityOn(restored)).toBe(97);

  pass(3);
  await copy(restored);
  await restored.close();
  loseData();
  expect((await place.run("restore")).output).not.toMatch(/torn|gap/);
  expect(await quantityOn(await place.open())).toBe(97);
});

test("what follows a damaged line is held, and applied when an admin says to go on", async () => {
  const { backend, admin, draw, quantityOn } = await backedUpUnit();
  for (const quantity of [1, 22, 4]) await draw(quantity);
  await copy(backend);
  await backend.close();
  fs.writeFileSync(lastFile(), fs.readFileSync(lastFile(), "utf8").replace('quantity\\":22', 'quantity\\":23'));

  loseData();
  expect(await place.run("restore")).toEqual(succeeded(/has a gap.*: 1\./));
  const restored = await place.open();
  expect(await quantityOn(restored)).toBe(99);
  await (await signIn(restored, admin)).post("/journal/go-on").expect(204);
  expect(await quantityOn(restored)).toBe(95);
});

test("a restore to a time counts what it leaves out, and nothing brings that back", async () => {
  const { backend, backup, lead, sections, item, draw, quantityOn } = await backedUpUnit();
  await draw(1);
  const time = new Date(Date.now() + 1000).toISOString();
  pass(60);
  const disaster = issue(item, 90);
  await lead.post("/transactions", disaster).expect(201);
  await backUp(backend);
  await importNuts(lead, sections.a);
  await draw(2);
  const phone = openPhone({ server: backend.url, person: lead });
  await phone.syncOnce();
  await copy(backend);
  await backend.close();

  expect(await place.run("restore", "--replace", "--to", "yesterday")).toEqual(refused(/Give the time as/));
  expect(await place.run("restore", "--replace", "--to", "2020-01-01 08:00")).toEqual(refused(/no backup from before/));
  expect(await place.run("restore", "--replace", "--to", time)).toEqual(refused(/ 4 changes after that time/));
  expect(await place.run("restore", "--replace", "--to", time, "--accept-loss")).toEqual(succeeded(/Restored/));

  // Though a backup was made after the disaster, a lost disk does not bring it back.
  loseData();
  expect(await place.run("restore")).toEqual(succeeded(/Restored/));

  const restored = await place.open();
  await restored.services.copier.recover();
  const person = { ...lead, ...(await signIn(restored, lead)) };
  await openPhone({ server: restored.url, person, scope: phone.scope, storage: phone.storage }).syncOnce();
  expect((await person.post("/transactions", disaster).expect(409)).body.code).toBe("left_out");
  await draw(4, person);
  await importNuts(person, sections.a);
  expect((await person.get("/items?q=nut")).body.items).toMatchObject([{ nomenclature: "NUT", quantity: 4 }]);
  expect(await quantityOn(restored)).toBe(95);

  // The folder now has both histories.
  pass(3);
  await copy(restored);
  await restored.close();
  loseData();
  expect(await place.run("restore", backup)).toEqual(succeeded(/Restored/));
  expect(await quantityOn(await place.open())).toBe(95);
});

test("entries that another release's rules decide otherwise all come back, and only once", async () => {
  const { backend, admin, draw, quantityOn } = await backedUpUnit();
  await backend.close();
  const earlier = fs.readFileSync(place.database.sqlitePath);
  const later = await place.open();
  for (const quantity of [1, 2, 4]) await draw(quantity, apiAs(later, admin.token));
  await copy(later);
  await later.close();

  fs.writeFileSync(place.database.sqlitePath, earlier);
  const { effect } = transaction;
  const noted = (context) => effect({ ...context, change: { ...context.change, note: "By a new rule" } });
  const newRule = jest.spyOn(transaction, "effect").mockImplementation(noted);
  const rolledBack = await place.open();
  for (let start = 0; start < 2; start++) {
    await rolledBack.services.copier.recover();
    expect(await quantityOn(rolledBack)).toBe(93);
  }
  newRule.mockRestore();
});

test("a database that was put back by hand catches up from the folder at its start, and admins are told", async () => {
  const { backend, admin, draw, quantityOn } = await backedUpUnit();
  await backend.close();
  const earlier = fs.readFileSync(place.database.sqlitePath);
  const later = await place.open();
  await draw(7, apiAs(later, admin.token));
  await copy(later);
  await later.close();

  fs.writeFileSync(place.database.sqlitePath, earlier);
  const rolledBack = await place.open();
  await rolledBack.services.copier.recover();
  expect(await quantityOn(rolledBack)).toBe(93);
  expect((await apiAs(rolledBack, admin.token).get("/changes")).body.organization.rolledBackAt).toBeDefined();
});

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
