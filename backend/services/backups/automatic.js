import fs from "node:fs";
import path from "node:path";
import { sizeOfDatabase } from "../../database/backups/backupFacts.js";
import { withDatabase } from "../../database/connection.js";
import { claimBackupFolder } from "../../database/engines/folderLock.js";
import { installationIdOf } from "../../database/queries/installation.js";
import { backupsIn, databaseOfBackup, removeBackup, removeFolder, sharedPhotosIn, UNFINISHED } from "./folder.js";
import { makeBackup } from "./make.js";
import { checkPhotoFiles } from "./photoFiles.js";
import { roomIn } from "./room.js";
import { outdated, toFree } from "./thinning.js";

// Beside the next copy, old backups give way until the data has room to double.
const COPIES_OF_ROOM = 2;

const automaticIn = (parent) => backupsIn(parent).filter(({ isAutomatic }) => isAutomatic);
const sizeOf = ({ folder }) => fs.statSync(databaseOfBackup(folder).sqlitePath).size;

function removeUnfinished(parent) {
  for (const name of fs.readdirSync(parent)) {
    if (name.startsWith("automatic-") && name.endsWith(UNFINISHED)) removeFolder(path.join(parent, name));
  }
}

function makeRoom(parent, own, size) {
  const choices = [COPIES_OF_ROOM, 1].map((copies) => toFree(own, copies * size - roomIn(parent), sizeOf));
  choices.find(({ length }) => length)?.forEach(removeBackup);
}

/** Removes the shared photo files that no backup lists any more. */
async function removeUnlistedPhotos(parent) {
  const root = path.join(sharedPhotosIn(parent).dataDir, "photos");
  if (!fs.existsSync(root)) return;
  const unlisted = new Set(fs.readdirSync(root, { recursive: true }).filter((name) => /\.(jpg|part)$/.test(name)));
  for (const { folder } of automaticIn(parent)) {
    if (!unlisted.size) return;
    await withDatabase(databaseOfBackup(folder), (db) =>
      checkPhotoFiles(db, (key) => unlisted.delete(path.normalize(key)) || true),
    );
  }
  for (const name of unlisted) fs.rmSync(path.join(root, name));
}

/** Makes a backup in BACKUP_DIR, and thins the installation's earlier ones. Those made by hand are never touched. */
export async function makeAutomaticBackup(db, settings, { madeAt, beforeUpgrade }) {
  const { backupDir } = settings;
  const release = claimBackupFolder(backupDir);
  try {
    const id = await installationIdOf(db);
    const own = () => automaticIn(backupDir).filter(({ installation }) => installation === id);
    const before = own().length;
    removeUnfinished(backupDir);
    makeRoom(backupDir, own(), await sizeOfDatabase(db));
    const made = await makeBackup(db, settings, backupDir, { isAutomatic: true, madeAt, beforeUpgrade });
    outdated(own()).forEach(removeBackup);
    // An old backup that cannot be read may list any photo, so none goes, and the new backup stands.
    if (own().length <= before) await removeUnlistedPhotos(backupDir).catch((error) => (made.warning = error.message));
    return made;
  } finally {
    release();
  }
}
