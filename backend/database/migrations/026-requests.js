import { createSyncedTable } from "../ddl.js";

export async function up(db) {
  const columns = {
    sectionId: "id",
    itemId: "id?",
    description: "text(200)",
    quantity: "integer",
    jobRef: "text(60)?",
    userId: "id",
    userName: "text(254)",
    requestedAt: "integer",
    state: "text(10)",
    deliveries: "text?",
    note: "text?",
    answeredByName: "text(254)?",
    isOpen: "integer",
    deletedAt: "integer?",
  };
  await createSyncedTable(db, "requests", columns, [["itemId", "isOpen"], ["state"]]);
}
