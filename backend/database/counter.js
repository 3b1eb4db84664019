import { inTransaction } from "./connection.js";
import { query } from "./table.js";

export const latestVersion = async (db, orgId) =>
  (await query(db, "select version from organizations where id = ?", [orgId]))[0].version;

/**
 * Runs `work(trx, firstVersion)` as the organization's only writer, with `count` versions to give out.
 * Writing the organization's row first is what orders commits, on one file and across a cluster alike.
 */
export const asOnlyWriter = (db, orgId, work, count = 1) =>
  inTransaction(db, async (trx) => {
    await query(trx, "update organizations set version = version + ? where id = ?", [count, orgId]);
    return work(trx, (await latestVersion(trx, orgId)) - count + 1);
  });

/** The version of a table's nth row after `since`, if there is one. */
export async function nthVersionAfter(db, table, orgId, since, n) {
  const sql = `select version from ${table.name} where orgId = ? and version > ? order by version limit 1 offset ${n - 1}`;
  return (await query(db, sql, [orgId, since]))[0]?.version;
}

export async function nthLatestVersion(db, table, orgId, n) {
  const sql = `select version from ${table.name} where orgId = ? order by version desc limit 1 offset ${n - 1}`;
  return (await query(db, sql, [orgId]))[0]?.version;
}

export const rowsBetween = (db, table, orgId, since, upTo) =>
  table.where(db, orgId, "version > ? and version <= ? order by version", [since, upTo]);
