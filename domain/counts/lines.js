/**
 * A line holds what was `counted` against what the ledger `expected` at that moment. A serialized item's line also has
 * `serials`, each `{id, serialNumber, expected, seen}`, where `expected` is 1 for a serial that was on hand.
 */
import { idFrom } from "../ids.js";
import { binKeyOf, sortedByKey, sortKey } from "../order.js";
import { addQuantities } from "../quantity.js";
import { balanceAt, movementsAfter, sumOfDeltas } from "./balance.js";

/** Another count of the very same moment has found what this one did, and must not be posted twice. */
const POSTED_BY_COUNTS = ["adjust", "lost"];

/** An item has one line in a count, however often it is counted. */
export const idOfCountLine = (countId, itemId) => idFrom(countId, itemId);

export const missingSerials = ({ serials }) => serials?.filter(({ expected, seen }) => expected > 0 && !seen) ?? [];
export const unexpectedSerials = ({ serials }) => serials?.filter(({ expected, seen }) => expected <= 0 && seen) ?? [];

/** One serial in another's place differs too. */
export const differs = (line) => !!line.difference || missingSerials(line).length > 0;

const against = (line, expected) => ({ ...line, expected, difference: addQuantities(line.counted, -expected) });

/** Adds some movements to what was expected of each serial or, with a `sign` of -1, takes them back. */
function moveSerials(serials, movements, sign) {
  const byId = new Map(serials.map((serial) => [serial.id, serial]));
  for (const { serialId: id, serialNumber, delta } of movements.filter(({ serialId }) => serialId)) {
    const serial = byId.get(id) ?? { id, serialNumber, expected: 0, seen: false };
    byId.set(id, { ...serial, expected: serial.expected + sign * delta });
  }
  return [...byId.values()];
}

function serialsAt(context, item, at, seenIds) {
  const seen = new Set(seenIds);
  const now = context.state
    .serialsOf(item.id)
    .map(({ id, serialNumber, status }) => ({ id, serialNumber, expected: Number(status === "on_hand") }));
  return moveSerials(now, movementsAfter(context, item.id, at), -1)
    .map((serial) => ({ ...serial, seen: seen.has(serial.id) }))
    .filter((serial) => serial.seen || serial.expected > 0);
}

/** A line that nobody has counted. It keeps the item's names, as the ledger does. */
export const blankLine = (countId, item) => ({
  id: idOfCountLine(countId, item.id),
  countId,
  itemId: item.id,
  ...{ nomenclature: item.nomenclature, niin: item.niin, location: item.location, unitOfIssue: item.unitOfIssue },
  ...{ counted: null, expected: item.quantity, difference: null, serials: null, countedAt: null, userName: null },
  ...{ loans: null, result: null, posted: null, deletedAt: null },
});

export function newLine(context, countId, item, { counted, serialIds }, at) {
  const serials = serialIds ? serialsAt(context, item, at, serialIds) : null;
  const line = { ...blankLine(countId, item), counted, serials, countedAt: at, userName: context.actor.displayName };
  return against(line, balanceAt(context, item, at));
}

/**
 * The line, held also against the movements from before it that reached the ledger after it. Its version marks how
 * much of the ledger it has seen, so the result has none until it is saved.
 */
export function withLateMovements(state, line) {
  const { itemId, countedAt, version } = line;
  const hasMoved = state.item(itemId)?.version > version;
  const late = state
    .movementsPostedSince(hasMoved && { itemId, version, occurredAt: countedAt })
    .filter(({ occurredAt, type }) => occurredAt < countedAt || POSTED_BY_COUNTS.includes(type));
  const serials = line.serials && moveSerials(line.serials, late, 1);
  return against({ ...line, serials, version: undefined }, addQuantities(line.expected, sumOfDeltas(late)));
}

/** Whether the item has been counted since, which leaves this line nothing to say. */
export const isSuperseded = (line, item, now) => line.countedAt < item.countedAt && item.countedAt <= now;

/** The lines that a count still has open, each as it stands now. */
export const openLines = (state, countId) =>
  state.openLinesOfCount(countId).map((line) => withLateMovements(state, line));

/** Items or lines, in the order of a walk along the shelves. */
export const inBinOrder = (rows) => sortedByKey(rows, (row) => `${binKeyOf(row)}\n${sortKey(row.nomenclature)}`);
