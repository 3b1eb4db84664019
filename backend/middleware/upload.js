import fs from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import multer from "multer";
import { invalidField, Refusal } from "#domain/errors.js";
import { makeFolder } from "../disk.js";
import { ignoreFailure } from "../ignoreFailure.js";
import { roomForUpload } from "./largeBodies.js";

const ROOM_FOR_FIELDS = 64 * 1024;
const ABANDONED_AFTER_MS = 24 * 3600 * 1000;
const FORM_LIMITS = { files: 1, fields: 16, fieldSize: 1024, fieldNestingDepth: 0 };

/** Removes what a process left behind when it died during an upload. */
async function removeAbandoned(folder) {
  await makeFolder(folder);
  for (const name of await fs.readdir(folder)) {
    const file = path.join(folder, name);
    // Another request may have just finished with it.
    const { mtimeMs } = await fs.stat(file).catch(() => ({ mtimeMs: Infinity }));
    if (Date.now() - mtimeMs > ABANDONED_AFTER_MS) await fs.rm(file, { force: true });
  }
}

/**
 * Reads a multipart form into `req.body`, and its one `file` onto the disk, where waiting costs no memory.
 * The caller removes `req.file.path`. `advice` is added to the refusal of a file past `maxBytes`.
 */
export async function receiveForm(req, res, { maxBytes, maxFieldBytes = FORM_LIMITS.fieldSize, advice = "" }) {
  const { settings, log } = req.app.locals.services;
  const folder = path.join(settings.dataDir, "uploads");
  const tooLarge = () =>
    new Refusal("too_large", { message: `The file may be at most ${maxBytes / 2 ** 20} MB. ${advice}`.trim() });

  function refusalFor(error) {
    if (error.code === "LIMIT_FILE_SIZE") return tooLarge();
    if (error.code === "LIMIT_UNEXPECTED_FILE" || error.code === "LIMIT_FILE_COUNT") {
      return invalidField("file", "Send one file, in the field named file.");
    }
    const isDiskFault = !!error.syscall;
    if (isDiskFault) return error;
    return new Refusal("malformed", { message: "The upload was cut off, or is not a well-formed form." });
  }

  if (Number(req.headers["content-length"]) > maxBytes + maxFieldBytes + ROOM_FOR_FIELDS) throw tooLarge();
  await roomForUpload(req, res);
  await ignoreFailure(removeAbandoned(folder), log, "abandoned uploads were not removed");
  const limits = { ...FORM_LIMITS, fileSize: maxBytes, fieldSize: maxFieldBytes };
  const read = promisify(multer({ dest: folder, limits }).single("file"));
  await read(req, res).catch((error) => Promise.reject(refusalFor(error)));
}

/** Reads a form's one file into `req.file.buffer`, once all of it has come. It comes after a route's guard. */
export const fileUpTo = (maxBytes) => async (req, res, next) => {
  await receiveForm(req, res, { maxBytes });
  if (!req.file) return next();
  try {
    await req.app.locals.bodyRooms.forPhoto(res, 2 * req.file.size);
    req.file.buffer = await fs.readFile(req.file.path);
  } finally {
    await fs.rm(req.file.path, { force: true });
  }
  next();
};
