/**
 * A backup is written under another name, and renamed once it is whole. No lock is taken among the backups, since a
 * share may refuse it. Instead a draft's name says which data folder it comes from, and others leave it alone.
 */
import { createHash } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { removeFolder, UNFINISHED } from "./folder.js";

const ABANDONED_AFTER_MS = 24 * 3600 * 1000;

const ownerOf = (dataDir) => createHash("sha256").update(`${os.hostname()} ${dataDir}`).digest("hex").slice(0, 8);

export const draftOf = (folder, dataDir) => `${folder}.${ownerOf(dataDir)}${UNFINISHED}`;

export const automaticDraftsIn = (parent) =>
  fs.readdirSync(parent).filter((name) => name.startsWith("automatic-") && name.endsWith(UNFINISHED));

/** Only for whoever has claimed the backups of `dataDir`, since no draft from there can then be in use. */
export function removeAbandonedDrafts(parent, dataDir) {
  for (const name of automaticDraftsIn(parent)) {
    const folder = path.join(parent, name);
    // A backup that was being removed names no owner.
    const [, owner] = path.basename(name, UNFINISHED).split(".");
    const isOld = fs.statSync(folder, { throwIfNoEntry: false })?.mtimeMs < Date.now() - ABANDONED_AFTER_MS;
    if (!owner || owner === ownerOf(dataDir) || isOld) removeFolder(folder);
  }
}
