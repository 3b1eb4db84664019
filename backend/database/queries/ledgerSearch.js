import { sql } from "kysely";
import { addToTotals, MAX_TOTALS } from "#domain/ledgerSearch.js";
import { giveWay } from "../../giveWay.js";
import { findTransactions } from "./ledger.js";
import { ledgerFilter } from "./ledgerFilter.js";
import { momentsToSearch } from "./ledgerIndex.js";
import { markUndone, undoneBy } from "./undone.js";
import { quantity, time } from "../table.js";

// The ledger is read in stretches of time, and other requests run between them.
const ROWS_PER_STRETCH = 10_000;
const FEW_MATCHES = 1000;
const IS_UNSERVICEABLE = sql`type = 'turn_in' and (coalesce(missingDelta, 0) > 0 or coalesce(serialStatus, '') = 'unserviceable')`;
const TYPE_IN_TOTALS = sql`case when ${IS_UNSERVICEABLE} then 'unserviceable' else type end`;
const OTHER_SECTION = sql`case when transferId is not null then toFrom end`;

/** Yields the filter once for each stretch, newest first, with its `from` and `to` narrowed. */
export async function* stretchesOf(db, orgId, filter) {
  const { job, equipment, item } = filter;
  const inTime = await ledgerFilter(db, orgId, job ? { job } : equipment ? { equipment } : { item });
  for (let { to } = filter; ; await giveWay()) {
    const inRange = inTime({ from: filter.from, to }).select("occurredAt");
    const edge = await inRange.orderBy("occurredAt", "desc").limit(1).offset(ROWS_PER_STRETCH).executeTakeFirst();
    const from = edge ? time.decode(edge.occurredAt) : filter.from;
    yield { ...filter, from, to };
    if (!edge) return;
    to = from;
  }
}

/** The same for a search. With the index, each stretch names its `moments`. */
async function* stretchesToSearch(db, orgId, filter) {
  const indexed = filter.q && !filter.job && !filter.equipment && (await momentsToSearch(db, orgId, filter));
  if (indexed) for await (const moments of indexed) yield { ...filter, moments };
  else yield* stretchesOf(db, orgId, filter);
}

async function findMatching(db, orgId, { limit, ...filter }) {
  if (!filter.q) return findTransactions(db, orgId, { ...filter, limit });
  const afterLast = filter.after && time.encode(filter.after.occurredAt) + 1;
  const to = afterLast && !(time.encode(filter.to) < afterLast) ? time.decode(afterLast) : filter.to;
  const rows = [];
  for await (const stretch of stretchesToSearch(db, orgId, { ...filter, to })) {
    rows.push(...(await findTransactions(db, orgId, { ...stretch, limit: limit - rows.length })));
    if (rows.length === limit) break;
  }
  return rows;
}

/** Like `findTransactions`, for a filter that may have a `q`. Each row says what was undone of it by a `version`. */
export const searchTransactions = async (db, orgId, filter, version) =>
  markUndone(db, orgId, await findMatching(db, orgId, filter), version);

/** Whether a filter has so few matches that they can be added up in one step. A search's are not known until read. */
async function hasFewMatches(db, orgId, filter) {
  if (filter.q) return false;
  const matching = await ledgerFilter(db, orgId, filter);
  return !(await matching().select("version").limit(1).offset(FEW_MATCHES).executeTakeFirst());
}

/** The totals of every matching transaction up to a `version`, or null when they meet too many items. */
export async function totalTransactions(db, orgId, filter, version) {
  const isQuick = await hasFewMatches(db, orgId, filter);
  let totals = [];
  for await (const stretch of isQuick ? [filter] : stretchesToSearch(db, orgId, filter)) {
    const matching = await ledgerFilter(db, orgId, stretch);
    const rows = await matching()
      .select(({ fn }) => ["itemId", "nomenclature", "unitOfIssue", fn.sum("quantity").as("thousandths")])
      .select(({ fn }) => [fn.max("transferId").as("transferId"), OTHER_SECTION.as("otherSection")])
      .select(TYPE_IN_TOTALS.as("shownType"))
      .select(({ fn }) => fn.sum(undoneBy(version)).as("undone"))
      .where("version", "<=", version)
      .where("undoes", "is", null)
      .groupBy(["nomenclature", "unitOfIssue", "shownType", "itemId", "otherSection"])
      .execute();
    totals = addToTotals(
      totals,
      rows.map((row) => ({
        itemId: row.itemId,
        nomenclature: row.nomenclature,
        unitOfIssue: row.unitOfIssue,
        transferId: row.transferId,
        type: row.shownType,
        toFrom: row.otherSection,
        quantity: quantity.decode(Number(row.thousandths)),
        undone: quantity.decode(Number(row.undone)),
      })),
    );
    if (totals.length > MAX_TOTALS) return null;
  }
  return totals;
}
