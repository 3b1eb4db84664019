import { withCommitMark } from "./commitMarks.js";
import { inTransaction } from "./connection.js";
import { query } from "./table.js";

export const latestVersion = async (db, orgId) =>
  (await query(db, "select version from organizations where id = ?", [orgId]))[0].version;

/**
 * Runs `work(trx, firstVersion, now)` as the organization's only writer, with `count` versions to give out.
 * Writing the organization's row first is what orders commits, on one file and across a cluster alike.
 */
export const asOnlyWriter = (db, orgId, work, count = 1) =>
  withCommitMark(db, orgId, (mark) =>
    inTransaction(db, async (trx) => {
      await query(trx, "update organizations set version = version + ? where id = ?", [count, orgId]);
      const firstVersion = (await latestVersion(trx, orgId)) - count + 1;
      return work(trx, firstVersion, await mark(trx, firstVersion));
    }),
  );

/** Gives back the versions from one on, which `work` did not use. Phones take the counter for how much they have missed. */
export const releaseVersions = (trx, orgId, firstUnused) =>
  query(trx, "update organizations set version = ? where id = ?", [firstUnused - 1, orgId]);

/** Maps each of some organizations to its latest version. */
export async function versionsOf(db, orgIds) {
  const rows = orgIds.length
    ? await db.selectFrom("organizations").select(["id", "version"]).where("id", "in", orgIds).execute()
    : [];
  return new Map(rows.map(({ id, version }) => [id, version]));
}

/** The rows after the version `since`. With `closedSince`, those that were closed by that version are left out. */
const after = ({ since, closedSince }) =>
  closedSince ? ["version > ? and (deletedAt is null or version > ?)", [since, closedSince]] : ["version > ?", [since]];

/** The version of the nth row in a range, if there is one. */
export async function nthVersionAfter(db, table, orgId, range, n) {
  const [condition, values] = after(range);
  const sql = `select version from ${table.name} where orgId = ? and ${condition} order by version limit 1 offset ${n - 1}`;
  return (await query(db, sql, [orgId, ...values]))[0]?.version;
}

export async function nthLatestVersion(db, table, orgId, upTo, n) {
  const sql = `select version from ${table.name} where orgId = ? and version <= ? order by version desc limit 1 offset ${n - 1}`;
  return (await query(db, sql, [orgId, upTo]))[0]?.version;
}

/** `where` is one of a table's ways to read rows. */
export function rowsBetween(db, where, orgId, range) {
  const [condition, values] = after(range);
  return where(db, orgId, `${condition} and version <= ? order by version`, [...values, range.upTo]);
}
