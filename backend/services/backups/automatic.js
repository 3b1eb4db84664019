import fs from "node:fs";
import path from "node:path";
import { sizeOfDatabase } from "../../database/queries/backupFacts.js";
import { withDatabase } from "../../database/connection.js";
import { refuseIfReadOnly } from "../../database/engines/folderLock.js";
import { installationIdOf } from "../../database/queries/installation.js";
import { makeFolder } from "../../disk.js";
import { journalFolderIn, removeFilesBefore } from "../journal/files.js";
import { automaticDraftsIn, removeAbandonedDrafts } from "./drafts.js";
import { backupsIn, databaseInPlace, removeBackup, sharedPhotosIn } from "./folder.js";
import { makeBackup } from "./make.js";
import { checkPhotoFiles } from "./photoFiles.js";
import { roomIn } from "./room.js";
import { outdated, toFree } from "./thinning.js";

// Beside the next copy, old backups give way until the data has room to double.
const COPIES_OF_ROOM = 2;

const automaticIn = (parent) => backupsIn(parent).filter(({ isAutomatic }) => isAutomatic);
const sizeOf = ({ folder }) => fs.statSync(databaseInPlace(folder).sqlitePath).size;

async function removeAll(backups) {
  for (const backup of backups) await removeBackup(backup);
}

async function makeRoom(parent, own, size) {
  const choices = [COPIES_OF_ROOM, 1].map((copies) => toFree(own, copies * size - roomIn(parent), sizeOf));
  await removeAll(choices.find(({ length }) => length) ?? []);
}

/** Removes the shared photo files that no backup lists any more. Those from after the time `before` are the journal's. */
async function removeUnlistedPhotos(parent, before) {
  const root = path.join(sharedPhotosIn(parent).dataDir, "photos");
  if (!fs.existsSync(root)) return;
  const unlisted = new Set(fs.readdirSync(root, { recursive: true }).filter((name) => /\.(jpg|part)$/.test(name)));
  const folders = automaticIn(parent).map(({ folder }) => folder);
  for (const folder of folders) {
    if (!unlisted.size) return;
    await withDatabase(databaseInPlace(folder), (db) =>
      checkPhotoFiles(db, (key) => unlisted.delete(path.normalize(key)) || true),
    );
  }
  // Another server that shares the folder may be counting on any photo. Its draft becomes a backup, so that is sought last.
  if (automaticDraftsIn(parent).length || automaticIn(parent).some(({ folder }) => !folders.includes(folder))) return;
  const isOld = (file) => fs.statSync(file, { throwIfNoEntry: false })?.mtimeMs < before;
  for (const file of [...unlisted].map((name) => path.join(root, name)).filter(isOld)) fs.rmSync(file, { force: true });
}

/**
 * Makes a backup in BACKUP_DIR, and thins the installation's earlier ones. Those made by hand are never touched.
 * It is to be run through `asOnlyBackup`.
 */
export async function makeAutomaticBackup(db, settings, { madeAt, beforeUpgrade }) {
  const { backupDir, dataDir } = settings;
  await makeFolder(backupDir);
  refuseIfReadOnly(backupDir);
  const id = await installationIdOf(db);
  const own = () => automaticIn(backupDir).filter(({ installation }) => installation === id);
  const [before, startedAt] = [own().length, Date.now()];
  removeAbandonedDrafts(backupDir, dataDir);
  await makeRoom(backupDir, own(), await sizeOfDatabase(db));
  const made = await makeBackup(db, settings, backupDir, { isAutomatic: true, madeAt, beforeUpgrade });
  await removeAll(outdated(own()));
  const journal = journalFolderIn(backupDir, id);
  await makeFolder(journal);
  await removeFilesBefore(journal, Math.min(...own().map(({ journalFile = 0 }) => journalFile)));
  // An old backup that cannot be read may list any photo, so none goes, and the new backup stands.
  if (own().length <= before)
    await removeUnlistedPhotos(backupDir, startedAt).catch((error) => (made.warning = error.message));
  return made;
}
