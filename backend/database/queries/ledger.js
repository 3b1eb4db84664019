import { ledgerFilter } from "./ledgerFilter.js";
import { time } from "../table.js";
import { outcomes, transactions } from "../tables.js";

const newestFirst = (one, other) =>
  Date.parse(other.occurredAt) - Date.parse(one.occurredAt) || other.version - one.version || other.line - one.line;

/** Newest first. `after` is the `{occurredAt, version, line}` of the last row already read. */
export async function findTransactions(db, orgId, { after, limit, ...filter }) {
  const matching = await ledgerFilter(db, orgId, filter);
  // Only keys are merged and sorted, and the index has those.
  let found = matching()
    .select(["version", "line"])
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
  const keys = (await found.execute()).map(({ version, line }) => [version, line]);
  return (await transactions.whereAny(db, orgId, ["version", "line"], keys)).sort(newestFirst);
}

/** The ledger has no index on ids. A change's own transaction has the change's id, so its outcome leads to it. */
export async function transactionsWithIds(db, orgId, ids) {
  const found = await outcomes.whereIn(db, orgId, "clientId", ids);
  return transactions.whereAny(
    db,
    orgId,
    ["version", "id"],
    found.map(({ version, clientId }) => [version, clientId]),
  );
}

export const findTransaction = async (db, orgId, id) => (await transactionsWithIds(db, orgId, [id]))[0];
