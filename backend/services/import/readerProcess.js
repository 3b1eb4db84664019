import fs from "node:fs/promises";
import { Refusal } from "#domain/errors.js";
import { readSheet } from "./reading/sheet.js";

const RECORDS_PER_MESSAGE = 1000;

const send = (message) => new Promise((resolve) => process.send(message, resolve));
const { path, columns } = JSON.parse(process.argv[2]);

try {
  const { records, ...sheet } = await readSheet(await fs.readFile(path), columns);
  for (let from = 0; from < records.length; from += RECORDS_PER_MESSAGE) {
    await send({ records: records.slice(from, from + RECORDS_PER_MESSAGE) });
  }
  await send({ sheet });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  await send({ refusal: error.toJSON() });
}
process.exit();
