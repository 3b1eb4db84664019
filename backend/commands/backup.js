import fs from "node:fs/promises";
import path from "node:path";
import { withDatabase } from "../database/connection.js";
import { copyToFile, wipeWhatIsDeleted } from "../database/copy.js";
import { forgetSessionsAndEpoch, placeHold } from "../database/installation.js";
import { createPhotoStore } from "../services/photos/store.js";
import { embeddedDatabase } from "../settings.js";
import { refuseIfOnHold } from "./holds.js";
import { copyPhotos } from "./photoFiles.js";
import { timeStamp, withExistingDatabase } from "./stores.js";

/** The database comes first: a photo's files are stored before its row, so every row that is copied has them. */
async function copyInto(folder, settings) {
  const copy = embeddedDatabase(folder);
  await withExistingDatabase(settings.database, async (db) => {
    await refuseIfOnHold(db);
    await fs.mkdir(folder, { recursive: true });
    await copyToFile(db, copy.sqlitePath);
  });
  return withDatabase(copy, async (db) => {
    // Whoever finds a backup must not be able to make tokens for the live server from it.
    await wipeWhatIsDeleted(db);
    await forgetSessionsAndEpoch(db);
    await placeHold(db, "backup");
    return copyPhotos(db, createPhotoStore(settings), createPhotoStore({ dataDir: folder }));
  });
}

export default async function backup(settings, parent) {
  const folder = path.resolve(parent, `benchstock-${timeStamp()}`);
  const unfinished = `${folder}.unfinished`;
  try {
    const photos = await copyInto(unfinished, settings);
    await fs.rename(unfinished, folder);
    console.log(`Backed up the database and ${photos} photos to ${folder}`);
  } finally {
    await fs.rm(unfinished, { recursive: true, force: true, maxRetries: 3 });
  }
}
