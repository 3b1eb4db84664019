import { admit, makePerson } from "../../../../backend/demo/people.js";
import { issue } from "../../../../backend/tests/support/changes.js";
import { newUnit } from "../../../../backend/tests/support/unit.js";
import { memoryStorage, openPhone } from "../../../../simulation/phone.js";
import { createJournalCopy, dropOthersBundles } from "../journal.js";
import { prefixOf } from "../keys.js";
import {
  addItem,
  api,
  get,
  HOUR,
  inTurn,
  passTime,
  phones,
  quantityOf,
  reviews,
  rollBack,
  server,
  sync,
} from "./restorable.js";

const DAY = 24 * HOUR;

const bundlesOf = ({ storage, scope }) => createJournalCopy(storage, prefixOf(scope)).all();

describe("entries that follow a gap", () => {
  let nut, admin, short, other;

  beforeEach(async () => {
    nut = await addItem({ quantity: 10 });
    const copy = server.backUp();
    [admin, short, other] = phones;
    await sync(admin);
    await inTurn([other, issue(nut, 1)], [short, issue(nut, 2)]);
    await dropOthersBundles(short.storage);
    await rollBack(copy);
    await sync(short);
  });

  test("are held however long, and leads see that, until another device fills it", async () => {
    passTime(20 * DAY);
    await sync(short);
    expect([await quantityOf(nut), short.view().organization.heldChanges]).toEqual([10, 1]);
    await sync(other, short);
    expect([await quantityOf(nut), short.view().organization.heldChanges]).toEqual([7, undefined]);
  });

  test("show at the next pull of a lead's phone that is up to date, though they add no version", async () => {
    server.sqlite.exec("delete from heldEntries; update organizations set heldChanges = 0");
    await sync(admin);
    expect(admin.view().organization.heldChanges).toBeUndefined();
    await sync(short, short, admin);
    expect(admin.view().organization.heldChanges).toBe(1);
  });

  test("are applied when an admin says to go on, and the gap can still be filled", async () => {
    await api.post("/journal/go-on").expect(204);
    expect(await quantityOf(nut)).toBe(8);
    await sync(other, short);
    expect([await quantityOf(nut), await reviews()]).toEqual([7, []]);
  });

  test("are handed in again if the server loses them too", async () => {
    server.sqlite.exec("delete from heldEntries; update organizations set heldChanges = 0");
    await sync(other, short, short);
    expect(await quantityOf(nut)).toBe(7);
  });
});

test("a bundle shows nothing, and one that was altered or is another organization's is refused", async () => {
  const nut = await addItem({ quantity: 10 });
  const [phone] = phones;
  await sync(phone);
  const copy = server.backUp();
  await inTurn([phone, issue(nut, 3, { toFrom: "SGT Example" })]);
  const { sealed } = (await bundlesOf(phone)).at(-1);
  const bytes = Buffer.from(sealed, "base64");
  expect(bytes.includes("Example")).toBe(false);
  await rollBack(copy);

  const altered = [...bytes.keys()].map((at) => bytes.map((byte, place) => (place === at ? byte ^ 1 : byte)));
  const bundles = [...altered.map((each) => Buffer.from(each).toString("base64")), sealed.slice(8), ""];
  expect((await api.post("/journal", { bundles }).expect(200)).body).toMatchObject({
    applied: 0,
    refused: bundles.length,
  });
  const stranger = (await newUnit(server)).admin;
  expect((await stranger.post("/journal", { bundles: [sealed] })).body).toMatchObject({ applied: 0, refused: 1 });
  expect(await quantityOf(nut)).toBe(10);
  expect((await api.post("/journal", { bundles: [sealed, sealed] })).body).toMatchObject({ applied: 1, refused: 0 });
  expect(await quantityOf(nut)).toBe(7);
});

test("someone who joined after the backup is a member again, and no device carried their password", async () => {
  const copy = server.backUp();
  const { services, unit } = server;
  const person = await makePerson(services, { email: "late@test.example", password: "simulated-1" });
  const organization = await get(`/orgs/${unit.admin.orgId}`);
  await admit(services, { organization, admin: { member: unit.admin } }, person, { role: "viewer" });
  await sync(phones[1]);
  await rollBack(copy);
  await sync(phones[1]);
  expect((await get("/members")).members).toContainEqual(
    expect.objectContaining({ userId: person.user.id, email: "late@test.example", status: "active" }),
  );
  await api.post("/auth/signin", { email: "late@test.example", password: "simulated-1" }).expect(401);
});

test("an entry that the server fails on goes to review, and holds up no other", async () => {
  const nut = await addItem({ quantity: 10 });
  const copy = server.backUp();
  const [phone] = phones;
  const failing = issue(nut, 2);
  await inTurn([phone, issue(nut, 1)], [phone, failing], [phone, issue(nut, 4)]);
  await rollBack(copy);
  server.sqlite.exec(`create trigger fault before insert on transactions when new.id = '${failing.clientId}'
    begin select raise(abort, 'simulated fault'); end`);
  await sync(phone);
  expect([await quantityOf(nut), await reviews()]).toMatchObject([5, [{ id: failing.clientId }]]);
});

test.each([
  ["drops them once the server has shown that it has them", false],
  ["sends them again to a server that has lost them", true],
])("a device with the answered changes of release 0.2.0 %s", async (_, isLost) => {
  const nut = await addItem({ quantity: 10 });
  const copy = server.backUp();
  const [{ storage, scope }] = phones;
  const made = issue(nut, 3, { occurredAt: new Date().toISOString() });
  await inTurn([phones[0], made]);
  await storage.removeMany(await storage.keys(`${prefixOf(scope)}journal`));
  const entry = { seq: 1, change: made, subjects: [{ itemId: nut.id }], outcome: { status: 201, place: "1 1" } };
  const key = `${prefixOf(scope)}answered/000000000`;
  await storage.set(key, JSON.stringify({ entries: { [made.clientId]: entry } }));

  const upgraded = openPhone({ server: server.url, person: server.unit.people[0], storage });
  await upgraded.refresh();
  expect(storage.values.has(key)).toBe(true);
  if (isLost) await rollBack(copy);
  await sync(upgraded);
  expect([await quantityOf(nut), upgraded.view().item(nut.id).quantity, storage.values.has(key)]).toEqual([
    7,
    7,
    false,
  ]);
});

test("a device keeps a month of the journal, and gives up other people's part when it is full", async () => {
  const keptAt = (days) => ({ here: days * DAY, onServer: days * DAY });
  const bundle = (days, isOwn) => ({ madeAt: days * DAY, sealed: "x".repeat(20_000), isOwn });
  let room = Infinity;
  const storage = memoryStorage(undefined, (key, value) => {
    if (value && key.includes("/own/") && storage.values.size >= room) throw new Error("The disk is full");
  });
  const journal = createJournalCopy(storage, "sync/1/");
  const daysKept = async (isOwn) =>
    (await journal.all()).flatMap((kept) => (kept.isOwn === isOwn ? kept.madeAt / DAY : []));

  for (const days of [0, 10, 35]) await journal.keep([bundle(days, true), bundle(days, false)], keptAt(days));
  expect([await daysKept(true), await daysKept(false)]).toEqual([
    [10, 35],
    [10, 35],
  ]);
  // One sync with the phone's year wrong ages nothing out.
  await journal.keep(Array(150).fill(bundle(36, false)), { ...keptAt(36), here: 400 * DAY });
  expect([await daysKept(true), (await daysKept(false)).length]).toEqual([[10, 35], 100]);
  room = 50;
  await journal.keep([bundle(37, true)], keptAt(37));
  expect([await daysKept(true), await daysKept(false)]).toEqual([[10, 35, 37], []]);
});

test("a phone that has been long away downloads no more than a new one", async () => {
  const nut = await addItem({ quantity: 10_000 });
  const [away, fresh] = phones;
  await sync(away);
  for (let batch = 0; batch < 5; batch++) {
    await api.post("/changes", { changes: Array.from({ length: 500 }, () => issue(nut, 1)) }).expect(200);
  }
  const downloaded = new Map();
  for (const phone of [away, fresh]) {
    downloaded.set(phone, 0);
    phone.client.interceptors.response.use((page) => {
      downloaded.set(phone, downloaded.get(phone) + (page.transactions?.length ?? 0));
      return page;
    });
    await sync(phone);
    expect([phone.view().item(nut.id).quantity, downloaded.get(phone)]).toEqual([7500, 1000]);
  }
});
