import { OperatorError } from "../operatorError.js";
import { makeBackup } from "../services/backups/make.js";
import { withLiveDatabase } from "./stores.js";

export default async function backup(settings, parent = settings.backupDir) {
  const { folder, photos, problem } = await withLiveDatabase(settings.database, (db) =>
    makeBackup(db, settings, parent),
  );
  if (problem) throw new OperatorError(`${problem.message}\nThe rest was backed up to ${folder}`);
  console.log(`Backed up the database and ${photos} photos to ${folder}`);
}
