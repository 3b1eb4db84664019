import { found } from "#domain/errors.js";
import { signedOut } from "#domain/holdings.js";
import { canSeeReview } from "#domain/permissions.js";
import { inSnapshot } from "../database/connection.js";
import { latestVersion } from "../database/counter.js";
import * as inventory from "../database/inventory.js";
import { searchTransactions, totalTransactions } from "../database/ledgerSearch.js";
import { items } from "../database/tables.js";
import { toPage } from "./paging.js";

export const readItem = ({ db }, { orgId }, id) =>
  inSnapshot(db, async (snapshot) => ({
    ...found(await items.byId(snapshot, orgId, id)),
    serials: await inventory.serialsOfItem(snapshot, orgId, id),
    photos: await inventory.photosOfItem(snapshot, orgId, id),
  }));

const positionOf = ({ occurredAt, version, line }) => `${Date.parse(occurredAt)}.${version}.${line}`;

/** The first page of a search also has the `totals` of all its pages, as they stood at the version `totalsAt`. */
export async function listTransactions({ db }, { orgId }, { limit, ...filter }) {
  const rows = await searchTransactions(db, orgId, { ...filter, limit: limit + 1 });
  const page = toPage("transactions", rows, limit, positionOf);
  if (!filter.q || filter.after) return page;
  const totalsAt = await latestVersion(db, orgId);
  return { ...page, totals: await totalTransactions(db, orgId, filter, totalsAt), totalsAt };
}

export const listReviews = async ({ db }, member) =>
  (await inventory.openReviews(db, member.orgId)).filter((review) => canSeeReview(member, review));

export const listSignedOut = ({ db }, { orgId }) =>
  inSnapshot(db, async (snapshot) =>
    signedOut(await inventory.itemsOnLoan(snapshot, orgId), await inventory.issuedSerials(snapshot, orgId)),
  );
