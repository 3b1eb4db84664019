import { change, issue } from "../../../../backend/tests/support/changes.js";
import { openPhone } from "../../../../simulation/phone.js";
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

const MINUTE = 60_000;

const receive = (item, quantity) => issue(item, quantity, { type: "receive" });
const dismiss = ({ clientId }) => change("review.dismiss", { reviewId: clientId, note: "Never left the shelf" });
const bringBack = (order) => sync(...order.map((at) => phones[at]), ...phones);

async function expectNothingToClear() {
  expect((await get("/reviews")).reviews).toEqual([]);
  for (const { view } of phones) expect([view().reviews(), view().refusedHereOnly]).toEqual([[], []]);
}

/** A change that its phone took, and that the server refuses because another phone's came first. */
async function refused([phone, made], [other, ahead]) {
  await sync(phone);
  await phone.submit(made);
  await inTurn([other, ahead]);
  await sync(phone, ...phones);
}

describe.each(ORDERS)("when phones %d, %d and %d return in that order", (...order) => {
  test.each(["sent", "unsent"])("a correction that was %s names the person whose issue it was", async (state) => {
    const nut = await addItem({ quantity: 3 });
    const copy = server.backUp();
    const [corrector, author, other] = phones;
    const original = issue(nut, 3);
    await refused([author, original], [other, issue(nut, 1)]);
    const correction = issue(nut, 2, { replaces: original.clientId });
    await corrector.submit(correction);
    if (state === "sent") await sync(corrector);

    await rollBack(copy);
    await bringBack(order);
    const line = (await get(`/transactions?item=${nut.id}`)).transactions.find(({ id }) => id === correction.clientId);
    expect(line).toMatchObject({ userId: author.scope.userId, correctedByName: "admin" });
    await expectNothingToClear();
  });

  test("a correction that failed leaves nothing to clear once its review is dismissed", async () => {
    const nut = await addItem({ quantity: 3 });
    const copy = server.backUp();
    const [corrector, author, other] = phones;
    const original = issue(nut, 3);
    await refused([author, original], [other, issue(nut, 1)]);
    await refused([corrector, issue(nut, 2, { replaces: original.clientId })], [other, issue(nut, 1)]);
    await inTurn([other, dismiss(original)]);

    await rollBack(copy);
    await bringBack(order);
    expect(await quantityOf(nut)).toBe(1);
    await expectNothingToClear();
  });

  test("an issue that waits in the backup, and was dismissed since, stays dismissed", async () => {
    const nut = await addItem();
    const empty = server.backUp();
    const [receiver, author, lead] = phones;
    // No phone will send this receipt again.
    await api.post("/transactions", receive(nut, 1)).expect(201);
    const waiting = issue(nut, 1);
    await inTurn([author, waiting]);
    await rollBack(empty);
    await sync(author);
    const withOneWaiting = server.backUp();
    await inTurn([lead, dismiss(waiting)], [receiver, receive(nut, 5)]);
    await sync(...phones);

    passTime(MINUTE);
    await rollBack(withOneWaiting);
    await bringBack(order);
    expect(await quantityOf(nut)).toBe(5);
    await expectNothingToClear();
  });

  test("a change that waits in the backup takes the place that it was given since", async () => {
    const wrench = await addItem({ category: "tool", quantity: 2 });
    const before = server.backUp();
    const [first, author] = phones;
    const neverReturns = openPhone({ server: server.url, person: server.unit.people[3] });
    await inTurn([neverReturns, issue(wrench, 1)], [author, issue(wrench, 1)]);
    await rollBack(before);
    await sync(author);
    const withOneWaiting = server.backUp();
    passTime(25 * 60 * MINUTE);
    await sync(author, first);
    expect(await quantityOf(wrench)).toBe(1);

    await rollBack(withOneWaiting);
    await bringBack(order);
    expect(await quantityOf(wrench)).toBe(1);
    await expectNothingToClear();
  });
});

test("a change that waits through a restart goes on once its phone has synced", async () => {
  const nut = await addItem();
  const empty = server.backUp();
  const [, author] = phones;
  await api.post("/transactions", receive(nut, 5)).expect(201);
  await inTurn([author, issue(nut, 1)]);
  await rollBack(empty);
  await sync(author);

  passTime(MINUTE);
  await rollBack(server.backUp());
  await sync(author);
  await api.post("/transactions", receive(nut, 5)).expect(201);
  expect(await quantityOf(nut)).toBe(4);
});

test("a lead who saw a review while its item was missing sees it close, though the item is another section's", async () => {
  const [, author, lead] = phones;
  await api
    .patch(`/members/${server.unit.people[2].member.id}`, { sectionIds: [server.unit.sectionIds[1]] })
    .expect(200);
  const empty = server.backUp();
  const imported = newItem();
  const nut = (await api.post("/items", imported).expect(201)).body;
  const waiting = issue(nut, 1, { resent: true });
  const send = () => author.client.post("/changes", { changes: [waiting] });
  await rollBack(empty);
  await send();
  await sync(lead);
  expect(lead.view().reviews()).toHaveLength(1);

  await api.post("/items", imported).expect(201);
  await send();
  await api.post("/transactions", receive(nut, 1)).expect(201);
  await sync(lead);
  expect(lead.view().reviews()).toEqual([]);
});

test("a waiting change that the server fails on holds up no other, and is applied once the fault is gone", async () => {
  const nut = await addItem();
  const copy = server.backUp();
  const [receiver, author] = phones;
  const [before, failing, after] = [issue(nut, 1), issue(nut, 2), issue(nut, 4)];
  await inTurn([receiver, receive(nut, 10)], [author, before], [author, failing], [author, after]);

  await rollBack(copy);
  server.sqlite.exec(`create trigger fault before insert on transactions when new.id = '${failing.clientId}'
    begin select raise(abort, 'simulated fault'); end`);
  await sync(author, receiver);
  expect([await quantityOf(nut), (await get("/reviews")).reviews]).toMatchObject([5, [{ id: failing.clientId }]]);

  server.sqlite.exec("drop trigger fault");
  passTime(2 * MINUTE);
  await sync(...phones);
  expect(await quantityOf(nut)).toBe(3);
  await expectNothingToClear();
});
