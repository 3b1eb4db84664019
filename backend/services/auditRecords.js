import { fromThousandths } from "#domain/quantity.js";
import * as audit from "../database/audit.js";
import { inSnapshot } from "../database/connection.js";

const mismatch = (what, source) => (row) =>
  `${row.organization}: ${what} ${row.id} (${row.nomenclature}) shows ${fromThousandths(row.recorded)}, ` +
  `but ${source} ${fromThousandths(row.expected)}.`;

const CHECKS = [
  [audit.fileDamage, (finding) => `The database file is damaged: ${finding}`],
  [audit.itemsAgainstLedger, mismatch("item", "its ledger adds up to")],
  [audit.itemsAgainstSerials, mismatch("item", "its serials on hand come to")],
  [audit.brokenBalances, mismatch("transaction", "the balance before it leads to")],
  [
    audit.wrongStockCounts,
    (row) => `${row.organization}: section ${row.sectionId} miscounts its ${row.category} items.`,
  ],
  [audit.organizationsWithoutAdmin, (row) => `${row.organization} has no admin.`],
];

/** Resolves to a sentence for each thing that does not add up. */
export const auditRecords = (db) =>
  inSnapshot(db, async (snapshot) => {
    const problems = [];
    for (const [find, describe] of CHECKS) for (const row of await find(snapshot)) problems.push(describe(row));
    return problems;
  });
