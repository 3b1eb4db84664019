/**
 * Each commit leaves an entry in its organization's journal. Its `body` is the JSON of `{changes?, rows?}`, and is
 * dropped once it is old. `previous` is the mark of the entry before it.
 */
import { defineTable, query } from "../table.js";

/** Stands in for an organization's id in the journal of accounts, which no device is sent. */
export const ACCOUNTS = "accounts";
/** Entries are read in steps of this many versions. */
export const VERSIONS_PER_READ = 500;

const COLUMNS = ["orgId", "firstVersion", "lastVersion", "madeAt", "previous", "mark", "body"];

export const journal = defineTable("journal", {
  key: ["orgId", "firstVersion"],
  plain: [...COLUMNS, "digest", "checks"],
});
/** Entries of a lost history that follow a gap. */
export const heldEntries = defineTable("heldEntries", { key: ["orgId", "mark"], plain: COLUMNS });
/** Entries of a lost history that this one has made up for, with entries of its own. */
export const takenIn = defineTable("takenIn", { key: ["orgId", "mark"], plain: ["orgId", "mark", "firstVersion"] });

/** What another copy needs of an entry. */
export const withoutChecks = ({ digest, checks, ...entry }) => entry;

/** The entries that begin after one version, and up to another. */
export const entriesBetween = (db, orgId, after, upTo) =>
  journal.where(db, orgId, "firstVersion > ? and firstVersion <= ? order by firstVersion", [after, upTo]);

/** The `{mark, madeAt, lastVersion}` of the entry that a version belongs to. */
export async function entryAt(db, orgId, version = Number.MAX_SAFE_INTEGER) {
  const sql = `select mark, madeAt, lastVersion from journal where orgId = ? and firstVersion <= ?
    order by firstVersion desc limit 1`;
  return (await query(db, sql, [orgId, version]))[0] ?? { mark: "", madeAt: 0, lastVersion: 0 };
}

/** Release 0.2.0 gave out random marks, which its cursors still carry. */
export async function earlierMarkAt(db, orgId, version) {
  const sql = "select mark from commitMarks where orgId = ? and firstVersion <= ? order by firstVersion desc limit 1";
  return (await query(db, sql, [orgId, version]))[0]?.mark ?? "m";
}

export const isTakenIn = async (db, orgId, mark) => (await takenIn.whereIn(db, orgId, "mark", [mark])).length > 0;

/** Whether the database has what the entry with this mark did. */
export const hasEntry = async (db, orgId, { firstVersion, mark }) =>
  (await entryAt(db, orgId, firstVersion)).mark === mark || isTakenIn(db, orgId, mark);

export const findMark = async (db, mark) => (await query(db, "select * from journal where mark = ?", [mark]))[0];

export const heldMarks = async (db, orgId) =>
  (await query(db, "select mark from heldEntries where orgId = ? order by madeAt, firstVersion", [orgId])).map(
    ({ mark }) => mark,
  );

export const releaseHeld = (trx, orgId, marks) =>
  trx.deleteFrom("heldEntries").where("orgId", "=", orgId).where("mark", "in", marks).execute();

/** The count is kept on the organization's row, where every pull already reads it. */
export function recountHeld(trx, orgId) {
  const count = "select coalesce(sum(lastVersion - firstVersion + 1), 0) from heldEntries where orgId = ?";
  return query(trx, `update organizations set heldChanges = (${count}) where id = ?`, [orgId, orgId]);
}

const JOURNALS_SQL = `
  select j.orgId, j.version, coalesce(p.copied, 0) as copied, coalesce(p.trimmed, 0) as trimmed from (
    select id as orgId, version from organizations
    union all select '${ACCOUNTS}', coalesce(max(firstVersion), 0) from journal where orgId = '${ACCOUNTS}'
  ) j left join journalProgress p on p.orgId = j.orgId`;

/** Each journal's latest `version`, and how far it has been `copied` to the backups and `trimmed`. */
export const allJournals = (db) => query(db, JOURNALS_SQL, []);
export const journalsToCopy = (db) => query(db, `${JOURNALS_SQL} where j.version > coalesce(p.copied, 0)`, []);

export const progress = defineTable("journalProgress", { key: ["orgId"], plain: ["orgId", "copied", "trimmed"] });

export async function dropBodies(trx, orgId, after, upTo) {
  const sql = "update journal set body = null where orgId = ? and firstVersion > ? and firstVersion <= ?";
  await query(trx, sql, [orgId, after, upTo]);
  await query(trx, "update journalProgress set trimmed = ? where orgId = ?", [upTo, orgId]);
}

export async function oldestUncopied(db, orgId) {
  const sql = `select madeAt from journal where orgId = ? and body is not null
    and firstVersion > coalesce((select copied from journalProgress where orgId = ?), 0) order by firstVersion limit 1`;
  return (await query(db, sql, [orgId, orgId]))[0]?.madeAt;
}

/** Yields every entry that still has its body. */
export async function* everyEntry(db) {
  for (const { orgId, trimmed, version } of await allJournals(db)) {
    for (let after = trimmed; after < version; after += VERSIONS_PER_READ) {
      yield* (await entriesBetween(db, orgId, after, after + VERSIONS_PER_READ)).filter(({ body }) => body);
    }
  }
}
