import { isLow } from "#domain/items.js";
import { searchCondition } from "./itemSearch.js";
import { updateStockCounts } from "./stockCounts.js";
import { time, whereEqual } from "./table.js";
import { items, photos, reviews, serials } from "./tables.js";
import { firstVersionSince } from "./writeTimes.js";

/** In order of id or, with `updatedSince`, of version. `after` is the `{id, version}` of the last row already read. */
export async function findItems(db, orgId, { updatedSince, q, category, section, low, after, limit }) {
  const order = updatedSince ? "version" : "id";
  let found = items.select(db, orgId);
  if (updatedSince) {
    const first = await firstVersionSince(db, orgId, updatedSince);
    if (!first) return [];
    // One lower bound, so that a later page starts where the last one ended.
    const from = Math.max(first, (after?.version ?? 0) + 1);
    found = found.where("version", ">=", from).where("updatedAt", ">=", time.encode(updatedSince));
  } else {
    found = found.where("deletedAt", "is", null).$if(!!after, (rest) => rest.where("id", ">", after.id));
  }
  found = whereEqual(found, { isLow: low ? 1 : undefined, category, sectionId: section });
  if (q) found = found.where(await searchCondition(db, orgId, q));
  return items.all(found.orderBy(order).limit(limit));
}

const STOCK_COLUMNS = [
  "version",
  "updatedAt",
  "quantity",
  "hasHistory",
  "countedAt",
  "needsRecount",
  "serialsOut",
  "holdings",
];
const OTHER_COLUMNS = items.columns.filter((column) => !STOCK_COLUMNS.includes(column));
const saveStock = items.updaterOf(STOCK_COLUMNS);

const onlyStockMoved = (before, after) =>
  !!before &&
  OTHER_COLUMNS.every((column) => before[column] === after[column]) &&
  isLow(before) === isLow(after) &&
  !before.holdings.length === !after.holdings.length;

/** Saves items and their running totals. `stored` maps an id to the item as it was. */
export async function saveItems(trx, orgId, stored, changed) {
  const [moved, edited] = [[], []];
  for (const item of changed) (onlyStockMoved(stored.get(item.id), item) ? moved : edited).push(item);
  await saveStock(trx, moved);
  await items.save(trx, edited);
  await updateStockCounts(trx, orgId, stored, edited);
}

export const serialsOfItem = (db, orgId, itemId) =>
  serials.where(db, orgId, "itemId = ? order by comparableNumber", [itemId]);

export const photosOfItem = (db, orgId, itemId) =>
  photos.where(db, orgId, "itemId = ? and transactionId is null and deletedAt is null", [itemId]);

export const itemsOnLoan = (db, orgId) => items.where(db, orgId, "isOnLoan = 1");
export const issuedSerials = (db, orgId) => serials.where(db, orgId, "status = 'issued'");
export const openReviews = (db, orgId) => reviews.where(db, orgId, "state = 'open'");
