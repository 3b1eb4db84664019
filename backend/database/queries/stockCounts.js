import { sql } from "kysely";
import { isLow } from "#domain/items.js";
import { orUpdate } from "../engine.js";

/** Live and low items by section and category, kept as running totals so that a summary reads no items. */
export const stockCounts = (db, orgId) =>
  db.selectFrom("stockCounts").select(["sectionId", "category", "items", "low"]).where("orgId", "=", orgId).execute();

function stockCountDifferences(before, after) {
  const differences = new Map();
  function count(item, sign) {
    if (!item || item.deletedAt) return;
    const { sectionId, category } = item;
    const difference = differences.get(sectionId + category) ?? { sectionId, category, items: 0, low: 0 };
    difference.items += sign;
    if (isLow(item)) difference.low += sign;
    differences.set(sectionId + category, difference);
  }
  for (const item of after) {
    count(before.get(item.id), -1);
    count(item, 1);
  }
  return [...differences.values()].filter((difference) => difference.items || difference.low);
}

export async function updateStockCounts(trx, orgId, before, after) {
  for (const difference of stockCountDifferences(before, after)) {
    const insert = trx.insertInto("stockCounts").values({ orgId, ...difference });
    const sums = { items: sql`items + ${difference.items}`, low: sql`low + ${difference.low}` };
    await orUpdate(trx, insert, ["orgId", "sectionId", "category"], sums).execute();
    // An empty total has no row, so the table is the same however the changes were grouped into commits.
    if (difference.items < 0)
      await trx.deleteFrom("stockCounts").where("orgId", "=", orgId).where("items", "=", 0).execute();
  }
}
