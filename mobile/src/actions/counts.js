import { MAX_LINES_PER_BIN } from "@benchstock/domain/changes/countLines.js";
import { inChunks } from "@benchstock/domain/chunks.js";
import { inBinOrder } from "@benchstock/domain/counts/lines.js";
import { newId } from "../platform/ids";
import { restToCount, shiftCheckUnderWay } from "../queries/counts";
import { fetchCount, fetchCountPage } from "../services/counts";
import { allPages } from "../services/paging";
import { currentEngine } from "../stores/engines";
import { currentClient } from "../stores/session";
import { submitChange } from "./queue";

const COUNTS_PER_PAGE = 50;

const currentView = () => currentEngine().snapshot().view;

/** The count with all its `lines`, the uncounted too, in the order of their bins. */
export async function loadCount(id) {
  const pages = await allPages((after) => fetchCount(currentClient(), id, after));
  return { ...pages[0], lines: inBinOrder(pages.flatMap(({ lines, uncounted }) => [...lines, ...uncounted])) };
}

/** The first `pages` of finished counts, as `{counts, next}`. */
export async function loadFinishedCounts(sectionIds, pages) {
  const all = { counts: [], next: undefined };
  for (let page = 0; page < pages && all.next !== null; page++) {
    const params = { section: sectionIds?.join(), limit: COUNTS_PER_PAGE, after: all.next };
    const { counts, next } = await fetchCountPage(currentClient(), params);
    Object.assign(all, { counts: [...all.counts, ...counts], next });
  }
  return all;
}

/** Resolves to the id of the section's shift check, which is begun unless one is under way. */
export async function openShiftCheck(sectionId) {
  const underWay = shiftCheckUnderWay(currentView(), sectionId, Date.parse(currentView().now()));
  if (underWay) return underWay.id;
  const clientId = newId();
  await submitChange({ kind: "count.start", clientId, sectionId, scope: "shift" });
  return clientId;
}

const idsOf = (serials) => serials.map(({ id }) => id);

/** The line that says which serials were `seen` and which were `notSeen`. It says nothing of the others. */
export const seenSerials = (itemId, seen, notSeen = []) => ({
  itemId,
  counted: seen.length,
  serialIds: idsOf(seen),
  notSeenIds: idsOf(notSeen),
});

/** The line that agrees with what is shown of an item and, if it has them, its `serials`. */
export const matching = (item, serials) =>
  serials ? seenSerials(item.id, serials) : { itemId: item.id, counted: item.quantity };

let lastSave = Promise.resolve();

/** Each save waits for the one before it, so that a quick second tap builds on the first. */
const inTurn = (save) => (lastSave = lastSave.then(save, save));

const submitLine = (countId, line) => submitChange({ kind: "count.line", clientId: newId(), countId, ...line });

export const recordLine = (countId, line) => inTurn(() => submitLine(countId, line));

/** Ticks a serial or clears its tick. */
export const recordSerial = (countId, serial, isSeen) =>
  recordLine(countId, isSeen ? seenSerials(serial.itemId, [serial]) : seenSerials(serial.itemId, [], [serial]));

/** Records that whatever nobody has yet counted of some items is there. */
export const recordRestPresent = (countId, itemIds) =>
  inTurn(async () => {
    const view = currentView();
    const lines = itemIds.flatMap((itemId) => {
      const rest = restToCount(view, countId, itemId);
      return rest ? [matching(view.item(itemId), rest.serials)] : [];
    });
    for (const some of inChunks(lines, MAX_LINES_PER_BIN)) {
      await submitChange({ kind: "count.bin", clientId: newId(), countId, lines: some });
    }
  });
