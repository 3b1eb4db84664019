import { query, time } from "../table.js";
import { memberEvents, memberships, sections } from "../tables.js";

const MEMBERSHIP_COLUMNS = memberships.columns.map((column) => `memberships.${column}`);

export const insertOrganization = (db, organization) =>
  db
    .insertInto("organizations")
    .values({ ...organization, createdAt: time.encode(organization.createdAt), pendingMembers: 0, version: 1 })
    .execute();

export const updateOrganization = (db, id, fields) =>
  db.updateTable("organizations").set(fields).where("id", "=", id).execute();

/** Many devices notice one rollback, so a time of the last hour stays. */
export function noteRolledBack(trx, id) {
  const sql = "update organizations set rolledBackAt = ? where id = ? and abs(coalesce(rolledBackAt, 0) - ?) > 3600000";
  return query(trx, sql, [Date.now(), id, Date.now()]);
}

export async function findOrganization(db, column, value) {
  const row = await db
    .selectFrom("organizations")
    .select(["id", "name", "unitCode", "joinCode", "createdBy", "createdAt"])
    .where(column, "=", value)
    .executeTakeFirst();
  return row && { ...row, createdAt: time.decode(row.createdAt) };
}

/** Found through the founder's membership, whose row stays after they leave. */
export async function countOrganizationsCreatedBy(db, userId) {
  const sql = `select count(*) as count from memberships join organizations on organizations.id = orgId
    where userId = ? and createdBy = userId`;
  return (await query(db, sql, [userId]))[0].count;
}

export const findMembership = async (db, orgId, userId) =>
  (await memberships.whereIn(db, orgId, "userId", [userId]))[0];

export const membershipsOfUser = (db, userId) =>
  memberships.all(
    db
      .selectFrom("memberships")
      .innerJoin("organizations", "organizations.id", "memberships.orgId")
      .select([...MEMBERSHIP_COLUMNS, "organizations.name as orgName", "unitCode"])
      .where("userId", "=", userId)
      .where("status", "!=", "removed")
      .orderBy("organizations.name"),
  );

const nameAndIdOf = (db, userId) => db.selectFrom("users").select(["displayName", "id"]).where("id", "=", userId);

/** In order of name. `after` is the `userId` of the last one already read. */
export const membersOf = (db, orgId, { status, after, limit } = {}) =>
  memberships.all(
    db
      .selectFrom("memberships")
      .innerJoin("users", "users.id", "memberships.userId")
      .select([...MEMBERSHIP_COLUMNS, "displayName", "email"])
      .where("orgId", "=", orgId)
      .$if(!!status, (members) => members.where("status", "=", status))
      .$if(!!after, (rest) => rest.where((eb) => eb(eb.refTuple("displayName", "userId"), ">", nameAndIdOf(db, after))))
      .orderBy("displayName")
      .orderBy("userId")
      .$if(!!limit, (page) => page.limit(limit)),
  );

export const latestMemberEvents = (db, orgId, { before, limit }) =>
  memberEvents.all(
    memberEvents
      .select(db, orgId)
      .$if(before !== undefined, (events) => events.where("version", "<", before))
      .orderBy("version", "desc")
      .limit(limit),
  );

export const liveSections = (db, orgId) => sections.where(db, orgId, "deletedAt is null order by name");

/** The count is kept on the organization's row, where every pull already reads it. */
export const recountPendingMembers = (trx, orgId) =>
  updateOrganization(trx, orgId, {
    pendingMembers: trx
      .selectFrom("memberships")
      .select((eb) => eb.fn.countAll().as("count"))
      .where("orgId", "=", orgId)
      .where("status", "=", "pending"),
  });
