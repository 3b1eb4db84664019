import { setTimeout as pause } from "node:timers/promises";
import { isDeadlock } from "./engine.js";
import { migrate } from "./migrate.js";
import { mysqlHandle } from "./engines/mysql.js";
import { teachPlanner } from "./engines/planner.js";
import { openSqliteFile, sqliteHandle } from "./engines/sqlite.js";

const MAX_TRIES = 40;

/** Connects to a database as it is: `{mysqlUrl}`, `{sqlitePath}`, or `{sqlite}` that is already open. */
function connect({ mysqlUrl, ca, sqlitePath, sqlite, ...options }) {
  if (mysqlUrl) return mysqlHandle(mysqlUrl, ca);
  return sqliteHandle(sqlite ?? openSqliteFile(sqlitePath, options));
}

/** Connects to a database for as long as `work(db)` takes. */
export async function withDatabase(source, work) {
  const db = connect(source);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

/** Connects to a database and brings its tables up to date. `check(db)` may refuse it first. */
export async function openDatabase(source, check) {
  const db = connect(source);
  try {
    await check?.(db);
    await migrate(db);
    await teachPlanner(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

/** Resolves after a durable commit. `work` runs again after a deadlock, and must use only the handle it is given. */
export async function inTransaction(db, work) {
  for (let tries = 1; ; tries++) {
    try {
      return await db.transact(work);
    } catch (error) {
      if (!isDeadlock(error) || tries === MAX_TRIES) throw error;
      await pause(Math.random() * 5 * tries);
    }
  }
}

/** Every read in `work` sees the same moment. */
export const inSnapshot = (db, work) => db.transact(work, { accessMode: "read only" });
