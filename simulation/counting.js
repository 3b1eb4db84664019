/**
 * Several phones count one section while others issue from it offline, and stock also comes and goes unrecorded.
 * People count what lies on a simulated shelf, whatever their screens say.
 */
import assert from "node:assert/strict";
import { setTimeout as pause } from "node:timers/promises";
import { v7 as uuid } from "uuid";
import { differs, openLines } from "#domain/counts/lines.js";
import { Refusal } from "#domain/errors.js";
import { isSerialized } from "#domain/items.js";
import { addQuantities } from "#domain/quantity.js";
import { countLines, counts, items, reviews, serials } from "../backend/database/tables.js";
import { ApiError } from "../mobile/src/services/client.js";
import { unreliableAdapter } from "./network.js";
import { memoryStorage, openPhone } from "./phone.js";
import { createRandom } from "./random.js";

const STEPS = 80;
const HANDOVER = { toFrom: "Test mechanic", jobRef: "WO-1" };

const unless = (kind) => (error) => (error instanceof kind ? false : Promise.reject(error));
const confirm = ({ phone }, change) => phone.submit({ ...change, clientId: uuid() }).then(() => true, unless(Refusal));
const sync = ({ phone }) => phone.syncOnce().catch(unless(ApiError));

async function launch(world, device) {
  const adapter = unreliableAdapter(world, () => device.isOffline);
  device.phone = openPhone({ server: world.server.url, person: device.person, storage: device.storage, adapter });
  await device.phone.refresh();
}

/** What lies in an item's bin: its `quantity` and, if it has serials, their ids. */
function binOf(view, item) {
  const serialIds = isSerialized(item) ? view.serialsOf(item.id).map(({ id }) => id) : undefined;
  // The unit's first lines are made up, and say nothing of this shelf.
  const hasLine = view.all("countLines").some(({ itemId }) => itemId === item.id);
  return { quantity: item.quantity, serialIds, driftedAt: hasLine ? new Date().toISOString() : "" };
}

/** Gives `{quantity}` or `{serialId}` of something that can be taken from a bin, if anything can. */
function somethingIn({ random }, bin) {
  if (bin.quantity < 1) return null;
  return bin.serialIds ? { serialId: random.pick(bin.serialIds) } : { quantity: 1 };
}

function move(bin, { serialId }, delta) {
  bin.quantity = addQuantities(bin.quantity, delta);
  if (serialId)
    bin.serialIds = delta > 0 ? [...bin.serialIds, serialId] : bin.serialIds.filter((id) => id !== serialId);
}

async function issue(world, { device, item, bin }) {
  const taken = somethingIn(world, bin);
  const change = { kind: "transaction", type: "issue", itemId: item.id, ...taken, ...HANDOVER };
  if (!taken || !(await confirm(device, change))) return;
  move(bin, taken, -1);
  device.drawn.push({ bin, change });
}

async function turnIn(world, { device }) {
  const { bin, change } = device.drawn.pop() ?? {};
  if (change && (await confirm(device, { ...change, type: "turn_in" }))) move(bin, change, 1);
}

function drift(world, { bin }) {
  const isFound = !bin.serialIds && world.random.chance(0.5);
  const moved = isFound ? {} : somethingIn(world, bin);
  if (!moved) return;
  move(bin, moved, isFound ? 1 : -1);
  bin.driftedAt = new Date().toISOString();
}

const countThatIs = ({ random }, view, wanted) =>
  random.pick(view.all("counts").filter(({ state }) => state === wanted));

function countItem(world, { device, view, item, bin: { quantity, serialIds } }) {
  const count = countThatIs(world, view, "open");
  const scope = world.random.pick(["all", "shift"]);
  if (!count || world.random.chance(0.1))
    return confirm(device, { kind: "count.start", sectionId: item.sectionId, scope });
  const line = { itemId: item.id, counted: quantity, serialIds };
  const fields = world.random.chance(0.7) ? { kind: "count.line", ...line } : { kind: "count.bin", lines: [line] };
  return confirm(device, { ...fields, countId: count.id });
}

/** Like the app, it names the differences that the lead was shown. */
function postCount(device, { id: countId }) {
  const itemIds = openLines(device.phone.view().state, countId).flatMap((line) => (differs(line) ? [line.itemId] : []));
  return confirm(device, { kind: "count.post", countId, note: "Counted", itemIds });
}

function endCount(world, { device, view }) {
  const [open, finished] = ["open", "finished"].map((state) => countThatIs(world, view, state));
  if (finished && world.random.chance(0.7)) return postCount(device, finished);
  return open && confirm(device, { kind: "count.finish", countId: open.id });
}

const EVENTS = [
  [30, countItem],
  [16, issue],
  [6, turnIn],
  [5, drift],
  [8, endCount],
  [26, (_, { device }) => sync(device)],
  [6, (_, { device }) => (device.isOffline = !device.isOffline)],
  [2, (world, { device }) => launch(world, device)],
  [2, ({ lateRequests }) => lateRequests.shift()?.()],
];

async function settle(world) {
  const [admin] = world.devices;
  world.isCalm = true;
  for (const device of world.devices) await sync(Object.assign(device, { isOffline: false }));
  await sync(admin);
  for (const { id } of admin.phone.view().all("counts")) await confirm(admin, { kind: "count.finish", countId: id });
  await sync(admin);
  for (const count of admin.phone.view().all("counts")) await postCount(admin, count);
  await sync(admin);
}

/** An item that was counted after its last drift equals the shelf, unless it asks for a recount or a review. */
async function checkShelf({ server, shelf, count: note }) {
  const all = (table) => table.where(server.services.db, server.unit.admin.orgId, "true");
  const [lines, refused, allSerials] = [await all(countLines), await all(reviews), await all(serials)];
  assert.ok(
    (await all(counts)).every(({ state, lineCount }) => state === "posted" || (state === "finished" && !lineCount)),
    "a count was left unposted",
  );
  for (const { result } of lines) note(`lines ${result ?? "not counted"}`);
  for (const item of (await all(items)).filter(({ id }) => shelf.has(id))) {
    const { quantity, serialIds, driftedAt } = shelf.get(item.id);
    if (driftedAt && !lines.some(({ itemId, countedAt }) => itemId === item.id && countedAt > driftedAt)) continue;
    if (item.needsRecount) note("items that ask for a recount");
    else if (refused.some(({ kind, itemId }) => kind === "transaction" && itemId === item.id)) note("items in review");
    else {
      assert.equal(item.quantity, quantity, `${item.nomenclature} differs from the shelf`);
      const onHand = allSerials.filter(({ itemId, status }) => itemId === item.id && status === "on_hand");
      assert.equal(
        onHand
          .map(({ id }) => id)
          .sort()
          .join(),
        [...(serialIds ?? [])].sort().join(),
        "other serials are on hand",
      );
      note("items that equal the shelf");
    }
  }
}

/** Runs one seed, adding what happened to `counts`. */
export async function runCountingSeed(server, seed, { counts: tally = {} } = {}) {
  await server.startOver();
  const random = createRandom(seed);
  const world = {
    ...{ server, random, shelf: new Map(), isCalm: true, lateRequests: [], async maybeInterleave() {} },
    count: (name) => (tally[name] = (tally[name] ?? 0) + 1),
    devices: server.unit.people.map((person) => ({ person, storage: memoryStorage(), drawn: [] })),
  };
  for (const device of world.devices) await launch(world, device).then(() => sync(device));
  const start = world.devices[0].phone.view();
  const stock = start.findItems({ sectionIds: [server.unit.sectionIds[0]] });
  for (const item of stock) world.shelf.set(item.id, binOf(start, item));
  world.isCalm = false;
  for (let step = 0; step < STEPS; step++) {
    // No two things happen in one millisecond, so each has a before and an after.
    await pause(2);
    const [device, item] = [random.pick(world.devices), random.pick(stock)];
    await random.weighted(EVENTS)(world, { device, view: device.phone.view(), item, bin: world.shelf.get(item.id) });
  }
  await settle(world);
  await checkShelf(world);
}
