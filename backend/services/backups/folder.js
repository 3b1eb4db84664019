import fs from "node:fs";
import path from "node:path";
import { makeFolder, rename } from "../../disk.js";
import { embeddedDatabase } from "../../settings.js";
import { createPhotoStore } from "../photos/store.js";

// A backup is a dated folder that holds a database, a manifest and the certificate authority. One made by hand holds
// its photos too. The automatic ones share a folder of photos, which is beside them.

const MANIFEST = "backup.json";
const DATED = /^(benchstock|automatic)-(\d{4}-\d\d-\d\d)T(\d\d)-(\d\d)-(\d\d)-(\d{3})Z$/;
export const UNFINISHED = ".unfinished";

/** A time, as part of a folder's name. */
export const timeStamp = (time = Date.now()) => new Date(time).toISOString().replace(/[:.]/g, "-");

export const databaseOfBackup = (folder) => ({ ...embeddedDatabase(folder), isCopy: true });
/** For a backup that is opened where it is kept, which may be a network share. */
export const databaseInPlace = (folder) => ({ ...databaseOfBackup(folder), withoutLocks: true });
export const sharedPhotosIn = (parent) => ({ dataDir: path.join(parent, "automatic-photos") });

export const writeManifest = (folder, manifest) =>
  fs.writeFileSync(path.join(folder, MANIFEST), JSON.stringify(manifest, null, 2), { flush: true });

/** Release 0.1.0 wrote none, and a damaged one must not hide the database beside it. */
function readManifest(folder) {
  try {
    return JSON.parse(fs.readFileSync(path.join(folder, MANIFEST), "utf8"));
  } catch {
    return {};
  }
}

/** `{folder, isAutomatic, number, madeAt?, installation?, beforeUpgrade?, problem?}`, or null if it is no backup. */
export function readBackup(given) {
  const folder = path.resolve(given);
  if (folder.endsWith(UNFINISHED) || !fs.existsSync(embeddedDatabase(folder).sqlitePath)) return null;
  const [, kind, day, hour, minute, second, rest] = path.basename(folder).match(DATED) ?? [];
  const madeAt = day && Date.parse(`${day}T${hour}:${minute}:${second}.${rest}Z`);
  return { isAutomatic: kind === "automatic", number: 0, madeAt, ...readManifest(folder), folder };
}

/** Newest first, by their numbers, since a clock can be set back. */
export function backupsIn(parent) {
  const names = fs.existsSync(parent) ? fs.readdirSync(parent).filter((name) => DATED.test(name)) : [];
  return names
    .flatMap((name) => readBackup(path.join(parent, name)) ?? [])
    .sort((one, other) => other.number - one.number || other.madeAt - one.madeAt);
}

export const photoStoreOf = ({ folder, isAutomatic }) =>
  createPhotoStore(isAutomatic ? sharedPhotosIn(path.dirname(folder)) : { dataDir: folder });

/** On Windows it may have to wait for a virus scanner. */
export const removeFolder = (folder) => fs.rmSync(folder, { recursive: true, force: true, maxRetries: 10 });

/** It is renamed first, so that a kill leaves nothing that looks like a backup. */
export async function removeBackup({ folder }) {
  await rename(folder, folder + UNFINISHED);
  removeFolder(folder + UNFINISHED);
}

/** A database that was not closed cleanly keeps its latest commits in a second file. */
export const filesOfDatabaseIn = (folder) =>
  ["", "-wal", "-shm"].map((ending) => embeddedDatabase(folder).sqlitePath + ending).filter(fs.existsSync);

/** Copies a database that nobody is using. The original is only read, so it may be on read-only media. */
export async function copyDatabaseFiles(from, to) {
  await makeFolder(to);
  for (const file of filesOfDatabaseIn(from)) {
    const copy = path.join(to, path.basename(file));
    fs.copyFileSync(file, copy);
    fs.chmodSync(copy, 0o600);
  }
}

export const authorityIn = (folder) => path.join(folder, "tls");

/** Phones trust the server by its certificate authority, so that must outlive the disk. */
export async function copyAuthority(from, to) {
  if (!fs.existsSync(authorityIn(from))) return;
  await makeFolder(authorityIn(to));
  for (const entry of fs.readdirSync(authorityIn(from), { withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const bytes = fs.readFileSync(path.join(authorityIn(from), entry.name));
    fs.writeFileSync(path.join(authorityIn(to), entry.name), bytes, { mode: 0o600, flush: true });
  }
}
