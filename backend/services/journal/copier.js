import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import { inTransaction } from "../../database/connection.js";
import * as stored from "../../database/journal/entries.js";
import { amendSharedState, installationIdOf, sharedStateOf } from "../../database/queries/installation.js";
import { giveWay } from "../../giveWay.js";
import { ignoreFailure } from "../../ignoreFailure.js";
import { repeat } from "../../repeat.js";
import { sharedPhotosIn } from "../backups/folder.js";
import { copyPhoto } from "../backups/photoFiles.js";
import { NoRoom, spareBytes } from "../backups/room.js";
import { createPhotoStore } from "../photos/store.js";
import { catchUp } from "./catchUp.js";
import { noteRollback } from "./devices.js";
import { appendEntries, journalFolderIn } from "./files.js";

const LOOK_EVERY_MS = 300;
const TURN_LASTS_MS = 2000;
const ENTRIES_AT_ONCE = 1000;

const photosIn = ({ body }) =>
  body.includes('["photos",') ? JSON.parse(body).rows.flatMap(([table, row]) => (table === "photos" ? row : [])) : [];

/**
 * Copies new entries and their photos into BACKUP_DIR, apart from any request. The first backup makes the journal's
 * folder, so nothing is written where a disk should be and is not. The processes take turns through one row:
 * `{holder, heldAt, file}`, with the number of the file that the next entry goes to or after.
 */
export function createCopier({ db, settings, log, photoStore }) {
  const holder = randomUUID();
  const backedUp = createPhotoStore(sharedPhotosIn(settings.backupDir));
  const stopping = new AbortController();
  let [looking, copying, lastFault] = [];
  let copyingPhotos = Promise.resolve();

  /** Resolves to the shared state, if it is this process's turn. */
  async function takeTurn() {
    const state = await sharedStateOf(db, "copier");
    if (Math.abs(Date.now() - state.heldAt) < TURN_LASTS_MS) return state.holder === holder && state;
    const taken = { holder, heldAt: Date.now() };
    const isTaken = await inTransaction(db, (trx) => amendSharedState(trx, "copier", state, taken));
    return isTaken && { ...state, ...taken };
  }

  // A photo that fails here is copied by the next backup.
  const backUp = (photo) => ignoreFailure(copyPhoto(photo, photoStore, backedUp), log, "a photo was not copied");

  /** Resolves to whether it left more to copy. */
  async function copyNext() {
    if (!(await stored.journalsToCopy(db)).length) return false;
    const folder = journalFolderIn(settings.backupDir, await installationIdOf(db));
    if (spareBytes(await fs.statfs(folder)) < 0) throw new NoRoom(folder);
    const turn = await takeTurn();
    if (!turn) return false;
    const [journals, entries] = [[], []];
    for (const journal of await stored.journalsToCopy(db)) {
      if (entries.length > ENTRIES_AT_ONCE) break;
      const copied = Math.min(journal.version, journal.copied + ENTRIES_AT_ONCE);
      for (const entry of await stored.entriesBetween(db, journal.orgId, journal.copied, copied)) {
        if (entry.body) entries.push(entry);
      }
      journals.push({ ...journal, copied });
    }
    const file = await appendEntries(folder, entries, turn.file ?? 1);
    for (const photo of entries.flatMap(photosIn)) copyingPhotos = copyingPhotos.then(() => backUp(photo));
    await inTransaction(db, async (trx) => {
      await stored.progress.save(trx, journals);
      await amendSharedState(trx, "copier", turn, { heldAt: Date.now(), file });
    });
    return entries.length > ENTRIES_AT_ONCE || journals.some(({ copied, version }) => copied < version);
  }

  async function copyAll() {
    try {
      while (await copyNext()) await giveWay();
      lastFault = undefined;
    } catch (error) {
      // A folder that is missing is made by the next backup, which says so if it cannot.
      const isNews = error.code !== "ENOENT" && error.message !== lastFault;
      if (isNews) log.warn({ err: error }, "the journal is not being copied to BACKUP_DIR");
      lastFault = error.message;
    }
  }

  const copy = () => (copying = Promise.resolve(copying).then(copyAll));

  return {
    /** Resolves once all that can be copied has been. */
    copy: () => copy().then(() => copyingPhotos),
    start() {
      looking = repeat(copy, { everyMs: LOOK_EVERY_MS, signal: stopping.signal });
    },
    async stop() {
      stopping.abort();
      if (looking) await this.copy();
    },

    /** A database that was put back by hand gets what the folder has and it lacks, before it takes any write. */
    async recover() {
      const { orgIds } = await catchUp({ db, log, photoStore }, [settings.backupDir]);
      for (const orgId of orgIds) await noteRollback({ db, log }, orgId);
    },

    /** When the oldest write of an organization's that the folder lacks was made. Undefined if it lacks none. */
    behindSince: (orgId) => stored.oldestUncopied(db, orgId),
  };
}
