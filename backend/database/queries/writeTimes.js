import { query } from "../table.js";

// The version at which an organization first reached each second. That turns a time into a version, however
// the clock has jumped, and spares every write an index on `updatedAt`.

const secondOf = (milliseconds) => Math.floor(milliseconds / 1000);

/** The first version that can have been written at or after a time, or undefined if none can. */
export async function firstVersionSince(db, orgId, milliseconds) {
  const sql = "select firstVersion from writeTimes where orgId = ? and `second` >= ? order by `second` limit 1";
  return (await query(db, sql, [orgId, secondOf(milliseconds)]))[0]?.firstVersion;
}

export async function noteWriteTime(trx, { orgId, firstVersion, madeAt }, lastMadeAt) {
  if (secondOf(madeAt) === secondOf(lastMadeAt) || (await firstVersionSince(trx, orgId, madeAt))) return;
  await query(trx, "insert into writeTimes values (?, ?, ?)", [orgId, secondOf(madeAt), firstVersion]);
}
