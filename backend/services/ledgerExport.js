import { setImmediate as nextTurn } from "node:timers/promises";
import { ledgerCsv } from "#domain/ledgerCsv.js";
import { latestVersion } from "../database/counter.js";
import { findTransactions } from "../database/ledger.js";

const ROWS_PER_READ = 500;

/** Yields the CSV of every matching transaction, newest first, as the ledger stood when the export began. */
export async function* ledgerAsCsv({ db }, { orgId }, { tz = "UTC", ...filter }) {
  const { header, lines } = ledgerCsv(tz);
  const upTo = await latestVersion(db, orgId);
  yield header;
  for (let after; ; await nextTurn()) {
    const rows = await findTransactions(db, orgId, { ...filter, after, limit: ROWS_PER_READ });
    yield lines(rows.filter(({ version }) => version <= upTo));
    if (rows.length < ROWS_PER_READ) return;
    after = rows.at(-1);
  }
}
