/**
 * The `serials` of a count's line. Each is `{id, serialNumber, expected, seen, at, by}`: whether the user `by` saw it at
 * its own time `at`, and 1 for `expected` if it was then on hand. One that nobody has spoken of is not `isSaid`, and
 * counts as not seen. One that this count reported lost has `reportedAt`.
 * Each is a fact of its own, so phones that share a count add up.
 */
import { movementsAfter } from "./balance.js";

export const missingSerials = ({ serials }) => serials?.filter(({ expected, seen }) => expected > 0 && !seen) ?? [];
export const unexpectedSerials = ({ serials }) => serials?.filter(({ expected, seen }) => expected <= 0 && seen) ?? [];
export const isSaid = (serial) => serial.isSaid ?? serial.seen;

/** Adds some movements to what was expected of each serial or, with a `sign` of -1, takes them back. */
export function moveSerials(serials, movements, sign) {
  const byId = new Map(serials.map((serial) => [serial.id, serial]));
  for (const { serialId: id, serialNumber, delta } of movements.filter(({ serialId }) => serialId)) {
    const serial = byId.get(id) ?? { id, serialNumber, expected: 0, seen: false };
    byId.set(id, { ...serial, expected: serial.expected + sign * delta });
  }
  return [...byId.values()];
}

/** With no `notSeenIds`, the `serialIds` are all that this person has seen, and so `isWhole`. */
export function serialsAt(context, item, at, { serialIds, notSeenIds }) {
  const [seen, notSeen] = [new Set(serialIds), new Set(notSeenIds)];
  const now = context.state
    .serialsOf(item.id)
    .map(({ id, serialNumber, status }) => ({ id, serialNumber, expected: Number(status === "on_hand") }));
  const told = { at, by: context.actor.userId, isWhole: !notSeenIds };
  return moveSerials(now, movementsAfter(context, item.id, at), -1)
    .map((serial) => ({
      ...serial,
      ...told,
      seen: seen.has(serial.id),
      isSaid: seen.has(serial.id) || notSeen.has(serial.id),
    }))
    .filter((serial) => serial.isSaid || serial.expected > 0)
    .sort(byId);
}

const byId = (a, b) => (a.id < b.id ? -1 : 1);

/** Of two words on one serial the later stands. Saying nothing of it takes back only one's own tick, in a whole list. */
function standing(one, other) {
  const [older, newer] = one.at > other.at ? [other, one] : [one, other];
  const takesBack = newer.isWhole && newer.by === (older.by ?? newer.by);
  return isSaid(newer) || takesBack ? newer : older;
}

/** Had this tick come before the finish, the serial would not have been reported, and so would have been expected. */
const withReport = (serial, { reportedAt }) =>
  reportedAt ? { ...serial, reportedAt, expected: serial.seen ? 1 : serial.expected } : serial;

/** The serials of two lines of one item, as one. */
export function joinSerials(stored, added) {
  const timed = ({ serials, countedAt }) => new Map(serials.map((serial) => [serial.id, { at: countedAt, ...serial }]));
  const [ones, others] = [timed(stored), timed(added)];
  const joined = [];
  for (const id of new Set([...ones.keys(), ...others.keys()])) {
    const [one, other] = [ones.get(id), others.get(id)];
    const only = one ?? other;
    // One that came or went between the two lines is missed only by a whole list that is the later.
    const isMissed = only.isWhole && only.at > (one ? added : stored).countedAt;
    if (one && other) joined.push(withReport(standing(one, other), one));
    else if (isSaid(only) || isMissed || only.reportedAt) joined.push(only);
  }
  return joined.sort(byId);
}
