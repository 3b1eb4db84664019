import { LISTS, RECORDS } from "#domain/records.js";
import { latestVersion, nthLatestVersion, nthVersionAfter, rowsBetween } from "../../database/counter.js";
import { TABLE_OF_LIST } from "../../database/records.js";

const ROWS_PER_PAGE = 1000;
const SYNCED = Object.values(RECORDS).map((record) => ({ ...record, table: TABLE_OF_LIST[record.list] }));

export const NO_ROWS = Object.fromEntries(LISTS.map((list) => [list, []]));

/** The version up to which a first pull leaves out history: old transactions, and rows that were already closed. */
async function floorOfFirstPull(snapshot, orgId) {
  const { list, keepsLatest } = RECORDS.transaction;
  return (await nthLatestVersion(snapshot, TABLE_OF_LIST[list], orgId, keepsLatest + 1)) ?? 0;
}

/** The next page of each record's rows after a position, which is null for a first pull. */
export async function readRows(snapshot, member, position) {
  const { orgId } = member;
  const latest = await latestVersion(snapshot, orgId);
  const since = position?.version ?? 0;
  const floor = position?.floor ?? (await floorOfFirstPull(snapshot, orgId));
  const rangeOf = ({ keepsLatest, keepsOpenOnly }) => ({
    since: keepsLatest ? Math.max(since, floor) : since,
    closedSince: keepsOpenOnly && floor > since ? floor : undefined,
  });

  // The page ends at a version, so it never splits a change.
  let version = latest;
  for (const record of latest - since > ROWS_PER_PAGE ? SYNCED : []) {
    const end = await nthVersionAfter(snapshot, record.table, orgId, rangeOf(record), ROWS_PER_PAGE);
    version = Math.min(version, end ?? latest);
  }

  const rows = {};
  for (const record of SYNCED) {
    const found = await rowsBetween(snapshot, record.table, orgId, { ...rangeOf(record), upTo: version });
    rows[record.list] = record.isVisibleTo ? found.filter((row) => record.isVisibleTo(member, row)) : found;
  }
  return { version, floor, more: version < latest, rows };
}
