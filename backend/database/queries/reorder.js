import { USING_TYPES } from "#domain/orders.js";
import { quantity, time, whereEqual } from "../table.js";
import { items, orders } from "../tables.js";

/** In order of id. */
export function findLowItems(db, orgId, { section, after, limit }) {
  const live = items.select(db, orgId).where("deletedAt", "is", null);
  const found = whereEqual(after ? live.where("id", ">", after) : live, { isLow: 1, sectionId: section });
  return items.all(found.orderBy("id").limit(limit));
}

/** The open orders of each of some items, as a Map. */
export async function openOrdersOf(db, orgId, itemIds) {
  const byItem = new Map(itemIds.map((id) => [id, []]));
  if (!itemIds.length) return byItem;
  const condition = `isOpen = 1 and itemId in (${itemIds.map(() => "?")})`;
  for (const order of await orders.where(db, orgId, condition, itemIds)) byItem.get(order.itemId).push(order);
  return byItem;
}

/** For each of some items, what was issued since a time less what came back, as a Map. */
export async function usedSince(db, orgId, itemIds, since) {
  if (!itemIds.length) return new Map();
  const movements = db
    .selectFrom("transactions")
    .select(["itemId", db.fn.sum("delta").as("moved")])
    .where("orgId", "=", orgId)
    .where("occurredAt", ">=", time.encode(since));
  const rows = await whereEqual(movements, { itemId: itemIds, type: USING_TYPES }).groupBy("itemId").execute();
  return new Map(rows.map(({ itemId, moved }) => [itemId, Math.max(0, -quantity.decode(Number(moved)))]));
}
