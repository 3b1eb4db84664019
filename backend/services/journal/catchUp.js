/** Brings a database up to date from a copy of the journal. */
import { hasEntry } from "../../database/journal/entries.js";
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
 * `readAll()` yields the copy's entries. Those made after the time `to` are left out for good. Resolves to the
 * organizations that gained entries, to how many changes were `applied` and `leftOut`, and how many entries are `held`.
 */
export async function catchUp(services, readAll, { hasFile, to = Infinity }) {
  const { missing, isTorn } = await findMissing(services.db, readAll());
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
