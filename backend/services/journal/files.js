/** The journal's copy in a folder of backups: numbered files, with an entry of any organization on each line. */
import { createReadStream, existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { createInterface } from "node:readline";
import { crc32 } from "node:zlib";
import { withoutChecks } from "../../database/journal/entries.js";
import { flushFolder } from "../../disk.js";

const BYTES_PER_FILE = 4 * 2 ** 20;

export const journalFolderIn = (parent, installation) => path.join(parent, `journal-${installation}`);

/** The journal's folder in the first of some folders that has one. */
export function findJournalFolder(parents, installation) {
  const folders = parents.map((parent) => journalFolderIn(parent, installation));
  return folders.find(existsSync) ?? folders[0];
}

const fileOf = (folder, number) => path.join(folder, `${String(number).padStart(8, "0")}.log`);
const checkOf = (text) => crc32(text).toString(16).padStart(8, "0");

async function numbersIn(folder) {
  const names = await fs.readdir(folder).catch((error) => (error.code === "ENOENT" ? [] : Promise.reject(error)));
  return names.flatMap((name) => (/^\d{8}\.log$/.test(name) ? parseInt(name, 10) : [])).sort((a, b) => a - b);
}

/** Appends to the latest file, or to the one numbered `atLeast`. Resolves to the number that the next append starts at. */
export async function appendEntries(folder, entries, atLeast) {
  const number = Math.max(atLeast, ...(await numbersIn(folder)).slice(-1));
  const lines = entries.map((entry) => JSON.stringify(withoutChecks(entry))).map((text) => checkOf(text) + text);
  const file = await fs.open(fileOf(folder, number), "a", 0o600);
  try {
    const { size } = await file.stat();
    // The first line break ends a line that a crash has torn.
    await file.appendFile(`\n${lines.join("\n")}\n`);
    await file.datasync();
    if (!size) await flushFolder(folder);
    return size < BYTES_PER_FILE ? number : number + 1;
  } finally {
    await file.close();
  }
}

/** Yields each line's entry from a file's number on, or null for a line that is torn or damaged. */
export async function* readEntries(folder, from) {
  for (const number of (await numbersIn(folder)).filter((each) => each >= from)) {
    for await (const line of createInterface({ input: createReadStream(fileOf(folder, number)) })) {
      const text = line.slice(8);
      if (line) yield text && line.startsWith(checkOf(text)) ? JSON.parse(text) : null;
    }
  }
}

export async function removeFilesBefore(folder, first) {
  for (const number of await numbersIn(folder)) if (number < first) await fs.rm(fileOf(folder, number));
}
