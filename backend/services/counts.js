import { inBinOrder, withLateMovements } from "#domain/counts/lines.js";
import { found } from "#domain/errors.js";
import { inSnapshot } from "../database/connection.js";
import { findFinishedCounts } from "../database/counts.js";
import { createWorkingSet } from "./changes/workingSet.js";
import { toPage } from "./paging.js";

function countWithLines(state, id) {
  const count = state.count(id);
  const stored = state.linesOfCount(id);
  const all = count?.state === "open" ? stored.map((line) => withLateMovements(state, line)) : stored;
  const isCounted = ({ counted }) => counted !== null;
  return count && { ...count, lines: all.filter(isCounted), uncounted: all.filter((line) => !isCounted(line)) };
}

export const readCount = ({ db }, { orgId }, id) =>
  inSnapshot(db, async (snapshot) => {
    const rows = createWorkingSet(snapshot, orgId);
    await rows.load((state) => countWithLines(state, id));
    const count = found(countWithLines(rows.state, id));
    return { ...count, lines: inBinOrder(count.lines), uncounted: inBinOrder(count.uncounted) };
  });

export async function listCounts({ db }, { orgId }, { limit, ...filter }) {
  const rows = await findFinishedCounts(db, orgId, { ...filter, limit: limit + 1 });
  return toPage("counts", rows, limit, ({ finishedAt, id }) => `${Date.parse(finishedAt)}.${id}`);
}
