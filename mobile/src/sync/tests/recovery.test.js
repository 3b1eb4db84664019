import { change, issue, turnIn } from "../../../../backend/tests/support/changes.js";
import { memoryStorage, openPhone } from "../../../../simulation/phone.js";
import { systemClock } from "../loop.js";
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

const DAY = 24 * 3600 * 1000;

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

  await rollBack(copy);
  const restarted = openPhone({ server: server.url, person, storage });
  await sync(restarted);
  expect(restarted.view().item(nut.id).quantity).toBe(100);
});

test("a resent edit does not overwrite one made since the server went back", async () => {
  const nut = await addItem();
  const copy = server.backUp();
  await inTurn([phones[0], change("item.update", { itemId: nut.id, notes: "Old", location: "A-1" })]);
  await rollBack(copy);
  await api.patch(`/items/${nut.id}`, { notes: "New" }).expect(200);
  await sync(phones[0]);
  expect(await get(`/items/${nut.id}`)).toMatchObject({ notes: "New", location: "A-1" });
});

test("an outside client's resent changes are put in order by their times, and wait for each other", async () => {
  const drill = await addItem({ category: "tool", quantity: 1 });
  const at = (minutes) => ({ occurredAt: new Date(Date.now() - minutes * 60_000).toISOString(), resent: true });
  const lent = issue(drill, 1, at(4));
  const note = (notes, minutes) => change("item.update", { itemId: drill.id, notes, ...at(minutes) });
  for (const sent of [note("", 1), turnIn(drill, 1, at(3)), note("Earlier", 2), lent]) {
    await api.post("/changes", { changes: [sent] }).expect(200);
  }
  expect(await get(`/items/${drill.id}`)).toMatchObject({ notes: "", quantity: 1, quantityOut: 0 });
  expect((await get("/reviews")).reviews).toEqual([]);
});

test("issues of an imported item settle by themselves when it is made again", async () => {
  const copy = server.backUp();
  const imported = newItem({ quantity: 10 });
  const nut = (await api.post("/items", imported).expect(201)).body;
  await inTurn([phones[1], issue(nut, 1)], [phones[2], issue(nut, 2)]);
  await rollBack(copy);
  await sync(...phones);
  expect((await get("/reviews")).reviews).toHaveLength(2);
  await api.post("/items", imported).expect(201);
  expect([await quantityOf(nut), (await get("/reviews")).reviews]).toEqual([7, []]);
});

test("a phone that never returns holds up no consumable, and a tool for one day", async () => {
  const [nut, wrench] = [await addItem({ quantity: 10 }), await addItem({ category: "tool", quantity: 2 })];
  const copy = server.backUp();
  const [gone, back] = phones;
  await inTurn([gone, issue(nut, 1)], [gone, issue(wrench, 1)], [back, issue(nut, 2)], [back, issue(wrench, 1)]);
  await rollBack(copy);
  await sync(back);
  expect([await quantityOf(nut), await quantityOf(wrench)]).toEqual([8, 2]);
  expect(back.view().reviews()).toMatchObject([{ code: "waiting" }]);

  passTime(DAY + 1000);
  await sync(back);
  expect([back.view().item(wrench.id).quantity, back.view().reviews()]).toEqual([1, []]);
});

test("a change that waits in an old backup still waits for its turn", async () => {
  const wrench = await addItem({ category: "tool", quantity: 1 });
  const copy = server.backUp();
  const [first, second] = phones;
  await inTurn([first, issue(wrench, 1)], [second, turnIn(wrench, 1, { unrecorded: true })]);
  await rollBack(copy);
  await sync(second);
  const withOneWaiting = server.backUp();
  await sync(first, second);

  passTime(2 * DAY);
  await rollBack(withOneWaiting);
  await sync(phones[2], second, first);
  expect((await get(`/transactions?item=${wrench.id}&type=issue`)).transactions).toMatchObject([{ outDelta: 1 }]);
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

test("a rename does not reach a loan that was closed before it", async () => {
  const wrench = await addItem({ category: "tool", quantity: 1 });
  const copy = server.backUp();
  const [first, second] = phones;
  const lent = issue(wrench, 1);
  await inTurn([first, lent]);
  const [{ personId }] = first.view().loans();
  await inTurn([second, turnIn(wrench, 1, { undoes: lent.clientId })]);
  await inTurn([first, change("person.update", { personId, name: "Renamed" })]);
  await rollBack(copy);
  await sync(first, second);
  const holder = server.sqlite.prepare("select holder from loans where id = ?").pluck().get(lent.clientId);
  expect([holder, (await get("/reviews")).reviews]).toEqual([lent.toFrom, []]);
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

test("one sync with the phone's year wrong does not make it forget what it must resend", async () => {
  const nut = await addItem({ quantity: 10 });
  const copy = server.backUp();
  let error = 0;
  const clock = { ...systemClock, now: () => Date.now() + error };
  const phone = openPhone({ server: server.url, person: server.unit.people[0], clock });
  // Enough to fill one stored record of answered changes, and begin the next.
  await inTurn(...Array.from({ length: 60 }, () => [phone, issue(nut, 0.1)]));
  error = 365 * DAY;
  await inTurn([phone, issue(nut, 1)]);
  await rollBack(copy);
  await sync(phone);
  expect(await quantityOf(nut)).toBe(3);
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
      downloaded.set(phone, downloaded.get(phone) + page.transactions.length);
      return page;
    });
    await sync(phone);
    expect([phone.view().item(nut.id).quantity, downloaded.get(phone)]).toEqual([7500, 1000]);
  }
});
