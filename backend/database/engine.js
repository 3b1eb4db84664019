import { sql, SqliteAdapter } from "kysely";
import { Refusal } from "#domain/errors.js";

export const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;

/**
 * What follows `insert` in a statement of many rows. SQLite otherwise copies every page that the statement
 * touches, so as to undo it alone. Any failure of ours rolls the whole transaction back.
 */
export const withNoUndo = (db) => (isSqlite(db) ? "or fail" : "");

/** What follows an insert's values to update the row with the same key. The table must have no other unique key. */
const whenKeyExists = (db, key) =>
  isSqlite(db) ? ` on conflict (${key}) do update set ` : " on duplicate key update ";

/** The end of an insert's SQL that overwrites some columns of the row with the same key. */
export const orOverwrite = (db, key, columns) =>
  whenKeyExists(db, key) +
  columns.map((column) => `${column} = ${isSqlite(db) ? `excluded.${column}` : `values(${column})`}`);

/** Finishes an insert so that it updates the row with the same key, column by column in the order given. */
export function orUpdate(db, insert, key, updates) {
  const assignments = Object.entries(updates).map(([column, value]) => sql`${sql.ref(column)} = ${value}`);
  return insert.modifyEnd(sql`${sql.raw(whenKeyExists(db, key))}${sql.join(assignments)}`);
}

export const isDuplicate = ({ code }) =>
  ["SQLITE_CONSTRAINT_UNIQUE", "SQLITE_CONSTRAINT_PRIMARYKEY", "ER_DUP_ENTRY"].includes(code);

export const isDeadlock = ({ code }) => code === "ER_LOCK_DEADLOCK";

const FULL = ["SQLITE_FULL", "SQLITE_IOERR_SHMSIZE", "ENOSPC", "EDQUOT", "ER_DISK_FULL", "ER_RECORD_FILE_FULL"];
const UNAVAILABLE = [
  "SQLITE_BUSY",
  "ER_LOCK_WAIT_TIMEOUT",
  "ER_ERROR_DURING_COMMIT",
  "ER_ERROR_DURING_ROLLBACK",
  "ER_CONNECTION_KILLED",
  "POOL_NONEONLINE",
];
/** The classes of SQL states for a connection that failed, a transaction that was rolled back, and an interruption. */
const UNAVAILABLE_STATES = /^(08|40|70)/;

/** The refusal for a fault of the machine, which no request is to blame for; otherwise null. */
export function outageOf({ code, fatal, sqlState }) {
  if (FULL.includes(code)) return new Refusal("disk_full");
  // mysql2 marks as fatal every error that ends a connection.
  const isCutOff = fatal || code?.startsWith?.("ECONN") || UNAVAILABLE_STATES.test(sqlState);
  return isCutOff || UNAVAILABLE.includes(code) ? new Refusal("busy") : null;
}
