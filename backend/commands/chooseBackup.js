import { OperatorError } from "../operatorError.js";
import { backupsIn, readBackup } from "../services/backups/folder.js";

/** The backup that a folder is, or else the newest of those in it. */
export function chooseBackup(folder) {
  const named = readBackup(folder);
  if (named) return named;
  const backups = backupsIn(folder);
  if (!backups.length) throw new OperatorError(`${folder} is not a finished backup, and holds none.`);
  if (new Set(backups.flatMap(({ installation }) => installation ?? [])).size > 1) {
    throw new OperatorError(`${folder} holds backups of several installations. Name one of its dated folders.`);
  }
  console.log(`The newest backup is ${backups[0].folder}`);
  return backups[0];
}
