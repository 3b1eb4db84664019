import fc from "fast-check";
import { isoTime } from "#domain/clock.js";
import { sumOfLots } from "#domain/lots.js";
import { query } from "../database/table.js";
import { auditRecords } from "../services/auditRecords.js";
import { adjust, change, issue, receive, turnIn } from "./support/changes.js";
import { backend, LATER, lotsOf, OLD, shelf, shelfForFile, SOON, unit } from "./support/lots.js";
import { at } from "./support/shelf.js";

shelfForFile();

/** 12 expired, 24 and 6 that are good, and some with no lot. */
async function oil(withoutLot = 0) {
  const item = await shelf.parts(withoutLot);
  const since = at(500);
  await shelf.send(
    receive(item, 6, { ...LATER, ...since }),
    receive(item, 12, { ...OLD, ...since }),
    receive(item, 24, { ...SOON, ...since }),
  );
  return item;
}

const undo = (movement, item, quantity, undoes) => movement(item, quantity, { undoes, isUndo: true });
const count = (item, counted, minutes) => adjust(item, undefined, { counted, ...at(minutes) });
const writeOff = (item, quantity, more) => adjust(item, -quantity, { lot: "OLD", note: "Expired", ...more });

test("receipts divide the stock, and one lot keeps its earlier date however it is spelled", async () => {
  const item = await shelf.parts(5);
  expect(await unit.readItem(item)).toMatchObject({ lots: [], quantityInLots: null });
  await shelf.send(
    receive(item, 2, SOON),
    receive(item, 1.5, { lot: " soon", dueOn: "2099-01-01" }),
    receive(item, 1, { dueOn: "2091-01-01" }),
    receive(item, 1, { lot: "UNDATED" }),
  );
  expect((await unit.readItem(item)).lots).toEqual([
    { ...SOON, quantity: 3.5 },
    { lot: "2091-01-01", dueOn: "2091-01-01", quantity: 1 },
    { lot: "UNDATED", dueOn: null, quantity: 1 },
  ]);
});

test("an issue takes its own lot, then the earliest good ones, what has none, and last what has expired", async () => {
  const item = await oil(3);
  const { body } = await unit.maintainer.post("/transactions", issue(item, 4)).expect(201);
  expect(body.lots).toEqual([{ ...SOON, quantity: 4 }]);
  await shelf.send(issue(item, 1, { lot: "old" }), issue(item, 1, { withoutLot: true }));
  expect(await lotsOf(item)).toBe("39: OLD 11, SOON 20, LATER 6");
  await shelf.send(issue(item, 8, { lot: "LATER" }), issue(item, 1, { lot: "NEVER HEARD OF" }));
  expect(await lotsOf(item)).toBe("30: OLD 11, SOON 17");
  await shelf.send(issue(item, 20, { lot: "LATER" }));
  expect(await lotsOf(item)).toBe("10: OLD 10");
});

test("issues in one batch go on to the next lot when one runs out", async () => {
  const item = await oil();
  await shelf.send(issue(item, 24), issue(item, 1, { lot: "OLD" }), issue(item, 2));
  expect(await lotsOf(item)).toBe("15: OLD 11, LATER 4");
});

test("an issue writes and sends only the lot that it takes from", async () => {
  const item = await oil();
  const { cursor } = (await unit.lead.get("/changes").expect(200)).body;
  await shelf.send(issue(item, 1));
  expect((await unit.lead.get(`/changes?since=${cursor}`)).body.lots).toMatchObject([{ ...SOON, quantity: 23 }]);
});

test("turn-ins and an Undo put back what the issue took from each lot, once", async () => {
  const item = await oil(2);
  const issueId = await shelf.send(issue(item, 31));
  const returned = await shelf.send(turnIn(item, 25, { issueId }));
  expect(await lotsOf(item)).toBe("38: OLD 12, SOON 24, LATER 1");
  await shelf.send(undo(issue, item, 25, returned), undo(turnIn, item, 31, issueId));
  expect(await lotsOf(item)).toBe("44: OLD 12, SOON 24, LATER 6");
  expect((await unit.readItem(item)).lots[1]).toMatchObject(SOON);
});

test("a turn-in that names no issue goes back to the lot of its job's, and otherwise to none", async () => {
  const item = await oil();
  await shelf.send(issue(item, 3, { lot: "LATER", jobRef: "WO-7" }), issue(item, 3));
  await shelf.send(turnIn(item, 2, { jobRef: "WO-7" }), turnIn(item, 1, { jobRef: "WO-8" }));
  expect(await lotsOf(item)).toBe("39: OLD 12, SOON 21, LATER 5");
});

test("the Undo of a receipt takes its lot away, or stock with no lot if it had none", async () => {
  const item = await oil(2);
  const [plain, dated] = [await shelf.send(receive(item, 3)), await shelf.send(receive(item, 4, LATER))];
  await shelf.send(undo(adjust, item, -4, dated), undo(adjust, item, -3, plain));
  expect(await lotsOf(item)).toBe("44: OLD 12, SOON 24, LATER 6");
});

test("a transfer carries its lots, and so does a whole item's move", async () => {
  const item = await oil();
  const toSectionId = unit.sections.b.id;
  const move = (fields) =>
    unit.admin.post("/transfers", change(undefined, { itemId: item.id, toSectionId, ...fields }));
  const there = { id: change().clientId };
  await move({ quantity: 26, toItemId: there.id }).expect(201);
  await move({ quantity: 2, toItemId: there.id, lot: "OLD" }).expect(201);
  await unit.admin.patch(`/items/${item.id}`, { sectionId: toSectionId }).expect(200);
  expect([await lotsOf(item), await lotsOf(there)]).toEqual(["14: OLD 10, LATER 4", "28: OLD 2, SOON 24, LATER 2"]);
  expect((await unit.readItem(there)).lots[0]).toMatchObject(OLD);
});

test("a lot is written off once, and that is not a count", async () => {
  const item = await oil();
  expect(await shelf.codeOf(writeOff(item, 12), unit.maintainer)).toBe("forbidden");
  await shelf.send(writeOff(item, 12));
  expect(await shelf.codeOf(writeOff(item, 12))).toBe("stock_moved");
  await shelf.send(issue(item, 1, at(30)));
  expect([await lotsOf(item), await shelf.standing(item)]).toEqual(["29: SOON 23, LATER 6", "29 in"]);
});

test.each([
  ["names that lot", { lot: "OLD", ...at(30) }, true],
  ["names none, while that lot was good", { occurredAt: "1999-04-01T12:00:00Z" }, true],
  ["names another lot", { lot: "SOON", ...at(30) }, false],
])("after a write-off, a late issue that %s asks for a count if it may be taken twice", async (_, fields, asks) => {
  const item = await oil();
  await shelf.send(writeOff(item, 12));
  await shelf.send(issue(item, 3, fields));
  expect((await unit.readItem(item)).needsRecount).toBe(asks);
  await shelf.send(count(item, 30, 0));
  await shelf.send(issue(item, 1, { lot: "OLD" }));
  expect(await unit.readItem(item)).toMatchObject({ quantity: 29, needsRecount: false });
});

test("a count takes what has no lot first, and leaves expired stock on the record", async () => {
  const item = await oil(2);
  await (await shelf.count(item, 40, 20)).post().expect(200);
  expect(await lotsOf(item)).toBe("40: OLD 12, SOON 22, LATER 6");
  await shelf.send(count(item, 45, 10));
  expect(await lotsOf(item)).toBe("45: OLD 12, SOON 22, LATER 6");
});

test.each([
  ["issue", 39, (item) => issue(item, 3, { lot: "LATER", ...at(30) }), "39: OLD 12, SOON 24, LATER 3"],
  ["write-off", 30, (item) => writeOff(item, 12, at(30)), "30: SOON 24, LATER 6"],
  ["receipt", 47, (item) => receive(item, 5, { ...LATER, ...at(30) }), "47: OLD 12, SOON 24, LATER 11"],
])("a late %s that explains a count leaves the lots as they are on the shelf", async (_, counted, late, expected) => {
  const item = await oil();
  await shelf.send(count(item, counted, 10));
  await shelf.send(late(item));
  expect(await lotsOf(item)).toBe(expected);
});

test.each([
  ["issue", 30, (item) => issue(item, 12, at(30)), { SOON: 24, OLD: 0 }, "30: SOON 24, LATER 6"],
  ["issue of more than a lot", 12, (item) => issue(item, 30, at(30)), { OLD: 10, NEW: 2 }, "12: OLD 10, NEW 2"],
  ["receipt", 47, (item) => receive(item, 5, { ...LATER, ...at(30) }), { LATER: 11 }, "47: OLD 12, SOON 24, LATER 11"],
])("a late %s leaves the lots as a lead has found them since the count", async (_, counted, late, found, expected) => {
  const item = await oil();
  await shelf.send(count(item, counted, 10));
  const lots = Object.entries(found).map(([lot, quantity]) => ({ lot, quantity }));
  await unit.lead.patch(`/items/${item.id}/lots`, { lots }).expect(200);
  await shelf.send(late(item));
  expect(await lotsOf(item)).toBe(expected);
});

test("a lead dates a lot again, and divides stock that had none, but never more than is there", async () => {
  const item = await oil(5);
  const update = (...lots) => unit.lead.patch(`/items/${item.id}/lots`, { lots });
  await update({ lot: "OLD", dueOn: "2099-01-01" }, { lot: "FOUND", quantity: 5 }).expect(200);
  expect(await lotsOf(item)).toBe("47: SOON 24, LATER 6, OLD 12, FOUND 5");
  expect((await update({ lot: "FOUND", quantity: 6 }).expect(409)).body.code).toBe("insufficient_stock");
  expect((await update({ lot: "FOUND", quantity: 1, expected: 4 }).expect(409)).body.code).toBe("stock_moved");
  await update({ lot: "A" }, { lot: "a" }).expect(422);
  await unit.lead.patch(`/items/${item.id}`, { category: "tool" }).expect(409);
});

test("a tool has no lots, and a count names none", async () => {
  const [tool, item] = [await shelf.tools(1), await oil()];
  for (const bad of [receive(tool, 1, OLD), { ...count(item, 1, 0), lot: "OLD" }, issue(item, 1, OLD)]) {
    await unit.lead.post("/transactions", bad).expect(422);
  }
});

/** Each true event, as the changes that tell of it. Those of one event arrive in their order. */
function eventsOf(item, toSectionId, next) {
  const withUndo = (first, opposite, quantity) => [first, undo(opposite, item, quantity, first.clientId)];
  return {
    receipt: (quantity, lot) => [receive(item, quantity, { ...lot, ...next() })],
    issue: (quantity, { lot }) => [issue(item, quantity, { lot, ...next() })],
    wrongIssue: (quantity, { lot }) => withUndo(issue(item, quantity, { lot, ...next() }), turnIn, quantity),
    wrongReceipt: (quantity, lot) => withUndo(receive(item, quantity, { ...lot, ...next() }), adjust, -quantity),
    unused(quantity, { lot }) {
      const drawn = issue(item, quantity, next());
      return [drawn, turnIn(item, quantity / 2, { issueId: lot && drawn.clientId, ...next() })];
    },
    writeOff: (quantity, { lot = "OLD" }) => [writeOff(item, quantity, { lot, ...next() })],
    transfer: (quantity, { lot }) => [change("transfer", { itemId: item.id, toSectionId, quantity, lot, ...next() })],
    edit: (quantity, { lot = "OLD" }) => [change("lots.update", { itemId: item.id, lots: [{ lot, quantity }] })],
    adjustment: (quantity) => [adjust(item, -quantity, next())],
    count: (counted) => [adjust(item, undefined, { counted, ...next() })],
    fullCount(counted) {
      const start = change("count.start", { sectionId: item.sectionId, scope: "oldest", itemIds: [item.id] });
      const about = { countId: start.clientId };
      const line = change("count.line", { ...about, itemId: item.id, counted, ...next() });
      return [start, line, change("count.finish", about), change("count.post", { ...about, note: "Counted" })];
    },
  };
}

test("in any order of arrival, lots stay within what is on hand and no issue is refused for its lot", async () => {
  const event = fc.tuple(
    fc.constantFrom(...Object.keys(eventsOf())),
    fc.integer({ min: 1, max: 40 }),
    fc.constantFrom(OLD, SOON, LATER, {}),
  );
  const picks = fc.array(fc.nat(100), { minLength: 20, maxLength: 20 });

  async function holds(events, order, batchSize) {
    const item = await oil(3);
    let time = Date.now() - 3600_000;
    const tell = eventsOf(item, unit.sections.b.id, () => ({ occurredAt: isoTime((time += 1000)) }));
    const told = events.map(([name, ...given]) => tell[name](...given));
    const arrived = [];
    for (let turn = 0; told.length; turn++) {
      const from = order[turn % order.length] % told.length;
      arrived.push(told[from].shift());
      if (!told[from].length) told.splice(from, 1);
    }
    while (arrived.length) {
      const batch = arrived.splice(0, batchSize);
      const results = await shelf.results(batch, unit.admin);
      const refusedIssues = results.filter(({ code }, index) => code && batch[index].type === "issue");
      expect(refusedIssues.filter(({ code }) => code !== "insufficient_stock")).toEqual([]);
      expect(results.filter(({ status }) => status >= 422)).toEqual([]);
      const { lots, quantity, quantityInLots } = await unit.readItem(item);
      expect(sumOfLots(lots)).toBe(quantityInLots);
      expect(quantityInLots).toBeLessThanOrEqual(quantity);
    }
  }
  const stories = fc.array(event, { minLength: 4, maxLength: 10, size: "max" });
  await fc.assert(fc.asyncProperty(stories, picks, fc.constantFrom(1, 3, 50), holds), {
    seed: 27,
    numRuns: Number(process.env.RUNS ?? 25),
    endOnFailure: true,
  });
  expect(await auditRecords(backend.services.db)).toEqual([]);
}, 300_000);

test("verify reports lots that come to more than is on hand", async () => {
  const item = await oil();
  await query(backend.services.db, "update lots set quantity = 99000 where itemId = ? and lot = 'OLD'", [item.id]);
  expect(await auditRecords(backend.services.db)).toEqual([
    expect.stringContaining("shows 42 on hand and 42 in lots, but its lots come to 129"),
  ]);
});
