import { createIndex } from "../ddl.js";

// The summary counts the items with nothing on hand, and those that wait for a count.
export async function up(db) {
  await createIndex(db, "items", ["orgId", "quantity"], { ifEqual: 0 });
  await createIndex(db, "items", ["orgId", "needsRecount"], { ifEqual: 1 });
}
