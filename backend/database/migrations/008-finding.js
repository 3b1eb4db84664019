import { sql } from "kysely";
import { searchTextOfName } from "#domain/catalog.js";
import { searchTextOfItem, searchTextOfSerial } from "#domain/search.js";
import { comparable } from "#domain/text.js";
import { pagesOf } from "../copy.js";
import { isSqlite } from "../engine.js";
import { query } from "../table.js";

const NIINS_PER_NAME = 20;

async function addColumn(db, table, definition) {
  await sql
    .raw(`alter table ${table} add column ${definition}`)
    .execute(db)
    .catch((error) => {
      if (error.code !== "ER_DUP_FIELDNAME") throw error;
    });
}

async function widenColumns(db) {
  await addColumn(db, "items", `shopName ${isSqlite(db) ? "text" : "varchar(80)"}`);
  await addColumn(db, "items", `fsc ${isSqlite(db) ? "text" : "varchar(4)"}`);
  if (isSqlite(db)) return;
  await query(db, "alter table items modify searchText mediumtext not null", []);
  await query(db, "alter table serials modify searchText varchar(250) not null", []);
}

/** Sets the columns that `valuesOf` gives on every row. */
async function rebuild(db, table, valuesOf) {
  for await (const page of pagesOf(db, table)) {
    for (const row of page) {
      const values = valuesOf(row);
      const assignments = Object.keys(values).map((column) => `${column} = ?`);
      await query(db, `update ${table} set ${assignments} where orgId = ? and id = ?`, [
        ...Object.values(values),
        row.orgId,
        row.id,
      ]);
    }
  }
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
  await widenColumns(db);
  await query(db, "update items set fsc = (select fsc from niinRecords where niin = items.niin) where fsc is null", []);
  await rebuild(db, "items", (item) => ({ searchText: searchTextOfItem(item) }));
  await rebuild(db, "serials", (serial) => ({
    searchText: searchTextOfSerial(serial),
    comparableNumber: comparable(serial.serialNumber),
  }));
  await refoldCatalogNames(db);
}
