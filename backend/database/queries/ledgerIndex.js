/**
 * SQLite's index of the ledger's search. It gives the moments at which a search may have matches, so it is read in the
 * order of the log. It is written apart from the ledger, in slices, and costs an issue nothing.
 */
import { giveWay } from "../../giveWay.js";
import { inTransaction } from "../connection.js";
import { nthVersionAfter } from "./counter.js";
import { isSqlite } from "../engine.js";
import { cluesToStore, queriesFor, startOfPeriod } from "./ledgerClues.js";
import { ledgerFilter } from "./ledgerFilter.js";
import { query, time } from "../table.js";
import { transactions } from "../tables.js";

const LINES_PER_SLICE = 250;
// More than this beyond the index is not read in one step.
const MAX_UNINDEXED_LINES = 10_000;
// A page needs few, and totals need them all.
const [FIRST_MOMENTS, MOST_MOMENTS] = [200, 2000];

const reachOf = async (db, orgId) =>
  (await query(db, "select version from searchIndexReach where orgId = ?", [orgId]))[0]?.version ?? 0;

const BEHIND_SQL = `select o.id from organizations o left join searchIndexReach r on r.orgId = o.id
  where o.version >= coalesce(r.version, 0) + ${LINES_PER_SLICE}`;

/** The ids of the organizations that may have a slice to index. */
export const organizationsToIndex = async (db) =>
  (isSqlite(db) ? await query(db, BEHIND_SQL, []) : []).map(({ id }) => id);

const SLICE_SQL = `select +occurredAt as moment, group_concat(searchText, ' ') as text,
    group_concat(concat_ws(',', itemId, userId, sectionId, type)) as "values"
  from transactions where orgId = ? and version > ? and version <= ? group by moment order by moment desc`;
// Its rowid is a moment negated, because it reads fastest upwards and the log runs backwards.
// A moment that is already there gains the new clues, since the table keeps no content to replace.
const ADD_SQL = `insert into searchIndexOfLedger (rowid, clues) select value ->> 0, value ->> 1 from json_each(?)`;

/** Adds an organization's next lines to the index. Resolves to false if they do not yet fill a slice. */
export const indexNextSlice = (db, orgId) =>
  inTransaction(db, async (trx) => {
    const since = await reachOf(trx, orgId);
    const upTo = await nthVersionAfter(trx, transactions, orgId, { since }, LINES_PER_SLICE);
    if (!upTo) return false;
    const slice = await query(trx, SLICE_SQL, [orgId, since, upTo]);
    const entries = slice.map((lines) => [-lines.moment, cluesToStore(orgId, lines)]);
    await query(trx, ADD_SQL, [JSON.stringify(entries)]);
    await query(trx, "replace into searchIndexReach values (?, ?)", [orgId, upTo]);
    return true;
  });

// The driver binds a number as a float, by which the index would not narrow its search.
const MOMENTS_SQL = `select -rowid as moment from searchIndexOfLedger
  where searchIndexOfLedger match ? and rowid between -cast(? as integer) and -cast(? as integer)
  order by rowid limit ?`;
const LATEST_SQL = "select max(occurredAt) as latest from transactions where orgId = ? and occurredAt between ? and ?";

async function* readMoments(db, orgId, { queryAt, unindexed, from, to }) {
  const first = from ? time.encode(from) : Number.MIN_SAFE_INTEGER;
  let last = to ? time.encode(to) - 1 : Number.MAX_SAFE_INTEGER;
  for (let limit = FIRST_MOMENTS; ; await giveWay()) {
    const [{ latest }] = await query(db, LATEST_SQL, [orgId, first, last]);
    if (latest === null) return;
    const start = Math.max(first, startOfPeriod(latest));
    const indexed = (await query(db, MOMENTS_SQL, [queryAt(latest), latest, start, limit])).map(({ moment }) => moment);
    const found = new Set([...indexed, ...unindexed.filter((moment) => moment >= start && moment <= latest)]);
    const moments = [...found].sort((one, other) => other - one).slice(0, limit);
    if (moments.length) yield moments;
    const isFull = moments.length === limit;
    last = (isFull ? moments.at(-1) : start) - 1;
    if (isFull) limit = MOST_MOMENTS;
  }
}

/**
 * Resolves to an iterator of the moments at which a filter with a `q` may have matches: lists of milliseconds, newest
 * first. Other requests run between them. Resolves to null where the index cannot help.
 */
export async function momentsToSearch(db, orgId, filter) {
  const queryAt = isSqlite(db) && queriesFor(orgId, filter);
  const since = queryAt && (await reachOf(db, orgId));
  if (!since || (await nthVersionAfter(db, transactions, orgId, { since }, MAX_UNINDEXED_LINES))) return null;
  const matching = await ledgerFilter(db, orgId, { ...filter, since });
  const unindexed = (await matching().select("occurredAt").execute()).map(({ occurredAt }) => occurredAt);
  return readMoments(db, orgId, { ...filter, queryAt, unindexed });
}
