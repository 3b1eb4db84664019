import { giveWay } from "../../giveWay.js";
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

const IDS_PER_READ = 2000;

/** One column of many rows, read a slice at a time in the order of their ids. */
async function inSlices(selection, column) {
  const values = [];
  for (let after = ""; ; await giveWay()) {
    const rows = await selection.where("id", ">", after).orderBy("id").limit(IDS_PER_READ).execute();
    values.push(...rows.map((row) => row[column]));
    if (rows.length < IDS_PER_READ) return values;
    after = rows.at(-1).id;
  }
}

export function idsOfOpenLines(db, orgId, countId) {
  const lines = db.selectFrom("countLines").select(["id", "itemId"]).where("orgId", "=", orgId);
  return inSlices(lines.where("countId", "=", countId).where("deletedAt", "is", null), "itemId");
}

export function idsInSection(db, orgId, sectionId) {
  const items = db.selectFrom("items").select("id").where("orgId", "=", orgId);
  return inSlices(items.where("sectionId", "=", sectionId).where("deletedAt", "is", null), "id");
}
