import { invalidField, Refusal } from "#domain/errors.js";
import { MAX_IMPORT_ROWS } from "#domain/importing.js";

export const tooLarge = (reason) =>
  new Refusal("too_large", { message: `${reason} Split it into smaller files, and import each.` });

const MAX_UNPACKED_MEGABYTES = 48;

export function requireRoom(unpackedBytes) {
  if (unpackedBytes <= MAX_UNPACKED_MEGABYTES * 2 ** 20) return;
  throw tooLarge(`This workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB.`);
}

export const tooManyRows = () => tooLarge(`This file has more than ${MAX_IMPORT_ROWS.toLocaleString("en-US")} rows.`);

const UNREADABLE = "This file could not be read. Save it as CSV, .xlsx, .xls or .ods, without a password.";
export const unreadable = () => invalidField("file", UNREADABLE);

export const stoppedPartWay = () =>
  new Refusal("server_error", { message: "The import stopped part way. Run it again to add the rest." });
