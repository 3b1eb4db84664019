import { correctionOf } from "#domain/changes/reviews.js";
import { openPhone } from "../../simulation/phone.js";
import { backendForFile } from "./support/backend.js";
import { change, issue, receive } from "./support/changes.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
let unit, item;

beforeEach(async () => {
  unit = await newUnit(backend);
  item = await unit.addItem({ minLevel: 100 });
});

const order = (quantity, fields) => change("order.create", { itemId: item.id, quantity, ...fields });
const stockNow = async () => (await unit.viewer.get("/reorder").expect(200)).body.rows[0];

async function sync(...phones) {
  for (const phone of phones) await phone.syncOnce();
}

async function phonesOf(...people) {
  const phones = people.map((person) => openPhone({ server: backend.url, person }));
  await sync(...phones);
  return phones;
}

describe("an order of 10", () => {
  let orderId, first, second;

  beforeEach(async () => {
    orderId = (await unit.lead.post("/orders", order(10)).expect(201)).body.id;
    [first, second] = await phonesOf(unit.lead, unit.admin);
  });

  test.each([8, 4])("of which %d arrive, entered on two phones, is received once", async (quantity) => {
    for (const phone of [first, second]) await phone.submit(receive(item, quantity, { orderId }));
    await sync(first, second);
    expect(await stockNow()).toMatchObject({ quantity, dueIn: 10 - quantity });
    expect(second.view().item(item.id).quantity).toBe(quantity);
    expect(second.view().reviews()).toMatchObject([{ code: "out_of_date", change: { quantity } }]);
  });

  test("takes the second receipt once its author says that it was another delivery", async () => {
    const refused = receive(item, 4, { orderId });
    await first.submit(receive(item, 4, { orderId }));
    await second.submit(refused);
    await sync(first, second);
    await second.submit(receive(item, 4, { orderId, replaces: refused.clientId }));
    await sync(second);
    expect(await stockNow()).toMatchObject({ quantity: 8, dueIn: 2 });
  });

  test("takes two deliveries that one offline phone enters", async () => {
    for (const quantity of [8, 2]) await first.submit(receive(item, quantity, { orderId }));
    await sync(first);
    expect(await stockNow()).toMatchObject({ quantity: 10, dueIn: 0 });
  });
});

test("of two leads who mark one item as ordered, the second is asked, and can order as well", async () => {
  const [first, second] = await phonesOf(unit.lead, unit.admin);
  const refused = order(5);
  await first.submit(order(5));
  await second.submit(refused);
  await sync(first, second);
  expect((await stockNow()).dueIn).toBe(5);
  expect(second.view().reviews()).toMatchObject([
    { message: "Test lead ordered this in the meantime, and 5 EA of that is due in." },
  ]);
  await second.submit(order(5, { replaces: refused.clientId }));
  await sync(second);
  expect((await stockNow()).dueIn).toBe(10);
});

test("an order is not held up by the author's own, or by a delivery of one that they knew of", async () => {
  const { id: orderId } = (await unit.lead.post("/orders", order(10)).expect(201)).body;
  const [phone] = await phonesOf(unit.admin);
  for (const quantity of [1, 2]) await phone.submit(order(quantity));
  await unit.lead.post("/transactions", receive(item, 10, { orderId })).expect(201);
  await sync(phone);
  expect(await stockNow()).toMatchObject({ quantity: 10, dueIn: 3 });
});

describe("a refused issue of 5", () => {
  let refused;
  const correction = (quantity) => issue(item, quantity, { replaces: refused.clientId });

  beforeEach(async () => {
    refused = issue(item, 5);
    await unit.maintainer.post("/transactions", refused).expect(409);
    await unit.lead.post("/transactions", receive(item, 6)).expect(201);
  });

  test("is corrected to less only by a lead, and its review then keeps both", async () => {
    const [phone] = await phonesOf(unit.maintainer);
    await expect(phone.submit(correction(0.001))).rejects.toMatchObject({ code: "forbidden" });
    for (const less of [0.001, 4.999]) await unit.maintainer.post("/transactions", correction(less)).expect(403);
    expect((await unit.lead.get("/reviews")).body.reviews).toHaveLength(1);

    await unit.lead.post("/transactions", correction(2)).expect(201);
    await sync(phone);
    const settled = phone.view().review(refused.clientId);
    expect([settled.state, settled.change.quantity, correctionOf(settled).quantity]).toEqual(["replaced", 5, 2]);
  });

  test.each([5, 6])("is resent by its maintainer as %d", async (quantity) => {
    await unit.maintainer.post("/transactions", correction(quantity)).expect(201);
    expect((await unit.lead.get("/reviews")).body.reviews).toEqual([]);
  });
});

test("a refused report of a whole loan is not corrected to part of it by a maintainer", async () => {
  const tool = await unit.addItem({ category: "tool", quantity: 3 });
  const lent = issue(tool, 3);
  await unit.maintainer.post("/transactions", lent).expect(201);
  const report = (fields) =>
    change("incident.report", { loanId: lent.clientId, cause: "lost", note: "Gone", ...fields });
  const withdrawn = report({ refusedAs: "withdrawn" });
  const replaces = withdrawn.clientId;
  const changes = [withdrawn, report({ replaces, quantity: 1 }), report({ replaces })];
  const { results } = (await unit.maintainer.post("/changes", { changes }).expect(200)).body;
  expect(results.map(({ status }) => status)).toEqual([409, 403, 201]);
});
