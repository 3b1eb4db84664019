import { searchTextOfName } from "#domain/catalog.js";
import { searchTextOfTransaction } from "#domain/ledgerSearch.js";
import { searchTextOfItem, searchTextOfSerial } from "#domain/search.js";
import { comparable } from "#domain/text.js";
import { pagesOf } from "../copy.js";
import { addColumns } from "../ddl.js";
import { isSqlite } from "../engine.js";
import { keyColumns, triggersOn } from "../schema.js";
import { query } from "../table.js";
import { up as refuseChanges } from "./004-append-only-ledger.js";

const NIINS_PER_NAME = 20;

const run = (db, statement) => query(db, statement, []);

async function widenColumns(db) {
  await addColumns(db, "items", { shopName: "text(80)?", fsc: "text(4)?" });
  await addColumns(db, "transactions", { searchText: "text?" });
  if (isSqlite(db)) return;
  await run(db, "alter table items modify searchText mediumtext not null");
  await run(db, "alter table serials modify searchText varchar(250) not null");
}

async function dropTrigramIndex(db) {
  for (const table of ["items", "serials"]) {
    for (const event of ["added", "renamed"]) await run(db, `drop trigger if exists ${table}_${event}`);
  }
  await run(db, "drop table searchIndex");
}

/** Sets the columns that `valuesOf` gives on every row. */
async function rebuild(db, table, valuesOf) {
  const key = await keyColumns(db, table);
  const equal = (columns, separator) => columns.map((column) => `\`${column}\` = ?`).join(separator);
  for await (const page of pagesOf(db, table)) {
    for (const row of page) {
      const values = valuesOf(row);
      const statement = `update ${table} set ${equal(Object.keys(values), ", ")} where ${equal(key, " and ")}`;
      await query(db, statement, [...Object.values(values), ...key.map((column) => row[column])]);
    }
  }
}

/** Only the new column is written, so every transaction stays as it was. */
async function fillLedger(db) {
  const guards = (await triggersOn(db, "transactions")).filter((name) => name.startsWith("transactions_no_"));
  for (const trigger of guards) await run(db, `drop trigger ${trigger}`);
  await rebuild(db, "transactions", (row) => ({ searchText: searchTextOfTransaction(row) }));
  await refuseChanges(db);
}

/** Few names change: those with an accent. One that becomes another name joins its NIINs to that one's. */
async function refoldCatalogNames(db) {
  for await (const page of pagesOf(db, "niinNames")) {
    for (const { searchText, niins } of page) {
      const folded = searchTextOfName(searchText);
      if (folded === searchText) continue;
      const [twin] = await query(db, "select niins from niinNames where searchText = ?", [folded]);
      const joined = [...new Set(`${twin?.niins ?? ""} ${niins}`.match(/\d{9}/g))].slice(0, NIINS_PER_NAME);
      await query(db, "replace into niinNames (searchText, niins) values (?, ?)", [folded, joined.join(" ")]);
      await query(db, "delete from niinNames where searchText = ?", [searchText]);
    }
  }
}

export async function up(db) {
  if (isSqlite(db)) await dropTrigramIndex(db);
  await widenColumns(db);
  await run(db, "update items set fsc = (select fsc from niinRecords where niin = items.niin) where fsc is null");
  await rebuild(db, "items", (item) => ({ searchText: searchTextOfItem(item) }));
  await rebuild(db, "serials", (serial) => ({
    searchText: searchTextOfSerial(serial),
    comparableNumber: comparable(serial.serialNumber),
  }));
  await fillLedger(db);
  await refoldCatalogNames(db);
}
