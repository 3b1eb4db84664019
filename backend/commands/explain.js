import { outageOf } from "../database/engine.js";
import { OperatorError } from "../operatorError.js";

const DAMAGED = /^SQLITE_(CORRUPT|NOTADB)/;
const BAD_FOLDER = /^(EACCES|EPERM|EROFS|EEXIST|ENOTDIR|SQLITE_CANTOPEN|SQLITE_READONLY)/;
const BAD_DATABASE = /^(POOL_|ER_(DB)?ACCESS_DENIED|ER_BAD_DB)/;

/** What to tell whoever runs the server about a command that failed. Only a fault of our own shows its stack. */
export function explain(error) {
  const { code = "", message } = error;
  if (error instanceof OperatorError) return message;
  if (outageOf(error)?.code === "disk_full") return "The disk is full. Make room, then try again.";
  if (DAMAGED.test(code)) return `The database file is damaged (${message}). Restore a sound backup.`;
  if (BAD_FOLDER.test(code)) return `A folder cannot be used (${message}). Check its name and owner, and DATA_DIR.`;
  if (/^S3/.test(error.name) || message === "fetch failed") return `The bucket in S3_URL cannot be used (${message}).`;
  if (error.fatal || BAD_DATABASE.test(code))
    return `The database in DATABASE_URL cannot be used (${message || code}).`;
  return error.stack;
}
