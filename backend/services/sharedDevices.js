/** A device that several members use. Each has a session of their own on it, which reaches one organization's inventory. */
import { isoTime } from "#domain/clock.js";
import { found, Refusal } from "#domain/errors.js";
import { leadsDevice } from "#domain/sharedDevices.js";
import { asOnlyWriter } from "../database/journal/commit.js";
import { findCaller, lockUser } from "../database/queries/accounts.js";
import { clerksOn, deleteClerkSessions, findDevice, liveDevices } from "../database/queries/sharedDevices.js";
import { requireStillAdmin } from "./members.js";
import { asClerk, requireActiveMember, SESSION_MS, startSession } from "./sessions.js";

const NOT_SHARED = "This device is not shared, or an admin has ended it. A lead or an admin must sign in on it first.";

const isLive = (device) => !!device && !device.endedAt;

/** Signing in again writes nothing to the journal, so after a restore a device can still hand its copy in unchanged. */
async function shareIfNew(db, member, { deviceId: id, deviceName }) {
  const { orgId } = member;
  const device = await findDevice(db, orgId, id);
  const name = deviceName ?? device?.name ?? "Shared device";
  if (!leadsDevice(member) || (isLive(device) && name === device.name)) return;
  await asOnlyWriter(db, orgId, ({ save }) => save(["sharedDevices", { orgId, id, name, endedAt: null }]));
}

/** Starts a clerk's session, in place of any that they had on the device. Resolves to `{token, membership}`. */
export async function startClerkSession(services, { sessionId, userId }, { orgId, deviceId, deviceName }) {
  const { db } = services;
  const caller = await findCaller(db, sessionId, orgId);
  requireActiveMember(caller);
  if (deviceId) await shareIfNew(db, caller.member, { deviceId, deviceName });
  const token = await asOnlyWriter(db, orgId, async ({ trx }) => {
    // A new password or an admin may have ended the session or the device meanwhile.
    await lockUser(trx, userId);
    if (!(await findCaller(trx, sessionId))) throw new Refusal("signed_out");
    if (deviceId && !isLive(await findDevice(trx, orgId, deviceId))) {
      throw new Refusal("forbidden", { message: NOT_SHARED });
    }
    if (deviceId) await deleteClerkSessions(trx, { sharedIn: orgId, deviceId, userId });
    return startSession(services, trx, userId, { sharedIn: orgId, deviceId });
  });
  return { token, membership: await asClerk(db, caller.member) };
}

const signedInOn = (db, orgId, deviceId) => clerksOn(db, orgId, deviceId, Date.now() - SESSION_MS);

/** The memberships of those who are signed in on the caller's device, with the rights that they have there. */
export async function fellowClerks(db, { member, deviceId }) {
  const clerks = await signedInOn(db, member.orgId, deviceId);
  return Promise.all(clerks.map((clerk) => asClerk(db, clerk.member)));
}

export async function listDevices({ db }, { orgId }) {
  const devices = [];
  for (const device of await liveDevices(db, orgId)) {
    const clerks = await signedInOn(db, orgId, device.id);
    devices.push({
      ...device,
      clerks: clerks.map(({ member: { userId, displayName } }) => ({ userId, displayName })),
      syncedAt: clerks.length ? isoTime(Math.max(...clerks.map(({ lastUsedAt }) => lastUsedAt))) : null,
    });
  }
  return { devices };
}

/** Ends every session on a device. A repeat does nothing. */
export const endDevice = ({ db }, member, id) =>
  asOnlyWriter(db, member.orgId, async ({ trx, now, save }) => {
    await requireStillAdmin(trx, member);
    const device = found(await findDevice(trx, member.orgId, id));
    if (isLive(device)) await save(["sharedDevices", { ...device, endedAt: Date.parse(now) }]);
  });
