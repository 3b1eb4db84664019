import { sql } from "kysely";
import { isSqlite } from "./engine.js";
import { columnsOf } from "./schema.js";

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
  for (const indexed of unique) await createIndex(db, name, indexed, { isUnique: true });
  for (const indexed of indexes) await createIndex(db, name, indexed);
}

const unless = (code) => (error) => (error.code === code ? undefined : Promise.reject(error));

const nameOfIndex = (table, columns) => [table, ...columns].join("_");

/**
 * With `ifGiven`, SQLite indexes only the rows that have a value in that column, so the others cost nothing.
 * With `ifEqual`, only those whose last column has that value.
 */
export function createIndex(
  db,
  table,
  columns,
  { name = nameOfIndex(table, columns), isUnique, ifGiven, ifEqual } = {},
) {
  let index = db.schema.createIndex(name).on(table).columns(columns);
  if (isUnique) index = index.unique();
  if (ifGiven && isSqlite(db)) index = index.where(sql.ref(ifGiven), "is not", null);
  if (ifEqual !== undefined && isSqlite(db)) index = index.where(sql.ref(columns.at(-1)), "=", sql.lit(ifEqual));
  return index.execute().catch(unless("ER_DUP_KEYNAME"));
}

export function dropIndex(db, table, columns) {
  const index = db.schema.dropIndex(nameOfIndex(table, columns));
  return (isSqlite(db) ? index.ifExists() : index.on(table)).execute().catch(unless("ER_CANT_DROP_FIELD_OR_KEY"));
}

/** Adds columns to a table with rows. An integer that may not be null starts as 0; any other column must allow null. */
export async function addColumns(db, table, columns) {
  for (const [column, type] of Object.entries(columns)) {
    const definition = columnType(db, type) + (type === "integer" ? " default 0" : "");
    await db.schema
      .alterTable(table)
      .addColumn(column, sql.raw(definition))
      .execute()
      .catch(unless("ER_DUP_FIELDNAME"));
  }
}

/** A record's table: keyed by id, and read by version for the pull. Each index starts with the organization. */
export const createSyncedTable = (db, name, columns, indexes = []) =>
  createTable(db, name, {
    columns: { orgId: "id", id: "id", version: "integer", ...columns },
    key: ["orgId", "id"],
    indexes: [["version"], ...indexes].map((indexed) => ["orgId", ...indexed]),
  });

/** Drops those of some columns that a table still has, after the `indexes` on them. */
export async function dropColumns(db, table, columns, { indexes = [] } = {}) {
  for (const indexed of indexes) {
    const index = db.schema.dropIndex([table, ...indexed].join("_"));
    await (isSqlite(db) ? index : index.on(table)).execute().catch(unless("ER_CANT_DROP_FIELD_OR_KEY"));
  }
  const present = await columnsOf(db, table);
  for (const column of columns.filter((name) => present.includes(name))) {
    await db.schema.alterTable(table).dropColumn(column).execute();
  }
}
