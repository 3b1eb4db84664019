import { query } from "../table.js";

// The version at which an organization first reached each second. That turns a time into a version, however
// the clock has jumped, and spares every write an index on `updatedAt`.

const secondOf = (milliseconds) => Math.floor(milliseconds / 1000);

/** The first version that can have been written at or after a time, or undefined if none can. */
export async function firstVersionSince(db, orgId, milliseconds) {
  const sql = "select firstVersion from writeTimes where orgId = ? and `second` >= ? order by `second` limit 1";
  return (await query(db, sql, [orgId, secondOf(milliseconds)]))[0]?.firstVersion;
}

/** The first version that was written after a time, or Infinity. Within a second, only the journal can say. */
export async function firstVersionAfter(db, orgId, milliseconds) {
  const from = (await firstVersionSince(db, orgId, milliseconds)) ?? Number.MAX_SAFE_INTEGER;
  const sql =
    "select firstVersion from journal where orgId = ? and firstVersion >= ? and madeAt > ? order by 1 limit 1";
  const [entry] = await query(db, sql, [orgId, from, milliseconds]);
  return Math.min(
    entry?.firstVersion ?? Infinity,
    (await firstVersionSince(db, orgId, milliseconds + 1000)) ?? Infinity,
  );
}

export async function noteWriteTime(trx, { orgId, firstVersion, madeAt }, lastMadeAt) {
  if (secondOf(madeAt) === secondOf(lastMadeAt) || (await firstVersionSince(trx, orgId, madeAt))) return;
  await query(trx, "insert into writeTimes values (?, ?, ?)", [orgId, secondOf(madeAt), firstVersion]);
}
