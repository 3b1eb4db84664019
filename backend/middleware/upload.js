import { promisify } from "node:util";
import multer from "multer";
import { invalidField, Refusal } from "#domain/errors.js";

const ROOM_FOR_FIELDS = 64 * 1024;
const FORM_LIMITS = { files: 1, fields: 16, fieldSize: 1024, fieldNestingDepth: 0 };

/**
 * Reads a multipart form into `req.body`, and its one `file` into `req.file`: in memory, or on disk if a `folder` is
 * given. `advice` is added to the refusal of a file past `maxBytes`.
 */
export async function receiveForm(req, res, { maxBytes, maxFieldBytes = FORM_LIMITS.fieldSize, folder, advice = "" }) {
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
  const limits = { ...FORM_LIMITS, fileSize: maxBytes, fieldSize: maxFieldBytes };
  const read = promisify(multer({ dest: folder, limits }).single("file"));
  await read(req, res).catch((error) => Promise.reject(refusalFor(error)));
}

/** Reads a form's one file into memory. It comes after a route's guard. */
export const fileUpTo = (maxBytes) => (req, res, next) => receiveForm(req, res, { maxBytes }).then(next, next);
