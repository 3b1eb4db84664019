import { flag, json, query, time } from "../table.js";

export const toUser = ({ id, email, emailVerified, displayName, createdAt }) => ({
  id,
  email,
  emailVerified: flag.decode(emailVerified),
  displayName,
  createdAt: time.decode(createdAt),
});

export const insertUser = (db, user) => db.insertInto("users").values(user).execute();
export const updateUser = (db, id, fields) => db.updateTable("users").set(fields).where("id", "=", id).execute();
export const findUser = (db, column, value) =>
  db.selectFrom("users").selectAll().where(column, "=", value).executeTakeFirst();

/** Reads a user, and has their other writers wait for this transaction. */
export async function lockUser(trx, id) {
  await query(trx, "update users set createdAt = createdAt where id = ?", [id]);
  return findUser(trx, "id", id);
}

export const insertSession = (db, session) => db.insertInto("sessions").values(session).execute();
export const touchSession = (db, id, lastUsedAt) =>
  db.updateTable("sessions").set({ lastUsedAt }).where("id", "=", id).execute();
export const deleteSessions = (db, column, value) => db.deleteFrom("sessions").where(column, "=", value).execute();
export const deleteOtherSessions = (db, userId, keptId) =>
  db.deleteFrom("sessions").where("userId", "=", userId).where("id", "!=", keptId).execute();

/** A use that the clock puts in the future counts as one now. */
export async function deleteUnusedSessions(trx, { now, unusedSince }) {
  await trx.updateTable("sessions").set({ lastUsedAt: now }).where("lastUsedAt", ">", now).execute();
  await trx.deleteFrom("sessions").where("lastUsedAt", "<", unusedSince).execute();
}

const CALLER_SQL = `
  select s.userId, s.lastUsedAt, s.sharedIn, s.deviceId, u.emailVerified, u.displayName,
    m.id, m.role, m.status, m.sectionIds, m.version,
    o.name, o.unitCode, o.pendingMembers, o.heldChanges, o.rolledBackAt, o.photosLostAt, o.version as orgVersion
  from sessions s
  join users u on u.id = s.userId
  left join memberships m on m.orgId = ? and m.userId = s.userId
  left join organizations o on o.id = m.orgId
  where s.id = ?`;

/** Everything that a request's guards need, in one read. */
export async function findCaller(db, sessionId, orgId) {
  const [row] = await query(db, CALLER_SQL, [orgId ?? null, sessionId]);
  if (!row) return null;
  const { userId, displayName, id, role, status, version } = row;
  const { name, unitCode, pendingMembers, heldChanges, rolledBackAt, photosLostAt, orgVersion } = row;
  return {
    sessionId,
    userId,
    displayName,
    lastUsedAt: row.lastUsedAt,
    isShared: !!row.sharedIn,
    deviceId: row.deviceId,
    emailVerified: flag.decode(row.emailVerified),
    member: id && { id, orgId, userId, displayName, role, status, sectionIds: json.decode(row.sectionIds), version },
    organization: id && {
      name,
      unitCode,
      pendingMembers,
      heldChanges,
      rolledBackAt,
      photosLostAt,
      version: orgVersion,
    },
  };
}
