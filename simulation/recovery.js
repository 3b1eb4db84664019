/** The server loses its recent work, with or without its backups, and people go on working. */
import assert from "node:assert/strict";
import { isSettledOtherwise } from "./invariants.js";
import { contentsOf } from "../backend/tests/support/contents.js";

/** These say who is signed in and what the server is doing. The journal holds none of them. */
const NOT_JOURNALLED = ["installation", "sessions", "journalProgress", "heldEntries"];

async function stateOf({ services }) {
  const state = await contentsOf(services.db);
  for (const table of NOT_JOURNALLED) delete state[table];
  state.organizations = state.organizations.map(({ rolledBackAt, heldChanges, photosLostAt, ...rest }) => rest);
  return state;
}

/** Notes what a device has pulled, by the database that it last finished a round with. */
function notePulled({ lastRound, hasPulled }) {
  if (!lastRound) return;
  const upTo = (sql) => lastRound.sqlite.prepare(`${sql} where version <= ?`).all(lastRound.version);
  for (const { clientId, status } of upTo("select * from outcomes")) hasPulled.changes.set(clientId, status);
  for (const { userId, action, createdAt } of upTo("select * from memberEvents")) {
    hasPulled.events.add([userId, action, createdAt].join());
  }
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

/** Whatever any phone that came back had pulled is there again: applied, or in review where it no longer fitted. */
export function checkPulledIsBack(world) {
  const { sqlite } = world.server;
  const outcomeOf = sqlite.prepare("select * from outcomes where clientId = ?");
  const events = sqlite.prepare("select concat_ws(',', userId, action, createdAt) from memberEvents").pluck().all();
  // A device that was short of room has kept only its own changes, which are checked with all that it confirmed.
  for (const { hasPulled } of world.devices.filter(({ hasMadeRoom }) => !hasMadeRoom)) {
    for (const [clientId, status] of hasPulled.changes) {
      const now = outcomeOf.get(clientId);
      assert.ok(now, "a change that a phone had pulled is not back");
      if (status >= 300 || now.status < 300) continue;
      assert.ok(now.reviewId || isSettledOtherwise(world, now), "a change that no longer fitted is in no review");
      world.count("changes that came back as reviews");
    }
    for (const event of hasPulled.events) assert.ok(events.includes(event), "a change to a member is not back");
  }
}

/** With nothing written meanwhile, one phone that is up to date brings back every row as it was. */
export async function checkOnePhoneIsEnough(world) {
  const { server, random } = world;
  const before = await stateOf(server);
  await server.restore(world.backup, { isRollback: random.chance(0.5), keepsPhotos: true });
  const isActive = server.sqlite.prepare("select 1 from memberships where id = ? and status = 'active'");
  const device = random.pick(
    world.devices.filter(({ hasMadeRoom, member }) => !hasMadeRoom && isActive.get(member.id)),
  );
  if (!device) return;
  await device.signEveryoneIn();
  await device.attempt((phone) => phone.syncOnce());
  assert.deepEqual(await stateOf(server), before, "one phone did not bring everything back");
  world.count("recoveries from one phone");
}
