import { sql } from "kysely";
import { parseSearch } from "#domain/search.js";
import { comparable } from "#domain/text.js";
import { orUpdate } from "./engine.js";
import { time } from "./table.js";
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

export function findItems(db, orgId, { updatedSince, q, category, section, low, after, limit }) {
  let found = items.select(db, orgId).orderBy("id").limit(limit);
  found = updatedSince
    ? found.where("updatedAt", ">=", time.encode(updatedSince))
    : found.where("deletedAt", "is", null);
  if (after) found = found.where("id", ">", after);
  if (category) found = found.where("category", "=", category);
  if (section) found = found.where("sectionId", "=", section);
  if (low) found = found.where("minLevel", ">", 0).whereRef("quantity", "<=", "minLevel");
  if (q) found = found.where((eb) => matchesSearch(eb, orgId, q));
  return items.all(found);
}

export const serialsOfItem = (db, orgId, itemId) =>
  serials.where(db, orgId, "itemId = ? order by comparableNumber", [itemId]);

export const serialsNumbered = (db, orgId, itemId, numbers) =>
  serials.all(
    serials.select(db, orgId).where("itemId", "=", itemId).where("comparableNumber", "in", numbers.map(comparable)),
  );

export const photosOfItem = (db, orgId, itemId) =>
  photos.where(db, orgId, "itemId = ? and transactionId is null and deletedAt is null", [itemId]);

export const itemsOnLoan = (db, orgId) => items.where(db, orgId, "holdings != '[]'");
export const issuedSerials = (db, orgId) => serials.where(db, orgId, "status = 'issued'");
export const openReviews = (db, orgId) => reviews.where(db, orgId, "state = 'open'");

/** Live and low items by section and category, kept as running totals so that a summary reads no items. */
export const stockCounts = (db, orgId) =>
  db.selectFrom("stockCounts").select(["sectionId", "category", "items", "low"]).where("orgId", "=", orgId).execute();

export async function addToStockCounts(trx, orgId, differences) {
  for (const difference of differences) {
    const insert = trx.insertInto("stockCounts").values({ orgId, ...difference });
    const sums = { items: sql`items + ${difference.items}`, low: sql`low + ${difference.low}` };
    await orUpdate(trx, insert, ["orgId", "sectionId", "category"], sums).execute();
  }
}
