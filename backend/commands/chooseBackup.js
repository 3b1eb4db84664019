import { OperatorError } from "../operatorError.js";
import { backupsIn, readBackup } from "../services/backups/folder.js";

/** A time with no zone is this computer's. */
export function readTime(text) {
  const time = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d/.test(text) ? Date.parse(text) : NaN;
  if (!time) throw new OperatorError('Give the time as "2027-01-25 14:30", or as 2027-01-25T14:30Z for UTC.');
  console.log(`Restoring to ${new Date(time).toString()}`);
  return time;
}

/** The backup that a folder is, or else the newest of those in it. It holds nothing from after the time `to`. */
export function chooseBackup(folder, to = Infinity) {
  const named = readBackup(folder);
  const backups = named ? [named] : backupsIn(folder);
  if (!backups.length) throw new OperatorError(`${folder} is not a finished backup, and holds none.`);
  if (new Set(backups.flatMap(({ installation }) => installation ?? [])).size > 1) {
    throw new OperatorError(`${folder} holds backups of several installations. Name one of its dated folders.`);
  }
  const chosen = backups.find(({ madeAt, copiedAt = madeAt ?? Date.now() }) => copiedAt <= to);
  if (!chosen) throw new OperatorError(`${folder} holds no backup from before that time.`);
  if (!named) console.log(`The newest backup is ${chosen.folder}`);
  return chosen;
}
