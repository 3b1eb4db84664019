/** One day in a tool room, after which the record is held against the [world](./world.js). */
import assert from "node:assert/strict";
import { v7 as uuid } from "uuid";
import { incidents, items, loans, serials } from "../../backend/database/tables.js";
import { auditRecords } from "../../backend/services/auditRecords.js";
import { applyOne } from "../../backend/services/changes/applyOne.js";
import { withSimulatedTime } from "../clocks.js";
import { createRandom } from "../random.js";
import { countShelf, doSomething, undo } from "./deeds.js";
import { accountForLoans, asksForSomething, endCounts, followAdvice, recount, undoMistakes } from "./lead.js";
import { createDevice } from "./phones.js";
import { createStock, PEOPLE, STOCK, truthOf, VEHICLES } from "./world.js";

const STEPS = 45;
const MOST_ROUNDS_OF_ADVICE = 15;

async function stockShelf({ services, unit }, sectionId, wanted) {
  const apply = async (kind, fields) =>
    (await applyOne(services, unit.admin, { kind, clientId: uuid(), ...fields })).row;
  const { name: nomenclature, category, quantity, serialNumbers, lots } = wanted;
  const { id: itemId } = await apply("item.create", { sectionId, nomenclature, category, quantity, unitOfIssue: "EA" });
  if (lots) await apply("lots.update", { itemId, lots });
  const serialIds = serialNumbers && [];
  for (const serialNumber of serialNumbers ?? [])
    serialIds.push((await apply("serial.create", { itemId, serialNumber })).id);
  return createStock(wanted, itemId, serialIds);
}

/** What the server's database says of a stock, in the form of `truthOf`. */
async function recordOf({ server: { services, unit } }, { itemId, tools, hasSerials }) {
  const rowsOf = (table, condition) =>
    table.where(services.db, unit.admin.orgId, `itemId = ? and ${condition}`, [itemId]);
  const item = await items.byId(services.db, unit.admin.orgId, itemId);
  if (!tools) return { onHand: item.quantity, broken: item.quantityMissing };
  const [out, missing] = [await rowsOf(loans, "isOpen = 1"), await rowsOf(incidents, "isOpen = 1")];
  const fitted = await rowsOf(serials, "isFitted = 1");
  const amount = (rows) =>
    hasSerials
      ? rows.map(({ serialId, id }) => serialId ?? id).sort()
      : rows.reduce((sum, row) => sum + row.quantity, 0);
  return {
    onHand: hasSerials ? amount(await rowsOf(serials, "status = 'on_hand'")) : item.quantity,
    out: PEOPLE.map((person) => amount(out.filter(({ holder }) => holder === person))),
    fitted: VEHICLES.map((vehicle) => amount(fitted.filter(({ holder }) => holder === vehicle))),
    lost: amount(missing.filter(({ cause }) => cause === "lost")),
    broken: amount(missing.filter(({ cause }) => cause === "broken")),
    owned: item.quantity + item.quantityOut + item.quantityMissing,
  };
}

async function requireEqual(day, stock, when) {
  const [record, truth] = [await recordOf(day, stock), truthOf(stock)].map((side) => JSON.stringify(side));
  assert.ok(record === truth, `${when}, ${stock.name} differs from the world: ${record} against ${truth}`);
}

const EVENTS = [
  [74, doSomething],
  [20, (_, device) => device.sync()],
  [5, (_, device) => (device.isOffline = !device.isOffline)],
  [1, (_, device) => device.setClock()],
];

/** Nothing can be known of what was done unsaid until someone looks, so each such shelf is counted, on any phone. */
async function closeUp(day) {
  for (const mistake of [...day.mistakes].reverse()) await undo(day, mistake);
  for (const stock of day.stocks) while (stock.hasSecret) await countShelf(day, day.random.pick(day.devices), stock);
  day.isCalm = true;
  for (const device of day.devices) await Object.assign(device, { isOffline: false }).sync();
  await day.lead.sync();
  await endCounts(day);
  await undoMistakes(day);
  await accountForLoans(day);
  for (const stock of day.lookAgain) await recount(day, stock);
  await undoMistakes(day);
}

async function run(day) {
  const { random, server } = day;
  // One stock a day meets the most trouble for the time spent. Now and then there is a second, to share its counts.
  const kinds = new Set([random.pick(STOCK), ...(random.chance(0.15) ? [random.pick(STOCK)] : [])]);
  for (const wanted of kinds) day.stocks.push(await stockShelf(server, day.sectionId, wanted));
  day.devices = server.unit.people.slice(1, 4).map((person) => createDevice(day, person));
  [day.lead] = day.devices;
  for (const device of day.devices) await device.sync();
  day.isCalm = false;
  for (let step = 0; step < STEPS; step++) {
    day.pass();
    await random.weighted(EVENTS)(day, random.pick(day.devices), random.pick(day.stocks));
  }
  await closeUp(day);

  const asking = () => day.stocks.filter((stock) => asksForSomething(day.lead.view(), stock));
  for (const stock of day.stocks) {
    const asks = asking().includes(stock);
    day.count(asks ? "items that asked for something" : "items that asked for nothing");
    if (!asks) await requireEqual(day, stock, "asking for nothing");
  }
  for (let round = 0; asking().length || day.lookAgain.size; round++) {
    assert.ok(round < MOST_ROUNDS_OF_ADVICE, `the advice on ${asking()[0]?.name} never ends`);
    await followAdvice(day);
  }
  for (const stock of day.stocks) await requireEqual(day, stock, "after the advice");
  assert.equal((await auditRecords(server.services.db)).join("\n"), "");
}

/** Runs one seed, adding what happened to `counts`. `log(device, change)` hears of each entry. */
export async function runDay(server, seed, { counts = {}, log = () => {} } = {}) {
  await server.startOver();
  const random = createRandom(seed);
  const [otherSectionId, sectionId] = server.unit.sectionIds;
  await withSimulatedTime(({ pass }) =>
    run({
      server,
      random,
      sectionId,
      otherSectionId,
      log,
      isCalm: true,
      idleRounds: 0,
      stocks: [],
      stories: new Map(),
      /** The loans of tools that are back, the entries that never happened, and the parts that may be returned. */
      owed: [],
      mistakes: [],
      drawn: [],
      /** The shelves that a review or a late turn-in has told the lead to look at. */
      lookAgain: new Set(),
      pass: () => pass(random.between(5000, 30_000)),
      count: (name) => (counts[name] = (counts[name] ?? 0) + 1),
    }),
  );
}
