import { contentsOf } from "../../../../backend/tests/support/contents.js";
import { change, issue, turnIn } from "../../../../backend/tests/support/changes.js";
import { nextMoment } from "../../../../backend/tests/support/nextMoment.js";
import { memoryStorage, openPhone } from "../../../../simulation/phone.js";
import { dropOthersBundles } from "../journal.js";
import {
  addItem,
  api,
  get,
  HOUR,
  inTurn,
  newItem,
  ORDERS,
  passTime,
  phones,
  quantityOf,
  reviews,
  rollBack,
  server,
  sync,
} from "./restorable.js";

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
