import path from "node:path";
import { fileDamage } from "../../database/queries/audit.js";
import { sizeOfDatabase } from "../../database/queries/backupFacts.js";
import { withDatabase } from "../../database/connection.js";
import { copyToBackup } from "../../database/copy.js";
import { installationIdOf, journalFileOf, journalKeyOf } from "../../database/queries/installation.js";
import { needsUpgrade } from "../../database/migrate.js";
import { flushFolder, makeFolder, rename } from "../../disk.js";
import { OperatorError } from "../../operatorError.js";
import { auditRecords } from "../auditRecords.js";
import { createPhotoStore } from "../photos/store.js";
import { draftOf } from "./drafts.js";
import * as backups from "./folder.js";
import { copyPhotos, describeMissing } from "./photoFiles.js";
import { NoRoom, requireRoom } from "./room.js";
import { whileFlushing } from "./steadyFlush.js";

async function checkRecords(copy) {
  // The audit knows only today's tables.
  const findings = await ((await needsUpgrade(copy)) ? fileDamage(copy) : auditRecords(copy));
  if (!findings.length) return null;
  if ((await fileDamage(copy)).length) throw new OperatorError(`The copy is damaged: ${findings[0]}`);
  return { code: "records_disagree", count: findings.length, message: findings.slice(0, 20).join("\n") };
}

async function backUpPhotos(copy, settings, backup) {
  const store = backups.photoStoreOf(backup);
  async function put(key, bytes) {
    requireRoom(backup.folder, bytes.length);
    await store.put(key, bytes);
  }
  try {
    const { count, failed } = await copyPhotos(copy, createPhotoStore(settings), { ...store, put }, { onlyNew: true });
    const problem = failed.length && { code: "photos_missing", count: failed.length, message: describeMissing(failed) };
    return { count, problem };
  } catch (error) {
    const code = error instanceof NoRoom ? "no_room_for_photos" : "photos_unreadable";
    return { problem: { code, message: `The photos were not all copied. ${error.message}` } };
  }
}

/**
 * Copies one moment of `db` and its photos into a new folder under `parent`, and checks the copy.
 * Resolves to `{folder, photos, problem}`. A backup with a problem is kept, since it is still the best copy of the rest.
 */
export async function makeBackup(
  db,
  settings,
  parent,
  { isAutomatic = false, madeAt = Date.now(), beforeUpgrade } = {},
) {
  const folder = path.resolve(parent, `${isAutomatic ? "automatic" : "benchstock"}-${backups.timeStamp(madeAt)}`);
  const draft = draftOf(folder, settings.dataDir);
  const file = backups.databaseInPlace(draft);
  await makeFolder(draft);
  try {
    requireRoom(draft, await sizeOfDatabase(db));
    // A backup from before the upgrade must open what devices are given after it.
    if (beforeUpgrade) await journalKeyOf(db);
    const journalFile = await journalFileOf(db);
    // The database comes first: a photo's files are stored before its row, and outlive its removal by a day.
    await whileFlushing(file.sqlitePath, () => copyToBackup(db, file));
    const copiedAt = Date.now();
    await backups.copyAuthority(settings.dataDir, draft);
    const { photos, problem, installation } = await withDatabase(file, async (copy) => {
      const inRecords = await checkRecords(copy);
      const { count, problem } = await backUpPhotos(copy, settings, { folder: draft, isAutomatic });
      return { photos: count, problem: inRecords || problem || undefined, installation: await installationIdOf(copy) };
    });
    const number = (backups.backupsIn(parent)[0]?.number ?? 0) + 1;
    const facts = { number, madeAt, copiedAt, installation, journalFile, isAutomatic, beforeUpgrade };
    backups.writeManifest(draft, { ...facts, problem: problem?.code });
    await flushFolder(draft);
    await rename(draft, folder);
    await flushFolder(parent);
    return { folder, photos, problem };
  } finally {
    backups.removeFolder(draft);
  }
}
