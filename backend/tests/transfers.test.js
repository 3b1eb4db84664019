import { backendForFile } from "./support/backend.js";
import { change, issue } from "./support/changes.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
let unit, lead, a, b;

beforeEach(async () => {
  unit = await newUnit(backend);
  ({ a, b } = unit.sections);
  lead = await unit.enroll("lead", { sectionIds: [a.id, b.id] });
});

const transfer = (item, what, to = b) =>
  change("transfer", {
    itemId: item.id,
    toSectionId: to.id,
    ...(what.id ? { serialId: what.id } : { quantity: what }),
  });
const itemsIn = async ({ id }) => (await lead.get(`/items?section=${id}`)).body.items;

test("part of a quantity joins the same stock in the other section, as two linked lines, once", async () => {
  const source = await unit.addItem({ niin: "001234567", quantity: 10 });
  const there = await unit.addItem({ niin: "001234567", nomenclature: "WASHER", quantity: 1, sectionId: b.id });
  const byTheBox = await unit.addItem({ niin: "001234567", unitOfIssue: "BX", sectionId: b.id });
  const sent = transfer(source, 4);
  const first = (await lead.post("/transfers", sent).expect(201)).body;
  expect((await lead.post("/transfers", sent).expect(201)).body).toEqual(first);

  const [[out], [received]] = [await unit.ledgerOf(source), await unit.ledgerOf(there)];
  const link = { transferId: sent.clientId, version: first.version };
  expect(out).toMatchObject({ id: sent.clientId, type: "adjust", delta: -4, balance: 6, toFrom: b.name, ...link });
  expect(received).toMatchObject({ type: "receive", delta: 4, balance: 5, toFrom: a.name, line: 1, ...link });
  expect(await unit.readItem(source)).toMatchObject({ quantity: 6, countedAt: null });
  expect((await unit.readItem(byTheBox)).quantity).toBe(0);
});

test("a section that lacks the stock gets one item like its source, however often and whatever the spelling", async () => {
  const source = await unit.addItem({ nomenclature: "Rag, shop", quantity: 9, location: "A-1", minLevel: 3 });
  const respelled = await unit.addItem({ nomenclature: "RAG,  SHOP", quantity: 1 });
  const other = await unit.addItem({ nomenclature: "TAPE", quantity: 1 });
  const changes = [transfer(source, 2), transfer(source, 3), transfer(respelled, 1), transfer(other, 1)];
  await lead.post("/changes", { changes }).expect(200);
  const there = (await itemsIn(b)).sort((x, y) => y.quantity - x.quantity);
  expect(there).toMatchObject([
    { nomenclature: "Rag, shop", quantity: 6, location: "", minLevel: 0 },
    { nomenclature: "TAPE", quantity: 1 },
  ]);
});

test("a transfer follows an edit made earlier in its batch", async () => {
  const source = await unit.addItem({ quantity: 2 });
  const there = await unit.addItem({ niin: "001234567", sectionId: b.id });
  const changes = [change("item.update", { itemId: source.id, niin: "001234567" }), transfer(source, 2)];
  await lead.post("/changes", { changes }).expect(200);
  expect(await itemsIn(b)).toMatchObject([{ id: there.id, quantity: 2 }]);
});

test("a serial moves with its number, unless it is out or the other item has that number", async () => {
  const meter = await unit.addSerialized(["S1", "S2", "S3"]);
  const there = await unit.addSerialized(["s3"], { sectionId: b.id });
  const [first, second, third] = meter.serials;
  await lead.post("/transactions", issue(meter, second)).expect(201);
  const { body } = await lead.post("/changes", { changes: [first, second, third].map((s) => transfer(meter, s)) });
  expect(body.results.map(({ code }) => code)).toEqual([undefined, "serial_unavailable", "duplicate_serial"]);
  expect(await unit.readItem(there)).toMatchObject({
    quantity: 2,
    serials: [{ id: first.id }, { serialNumber: "s3" }],
  });
  expect((await unit.readItem(meter)).quantity).toBe(1);
});

test("a refused transfer moves nothing, and the leads of both sections see its review", async () => {
  const source = await unit.addItem({ quantity: 1 });
  const leadOfB = await unit.enroll("lead", { sectionIds: [b.id] });
  expect((await lead.post("/transfers", transfer(source, 2)).expect(409)).body.code).toBe("insufficient_stock");
  expect(await itemsIn(b)).toEqual([]);
  for (const person of [unit.lead, leadOfB]) {
    const { reviews } = (await person.get("/reviews")).body;
    expect(reviews).toMatchObject([{ subjects: [{ sectionId: a.id }, { sectionId: b.id }] }]);
  }
});

test("the ledger's pages neither skip nor repeat a line of one change", async () => {
  const source = await unit.addItem({ quantity: 5 });
  await lead.post("/changes", { changes: [transfer(source, 1), transfer(source, 2)] });
  const deltas = [];
  for (let after = ""; after !== null;) {
    const { transactions, next } = (await lead.get(`/transactions?limit=1&after=${after}`)).body;
    deltas.push(transactions[0].delta);
    after = next;
  }
  expect(deltas).toEqual([2, -2, 1, -1, 5]);
});
