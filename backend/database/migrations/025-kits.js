import { addColumns, createSyncedTable } from "../ddl.js";

export async function up(db) {
  await createSyncedTable(db, "kits", { componentCount: "integer", componentText: "text" });
  await addColumns(db, "serials", { short: "text?", kitState: "text?", lastLoanId: "id?" });
  await addColumns(db, "incidents", { componentId: "id?", componentName: "text(200)?" });
  await addColumns(db, "photos", { componentId: "id?" });
  await addColumns(db, "countLines", { shortages: "text?" });
}
