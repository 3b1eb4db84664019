import fs from "node:fs";
import { OperatorError } from "../../operatorError.js";

const MOST_KEPT_FREE = 500 * 2 ** 20;

export class NoRoom extends OperatorError {
  constructor(folder) {
    super(`The disk of ${folder} has too little room for a backup. Make room, or back up to another disk.`);
  }
}

/** The bytes that backups may still take. A tenth of the disk, or 500 MB if that is less, is left for everything else. */
export const spareBytes = ({ bavail, blocks, bsize }) =>
  bavail * bsize - Math.min((blocks * bsize) / 10, MOST_KEPT_FREE);
export const roomIn = (folder) => spareBytes(fs.statfsSync(folder));

export function requireRoom(folder, bytes) {
  if (roomIn(folder) < bytes) throw new NoRoom(folder);
}

/** Whether the loss of one disk could take both the data and its backups. */
export const sharesDiskWithData = ({ dataDir, backupDir, database, s3 }) =>
  (!!database.sqlitePath || !s3) && fs.existsSync(backupDir) && fs.statSync(backupDir).dev === fs.statSync(dataDir).dev;
