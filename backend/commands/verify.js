import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import sharp from "sharp";
import { isoTime } from "#domain/clock.js";
import { markOfSeal } from "#domain/seal.js";
import { findMark } from "../database/journal/entries.js";
import { findOrganization } from "../database/queries/organizations.js";
import { countRows } from "../database/queries/audit.js";
import { copyToBackup } from "../database/copy.js";
import { migrate, needsUpgrade } from "../database/migrate.js";
import { triggersOn } from "../database/schema.js";
import { OperatorError } from "../operatorError.js";
import { auditRecords } from "../services/auditRecords.js";
import { copyDatabaseFiles, databaseOfBackup, photoStoreOf, removeFolder } from "../services/backups/folder.js";
import { checkPhotoFiles } from "../services/backups/photoFiles.js";
import { createPhotoStore } from "../services/photos/store.js";
import { chooseBackup } from "./chooseBackup.js";
import { withExistingDatabase, withLiveDatabase } from "./stores.js";

/** Decoding it, however small, reads the whole file. */
const isWholeImage = (bytes) =>
  sharp(bytes)
    .resize(8)
    .toBuffer()
    .then(Boolean, () => false);

function auditPhotos(db, store) {
  return checkPhotoFiles(db, async (key) => {
    const bytes = await store.read(key);
    return bytes?.length && isWholeImage(bytes);
  });
}

async function auditSeal(db, seal) {
  const entry = await findMark(db, markOfSeal(seal));
  const organization = entry && (await findOrganization(db, "id", entry.orgId));
  if (!organization) return [`No ledger here has the seal ${seal}. It was mistyped, or the ledger has been rewritten.`];
  console.log(`That seal stands for the ledger of ${organization.name} as of ${isoTime(entry.madeAt)}.`);
  return [];
}

async function report(db, photoStore, seal) {
  const inRecords = [...(await auditRecords(db)), ...(seal ? await auditSeal(db, seal) : [])];
  const photos = await auditPhotos(db, photoStore);
  const problems = [...inRecords, ...photos.failed.map((key) => `The photo file ${key} is missing or damaged.`)];
  const [items, transactions] = [await countRows(db, "items"), await countRows(db, "transactions")];
  console.log(`Checked ${items} items, ${transactions} transactions and ${photos.count} photos.`);
  if ((await triggersOn(db, "transactions")).length < 2) {
    console.log("This database lacks the triggers that refuse changes to the ledger. See docs/scaling.md.");
  }
  if (problems.length) throw new OperatorError([...problems, `Problems found: ${problems.length}.`].join("\n"));
  console.log("Everything agrees.");
}

/** For a database that may be read-only, or from an earlier release: checks an upgraded copy that `fill` makes. */
async function reportOnCopy(fill, photoStore, seal) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "benchstock-verify-"));
  try {
    await fill(folder);
    await withExistingDatabase(databaseOfBackup(folder), async (db) => {
      await migrate(db);
      await report(db, photoStore, seal);
    });
  } finally {
    removeFolder(folder);
  }
}

const verifyBackup = (backup, seal) =>
  reportOnCopy((folder) => copyDatabaseFiles(backup.folder, folder), photoStoreOf(backup), seal);

export default function verify(settings, backup, { seal }) {
  if (backup) return verifyBackup(chooseBackup(backup), seal);
  const photoStore = createPhotoStore(settings);
  return withLiveDatabase(settings.database, async (db) => {
    if (!(await needsUpgrade(db))) return report(db, photoStore, seal);
    return reportOnCopy((folder) => copyToBackup(db, databaseOfBackup(folder)), photoStore, seal);
  });
}
