import fs from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import multer from "multer";
import { invalidField, Refusal } from "#domain/errors.js";
import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from "#domain/importing.js";
import { ignoreFailure } from "../ignoreFailure.js";

const LIMITS = { fileSize: MAX_IMPORT_BYTES + 1, files: 1, fields: 10, fieldSize: 4096, fieldNestingDepth: 0 };
const ROOM_FOR_FIELDS = 64 * 1024;
const ABANDONED_AFTER_MS = 24 * 3600 * 1000;

const tooLarge = () =>
  new Refusal("too_large", {
    message: `A file to import may be ${MAX_IMPORT_MEGABYTES} MB. Split it, and import each part.`,
  });

/** Removes what a process left behind when it died during an import. */
async function removeAbandoned(folder) {
  await fs.mkdir(folder, { recursive: true });
  for (const name of await fs.readdir(folder)) {
    const file = path.join(folder, name);
    if (Date.now() - (await fs.stat(file)).mtimeMs > ABANDONED_AFTER_MS) await fs.rm(file);
  }
}

function refusalOf(error) {
  if (error.code === "LIMIT_FILE_SIZE") return tooLarge();
  return error.syscall ? error : new Refusal("malformed", { message: "Send a multipart form with one file, as file." });
}

/** Receives a form's `file` on disk, where waiting costs no memory, for as long as `work(path)` runs. */
export async function withUpload(req, res, work) {
  if (Number(req.headers["content-length"]) > MAX_IMPORT_BYTES + ROOM_FOR_FIELDS) throw tooLarge();
  const dest = path.join(req.app.locals.services.settings.dataDir, "uploads");
  const receive = promisify(multer({ dest, limits: LIMITS }).single("file"));
  await ignoreFailure(removeAbandoned(dest), req.app.locals.services.log, "abandoned uploads were not removed");
  await receive(req, res).catch((error) => Promise.reject(refusalOf(error)));
  if (!req.file) throw invalidField("file", "Choose a CSV or .xlsx file.");
  try {
    if (req.file.size > MAX_IMPORT_BYTES) throw tooLarge();
    return await work(req.file.path);
  } finally {
    await fs.rm(req.file.path, { force: true });
  }
}
