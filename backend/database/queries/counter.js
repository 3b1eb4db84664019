import { query } from "../table.js";

export const latestVersion = async (db, orgId) =>
  (await query(db, "select version from organizations where id = ?", [orgId]))[0].version;

/** Maps each of some organizations to its latest version. */
export async function versionsOf(db, orgIds) {
  const rows = orgIds.length
    ? await db.selectFrom("organizations").select(["id", "version"]).where("id", "in", orgIds).execute()
    : [];
  return new Map(rows.map(({ id, version }) => [id, version]));
}

/**
 * The SQL for a range of rows: after the version `since`, and `upTo` another. With `closedSince`, those that were closed
 * by that version are left out. Within one version, `keys` narrows it to `{column, after?, upTo?}`.
 */
function within({ since, upTo, closedSince, keys }) {
  const bounds = [
    ...(keys ? [] : [["version > ?", since]]),
    [keys ? "version = ?" : "version <= ?", upTo],
    ["(deletedAt is null or version > ?)", closedSince],
    [`${keys?.column} > ?`, keys?.after],
    [`${keys?.column} <= ?`, keys?.upTo],
  ].filter(([, value]) => value !== undefined);
  return [bounds.map(([condition]) => condition).join(" and "), bounds.map(([, value]) => value)];
}

/** For each `[table, range]`, the `column` of its nth row in the order of that column, or null. */
export async function nthOfEach(db, orgId, ranges, column, n) {
  const asked = ranges.map(([table, range]) => [table.name, ...within(range)]);
  const selectNth = ([name, condition]) =>
    `(select ${column} from ${name} where orgId = ? and ${condition} order by ${column} limit 1 offset ${n - 1}) as ${name}`;
  const values = asked.flatMap(([, , some]) => [orgId, ...some]);
  return Object.values((await query(db, `select ${asked.map(selectNth)}`, values))[0]);
}

/** The version of the nth row in a range, or null. */
export const nthVersionAfter = async (db, table, orgId, range, n) =>
  (await nthOfEach(db, orgId, [[table, range]], "version", n))[0];

export async function nthLatestVersion(db, table, orgId, upTo, n) {
  const sql = `select version from ${table.name} where orgId = ? and version <= ? order by version desc limit 1 offset ${n - 1}`;
  return (await query(db, sql, [orgId, upTo]))[0]?.version;
}

/** `where` is one of a table's ways to read rows. */
export function rowsBetween(db, where, orgId, range) {
  const [condition, values] = within(range);
  return where(db, orgId, `${condition} order by version`, values);
}
