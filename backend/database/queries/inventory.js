import { categoriesUnder, isLow } from "#domain/items.js";
import { updateStockCounts } from "./stockCounts.js";
import { time, whereEqual } from "../table.js";
import { items, lots, photos, serials } from "../tables.js";
import { firstVersionSince } from "./writeTimes.js";

/** Narrows a query of items by the filters of `GET /items`, except for its search. */
export function whereItemsMatch(selection, { updatedSince, category, section, low }) {
  const inTime = updatedSince
    ? selection.where("updatedAt", ">=", time.encode(updatedSince))
    : selection.where("deletedAt", "is", null);
  return whereEqual(inTime, {
    isLow: low ? 1 : undefined,
    category: category && categoriesUnder(category),
    sectionId: section,
  });
}

/** In order of id or, with `updatedSince`, of version. `after` is the `{id, version}` of the last row already read. */
export async function findItems(db, orgId, { after, limit, ...filter }) {
  const found = whereItemsMatch(items.select(db, orgId), filter).limit(limit);
  if (!filter.updatedSince)
    return items.all(found.$if(!!after, (rest) => rest.where("id", ">", after.id)).orderBy("id"));
  const first = await firstVersionSince(db, orgId, time.encode(filter.updatedSince));
  if (!first) return [];
  // One lower bound, so that a later page starts where the last one ended.
  return items.all(found.where("version", ">=", Math.max(first, (after?.version ?? 0) + 1)).orderBy("version"));
}

const STOCK_COLUMNS = ["version", "updatedAt", "quantity", "quantityOut", "quantityIssued", "quantityInLots"];
const OTHER_COLUMNS = items.columns.filter((column) => !STOCK_COLUMNS.includes(column));
const saveStock = items.updaterOf(STOCK_COLUMNS);

const onlyStockMoved = (before, after) =>
  !!before && OTHER_COLUMNS.every((column) => before[column] === after[column]) && isLow(before) === isLow(after);

/** Saves items and their running totals. `stored` maps an id to the item as it was. */
export async function saveItems(trx, orgId, stored, changed) {
  const [moved, edited] = [[], []];
  for (const item of changed) (onlyStockMoved(stored.get(item.id), item) ? moved : edited).push(item);
  await saveStock(trx, moved);
  await items.save(trx, edited);
  await updateStockCounts(trx, orgId, stored, edited);
}

/** In order of serial number. `after` is the comparable form of the last one already read. */
export const serialsOfItem = (db, orgId, itemId, { after = "", limit }) =>
  serials.where(db, orgId, "itemId = ? and comparableNumber > ? order by comparableNumber limit ?", [
    itemId,
    after,
    limit,
  ]);

export const lotsOfItem = (db, orgId, itemId) =>
  lots.where(db, orgId, "itemId = ? and isOpen = 1 order by place", [itemId]);

export const photosOfItem = (db, orgId, itemId) =>
  photos.where(db, orgId, "itemId = ? and transactionId is null and componentId is null and deletedAt is null", [
    itemId,
  ]);
