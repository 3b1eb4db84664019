import { byTypeBesideTransfers } from "#domain/ledgerSearch.js";
import { adjust, change, issue, receive } from "./support/changes.js";
import { minutesAgo } from "./support/counts.js";
import { a, b, lead, phoneOf, send, transfer, twoSectionsPerTest, unit } from "./support/transfers.js";

twoSectionsPerTest();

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
