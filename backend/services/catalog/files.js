import { createHash } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { makeFolder } from "../../disk.js";
import { LAYOUTS } from "./layouts.js";
import { CatalogFileError, countLines, findHeader } from "./rows.js";

const FOLDER = "the server's catalog folder (DATA_DIR/catalog)";
const WHAT_TO_PUT =
  "a CSV file with the columns niin, fsc, nomenclature and unit_of_issue, " +
  "or PUB LOG's P_FLIS_NSN.CSV and V_FLIS_MANAGEMENT.CSV";
// Editors and archivers leave hidden and lock files beside the real ones.
const CATALOG_FILE = /^[^.~].*\.(csv|tsv)$/i;

async function describe(folder, name) {
  const location = path.join(folder, name);
  const header = await findHeader(location);
  if (!header) {
    throw new CatalogFileError(`${name} does not start with a catalog's header row. Put in its place ${WHAT_TO_PUT}.`);
  }
  const { size, mtimeMs } = await fs.stat(location);
  return { ...header.layout, location, header, identity: [name, size, mtimeMs] };
}

function requireWholePair(files) {
  const has = (wanted) => files.some(({ kind }) => kind === wanted);
  if (has("names") === has("units")) return;
  const missing = has("names") ? "V_FLIS_MANAGEMENT.CSV, which has the units" : "P_FLIS_NSN.CSV, which has the names";
  throw new CatalogFileError(`PUB LOG needs two files. Put ${missing}, in ${FOLDER} too.`);
}

/** The folder's files in loading order, and a fingerprint that changes when any of them does. */
export async function findCatalogFiles(folder) {
  await makeFolder(folder);
  const names = (await fs.readdir(folder)).filter((name) => CATALOG_FILE.test(name)).sort();
  if (!names.length) throw new CatalogFileError(`There are no catalog files. In ${FOLDER}, put ${WHAT_TO_PUT}.`);
  const described = [];
  for (const name of names) described.push(await describe(folder, name));
  requireWholePair(described);
  const files = LAYOUTS.flatMap(({ kind }) => described.filter((file) => file.kind === kind));
  const hash = createHash("sha256").update(JSON.stringify(files.map(({ identity }) => identity)));
  return { files, fingerprint: hash.digest("base64url").slice(0, 12) };
}

/** Counts lines, which is quick. It is too high only where a quoted value runs over several. */
export async function countRows(files, signal) {
  let rows = 0;
  for (const { location, header } of files) rows += (await countLines(location, signal)) - header.linesAbove - 1;
  return rows;
}
