/**
 * An item asks for a count while it `isInDoubt`, or has a `quantityUnrecorded` that came back without having been
 * signed out. The two are kept apart, because a late issue can explain the second.
 */
import { isoTime } from "../clock.js";

const LATE_MS = 60_000;

/** Whether the last count may already include what happened at a time. */
export function isBeforeLastCount({ countedAt }, time, now) {
  // A count in the future was dated by a server clock that has since been set back.
  return !!countedAt && time < (countedAt > now ? isoTime(Date.parse(now) - LATE_MS) : countedAt);
}

/** The item after a count made at a time. One that is older than the last changes nothing. */
export function counted(item, time, now) {
  if (item.countedAt > time && item.countedAt <= now) return item;
  return { ...item, countedAt: time, isInDoubt: false, quantityUnrecorded: 0, needsRecount: false };
}
