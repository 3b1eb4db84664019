import { json, query } from "../table.js";

export const findDevice = async (db, orgId, id) =>
  (await query(db, "select * from sharedDevices where orgId = ? and id = ?", [orgId, id]))[0];

export const liveDevices = (db, orgId) =>
  query(db, "select id, name from sharedDevices where orgId = ? and endedAt is null order by name, id", [orgId]);

/** An ending takes the sessions with it, also when the journal brings it back to a server that was rolled back. */
export async function saveDevice(trx, { orgId, id, name, endedAt }) {
  await query(trx, "replace into sharedDevices (orgId, id, name, endedAt) values (?, ?, ?, ?)", [
    orgId,
    id,
    name,
    endedAt,
  ]);
  if (endedAt) await query(trx, "delete from sessions where sharedIn = ? and deviceId = ?", [orgId, id]);
}

export const deleteClerkSessions = (trx, { sharedIn, deviceId, userId }) =>
  query(trx, "delete from sessions where sharedIn = ? and deviceId = ? and userId = ?", [sharedIn, deviceId, userId]);

const CLERKS_SQL = `
  select s.userId, s.lastUsedAt, u.displayName, m.id, m.role, m.status, m.sectionIds, m.version
  from sessions s
  join users u on u.id = s.userId
  join memberships m on m.orgId = s.sharedIn and m.userId = s.userId
  where s.sharedIn = ? and s.deviceId = ? and s.lastUsedAt >= ? and m.status = 'active'
  order by s.userId`;

/** The active members who have a session on a device, as `{member, lastUsedAt}`. */
export async function clerksOn(db, orgId, deviceId, usedSince) {
  const rows = await query(db, CLERKS_SQL, [orgId, deviceId, usedSince]);
  return rows.map(({ lastUsedAt, sectionIds, ...member }) => ({
    member: { ...member, orgId, sectionIds: json.decode(sectionIds) },
    lastUsedAt,
  }));
}
