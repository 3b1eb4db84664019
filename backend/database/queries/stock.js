import { sql } from "kysely";
import { quantity, queryValues, time } from "../table.js";
import { edits, items, outcomes, transactions } from "../tables.js";
import { ledgerFilter } from "./ledgerFilter.js";
import { asUsable, USABLE } from "./usable.js";
import { firstVersionAfter } from "./writeTimes.js";

/** What `excessOf` gives, where that is above zero. It takes the day. */
const EXCESS = `${USABLE} - coalesce(nullif(stockTo, 0), nullif(2 * minLevel, 0))`;
const IN_EXCESS = `id > ? and deletedAt is null and ${EXCESS} > 0`;

/** As `usableOn` makes them, in order of id. */
export async function findItemsInExcess(db, orgId, { section, today, after = "", limit }) {
  const condition = `${IN_EXCESS} ${section ? "and +sectionId = ?" : ""} order by id limit ?`;
  const found = await items.where(db, orgId, condition, [after, today, ...(section ? [section] : []), limit]);
  return asUsable(db, orgId, found, today);
}

/**
 * Those with a stock number in some sections, each as the JSON text of its list in `levelsOf`. The database writes
 * that much faster than it gives rows.
 */
export async function excessAsJsonAfter(db, orgId, sectionIds, { today, after, limit }) {
  const section = `case sectionId ${sectionIds.map((_, number) => `when ? then ${number}`).join(" ")} end`;
  const values = `id, niin, ${section}, unitOfIssue, category, (${EXCESS}) / ${quantity.encode(1)}.0`;
  const text = `select cast(json_array(${values}) as char) from items
    where orgId = ? and ${IN_EXCESS} and niin is not null and +sectionId in (${sectionIds.map(() => "?")})
    order by id limit ?`;
  const rows = await queryValues(db, text, [...sectionIds, today, orgId, after, today, ...sectionIds, limit]);
  return rows.map(([json]) => json);
}

/** With the deleted ones, in order of id. */
export const everyItemAfter = (db, orgId, after, limit) =>
  items.where(db, orgId, "id > ? order by id limit ?", [after, limit]);

/** In the order in which the server took them. */
export const editsOfItems = async (db, orgId, itemIds) =>
  (await edits.whereIn(db, orgId, "itemId", itemIds)).sort((a, b) => a.version - b.version);

// The index holds `type` and `delta`, so a consumable's issues, which are most of the ledger, are never looked up.
const CONSUMABLE_SUMS = {
  delta: sql`sum(delta)`,
  missingDelta: sql`sum(case when type != 'issue' then missingDelta end)`,
};
const TOOL_SUMS = {
  delta: sql`sum(delta)`,
  outDelta: sql`sum(outDelta)`,
  missingDelta: sql`sum(missingDelta)`,
  unmarked: sql`sum(case when outDelta is null and type in ('issue', 'turn_in') then delta end)`,
};

const summing = (sums) => async (db, orgId, itemIds, at) => {
  if (!itemIds.length) return [];
  const matching = await ledgerFilter(db, orgId, { item: itemIds });
  const rows = await matching()
    .where("occurredAt", ">", time.encode(at))
    .select(["itemId", ...Object.entries(sums).map(([name, sum]) => sum.as(name))])
    .groupBy("itemId")
    .execute();
  const decoded = (row) => Object.keys(sums).map((name) => [name, quantity.decode(Number(row[name]))]);
  return rows.map((row) => [row.itemId, Object.fromEntries(decoded(row))]);
};

/** These give `[itemId, sums]` for each item that has moved after a time. */
export const consumablesMovedAfter = summing(CONSUMABLE_SUMS);
export const toolsMovedAfter = summing(TOOL_SUMS);

/** The ids of those items that have a transaction up to a time, as a Set. */
export async function itemsWithLinesBy(db, orgId, itemIds, at) {
  const lists = itemIds.map((id) => [id, at]);
  const lines = await transactions.whereAny(db, orgId, ["itemId"], lists, {
    bounds: [["occurredAt", "<="]],
    mostEach: 1,
  });
  return new Set(lines.map(({ itemId }) => itemId));
}

/** A Map from an item's id to whether the server had added it by a time, for those with the id of the change that did. */
export async function wereItemsAddedBy(db, orgId, itemIds, at) {
  const added = await outcomes.whereIn(db, orgId, "clientId", itemIds);
  const tooLate = added.length ? await firstVersionAfter(db, orgId, Date.parse(at)) : 0;
  return new Map(added.map(({ clientId, version }) => [clientId, version < tooLate]));
}
