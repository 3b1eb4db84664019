import { LISTS, RECORDS } from "#domain/records.js";
import { latestVersion, nthLatestVersion, nthOfEach, rowsBetween } from "../../database/queries/counter.js";
import { TABLE_OF_LIST } from "../../database/queries/records.js";

const ROWS_PER_PAGE = 1000;
/** A page runs on to the end of its last change, unless that takes a list past this. */
const MOST_ROWS = 2000;
const SYNCED = Object.values(RECORDS).map((record) => ({ ...record, table: TABLE_OF_LIST[record.list] }));

export const NO_ROWS = Object.fromEntries(LISTS.map((list) => [list, []]));

/** A first pull leaves out what was history at its `start`: all but the latest rows, or those already closed. */
async function rangeOf(snapshot, orgId, { table, keepsLatest, keepsOpenOnly }, { since, start }) {
  if (since >= start) return { since };
  const oldest = keepsLatest && (await nthLatestVersion(snapshot, table, orgId, start, keepsLatest));
  return { since: oldest ? Math.max(since, oldest - 1) : since, closedSince: keepsOpenOnly && start };
}

/** Resolves to the `ranges` of some whole changes up to a `version`. If the last is too large, it is left as the `rest`. */
async function planPage(snapshot, orgId, { since, start, latest }) {
  const unread = [];
  for (const record of SYNCED) unread.push([record.table, await rangeOf(snapshot, orgId, record, { since, start })]);
  const unreadUpTo = (upTo) => unread.map(([table, range]) => [table, { ...range, upTo }]);
  const firstToReach = async (n, upTo) =>
    Math.min(...(await nthOfEach(snapshot, orgId, unreadUpTo(upTo), "version", n)).filter(Boolean));

  const filledAt = await firstToReach(ROWS_PER_PAGE, latest);
  const version = Math.min(filledAt, latest);
  const isTooLarge = version === filledAt && version === (await firstToReach(MOST_ROWS + 1, version));
  const ranges = new Map(unreadUpTo(isTooLarge ? version - 1 : version));
  return { version, ranges, rest: isTooLarge ? { list: LISTS[0] } : undefined };
}

/** The same for the next part of a large change: of one list, in the order of its key. */
async function planPart(snapshot, orgId, { version, start, rest: { list, after } }) {
  const at = LISTS.indexOf(list);
  const { table } = SYNCED[at];
  const { since, closedSince } = await rangeOf(snapshot, orgId, SYNCED[at], { since: version - 1, start });
  const nextList = LISTS[at + 1] && { list: LISTS[at + 1] };
  if (since >= version) return { version, ranges: new Map(), rest: nextList };

  const keys = { column: table.key.at(-1), after };
  const range = { upTo: version, closedSince, keys };
  const [last] = await nthOfEach(snapshot, orgId, [[table, range]], keys.column, MOST_ROWS);
  if (last !== null) keys.upTo = last;
  return { version, ranges: new Map([[table, range]]), rest: last === null ? nextList : { list, after: last } };
}

/**
 * The next page of each record's rows after a position, which is null for a first pull. With `packs`, the
 * lists that every member sees alike are left out of `rows`, and given in `packed` as text.
 */
export async function readRows(snapshot, orgId, position, packs) {
  const latest = await latestVersion(snapshot, orgId);
  const { version: since = 0, start = latest } = position ?? {};
  const { version, ranges, rest } = await (position?.rest
    ? planPart(snapshot, orgId, position)
    : planPage(snapshot, orgId, { since, start, latest }));

  const [rows, packed] = [{}, {}];
  for (const { list, table, isVisibleTo } of SYNCED) {
    const range = ranges.get(table);
    const [into, where] =
      range && packs && table.packedWhere && !isVisibleTo ? [packed, table.packedWhere] : [rows, table.where];
    into[list] = range ? await rowsBetween(snapshot, where, orgId, range) : [];
  }
  return { version, start, rest, latest, more: !!rest || version < latest, rows, packed };
}

/** The rows that at least one of some members may see. */
export function rowsVisibleTo(members, rows) {
  const visible = { ...rows };
  for (const { list, isVisibleTo } of SYNCED) {
    const isVisible = (row) => members.some((member) => isVisibleTo(member, row));
    if (isVisibleTo && rows[list].length) visible[list] = rows[list].filter(isVisible);
  }
  return visible;
}
