/**
 * What an item remembers of its counts, and when it asks for another. Its `countState` is null, or has any of:
 *
 * - `posted`: what its latest counts posted, oldest first. See `alreadyCounted.js`.
 * - `unexplained`: how many more the last count saw than the ledger has for that moment, by serial id or under STOCK.
 *   A late entry can bring this to zero, where only a count clears `isInDoubt`.
 * - `countedBy`, `movedBy`: the latest that the last count, or any entry, can have happened, if a clock left that open.
 * - `countedFrom`: when the last count ticked its first serial.
 * - `returnedAt`: when more of a consumable last came back than had been issued.
 */
import { isoTime } from "../clock.js";
import { isLent } from "../items.js";
import { addQuantities } from "../quantity.js";

const LATE_MS = 60_000;
export const STOCK = "stock";

/** Whether a count may already include what happened at a time. */
export function isBeforeCount(countedAt, time, now) {
  // A count in the future was dated by a server clock that has since been set back.
  return !!countedAt && time < (countedAt > now ? isoTime(Date.parse(now) - LATE_MS) : countedAt);
}

export const asksForCount = (item) =>
  item.isInDoubt || !!item.countState?.unexplained || item.quantityUnrecorded > 0 || item.quantityIssued < 0;

export const withFlag = (item) => ({ ...item, needsRecount: asksForCount(item) });

export const inDoubt = (item) => ({ ...item, isInDoubt: true, needsRecount: true });

function withoutEmpty(fields) {
  const kept = Object.entries(fields).filter(([, value]) => value);
  return kept.length ? Object.fromEntries(kept) : null;
}

export const withCountState = (item, fields) =>
  withFlag({ ...item, countState: withoutEmpty({ ...item.countState, ...fields }) });

export const unexplainedOf = (item, serialId) => item.countState?.unexplained?.[serialId ?? STOCK] ?? 0;

/** What the last count of a tool saw more of than the record has, each as `{serialId, quantity}`. */
export function countedOver(item) {
  if (!item.countState?.unexplained || !isLent(item)) return [];
  return Object.entries(item.countState.unexplained)
    .filter(([, quantity]) => quantity > 0)
    .map(([key, quantity]) => ({ serialId: key === STOCK ? null : key, quantity }));
}

export function withMoreUnexplained(item, serialId, more) {
  const total = addQuantities(unexplainedOf(item, serialId), more);
  const unexplained = withoutEmpty({ ...item.countState?.unexplained, [serialId ?? STOCK]: total });
  return withCountState(item, { unexplained });
}

/** The item after a count. One that is older than the last changes nothing. */
export function counted(item, { countedAt, countedBy, firstTickAt }, now) {
  if (item.countedAt > countedAt && item.countedAt <= now) return item;
  const { movedBy, returnedAt, posted } = item.countState ?? {};
  const isAhead = (time) => time > countedAt && time <= now;
  // Its first ticks say nothing of what another count has found since.
  const overlaps = firstTickAt < item.countedAt && item.countedAt < countedAt;
  const keepsDoubt = overlaps && (item.isInDoubt || !!item.countState?.unexplained);
  const after = { ...item, countedAt, isInDoubt: isAhead(movedBy) || keepsDoubt };
  if (item.quantityIssued < 0 && !isAhead(returnedAt)) after.quantityIssued = 0;
  return withCountState(after, {
    posted: posted?.some(({ at }) => at > now) ? null : posted,
    unexplained: null,
    countedFrom: firstTickAt,
    countedBy,
    movedBy: isAhead(movedBy) && movedBy,
    returnedAt: after.quantityIssued < 0 && returnedAt,
  });
}

/** A consumable's running total of what has gone out and not come back. A count vouches for what it has seen. */
function withIssued(item, { delta, occurredAt }, isLate) {
  const issued = addQuantities(item.quantityIssued, -delta);
  const quantityIssued = isLate ? Math.max(issued, Math.min(0, item.quantityIssued)) : issued;
  const after = { ...item, quantityIssued };
  const isNews = quantityIssued < 0 && delta > 0 && !(item.countState?.returnedAt > occurredAt);
  return isNews ? withCountState(after, { returnedAt: occurredAt }) : after;
}

/** The item's doubts after a line of the ledger, which may have happened as late as `occurredBy`. */
export function afterLine(item, line, occurredBy, now) {
  const { delta, type, serialId, occurredAt, explainedBy, basis } = line;
  if (!delta && !(serialId && occurredBy)) return item;
  const isLate = !!explainedBy || isBeforeCount(item.countedAt, occurredAt, now);
  let after = item;
  if (isLate) after = withMoreUnexplained(after, serialId, -delta);
  else if (serialId && unexplainedOf(item, serialId) * delta > 0) {
    // The record now has the serial where the count saw it.
    after = withMoreUnexplained(after, serialId, -delta);
  }
  if (line.outDelta === null && item.quantityIssued !== undefined && (type === "issue" || type === "turn_in")) {
    after = withIssued(after, line, isLate);
  }
  if (explainedBy || basis === "count") return after;
  const { countedBy = item.countedAt, movedBy = "" } = item.countState ?? {};
  const mayBeEitherSide = occurredAt < countedBy && (occurredBy ?? occurredAt) > item.countedAt;
  if (occurredBy > movedBy) after = withCountState(after, { movedBy: occurredBy });
  return mayBeEitherSide ? inDoubt(after) : after;
}
