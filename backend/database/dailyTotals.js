import { query, quantity, time } from "./table.js";

const marks = (values) => values.map(() => "?").join();

/**
 * Adds up the ledger for each day that `starts` begins; the last day has no end. With an `item`, it is the change in
 * its stock. Without, it is the number of issues, in the sections given or in all.
 */
export async function dailyTotals(db, orgId, { starts, item, section, throughVersion = Number.MAX_SAFE_INTEGER }) {
  const [total, condition, values] = item
    ? ["sum(delta)", "itemId = ?", [item]]
    : ["count(*)", `type = 'issue'${section ? ` and +sectionId in (${marks(section)})` : ""}`, section ?? []];
  const ofOneDay = `(select ${total} from transactions
    where orgId = ? and ${condition} and occurredAt >= ? and occurredAt < ? and +version <= ?)`;
  const edges = [...starts.map(time.encode), Number.MAX_SAFE_INTEGER];
  const [row] = await query(
    db,
    `select ${starts.map((_, day) => `${ofOneDay} as day${day}`)}`,
    starts.flatMap((_, day) => [orgId, ...values, edges[day], edges[day + 1], throughVersion]),
  );
  const totals = starts.map((_, day) => Number(row[`day${day}`]));
  return item ? totals.map(quantity.decode) : totals;
}
