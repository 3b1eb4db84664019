import { auditRecords } from "../services/auditRecords.js";
import { backendForFile } from "./support/backend.js";
import { change, issue, turnIn } from "./support/changes.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
const [A, B, C] = ["A", "B", "C"].map((letter) => `Mechanic ${letter}`);
let unit, wrench, loan;

const ago = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
const send = async (...changes) => (await unit.lead.post("/changes", { changes }).expect(200)).body.results;
const codes = async (...changes) => (await send(...changes)).map(({ code }) => code ?? "ok");
const rowsOf = async (address, list, item = wrench) =>
  (await unit.lead.get(address).expect(200)).body[list].filter(({ itemId }) => itemId === item.id);
const holders = async (item) =>
  (await rowsOf("/signed-out", "holdings", item)).map((row) => [row.holder, row.quantity]);
const lend = async (...args) => (await unit.lead.post("/transactions", issue(...args)).expect(201)).body;
const pass = (toFrom, fields, of = loan) =>
  change("loan.pass", { loanId: of.id, fromId: of.personId, toFrom, ...fields });
const back = (quantity, fields) => turnIn(wrench, quantity, { toFrom: A, undoes: loan.id, ...fields });

/** On hand, out, lost or broken, and whether it asks for a count. */
async function standing(item = wrench) {
  const { quantity, quantityOut, quantityMissing, needsRecount } = await unit.readItem(item);
  return [quantity, quantityOut, quantityMissing, needsRecount];
}

beforeAll(async () => (unit = await newUnit(backend)));
beforeEach(async () => {
  wrench = await unit.addItem({ category: "tool", quantity: 5 });
  loan = await lend(wrench, 2, { toFrom: A, occurredAt: ago(60), dueAt: "2099-01-01T00:00:00.000Z" });
});
afterEach(async () => expect(await auditRecords(backend.services.db)).toEqual([]));

test("a pass changes the holder alone, and both people's histories show the loan", async () => {
  const passed = pass(B);
  const { body } = await unit.maintainer.post(`/loans/${loan.id}/pass`, passed).expect(201);
  expect(body).toMatchObject({ type: "pass", quantity: 2, delta: 0, toFrom: B, note: `From ${A}`, loanId: loan.id });
  expect(await standing()).toEqual([3, 2, 0, false]);
  expect(await rowsOf(`/people/${body.personId}/loans`, "loans")).toMatchObject([
    { id: loan.id, quantity: 2, jobRef: "WO-1", since: loan.occurredAt, dueAt: "2099-01-01T00:00:00.000Z" },
  ]);
  expect(await rowsOf(`/people/${loan.personId}/loans`, "loans")).toMatchObject([
    { quantity: 0, issued: 2, closedAt: body.occurredAt },
  ]);
  expect(await rowsOf("/transactions?type=pass", "transactions")).toMatchObject([{ id: passed.clientId }]);
});

test("a pass that is repeated, or made on two phones, moves the loan once", async () => {
  const first = pass(B);
  expect(await codes(first)).toEqual(["ok"]);
  const [again, ...others] = await send(first, pass(B), pass(C));
  expect(again.status).toBe(201);
  expect(others).toMatchObject(Array(2).fill({ code: "not_signed_out", reviewId: expect.any(String) }));
  expect([await holders(), await standing()]).toEqual([[[B, 2]], [3, 2, 0, false]]);
});

test("a late pass is refused though the loan has since come back to its giver", async () => {
  const { body } = await unit.lead.post(`/loans/${loan.id}/pass`, pass(B, { occurredAt: ago(20) }));
  const returned = pass(A, { fromId: body.personId, occurredAt: ago(10) });
  expect(await codes(returned, pass(C, { occurredAt: ago(30) }))).toEqual(["ok", "not_signed_out"]);
  expect(await holders()).toEqual([[A, 2]]);
});

describe.each(["before", "after"])("what its giver did earlier, arriving %s the pass", (order) => {
  const around = (other) => codes(...(order === "before" ? [other, pass(B)] : [pass(B), other]));
  const afterClosing = order === "before" ? ["ok", "not_signed_out"] : ["ok", "ok"];

  test("a turn-in leaves nobody with a loan", async () => {
    expect(await around(back(2, { occurredAt: ago(30) }))).toEqual(afterClosing);
    expect([await holders(), await standing()]).toEqual([[], [5, 0, 0, false]]);
  });

  test("so does an unrecorded one, from a phone that never saw the loan", async () => {
    expect(await around(back(2, { undoes: null, unrecorded: true, occurredAt: ago(30) }))).toEqual(afterClosing);
    expect([await holders(), await standing()]).toEqual([[], [5, 0, 0, false]]);
  });

  test("a turn-in of part leaves the receiver with the rest", async () => {
    expect(await around(back(1, { occurredAt: ago(30) }))).toEqual(["ok", "ok"]);
    expect([await holders(), await standing()]).toEqual([[[B, 1]], [4, 1, 0, false]]);
  });

  test("a loss is the giver's", async () => {
    const lost = change("incident.report", { loanId: loan.id, cause: "lost", note: "Gone", occurredAt: ago(30) });
    expect(await around(lost)).toEqual(afterClosing);
    expect(await rowsOf("/incidents", "incidents")).toMatchObject([{ holder: A, personId: loan.personId }]);
    expect(await holders()).toEqual([]);
  });
});

test("a loss after the pass is the receiver's", async () => {
  const lost = change("incident.report", { loanId: loan.id, cause: "lost", note: "Gone", occurredAt: ago(10) });
  await send(pass(B, { occurredAt: ago(20) }), lost);
  expect(await rowsOf("/incidents", "incidents")).toMatchObject([{ holder: B }]);
});

test("a pass falls with a refused issue, and goes neither to its own holder nor in part", async () => {
  const refused = issue(wrench, 9, { toFrom: A });
  expect(await codes(refused, pass(B, { loanId: refused.clientId, itemId: wrench.id }))).toEqual([
    "insufficient_stock",
    "issue_refused",
  ]);
  const refusalOf = async (body) => (await unit.lead.post(`/loans/${loan.id}/pass`, body).expect(422)).text;
  expect(await refusalOf(pass(A))).toContain("Choose another person.");
  expect(await refusalOf(pass(B, { quantity: 1 }))).toContain("passed whole");
  expect(await holders()).toEqual([[A, 2]]);
});

test("a count made meanwhile asks for nothing, whatever the passing phone's clock", async () => {
  const meter = await unit.addItem({ category: "serialized" });
  const serial = (await unit.lead.post(`/items/${meter.id}/serials`, { serialNumber: "S1" }).expect(201)).body;
  const serialLoan = await lend(meter, serial, { toFrom: A });
  const count = change("count.start", { sectionId: meter.sectionId });
  const inCount = (kind, fields) => change(kind, { countId: count.clientId, ...fields });
  const late = { occurredAt: serialLoan.occurredAt, occurredBy: ago(-1) };
  expect(
    await codes(
      count,
      inCount("count.line", { itemId: wrench.id, counted: 3 }),
      inCount("count.line", { itemId: meter.id, counted: 0, serialIds: [] }),
      inCount("count.finish"),
      pass(B, late),
      pass(B, late, serialLoan),
    ),
  ).toEqual(Array(6).fill("ok"));
  expect([await standing(), await standing(meter)]).toEqual([
    [3, 2, 0, false],
    [0, 1, 0, false],
  ]);
  expect(await unit.readItem(meter)).toMatchObject({
    countedAt: expect.any(String),
    serials: [{ status: "issued", holder: B }],
  });
});
