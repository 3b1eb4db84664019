import { addColumns, createTable } from "../ddl.js";

export async function up(db) {
  await createTable(db, "commitMarks", {
    columns: { orgId: "id", firstVersion: "integer", mark: "text(16)" },
    key: ["orgId", "firstVersion"],
  });
  await createTable(db, "waitingChanges", {
    columns: { orgId: "id", clientId: "id", reviewId: "id?", since: "integer", submission: "text" },
    key: ["orgId", "clientId"],
  });
  await addColumns(db, "organizations", { rolledBackAt: "integer?" });
  await addColumns(db, "outcomes", { place: "text?" });
  await addColumns(db, "edits", { decidedAt: "integer?" });
  for (const table of ["sections", "items", "people", "counts"])
    await addColumns(db, table, { lastChange: "text(60)?" });
}
