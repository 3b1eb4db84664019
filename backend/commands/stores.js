import fs from "node:fs";
import { withDatabase } from "../database/connection.js";
import { copyDatabase } from "../database/copy.js";
import { liftHold } from "../database/queries/installation.js";
import { appliedMigrations } from "../database/migrate.js";
import { allTables } from "../database/schema.js";
import { OperatorError } from "../operatorError.js";

/** Like `withDatabase`, but it never makes a database. Nor does it upgrade one, which an older server may be using. */
export async function withExistingDatabase(source, work) {
  const place = source.sqlitePath ?? "the database in DATABASE_URL";
  const noData = new OperatorError(`There is no Benchstock data at ${place}.`);
  if (source.sqlitePath && !fs.existsSync(source.sqlitePath)) throw noData;
  async function workIfMade(db) {
    if (!(await appliedMigrations(db)).length) throw noData;
    return work(db);
  }
  return withDatabase(source, workIfMade).catch((error) => {
    // The file that lets processes share it did not fit on the disk, so no server has it open.
    if (error.code === "SQLITE_IOERR_SHMSIZE") return withDatabase({ ...source, alone: true }, workIfMade);
    throw error;
  });
}

/** Fills an empty MySQL database from `db`, once `first()` is done. No server can be using one that has no tables. */
export const fillMysql = (db, target, first) =>
  withDatabase(target, async (mysql) => {
    if ((await allTables(mysql)).length) {
      throw new OperatorError("The database in DATABASE_URL is not empty. Create a new one, and name that instead.");
    }
    await first();
    await copyDatabase(db, mysql);
    await liftHold(mysql);
  });
