import { keyOfBin } from "@benchstock/domain/bins.js";
import { idOfCountLine, withLateMovements } from "@benchstock/domain/counts/lines.js";
import { isShiftCheck, itemsInScope } from "@benchstock/domain/counts/scope.js";
import { isSaid } from "@benchstock/domain/counts/ticks.js";
import { isSerialized } from "@benchstock/domain/items.js";
import { compareKeys } from "@benchstock/domain/order.js";
import { serialsOnHand } from "./loans.js";

const SHARED_SHIFT_CHECK_MS = 2 * 3600 * 1000;

const rankOf = ({ state, unpostedCount }) => (state === "open" ? 0 : unpostedCount ? 1 : 2);
const timeOf = ({ finishedAt, startedAt }) => finishedAt ?? startedAt;

/** Open counts first, then those that wait for a lead, then the rest; each the newest first. */
export const inListOrder = (a, b) => rankOf(a) - rankOf(b) || compareKeys(timeOf(b), timeOf(a));

/** The counts that this device keeps of some sections, or of all. */
export const listCounts = (view, sectionIds) =>
  view
    .all("counts")
    .filter(({ deletedAt, sectionId }) => !deletedAt && (sectionIds?.includes(sectionId) ?? true))
    .sort(inListOrder);

export const countsToPost = (view, sectionIds) => listCounts(view, sectionIds).filter((count) => count.unpostedCount);

/** When a count was last finished, or null. */
export const lastCountAt = (view, sectionIds) =>
  listCounts(view, sectionIds).reduce((last, { finishedAt }) => (finishedAt > (last ?? "") ? finishedAt : last), null);

/** The shift check that someone has just begun, which a second phone joins. An older one is another shift's. */
export const shiftCheckUnderWay = (view, sectionId, nowMs) =>
  listCounts(view, [sectionId]).find(
    (count) =>
      count.state === "open" && isShiftCheck(count) && nowMs - Date.parse(count.startedAt) < SHARED_SHIFT_CHECK_MS,
  );

/** An item's line in an open count as it stands now, if it has been counted. */
export function lineOfItem(view, countId, itemId) {
  const line = view.state.countLine(idOfCountLine(countId, itemId));
  return line && withLateMovements(view.state, line);
}

/** A serialized item's serials that should be on the shelf; null for any other item. */
export const shelvedSerials = (view, item) => (isSerialized(item) ? serialsOnHand(view, item.id) : null);

/** What nobody has yet counted of an item: null if nothing, and otherwise `{serials}`, with any that have no answer. */
export function restToCount(view, countId, itemId) {
  const [item, line] = [view.item(itemId), view.state.countLine(idOfCountLine(countId, itemId))];
  if (!item || (line && !line.serials)) return null;
  const saidIds = new Set(line?.serials.filter(isSaid).map(({ id }) => id));
  const serials = shelvedSerials(view, item)?.filter(({ id }) => !saidIds.has(id));
  return line && !serials?.length ? null : { serials };
}

/** The `items` that an open count asks for, in no order, and those of them that are still `uncounted`. */
export function progressOf({ state }, count) {
  const items = itemsInScope(count, state.itemsInSection(count.sectionId));
  const countedIds = new Set(state.linesOfCount(count.id).map(({ itemId }) => itemId));
  return { items, uncounted: items.filter(({ id }) => !countedIds.has(id)) };
}

export const idOfBinRow = (location) => `bin ${keyOfBin(location)}`;

function layOut(view, count) {
  const rows = [];
  let bin;
  for (const { id, location } of itemsInScope(count, view.findItems({ sectionIds: [count.sectionId], byBin: true }))) {
    if (location !== bin?.location && idOfBinRow(location) !== bin?.id) {
      bin = { id: idOfBinRow(location), location, itemIds: [] };
      rows.push(bin);
    }
    bin.itemIds.push(id);
    rows.push({ id });
  }
  return rows;
}

/**
 * Gives `(view, count, items)`, which lists each bin as `{id, location, itemIds}` and then its items as `{id}`.
 * Counting an item moves none, so the list is sorted again only when one has come, gone or changed its bin.
 */
export function createCountLayout() {
  let [bins, rows] = [new Map(), []];
  return (view, count, items) => {
    if (items.length === bins.size && items.every(({ id, location }) => bins.get(id) === location)) return rows;
    bins = new Map(items.map(({ id, location }) => [id, location]));
    return (rows = layOut(view, count));
  };
}

/** Every line of a finished count, or null once this device has let some go. */
export function heldLines({ state }, count) {
  const lines = state.linesOfCount(count.id);
  return lines.length === count.lineCount + count.uncountedCount ? lines : null;
}
