/** Carries out the [plan](./countPlan.js) of a count's line. */
import { sumOfDeltas } from "../counts/balance.js";
import { isSuperseded } from "../counts/lines.js";
import { idFrom } from "../ids.js";
import { isLent } from "../items.js";
import { withPosting } from "./alreadyCounted.js";
import { draftOf } from "./draft.js";
import { ledgerLine } from "./ledgerLine.js";
import { counted, inDoubt, withCountState, withMoreUnexplained } from "./recount.js";
import { report } from "./reportIncident.js";
import { settle } from "./settleIncident.js";

const BASIS = { basis: "count" };

/** The context of one line among many, dated when the shelf was seen. Its id is the same whichever part posts it. */
function about(draft, line, rowId, fields) {
  const { clientId, partOf, note } = draft.change;
  const change = { clientId: idFrom(partOf ?? clientId, rowId), note, occurredAt: line.countedAt, ...fields };
  return { ...draft, change };
}

function markCounted(before, line, plan, now) {
  let item = counted(before, line, now);
  if (!isSuperseded(line, before, now)) {
    for (const [serialId, quantity] of plan.left ?? []) item = withMoreUnexplained(item, serialId, quantity);
  }
  if (!plan.isUnsure) return item;
  // Only a count that is certainly later than this one settles it.
  const isLatest = line.countedBy > (item.countState?.movedBy ?? "");
  return inDoubt(isLatest ? withCountState(item, { movedBy: line.countedBy }) : item);
}

const isSameCount = (a, b) =>
  a.countedAt === b.countedAt &&
  !a.needsRecount &&
  !b.needsRecount &&
  !a.countState?.countedBy === !b.countState?.countedBy;

/** The fields of the adjustment that a plan posts. */
export const adjustmentOf = (item, { adjusted = 0, isExtra }) => ({
  type: "adjust",
  quantity: adjusted,
  delta: adjusted,
  basis: isLent(item) && isExtra && adjusted > 0 ? "extra" : "count",
});

/**
 * The rows that post a plan and mark the item as counted. `name` is what the log calls the count, should a late entry
 * explain it. `adjust(item)` gives the adjustment's rows, if it needs any.
 */
export function carryOut(context, line, plan, { name, adjust }) {
  const { itemId, countedAt: at } = line;
  const before = context.state.item(itemId);
  const item = markCounted(before, line, plan, context.now);
  const left = plan.left?.find(([serialId]) => !serialId)?.[1] ?? 0;
  const remember = (current, quantity, incidentId) => withPosting(current, { at, name, incidentId }, quantity, left);
  const isUnasked = isLent(item) && plan.adjusted > 0 && !plan.isExtra;
  const adjustment = adjust(plan.adjusted ? withPosting(item, { at, name, isUnasked }, plan.adjusted, left) : item);
  const first = adjustment.length || isSameCount(before, item) ? adjustment : [["item", item]];
  if (!plan.lost && !plan.lostSerials?.length && !plan.finds?.length) return first;

  const draft = draftOf(context, [["item", item], ...adjustment]);
  const current = () => draft.state.item(itemId);
  for (const { incident, quantity } of plan.finds ?? []) {
    const noted = incident.serialId ? current() : remember(current(), quantity, incident.id);
    draft.add(
      settle(about(draft, line, incident.id), noted, incident, { result: "restocked", quantity }, { basis: "found" }),
    );
  }
  for (const serialId of plan.lostSerials ?? []) {
    draft.add(report(about(draft, line, serialId, { itemId, serialId, cause: "lost" }), BASIS));
  }
  if (plan.lost) {
    const reporting = about(draft, line, itemId, { itemId, cause: "lost", quantity: plan.lost });
    draft.add([["item", remember(current(), -plan.lost, reporting.change.clientId)]]);
    draft.add(report(reporting, BASIS));
  }
  return draft.rows;
}

/** The rows that close a line of a count, with its `result` and what was `posted`. That is never the counted figure. */
export function closeLine(context, count, line, plan) {
  const lostIds = new Set(plan.lostSerials);
  const serials = line.serials?.map((each) => (lostIds.has(each.id) ? { ...each, reportedAt: line.countedAt } : each));
  const closed = { ...line, serials: serials ?? null, result: plan.result, posted: null, deletedAt: context.now };
  if (plan.result === "superseded") return [["countLine", closed]];
  const name = `the ${count.scope === "shift" ? "shift check" : "count"} by ${line.userName}`;
  const adjust = (item) =>
    plan.adjusted ? ledgerLine(about(context, line, item.id), item, adjustmentOf(item, plan)) : [];
  const rows = carryOut(context, line, plan, { name, adjust });
  const lines = rows.flatMap(([record, row]) => (record === "transaction" ? [row] : []));
  return [["countLine", { ...closed, posted: lines.length ? sumOfDeltas(lines) : null }], ...rows];
}
