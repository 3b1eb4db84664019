import assert from "node:assert/strict";
import { ROLES } from "#domain/organizations.js";
import { updateMember } from "../backend/services/members.js";
import { checkTimes, withSimulatedTime } from "./clocks.js";
import { createDevice } from "./device.js";
import { joinHandovers } from "./handovers.js";
import { nextIntention } from "./intentions.js";
import { checkEnd } from "./invariants.js";
import { joinPhotos } from "./photos.js";
import { createRandom } from "./random.js";
import { checkRecovery, loseRecentWork } from "./recovery.js";
import { createShelf } from "./shelf.js";

const STEPS = 80;
const MAX_ROUNDS_TO_SETTLE = 60;

/** The server makes a backup after every change to the members. */
async function setRights(world, device, rights) {
  await updateMember(world.server.services, world.server.unit.admin, device.member.id, rights);
  world.rightsBackup = world.server.backUp();
}

const isRemoved = ({ server }, { member }) =>
  server.sqlite.prepare("select status from memberships where id = ?").pluck().get(member.id) === "removed";

async function act(world, device) {
  const change = nextIntention(world, device.phone.view());
  if (change) await device.confirm(change);
}

function changeRights(world, device) {
  const { random } = world;
  const removes = random.chance(0.25);
  world.count(removes ? "removals" : "role changes");
  const sectionIds = world.server.unit.sectionIds.filter(() => random.chance(0.8));
  return setRights(world, device, { status: removes ? "removed" : "active", role: random.pick(ROLES), sectionIds });
}

async function endSession(world, device) {
  world.count("ended sessions");
  world.server.sqlite.prepare("delete from sessions where userId = ?").run(device.member.userId);
  if (!device.isSyncing && world.random.chance(0.5)) await device.clearCaches();
}

async function withdrawSetAside(world, device) {
  const stuck = device.phone.view().pending.find(({ setAside }) => setAside);
  if (stuck && (await device.attempt((phone) => phone.withdraw(stuck.change.clientId)))) world.count("withdrawals");
}

async function backUpOrRestore(world) {
  if (!world.backup || world.random.chance(0.3)) return void (world.backup = world.server.backUp());
  await loseRecentWork(world, world.backup);
  for (const device of world.devices) if (world.random.chance(0.8)) await device.signIn();
}

const deliverLate = ({ lateRequests, random }) => lateRequests.splice(random.between(0, lateRequests.length), 1)[0]?.();

const EVENTS = [
  [40, act],
  [22, (world, device) => world.shelf.act(device)],
  [6, (world, device) => world.handovers.act(device)],
  [0.5, (_, device) => device.clock.set()],
  [30, (_, device) => device.sync()],
  [4, (_, device) => (device.isOffline = !device.isOffline)],
  [6, (world, device) => device.crashAfter(world.random.between(0, 8))],
  [6, deliverLate],
  [1, endSession],
  [4, (_, device) => device.signIn()],
  [1.5, changeRights],
  [2, withdrawSetAside],
  [2, backUpOrRestore],
];

function createWorld(server, seed, counts, { now, pass }) {
  const random = createRandom(seed);
  let depth = 0;
  const world = {
    server,
    random,
    step: 0,
    isCalm: true,
    rightsBackup: server.backUp(),
    lateRequests: [],
    violations: [],
    clock: { now, random: random.fraction, clearTimeout() {} },
    count: (name) => (counts[name] = (counts[name] ?? 0) + 1),
    pass,
    /** Keeps a failed check from being swallowed by the code that it watches. */
    watch(check) {
      try {
        check();
      } catch (error) {
        world.violations.push(error);
      }
    },
    async takeStep() {
      world.step++;
      world.pass(random.between(1, 20_000));
      depth++;
      await random.weighted(EVENTS)(world, random.pick(world.devices));
      depth--;
    },
    async maybeInterleave() {
      if (!world.isCalm && !world.isRecovering && depth < 3 && random.chance(0.15))
        await world.takeStep().catch((error) => world.violations.push(error));
    },
  };
  world.photos = joinPhotos(world);
  world.handovers = joinHandovers(world);
  world.shelf = createShelf(world);
  world.devices = server.unit.people.map((person) => createDevice(world, person));
  return world;
}

/** The faults stop, and everyone comes back. People withdraw what can never be applied. */
async function settle(world) {
  world.isCalm = true;
  for (const device of world.devices) {
    device.isOffline = false;
    device.crashAfter(Infinity);
    if (isRemoved(world, device)) await setRights(world, device, { status: "active" });
    await device.signIn();
  }
  const isDrained = ({ phone }) => !phone.view().pending.length && !phone.snapshot().error;
  for (let round = 0; round === 0 || !world.devices.every(isDrained) || !world.photos.isSettled(); round++) {
    assert.ok(round < MAX_ROUNDS_TO_SETTLE, "the queues do not drain");
    for (const device of world.devices.filter(
      (other) => round === 0 || !isDrained(other) || !world.photos.isSettled(),
    )) {
      await device.sync();
      if (!world.isRecovering) await withdrawSetAside(world, device);
    }
    world.pass(30_000);
  }
  while (world.lateRequests.length) await deliverLate(world);
  // The server tries what waits once a minute, if nothing else prompts it.
  world.pass(61_000);
  const latest = world.server.sqlite.prepare("select version from organizations").pluck();
  for (let before; before !== latest.get();) {
    before = latest.get();
    for (const device of world.devices) await device.sync();
  }
}

async function run(world) {
  for (const device of world.devices) {
    await device.launch();
    await device.sync();
  }
  world.isCalm = false;
  while (world.step < STEPS && !world.violations.length) await world.takeStep();
  if (!world.violations.length) await settle(world);
  if (world.violations.length) throw world.violations[0];
  await world.shelf.check();
  await checkEnd(world);
  world.handovers.check();
  checkTimes(world);
  await world.photos.check();
  await checkRecovery(world, settle);
  if (world.violations.length) throw world.violations[0];
  await checkEnd(world);
}

/** Runs one seed, adding what happened to `counts`. Throws if a promise of the product is broken. */
export async function runSeed(server, seed, { counts = {}, beforeDelivery } = {}) {
  await server.startOver();
  await withSimulatedTime((time) => run(Object.assign(createWorld(server, seed, counts, time), { beforeDelivery })));
}
