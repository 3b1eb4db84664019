import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import { v7 as uuid } from "uuid";
import { LISTS } from "#domain/records.js";
import { TABLE_OF_LIST } from "../backend/database/queries/records.js";

const MAX_ROUNDS = 12;
/** These say when and in what order the server stored a row, which is what a recovery is free to change. */
const OF_STORING = ["version", "createdAt", "updatedAt", "balance"];
const ONLY_WHETHER = ["deletedAt", "retiredAt"];
/** A review is worded by the state that refused it, and a photo that is sent again gets another file. */
const COMPARED_WHILE_LIVE = {
  reviews: ({ kind, userId }) => ({ kind, userId }),
  photos: ({ itemId, transactionId, createdBy }) => ({ itemId, transactionId, createdBy }),
};

function contentOf(row) {
  const kept = Object.entries(row).filter(([field]) => !OF_STORING.includes(field));
  if (row.fields?.deletedAt) return "deletion";
  return Object.fromEntries(kept.map(([field, value]) => [field, ONLY_WHETHER.includes(field) ? !!value : value]));
}

/** Every record as it stands, and the refusals that phones show. */
async function stateOf({ server: { services, unit }, devices }) {
  const state = {};
  for (const list of LISTS) {
    for (const row of await TABLE_OF_LIST[list].where(services.db, unit.admin.orgId, "true")) {
      if (!(list in COMPARED_WHILE_LIVE)) state[`${list} ${row.id}`] = contentOf(row);
      else if (!row.deletedAt) state[`${list} ${row.id}`] = COMPARED_WHILE_LIVE[list](row);
    }
  }
  for (const [key, { itemId, transactionId }] of Object.entries(state)) {
    // A deleted item's own photos are shown nowhere.
    if (key.startsWith("photos") && !transactionId && state[`items ${itemId}`].deletedAt) delete state[key];
  }
  for (const { change } of devices.flatMap(({ phone }) => phone.view().refusedHereOnly)) {
    state[`refusal on a phone ${change.clientId}`] = { kind: change.kind };
  }
  return JSON.parse(JSON.stringify(state));
}

function describeDifference(was, now) {
  if (!was || !now) return `${was ? "gone" : "new"}, ${JSON.stringify(was ?? now)}`;
  const fields = Object.keys(was).filter((field) => !isDeepStrictEqual(was[field], now[field]));
  return fields
    .map((field) => `${field} from ${JSON.stringify(was[field])} to ${JSON.stringify(now[field])}`)
    .join("; ");
}

/** Puts the server back to a backup: by `benchstock restore`, or unannounced, as when a folder is copied back. */
export async function loseRecentWork(world, backup) {
  const isRollback = world.random.chance(0.5);
  world.count(isRollback ? "rollbacks" : "restores");
  await world.server.restore(backup, { isRollback });
  world.rightsBackup = world.server.backUp();
}

/** What still waits after every phone is back can never be applied, so whoever may dismisses it. */
async function dismissWaiting(world) {
  const waiting = world.server.sqlite
    .prepare("select distinct reviewId from waitingChanges where reviewId is not null")
    .pluck();
  for (const reviewId of waiting.all()) {
    for (const device of world.devices) {
      if (!waiting.all().includes(reviewId)) break;
      await device.sync();
      await device.confirm({ kind: "review.dismiss", clientId: uuid(), reviewId, note: "Lost in the restore" });
      await device.sync();
    }
  }
  assert.ok(!waiting.all().length, "a change waits, and nobody can dismiss it");
}

/** The phones come back in any order, through every fault. Resolves to a backup that was made meanwhile. */
async function bringPhonesBack(world) {
  const { server, random, devices } = world;
  const backUpInRound = random.between(0, devices.length);
  let backup;
  Object.assign(world, { isCalm: false, isRecovering: true });
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const device = random.pick(devices);
    if (random.chance(0.2)) device.crashAfter(random.between(0, 30));
    await device.signIn();
    await device.sync();
    if (round === backUpInRound) backup = server.backUp();
    if (server.sqlite.prepare("select count(*) from waitingChanges").pluck().get())
      world.count("rounds with changes waiting");
  }
  return backup;
}

/**
 * Loses everything since the last change to the members, which a backup always follows, and demands the state from
 * before. Now and then the server is lost once more, to a backup from the middle of that recovery.
 */
export async function checkRecovery(world, settle) {
  await dismissWaiting(world);
  await settle(world);
  const before = await stateOf(world);

  async function recoverFrom(backup) {
    await loseRecentWork(world, backup);
    const madeMeanwhile = await bringPhonesBack(world);
    await settle(world);
    const after = await stateOf(world);
    const differing = Object.keys({ ...before, ...after }).filter((key) => !isDeepStrictEqual(before[key], after[key]));
    const describe = (key) => `${key}: ${describeDifference(before[key], after[key])}`;
    assert.ok(!differing.length, `a recovery changed ${differing.map(describe).join("\n")}`);
    world.count("recoveries compared");
    return madeMeanwhile;
  }

  const madeMeanwhile = await recoverFrom(world.rightsBackup);
  if (world.random.chance(0.2)) await recoverFrom(madeMeanwhile);
}
