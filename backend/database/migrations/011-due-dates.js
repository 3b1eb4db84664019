import { addColumns, createIndex } from "../ddl.js";

export async function up(db) {
  await addColumns(db, "items", { stockTo: "integer?" });
  for (const table of ["items", "serials"]) {
    await addColumns(db, table, { dueOn: "text(10)?", dueFor: "text(12)?" });
    await createIndex(db, table, ["orgId", "dueOn"], { ifGiven: "dueOn" });
  }
}
