import { flag, json, query, time } from "./table.js";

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

/** It writes the user's row, so that a change of password waits for this transaction or is seen by it. */
export async function stillHasPassword(trx, { id, passwordHash }) {
  await trx
    .updateTable("users")
    .set({ passwordHash })
    .where("id", "=", id)
    .where("passwordHash", "=", passwordHash)
    .execute();
  return (await findUser(trx, "id", id)).passwordHash === passwordHash;
}

export const insertSession = (db, session) => db.insertInto("sessions").values(session).execute();
export const touchSession = (db, id, lastUsedAt) =>
  db.updateTable("sessions").set({ lastUsedAt }).where("id", "=", id).execute();
export const deleteSessions = (db, column, value) => db.deleteFrom("sessions").where(column, "=", value).execute();

const CALLER_SQL = `
  select s.userId, s.lastUsedAt, u.emailVerified, u.displayName, m.id, m.role, m.status, m.sectionIds, m.version,
    o.name, o.unitCode, o.pendingMembers, o.version as orgVersion
  from sessions s
  join users u on u.id = s.userId
  left join memberships m on m.orgId = ? and m.userId = s.userId
  left join organizations o on o.id = m.orgId
  where s.id = ?`;

/** Everything that a request's guards need, in one read. */
export async function findCaller(db, sessionId, orgId) {
  const [row] = await query(db, CALLER_SQL, [orgId ?? null, sessionId]);
  if (!row) return null;
  const { userId, displayName, id, role, status, version, name, unitCode, pendingMembers } = row;
  return {
    sessionId,
    userId,
    displayName,
    lastUsedAt: row.lastUsedAt,
    emailVerified: flag.decode(row.emailVerified),
    member: id && { id, orgId, userId, displayName, role, status, sectionIds: json.decode(row.sectionIds), version },
    organization: id && { name, unitCode, pendingMembers, version: row.orgVersion },
  };
}

export const insertLink = (db, link) => db.insertInto("links").values(link).execute();

/** Uses up a live link, and with it the user's other links of that kind. Resolves to the user's id, or null. */
export async function redeemLink(trx, kind, tokenHash) {
  const link = await trx.selectFrom("links").selectAll().where("tokenHash", "=", tokenHash).executeTakeFirst();
  if (link?.kind !== kind || link.expiresAt <= Date.now()) return null;
  const { numDeletedRows } = await trx
    .deleteFrom("links")
    .where("userId", "=", link.userId)
    .where("kind", "=", kind)
    .executeTakeFirst();
  return numDeletedRows ? link.userId : null;
}

export async function deleteExpired(trx, { now, sessionsUnusedSince }) {
  await trx.deleteFrom("limits").where("resetAt", "<", now).execute();
  await trx.deleteFrom("links").where("expiresAt", "<", now).execute();
  await trx.deleteFrom("sessions").where("lastUsedAt", "<", sessionsUnusedSince).execute();
}
