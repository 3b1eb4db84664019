import fs from "node:fs/promises";
import path from "node:path";
import { invalidField } from "#domain/errors.js";
import { MAX_IMPORT_BYTES } from "#domain/importing.js";
import { ignoreFailure } from "../ignoreFailure.js";
import { receiveForm } from "./upload.js";

const FORM = { maxBytes: MAX_IMPORT_BYTES, maxFieldBytes: 64 * 1024, advice: "Split it, and import each part." };
const ABANDONED_AFTER_MS = 24 * 3600 * 1000;

/** Removes what a process left behind when it died during an import. */
async function removeAbandoned(folder) {
  await fs.mkdir(folder, { recursive: true });
  for (const name of await fs.readdir(folder)) {
    const file = path.join(folder, name);
    if (Date.now() - (await fs.stat(file)).mtimeMs > ABANDONED_AFTER_MS) await fs.rm(file);
  }
}

/** Receives a form's `file` on disk, where waiting costs no memory, for as long as `work(path)` runs. */
export async function withUpload(req, res, work) {
  const { settings, log } = req.app.locals.services;
  const folder = path.join(settings.dataDir, "uploads");
  await ignoreFailure(removeAbandoned(folder), log, "abandoned uploads were not removed");
  await receiveForm(req, res, { ...FORM, folder });
  if (!req.file) throw invalidField("file", "Choose a CSV or .xlsx file.");
  try {
    return await work(req.file.path);
  } finally {
    await fs.rm(req.file.path, { force: true });
  }
}
