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

/** The next page of each record's rows after a position, which is null for a first pull. */
export async function readRows(snapshot, orgId, position) {
  const latest = await latestVersion(snapshot, orgId);
  const { version: since = 0, start = latest } = position ?? {};
  const ranges = new Map();
  for (const record of SYNCED) ranges.set(record, await rangeOf(snapshot, orgId, record, { since, start }));

  // The page ends at a version, so it never splits a change.
  let version = latest;
  for (const [{ table }, range] of latest - since > ROWS_PER_PAGE ? ranges : []) {
    version = Math.min(version, (await nthVersionAfter(snapshot, table, orgId, range, ROWS_PER_PAGE)) ?? latest);
  }

  const rows = {};
  for (const [{ list, table }, range] of ranges) {
    rows[list] = await rowsBetween(snapshot, table, orgId, { ...range, upTo: version });
  }
  return { version, start, latest, more: version < latest, rows };
}

export function rowsVisibleTo(member, rows) {
  const visible = { ...rows };
  for (const { list, isVisibleTo } of SYNCED) {
    if (isVisibleTo && rows[list].length) visible[list] = rows[list].filter((row) => isVisibleTo(member, row));
  }
  return visible;
}
