import { fromThousandths } from "#domain/quantity.js";
import * as audit from "../database/queries/audit.js";
import * as custody from "../database/queries/auditCustody.js";
import { inSnapshot } from "../database/connection.js";
import { brokenSeals } from "./journal/seals.js";

const named = ({ id, nomenclature }) => `${id} (${nomenclature})`;

const mismatch = (what, source) => (row) =>
  `${what} ${named(row)} shows ${fromThousandths(row.recorded)}, but ${source} ${fromThousandths(row.expected)}`;

/** Each query, with the words for a row that it finds. They follow the name of the row's organization. */
const CHECKS = [
  [audit.itemsAgainstLedger, mismatch("item", "its ledger adds up to")],
  [audit.itemsAgainstSerials, mismatch("item", "its serials on hand come to")],
  [
    audit.lotsAgainstItems,
    (row) =>
      `item ${named(row)} shows ${fromThousandths(row.quantity)} on hand and ` +
      `${fromThousandths(row.quantityInLots)} in lots, but its lots come to ${fromThousandths(row.total)}`,
  ],
  [audit.brokenBalances, mismatch("transaction", "the balance before it leads to")],
  [audit.wrongStockCounts, (row) => `section ${row.sectionId} miscounts its ${row.category} items`],
  [custody.outAgainstLoans, mismatch("the number out of item", "its open loans come to")],
  [custody.outAgainstLedger, mismatch("the number out of item", "its ledger adds up to")],
  [custody.missingAgainstIncidents, mismatch("the number lost or broken of item", "its unsettled reports come to")],
  [custody.missingAgainstLedger, mismatch("the number lost or broken of item", "its ledger adds up to")],
  [
    custody.toolsFromNowhere,
    (row) => `issues and turn-ins of item ${named(row)} changed the number owned by ${fromThousandths(row.expected)}`,
  ],
  [custody.fittedAgainstLedger, (row) => `the fitted serials of item ${named(row)} disagree with its ledger`],
  [
    custody.toolsAddedWithoutWord,
    (row) =>
      `the number owned of item ${named(row)} rose by ${fromThousandths(row.expected)} ` +
      "with no receipt, transfer, unrecorded turn-in or lead's word",
  ],
  [
    custody.serialsAgainstCustody,
    (row) => `serial ${row.serialNumber} (${row.id}) disagrees with its loan or its report`,
  ],
  [brokenSeals, ({ finding }) => finding],
];

/** Resolves to a sentence for each thing that does not add up. */
export const auditRecords = (db) =>
  inSnapshot(db, async (snapshot) => {
    const problems = (await audit.fileDamage(snapshot)).map((finding) => `The database file is damaged: ${finding}`);
    for (const [find, describe] of CHECKS) {
      for (const row of await find(snapshot)) problems.push(`${row.organization ?? "Accounts"}: ${describe(row)}.`);
    }
    for (const row of await audit.organizationsWithoutAdmin(snapshot))
      problems.push(`${row.organization} has no admin.`);
    return problems;
  });
