import multer from "multer";
import { invalidField, Refusal } from "#domain/errors.js";

const ROOM_FOR_FIELDS = 64 * 1024;
const FORM_LIMITS = { files: 1, fields: 16, fieldSize: 1024, fieldNestingDepth: 0 };

/** Reads a multipart form, with its one `file` into memory. It comes after a route's guard. */
export function fileUpTo(maxBytes) {
  const readForm = multer({ limits: { ...FORM_LIMITS, fileSize: maxBytes } }).single("file");
  const tooLarge = () => new Refusal("too_large", { message: `The file may be at most ${maxBytes / 2 ** 20} MB.` });

  function refusalFor({ code }) {
    if (code === "LIMIT_FILE_SIZE") return tooLarge();
    if (code === "LIMIT_UNEXPECTED_FILE" || code === "LIMIT_FILE_COUNT") {
      return invalidField("file", "Send one file, in the field named file.");
    }
    return new Refusal("malformed", { message: "The upload was cut off, or is not a well-formed form." });
  }

  return (req, res, next) => {
    if (Number(req.headers["content-length"]) > maxBytes + ROOM_FOR_FIELDS) throw tooLarge();
    readForm(req, res, (error) => next(error && refusalFor(error)));
  };
}
