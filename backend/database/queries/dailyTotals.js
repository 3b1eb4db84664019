import { sql } from "kysely";
import { giveWay } from "../../giveWay.js";
import { latestVersion } from "./counter.js";
import { ledgerFilter } from "./ledgerFilter.js";
import { stretchesOf } from "./ledgerSearch.js";
import { issuesThatDoNotCount } from "./undone.js";
import { quantity } from "../table.js";

/**
 * Adds up the ledger for each day that `starts` begins; the last day has no end. With an `item`, it is the change in
 * its stock. Without, it is the number of issues that stand, in the sections given or in all.
 * Other requests run meanwhile.
 */
export async function dailyTotals(db, orgId, { starts, item, section, throughVersion = Infinity }) {
  const matching = await ledgerFilter(db, orgId, item ? { item } : { type: "issue", section });
  const version = Math.min(throughVersion, await latestVersion(db, orgId));
  const totals = [];
  for (const [day, from] of starts.entries()) {
    let total = 0;
    for await (const stretch of stretchesOf(db, orgId, { item, from, to: starts[day + 1] })) {
      const { part } = await matching(stretch)
        .where("version", "<=", version)
        .select((item ? sql`sum(delta)` : sql`count(*)`).as("part"))
        .executeTakeFirst();
      total += Number(part);
    }
    totals.push(total);
    await giveWay();
  }
  if (item) return totals.map(quantity.decode);
  for (const issue of await issuesThatDoNotCount(db, orgId, starts[0])) {
    const day = starts.findLastIndex((start) => Date.parse(start) <= Date.parse(issue.occurredAt));
    if (day >= 0 && issue.version <= version && (section?.includes(issue.sectionId) ?? true)) totals[day]--;
  }
  return totals;
}
