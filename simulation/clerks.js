/** What happens only at a shared device. */
import assert from "node:assert/strict";
import { v7 as uuid } from "uuid";
import { callerOf } from "../backend/services/sessions.js";
import { endDevice, startClerkSession } from "../backend/services/sharedDevices.js";
import { inTransaction } from "../backend/database/connection.js";
import { insertSession } from "../backend/database/queries/accounts.js";

const tabletOf = ({ devices }) => devices.find(({ isShared }) => isShared);

async function sendLeftToReview(world, tablet) {
  const left = tablet.phone.view().pending.find(({ isLeft }) => isLeft);
  if (left && (await tablet.attempt((phone) => phone.sendLeftToReview(left.author.userId)))) {
    world.count("changes left by a clerk and sent to review");
  }
}

/** An admin ends the device, and shares it again. Every clerk then has to sign in. */
async function endAndShareAgain(world) {
  const { services, unit } = world.server;
  const { userId, orgId } = unit.admin;
  await endDevice(services, unit.admin, unit.deviceId);
  world.count("shared devices ended");
  const sessionId = uuid();
  await inTransaction(services.db, (trx) => insertSession(trx, { id: sessionId, userId, lastUsedAt: Date.now() }));
  await startClerkSession(services, { sessionId, userId }, { orgId, deviceId: unit.deviceId });
}

/** The next clerk steps up, and something is done by them or to them. */
export async function actAtTheWindow(world, { act, changeRights, endSession }) {
  const { random } = world;
  const tablet = tabletOf(world);
  if (!tablet) return;
  const clerk = random.pick(tablet.clerks);
  tablet.switchTo(clerk);
  if (!clerk.token) return random.chance(0.4) && tablet.signIn();
  const deed = random.weighted([
    [12, act],
    [4, sendLeftToReview],
    [1.5, changeRights],
    [1.5, endSession],
    [0.2, endAndShareAgain],
    [3, () => tablet.sync()],
  ]);
  await deed(world, tablet);
}

const hasLiveSession = ({ services }, { token }) =>
  callerOf(services, token ?? "").then(
    ({ member }) => member.status === "active",
    () => false,
  );

/** Once the network is calm, all that a signed-in clerk confirmed is answered, though no other clerk has come back. */
export async function checkNobodyIsHeldUp(world) {
  const tablet = tabletOf(world);
  if (!tablet) return;
  const waiting = async () => {
    const held = [];
    for (const clerk of tablet.clerks) {
      const own = tablet.phone.view().pending.filter(({ author }) => author.userId === clerk.member.userId);
      // What waits behind its own author's failing change is held up by nobody else.
      const behindOwn = (entry) => entry.setAside && own.some(({ failures }) => failures >= 3);
      if (await hasLiveSession(world.server, clerk)) held.push(...own.filter((entry) => !behindOwn(entry)));
    }
    return held;
  };
  for (let round = 0; (await waiting()).length; round++) {
    assert.ok(round < 20, "a clerk is held up by another");
    await tablet.sync();
    if (tablet.phone.view().pending.some(({ isLeft }) => isLeft))
      world.count("rounds that passed over a clerk who was away");
  }
}
