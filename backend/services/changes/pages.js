import { LISTS, RECORDS } from "#domain/records.js";
import { latestVersion, nthLatestVersion, nthVersionAfter, rowsBetween } from "../../database/counter.js";
import { TABLE_OF_LIST } from "../../database/records.js";

const ROWS_PER_PAGE = 1000;
const SYNCED = Object.values(RECORDS).map((record) => ({ ...record, table: TABLE_OF_LIST[record.list] }));

export const NO_ROWS = Object.fromEntries(LISTS.map((list) => [list, []]));

/** A first pull leaves out what was history at its `start`: all but the latest rows, or those already closed. */
async function rangeOf(snapshot, orgId, { table, keepsLatest, keepsOpenOnly }, { since, start }) {
  if (since >= start) return { since };
  const oldest = keepsLatest && (await nthLatestVersion(snapshot, table, orgId, start, keepsLatest));
  return { since: oldest ? Math.max(since, oldest - 1) : since, closedSince: keepsOpenOnly && start };
}

/**
 * The next page of each record's rows after a position, which is null for a first pull. With `packs`, the
 * lists that every member sees alike are left out of `rows`, and given in `packed` as text.
 */
export async function readRows(snapshot, orgId, position, packs) {
  const latest = await latestVersion(snapshot, orgId);
  const { version: since = 0, start = latest } = position ?? {};
  const ranges = new Map();
  for (const record of SYNCED) ranges.set(record, await rangeOf(snapshot, orgId, record, { since, start }));

  // The page ends at a version, so it never splits a change.
  let version = latest;
  for (const [{ table }, range] of latest - since > ROWS_PER_PAGE ? ranges : []) {
    version = Math.min(version, (await nthVersionAfter(snapshot, table, orgId, range, ROWS_PER_PAGE)) ?? latest);
  }

  const [rows, packed] = [{}, {}];
  for (const [{ list, table, isVisibleTo }, range] of ranges) {
    const [into, where] =
      packs && table.packedWhere && !isVisibleTo ? [packed, table.packedWhere] : [rows, table.where];
    into[list] = await rowsBetween(snapshot, where, orgId, { ...range, upTo: version });
  }
  return { version, start, latest, more: version < latest, rows, packed };
}

export function rowsVisibleTo(member, rows) {
  const visible = { ...rows };
  for (const { list, isVisibleTo } of SYNCED) {
    if (isVisibleTo && rows[list].length) visible[list] = rows[list].filter((row) => isVisibleTo(member, row));
  }
  return visible;
}
