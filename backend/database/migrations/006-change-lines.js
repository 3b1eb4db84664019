import { sql } from "kysely";
import { addColumns, createTable } from "../ddl.js";
import { isSqlite } from "../engine.js";
import { up as refuseChanges } from "./004-append-only-ledger.js";

const COLUMNS = {
  ...{ orgId: "id", version: "integer", id: "id", itemId: "id", serialId: "id?", type: "text(10)" },
  ...{ quantity: "integer", delta: "integer", balance: "integer" },
  ...{ toFrom: "text(80)", jobRef: "text(60)?", note: "text?", userId: "id", userName: "text(80)" },
  ...{ sectionId: "id", sectionName: "text(60)", nomenclature: "text(200)", niin: "text(9)?" },
  ...{ unitOfIssue: "text(36)", serialNumber: "text(60)?", serialStatus: "text(16)?" },
  ...{ occurredAt: "integer", createdAt: "integer" },
};
const KEY = ["orgId", "version", "line"];
const INDEXES = [
  ["orgId", "occurredAt"],
  ...["itemId", "userId", "type", "sectionId"].map((column) => ["orgId", column, "occurredAt"]),
];

/** SQLite cannot change a table's key. The old indexes hold the names, so the new ones come last. */
async function rebuildLedger(db) {
  const run = (statement) => sql.raw(statement).execute(db);
  const table = { columns: { ...COLUMNS, line: "integer" }, key: KEY };
  await run("alter table transactions rename to oldTransactions");
  await createTable(db, "transactions", table);
  await run(`insert into transactions select ${Object.keys(COLUMNS)}, 0 from oldTransactions`);
  await run("drop table oldTransactions");
  await createTable(db, "transactions", { ...table, indexes: INDEXES });
  await refuseChanges(db);
}

// One change may now post several transactions, so the ledger is keyed by version and then line.
export async function up(db) {
  if (isSqlite(db)) await rebuildLedger(db);
  else {
    await addColumns(db, "transactions", { line: "integer" });
    await sql.raw(`alter table transactions drop primary key, add primary key (${KEY})`).execute(db);
  }
  await addColumns(db, "transactions", { transferId: "id?" });
  await addColumns(db, "reviews", { subjects: "text?" });
}
