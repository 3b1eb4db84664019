import readXlsxFile from "read-excel-file/node";
import { Parse } from "unzipper-esm";
import { Refusal } from "#domain/errors.js";
import { tooLarge, unreadable } from "../refusals.js";

const MAX_UNPACKED_MEGABYTES = 48;

/** Counts what the workbook really unpacks to, since the sizes that it declares can be false. */
function requireModestSize(bytes) {
  return new Promise((resolve, reject) => {
    const archive = Parse();
    let unpacked = 0;
    function measure(entry) {
      entry.on("error", reject).on("data", ({ length }) => {
        unpacked += length;
        if (unpacked <= MAX_UNPACKED_MEGABYTES * 1024 * 1024) return;
        entry.pause();
        reject(tooLarge(`This workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB.`));
      });
    }
    archive.on("entry", measure).on("error", reject).on("finish", resolve).end(bytes);
  });
}

/** A workbook's sheets, as `{sheet, data}`. */
export async function sheetsOf(bytes) {
  try {
    await requireModestSize(bytes);
    return await readXlsxFile(bytes);
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}
