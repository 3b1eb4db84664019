import { sortedByKey } from "#domain/order.js";
import { USING_TYPES } from "#domain/orders.js";
import { defineTable, quantity, time, whereEqual } from "../table.js";
import { items, orders, serials } from "../tables.js";
import { asUsable, lowByExpiry } from "./usable.js";

/** Only the columns that a shortage needs. */
const itemLevels = defineTable(items.name, {
  plain: ["id", "sectionId", "niin", "fsc", "partNumber", "nomenclature", "category", "unitOfIssue"],
  coded: { quantity, quantityOut: quantity, quantityInLots: quantity, minLevel: quantity, stockTo: quantity },
});

/** The live items that meet a condition, in order of id. `section` is a list. */
function pageWhere(db, orgId, [condition, values = []], { section = [], after = "", limit }) {
  const inSections = section.length ? `and +sectionId in (${section.map(() => "?")})` : "";
  const page = `${condition} and id > ? and deletedAt is null ${inSections} order by id limit ?`;
  return itemLevels.where(db, orgId, page, [...values, after, ...section, limit]);
}

/** The items that are low in what can be used `today`, as `usableOn` makes them. In order of id. */
export async function findLowItems(db, orgId, { today, ...page }) {
  const low = await pageWhere(db, orgId, ["isLow = 1"], page);
  const byExpiry = await pageWhere(db, orgId, lowByExpiry(orgId, today), page);
  const found = byExpiry.length ? sortedByKey([...low, ...byExpiry], ({ id }) => id) : low;
  return asUsable(db, orgId, found.slice(0, page.limit), today);
}

const IS_SHORT_KIT = `id in (select id from kits where orgId = ?) and exists (
  select 1 from serials s where s.orgId = items.orgId and s.itemId = items.id and s.short is not null)`;

/** The kits of which any serial lacks a component, in order of id. */
export const findShortKits = (db, orgId, page) => pageWhere(db, orgId, [IS_SHORT_KIT, [orgId]], page);

export const shortSerialsOf = (db, orgId, itemId) =>
  serials.where(db, orgId, "itemId = ? and short is not null", [itemId]);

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
