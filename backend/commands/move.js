import fs from "node:fs";
import { claimFolder } from "../database/engines/folderLock.js";
import { holdOn, placeHold } from "../database/queries/installation.js";
import { OperatorError } from "../operatorError.js";
import { createPhotoStore } from "../services/photos/store.js";
import { embeddedDatabase } from "../settings.js";
import { fillMysql, fillPhotoStore, withExistingDatabase, withLiveDatabase } from "./stores.js";

async function movePhotos(db, settings) {
  if (!settings.s3) return;
  const folder = createPhotoStore({ dataDir: settings.dataDir });
  const count = await fillPhotoStore(db, folder, settings);
  console.log(`Copied ${count} photos to the bucket in S3_URL.`);
}

/** Sessions and the epoch go along, so phones carry on as if nothing had happened. */
async function moveDatabase(db, settings) {
  await fillMysql(db, settings.database, () => movePhotos(db, settings));
  await placeHold(db, "moved");
  console.log("Copied the database to DATABASE_URL.");
}

const isInService = async (embedded) =>
  fs.existsSync(embedded.sqlitePath) && (await withExistingDatabase(embedded, holdOn)) !== "moved";

export default async function move(settings) {
  const { dataDir, database, s3 } = settings;
  if (!database.mysqlUrl && !s3) throw new OperatorError("Set DATABASE_URL, S3_URL or both to say where to move.");
  const releaseFolder = await claimFolder(dataDir);
  try {
    const embedded = embeddedDatabase(dataDir);
    if (database.mysqlUrl && (await isInService(embedded))) {
      await withLiveDatabase(embedded, (db) => moveDatabase(db, settings));
    } else if (s3) {
      await withExistingDatabase(database, (db) => movePhotos(db, settings));
    } else {
      throw new OperatorError(`${dataDir} holds no database that is still to be moved.`);
    }
  } finally {
    releaseFolder();
  }
  console.log("Start the server with these same settings.");
}
