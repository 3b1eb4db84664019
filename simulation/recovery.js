/** The server loses its recent work, with or without its backups, and people go on working. */
import assert from "node:assert/strict";
import { hasEntry, heldMarks } from "../backend/database/journal/entries.js";
import { goOnPastGaps } from "../backend/services/journal/devices.js";
import { contentsOf } from "../backend/tests/support/contents.js";
import { checkOwnAreKept, entriesOn, factsIn, nameOfEvent, stored, withFacts } from "./copies.js";
import { hadNothingToSettle, leftItsReview } from "./settling.js";

/** These say who is signed in and what the server is doing. The journal holds none of them. */
const NOT_JOURNALLED = ["installation", "sessions", "journalProgress", "heldEntries"];

async function stateOf({ services }) {
  const state = await contentsOf(services.db);
  for (const table of NOT_JOURNALLED) delete state[table];
  state.organizations = state.organizations.map(({ rolledBackAt, heldChanges, photosLostAt, ...rest }) => rest);
  return state;
}

/** A database's facts, as `copies.js` names them. A change's has its outcome. */
function factsUpTo(sqlite, version = Number.MAX_SAFE_INTEGER) {
  const rowsOf = (table) => sqlite.prepare(`select * from ${table} where version <= ?`).all(version);
  return new Map([
    ...rowsOf("outcomes").map((outcome) => [outcome.clientId, outcome]),
    ...rowsOf("memberEvents").map((event) => [nameOfEvent(event), {}]),
  ]);
}

/** Notes what a device has pulled, by the database that it last finished a round with. */
function notePulled({ lastRound, hasPulled }) {
  if (lastRound) for (const fact of factsUpTo(lastRound.sqlite, lastRound.version)) hasPulled.set(...fact);
}

/** Puts the server back to a backup: by `benchstock restore`, or unannounced, as when a folder is copied back. */
export async function loseRecentWork(world, { keepsFolder }) {
  const { server, random } = world;
  const isRollback = random.chance(0.5);
  world.count(`${isRollback ? "rollbacks" : "restores"} ${keepsFolder ? "with" : "without"} the folder`);
  world.devices.forEach(notePulled);
  const before = keepsFolder && (await stateOf(server));
  world.pass(5000);
  await server.restore(world.backup, { isRollback, keepsFolder, keepsPhotos: random.chance(0.5) });
  if (keepsFolder) assert.deepEqual(await stateOf(server), before, "the folder did not bring everything back");
}

/**
 * A device that came back holds all that it had pulled, but for what it dropped to make room. All that it holds is there
 * again: applied, or in review where it no longer fitted.
 */
export function checkPulledIsBack(world) {
  const onServer = factsUpTo(world.server.sqlite);
  for (const device of world.devices) {
    checkOwnAreKept(world, device);
    const held = factsIn(entriesOn(world, device));
    for (const fact of held) assert.ok(onServer.has(fact), "something that a phone holds is not back");
    for (const [fact, { status }] of device.hasPulled) {
      assert.ok(held.has(fact) || device.dropped.has(fact), "a phone that had room lacks something that it pulled");
      const now = onServer.get(fact);
      if (!now) world.count("facts lost for want of room");
      if (!(status < 300 && now?.status >= 300)) continue;
      const isBeforeAPerson = now.reviewId || leftItsReview(world, now);
      assert.ok(isBeforeAPerson || hadNothingToSettle(world, now), "a change that no longer fitted is in no review");
      world.count("changes that came back as reviews");
    }
  }
}

/** A copy with gaps gives back its entries as they were up to the first gap, and the rest when an admin says to go on. */
async function checkPartIsBack({ server: { services, sqlite, unit } }, { entries, unbroken, inBackup, before }) {
  const { db } = services;
  const { orgId } = unit.admin;
  const lastVersion = unbroken.at(-1)?.lastVersion ?? 0;
  const upToGap = (rows) =>
    rows.filter((row) => row.orgId === orgId && (row.version ?? row.lastVersion) <= lastVersion);
  const after = await stateOf({ services });
  for (const table of ["journal", "outcomes", "transactions"])
    assert.deepEqual(upToGap(after[table]), upToGap(before[table]), `the ${table} before a gap differ`);

  const held = await heldMarks(db, orgId);
  for (const entry of entries)
    assert.ok(held.includes(entry.mark) || (await hasEntry(db, orgId, entry)), "an entry is neither applied nor held");
  await goOnPastGaps(services, unit.admin);
  const wanted = new Set([...inBackup, ...factsIn(entries)]);
  assert.deepEqual(new Set(factsUpTo(sqlite).keys()), wanted, "one phone did not bring back exactly what it holds");
}

/** The entries of a device's latest history that follow a database's last, with no gap. */
function unbrokenRun(entries, era, { sqlite, unit }) {
  const sql = "select mark from journal where orgId = ? order by firstVersion desc";
  const head = sqlite.prepare(sql).pluck().get(unit.admin.orgId);
  const after = (mark) => entries.find((entry) => entry.era === era && entry.previous === mark);
  const run = [];
  for (let next = after(head); next; next = after(next.mark)) run.push(next);
  return { unbroken: run, reached: run.at(-1)?.mark ?? head };
}

/** With nothing written meanwhile, one phone that is up to date brings back every row as it was, or all that it kept. */
export async function checkOnePhoneIsEnough(world) {
  const { server, random, devices } = world;
  const before = await stateOf(server);
  const { reached: latest } = unbrokenRun([], 0, server);
  await server.restore(world.backup, { isRollback: random.chance(0.5), keepsPhotos: true });
  const restored = await stateOf(server);
  const waiting = server.sqlite.prepare("select * from heldEntries").all();
  const inBackup = [...factsUpTo(server.sqlite).keys(), ...factsIn(waiting.map(withFacts))];
  const isActive = server.sqlite.prepare("select 1 from memberships where id = ? and status = 'active'");
  const first = random.between(0, devices.length - 1);

  for (const device of [...devices.slice(first), ...devices.slice(0, first)]) {
    const entries = entriesOn(world, device);
    const { unbroken, reached } = unbrokenRun(entries, stored(device, "journal").era, server);
    const isMember = device.clerks.some(({ member }) => isActive.get(member.id));
    await device.signEveryoneIn();
    await device.attempt((phone) => phone.syncOnce());
    if (!isMember) {
      assert.deepEqual(await stateOf(server), restored, "someone who is removed in the backup changed it");
    } else if (reached === latest) {
      assert.deepEqual(await stateOf(server), before, "one phone did not bring everything back");
      return world.count("recoveries from one phone");
    } else {
      assert.ok(device.hasMadeRoom, "the copy on a phone that had room has a gap");
      await checkPartIsBack(world, { entries, unbroken, inBackup, before });
      return world.count("recoveries from one phone that was short of room");
    }
  }
}
