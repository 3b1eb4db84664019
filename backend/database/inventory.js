import { sql } from "kysely";
import { isLow } from "#domain/items.js";
import { parseSearch } from "#domain/search.js";
import { comparable } from "#domain/text.js";
import { isSqlite } from "./engine.js";
import { query, time, whereEqual } from "./table.js";
import { updateStockCounts } from "./stockCounts.js";
import { items, photos, reviews, serials } from "./tables.js";

const contains = (column, term) => sql`instr(${sql.ref(column)}, ${term}) > 0`;

function matchesSearch(eb, orgId, searched) {
  const { terms, niin } = parseSearch(searched);
  const inASerial = (term) =>
    eb.exists(
      eb
        .selectFrom("serials")
        .select("serials.itemId")
        .where("serials.orgId", "=", orgId)
        .whereRef("serials.itemId", "=", "items.id")
        .where(contains("serials.searchText", term)),
    );
  const hasTerm = (term) =>
    eb.or([contains("items.searchText", term), eb.and([eb("category", "=", "serialized"), inASerial(term)])]);
  return eb.or([eb.and(terms.map(hasTerm)), ...(niin ? [eb("niin", "=", niin)] : [])]);
}

const minuteOf = (isoTime) => Math.floor(time.encode(isoTime) / 60_000);

/**
 * Notes the first version that an organization wrote in each minute. That turns a time into a version, however the
 * clock has jumped, and spares every write an index on `updatedAt`.
 */
export const noteMinute = (trx, orgId, now, firstVersion) =>
  query(trx, `insert ${isSqlite(trx) ? "or ignore" : "ignore"} into minutes values (?, ?, ?)`, [
    orgId,
    minuteOf(now),
    firstVersion,
  ]);

function changedSince(db, orgId, updatedSince) {
  const firstVersion = db
    .selectFrom("minutes")
    .select((eb) => eb.fn.min("firstVersion").as("version"))
    .where("orgId", "=", orgId)
    .where("minute", ">=", minuteOf(updatedSince));
  return items
    .select(db, orgId)
    .where("version", ">=", firstVersion)
    .where("updatedAt", ">=", time.encode(updatedSince));
}

/** In order of id or, with `updatedSince`, of version. `after` is the `{id, version}` of the last row already read. */
export function findItems(db, orgId, { updatedSince, q, category, section, low, after, limit }) {
  const order = updatedSince ? "version" : "id";
  let found = updatedSince
    ? changedSince(db, orgId, updatedSince)
    : items.select(db, orgId).where("deletedAt", "is", null);
  found = whereEqual(found, { isLow: low ? 1 : undefined, category, sectionId: section });
  if (after) found = found.where(order, ">", after[order]);
  if (q) found = found.where((eb) => matchesSearch(eb, orgId, q));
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

export const serialsNumbered = (db, orgId, itemId, numbers) =>
  serials.all(
    serials.select(db, orgId).where("itemId", "=", itemId).where("comparableNumber", "in", numbers.map(comparable)),
  );

export const photosOfItem = (db, orgId, itemId) =>
  photos.where(db, orgId, "itemId = ? and transactionId is null and deletedAt is null", [itemId]);

export const itemsOnLoan = (db, orgId) => items.where(db, orgId, "isOnLoan = 1");
export const issuedSerials = (db, orgId) => serials.where(db, orgId, "status = 'issued'");
export const openReviews = (db, orgId) => reviews.where(db, orgId, "state = 'open'");
