import { sql } from "kysely";
import { isSqlite } from "./engine.js";

const TYPES = {
  id: { sqlite: "text", mysql: "varchar(36)" },
  integer: { sqlite: "integer", mysql: "bigint" },
  text: { sqlite: "text", mysql: "mediumtext" },
};

/** A type is `id`, `integer`, `text` or `text(length)`, with `?` when it may be null. */
function columnType(db, type) {
  const [, name, length, nullable] = type.match(/^(\w+)(?:\((\d+)\))?(\?)?$/);
  const mysql = length ? `varchar(${length})` : TYPES[name].mysql;
  return `${isSqlite(db) ? TYPES[name].sqlite : mysql}${nullable ? "" : " not null"}`;
}

/**
 * Creates a table that stores, compares and orders its values alike on SQLite and MySQL.
 * MySQL cannot roll a migration back, so what one made before it was cut short is left as it is.
 */
export async function createTable(db, name, { columns, key, unique = [], indexes = [] }) {
  let table = db.schema.createTable(name).ifNotExists().addPrimaryKeyConstraint(`${name}_key`, key);
  for (const [column, type] of Object.entries(columns)) table = table.addColumn(column, sql.raw(columnType(db, type)));
  await table.modifyEnd(isSqlite(db) ? sql`without rowid` : sql`character set utf8mb4 collate utf8mb4_bin`).execute();
  for (const indexed of [...unique, ...indexes]) {
    const index = db.schema
      .createIndex([name, ...indexed].join("_"))
      .on(name)
      .columns(indexed);
    await (unique.includes(indexed) ? index.unique() : index).execute().catch((error) => {
      if (error.code !== "ER_DUP_KEYNAME") throw error;
    });
  }
}
