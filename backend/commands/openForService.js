import fs from "node:fs";
import path from "node:path";
import { openDatabase } from "../database/connection.js";
import { asOnlyBackup, refuseIfReadOnly } from "../database/engines/folderLock.js";
import { beginUpgrade, endUpgrade, isUpgrading } from "../database/queries/installation.js";
import { appliedMigrations, needsUpgrade } from "../database/migrate.js";
import { OperatorError } from "../operatorError.js";
import { makeAutomaticBackup } from "../services/backups/automatic.js";
import { backupsIn, filesOfDatabaseIn } from "../services/backups/folder.js";
import { explain } from "./explain.js";
import { refuseIfOnHold } from "./stores.js";

const placesWritten = ({ dataDir, database, s3 }) => [
  dataDir,
  ...(database.sqlitePath ? filesOfDatabaseIn(dataDir) : []),
  ...(s3 ? [] : [path.join(dataDir, "photos")]),
];

/** A server that is restarted after its data was lost would otherwise serve nothing, and back that up. */
function refuseIfDataWasLost({ backupDir }) {
  if (!backupsIn(backupDir).some(({ isAutomatic }) => isAutomatic)) return;
  throw new OperatorError(
    `The database is empty, but ${backupDir} holds backups. Run "benchstock restore" to put the newest into service. ` +
      "To start with no data, move that folder away or set BACKUP_DIR.",
  );
}

async function backUpBeforeUpgrade(db, settings) {
  // MySQL cannot undo an upgrade that was cut short, and the backup from before that is the one to keep.
  if (settings.database.mysqlUrl && (await isUpgrading(db))) return;
  console.log("Backing up before the upgrade.");
  const backUp = () => makeAutomaticBackup(db, settings, { beforeUpgrade: true });
  const { folder, problem } = await asOnlyBackup(settings.dataDir, backUp).catch((error) => {
    throw new OperatorError(`The upgrade has not begun, since its backup in BACKUP_DIR failed. ${explain(error)}`);
  });
  console.log(problem ? `${problem.message}\nThe rest was backed up to ${folder}` : `Backed up to ${folder}`);
  await beginUpgrade(db);
}

/** Opens the database for a server, and upgrades it, unless serving it could lose changes. */
export async function openForService(settings) {
  placesWritten(settings).filter(fs.existsSync).forEach(refuseIfReadOnly);
  const db = await openDatabase(settings.database, async (found) => {
    await refuseIfOnHold(found);
    if (!(await appliedMigrations(found)).length) refuseIfDataWasLost(settings);
    if (await needsUpgrade(found)) await backUpBeforeUpgrade(found, settings);
  });
  if (await isUpgrading(db)) await endUpgrade(db);
  return db;
}
