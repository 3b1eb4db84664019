import assert from "node:assert/strict";
import { ROLES } from "#domain/organizations.js";
import { goOnPastGaps } from "../backend/services/journal/devices.js";
import { updateMember } from "../backend/services/members.js";
import { checkTimes, withSimulatedTime } from "./clocks.js";
import { actAtTheWindow, checkNobodyIsHeldUp } from "./clerks.js";
import { makeRoom } from "./copies.js";
import { createDevice } from "./device.js";
import { joinHandovers } from "./handovers.js";
import { nextIntention } from "./intentions.js";
import { checkEnd } from "./invariants.js";
import { joinPhotos } from "./photos.js";
import { createRandom } from "./random.js";
import { checkOnePhoneIsEnough, checkPulledIsBack, loseRecentWork } from "./recovery.js";

const STEPS = { atFirst: 70, beforeLoss: 20, afterLoss: 20 };
/** The admin, a lead and the maintainers also take turns at a shared device. */
const CLERKS = [0, 1, 3, 4];
const MAX_ROUNDS_TO_SETTLE = 60;

const setRights = ({ server }, device, rights) =>
  updateMember(server.services, server.unit.admin, device.member.id, rights);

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

async function loseAndSignIn(world, how) {
  await loseRecentWork(world, how);
  for (const device of world.devices) if (world.random.chance(0.8)) await device.signIn();
}

async function backUpOrRestore(world) {
  if (world.random.chance(0.3)) world.backup = world.server.backUp();
  else await loseAndSignIn(world, { keepsFolder: world.random.chance(0.4) });
}

/** An admin says to go on, though changes that other changes follow are still missing. */
async function goOn(world) {
  const { sqlite, services, unit } = world.server;
  if (!sqlite.prepare("select 1 from heldEntries").get()) return;
  world.count("gaps passed over");
  await goOnPastGaps(services, unit.admin);
}

const deliverLate = ({ lateRequests, random }) => lateRequests.splice(random.between(0, lateRequests.length), 1)[0]?.();

const EVENTS = [
  [40, act],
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
  [1, makeRoom],
  [0.5, goOn],
  [22, (world) => actAtTheWindow(world, { act, changeRights, endSession })],
];

function createWorld(server, seed, counts, { now, pass }) {
  const random = createRandom(seed);
  let depth = 0;
  const world = {
    server,
    seed,
    random,
    step: 0,
    isCalm: true,
    backup: server.backUp(),
    changes: new Map(),
    openedBundles: new Map(),
    authorIds: new Map(),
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
      if (!world.isCalm && depth < 3 && random.chance(0.15))
        await world.takeStep().catch((error) => world.violations.push(error));
    },
  };
  world.photos = joinPhotos(world);
  world.handovers = joinHandovers(world);
  const { people } = server.unit;
  world.devices = [
    ...people.map((person) => createDevice(world, person)),
    createDevice(world, ...CLERKS.map((at) => people[at])),
  ];
  return world;
}

/** The faults stop, and everyone comes back. People withdraw what can never be applied. */
async function settle(world) {
  const { server, devices, photos } = world;
  world.isCalm = true;
  for (const device of devices) {
    device.isOffline = false;
    device.crashAfter(Infinity);
  }
  while (world.lateRequests.length) await deliverLate(world);
  await checkNobodyIsHeldUp(world);
  const latest = server.sqlite.prepare("select version from organizations").pluck();
  const isDrained = ({ phone, clerks }) =>
    !phone.view().pending.length && !phone.snapshot().error && clerks.every(({ token }) => token);
  for (let round = 0, before; before !== latest.get() || !devices.every(isDrained) || !photos.isSettled(); round++) {
    assert.ok(round < MAX_ROUNDS_TO_SETTLE, "the queues do not drain");
    before = latest.get();
    for (const device of devices) {
      // A removal can come back with another phone's journal.
      for (const clerk of device.clerks)
        if (isRemoved(world, clerk)) await setRights(world, clerk, { status: "active" });
      if (round === 0 || device.clerks.some(({ token }) => !token)) await device.signEveryoneIn();
      await device.sync();
      await withdrawSetAside(world, device);
    }
    await goOn(world);
    world.pass(30_000);
  }
}

async function work(world, steps) {
  world.isCalm = false;
  for (const last = world.step + steps; world.step < last && !world.violations.length;) await world.takeStep();
  if (world.violations.length) throw world.violations[0];
}

/** Some phones never return, and some come back with nothing on them. Now and then all are short of room. */
async function losePhones(world) {
  const { random, devices, server } = world;
  if (random.chance(0.25)) for (const device of devices) await makeRoom(world, device);
  for (const device of devices.filter((_, at) => at > 0 && random.chance(0.4))) {
    devices.splice(devices.indexOf(device), 1);
    const isWiped = random.chance(0.5);
    world.count(isWiped ? "phones wiped" : "phones that stayed away");
    if (!isWiped) continue;
    const isOnIt = ({ member }) => device.clerks.some((clerk) => clerk.member === member);
    devices.push(createDevice(world, ...server.unit.people.filter(isOnIt)));
    await devices.at(-1).launch();
  }
}

async function settleAndCheck(world) {
  await settle(world);
  if (world.violations.length) throw world.violations[0];
  checkPulledIsBack(world);
  await checkEnd(world);
  world.handovers.check();
  checkTimes(world);
  await world.photos.check();
}

async function run(world) {
  for (const device of world.devices) {
    await device.launch();
    if (device.isShared) await device.signEveryoneIn();
    await device.sync();
  }
  await work(world, STEPS.atFirst);
  await settleAndCheck(world);

  await work(world, STEPS.beforeLoss);
  await losePhones(world);
  await loseAndSignIn(world, { keepsFolder: false });
  await work(world, STEPS.afterLoss);
  await settleAndCheck(world);

  await settle(world);
  await loseRecentWork(world, { keepsFolder: true });
  await checkOnePhoneIsEnough(world);
  if (world.violations.length) throw world.violations[0];
}

/** Runs one seed, adding what happened to `counts`. Throws if a promise of the product is broken. */
export async function runSeed(server, seed, { counts = {}, beforeDelivery } = {}) {
  await server.startOver();
  await withSimulatedTime((time) => run(Object.assign(createWorld(server, seed, counts, time), { beforeDelivery })));
}
