import { idFrom } from "#domain/ids.js";
import { byTypeBesideTransfers } from "#domain/ledgerSearch.js";
import { openPhone } from "../../simulation/phone.js";
import { auditRecords } from "../services/auditRecords.js";
import { backendForFile } from "./support/backend.js";
import { adjust, change, issue, receive } from "./support/changes.js";
import { minutesAgo } from "./support/counts.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
let unit, lead, a, b;

beforeEach(async () => {
  unit = await newUnit(backend);
  ({ a, b } = unit.sections);
  lead = await unit.enroll("lead", { sectionIds: [a.id, b.id] });
});
afterEach(async () => expect(await auditRecords(backend.services.db)).toEqual([]));

const OVERDUE = { dueOn: "2020-03-31", dueFor: "calibration" };
const LATER = { dueOn: "2999-03-31", dueFor: "inspection" };

const transfer = (item, what, fields) =>
  change("transfer", {
    ...{ itemId: item.id, toSectionId: b.id },
    ...(what.id ? { serialId: what.id } : { quantity: what }),
    ...fields,
  });
const send = async (...changes) => (await lead.post("/changes", { changes }).expect(200)).body.results;
const itemsInB = async () => (await lead.get(`/items?section=${b.id}`)).body.items;
const stockOf = (items) => items.map(({ shopName, quantity, dueOn }) => [shopName, quantity, dueOn]).sort();
const shownInB = (phone) => phone.view().findItems({ sectionIds: [b.id] });

async function phoneOf(person = lead) {
  const phone = openPhone({ server: backend.url, person });
  await phone.syncOnce();
  return phone;
}

/** Syncs, and expects the server to end with what the phone showed offline. */
async function expectInB(phone, stock) {
  expect(stockOf(shownInB(phone))).toEqual(stock);
  await phone.syncOnce();
  expect(stockOf(await itemsInB())).toEqual(stock);
  expect(phone.view().reviews()).toEqual([]);
}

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
  const there = (await itemsInB()).sort((x, y) => y.quantity - x.quantity);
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
  expect(await itemsInB()).toMatchObject([{ id: there.id, quantity: 2 }]);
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

test("within a section, stock goes only to another item of the same stock", async () => {
  const [source, twin] = [await unit.addItem({ quantity: 5 }), await unit.addItem()];
  const toIds = [undefined, source.id, idFrom("unused"), twin.id];
  const results = await send(...toIds.map((toItemId) => transfer(source, 1, { toSectionId: a.id, toItemId })));
  expect(results.map(({ status }) => status)).toEqual([422, 422, 422, 201]);
});

test("a refused transfer moves nothing, and the leads of both sections see its review", async () => {
  const source = await unit.addItem({ quantity: 1 });
  const leadOfB = await unit.enroll("lead", { sectionIds: [b.id] });
  expect((await lead.post("/transfers", transfer(source, 2)).expect(409)).body.code).toBe("insufficient_stock");
  expect(await itemsInB()).toEqual([]);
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

describe("two sockets with one name and no number", () => {
  const addSockets = () =>
    Promise.all(
      ["10 mm", "13 mm"].map((shopName) =>
        unit.addItem({ nomenclature: "SOCKET", category: "tool", quantity: 2, shopName }),
      ),
    );
  const ONE_OF_EACH = [
    ["10 mm", 1, null],
    ["13 mm", 1, null],
  ];

  test("stay apart when an outside client sends them", async () => {
    await send(...(await addSockets()).map((socket) => transfer(socket, 1)));
    expect(stockOf(await itemsInB())).toEqual(ONE_OF_EACH);
  });

  test("stay apart when two offline phones send one each, and the same socket joins itself", async () => {
    const [small, large] = await addSockets();
    const phones = [await phoneOf(), await phoneOf(unit.admin), await phoneOf()];
    for (const [at, socket] of [small, large, small].entries()) await phones[at].submit(transfer(socket, 1));
    for (const phone of phones.slice(0, 2)) await phone.syncOnce();
    expect(stockOf(await itemsInB())).toEqual(ONE_OF_EACH);
    await phones[2].syncOnce();
    expect(stockOf(await itemsInB())).toEqual([["10 mm", 2, null], ONE_OF_EACH[1]]);
  });

  test("are not merged by naming the other as the destination", async () => {
    const [small] = await addSockets();
    const there = await unit.addItem({ nomenclature: "SOCKET", category: "tool", shopName: "13 mm", sectionId: b.id });
    expect(await send(transfer(small, 1, { toItemId: there.id }))).toMatchObject([{ code: "out_of_date" }]);
  });

  test("a transfer that 0.2.0 queued makes the item that the issue behind it names", async () => {
    const [small] = await addSockets();
    const id = idFrom(b.id, "socket\n", "EA", "tool");
    expect(await send(transfer(small, 2), issue({ id }, 1))).toMatchObject([{ status: 201 }, { status: 201 }]);
  });
});

test("of two items with the stock number, the one with the same names is joined", async () => {
  const source = await unit.addItem({ niin: "001234567", shopName: "Brass", quantity: 3 });
  for (const shopName of ["Steel", "brass"]) await unit.addItem({ niin: "001234567", shopName, sectionId: b.id });
  await send(transfer(source, 3));
  expect(stockOf(await itemsInB())).toEqual([
    ["Steel", 0, null],
    ["brass", 3, null],
  ]);
});

describe("the earlier date stands", () => {
  test.each([
    ["an overdue tool joins a later one", "tool", OVERDUE, LATER],
    ["an overdue can joins one with no date", "pol", OVERDUE, {}],
    ["a later can joins an overdue one", "pol", LATER, OVERDUE],
    ["a can with no date joins an overdue one", "pol", {}, OVERDUE],
  ])("%s", async (_, category, sent, kept) => {
    const source = await unit.addItem({ category, quantity: 2, ...sent });
    const there = await unit.addItem({ category, quantity: 1, sectionId: b.id, ...kept });
    const phone = await phoneOf();
    await phone.submit(transfer(source, 1));
    await expectInB(phone, [[null, 2, OVERDUE.dueOn]]);
    expect(await unit.readItem(there)).toMatchObject(OVERDUE);
    const { edits } = (await lead.get(`/items/${there.id}/edits`)).body;
    const replaced = { dueOn: { from: kept.dueOn ?? null, to: OVERDUE.dueOn } };
    expect(edits).toMatchObject(kept === OVERDUE ? [] : [{ fields: replaced }]);
  });

  test("though the source is given its next date while the transfer waits offline", async () => {
    const source = await unit.addItem({ category: "tool", quantity: 2, ...OVERDUE });
    const phone = await phoneOf();
    await phone.submit(transfer(source, 1));
    await unit.admin.patch(`/items/${source.id}`, LATER).expect(200);
    await expectInB(phone, [[null, 1, OVERDUE.dueOn]]);
  });

  test("a serial takes its item's date along, and makes no other serial overdue", async () => {
    const meter = await unit.addSerialized(["S1"], OVERDUE);
    const there = await unit.addSerialized(["S2"], { sectionId: b.id, ...LATER });
    await send(transfer(meter, meter.serials[0]));
    expect(await unit.readItem(there)).toMatchObject({ ...LATER, serials: [OVERDUE, { dueOn: null }] });
  });

  test("a new item in place of the match leaves the match as it was", async () => {
    const source = await unit.addItem({ quantity: 2, ...OVERDUE });
    await unit.addItem({ quantity: 5, sectionId: b.id, ...LATER });
    const phone = await phoneOf();
    await phone.submit(transfer(source, 1, { toItemId: idFrom("separate") }));
    await expectInB(phone, [
      [null, 1, OVERDUE.dueOn],
      [null, 5, LATER.dueOn],
    ]);
    expect(await itemsInB()).toMatchObject(Array(2).fill({ needsRecount: false }));
  });
});

describe("while a transfer waits offline", () => {
  test("someone adds that item there: the 3 that came, less the 1 issued, are on hand", async () => {
    const source = await unit.addItem({ quantity: 5 });
    const phone = await phoneOf();
    await phone.submit(transfer(source, 3));
    const [made] = shownInB(phone);
    await phone.submit(issue(made, 1));
    const added = await unit.addItem({ sectionId: b.id });
    await phone.syncOnce();
    expect([(await unit.readItem(made)).quantity, (await unit.readItem(added)).quantity]).toEqual([2, 0]);
    expect(phone.view().reviews()).toEqual([]);
  });

  test("someone adds that item there with the same 3: both ask for a count, and end as one item of 3", async () => {
    const source = await unit.addItem({ quantity: 5 });
    const phone = await phoneOf();
    await phone.submit(transfer(source, 3));
    const added = await unit.addItem({ sectionId: b.id, quantity: 3 });
    const request = (await lead.post("/requests", { sectionId: b.id, itemId: added.id, quantity: 1 })).body;
    await phone.syncOnce();
    expect(await itemsInB()).toMatchObject(Array(2).fill({ quantity: 3, needsRecount: true }));

    const made = shownInB(phone).find(({ id }) => id !== added.id);
    await phone.submit(transfer(made, 3, { toItemId: added.id }));
    await phone.submit(change("item.delete", { itemId: made.id, expected: 0 }));
    await phone.submit(adjust(added, undefined, { counted: 3 }));
    await expectInB(phone, [[null, 3, null]]);
    expect(await unit.readItem(added)).toMatchObject({ needsRecount: false });
    // Nothing came into the section by joining the two.
    expect((await lead.get("/requests")).body.requests).toMatchObject([{ id: request.id }]);
  });

  test("another phone sends the same stock: they make one item, though an earlier one was deleted", async () => {
    const source = await unit.addItem({ niin: "001234567", quantity: 5 });
    await send(transfer(source, 1));
    await unit.admin.delete(`/items/${(await itemsInB())[0].id}`).expect(204);
    const phones = [await phoneOf(), await phoneOf(unit.admin)];
    for (const phone of phones) await phone.submit(transfer(source, 2));
    for (const phone of phones) await phone.syncOnce();
    expect(await itemsInB()).toMatchObject([{ quantity: 4, needsRecount: false }]);
  });

  test.each([
    ["deleted", (route) => unit.admin.delete(route), "has been deleted"],
    ["moved", (route) => unit.admin.patch(route, { sectionId: a.id }), "is in another section"],
    ["renamed", (route) => unit.admin.patch(route, { shopName: "13 mm" }), "is not the same stock"],
  ])("the item that it was to join is %s: it goes to review", async (_, alter, reason) => {
    const source = await unit.addItem({ quantity: 5 });
    const there = await unit.addItem({ sectionId: b.id });
    const phone = await phoneOf();
    await phone.submit(transfer(source, 3));
    await alter(`/items/${there.id}`);
    await phone.syncOnce();
    expect(phone.view().reviews()).toMatchObject([{ code: "out_of_date", message: expect.stringContaining(reason) }]);
    expect((await unit.readItem(source)).quantity).toBe(5);
  });
});

describe("changing an item's section", () => {
  const move = (item, fields) => change("item.update", { itemId: item.id, sectionId: b.id, ...fields });
  const linesOf = (rows) => rows.map(({ type, delta, sectionName, toFrom }) => [type, delta, sectionName, toFrom]);
  const transfersOf = async (item) => (await unit.ledgerOf(item)).filter(({ transferId }) => transferId);

  test("is one transfer in the log, on the phone as on the server", async () => {
    const item = await unit.addItem({ category: "tool", quantity: 5 });
    await send(issue(item, 2));
    const [phone, moved] = [await phoneOf(), move(item, { location: "B-1" })];
    await phone.submit(moved);
    const lines = [
      ["adjust", -3, a.name, b.name],
      ["receive", 3, b.name, a.name],
    ];
    expect(
      linesOf(
        phone
          .view()
          .transactions()
          .filter(({ pending }) => pending),
      ).sort(),
    ).toEqual(lines);
    await phone.syncOnce();
    await send(moved, move(item));
    expect(linesOf(await transfersOf(item)).sort()).toEqual(lines);
    expect(await unit.readItem(item)).toMatchObject({ sectionId: b.id, location: "B-1", quantity: 3, quantityOut: 2 });
  });

  test("names each serial on hand, and logs nothing for an empty item", async () => {
    const [meter, empty] = [await unit.addSerialized(["S1", "S2", "S3"]), await unit.addItem()];
    await send(issue(meter, meter.serials[2]), move(meter), move(empty));
    const moved = (await transfersOf(meter)).map(({ serialNumber, delta }) => `${serialNumber} ${delta}`);
    expect(moved.sort()).toEqual(["S1 -1", "S1 1", "S2 -1", "S2 1"]);
    expect(await unit.readItem(empty)).toMatchObject({ sectionId: b.id, hasHistory: false });
  });

  test("arriving after a count that found some short leaves that count as it was", async () => {
    const item = await unit.addItem({ quantity: 10, occurredAt: minutesAgo(60) });
    await send(adjust(item, undefined, { counted: 7, occurredAt: minutesAgo(10) }));
    await send(move(item, { occurredAt: minutesAgo(30) }));
    expect(await unit.readItem(item)).toMatchObject({ sectionId: b.id, quantity: 7, needsRecount: false });
    expect(await unit.ledgerOf(item)).toHaveLength(4);
  });
});

test("the export and the totals name a transfer, with its sections", async () => {
  const source = await unit.addItem({ quantity: 10 });
  await send(transfer(source, 3), transfer(source, 1), adjust(source, -2), receive(source, 5, { toFrom: "Depot" }));
  const csv = (await lead.get("/transactions.csv?tz=UTC").expect(200)).text;
  expect(csv).toMatch(/,Transfer out,Main,"WASHER.*,-3,.*,Section B,/);
  expect(csv).toMatch(/,Transfer in,Section B,.*,3,.*,Main,/);

  const { totals } = (await lead.get("/transactions?q=washer").expect(200)).body;
  const [sent, got] = [true, false].map((isSource) => totals.find(({ itemId }) => (itemId === source.id) === isSource));
  expect(sent.transfers).toEqual([{ type: "adjust", toFrom: b.name, quantity: -4 }]);
  expect(got.transfers).toEqual([{ type: "receive", toFrom: a.name, quantity: 4 }]);
  expect([sent, got].map(byTypeBesideTransfers)).toEqual([{ adjust: -2, receive: 15 }, {}]);
  expect(sent.byType).toEqual({ adjust: -6, receive: 15 });
});
