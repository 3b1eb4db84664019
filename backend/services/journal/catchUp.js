/** Brings a database up to date from a copy of the journal. */
import path from "node:path";
import { hasEntry } from "../../database/journal/entries.js";
import { installationIdOf, journalFileOf } from "../../database/queries/installation.js";
import { sharedPhotosIn } from "../backups/folder.js";
import { copyPhoto } from "../backups/photoFiles.js";
import { createPhotoStore } from "../photos/store.js";
import { findJournalFolder, readEntries } from "./files.js";
import { replay, replayHeld } from "./replay.js";

const CHARACTERS_AT_ONCE = 4_000_000;

/**
 * A copy holds more than one history if the server ever went back and carried on. Resolves to the marks that the
 * database lacks of each organization's latest one, and to whether the copy ends in a torn line.
 */
async function findMissing(db, entries) {
  const [previousOf, latest] = [new Map(), new Map()];
  let isTorn = false;
  for await (const entry of entries) {
    isTorn = !entry;
    if (!entry || previousOf.has(entry.mark)) continue;
    const { orgId, firstVersion, previous, mark } = entry;
    const last = latest.get(orgId);
    // A history goes on behind a line that is lost.
    const isAfterGap = !previousOf.has(previous) && last?.firstVersion < firstVersion;
    previousOf.set(mark, isAfterGap || previous === last?.mark ? last.mark : previous);
    latest.set(orgId, { firstVersion, mark });
  }
  const missing = new Set();
  for (const [orgId, last] of latest) {
    if (await hasEntry(db, orgId, last)) continue;
    for (let { mark } = last; previousOf.has(mark); mark = previousOf.get(mark)) missing.add(mark);
  }
  return { missing, isTorn };
}

/**
 * Replays the journal in the first of some folders of backups that has one, and then what `readMore()` yields. Entries
 * made after the time `to` are left out for good. Resolves to the organizations that gained entries, to how many
 * changes were `applied` and `leftOut`, and how many entries are `held`.
 */
export async function catchUp(services, parents, { readMore = () => [], to = Infinity } = {}) {
  const { db, photoStore } = services;
  const [folder, firstFile] = [findJournalFolder(parents, await installationIdOf(db)), await journalFileOf(db)];
  const backedUp = createPhotoStore(sharedPhotosIn(path.dirname(folder)));
  // A replayed photo's files are fetched from the backups, if they are not in the store.
  const hasFile = (storageKey) => copyPhoto({ storageKey }, backedUp, photoStore);
  async function* readAll() {
    yield* readEntries(folder, firstFile);
    yield* readMore();
  }

  const { missing, isTorn } = await findMissing(db, readAll());
  const result = { orgIds: new Set(), applied: 0, leftOut: 0, held: 0, isTorn };
  const met = new Set();
  const waiting = new Map();
  let size = 0;

  async function replayWaiting() {
    for (const [orgId, entries] of waiting) {
      // An organization is founded in any case, so that its journal can say what was left out.
      const cut = entries.findIndex(({ madeAt, body }) => madeAt > to && !body.includes('"action":"founded"'));
      const later = cut < 0 ? [] : entries.splice(cut);
      const applied = await replay(services, orgId, entries, { hasFile });
      result.applied += applied;
      result.leftOut += await replay(services, orgId, later, { hasFile, instead: "leaveOut", isPastGaps: true });
      if (applied) result.orgIds.add(orgId);
      met.add(orgId);
    }
    waiting.clear();
    size = 0;
  }

  for await (const entry of missing.size ? readAll() : []) {
    if (!missing.delete(entry?.mark)) continue;
    if (!waiting.has(entry.orgId)) waiting.set(entry.orgId, []);
    waiting.get(entry.orgId).push(entry);
    if ((size += entry.body.length) > CHARACTERS_AT_ONCE) await replayWaiting();
  }
  await replayWaiting();
  for (const orgId of met) result.held += await replayHeld(services, orgId, { hasFile });
  return result;
}
