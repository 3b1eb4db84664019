/**
 * A line holds what was `counted` against what the ledger `expected` at that moment. That is `countedAt`, or as late as
 * `countedBy` if a changed clock leaves it open. A serialized item's line also has [`serials`](./ticks.js).
 */
import { idFrom } from "../ids.js";
import { binKeyOf, sortedByKey, sortKey } from "../order.js";
import { addQuantities } from "../quantity.js";
import { balanceAt, sumOfDeltas } from "./balance.js";
import { joinSerials, missingSerials, moveSerials, serialsAt, unexpectedSerials } from "./ticks.js";

/** Another count of the very same moment has found what this one did, and must not be posted twice. */
const isOfCount = ({ type, basis, explainedBy }) => type === "adjust" || type === "lost" || !!basis || !!explainedBy;

/** An item has one line in a count, however often it is counted. */
export const idOfCountLine = (countId, itemId) => idFrom(countId, itemId);

/** One serial in another's place differs too. */
export const differs = (line) => !!line.difference || missingSerials(line).length + unexpectedSerials(line).length > 0;

const against = (line, expected) => ({ ...line, expected, difference: addQuantities(line.counted, -expected) });

function ofSerials(line, serials) {
  const expected = serials.reduce((sum, serial) => sum + serial.expected, 0);
  return against({ ...line, serials, counted: serials.filter(({ seen }) => seen).length }, expected);
}

/** A line that nobody has counted. It keeps the item's names, as the ledger does. */
export const blankLine = (countId, item) => ({
  id: idOfCountLine(countId, item.id),
  countId,
  itemId: item.id,
  nomenclature: item.nomenclature,
  shopName: item.shopName ?? null,
  partNumber: item.partNumber ?? null,
  niin: item.niin,
  location: item.location,
  unitOfIssue: item.unitOfIssue,
  counted: null,
  expected: item.quantity,
  difference: null,
  serials: null,
  countedAt: null,
  countedBy: null,
  firstTickAt: null,
  userName: null,
  loans: null,
  shortages: null,
  isFinished: false,
  isAddition: false,
  result: null,
  posted: null,
  deletedAt: null,
});

export function newLine(context, countId, item, entry, at) {
  const { actor, change, now } = context;
  const line = {
    ...blankLine(countId, item),
    counted: entry.counted,
    countedAt: at,
    countedBy: change.occurredBy > at ? [change.occurredBy, now].sort()[0] : null,
    userName: actor.displayName,
  };
  if (entry.serialIds) return ofSerials(line, serialsAt(context, item, at, entry));
  return against(line, balanceAt(context, item, at));
}

/**
 * The line, held also against the movements from before it that reached the ledger after it. Its version marks how
 * much of the ledger it has seen, so the result has none until it is saved.
 */
export function withLateMovements(state, line) {
  const { itemId, countedAt, version, serials } = line;
  const item = state.item(itemId);
  // On a device, an item that the queue has touched has `pending`, and keeps the version that it was pulled at.
  const hasMoved = item?.version > version || item?.pending !== undefined;
  const timeOfSerial = hasMoved && new Map(serials?.map(({ id, at }) => [id, at]));
  const late = state.movementsPostedSince(hasMoved && { itemId, version, occurredAt: countedAt }).filter((movement) => {
    const at = timeOfSerial.get(movement.serialId) ?? countedAt;
    return movement.occurredAt < at || (movement.occurredAt === at && isOfCount(movement));
  });
  const unsaved = { ...line, version: undefined };
  if (serials) return ofSerials(unsaved, moveSerials(serials, late, 1));
  return against(unsaved, addQuantities(line.expected, sumOfDeltas(late)));
}

/**
 * An item's line once another has come, or null if that changes nothing. Ticks add up. Of two numbers the later stands,
 * whichever arrives first.
 */
export function joinLines({ state, now }, stored, added) {
  if (!stored?.countedAt || stored.countedAt > now) return added;
  const [older, newer] = stored.countedAt > added.countedAt ? [added, stored] : [stored, added];
  const countedBy =
    [stored.countedBy, added.countedBy]
      .filter((time) => time > newer.countedAt)
      .sort()
      .at(-1) ?? null;
  if (stored.serials && added.serials) {
    const serials = joinSerials(withLateMovements(state, stored), added);
    const { countedAt, userName } = newer;
    // A tick that is not sure of its time leaves the whole line in doubt.
    const firstTickAt = [stored.firstTickAt ?? stored.countedAt, added.countedAt].sort()[0];
    const line = { ...added, countedAt, firstTickAt, userName, countedBy: countedBy ?? older.countedBy ?? null };
    return ofSerials(line, serials);
  }
  if (newer === added) return { ...added, countedBy };
  return countedBy === (stored.countedBy ?? null) ? null : { ...withLateMovements(state, stored), countedBy };
}

/** Whether the item has been counted since, which leaves this line nothing to say. */
export const isSuperseded = (line, item, now) => line.countedAt < item.countedAt && item.countedAt <= now;

/** The lines that a count still has open, each as it stands now. */
export const openLines = (state, countId) =>
  state.openLinesOfCount(countId).map((line) => withLateMovements(state, line));

/** Items or lines, in the order of a walk along the shelves. */
export const inBinOrder = (rows) => sortedByKey(rows, (row) => `${binKeyOf(row)}\n${sortKey(row.nomenclature)}`);
