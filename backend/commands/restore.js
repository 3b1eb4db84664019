import fs from "node:fs";
import path from "node:path";
import { fileDamage } from "../database/queries/audit.js";
import { withDatabase } from "../database/connection.js";
import { claimFolder } from "../database/engines/folderLock.js";
import { forgetLineage, forgetSessionsAndEpoch, lineageOf } from "../database/queries/installation.js";
import { appliedMigrations, migrate } from "../database/migrate.js";
import { countMissedChanges } from "../database/backups/missedChanges.js";
import { isBehind, restoreAccounts } from "../database/backups/restoreAccounts.js";
import { OperatorError } from "../operatorError.js";
import * as backups from "../services/backups/folder.js";
import { copyPhotos, describeMissing } from "../services/backups/photoFiles.js";
import { createPhotoStore } from "../services/photos/store.js";
import { chooseBackup } from "./chooseBackup.js";
import { describeResending, keptByDevicesSince, refuseLosses } from "./restoreLosses.js";
import { fillMysql, withExistingDatabase } from "./stores.js";
import { swapInRestored } from "./swapInRestored.js";

const PEOPLE_KEPT = "Accounts, passwords and members were kept from the database that was there.";
const PEOPLE_OF_BACKUP = "Accounts, members and sections are as they were at the backup, so have admins check them.";

/** A start that was refused for want of data leaves a database with no tables. One that cannot be read may hold any. */
const holdsData = async ({ sqlitePath }) =>
  !!sqlitePath &&
  fs.existsSync(sqlitePath) &&
  withDatabase({ sqlitePath }, appliedMigrations).then(
    ({ length }) => length > 0,
    () => true,
  );

/** Phones resend stock changes, but nothing resends a removal or a new password. Resolves to whether those were kept. */
async function keepPeople(draft, present, settings) {
  const lineage = await lineageOf(draft);
  if (!lineage || lineage !== (await lineageOf(present)) || (await isBehind(present, draft))) return false;
  await migrate(draft, await appliedMigrations(present));
  const photoStore = createPhotoStore(settings);
  await restoreAccounts(present, draft, ({ storageKey }) => photoStore.exists(storageKey));
  return true;
}

/** Resolves to `{keptPeople?, missed?}`, as far as the present database can be read. */
async function learnFromPresent(draft, settings) {
  const learnt = {};
  try {
    learnt.keptPeople = await withExistingDatabase(settings.database, (present) =>
      keepPeople(draft, present, settings),
    );
  } catch (error) {
    console.log(`The accounts and members in the present database could not be read: ${error.message}`);
  }
  try {
    learnt.missed = await countMissedChanges(draft, settings.database.sqlitePath, keptByDevicesSince());
  } catch (error) {
    console.log(`What the backup lacks could not be counted: ${error.message}`);
  }
  return learnt;
}

async function restorePhotos(db, backup, settings) {
  const { failed } = await copyPhotos(db, backups.photoStoreOf(backup), createPhotoStore(settings));
  // A lost photo is no reason to leave the ledger unrestored.
  if (failed.length) console.error(describeMissing(failed));
}

/** Works on a draft, so that the backup is only ever read and a failure leaves the present database in place. */
async function restoreThrough(draft, backup, settings, { replaces, acceptLoss }) {
  const { database, dataDir } = settings;
  backups.copyDatabaseFiles(backup.folder, draft);
  const { keptPeople, missed } = await withExistingDatabase(backups.databaseOfBackup(draft), async (db) => {
    if ((await fileDamage(db)).length) throw new OperatorError("This backup is damaged. Restore another.");
    const learnt = replaces ? await learnFromPresent(db, settings) : {};
    if (learnt.missed && !acceptLoss) refuseLosses(learnt.missed);
    if (!learnt.keptPeople) await forgetLineage(db);
    await forgetSessionsAndEpoch(db);
    const withPhotos = () => restorePhotos(db, backup, settings);
    await (database.mysqlUrl ? fillMysql(db, database, withPhotos) : withPhotos());
    return learnt;
  });
  if (database.mysqlUrl) for (const file of backups.filesOfDatabaseIn(draft)) fs.rmSync(file);
  // An authority that came with other data, as from a trial start on a new machine, is not the one that phones trust.
  if (!keptPeople || !fs.existsSync(backups.authorityIn(dataDir))) backups.copyAuthority(backup.folder, draft);
  swapInRestored(draft, dataDir);
  console.log("Restored. Start the server and have everyone sign in, on each device that they used.");
  console.log(describeResending(backup, missed));
  console.log(keptPeople ? PEOPLE_KEPT : PEOPLE_OF_BACKUP);
}

export default async function restore(settings, given = settings.backupDir, { replace, acceptLoss }) {
  const releaseFolder = claimFolder(settings.dataDir);
  const draft = path.join(settings.dataDir, "restoring");
  try {
    const backup = chooseBackup(given);
    const replaces = await holdsData(settings.database);
    if (replaces && !replace) {
      throw new OperatorError(`${settings.dataDir} already holds data. Add --replace to set it aside and restore.`);
    }
    backups.removeFolder(draft);
    await restoreThrough(draft, backup, settings, { replaces, acceptLoss });
  } finally {
    backups.removeFolder(draft);
    releaseFolder();
  }
}
