import { found } from "#domain/errors.js";
import { componentsOf } from "#domain/kits/list.js";
import { withShortList } from "#domain/kits/shortages.js";
import { addToTotals, hasFilter } from "#domain/ledgerSearch.js";
import { lotFacts } from "#domain/lots.js";
import { comparable } from "#domain/text.js";
import { inSnapshot } from "../database/connection.js";
import { latestVersion } from "../database/queries/counter.js";
import * as inventory from "../database/queries/inventory.js";
import { searchTransactions, totalTransactions } from "../database/queries/ledgerSearch.js";
import { findOpenReviews } from "../database/queries/reviews.js";
import { items, kits } from "../database/tables.js";
import { toPage } from "./paging.js";

const positionOfSerial = ({ serialNumber }) => Buffer.from(comparable(serialNumber)).toString("base64url");

/** The item, with its photos, its lots and a page of its serials. */
export const readItem = ({ db }, { orgId }, { after, limit }, id) =>
  inSnapshot(db, async (snapshot) => {
    const item = found(await items.byId(snapshot, orgId, id));
    const serials = await inventory.serialsOfItem(snapshot, orgId, id, { after, limit: limit + 1 });
    const components = componentsOf(await kits.byId(snapshot, orgId, id));
    const photos = await inventory.photosOfItem(snapshot, orgId, id);
    const lots = item.quantityInLots ? await inventory.lotsOfItem(snapshot, orgId, id) : [];
    return {
      ...item,
      lots: lots.map(lotFacts),
      ...toPage("serials", serials.map(withShortList), limit, positionOfSerial),
      photos,
      components,
    };
  });

const positionOf = ({ occurredAt, version, line }) => `${Date.parse(occurredAt)}.${version}.${line}`;

/** The first page of a filter also has the `totals` of all its pages, as they stood at the version `totalsAt`. */
export async function listTransactions({ db }, { orgId }, { limit, totals: wantsTotals, ...filter }) {
  const totalsAt = wantsTotals !== false && hasFilter(filter) && !filter.after ? await latestVersion(db, orgId) : null;
  const rows = await searchTransactions(db, orgId, { ...filter, limit: limit + 1 }, totalsAt ?? undefined);
  const page = toPage("transactions", rows, limit, positionOf);
  if (totalsAt === null) return page;
  // One page that holds every match spares a second pass over the ledger.
  const totals = page.next
    ? await totalTransactions(db, orgId, filter, totalsAt)
    : addToTotals(
        [],
        rows.filter(({ version }) => version <= totalsAt),
      );
  return { ...page, totals, totalsAt };
}

export async function listReviews({ db }, member, { after, limit }) {
  const rows = await inSnapshot(db, (snapshot) => findOpenReviews(snapshot, member, { after, limit: limit + 1 }));
  return toPage("reviews", rows, limit, ({ id }) => id);
}
