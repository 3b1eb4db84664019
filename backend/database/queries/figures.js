import { countedOver } from "#domain/changes/recount.js";
import { GONE_STATUSES, lastDayDueSoon } from "#domain/dueDates.js";
import { openRequests } from "./requests.js";
import { countOpenReviews, countUnreadableReviews } from "./reviews.js";
import { lowByExpiry, USABLE } from "./usable.js";
import { query } from "../table.js";
import { items } from "../tables.js";

/** Counts an organization's rows that meet a condition, by section. */
const counting = (db, orgId, table, condition, values = []) =>
  query(db, `select sectionId, count(*) as figure from ${table} where orgId = ? and ${condition} group by sectionId`, [
    orgId,
    ...values,
  ]);

const runningTotal =
  (column) =>
  (db, { orgId }) =>
    query(db, `select sectionId, sum(${column}) as figure from stockCounts where orgId = ? group by sectionId`, [
      orgId,
    ]);

const ofItems =
  (condition) =>
  (db, { orgId }) =>
    counting(db, orgId, "items", `${condition} and deletedAt is null`);

/** Counts the open loans or incidents that meet a condition, by their item's section. */
const ofOpen =
  (table, condition = "true", valuesAt = () => []) =>
  (db, { orgId }, now) =>
    query(
      db,
      `select i.sectionId, count(*) as figure from ${table} r join items i on i.orgId = r.orgId and i.id = r.itemId
      where r.orgId = ? and r.isOpen = 1 and ${condition} group by i.sectionId`,
      [orgId, ...valuesAt(now)],
    );

/** What is lost or broken, came back unrecorded, or was counted over. An item with either of the last asks for a count. */
async function toExplain(db, member) {
  const { orgId } = member;
  const unrecordedSql = `select i.sectionId, count(*) as figure from items i
    join unrecordedReturns r on r.orgId = i.orgId and r.itemId = i.id and r.isOpen = 1 and r.quantity > 0
    where i.orgId = ? and i.needsRecount = 1 and i.deletedAt is null group by +i.sectionId`;
  const inDoubt = await items.where(
    db,
    orgId,
    "needsRecount = 1 and deletedAt is null and +category in ('tool', 'serialized')",
  );
  return [
    ...(await ofOpen("incidents")(db, member)),
    ...(await query(db, unrecordedSql, [orgId])),
    ...inDoubt.map((item) => ({ sectionId: item.sectionId, figure: countedOver(item).length })),
  ];
}

async function dueSoon(db, { orgId }, _, today) {
  const last = lastDayDueSoon(today);
  // Grouping by the column itself would draw SQLite to the index of sections.
  const itemsSql = `select sectionId, count(*) as figure from items
    where orgId = ? and dueOn <= ? and deletedAt is null group by +sectionId`;
  const serialsSql = `select i.sectionId, count(*) as figure from serials s
    join items i on i.orgId = s.orgId and i.id = s.itemId
    where s.orgId = ? and s.dueOn <= ? and s.status not in (${GONE_STATUSES.map(() => "?")}) and i.deletedAt is null
    group by i.sectionId`;
  const lotsSql = `select i.sectionId, count(*) as figure from lots l
    join items i on i.orgId = l.orgId and i.id = l.itemId
    where l.orgId = ? and l.isOpen = 1 and l.dueOn <= ? group by i.sectionId`;
  return [
    ...(await query(db, itemsSql, [orgId, last])),
    ...(await query(db, lotsSql, [orgId, last])),
    ...(await query(db, serialsSql, [orgId, last, ...GONE_STATUSES])),
  ];
}

const waitingRequests = async (db, { orgId }) =>
  (await openRequests(db, orgId)).map(({ sectionId, state }) => ({ sectionId, figure: Number(state === "waiting") }));

/** Where `suggestedOrder` is above zero. It takes the day. */
const HAS_SUGGESTION = `coalesce(nullif(stockTo, 0), 2 * minLevel) > ${USABLE} + quantityOut + (
  select coalesce(sum(o.quantity - o.received), 0) from orders o
  where o.orgId = items.orgId and o.itemId = items.id and o.isOpen = 1)`;

async function toOrder(db, { orgId }, _, today) {
  const among = (condition, values = []) =>
    counting(db, orgId, "items", `${condition} and deletedAt is null and ${HAS_SUGGESTION}`, [...values, today]);
  return [...(await among("isLow = 1")), ...(await among(...lowByExpiry(orgId, today)))];
}

/**
 * The figures of `GET /summary`. Each is `(db, member, now, today)`, and gives `{sectionId, figure}` for the sections that
 * have any. None reads more rows than it counts. `FIGURES` in the app has the list that each must equal.
 */
export const FIGURES = {
  overdueLoans: ofOpen("loans", "r.dueAt < ?", (now) => [now]),
  incidents: ofOpen("incidents"),
  toExplain,
  openReviews: countOpenReviews,
  unreadableReviews: countUnreadableReviews,
  countsAsked: ofItems("needsRecount = 1"),
  countsToPost: (db, { orgId }) => counting(db, orgId, "counts", "isOpen = 1 and unpostedCount > 0"),
  dueSoon,
  outOfStock: ofItems("quantity = 0 and (category not in ('tool', 'serialized') or minLevel > 0)"),
  lowStock: runningTotal("low"),
  toOrder,
  requests: waitingRequests,
  signedOut: ofOpen("loans"),
  items: runningTotal("items"),
};
