import { requests } from "../database/tables.js";
import { backendForFile } from "./support/backend.js";
import { adjust, change, issue, receive, turnIn } from "./support/changes.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
let unit, item;

const ask = async (quantity, fields = { itemId: item.id }) =>
  (await unit.maintainer.post("/requests", { sectionId: unit.sections.a.id, quantity, ...fields }).expect(201)).body;
const act = (caller, { id }, action, fields) => caller.post(`/requests/${id}/${action}`, change(undefined, fields));
const order = async (quantity, of = item) =>
  (await unit.lead.post("/orders", change(undefined, { itemId: of.id, quantity })).expect(201)).body;
const post = (sent) => unit.lead.post("/transactions", sent).expect(201);
const undo = (receipt, quantity = receipt.quantity) =>
  post(adjust(item, -quantity, { undoes: receipt.clientId, isUndo: true }));
const open = async () => (await unit.viewer.get("/requests").expect(200)).body.requests;
const stored = ({ id }) => requests.byId(backend.services.db, unit.organization.id, id);
const statesOf = (...asked) => Promise.all(asked.map(async (request) => (await stored(request)).state));

beforeEach(async () => {
  unit = await newUnit(backend);
  item = await unit.addItem({ niin: "012340005" });
});

test("a request waits, joins the order that a lead places, waits again if that is cancelled, and comes in", async () => {
  const asked = await ask(2, { itemId: item.id, jobRef: "WO-7" });
  expect(await open()).toMatchObject([{ id: asked.id, state: "waiting", jobRef: "WO-7", userName: "Test maintainer" }]);
  const cancelled = await order(10);
  expect(await open()).toMatchObject([{ state: "ordered", orderId: cancelled.id }]);
  await unit.lead.post(`/orders/${cancelled.id}/cancel`, change()).expect(200);
  expect(await open()).toMatchObject([{ state: "waiting", orderId: null, toOrder: 2 }]);
  await post(receive(item, 2, { orderId: (await order(2)).id }));
  expect([await open(), await statesOf(asked)]).toEqual([[], ["in"]]);
});

test("requests join what is already on order as far as it goes, and are served in turn", async () => {
  const placed = await order(5);
  const asked = [await ask(3), await ask(4)];
  expect(await open()).toMatchObject([
    { state: "ordered", orderId: placed.id },
    { state: "waiting", toOrder: 2 },
  ]);
  const more = await order(2);
  expect((await open())[1]).toMatchObject({ state: "ordered", orderId: more.id });
  await post(receive(item, 2.5, { orderId: placed.id }));
  expect(await statesOf(...asked)).toEqual(["open", "open"]);
  await post(receive(item, 2.5, { orderId: placed.id }));
  expect(await statesOf(...asked)).toEqual(["in", "open"]);
  expect(await open()).toMatchObject([{ state: "ordered", orderId: more.id }]);
});

test("only the Undo of the receipt that answered a request opens it again", async () => {
  const asked = [await ask(2), await ask(2)];
  const [first, second] = [receive(item, 10), receive(item, 5)];
  await post(first);
  await post(second);
  await undo(second);
  await undo(first, 6);
  expect(await statesOf(...asked)).toEqual(["in", "in"]);
  await undo(first, 1);
  expect(await open()).toMatchObject([{ id: asked[1].id, toOrder: 1 }]);
  await undo(first, 3);
  expect((await open()).map(({ toOrder }) => toOrder)).toEqual([2, 2]);
});

test("an issue, a turn-in and a repeated receipt deliver nothing", async () => {
  await post(receive(item, 3));
  await ask(4);
  const receipt = receive(item, 2);
  for (const sent of [issue(item, 3), turnIn(item, 3), receipt, receipt]) await post(sent);
  expect(await open()).toMatchObject([{ toOrder: 2 }]);
});

test("another section's item is only what is wanted, until some of it is brought here", async () => {
  const elsewhere = await unit.addItem({ sectionId: unit.sections.b.id, niin: "012340006" });
  const asked = await ask(2, { itemId: elsewhere.id });
  await unit.admin.post("/orders", change(undefined, { itemId: elsewhere.id, quantity: 20 })).expect(201);
  await unit.admin.post("/transactions", receive(elsewhere, 9)).expect(201);
  expect(await open()).toMatchObject([{ state: "waiting", toOrder: 2 }]);
  const transfer = change(undefined, { itemId: elsewhere.id, toSectionId: unit.sections.a.id, quantity: 2 });
  await unit.admin.post("/transfers", transfer).expect(201);
  const { state, itemId } = await stored(asked);
  expect([state, await unit.readItem({ id: itemId })]).toMatchObject(["in", { sectionId: unit.sections.a.id }]);
});

test("a new serial answers a request, unless it cannot be used", async () => {
  const meter = await unit.addSerialized([]);
  const asked = await ask(1, { itemId: meter.id });
  await unit.lead.post(`/items/${meter.id}/serials`, { serialNumber: "S1", status: "unserviceable" }).expect(201);
  expect(await statesOf(asked)).toEqual(["open"]);
  await unit.lead.post(`/items/${meter.id}/serials`, { serialNumber: "S2" }).expect(201);
  expect(await statesOf(asked)).toEqual(["in"]);
});

test("a description is matched to an item, in that item's unit", async () => {
  const nuts = await unit.addItem({ unitOfIssue: "HD" });
  const asked = await ask(4, { description: "Wheel nuts" });
  for (let time = 0; time < 2; time++) await act(unit.lead, asked, "match", { itemId: nuts.id }).expect(200);
  await order(1, nuts);
  expect(await open()).toMatchObject([{ description: "Wheel nuts", quantity: 0.04, state: "ordered" }]);
});

test("a lead declines with a reason, which stays until its author has seen it", async () => {
  const asked = await ask(1);
  expect((await act(unit.lead, asked, "answer", { result: "declined" }).expect(422)).body.details).toHaveProperty(
    "note",
  );
  await act(unit.lead, asked, "answer", { result: "declined", note: "Not authorized" }).expect(200);
  await post(receive(item, 5));
  await act(unit.admin, asked, "answer", { result: "in" }).expect(409);
  const pulled = async () => (await unit.maintainer.get("/changes").expect(200)).body.requests;
  expect(await pulled()).toMatchObject([{ state: "declined", note: "Not authorized", answeredByName: "Test lead" }]);
  await act(unit.maintainer, asked, "close").expect(200);
  expect([await open(), await pulled()]).toEqual([[], []]);
});

test("a withdrawn request gives its place to the next, and takes no late answer", async () => {
  await order(2);
  const asked = [await ask(2), await ask(2)];
  await act(unit.maintainer, asked[0], "close").expect(200);
  await act(unit.lead, asked[0], "answer", { result: "in" }).expect(200);
  expect(await statesOf(asked[0])).toEqual(["withdrawn"]);
  expect(await open()).toMatchObject([{ id: asked[1].id, state: "ordered" }]);
});

test("a request needs an item or a description, and whole tools", async () => {
  const tool = await unit.addItem({ category: "tool" });
  const faultOf = async (fields) => {
    const sent = { sectionId: unit.sections.a.id, quantity: 1, ...fields };
    return Object.keys((await unit.maintainer.post("/requests", sent).expect(422)).body.details);
  };
  expect(await faultOf({ description: "  " })).toEqual(["description"]);
  expect(await faultOf({ itemId: item.id, quantity: 0 })).toEqual(["quantity"]);
  expect(await faultOf({ itemId: tool.id, quantity: 1.5 })).toEqual(["quantity"]);
});
