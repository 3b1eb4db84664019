import { sql } from "kysely";
import { createTable } from "../ddl.js";
import { isSqlite } from "../engine.js";

// Both start empty, and the server fills them while it runs.
export async function up(db) {
  if (!isSqlite(db)) return;
  await sql`create virtual table searchIndexOfLedger using fts5(clues,
    content = '', detail = none, columnsize = 0, tokenize = ascii)`.execute(db);
  await createTable(db, "searchIndexReach", { columns: { orgId: "id", version: "integer" }, key: ["orgId"] });
}
