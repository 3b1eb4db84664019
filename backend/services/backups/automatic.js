import fs from "node:fs";
import path from "node:path";
import { sizeOfDatabase } from "../../database/queries/backupFacts.js";
import { withDatabase } from "../../database/connection.js";
import { claimBackupFolder } from "../../database/engines/folderLock.js";
import { installationIdOf } from "../../database/queries/installation.js";
import { journalFolderIn, removeFilesBefore } from "../journal/files.js";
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

/** Removes the shared photo files that no backup lists any more. Those from after the time `before` are the journal's. */
async function removeUnlistedPhotos(parent, before) {
  const root = path.join(sharedPhotosIn(parent).dataDir, "photos");
  if (!fs.existsSync(root)) return;
  const unlisted = new Set(fs.readdirSync(root, { recursive: true }).filter((name) => /\.(jpg|part)$/.test(name)));
  for (const { folder } of automaticIn(parent)) {
    if (!unlisted.size) return;
    await withDatabase(databaseOfBackup(folder), (db) =>
      checkPhotoFiles(db, (key) => unlisted.delete(path.normalize(key)) || true),
    );
  }
  const isOld = (file) => fs.statSync(file, { throwIfNoEntry: false })?.mtimeMs < before;
  for (const file of [...unlisted].map((name) => path.join(root, name)).filter(isOld)) fs.rmSync(file);
}

/** Makes a backup in BACKUP_DIR, and thins the installation's earlier ones. Those made by hand are never touched. */
export async function makeAutomaticBackup(db, settings, { madeAt, beforeUpgrade }) {
  const { backupDir } = settings;
  const release = claimBackupFolder(backupDir);
  try {
    const id = await installationIdOf(db);
    const own = () => automaticIn(backupDir).filter(({ installation }) => installation === id);
    const [before, startedAt] = [own().length, Date.now()];
    removeUnfinished(backupDir);
    makeRoom(backupDir, own(), await sizeOfDatabase(db));
    const made = await makeBackup(db, settings, backupDir, { isAutomatic: true, madeAt, beforeUpgrade });
    outdated(own()).forEach(removeBackup);
    const journal = journalFolderIn(backupDir, id);
    fs.mkdirSync(journal, { recursive: true, mode: 0o700 });
    await removeFilesBefore(journal, Math.min(...own().map(({ journalFile = 0 }) => journalFile)));
    // An old backup that cannot be read may list any photo, so none goes, and the new backup stands.
    if (own().length <= before)
      await removeUnlistedPhotos(backupDir, startedAt).catch((error) => (made.warning = error.message));
    return made;
  } finally {
    release();
  }
}
