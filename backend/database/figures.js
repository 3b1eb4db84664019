import { countOpenReviews, countUnreadableReviews } from "./reviews.js";
import { query } from "./table.js";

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

/**
 * The figures of `GET /summary`. Each is `(db, member, now)`, and gives `{sectionId, figure}` for the sections that
 * have any. None reads more rows than it counts. `FIGURES` in the app has the list that each must equal.
 */
export const FIGURES = {
  overdueLoans: ofOpen("loans", "r.dueAt < ?", (now) => [now]),
  incidents: ofOpen("incidents"),
  openReviews: countOpenReviews,
  unreadableReviews: countUnreadableReviews,
  countsAsked: ofItems("needsRecount = 1"),
  outOfStock: ofItems("quantity = 0 and (category not in ('tool', 'serialized') or minLevel > 0)"),
  lowStock: runningTotal("low"),
  signedOut: ofOpen("loans"),
  items: runningTotal("items"),
};
