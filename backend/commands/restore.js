import fs from "node:fs";
import path from "node:path";
import { withDatabase } from "../database/connection.js";
import { withoutWaitingForDisk } from "../database/copy.js";
import { claimFolder } from "../database/engines/folderLock.js";
import { appliedMigrations, migrate } from "../database/migrate.js";
import { fileDamage } from "../database/queries/audit.js";
import { forgetSessionsAndEpoch, installationIdOf } from "../database/queries/installation.js";
import { OperatorError } from "../operatorError.js";
import * as backups from "../services/backups/folder.js";
import { makeBackup } from "../services/backups/make.js";
import { chooseBackup, readTime } from "./chooseBackup.js";
import { explain } from "./explain.js";
import { replayOnto } from "./restoreJournal.js";
import { fillMysql, fillPhotoStore, withExistingDatabase } from "./stores.js";
import { swapInRestored } from "./swapInRestored.js";

/** Resolves to `{installation?}` if there is a database to replace. One that cannot be read may hold anything. */
async function findPresent({ sqlitePath }) {
  if (!sqlitePath || !fs.existsSync(sqlitePath)) return null;
  // A start that was refused for want of data leaves a database with no tables.
  const read = async (db) => (await appliedMigrations(db)).length > 0 && { installation: await installationIdOf(db) };
  return withDatabase({ sqlitePath }, read).catch(() => ({}));
}

/** Works on a draft, so that the backup is only ever read and a failure leaves the present database in place. */
async function restoreThrough(draft, backup, settings, options) {
  const { database, dataDir } = settings;
  await backups.copyDatabaseFiles(backup.folder, draft);
  const installation = await withExistingDatabase(backups.databaseOfBackup(draft), async (db) => {
    if ((await fileDamage(db)).length) throw new OperatorError("This backup is damaged. Restore another.");
    await migrate(db);
    await withoutWaitingForDisk(db, () => replayOnto(db, backup, settings, options));
    // This commit also flushes the whole file.
    await forgetSessionsAndEpoch(db);
    const withPhotos = () => fillPhotoStore(db, backups.photoStoreOf(backup), settings);
    await (database.mysqlUrl ? fillMysql(db, database, withPhotos) : withPhotos());
    return installationIdOf(db);
  });
  if (database.mysqlUrl) for (const file of backups.filesOfDatabaseIn(draft)) fs.rmSync(file);
  // An authority that came with other data, as from a trial start on a new machine, is not the one that phones trust.
  const hasOwnAuthority = options.present?.installation === installation && fs.existsSync(backups.authorityIn(dataDir));
  if (!hasOwnAuthority) await backups.copyAuthority(backup.folder, draft);
  await swapInRestored(draft, dataDir);
  console.log("Restored. Start the server and have everyone sign in, on each device that they used.");
}

/** The newest backup may hold what was left out, and the next restore would bring that back. */
async function backUpAfresh(settings) {
  const backUp = (db) => makeBackup(db, settings, settings.backupDir, { isAutomatic: true });
  const { folder } = await withDatabase(settings.database, backUp).catch((error) => {
    throw new OperatorError(
      `The newest backup still holds what was left out: run "benchstock backup". ${explain(error)}`,
    );
  });
  console.log(`Backed up to ${folder}`);
}

export default async function restore(settings, given = settings.backupDir, { replace, acceptLoss, to: time }) {
  const to = time && readTime(time);
  const releaseFolder = await claimFolder(settings.dataDir);
  const draft = path.join(settings.dataDir, "restoring");
  try {
    const backup = chooseBackup(given, to);
    const present = await findPresent(settings.database);
    if (present && !replace) {
      throw new OperatorError(`${settings.dataDir} already holds data. Add --replace to set it aside and restore.`);
    }
    backups.removeFolder(draft);
    await restoreThrough(draft, backup, settings, { present, acceptLoss, to });
    if (to) await backUpAfresh(settings);
  } finally {
    backups.removeFolder(draft);
    releaseFolder();
  }
}
