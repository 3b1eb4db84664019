import { idFrom } from "#domain/ids.js";
import { adjust, change, issue } from "./support/changes.js";
import { a, b, lead, phoneOf, send, transfer, twoSectionsPerTest, unit } from "./support/transfers.js";

twoSectionsPerTest();

const OVERDUE = { dueOn: "2020-03-31", dueFor: "calibration" };
const LATER = { dueOn: "2999-03-31", dueFor: "inspection" };

const itemsInB = async () => (await lead.get(`/items?section=${b.id}`)).body.items;
const stockOf = (items) => items.map(({ shopName, quantity, dueOn }) => [shopName, quantity, dueOn]).sort();
const shownInB = (phone) => phone.view().findItems({ sectionIds: [b.id] });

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
