import { ledgerTermsOf } from "#domain/ledgerSearch.js";
import { holdsOneOf } from "./holdsOneOf.js";
import { time, whereEqual } from "./table.js";
import { outcomes, transactions } from "./tables.js";

/** Narrows a query of transactions by the filters of `GET /transactions`. */
export function whereTransactionsMatch(selection, { from, to, type, section, user, item, q = "" }) {
  let found = selection;
  if (from) found = found.where("occurredAt", ">=", time.encode(from));
  if (to) found = found.where("occurredAt", "<", time.encode(to));
  for (const spellings of ledgerTermsOf(q)) found = found.where(holdsOneOf("searchText", spellings));
  return whereEqual(found, { itemId: item, userId: user, type, sectionId: section });
}

/** Newest first. `after` is the `{occurredAt, version, line}` of the last row already read. */
export function findTransactions(db, orgId, { after, limit, ...filter }) {
  let found = whereTransactionsMatch(transactions.select(db, orgId), filter)
    .orderBy("occurredAt", "desc")
    .orderBy("version", "desc")
    .orderBy("line", "desc")
    .limit(limit);
  if (after) {
    const occurredAt = time.encode(after.occurredAt);
    found = found
      .where("occurredAt", "<=", occurredAt)
      .where((eb) =>
        eb.or([
          eb("occurredAt", "<", occurredAt),
          eb(eb.refTuple("version", "line"), "<", eb.tuple(after.version, after.line)),
        ]),
      );
  }
  return transactions.all(found);
}

/** The ledger has no index on ids. A change's first transaction has the change's id, so its outcome leads to it. */
export async function transactionsWithIds(db, orgId, ids) {
  const found = await outcomes.whereIn(db, orgId, "clientId", ids);
  return transactions.whereAny(
    db,
    orgId,
    ["version", "line"],
    found.map(({ version }) => [version, 0]),
  );
}

export const findTransaction = async (db, orgId, id) => (await transactionsWithIds(db, orgId, [id]))[0];
