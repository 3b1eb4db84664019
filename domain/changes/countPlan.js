/**
 * What a count's line comes to. A plan has its `result`, and any of:
 *
 * - `adjusted`: the change in what is owned. `isExtra` if that takes a lead's word.
 * - `lost`: how many tools are reported, or `lostSerials`: which serials.
 * - `finds`: the reports that it closes, as `{incident, quantity}`.
 * - `left`: what is not posted and that a late entry may explain, as `[serialId or null, quantity]`.
 * - `isUnsure`: whether only another count can settle it.
 */
import { isTooLongAgo, movementsAfter, readMovementsAfter, sumOfDeltas } from "../counts/balance.js";
import { differs, isSuperseded } from "../counts/lines.js";
import { missingSerials, unexpectedSerials } from "../counts/ticks.js";
import { isLent, isSerialized } from "../items.js";
import { lotsOnHand } from "../lots.js";
import { addQuantities, MAX_QUANTITY } from "../quantity.js";
import { readSerial } from "./serials.js";
import { readExplanations, turnedUp } from "./turnedUp.js";

const earliestOf = ({ firstTickAt, countedAt }) => firstTickAt ?? countedAt;

/** Asks the state for what `planOf` will read, and for what carrying out its plan will. */
export function readPlan(state, line) {
  const item = state.item(line.itemId);
  if (!item) return;
  lotsOnHand(state, item);
  if (line.countedBy || (isLent(item) && differs(line))) readMovementsAfter(state, item.id, earliestOf(line));
  if (line.serials) for (const { id } of line.serials) readSerial(state, id);
  if (item.quantityUnrecorded > 0 || (isLent(item) && !line.serials && differs(line))) readExplanations(state, item.id);
}

/** Whether a changed clock, or a count whose ticks took a while, leaves open what the line should be held against. */
export function isUnsureOfTime(context, line, item) {
  const { countedAt, countedBy } = line;
  const { movedBy, countedFrom: lastFrom, countedBy: lastBy } = item.countState ?? {};
  const mayCrossLastCount =
    countedAt < item.countedAt
      ? countedBy > item.countedAt || countedAt > lastFrom
      : countedAt > item.countedAt && countedAt < lastBy;
  const mayCrossEntry = countedAt < movedBy && movedBy <= context.now && countedAt >= (item.countedAt ?? "");
  if (differs(line) && (mayCrossLastCount || mayCrossEntry)) return true;
  if (!countedBy) return false;
  if (isTooLongAgo(context, item.id, earliestOf(line))) return true;
  return movementsAfter(context, item.id, earliestOf(line)).some(
    ({ delta, occurredAt }) => delta && occurredAt <= countedBy,
  );
}

/** The reports that a line's ticks close: those from before the tick, and the one that this count made without it. */
const seenButLost = ({ state }, { serials, countedAt }) =>
  (serials ?? []).flatMap(({ id, seen, at = countedAt, reportedAt }) => {
    const incident = seen && state.incident(state.serial(id)?.incidentId);
    const isFound = incident?.cause === "lost" && (incident.since <= at || incident.since === reportedAt);
    return isFound ? [{ incident, quantity: 1 }] : [];
  });

function planOfSerials(context, line, item) {
  // A bare number does not say which serial.
  if (!line.serials) return { isUnsure: true };
  const { state } = context;
  const since = differs(line) ? movementsAfter(context, item.id, earliestOf(line)) : [];
  const hasMoved = ({ id, at = line.countedAt }) => since.some((each) => each.serialId === id && each.occurredAt > at);
  const statusOf = ({ id }) => state.serial(id)?.status;
  const finds = seenButLost(context, line);
  const missing = missingSerials(line).filter((serial) => statusOf(serial) !== "lost");
  const isLost = (serial) => statusOf(serial) === "on_hand" && !hasMoved(serial);
  const isLeft = (serial) => !hasMoved(serial) && !finds.some(({ incident }) => incident.serialId === serial.id);
  return {
    finds,
    lostSerials: missing.filter(isLost).map(({ id }) => id),
    left: unexpectedSerials(line)
      .filter(isLeft)
      .map(({ id }) => [id, 1]),
    // One that has moved since was not missing after all.
    isUnsure: !missing.every(isLost),
  };
}

function planOfStock(context, line, item, { losesTools, isExtra }) {
  const { difference, countedAt } = line;
  const since = isLent(item) ? movementsAfter(context, item.id, countedAt) : [];
  // A report made since may be of the very tool that the count missed.
  const reports = since.filter(({ type, basis, explainedBy }) => type === "lost" && !basis && !explainedBy);
  const reported = difference < 0 ? Math.min(-difference, -sumOfDeltas(reports)) : 0;
  const change = addQuantities(difference, reported);
  const balance = addQuantities(item.quantity, change);
  if (balance < 0 || balance > MAX_QUANTITY) return { left: [[null, difference]] };
  if (!isLent(item)) return { adjusted: change };
  if (difference < 0) return { ...(losesTools ? { lost: -change } : { adjusted: change }), isUnsure: reported > 0 };
  const { added, left, ...surplus } = turnedUp.ofSurplus(context.state, item, line, { since, isExtra });
  return { ...surplus, adjusted: added, left: left ? [[null, left]] : [] };
}

export const losesAny = ({ lost, lostSerials }) => lost > 0 || lostSerials?.length > 0;

function resultOf(plan) {
  if (plan.isUnsure || plan.left?.length) return "recount";
  if (losesAny(plan)) return "lost";
  return plan.adjusted ? "adjusted" : plan.finds?.length ? "found" : "matched";
}

export const RECOUNT = { result: "recount", isUnsure: true };

/**
 * The result is `matched`, `superseded`, `recount`, `adjusted`, `found` or `lost`. Missing serials are always lost, and
 * other tools with `losesTools`. `sectionId` is the count's, which the item may have left.
 */
export function planOf(context, line, { sectionId, ...choices } = {}) {
  const item = context.state.item(line.itemId);
  if (!item.deletedAt && isUnsureOfTime(context, line, item)) return RECOUNT;
  if (!differs(line) && !seenButLost(context, line).length) return { result: "matched" };
  if (item.deletedAt || isSuperseded(line, item, context.now)) return { result: "superseded" };
  if (item.sectionId !== (sectionId ?? item.sectionId)) return RECOUNT;
  if (isLent(item) && differs(line) && isTooLongAgo(context, item.id, earliestOf(line))) return RECOUNT;
  const plan = (isSerialized(item) ? planOfSerials : planOfStock)(context, line, item, choices);
  return { ...plan, result: resultOf(plan) };
}
