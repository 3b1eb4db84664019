import { blankLine, idOfCountLine } from "../counts/lines.js";
import { isFullCount, isShiftCheck, itemsInScope } from "../counts/scope.js";
import { oldestFirst } from "../custody.js";
import { found, Refusal } from "../errors.js";
import { isSerialized } from "../items.js";
import { componentsShort } from "../kits/shortages.js";
import { compareKeys, sortedBy } from "../order.js";
import { idSchema, optionalText } from "../text.js";
import { readPlan } from "./countPlan.js";
import { actionableCount, countSubjects, isStillInCount, linesToClose, partFields, readCount } from "./counts.js";
import { finishLine, linesAmong, withTotals } from "./finishLines.js";
import { isWithShop } from "./outsideShops.js";
import { changeSchema, flagSchema, timeOf } from "./shared.js";

/** Of each section's counts, and again of its shift checks. */
const SUMMARIES_ON_DEVICES = 10;

export const witnessSchema = optionalText(80);

/** Older summaries leave the devices, unless they still wait for a lead. */
const summariesPushedOut = ({ state, now }, count) =>
  state
    .countsKeptIn(count.sectionId)
    .filter((other) => other.state !== "open" && !other.unpostedCount && isShiftCheck(other) === isShiftCheck(count))
    .sort((a, b) => compareKeys(b.finishedAt + b.id, a.finishedAt + a.id))
    .slice(SUMMARIES_ON_DEVICES - 1)
    .map((other) => ["count", { ...other, deletedAt: now }]);

/** The items that a finish is about and that have no line. */
function uncountedItems(state, count, { part }) {
  const items = part ? [...new Set(part)].map((id) => state.item(id)) : state.itemsInSection(count.sectionId);
  const countedIds = !part && new Set(state.linesOfCount(count.id).map(({ itemId }) => itemId));
  const isCounted = (id) => (part ? !!state.countLine(idOfCountLine(count.id, id)) : countedIds.has(id));
  const here = items.filter((item) => item && isStillInCount(count, item));
  return itemsInScope(count, here).filter(({ id }) => !isCounted(id));
}

/** These account for every tool of a section, also for what is not on its shelves. */
const accountsForTools = (count) => isShiftCheck(count) || isFullCount(count);

/** Who holds what of the count's section, by item. The record keeps it with each line. */
function loansByItem(state, count) {
  const byItem = new Map();
  const loans = state.loansStillOut(accountsForTools(count) && {}).sort(oldestFirst);
  for (const loan of loans) {
    const { itemId, serialId, holder, jobRef, quantity } = loan;
    if (state.item(itemId)?.sectionId !== count.sectionId) continue;
    if (!byItem.has(itemId)) byItem.set(itemId, []);
    const serialNumber = state.serial(serialId)?.serialNumber ?? null;
    byItem
      .get(itemId)
      .push({ holder, jobRef, quantity, serialNumber, ...(isWithShop(state, loan) && { isShop: true }) });
  }
  return byItem;
}

/** What an item's kits lack, as the record keeps it with the item's line; or null. */
function shortagesOf(state, count, itemId) {
  const item = accountsForTools(count) && state.item(itemId);
  if (!item || !isSerialized(item) || !state.kit(itemId)) return null;
  const shortages = sortedBy(state.serialsOf(itemId), "serialNumber").flatMap((serial) =>
    componentsShort(state, serial).map(({ nomenclature, niin, short }) => ({
      serialNumber: serial.serialNumber,
      nomenclature,
      niin,
      quantity: short,
    })),
  );
  return shortages.length ? shortages : null;
}

/** Once its last part is done, a count has only to be marked as finished. */
const hasLinesLeft = (count) => count.finishing !== "done";

function finishLines(context, count) {
  const { state, change, now } = context;
  const lines = linesToClose(state, change).filter(({ isFinished }) => !isFinished);
  // Finishing with nothing counted is how a count is given up.
  if (!lines.length && !count.finishing && !change.part) return [];
  const uncounted = uncountedItems(state, count, change).map((item) => [
    "countLine",
    { ...blankLine(count.id, item), isFinished: true, deletedAt: now },
  ]);
  const rows = [...lines.flatMap((line) => finishLine(context, count, line)), ...uncounted];
  const loans = loansByItem(state, count);
  for (const line of linesAmong(rows)) {
    line.loans = loans.get(line.itemId) ?? null;
    line.shortages = shortagesOf(state, count, line.itemId);
  }
  return rows;
}

export const finishCount = {
  name: "count.finish",
  route: "POST /counts/:countId/finish",
  status: 200,
  movesNoStock: true,
  answer: ({ countId }) => ["count", countId],
  schema: changeSchema({
    countId: idSchema,
    witness: witnessSchema,
    loansAccounted: flagSchema,
    ...partFields,
    isLastPart: flagSchema,
  }),
  right: () => "count",
  subjects: countSubjects,

  reads(state, change) {
    const count = readCount(state, change.countId);
    if (count?.state !== "open") return;
    state.countsKeptIn(count.sectionId);
    if (!hasLinesLeft(count)) return;
    for (const { id } of uncountedItems(state, count, change)) shortagesOf(state, count, id);
    loansByItem(state, count);
    for (const line of linesToClose(state, change)) {
      readPlan(state, line);
      shortagesOf(state, count, line.itemId);
    }
  },

  check(context, right) {
    const { state, finishedByName } = actionableCount(context, right);
    if (state === "open") return;
    throw new Refusal("already_settled", { message: `${finishedByName} has already finished this count.` });
  },

  effect(context) {
    const { state, actor, change, now } = context;
    const count = found(state.count(change.countId));
    if (count.state !== "open") return [];
    const rows = hasLinesLeft(count) ? finishLines(context, count) : [];
    const totalled = withTotals(count, linesAmong(rows));
    if (change.part) return [...rows, ["count", { ...totalled, finishing: change.isLastPart ? "done" : "begun" }]];
    const finished = {
      ...totalled,
      state: "finished",
      finishing: null,
      finishedAt: timeOf(context),
      finishedByName: actor.displayName,
      itemIds: null,
      witness: change.witness ?? null,
      loansAccounted: !!change.loansAccounted,
    };
    if (!finished.lineCount) return [["count", { ...finished, deletedAt: now }]];
    return [...rows, ["count", finished], ...summariesPushedOut(context, count)];
  },
};
