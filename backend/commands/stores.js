import fs from "node:fs";
import { withDatabase } from "../database/connection.js";
import { copyDatabase } from "../database/copy.js";
import { holdOn, liftHold } from "../database/queries/installation.js";
import { appliedMigrations } from "../database/migrate.js";
import { allTables } from "../database/schema.js";
import { OperatorError } from "../operatorError.js";
import { copyPhotos, describeMissing } from "../services/backups/photoFiles.js";
import { createPhotoStore } from "../services/photos/store.js";

const WHY_ON_HOLD = {
  backup: 'This database is a backup. Put it into service with "benchstock restore".',
  moved: "This database was moved to a MySQL server. Set DATABASE_URL to that server.",
  incomplete: "A copy into this database was cut short. Drop the database, create it again, and repeat the copy.",
};

/** Serving one of these would lose changes, or hand out records that are out of date. */
export async function refuseIfOnHold(db) {
  const hold = await holdOn(db);
  if (hold) throw new OperatorError(WHY_ON_HOLD[hold]);
}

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

/** The same, for a command that must not take a backup or a moved database for the live one. */
export const withLiveDatabase = (source, work) =>
  withExistingDatabase(source, (db) => refuseIfOnHold(db).then(() => work(db)));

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

/** Copies a database's photos into the store that the settings name. Resolves to how many it lists. */
export async function fillPhotoStore(db, from, settings) {
  const { count, failed } = await copyPhotos(db, from, createPhotoStore(settings));
  // A lost photo is no reason to leave the ledger behind.
  if (failed.length) console.error(describeMissing(failed));
  return count;
}
