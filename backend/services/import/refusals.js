import { invalidField, Refusal } from "#domain/errors.js";
import { MAX_IMPORT_ROWS } from "#domain/importing.js";

export const tooLarge = (reason) =>
  new Refusal("too_large", { message: `${reason} Split it into smaller files, and import each.` });

export const tooManyRows = () => tooLarge(`This file has more than ${MAX_IMPORT_ROWS.toLocaleString("en-US")} rows.`);

export const unreadable = () =>
  invalidField(
    "file",
    "This file could not be read. Save it as CSV, .xlsx, .xls or .ods, without a password, and try again.",
  );

export const stoppedPartWay = () =>
  new Refusal("server_error", { message: "The import stopped part way. Run it again to add the rest." });
