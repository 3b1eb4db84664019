import fs from "node:fs/promises";
import { invalidField } from "#domain/errors.js";
import { MAX_IMPORT_BYTES } from "#domain/importing.js";
import { receiveForm } from "./upload.js";

const FORM = { maxBytes: MAX_IMPORT_BYTES, maxFieldBytes: 256 * 1024, advice: "Split it, and import each part." };

/** Receives a form's `file` on disk, where waiting costs no memory, for as long as `work(path)` runs. */
export async function withUpload(req, res, work) {
  await receiveForm(req, res, FORM);
  if (!req.file) throw invalidField("file", "Choose a CSV file or a workbook.");
  try {
    return await work(req.file.path);
  } finally {
    await fs.rm(req.file.path, { force: true });
  }
}
