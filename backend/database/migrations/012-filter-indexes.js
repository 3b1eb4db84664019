import { createIndex, dropIndex } from "../ddl.js";
import { isSqlite } from "../engine.js";

// The ledger had an index for each filter, and read through it for any second one. Three now serve every combination
// in place of those four. The open reviews' index holds all that counting them needs.
export async function up(db) {
  const ledger = (name, ...columns) => createIndex(db, "transactions", ["orgId", ...columns], { name });
  for (const column of ["itemId", "userId", "type", "sectionId"]) {
    await dropIndex(db, "transactions", ["orgId", column, "occurredAt"]);
  }
  await ledger("transactions_bySection", "sectionId", "type", "occurredAt");
  await ledger("transactions_byUser", "userId", "sectionId", "type", "occurredAt");
  await ledger(
    "transactions_byItem",
    "itemId",
    "occurredAt",
    "version",
    "line",
    "type",
    "sectionId",
    "userId",
    "delta",
  );

  await dropIndex(db, "reviews", ["orgId", "state"]);
  // MySQL indexes no text of unbounded length.
  await createIndex(db, "reviews", ["orgId", "state", "userId", "sectionId", ...(isSqlite(db) ? ["subjects"] : [])]);
}
