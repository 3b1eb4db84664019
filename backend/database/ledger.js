import { time, whereEqual } from "./table.js";
import { outcomes, transactions } from "./tables.js";

/** Newest first. `after` is the `{occurredAt, version}` of the last row already read. */
export function findTransactions(db, orgId, { from, to, type, section, user, item, after, limit }) {
  let found = transactions.select(db, orgId).orderBy("occurredAt", "desc").orderBy("version", "desc").limit(limit);
  if (from) found = found.where("occurredAt", ">=", time.encode(from));
  if (to) found = found.where("occurredAt", "<", time.encode(to));
  found = whereEqual(found, { itemId: item, userId: user, type, sectionId: section });
  if (after) {
    const occurredAt = time.encode(after.occurredAt);
    found = found
      .where("occurredAt", "<=", occurredAt)
      .where((eb) => eb.or([eb("occurredAt", "<", occurredAt), eb("version", "<", after.version)]));
  }
  return transactions.all(found);
}

export async function findTransaction(db, orgId, id) {
  const [outcome] = await outcomes.whereIn(db, orgId, "clientId", [id]);
  return outcome && (await transactions.whereIn(db, orgId, "version", [outcome.version]))[0];
}
