import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import { v7 as uuid } from "uuid";
import { LISTS } from "#domain/records.js";
import { TABLE_OF_LIST } from "../backend/database/records.js";

const MAX_ROUNDS = 12;
/** These say when and in what order the server stored a row, which is what a recovery is free to change. */
const OF_STORING = ["version", "createdAt", "updatedAt", "balance"];
const ONLY_WHETHER = ["deletedAt", "retiredAt"];
/** A correction that comes back before the change that it corrects cannot name that change's author. */
const AUTHORS = ["userId", "userName", "correctedByName"];

function contentOf(list, row) {
  const left = [...OF_STORING, ...(list === "transactions" ? AUTHORS : [])];
  const kept = Object.entries(row).filter(([field]) => !left.includes(field));
  if (row.fields?.deletedAt) return "deletion";
  return Object.fromEntries(kept.map(([field, value]) => [field, ONLY_WHETHER.includes(field) ? !!value : value]));
}

/** Every record as it stands. Photos come back by a queue of their own. */
async function stateOf({ services: { db }, unit }) {
  const state = {};
  for (const list of LISTS.filter((name) => name !== "photos")) {
    for (const row of await TABLE_OF_LIST[list].where(db, unit.admin.orgId, "true")) {
      if (list !== "reviews") state[`${list} ${row.id}`] = contentOf(list, row);
      else if (row.state === "open") state[`open review ${row.id}`] = row.kind;
    }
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
  return !waiting.all().length;
}

/**
 * Loses everything since the last change to the members, which a backup always follows. The phones then come back in
 * any order, through every fault, and the state must be the one from before.
 */
export async function checkRecovery(world, settle) {
  const { server, random, devices } = world;
  if (!(await dismissWaiting(world))) return;
  await settle(world);
  const before = await stateOf(server);
  const refusedIds = server.sqlite.prepare("select clientId from outcomes where refusal is not null").pluck().all();
  await loseRecentWork(world, world.rightsBackup);
  // A change that waits in the backup, and was dismissed since, may be applied before its dismissal is back.
  const waitingIds = server.sqlite.prepare("select clientId from waitingChanges").pluck().all();
  const isComparable = !waitingIds.some((id) => refusedIds.includes(id));
  Object.assign(world, { isCalm: false, isRecovering: true });
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const device = random.pick(devices);
    if (random.chance(0.2)) device.crashAfter(random.between(0, 30));
    await device.signIn();
    await device.sync();
    if (server.sqlite.prepare("select count(*) from waitingChanges").pluck().get())
      world.count("rounds with changes waiting");
  }
  await settle(world);
  if (!isComparable) return;
  const after = await stateOf(server);
  const differences = Object.keys({ ...before, ...after }).filter((key) => !isDeepStrictEqual(before[key], after[key]));
  const describe = (key) => `${key}: ${describeDifference(before[key], after[key])}`;
  assert.ok(!differences.length, `a recovery changed ${differences.map(describe).join("\n")}`);
  world.count("recoveries compared");
}
