import { admit, makePerson } from "../../../../backend/demo/people.js";
import { contentsOf } from "../../../../backend/tests/support/contents.js";
import { change, issue, turnIn } from "../../../../backend/tests/support/changes.js";
import { nextMoment } from "../../../../backend/tests/support/nextMoment.js";
import { newUnit } from "../../../../backend/tests/support/unit.js";
import { memoryStorage, openPhone } from "../../../../simulation/phone.js";
import { createJournalCopy, dropOthersBundles } from "../journal.js";
import { prefixOf } from "../keys.js";
import {
  addItem,
  api,
  get,
  inTurn,
  newItem,
  ORDERS,
  passTime,
  phones,
  quantityOf,
  rollBack,
  server,
  sync,
} from "./restorable.js";

const HOUR = 3600 * 1000;
const DAY = 24 * HOUR;

const bundlesOf = ({ storage, scope }) => createJournalCopy(storage, prefixOf(scope)).all();
const reviews = async () => (await get("/reviews")).reviews;
const setRights = (at, rights) => api.patch(`/members/${server.unit.people[at].member.id}`, rights).expect(200);
const memberAt = async (at) =>
  (await get("/members")).members.find(({ id }) => id === server.unit.people[at].member.id);

async function records() {
  const { installation, sessions, organizations, ...rest } = await contentsOf(server.services.db);
  return rest;
}

test.each(ORDERS)(
  "loans and edits end as they were when phones %d, %d and %d return in that order",
  async (...order) => {
    const drill = await addItem({ category: "tool", quantity: 1 });
    const copy = server.backUp();
    const [first, second, last] = ["A", "B", "C"].map((toFrom) => issue(drill, 1, { toFrom }));
    const back = ({ clientId }) => turnIn(drill, 1, { undoes: clientId });
    const note = (notes) => change("item.update", { itemId: drill.id, notes });
    const [a, b, c] = phones;
    await inTurn([a, first], [b, back(first)], [b, second], [a, back(second)], [c, last]);
    await inTurn([a, note("Earlier")], [b, note("")]);

    await rollBack(copy);
    await sync(...order.map((at) => phones[at]), ...phones);
    expect((await get("/signed-out")).holdings).toMatchObject([{ id: last.clientId }]);
    expect([(await get(`/items/${drill.id}`)).notes, (await get("/reviews")).reviews]).toEqual(["", []]);
    for (const phone of phones) expect([phone.view().loans().length, phone.view().reviews()]).toEqual([1, []]);
  },
);

test("a copy put back at 100, after 40 were issued, ends at 50 once 10 more are, and the admins are told", async () => {
  const nut = await addItem({ quantity: 100 });
  const [admin, lead, bystander] = phones;
  await sync(bystander);
  const [copy, generation] = [server.backUp(), bystander.view().generation];
  await inTurn([lead, issue(nut, 40)]);
  await rollBack(copy);
  // The same versions are given out again.
  for (let times = 0; times < 2; times++) await api.post("/transactions", issue(nut, 5)).expect(201);
  await sync(lead, admin, bystander);
  expect([await quantityOf(nut), ...phones.map((phone) => phone.view().item(nut.id).quantity)]).toEqual([
    50, 50, 50, 50,
  ]);
  expect([admin, lead].map((phone) => !!phone.view().organization.rolledBackAt)).toEqual([true, false]);
  expect(bystander.view().generation).toBe(generation);
});

test("rows that were stored without their cursor do not outlast a rollback", async () => {
  const nut = await addItem({ quantity: 100 });
  const [person] = server.unit.people;
  const storage = memoryStorage();
  await sync(openPhone({ server: server.url, person, storage }));
  const copy = server.backUp();
  const [cursorKey, cursor] = [...storage.values].find(([key]) => key.endsWith("/cursor"));
  await api.post("/transactions", issue(nut, 40)).expect(201);
  await sync(openPhone({ server: server.url, person, storage }));
  storage.values.set(cursorKey, cursor);
  await dropOthersBundles(storage);

  await rollBack(copy);
  const restarted = openPhone({ server: server.url, person, storage });
  await sync(restarted);
  expect(restarted.view().item(nut.id).quantity).toBe(100);
});

test("a lost edit does not overwrite one made since the server went back", async () => {
  const nut = await addItem();
  const copy = server.backUp();
  await inTurn([phones[0], change("item.update", { itemId: nut.id, notes: "Old", location: "A-1" })]);
  await rollBack(copy);
  await nextMoment();
  await api.patch(`/items/${nut.id}`, { notes: "New" }).expect(200);
  await sync(phones[0]);
  expect(await get(`/items/${nut.id}`)).toMatchObject({ notes: "New", location: "A-1" });
});

test("one phone brings back what it pulled of everyone's work, as it was, though the others never return", async () => {
  const copy = server.backUp();
  const nut = (await api.post("/items", newItem({ quantity: 10 })).expect(201)).body;
  const [admin, lead, bystander] = phones;
  await inTurn([admin, issue(nut, 1)], [lead, issue(nut, 2)]);
  await api.post("/changes", { changes: [issue(nut, 50)] }).expect(200);
  await api.post("/sections", { name: "Added" }).expect(201);
  await setRights(3, { status: "removed" });
  await sync(bystander);
  const before = await records();

  await rollBack(copy);
  await sync(bystander);
  expect(await records()).toEqual(before);
  expect(bystander.view().item(nut.id).quantity).toBe(7);
});

test("an issue that a count has seen is not lost to it, though its phone returns after 26 hours", async () => {
  const nut = await addItem({ quantity: 10 });
  const copy = server.backUp();
  const [a, b] = phones;
  const count = change("transaction", { type: "adjust", itemId: nut.id, counted: 7, note: "Counted" });
  await inTurn([a, issue(nut, 3)], [b, count]);
  await rollBack(copy);
  await sync(b);
  expect(await quantityOf(nut)).toBe(7);
  passTime(26 * HOUR);
  await sync(a);
  expect([await quantityOf(nut), await reviews()]).toEqual([7, []]);
});

test("admins are told of a rollback to a copy from before an earlier restore", async () => {
  const nut = await addItem({ quantity: 10 });
  const [admin] = phones;
  const copy = server.backUp();
  server.sqlite.exec("update installation set value = 'later' where name = 'epoch'");
  await rollBack(server.backUp());
  await inTurn([admin, issue(nut, 1)]);
  expect(admin.view().organization.rolledBackAt).toBeUndefined();
  await rollBack(copy);
  await sync(admin);
  expect([await quantityOf(nut), admin.view().organization.rolledBackAt]).toEqual([9, expect.any(String)]);
});

test("a change that no longer fits is a review of its author's, and one that was refused stays refused", async () => {
  const nut = await addItem({ quantity: 5 });
  const copy = server.backUp();
  const [admin, lead] = phones;
  const [accepted, refused] = [issue(nut, 4), issue(nut, 2)];
  await inTurn([lead, accepted]);
  await api.post("/changes", { changes: [refused] }).expect(200);
  await sync(admin);
  await rollBack(copy);
  await api.post("/transactions", issue(nut, 3)).expect(201);
  await sync(admin);
  expect(await quantityOf(nut)).toBe(2);
  expect((await reviews()).map(({ id, userId }) => [id, userId]).sort()).toEqual(
    [
      [accepted.clientId, lead.scope.userId],
      [refused.clientId, admin.scope.userId],
    ].sort(),
  );
});

test("a removal or a lost right stands, whichever side of the rollback it is from", async () => {
  const [first, second] = server.unit.sectionIds;
  const copy = server.backUp();
  await setRights(3, { status: "removed" });
  await setRights(4, { role: "lead" });
  await setRights(2, { sectionIds: [first] });
  await sync(phones[1]);
  await rollBack(copy);
  passTime(1000);
  await setRights(3, { sectionIds: [second] });
  await setRights(4, { status: "removed" });
  await setRights(2, { role: "maintainer" });
  await sync(phones[1]);
  expect([await memberAt(3), await memberAt(4), await memberAt(2)]).toMatchObject([
    { status: "removed" },
    { status: "removed" },
    { role: "maintainer", sectionIds: [first] },
  ]);
});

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

test("an issue and its Undo come back, though the last one was issued again", async () => {
  const nut = await addItem({ quantity: 1 });
  const copy = server.backUp();
  const [first, second] = phones;
  const undone = issue(nut, 1);
  await inTurn([first, undone], [first, turnIn(nut, 1, { undoes: undone.clientId })], [second, issue(nut, 1)]);
  await rollBack(copy);
  await sync(second, first);
  expect([await quantityOf(nut), (await get("/reviews")).reviews]).toEqual([0, []]);
});

test("a change that was applied before it was withdrawn comes back as applied", async () => {
  const nut = await addItem({ quantity: 5 });
  const copy = server.backUp();
  const [phone] = phones;
  const made = issue(nut, 2);
  await sync(phone);
  await phone.submit(made);
  await api.post("/changes", { changes: [phone.view().pending[0].change] }).expect(200);
  await phone.withdraw(made.clientId);
  await sync(phone);
  await rollBack(copy);
  await sync(phone);
  expect([await quantityOf(nut), (await get("/reviews")).reviews]).toEqual([3, []]);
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
