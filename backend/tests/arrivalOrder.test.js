import fc from "fast-check";
import { isoTime } from "#domain/clock.js";
import { auditRecords } from "../services/auditRecords.js";
import { backendForFile } from "./support/backend.js";
import { adjust, change, issue, receive, turnIn } from "./support/changes.js";
import { at, shelfOf } from "./support/shelf.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
const AT_FIRST = 8;
const ORDERS = 6;
const RUNS = { numRuns: Number(process.env.RUNS ?? 10), seed: 24, endOnFailure: true };

/**
 * Each true event, as what it does to the `shelf` and the changes that tell of it. Those of one event arrive in their
 * order, as from one phone. The record never runs out, so that none is refused.
 */
const EVENTS = {
  issue(shelf, item, next) {
    Object.assign(shelf, { onHand: shelf.onHand - 1, out: shelf.out + 1 });
    return [issue(item, 1, { ...next(), toFrom: "Keeps it" })];
  },
  loan(shelf, item, next) {
    const toFrom = `Holder ${shelf.events++}`;
    const lent = issue(item, 1, { ...next(), toFrom });
    shelf.onHand--;
    shelf.later.push((told) => {
      shelf.onHand++;
      // On another phone, which has not seen the issue.
      told.push([turnIn(item, 1, { ...next(), toFrom, unrecorded: true })]);
    });
    return [lent];
  },
  receipt(shelf, item, next) {
    shelf.onHand++;
    return [receive(item, 1, next())];
  },
  breakage(shelf, item, next) {
    if (item.category !== "tool") return [];
    Object.assign(shelf, { onHand: shelf.onHand - 1, broken: shelf.broken + 1 });
    return [change("incident.report", { itemId: item.id, cause: "broken", note: "Cracked", ...next() })];
  },
  mistake(shelf, item, next) {
    const wrong = issue(item, 1, { ...next(), toFrom: `Nobody ${shelf.events++}`, jobRef: `NONE-${shelf.events}` });
    return [wrong, turnIn(item, 1, { toFrom: wrong.toFrom, undoes: wrong.clientId, isUndo: true })];
  },
  count: (shelf, item, next) => [
    adjust(item, undefined, { counted: shelf.onHand, reportsLost: true, extra: true, ...next() }),
  ],
  check(shelf, item, next) {
    const start = change("count.start", { sectionId: item.sectionId, scope: "shift" });
    const about = { countId: start.clientId };
    const line = change("count.line", { ...about, itemId: item.id, counted: shelf.onHand, ...next() });
    return [start, line, change("count.finish", about), change("count.post", { ...about, note: "Counted" })];
  },
};

function tell(names, item) {
  const shelf = { onHand: AT_FIRST, out: 0, broken: 0, events: 0, later: [] };
  let time = Date.now() - 3600_000;
  const next = () => ({ occurredAt: isoTime((time += 1000)) });
  const told = [];
  for (const name of names) {
    if (name === "return") shelf.later.shift()?.(told);
    else told.push(EVENTS[name](shelf, item, next));
  }
  for (const comeBack of shelf.later) comeBack(told);
  return { shelf, told: told.filter(({ length }) => length) };
}

function interleave(told, picks) {
  const arrived = [];
  for (let turn = 0; told.length; turn++) {
    const from = picks[turn % picks.length] % told.length;
    arrived.push(told[from].shift());
    if (!told[from].length) told.splice(from, 1);
  }
  return arrived;
}

const events = fc.array(fc.constantFrom(...Object.keys(EVENTS), "return", "count", "check"), {
  minLength: 4,
  maxLength: AT_FIRST,
  size: "max",
});
const orders = fc.array(fc.array(fc.nat(100), { minLength: 30, maxLength: 30 }), {
  minLength: ORDERS,
  maxLength: ORDERS,
});

test.each(["bench_stock", "tool"])(
  "the same true events of a %s item give one result, the shelf, in any order of arrival",
  async (category) => {
    const unit = await newUnit(backend);
    async function holds(names, picksOfOrders) {
      for (const picks of picksOfOrders) {
        const item = await unit.addItem({ category, quantity: AT_FIRST, ...at(600) });
        const { shelf, told } = tell(names, item);
        const outcomes = await backend.services.writer.apply(unit.admin.member, interleave(told, picks));
        expect(outcomes.filter(({ refusal }) => refusal)).toEqual([]);
        expect(await unit.readItem(item)).toMatchObject({
          quantity: shelf.onHand,
          quantityOut: category === "tool" ? shelf.out : 0,
          quantityMissing: shelf.broken,
          needsRecount: false,
        });
      }
    }
    await fc.assert(fc.asyncProperty(events, orders, holds), RUNS);
    expect(await auditRecords(backend.services.db)).toEqual([]);
  },
  600_000,
);

/** A day of one serialized item. Each serial's own changes arrive in order, among the others' and the checks'. */
function tellOfSerials(steps, { id: itemId, sectionId, serials }) {
  let time = Date.now() - 3600_000;
  const next = () => ({ occurredAt: isoTime((time += 1000)) });
  const tools = serials.map((serial) => ({ serial, status: "on_hand", told: [] }));
  const checks = [];
  for (const [name, which] of steps) {
    const tool = tools[which];
    const move = (make, fields) => make({ id: itemId }, tool.serial, { toFrom: `Holder ${which}`, ...fields });
    if (name === "check") {
      const serialIds = tools.flatMap(({ serial, status }) => (status === "on_hand" ? serial.id : []));
      const start = change("count.start", { sectionId, scope: "shift" });
      const about = { countId: start.clientId };
      const line = change("count.line", { ...about, itemId, counted: serialIds.length, serialIds, ...next() });
      checks.push([start, line, change("count.finish", about), change("count.post", { ...about, note: "Counted" })]);
    } else if (tool.status === "issued") {
      tool.told.push(move(turnIn, next()));
      tool.status = "on_hand";
    } else if (name === "mistake") {
      const wrong = move(issue, next());
      tool.told.push(wrong, move(turnIn, { undoes: wrong.clientId, isUndo: true }));
    } else {
      tool.told.push(move(issue, next()));
      tool.status = "issued";
    }
  }
  const told = [...tools.map((tool) => tool.told), ...checks].filter(({ length }) => length);
  return { statuses: tools.map(({ status }) => status), told };
}

test("the same true events of some serials give one result, the shelf, in any order of arrival", async () => {
  const unit = await newUnit(backend);
  const step = fc.tuple(fc.constantFrom("move", "move", "mistake", "check"), fc.nat(2));
  async function holds(steps, picksOfOrders) {
    for (const picks of picksOfOrders) {
      const item = await shelfOf(unit).serials("S1", "S2", "S3");
      const { statuses, told } = tellOfSerials(steps, item);
      const outcomes = await backend.services.writer.apply(unit.admin.member, interleave(told, picks));
      expect(outcomes.filter(({ refusal }) => refusal)).toEqual([]);
      expect(await unit.readItem(item)).toMatchObject({
        serials: statuses.map((status) => ({ status })),
        quantityMissing: 0,
        needsRecount: false,
      });
    }
  }
  const steps = fc.array(step, { minLength: 4, maxLength: AT_FIRST, size: "max" });
  await fc.assert(fc.asyncProperty(steps, orders, holds), RUNS);
  expect(await auditRecords(backend.services.db)).toEqual([]);
}, 600_000);
