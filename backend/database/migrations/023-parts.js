import { keyOfReference } from "#domain/references.js";
import { addColumns, createIndex } from "../ddl.js";
import { triggersOn } from "../schema.js";
import { query } from "../table.js";
import { up as refuseChanges } from "./004-append-only-ledger.js";

/** SQLite leaves out the lines that have no such value, so they cost nothing to write. */
const indexLedgerBy = (db, column, name) =>
  createIndex(db, "transactions", ["orgId", column, "occurredAt"], { name, ifGiven: column });

/** Only the new column is written, so every transaction stays as it was. The index then finds each job's lines. */
async function fillJobKeys(db) {
  const guards = (await triggersOn(db, "transactions")).filter((name) => name.startsWith("transactions_no_"));
  for (const trigger of guards) await query(db, `drop trigger ${trigger}`, []);
  await query(db, "update transactions set jobKey = jobRef where jobRef is not null", []);
  await indexLedgerBy(db, "jobKey", "transactions_byJob");
  const jobs = await query(db, "select distinct orgId, jobKey from transactions where jobKey is not null", []);
  for (const { orgId, jobKey: written } of jobs) {
    const key = keyOfReference(written);
    if (key === written) continue;
    await query(db, "update transactions set jobKey = ? where orgId = ? and jobKey = ?", [key, orgId, written]);
  }
  await refuseChanges(db);
}

// No loan becomes a fitting, and no row's version changes.
export async function up(db) {
  await addColumns(db, "transactions", {
    equipment: "text(60)?",
    fitted: "integer?",
    jobKey: "text(120)?",
    equipmentKey: "text(120)?",
  });
  await addColumns(db, "loans", { equipment: "text(60)?" });
  await addColumns(db, "incidents", { equipment: "text(60)?" });
  await addColumns(db, "serials", { isFitted: "integer" });
  await addColumns(db, "items", { wasLastFitted: "integer" });
  await addColumns(db, "people", { isShop: "integer" });
  await indexLedgerBy(db, "equipmentKey", "transactions_byEquipment");
  await fillJobKeys(db);
}
