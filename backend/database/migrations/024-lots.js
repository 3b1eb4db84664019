import { addColumns, createSyncedTable } from "../ddl.js";

export async function up(db) {
  const columns = {
    itemId: "id",
    lot: "text(40)",
    dueOn: "text(10)?",
    quantity: "integer",
    place: "text(60)",
    isOpen: "integer",
    deletedAt: "integer?",
  };
  await createSyncedTable(db, "lots", columns, [
    ["itemId", "isOpen", "place"],
    ["isOpen", "dueOn"],
  ]);
  await addColumns(db, "items", { quantityInLots: "integer?" });
  await addColumns(db, "transactions", { lots: "text?" });
}
