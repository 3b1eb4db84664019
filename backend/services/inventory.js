import { found } from "#domain/errors.js";
import { signedOut } from "#domain/holdings.js";
import { CATEGORIES } from "#domain/items.js";
import { canSeeReview } from "#domain/permissions.js";
import { inSnapshot } from "../database/connection.js";
import * as inventory from "../database/inventory.js";
import { findTransactions } from "../database/ledger.js";
import { stockCounts } from "../database/stockCounts.js";
import { items } from "../database/tables.js";
import { toPage } from "./paging.js";

const RECENT_TRANSACTIONS = 10;

export async function listItems({ db }, { orgId }, filter) {
  const rows = await inventory.findItems(db, orgId, { ...filter, limit: filter.limit + 1 });
  return toPage("items", rows, filter.limit, ({ id, version }) => `${version}.${id}`);
}

export const readItem = ({ db }, { orgId }, id) =>
  inSnapshot(db, async (snapshot) => ({
    ...found(await items.byId(snapshot, orgId, id)),
    serials: await inventory.serialsOfItem(snapshot, orgId, id),
    photos: await inventory.photosOfItem(snapshot, orgId, id),
  }));

export async function listTransactions({ db }, { orgId }, filter) {
  const rows = await findTransactions(db, orgId, { ...filter, limit: filter.limit + 1 });
  return toPage(
    "transactions",
    rows,
    filter.limit,
    ({ occurredAt, version, line }) => `${Date.parse(occurredAt)}.${version}.${line}`,
  );
}

export const listReviews = async ({ db }, member) =>
  (await inventory.openReviews(db, member.orgId)).filter((review) => canSeeReview(member, review));

export const listSignedOut = ({ db }, { orgId }) =>
  inSnapshot(db, async (snapshot) =>
    signedOut(await inventory.itemsOnLoan(snapshot, orgId), await inventory.issuedSerials(snapshot, orgId)),
  );

export async function summarize(services, member, { section }) {
  const { db } = services;
  const summary = { byCategory: Object.fromEntries(CATEGORIES.map((category) => [category, 0])), lowStock: 0 };
  for (const count of await stockCounts(db, member.orgId)) {
    if (section && count.sectionId !== section) continue;
    summary.byCategory[count.category] += count.items;
    summary.lowStock += count.low;
  }
  return {
    ...summary,
    openReviews: (await listReviews(services, member)).length,
    recent: await findTransactions(db, member.orgId, { section, limit: RECENT_TRANSACTIONS }),
  };
}
