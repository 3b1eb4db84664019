import { ledgerFilter } from "./ledgerFilter.js";
import { time } from "../table.js";
import { outcomes, transactions } from "../tables.js";

const newestFirst = (one, other) =>
  Date.parse(other.occurredAt) - Date.parse(one.occurredAt) || other.version - one.version || other.line - one.line;

/** One look-up for each key would take several times as long. Few changes have many lines, so little is read in vain. */
async function linesWithKeys(db, orgId, keys) {
  if (!keys.length) return [];
  const [versions, lines] = ["version", "line"].map((column) => [...new Set(keys.map((key) => key[column]))]);
  const condition = `version in (${versions.map(() => "?")}) and line in (${lines.map(() => "?")})`;
  const keyOf = ({ version, line }) => `${version}.${line}`;
  const wanted = new Set(keys.map(keyOf));
  return (await transactions.where(db, orgId, condition, [...versions, ...lines])).filter((row) =>
    wanted.has(keyOf(row)),
  );
}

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
  return (await linesWithKeys(db, orgId, await found.execute())).sort(newestFirst);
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
