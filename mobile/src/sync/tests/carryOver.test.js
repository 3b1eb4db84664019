import { v7 as uuid } from "uuid";
import { backendForFile } from "../../../../backend/tests/support/backend.js";
import { issue } from "../../../../backend/tests/support/changes.js";
import { newUnit } from "../../../../backend/tests/support/unit.js";
import { memoryStorage, openPhone } from "../../../../simulation/phone.js";
import { createLocalLock } from "../../platform/localLock.js";
import { addPhoto, carryOver, holdAsExported, ownScopes, rememberOwner } from "../carryOver.js";
import { prefixOf } from "../keys.js";
import { unsentOnDevice } from "../waiting.js";
import { packWork, unpackWork } from "../workFile.js";

const OLD_ADDRESS = "https://old.unit.example";
const JPEG = Uint8Array.from([255, 216, 0, 10, 200]);
const backend = backendForFile();

function newDevice(beforeWrite, { values, files = new Map() } = {}) {
  const openFolder = (folder) => ({
    read: async (name) => files.get(folder + name) ?? null,
    write: async (name, bytes) => void (beforeWrite?.(), files.set(folder + name, bytes)),
    remove: async (name) => void (beforeWrite?.(), files.delete(folder + name)),
  });
  const storage = memoryStorage(values, beforeWrite);
  return { storage, lock: createLocalLock(), openFolder, files, values: storage.values };
}

const sessionOf = ({ user, member }, memberships = [member]) => ({
  server: backend.url,
  user: { ...user, emailVerified: true },
  memberships,
});

const phoneOf = (person, { storage }, scope) =>
  openPhone({ server: backend.url, person, storage, ...(scope && { scope }) });

/** A phone at the old address with one issue of 1 that was sent, and then an issue of 2 and a photo that were not. */
async function workAtOldAddress(person, item) {
  const device = newDevice();
  const scope = { server: OLD_ADDRESS, userId: person.user.id, orgId: person.member.orgId };
  const phone = phoneOf(person, device, scope);
  await rememberOwner(device.storage, person.user);
  await phone.syncOnce();
  await phone.submit(issue(item, 1));
  await phone.syncOnce();
  await phone.submit(issue(item, 2));
  await addPhoto(device, scope, { id: uuid(), itemId: item.id, takenAt: 1 }, JPEG);
  await phone.clearCache();
  return { device, scope };
}

test("work follows its author to a new address, wherever the move is cut short, and counts once", async () => {
  const { maintainer, addItem, readItem } = await newUnit(backend);
  for (let crashAt = 0, hasCrashed = true; hasCrashed; crashAt++) {
    const item = await addItem({ quantity: 10 });
    const { device } = await workAtOldAddress(maintainer, item);
    let writes = 0;
    const crashing = newDevice(() => {
      if (writes++ >= crashAt) throw new Error("Crash");
    }, device);
    hasCrashed = await carryOver(crashing, sessionOf(maintainer)).then(() => false, Boolean);
    await carryOver(device, sessionOf(maintainer));

    const phone = phoneOf(maintainer, device);
    await phone.syncOnce();
    expect([(await readItem(item)).quantity, phone.view().item(item.id).quantity, phone.view().pending]).toEqual([
      7,
      7,
      [],
    ]);
    const [{ scope, photos }, ...others] = await unsentOnDevice(device.storage);
    expect([scope, others]).toEqual([phone.scope, []]);
    expect(device.files.get(`${prefixOf(scope)}unsent${photos[0].id}`)).toEqual(JPEG);
  }
});

test("an account that was made again sends what the lost one left once it is admitted", async () => {
  const { maintainer, lead, addItem, ledgerOf } = await newUnit(backend);
  const item = await addItem({ quantity: 10 });
  const device = newDevice();
  const lost = { server: backend.url, userId: uuid(), orgId: maintainer.member.orgId };
  await rememberOwner(device.storage, { id: lost.userId, email: maintainer.user.email });
  const before = phoneOf(maintainer, device, lost);
  await before.syncOnce();
  // Release 0.2.0 kept this. The server that answered it has since been restored from before the account was made.
  const forgotten = {
    change: issue(item, 3, { occurredAt: "2020-01-01T00:00:00.000Z" }),
    subjects: [{ itemId: item.id }],
  };
  const answered = {
    entries: { [forgotten.change.clientId]: { seq: 0, ...forgotten, outcome: { status: 201, version: 99 } } },
  };
  await device.storage.set(`${prefixOf(lost)}answered/000000000`, JSON.stringify(answered));
  await before.submit(issue(item, 2));

  const elsewhere = { ...sessionOf(maintainer, []), server: "https://other.example" };
  const unverified = { ...sessionOf(maintainer), user: { ...maintainer.user, emailVerified: false } };
  for (const stranger of [sessionOf(lead), elsewhere, unverified]) {
    expect([await ownScopes(device.storage, stranger), await carryOver(device, stranger)]).toEqual([[], []]);
  }

  expect(await carryOver(device, sessionOf(maintainer, []))).toEqual([]);
  expect(await unsentOnDevice(device.storage)).toMatchObject([{ scope: lost, entries: { length: 1 } }]);
  expect(await carryOver(device, sessionOf(maintainer))).toEqual([lost.orgId]);
  await phoneOf(maintainer, device).syncOnce();
  const issues = (await ledgerOf(item)).filter(({ type }) => type === "issue");
  expect(issues.map(({ balance, userId }) => [balance, userId])).toEqual(
    [5, 7].map((left) => [left, maintainer.user.id]),
  );
});

test("a removed member's exported issue, entered by a lead, waits for a decision when they are admitted again", async () => {
  const { admin, lead, maintainer, addItem, readItem } = await newUnit(backend);
  const item = await addItem({ quantity: 10 });
  const device = newDevice();
  const phone = phoneOf(maintainer, device);
  await phone.syncOnce();
  await phone.submit(issue(item, 4));
  const setStatus = (status) => admin.patch(`/members/${maintainer.member.id}`, { status }).expect(200);
  await setStatus("removed");
  await holdAsExported(device, phone.scope, phone.view().pending);
  await lead.post("/transactions", issue(item, 4)).expect(201);
  await setStatus("active");

  await phoneOf(maintainer, device).syncOnce();
  expect((await readItem(item)).quantity).toBe(6);
  expect((await lead.get("/reviews")).body.reviews).toMatchObject([{ code: "exported", change: { quantity: 4 } }]);
});

test("a file carries a browser's work to a new address, for its author alone, and twice is once", async () => {
  const { maintainer, lead, addItem, readItem } = await newUnit(backend);
  const item = await addItem({ quantity: 10 });
  const { device: old, scope } = await workAtOldAddress(maintainer, item);
  const text = await packWork(old, sessionOf(maintainer));

  const device = newDevice();
  expect(await unpackWork(device, sessionOf(lead), text)).toEqual({ problem: "notYours" });
  for (const broken of [
    "",
    "{}",
    text.slice(0, -9),
    text.replace('"subjects"', '"other"'),
    text.replace('"jpeg":"', '"jpeg":"*'),
  ]) {
    expect(await unpackWork(device, sessionOf(maintainer), broken)).toEqual({ problem: "unreadable" });
  }
  expect(device.values.size).toBe(0);

  for (let times = 0; times < 2; times++) {
    expect(await unpackWork(device, sessionOf(maintainer), text)).toMatchObject({ count: 2 });
    await phoneOf(maintainer, device).syncOnce();
  }
  await phoneOf(maintainer, old, scope).syncOnce();
  expect([(await readItem(item)).quantity, [...device.files.values()]]).toEqual([7, [JPEG]]);
});
