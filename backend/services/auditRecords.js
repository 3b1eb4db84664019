import { fromThousandths } from "#domain/quantity.js";
import * as audit from "../database/queries/audit.js";
import * as custody from "../database/queries/auditCustody.js";
import { inSnapshot } from "../database/connection.js";
import { brokenSeals } from "./journal/seals.js";

const mismatch = (what, source) => (row) =>
  `${row.organization}: ${what} ${row.id} (${row.nomenclature}) shows ${fromThousandths(row.recorded)}, ` +
  `but ${source} ${fromThousandths(row.expected)}.`;

const CHECKS = [
  [audit.fileDamage, (finding) => `The database file is damaged: ${finding}`],
  [audit.itemsAgainstLedger, mismatch("item", "its ledger adds up to")],
  [audit.itemsAgainstSerials, mismatch("item", "its serials on hand come to")],
  [
    audit.lotsAgainstItems,
    (row) =>
      `${row.organization}: item ${row.id} (${row.nomenclature}) shows ${fromThousandths(row.quantity)} on hand and ` +
      `${fromThousandths(row.quantityInLots)} in lots, but its lots come to ${fromThousandths(row.total)}.`,
  ],
  [audit.brokenBalances, mismatch("transaction", "the balance before it leads to")],
  [
    audit.wrongStockCounts,
    (row) => `${row.organization}: section ${row.sectionId} miscounts its ${row.category} items.`,
  ],
  [custody.outAgainstLoans, mismatch("the number out of item", "its open loans come to")],
  [custody.outAgainstLedger, mismatch("the number out of item", "its ledger adds up to")],
  [custody.missingAgainstIncidents, mismatch("the number lost or broken of item", "its unsettled reports come to")],
  [custody.missingAgainstLedger, mismatch("the number lost or broken of item", "its ledger adds up to")],
  [
    custody.toolsFromNowhere,
    (row) =>
      `${row.organization}: issues and turn-ins of item ${row.id} (${row.nomenclature}) ` +
      `changed the number owned by ${fromThousandths(row.expected)}.`,
  ],
  [
    custody.fittedAgainstLedger,
    (row) =>
      `${row.organization}: the fitted serials of item ${row.id} (${row.nomenclature}) disagree with its ledger.`,
  ],
  [
    custody.toolsAddedWithoutWord,
    (row) =>
      `${row.organization}: the number owned of item ${row.id} (${row.nomenclature}) rose by ` +
      `${fromThousandths(row.expected)} with no receipt, transfer, unrecorded turn-in or lead's word.`,
  ],
  [
    custody.serialsAgainstCustody,
    (row) => `${row.organization}: serial ${row.serialNumber} (${row.id}) disagrees with its loan or its report.`,
  ],
  [brokenSeals, ({ organization = "Accounts", finding }) => `${organization}: ${finding}.`],
  [audit.organizationsWithoutAdmin, (row) => `${row.organization} has no admin.`],
];

/** Resolves to a sentence for each thing that does not add up. */
export const auditRecords = (db) =>
  inSnapshot(db, async (snapshot) => {
    const problems = [];
    for (const [find, describe] of CHECKS) for (const row of await find(snapshot)) problems.push(describe(row));
    return problems;
  });
