import { time, whereEqual } from "./table.js";
import { outcomes, transactions } from "./tables.js";

/** Newest first. `after` is the `{occurredAt, version, line}` of the last row already read. */
export function findTransactions(db, orgId, { from, to, type, section, user, item, after, limit }) {
  let found = transactions
    .select(db, orgId)
    .orderBy("occurredAt", "desc")
    .orderBy("version", "desc")
    .orderBy("line", "desc")
    .limit(limit);
  if (from) found = found.where("occurredAt", ">=", time.encode(from));
  if (to) found = found.where("occurredAt", "<", time.encode(to));
  found = whereEqual(found, { itemId: item, userId: user, type, sectionId: section });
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
