import { signedOut } from "#domain/holdings.js";
import { issuedSerials, itemsOnLoan } from "./inventory.js";
import { countOpenReviews, countUnreadableReviews } from "./reviews.js";
import { items } from "./tables.js";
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

async function openLoans(db, { orgId }) {
  const loans = signedOut(await itemsOnLoan(db, orgId), await issuedSerials(db, orgId));
  const lent = await items.whereIn(db, orgId, "id", new Set(loans.map(({ itemId }) => itemId)));
  const sectionIds = new Map(lent.map(({ id, sectionId }) => [id, sectionId]));
  return loans.map(({ itemId }) => ({ sectionId: sectionIds.get(itemId), figure: 1 }));
}

/**
 * The figures of `GET /summary`. Each is `(db, member, now)`, and gives `{sectionId, figure}` for the sections that
 * have any. None reads more rows than it counts. `FIGURES` in the app has the list that each must equal.
 */
export const FIGURES = {
  openReviews: countOpenReviews,
  unreadableReviews: countUnreadableReviews,
  countsAsked: ofItems("needsRecount = 1"),
  outOfStock: ofItems("quantity = 0 and (category not in ('tool', 'serialized') or minLevel > 0)"),
  lowStock: runningTotal("low"),
  signedOut: openLoans,
  items: runningTotal("items"),
};
