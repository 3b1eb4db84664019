import fs from "node:fs";
import path from "node:path";
import { jest } from "@jest/globals";
import { transaction } from "#domain/changes/transaction.js";
import { openPhone } from "../../../simulation/phone.js";
import { withDatabase } from "../../database/connection.js";
import { issue } from "../support/changes.js";
import { movableClock } from "../support/clock.js";
import { addPhoto, refused, succeeded } from "../support/installation.js";
import {
  backedUpUnit,
  backUp,
  copy,
  folder,
  journalled,
  loseData,
  place,
  placePerTest,
  signIn,
} from "../support/journal.js";
import { apiAs, newUnit, PASSWORD } from "../support/unit.js";

placePerTest();
const pass = movableClock();

const lastFile = () => path.join(folder(), fs.readdirSync(folder()).at(-1));

const importNuts = (person, section) =>
  person
    .post("/imports/items")
    .field({ sectionId: section.id, category: "bench_stock", commit: "true" })
    .attach("file", Buffer.from("nomenclature,ui,qty\nNUT,EA,4\n"), "stock.csv")
    .expect(200);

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
