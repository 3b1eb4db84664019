import { time, whereEqual } from "../table.js";
import { countLines, counts } from "../tables.js";

/** Newest first, but for those that were given up. `after` is the `{finishedAt, id}` of the last one already read. */
export function findFinishedCounts(db, orgId, { section, after, limit }) {
  let found = counts
    .select(db, orgId)
    .where("finishedAt", "<=", after ? time.encode(after.finishedAt) : Number.MAX_SAFE_INTEGER)
    .where("lineCount", ">", 0);
  if (after)
    found = found.where((eb) => eb.or([eb("finishedAt", "<", time.encode(after.finishedAt)), eb("id", "<", after.id)]));
  found = whereEqual(found, { sectionId: section });
  return counts.all(found.orderBy("finishedAt", "desc").orderBy("id", "desc").limit(limit));
}

/** In order of id. */
export const linesOfCount = (db, orgId, countId, { after = "", limit }) =>
  countLines.where(db, orgId, "countId = ? and id > ? order by id limit ?", [countId, after, limit]);

/** When each section last finished a count. Devices always keep that one, so it is among the few not yet closed. */
export async function lastCountTimes(db, orgId) {
  const kept = await counts.where(db, orgId, "isOpen = 1 and state != 'open'");
  return kept.map(({ sectionId, finishedAt }) => ({ sectionId, finishedAt }));
}
