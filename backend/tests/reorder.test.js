import { backendForFile } from "./support/backend.js";
import { adjust, change, issue, receive, turnIn } from "./support/changes.js";
import { minutesAgo } from "./support/counts.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
let unit, item;

const post = (sent) => unit.lead.post("/transactions", sent);
const order = async (quantity, of = item) =>
  (await unit.lead.post("/orders", change(undefined, { itemId: of.id, quantity, documentNumber: "DOC-1" })).expect(201))
    .body;
const cancel = ({ id }) => unit.lead.post(`/orders/${id}/cancel`, change()).expect(200);
const rowOf = async ({ id }) =>
  (await unit.viewer.get("/reorder").expect(200)).body.rows.find(({ itemId }) => itemId === id);

beforeEach(async () => {
  unit = await newUnit(backend);
  item = await unit.addItem({ niin: "5310-00-123-4567", quantity: 4, minLevel: 20 });
});

test("the suggestion is the stock-to level, or twice the minimum, less on hand, out and due in, in whole units", async () => {
  expect(await rowOf(item)).toMatchObject({ nsn: "5310-00-123-4567", dueIn: 0, suggested: 36 });
  await order(10.1);
  expect(await rowOf(item)).toMatchObject({ dueIn: 10.1, suggested: 26 });
  await order(30);
  expect(await rowOf(item)).toMatchObject({ dueIn: 40.1, suggested: 0 });

  const tool = await unit.addItem({ category: "tool", quantity: 3, minLevel: 2, stockTo: 7 });
  expect(await rowOf(tool)).toBeUndefined();
  await post(issue(tool, 2)).expect(201);
  expect(await rowOf(tool)).toMatchObject({ suggested: 4 });
});

test("what has expired by the caller's day is not counted on, though it is still on hand", async () => {
  const oil = await unit.addItem({ category: "pol", quantity: 2, minLevel: 12 });
  await post(receive(oil, 30, { lot: "OLD", dueOn: "2030-06-30" })).expect(201);
  await post(receive(oil, 4, { lot: "NEW", dueOn: "2032-01-31" })).expect(201);
  const get = async (route, today) => (await unit.viewer.get(`/${route}?today=${today}`).expect(200)).body;
  expect((await get("reorder", "2030-06-30")).rows).toMatchObject([{ itemId: item.id, expired: 0 }]);
  expect((await get("reorder", "2030-07-01")).rows).toMatchObject([
    { itemId: item.id },
    { itemId: oil.id, quantity: 36, expired: 30, suggested: 18 },
  ]);
  expect(await get("summary", "2030-06-30")).toMatchObject({ toOrder: 1, lowStock: 1 });
  expect(await get("summary", "2030-07-01")).toMatchObject({ toOrder: 2, lowStock: 1 });
});

test("what kits lack is listed too, each kit on one page", async () => {
  const kit = await unit.addSerialized(["K-1", "K-2"]);
  const last = await unit.addItem({ minLevel: 1, quantity: 0 });
  const socket = { nomenclature: "SOCKET", niin: "5120-01-234-0012", quantity: 4 };
  const { id: componentId } = (await unit.lead.post(`/items/${kit.id}/components`, socket).expect(201)).body;
  const serialId = kit.serials[1].id;
  await unit.lead.post(`/serials/${serialId}/checks`, { short: [{ componentId, quantity: 3 }] }).expect(201);
  const pages = [];
  for (let after = ""; after !== null; after = pages.at(-1).next) {
    pages.push((await unit.viewer.get(`/reorder?limit=1&after=${after}`).expect(200)).body);
  }
  const shortage = { itemId: kit.id, serialId, serialNumber: "K-2", componentId, nsn: socket.niin, short: 3 };
  expect(pages).toMatchObject([
    { rows: [{ itemId: item.id }], kitShortages: [] },
    { rows: [], kitShortages: [shortage] },
    { rows: [{ itemId: last.id }], kitShortages: [] },
  ]);
  expect((await unit.viewer.get(`/reorder?section=${unit.sections.b.id}`)).body.kitShortages).toEqual([]);
});

test("use is what was issued in 90 days, less what came back", async () => {
  const daysAgo = (days) => ({ occurredAt: minutesAgo(days * 24 * 60) });
  for (const sent of [issue(item, 1, daysAgo(91)), issue(item, 2.5, daysAgo(89)), turnIn(item, 1), adjust(item, -1)]) {
    await post(sent).expect(201);
  }
  expect((await rowOf(item)).used).toBe(1.5);
});

test("receipts settle an order in parts, and an undone one is due again", async () => {
  const { id: orderId } = await order(10);
  await post(receive(item, 4, { orderId })).expect(201);
  expect((await rowOf(item)).dueIn).toBe(6);
  const last = receive(item, 6, { orderId });
  await post(last).expect(201);
  expect((await rowOf(item)).dueIn).toBe(0);
  expect((await post(receive(item, 6, { orderId })).expect(409)).body.code).toBe("order_filled");
  await post(adjust(item, -6, { undoes: last.clientId, isUndo: true })).expect(201);
  expect(await rowOf(item)).toMatchObject({ quantity: 8, dueIn: 6 });
});

test("a cancelled order is not due in, and goods that still come are received", async () => {
  const placed = await order(10);
  await cancel(placed);
  await cancel(placed);
  await post(receive(item, 3, { orderId: placed.id })).expect(201);
  expect(await rowOf(item)).toMatchObject({ quantity: 7, dueIn: 0 });
});

test("a new serial settles one of its item's order", async () => {
  const meter = await unit.addSerialized([], { minLevel: 3 });
  const { id: orderId } = await order(2, meter);
  await unit.lead.post(`/items/${meter.id}/serials`, { serialNumber: "S1", orderId }).expect(201);
  expect(await rowOf(meter)).toMatchObject({ quantity: 1, dueIn: 1, suggested: 4 });
});

test("bad input is refused at its field", async () => {
  const tool = await unit.addItem({ category: "tool" });
  const { id: orderId } = await order(1, tool);
  const edit = (fields) => unit.lead.patch(`/items/${item.id}`, fields);
  for (const [field, request] of [
    ["quantity", () => unit.lead.post("/orders", change(undefined, { itemId: item.id, quantity: 0 }))],
    ["quantity", () => unit.lead.post("/orders", change(undefined, { itemId: tool.id, quantity: 1.5 }))],
    ["orderId", () => post(receive(item, 1, { orderId }))],
    ["orderId", () => post(issue(tool, 1, { orderId }))],
    ["dueOn", () => edit({ dueOn: "2027-02-29" })],
    ["dueOn", () => edit({ dueOn: "2027-03-31T00:00:00Z" })],
    ["dueFor", () => edit({ dueFor: "soon" })],
  ]) {
    expect(Object.keys((await request().expect(422)).body.details)).toEqual([field]);
  }
});

test("what is due soon follows the caller's day, and an overdue issue is kept with its acknowledgement", async () => {
  await unit.lead.patch(`/items/${item.id}`, { dueOn: "2020-03-31", dueFor: "shelf_life" }).expect(200);
  const meter = await unit.addSerialized(["S1", "S2"]);
  const [kept, gone] = meter.serials;
  await unit.lead.patch(`/serials/${kept.id}`, { dueOn: "2020-04-01" }).expect(200);
  await unit.lead
    .patch(`/serials/${gone.id}`, { dueOn: "2020-01-01", status: "turned_in", note: "Sent back" })
    .expect(200);
  const dueSoon = async (today) => (await unit.viewer.get(`/summary?today=${today}`).expect(200)).body.dueSoon;
  expect(await Promise.all(["2020-02-29", "2020-03-01", "2020-03-02", ""].map(dueSoon))).toEqual([0, 1, 2, 2]);

  await post(issue(item, 1)).expect(201);
  await post(issue(item, 1, { pastDueOn: "2020-03-31" })).expect(201);
  await post(issue(meter, kept, { pastDueOn: "2020-04-01" })).expect(201);
  const acknowledged = async (of) => (await unit.ledgerOf(of)).slice(0, 2).map(({ pastDueOn }) => pastDueOn);
  expect([await acknowledged(item), await acknowledged(meter)]).toEqual([
    ["2020-03-31", null],
    ["2020-04-01", null],
  ]);
});
