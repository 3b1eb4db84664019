import { oppositeOf } from "#domain/changes/undo.js";
import { inTransaction } from "../database/connection.js";
import { serials } from "../database/tables.js";
import { auditRecords } from "../services/auditRecords.js";
import { backendForFile } from "./support/backend.js";
import { change, issue, receive, turnIn } from "./support/changes.js";
import { at, shelfOf } from "./support/shelf.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
let unit, shelf, send, standing, starter, first;

beforeAll(async () => {
  unit = await newUnit(backend);
  ({ send, standing } = shelf = shelfOf(unit));
});
beforeEach(async () => {
  starter = await shelf.serials("S1", "S2");
  [first] = starter.serials;
});
afterEach(async () => expect(await auditRecords(backend.services.db)).toEqual([]));

const fit = (fields) => issue(starter, first, { fitted: true, equipment: "Truck 12", ...fields });
const dead = (item, what, fields) => turnIn(item, what, { unserviceable: true, ...fields });
const deadNumbered = (serialNumber, fields) => dead(starter, undefined, { serialNumber, ...fields });
const settle = (incidentId, result, fields) =>
  change("incident.settle", { incidentId, result, note: "DOC-1", ...fields });
const serialNow = async (serialNumber = "S1") =>
  (await unit.readItem(starter)).serials.find((serial) => serial.serialNumber === serialNumber);
const loansOf = async ({ id }) =>
  (await unit.lead.get("/signed-out")).body.holdings.filter(({ itemId }) => itemId === id);
const detailsOf = async (sent) => (await unit.lead.post("/transactions", sent)).body.details;

async function undoOf(item, id) {
  const line = (await unit.ledgerOf(item)).find((each) => each.id === id);
  const { kind, ...fields } = oppositeOf(line, {});
  return change(kind, fields);
}
const undo = async (item, id) => send(await undoOf(item, id));

describe("a fitted serial", () => {
  test("is issued to its equipment, with no loan, and its item remembers the choice", async () => {
    await send(fit());
    expect(await serialNow()).toMatchObject({ status: "issued", holder: "Truck 12", isFitted: true });
    expect([await standing(starter), await loansOf(starter)]).toEqual(["1 in", []]);
    expect((await unit.readItem(starter)).wasLastFitted).toBe(true);
    await send(issue(starter, starter.serials[1]));
    expect((await unit.readItem(starter)).wasLastFitted).toBe(false);
  });

  test("is not missed by a shift check, also one that arrives before the issue", async () => {
    await shelf.check(starter, [starter.serials[1]], 20);
    await send(fit(at(30)));
    expect(await standing(starter)).toBe("1 in");
  });

  test("comes off with no loan, and an Undo puts it back since the same day", async () => {
    await send(fit(at(30)));
    const fitted = await serialNow();
    const id = await send(turnIn(starter, first, { toFrom: "Someone else" }));
    expect((await unit.ledgerOf(starter))[0]).toMatchObject({ equipment: "Truck 12", delta: 1, outDelta: 0 });
    await undo(starter, id);
    expect(await serialNow()).toMatchObject({ isFitted: true, holder: "Truck 12", issuedAt: fitted.issuedAt });
  });

  test("keeps its own job and day through any number of undone turn-ins", async () => {
    await send(fit({ jobRef: "WO-FIT", ...at(30) }));
    const { jobRef, issuedAt } = await serialNow();
    expect(jobRef).toBe("WO-FIT");
    for (const unserviceable of [false, true, true, false]) {
      await undo(starter, await send(turnIn(starter, first, { jobRef: "WO-OFF", unserviceable })));
      expect(await serialNow()).toMatchObject({ isFitted: true, holder: "Truck 12", jobRef, issuedAt });
    }
  });

  test("stays on its next vehicle when a stale phone takes it off the first", async () => {
    const undoes = await send(fit(at(50)));
    await send(turnIn(starter, first, { undoes, ...at(40) }), fit({ equipment: "Truck 13", ...at(30) }));
    expect(await shelf.codeOf(dead(starter, first, { undoes, ...at(41) }))).toBe("serial_unavailable");
    expect(await shelf.codeOf(deadNumbered("s1", at(41)))).toBe("serial_unavailable");
    expect((await serialNow()).holder).toBe("Truck 13");
  });

  test.each([
    ["serviceable", false, "2 in"],
    ["unserviceable", true, "1 in, 1 missing"],
  ])("comes back %s on a phone that missed its issue, in either order", async (_, unserviceable, expected) => {
    for (const order of [(changes) => changes, (changes) => changes.reverse()]) {
      starter = await shelf.serials("S1", "S2");
      [first] = starter.serials;
      await send(...order([fit(at(30)), turnIn(starter, first, { unrecorded: true, unserviceable, ...at(20) })]));
      expect([await standing(starter), (await serialNow()).isFitted]).toEqual([expected, false]);
    }
  });

  test("keeps its item from being deleted, until a lead says that it has left the unit", async () => {
    await send(fit());
    expect(await shelf.codeOf(change("item.delete", { itemId: starter.id }))).toBe("item_in_use");
    await send(change("serial.update", { serialId: first.id, status: "turned_in", note: "Went with the truck" }));
    await send(change("item.delete", { itemId: starter.id }));
  });

  test("that the ledger does not have on a vehicle is found by verify", async () => {
    await send(fit());
    const { db } = backend.services;
    const stored = await serials.byId(db, unit.organization.id, first.id);
    const save = (row) => inTransaction(db, (trx) => serials.save(trx, [row]));
    await save({ ...stored, isFitted: false, status: "turned_in" });
    expect(await auditRecords(db)).toEqual([expect.stringMatching(/fitted serials of item .* disagree/)]);
    await save(stored);
  });
});

describe("a loan that is turned into a fitting", () => {
  const fitLoan = (loanId) => change("loan.fit", { loanId, equipment: "Truck 12" });

  test("closes once, and a phone that missed that can still turn it in", async () => {
    const loanId = await send(issue(starter, first));
    await send(fitLoan(loanId));
    expect([await standing(starter), await loansOf(starter)]).toEqual(["1 in", []]);
    expect(await shelf.codeOf(fitLoan(loanId))).toBe("not_signed_out");
    await send(turnIn(starter, first, { undoes: loanId }));
    expect(await standing(starter)).toBe("2 in");
  });

  test("is not ended by a late turn-in from before it, unless it is undone", async () => {
    const loanId = await send(issue(starter, first, at(30)));
    const id = await send(fitLoan(loanId));
    for (const fields of [{ undoes: loanId }, { unrecorded: true }]) {
      expect(await shelf.codeOf(turnIn(starter, first, { ...fields, ...at(20) }))).toBe("serial_unavailable");
    }
    expect(await serialNow()).toMatchObject({ isFitted: true, holder: "Truck 12" });
    await undo(starter, id);
    await send(turnIn(starter, first, { undoes: loanId, ...at(20) }));
    expect(await standing(starter)).toBe("2 in");
  });

  test("is the same loan again after an Undo", async () => {
    const loanId = await send(issue(starter, first, { dueAt: "2031-01-01T00:00:00Z" }));
    const [{ version, ...loan }] = await loansOf(starter);
    const id = await send(fitLoan(loanId));
    await undo(starter, id);
    expect(await loansOf(starter)).toMatchObject([loan]);
    expect(await shelf.codeOf(await undoOf(starter, id))).toBe("already_undone");
  });
});

describe("an unserviceable turn-in", () => {
  test("of a consumable adds no stock, and is settled in parts", async () => {
    const oil = await shelf.parts(10);
    const issueId = await send(issue(oil, 4, { equipment: "Truck 12" }));
    const id = await send(dead(oil, 0.3, { issueId, note: "Water in it" }));
    expect(await standing(oil)).toBe("6 in, 0.3 missing");
    expect(await shelf.reportsOf(oil)).toMatchObject([{ cause: "broken", equipment: "Truck 12", personId: null }]);
    await send(change("item.update", { itemId: oil.id, location: "A-1" }));
    expect(await shelf.codeOf(change("item.update", { itemId: oil.id, category: "tool" }))).toBe("item_in_use");
    await send(settle(id, "sent_out", { quantity: 0.1 }));
    expect(await shelf.codeOf(await undoOf(oil, id))).toBe("incident_settled");
    await send(settle(id, "restocked"));
    expect([await standing(oil), await shelf.reportsOf(oil)]).toEqual(["6.2 in", []]);
  });

  test("leaves a count and the Undo of the issue as they would be without it", async () => {
    const alternator = await shelf.parts(3);
    const issueId = await send(issue(alternator, 1, at(30)));
    await (await shelf.count(alternator, 2, 10)).post();
    const id = await send(dead(alternator, 1, at(20)));
    expect(await standing(alternator)).toBe("2 in, 1 missing");
    expect(await shelf.codeOf(issue(alternator, 1, { undoes: id }))).toBe("invalid");
    await undo(alternator, id);
    await undo(alternator, issueId);
    expect((await unit.ledgerOf(alternator)).find(({ undoes }) => undoes === issueId).quantity).toBe(1);
  });

  test("of a tool closes its loan, which an Undo opens again", async () => {
    const socket = await shelf.tools(3);
    await send(issue(socket, 2, { equipment: "Truck 12" }));
    const id = await send(dead(socket, 1));
    expect(await standing(socket)).toBe("1 in, 1 out, 1 missing");
    await undo(socket, id);
    expect(await standing(socket)).toBe("1 in, 2 out");
    expect(await loansOf(socket)).toMatchObject(Array(2).fill({ holder: "Test mechanic", equipment: "Truck 12" }));
  });

  test.each([
    [false, "2 in, 1 missing"],
    [true, "2 in, 1 out"],
  ])("of a tool or a serial is explained by a late issue (undone: %s)", async (isUndone, expected) => {
    const [socket, meter] = [await shelf.tools(3), await shelf.serials("M1", "M2", "M3")];
    for (const [item, what] of [
      [socket, 1],
      [meter, meter.serials[0]],
    ]) {
      const id = await send(dead(item, what, { unrecorded: true, ...at(20) }));
      await send(issue(item, what, at(30)));
      if (isUndone) await undo(item, id);
      expect(await standing(item)).toBe(expected);
    }
  });

  test("of a serial that was never recorded is a maintainer's to make, once", async () => {
    const sent = deadNumbered("OLD-7", { equipment: "Truck 12" });
    const { body } = await unit.maintainer.post("/transactions", sent).expect(201);
    expect(body).toMatchObject({ unserviceable: true, delta: 0, serialNumber: "OLD-7" });
    expect([await standing(starter), (await serialNow("OLD-7")).status]).toEqual(["2 in, 1 missing", "unserviceable"]);
    expect(await shelf.codeOf(deadNumbered("old-7"))).toBe("serial_unavailable");
    expect(await shelf.codeOf(settle(body.id, "sent_out"), unit.maintainer)).toBe("forbidden");
    await send(settle(body.id, "sent_out"));
    expect([await standing(starter), (await serialNow("OLD-7")).status]).toEqual(["2 in", "turned_in"]);
    // The same part, told of late by a second phone.
    expect(await shelf.codeOf(deadNumbered("OLD-7", at(5)))).toBe("serial_unavailable");
  });

  test("of a mistyped serial is undone: the unit never had it, and its number is free", async () => {
    await undo(starter, await send(deadNumbered("OLD-8")));
    expect([await standing(starter), await serialNow("OLD-8")]).toEqual(["2 in", undefined]);
    expect((await unit.lead.get("/items?q=OLD-8")).body.items).toEqual([]);
    const { text } = await unit.lead.get(`/transactions.csv?tz=UTC&item=${starter.id}`).expect(200);
    expect(text).toMatch(/,Undo,Main,METER,,,OLD-8,,/);
    expect(text).not.toMatch(/Write-off|Left the unit/);
    await send(change("serial.create", { itemId: starter.id, serialNumber: "OLD-8" }));
  });

  test("of a serial that had left the unit is undone, and it has left the unit still", async () => {
    await send(change("serial.update", { serialId: first.id, status: "turned_in", note: "Sent back", ...at(30) }));
    await undo(starter, await send(deadNumbered("S1")));
    expect([await standing(starter), (await serialNow()).status]).toEqual(["1 in", "turned_in"]);
  });

  test("takes a fitted serial off by its typed number, and an Undo puts it back", async () => {
    await send(fit());
    const id = await send(deadNumbered("s1"));
    expect(await shelf.reportsOf(starter)).toMatchObject([{ serialId: first.id, equipment: "Truck 12" }]);
    await undo(starter, id);
    expect(await serialNow()).toMatchObject({ isFitted: true, holder: "Truck 12" });
  });

  test("finds a serial that a check reported lost", async () => {
    await shelf.check(starter, [starter.serials[1]], 10);
    const id = await send(deadNumbered("S1", at(20)));
    expect(await shelf.reportsOf(starter)).toMatchObject([{ cause: "broken" }]);
    await undo(starter, id);
    expect(await shelf.reportsOf(starter)).toMatchObject([{ cause: "lost" }]);
  });
});

describe("an outside shop", () => {
  const toShop = { toFrom: "Calibration shop", jobRef: null };
  beforeAll(() => send(change("person.create", { name: toShop.toFrom, isShop: true })));

  test("takes a tool with no job, and returns it with a date that an Undo takes back", async () => {
    await send(change("serial.update", { serialId: first.id, dueOn: "2020-01-31", dueFor: "inspection" }));
    await unit.maintainer.post("/transactions", issue(starter, first, toShop)).expect(201);
    const back = turnIn(starter, first, { toFrom: "A runner", jobRef: null, nextDueOn: "2031-01-31" });
    await unit.maintainer.post("/transactions", back).expect(201);
    expect(await serialNow()).toMatchObject({ status: "on_hand", dueOn: "2031-01-31", dueFor: "inspection" });
    await undo(starter, back.clientId);
    expect(await serialNow()).toMatchObject({ holder: toShop.toFrom, dueOn: "2020-01-31" });
  });

  test("gives a tool with no serials its date", async () => {
    const wrench = await shelf.tools(1);
    await send(issue(wrench, 1, toShop), turnIn(wrench, 1, { ...toShop, nextDueOn: "2031-01-31" }));
    expect(await unit.readItem(wrench)).toMatchObject({ quantity: 1, dueOn: "2031-01-31", dueFor: "calibration" });
  });

  test("is marked in a shift check's record", async () => {
    const wrench = await shelf.tools(2);
    await send(issue(wrench, 1, toShop), issue(wrench, 1));
    const { id } = await shelf.check(wrench, 0, 0);
    const { loans } = (await unit.lead.get(`/counts/${id}?limit=1000`)).body.lines.find(
      ({ itemId }) => itemId === wrench.id,
    );
    expect(Object.fromEntries(loans.map(({ holder, isShop }) => [holder, !!isShop]))).toEqual({
      [toShop.toFrom]: true,
      "Test mechanic": false,
    });
  });

  test("is a lead's to name", async () => {
    const sent = change("person.create", { name: "Another shop", isShop: true });
    expect(await shelf.codeOf(sent, unit.maintainer)).toBe("forbidden");
  });
});

test("bad input is refused at its field", async () => {
  const [bolts, socket] = [await shelf.parts(5), await shelf.tools(2)];
  await send(issue(socket, 1));
  for (const [field, sent] of [
    ["equipment", fit({ equipment: " - " })],
    ["equipment", fit({ equipment: "x".repeat(61) })],
    ["equipment", receive(bolts, 1, { equipment: "Truck 12" })],
    ["fitted", issue(bolts, 1, { fitted: true, equipment: "Truck 12" })],
    ["unserviceable", issue(bolts, 1, { unserviceable: true })],
    ["serialNumber", turnIn(starter, undefined, { serialNumber: "OLD-1" })],
    ["serialNumber", dead(bolts, 1, { serialNumber: "OLD-1" })],
    ["serialNumber", deadNumbered("S1")],
    ["jobRef", issue(socket, 1, { jobRef: null })],
    ["nextDueOn", turnIn(socket, 1, { nextDueOn: "2031-01-31" })],
    ["nextDueOn", turnIn(bolts, 1, { nextDueOn: "2031-01-31" })],
  ]) {
    expect(Object.keys(await detailsOf(sent))).toEqual([field]);
  }
});
