import { inBinOrder, withLateMovements } from "#domain/counts/lines.js";
import { found } from "#domain/errors.js";
import { inSnapshot } from "../database/connection.js";
import { findFinishedCounts, linesOfCount } from "../database/queries/counts.js";
import { counts } from "../database/tables.js";
import { createWorkingSet } from "./changes/workingSet.js";
import { toPage } from "./paging.js";

async function asTheyStand(snapshot, orgId, lines) {
  const rows = createWorkingSet(snapshot, orgId);
  const updated = (state) => lines.map((line) => withLateMovements(state, line));
  await rows.load(updated);
  return updated(rows.state);
}

/** The count with a page of its lines. Those of one page are in the order of their bins. */
export const readCount = ({ db }, { orgId }, { after, limit }, id) =>
  inSnapshot(db, async (snapshot) => {
    const count = found(await counts.byId(snapshot, orgId, id));
    const stored = await linesOfCount(snapshot, orgId, id, { after, limit: limit + 1 });
    const { page, next } = toPage("page", stored, limit, (line) => line.id);
    const all = inBinOrder(count.state === "open" ? await asTheyStand(snapshot, orgId, page) : page);
    const isCounted = ({ counted }) => counted !== null;
    return { ...count, lines: all.filter(isCounted), uncounted: all.filter((line) => !isCounted(line)), next };
  });

export async function listCounts({ db }, { orgId }, { limit, ...filter }) {
  const rows = await findFinishedCounts(db, orgId, { ...filter, limit: limit + 1 });
  return toPage("counts", rows, limit, ({ finishedAt, id }) => `${Date.parse(finishedAt)}.${id}`);
}
