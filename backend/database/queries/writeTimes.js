import { query, time } from "../table.js";

// The version at which an organization first reached each second. That turns a time into a version, however
// the clock has jumped, and spares every write an index on `updatedAt`.

const secondOf = (isoTime) => Math.floor(time.encode(isoTime) / 1000);

/** The first version that can have been written at or after a time, or undefined if none can. */
export async function firstVersionSince(db, orgId, isoTime) {
  const sql = "select firstVersion from writeTimes where orgId = ? and `second` >= ? order by `second` limit 1";
  return (await query(db, sql, [orgId, secondOf(isoTime)]))[0]?.firstVersion;
}

export async function noteWriteTime(trx, orgId, now, firstVersion) {
  if (await firstVersionSince(trx, orgId, now)) return;
  await query(trx, "insert into writeTimes values (?, ?, ?)", [orgId, secondOf(now), firstVersion]);
}
