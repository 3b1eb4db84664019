import fs from "node:fs";
import path from "node:path";
import { fileDamage } from "../database/audit.js";
import { claimFolder } from "../database/folderLock.js";
import { forgetLineage, forgetSessionsAndEpoch, liftHold, lineageOf } from "../database/installation.js";
import { migrate } from "../database/migrate.js";
import { restoreAccounts } from "../database/restoreAccounts.js";
import { OperatorError } from "../operatorError.js";
import { createPhotoStore } from "../services/photos/store.js";
import { embeddedDatabase } from "../settings.js";
import { copyPhotos } from "./photoFiles.js";
import { fillMysql, timeStamp, withExistingDatabase } from "./stores.js";

const PEOPLE_KEPT = "Accounts, passwords and members were kept from the database that was there.";
const PEOPLE_OF_BACKUP = "Accounts, members and sections are as they were at the backup, so have admins check them.";

/** A database that was not closed cleanly keeps its latest commits in a second file. */
const filesOfDatabaseIn = (folder) =>
  ["", "-wal", "-shm"].map((ending) => embeddedDatabase(folder).sqlitePath + ending).filter(fs.existsSync);

function transferDatabase(transfer, from, to) {
  fs.mkdirSync(to, { recursive: true });
  for (const file of filesOfDatabaseIn(from)) transfer(file, path.join(to, path.basename(file)));
}

function copyPrivately(file, copy) {
  fs.copyFileSync(file, copy);
  fs.chmodSync(copy, 0o600);
}

function checkRequest(settings, backup, replace) {
  if (!fs.existsSync(embeddedDatabase(backup).sqlitePath) || path.resolve(backup).endsWith(".unfinished")) {
    throw new OperatorError(`${backup} is not a finished backup. Name one of the dated folders that backup makes.`);
  }
  if (settings.database.sqlitePath && filesOfDatabaseIn(settings.dataDir).length && !replace) {
    throw new OperatorError(`${settings.dataDir} already holds data. Add --replace to set it aside and restore.`);
  }
}

function putIntoService(draft, dataDir) {
  if (filesOfDatabaseIn(dataDir).length) {
    const aside = path.join(dataDir, `replaced-${timeStamp()}`);
    transferDatabase(fs.renameSync, dataDir, aside);
    console.log(`The database that was there is now in ${aside}`);
  }
  transferDatabase(fs.renameSync, draft, dataDir);
}

/** Phones resend stock changes, but nothing resends a removal or a new password. Resolves to whether those were kept. */
const keepPeople = (draft, present) =>
  withExistingDatabase(present, async (db) => {
    const lineage = await lineageOf(draft);
    if (!lineage || lineage !== (await lineageOf(db))) return false;
    await migrate(draft);
    await restoreAccounts(db, draft);
    return true;
  }).catch((error) => {
    console.log(`The accounts and members in the present database could not be read: ${error.message}`);
    return false;
  });

/** Works on a draft, so that the backup is only ever read and a failure leaves the present database in place. */
async function restoreThrough(draft, backup, settings) {
  const { database, dataDir } = settings;
  transferDatabase(copyPrivately, backup, draft);
  const replaces = database.sqlitePath && fs.existsSync(database.sqlitePath);
  let keptPeople;
  await withExistingDatabase(embeddedDatabase(draft), async (db) => {
    if ((await fileDamage(db)).length) throw new OperatorError("This backup is damaged. Restore another.");
    keptPeople = replaces && (await keepPeople(db, database));
    if (!keptPeople) await forgetLineage(db);
    await forgetSessionsAndEpoch(db);
    await liftHold(db);
    const restorePhotos = () => copyPhotos(db, createPhotoStore({ dataDir: backup }), createPhotoStore(settings));
    await (database.mysqlUrl ? fillMysql(db, database, restorePhotos) : restorePhotos());
  });
  if (database.sqlitePath) putIntoService(draft, dataDir);
  console.log("Restored. Start the server and have everyone sign in: their devices resend what the backup missed.");
  console.log(keptPeople ? PEOPLE_KEPT : PEOPLE_OF_BACKUP);
}

export default async function restore(settings, backup, { replace }) {
  const releaseFolder = claimFolder(settings.dataDir);
  const draft = path.join(settings.dataDir, "restoring");
  const discardDraft = () => fs.rmSync(draft, { recursive: true, force: true });
  try {
    checkRequest(settings, backup, replace);
    discardDraft();
    await restoreThrough(draft, backup, settings);
  } finally {
    discardDraft();
    releaseFolder();
  }
}
