import zlib from "node:zlib";
import * as v from "valibot";
import { Refusal } from "#domain/errors.js";
import { IMPORT_FIELDS } from "#domain/importing.js";
import { itemFields } from "#domain/items.js";
import { parse } from "#domain/parse.js";
import { canSomewhere } from "#domain/permissions.js";
import { idSchema } from "#domain/text.js";
import { withUpload } from "../middleware/importUpload.js";
import { importItems, readComponentSheet } from "../services/import/index.js";
import { MAX_COLUMNS } from "../services/import/reading/header.js";
import { timeZoneSchema, wholeNumber } from "./querySchemas.js";

const BAD_COLUMNS = `Give columns as JSON that maps a field to its column, from 0. The fields are ${IMPORT_FIELDS.join(", ")}.`;
const isColumn = (index) => Number.isInteger(index) && index >= 0 && index < MAX_COLUMNS;

const BAD_ANSWERS = "Give answers as JSON that maps a question's id to one of its options.";

const flag = v.pipe(
  v.optional(v.any(), ""),
  v.transform((given) => given === "true"),
);
const jsonMap = (key, value, message) =>
  v.optional(v.pipe(v.string(message), v.parseJson(undefined, message), v.record(key, value, message)));

const formSchema = v.object({
  sectionId: itemFields.sectionId,
  category: v.optional(itemFields.category, "bench_stock"),
  commit: flag,
  whole: flag,
  sheet: v.optional(v.string("Give a tab's name.")),
  columns: jsonMap(v.picklist(IMPORT_FIELDS, BAD_COLUMNS), v.custom(isColumn, BAD_COLUMNS), BAD_COLUMNS),
  answers: jsonMap(v.string(), v.string(BAD_ANSWERS), BAD_ANSWERS),
  tz: v.optional(timeZoneSchema),
  seenVersion: v.optional(wholeNumber(0, Number.MAX_SAFE_INTEGER)),
});

/** The controller of a form with a file, whose `fields` go with the file's `path` to a service. */
const withFile = (fields, service) => async (req, res) => {
  const { member } = res.locals;
  // Before the upload, so that nobody who may import nowhere can fill the disk.
  if (!canSomewhere(member, "import")) throw new Refusal("forbidden", { message: "Your role does not allow this." });
  const run = (path) => service(req.app.locals.services, member, { path, ...parse(fields, { ...req.body }) });
  const zipped = await withUpload(req, res, run);
  res.type("json");
  if (req.acceptsEncodings("gzip")) return void res.set("Content-Encoding", "gzip").send(zipped);
  zlib.createGunzip().end(zipped).pipe(res);
};

export const items = withFile(formSchema, importItems);
export const components = withFile(v.object({ itemId: idSchema }), readComponentSheet);
