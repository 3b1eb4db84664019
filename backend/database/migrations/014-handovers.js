import { addColumns, createIndex, createSyncedTable } from "../ddl.js";

export async function up(db) {
  await addColumns(db, "transactions", { handoverId: "id?" });
  await createIndex(db, "transactions", ["orgId", "handoverId"], { ifGiven: "handoverId" });
  await createSyncedTable(db, "signatures", {
    name: "text(80)",
    path: "text",
    lineIds: "text",
    userId: "id",
    userName: "text",
    signedAt: "integer",
  });
}
