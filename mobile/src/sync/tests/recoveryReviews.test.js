import { change, issue } from "../../../../backend/tests/support/changes.js";
import { addItem, get, inTurn, ORDERS, phones, quantityOf, rollBack, server, sync } from "./restorable.js";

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
});
