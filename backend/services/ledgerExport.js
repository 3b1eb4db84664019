import { ledgerCsv } from "#domain/ledgerCsv.js";
import { latestVersion } from "../database/queries/counter.js";
import { searchTransactions } from "../database/queries/ledgerSearch.js";
import { items } from "../database/tables.js";
import { giveWay } from "../giveWay.js";

const ROWS_PER_READ = 500;

/** Yields the CSV of every matching transaction, newest first, as the ledger stood when the export began. */
export function ledgerAsCsv({ db }, { orgId }, { tz = "UTC", ...filter }) {
  let itemsOfBatch;
  async function* batches() {
    const upTo = await latestVersion(db, orgId);
    for (let after; ; await giveWay()) {
      const rows = await searchTransactions(db, orgId, { ...filter, after, limit: ROWS_PER_READ }, upTo);
      const named = await items.whereIn(db, orgId, "id", new Set(rows.map(({ itemId }) => itemId)));
      itemsOfBatch = new Map(named.map((item) => [item.id, item]));
      yield rows.filter(({ version }) => version <= upTo);
      if (rows.length < ROWS_PER_READ) return;
      after = rows.at(-1);
    }
  }
  return ledgerCsv(tz, batches(), (id) => itemsOfBatch.get(id));
}
