import { v7 as uuid } from "uuid";
import { quantityOwned } from "#domain/custody.js";
import { auditRecords } from "../services/auditRecords.js";
import { backendForFile } from "./support/backend.js";
import { change, issue, turnIn } from "./support/changes.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
let unit, lead, maintainer, wrench;

beforeAll(async () => {
  unit = await newUnit(backend);
  ({ lead, maintainer } = unit);
});
beforeEach(async () => (wrench = await unit.addItem({ category: "tool", quantity: 5 })));
afterEach(async () => expect(await auditRecords(backend.services.db)).toEqual([]));

const ago = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
const send = async (...changes) => (await lead.post("/changes", { changes }).expect(200)).body.results;
const codes = async (...changes) => (await send(...changes)).map(({ code }) => code ?? "ok");
const ofItem = (item) => (row) => row.itemId === item.id;
const loansOf = async (item) => (await lead.get("/signed-out")).body.holdings.filter(ofItem(item));
const incidentsOf = async (item) => (await lead.get("/incidents")).body.incidents.filter(ofItem(item));

/** On hand, out, lost or broken, and whether it asks for a count. */
async function standing(item) {
  const { quantity, quantityOut, quantityMissing, needsRecount } = await unit.readItem(item);
  return [quantity, quantityOut, quantityMissing, needsRecount];
}

describe("a turn-in", () => {
  test("closes the loan that it names, whoever carries the tools back", async () => {
    const dueAt = ago(-60);
    const lent = issue(wrench, 2, { toFrom: "SGT Example", dueAt });
    await send(lent);
    expect(await loansOf(wrench)).toMatchObject([{ id: lent.clientId, holder: "SGT Example", quantity: 2, dueAt }]);
    expect(await codes(turnIn(wrench, 2, { toFrom: "Example" }))).toEqual(["not_signed_out"]);
    const { body } = await maintainer.post(
      "/transactions",
      turnIn(wrench, 2, { toFrom: "Carrier", undoes: lent.clientId }),
    );
    expect(body).toMatchObject({ toFrom: "Carrier", loanId: lent.clientId });
    expect([await standing(wrench), await loansOf(wrench)]).toEqual([[5, 0, 0, false], []]);
  });

  test("of a loan that is already closed goes to review", async () => {
    const lent = issue(wrench, 1);
    const [first, second] = [1, 2].map(() => turnIn(wrench, 1, { undoes: lent.clientId }));
    expect(await send(lent, issue(wrench, 1), first, second)).toMatchObject([
      ...Array(3).fill({ status: 201 }),
      { code: "not_signed_out", reviewId: second.clientId },
    ]);
    expect(await standing(wrench)).toEqual([4, 1, 0, false]);
  });

  test("of more than is out is refused at its field", async () => {
    const lent = issue(wrench, 1);
    await send(lent);
    const { body } = await lead.post("/transactions", turnIn(wrench, 11, { undoes: lent.clientId })).expect(409);
    expect(body).toMatchObject({ code: "not_signed_out", details: { quantity: "Only 1 is out to Test mechanic." } });
  });

  test("that names no loan settles the holder's, the named job's first, however the name is typed", async () => {
    const held = (jobRef, minutes) =>
      issue(wrench, jobRef === "C" ? 1 : 2, { toFrom: "O'Example", jobRef, occurredAt: ago(minutes) });
    await send(held("A", 3), held("B", 2), held("C", 1));
    expect(await codes(turnIn(wrench, 2, { toFrom: " o’EXAMPLE", jobRef: "c" }))).toEqual(["ok"]);
    expect(await loansOf(wrench)).toMatchObject([
      { jobRef: "A", quantity: 1 },
      { jobRef: "B", quantity: 2 },
    ]);
  });

  test("depends on its own loan, and not on the same person's refused issue", async () => {
    const lent = issue(wrench, 1);
    const back = turnIn(wrench, 1, { undoes: lent.clientId });
    expect(await codes(lent, issue(wrench, 9), back)).toEqual(["ok", "insufficient_stock", "ok"]);
  });

  test("that went to review with its issue lands once the issue is corrected, or as unrecorded if it is dismissed", async () => {
    const [corrected, dismissed] = [issue(wrench, 9), issue(wrench, 9)];
    const [first, second] = [corrected, dismissed].map(({ clientId }) => turnIn(wrench, 1, { undoes: clientId }));
    expect((await codes(corrected, dismissed, first, second)).slice(2)).toEqual(["issue_refused", "issue_refused"]);
    const again = (sent, fields) => ({ ...sent, ...change("transaction"), replaces: sent.clientId, ...fields });
    await send(change("review.dismiss", { reviewId: dismissed.clientId, note: "Never left" }));
    expect(await codes(again(corrected, { quantity: 1 }), again(first))).toEqual(["ok", "ok"]);
    expect(await codes(again(second), again(second, { unrecorded: true }))).toEqual(["issue_refused", "ok"]);
  });

  test("cannot make a tool by naming a closed loan of what has since stopped being a tool", async () => {
    const lent = issue(wrench, 1);
    const demote = () => change("item.update", { itemId: wrench.id, category: "other" });
    const back = () => turnIn(wrench, 1, { undoes: lent.clientId });
    expect(await codes(lent, demote(), back(), demote(), back())).toEqual([
      "ok",
      "item_in_use",
      "ok",
      "ok",
      "not_signed_out",
    ]);
  });
});

describe("a tool that comes back unrecorded", () => {
  const lent = (item, what, fields) => issue(item, what, { occurredAt: ago(20), ...fields });
  const back = (item, what) => turnIn(item, what, { unrecorded: true, occurredAt: ago(10) });

  test("adds to the number owned and asks for a count, and can be lent again", async () => {
    await send(back(wrench, 1));
    expect(await standing(wrench)).toEqual([6, 0, 0, true]);
    await send(issue(wrench, 1));
    expect(await standing(wrench)).toEqual([5, 1, 0, true]);
  });

  test.each(["before", "after"])("leaves no loan and no extra tool when its issue arrives %s it", async (order) => {
    const meter = await unit.addSerialized(["S1"]);
    const [serial] = meter.serials;
    const changes = [lent(wrench, 2), lent(meter, serial), back(wrench, 2), back(meter, serial)];
    for (const sent of order === "before" ? changes : changes.reverse()) expect(await codes(sent)).toEqual(["ok"]);
    expect([await standing(wrench), await standing(meter)]).toEqual([
      [5, 0, 0, false],
      [1, 0, 0, false],
    ]);
  });

  test("asks for a count of a serial too, until an issue explains it", async () => {
    const meter = await unit.addSerialized(["S1"]);
    await send(back(meter, meter.serials[0]));
    expect(await standing(meter)).toEqual([1, 0, 0, true]);
  });

  test("settles only as much as came back, and only that person's issue", async () => {
    await send(back(wrench, 1), lent(wrench, 1, { toFrom: "Someone else" }));
    expect(await standing(wrench)).toEqual([5, 1, 0, true]);
    await send(lent(wrench, 3));
    expect(await standing(wrench)).toEqual([2, 3, 0, false]);
  });

  test("does not clear a request for a count that has another cause", async () => {
    const count = change("transaction", {
      type: "adjust",
      itemId: wrench.id,
      quantity: 0,
      expected: 5,
      note: "Counted",
    });
    await send({ ...count, occurredAt: ago(15) }, back(wrench, 1), lent(wrench, 1));
    expect(await standing(wrench)).toEqual([5, 0, 0, true]);
  });
});

describe("lost and broken", () => {
  const report = (fields) => change("incident.report", { cause: "lost", note: "In the field", ...fields });
  const settle = ({ id }, result, fields) =>
    change("incident.settle", { incidentId: id, result, note: "DOC-1", ...fields });

  test("a lost tool closes its loan, adds no stock, and stays listed until a lead settles it", async () => {
    const lent = issue(wrench, 3);
    await send(lent);
    await maintainer.post("/incidents", report({ loanId: lent.clientId, note: "" })).expect(422);
    expect((await maintainer.post("/incidents", report({ loanId: lent.clientId, quantity: 4 }))).body.code).toBe(
      "not_signed_out",
    );
    const { body: incident } = await maintainer.post("/incidents", report({ loanId: lent.clientId })).expect(201);
    expect([await standing(wrench), await loansOf(wrench)]).toEqual([[2, 0, 3, false], []]);
    expect(await incidentsOf(wrench)).toMatchObject([{ cause: "lost", holder: "Test mechanic", quantity: 3 }]);

    const settlements = [settle(incident, "restocked", { quantity: 1 }), settle(incident, "written_off")];
    expect(await codes(...settlements, settle(incident, "restocked"))).toEqual(["ok", "ok", "incident_settled"]);
    expect([quantityOwned(await unit.readItem(wrench)), await incidentsOf(wrench)]).toEqual([3, []]);
    const types = (await unit.ledgerOf(wrench)).map(({ type }) => type);
    expect(types).toEqual(["write_off", "restock", "lost", "issue", "receive"]);
  });

  test("a tool can be missing from the shelf, but a consumable is adjusted", async () => {
    const washer = await unit.addItem({ quantity: 1 });
    const reports = [{ itemId: wrench.id }, { itemId: wrench.id, quantity: 5 }, { itemId: washer.id }].map(report);
    expect(await codes(...reports)).toEqual(["ok", "insufficient_stock", "invalid"]);
    expect(await standing(wrench)).toEqual([4, 0, 1, false]);
  });

  test("a serial is on the same list, however it became unserviceable or lost, and leaves it with its status", async () => {
    const meter = await unit.addSerialized(["S1", "S2", "S3"]);
    const [first, second, third] = meter.serials;
    const setStatus = ({ id }, status) => change("serial.update", { serialId: id, status, note: "Inspected" });
    const lent = issue(meter, second);
    await send(issue(meter, first), turnIn(meter, first, { serialStatus: "unserviceable" }), lent);
    await send(report({ loanId: lent.clientId }), setStatus(third, "unserviceable"));
    const listed = await incidentsOf(meter);
    const of = (serial) => listed.find(({ serialId }) => serialId === serial.id);
    expect(meter.serials.map((serial) => of(serial).cause)).toEqual(["broken", "lost", "broken"]);

    await send(settle(of(first), "restocked"), settle(of(second), "written_off"), setStatus(third, "on_hand"));
    expect((await unit.readItem(meter)).serials.map(({ status }) => status)).toEqual([
      "on_hand",
      "turned_in",
      "on_hand",
    ]);
    expect([await standing(meter), await incidentsOf(meter)]).toEqual([[2, 0, 0, false], []]);
  });
});

describe("the roster", () => {
  const named = async (name) =>
    (await lead.get("/people?limit=1000")).body.people.filter((person) => person.name === name);
  const edit = ({ id }, fields) => change("person.update", { personId: id, ...fields });

  test("two phones that add one name, each its own way, end with one person", async () => {
    const add = (name) => change("person.create", { id: uuid(), name });
    const second = add("spc  pena");
    await send(add("SPC Peña"), second, issue(wrench, 1, { toFrom: "spc  pena", personId: second.id }));
    const people = await named("SPC Peña");
    expect([people.length, await loansOf(wrench)]).toMatchObject([1, [{ personId: people[0].id, holder: "SPC Peña" }]]);
  });

  test("loans and serials follow a promotion, and the ledger keeps the name as it was", async () => {
    const meter = await unit.addSerialized(["S1"]);
    await send(issue(wrench, 2, { toFrom: "SPC Sample" }), issue(meter, meter.serials[0], { toFrom: "SPC Sample" }));
    const [person] = await named("SPC Sample");
    expect(await codes(edit(person, { name: "SGT Sample" }), edit(person, { isRetired: true }))).toEqual([
      "ok",
      "still_holding",
    ]);
    expect([(await loansOf(wrench))[0].holder, (await unit.readItem(meter)).serials[0].holder]).toEqual(
      Array(2).fill("SGT Sample"),
    );
    expect((await unit.ledgerOf(wrench))[0].toFrom).toBe("SPC Sample");
    const backs = ["SPC Sample", "SGT Sample"].map((toFrom) => turnIn(wrench, 1, { toFrom }));
    expect(await codes(...backs)).toEqual(["ok", "ok"]);
  });

  test("a merge joins what two entries hold and have held, also when it is made both ways", async () => {
    const earlier = issue(wrench, 1, { toFrom: "Twin" });
    await send(earlier, turnIn(wrench, 1, { undoes: earlier.clientId }));
    await send(...["Twin", "PFC Twin"].map((toFrom) => issue(wrench, 1, { toFrom })));
    const [[from], [into]] = [await named("Twin"), await named("PFC Twin")];
    const merge = (a, b) => change("person.merge", { personId: a.id, intoId: b.id });
    expect(await codes(edit(from, { name: "pfc twin" }), merge(from, into), merge(into, from))).toEqual([
      "name_taken",
      "ok",
      "ok",
    ]);
    await send(issue(wrench, 1, { toFrom: "Twin", personId: from.id }));
    expect((await loansOf(wrench)).map(({ holder }) => holder)).toEqual(Array(3).fill("PFC Twin"));
    expect([await named("Twin"), (await lead.get(`/people/${into.id}/loans`)).body.loans.length]).toEqual([[], 4]);
  });
});

test("a deleted item's serials leave the ledger in one order, whichever was stored first", async () => {
  const meter = await unit.addSerialized([]);
  const ids = [uuid(), uuid(), uuid()];
  for (const at of [2, 0, 1]) {
    await unit.admin.post(`/items/${meter.id}/serials`, { clientId: ids[at], serialNumber: `S${9 - at}` }).expect(201);
  }
  await unit.admin.delete(`/items/${meter.id}`).expect(204);
  const removals = (await unit.ledgerOf(meter)).filter(({ type }) => type === "adjust");
  expect(removals.reverse().map(({ serialId }) => serialId)).toEqual(ids);
});
