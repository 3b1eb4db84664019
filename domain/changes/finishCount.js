import * as v from "valibot";
import { blankLine, differs, openLines } from "../counts/lines.js";
import { isShiftCheck, itemsInScope } from "../counts/scope.js";
import { oldestFirst } from "../custody.js";
import { found, Refusal } from "../errors.js";
import { compareKeys } from "../order.js";
import { idSchema, optionalText } from "../text.js";
import { closeLine, readDifference, resultOf } from "./countDifferences.js";
import { actionableCount, countSubjects, readCount } from "./counts.js";
import { changeSchema, timeOf } from "./shared.js";

/** Of each section's counts, and again of its shift checks. */
const SUMMARIES_ON_DEVICES = 10;
const LOST_NOTE = "Missing at a shift check";

export const witnessSchema = optionalText(80);

/** Older summaries leave the devices, unless they still wait for a lead. */
const summariesPushedOut = ({ state, now }, count) =>
  state
    .countsKeptIn(count.sectionId)
    .filter((other) => other.state !== "open" && !other.unpostedCount && isShiftCheck(other) === isShiftCheck(count))
    .sort((a, b) => compareKeys(b.finishedAt + b.id, a.finishedAt + a.id))
    .slice(SUMMARIES_ON_DEVICES - 1)
    .map((other) => ["count", { ...other, deletedAt: now }]);

/** A line that matches is done, and a shift check's missing tool is lost at once. Any other waits for a lead. */
function finishLine(context, count, line) {
  const result = resultOf(context, count, line, { losesTools: isShiftCheck(count) });
  const isDone = result === "matched" || (result === "lost" && isShiftCheck(count));
  return isDone ? closeLine(context, line, result) : [["countLine", line]];
}

function uncountedLines({ state, now }, count, lines) {
  const countedIds = new Set(lines.map(({ itemId }) => itemId));
  return itemsInScope(count, state.itemsInSection(count.sectionId))
    .filter(({ id }) => !countedIds.has(id))
    .map((item) => ["countLine", { ...blankLine(count.id, item), deletedAt: now }]);
}

/** Who holds what of a shift check's section, by item. The record keeps it with each line. */
function loansByItem(state, count) {
  const byItem = new Map();
  const loans = state.loansStillOut(isShiftCheck(count) && {}).sort(oldestFirst);
  for (const { itemId, serialId, holder, jobRef, quantity } of loans) {
    if (state.item(itemId)?.sectionId !== count.sectionId) continue;
    if (!byItem.has(itemId)) byItem.set(itemId, []);
    byItem.get(itemId).push({ holder, jobRef, quantity, serialNumber: state.serial(serialId)?.serialNumber ?? null });
  }
  return byItem;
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
    loansAccounted: v.nullish(v.boolean("Give true or false.")),
  }),
  right: () => "count",
  subjects: countSubjects,

  reads(state, { countId }) {
    const count = readCount(state, countId);
    if (count?.state !== "open") return;
    state.countsKeptIn(count.sectionId);
    state.itemsInSection(count.sectionId);
    loansByItem(state, count);
    for (const line of openLines(state, countId)) readDifference(state, line);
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
    const ending = { state: "finished", finishedAt: timeOf(context), finishedByName: actor.displayName, itemIds: null };
    const lines = openLines(state, count.id);
    // Finishing with nothing counted is how a count is given up.
    if (!lines.length) return [["count", { ...count, ...ending, deletedAt: now }]];

    const reporting = { ...context, change: { ...change, note: LOST_NOTE } };
    const uncounted = uncountedLines(context, count, lines);
    const rows = [...lines.flatMap((line) => finishLine(reporting, count, line)), ...uncounted];
    const finished = {
      ...count,
      ...ending,
      witness: change.witness ?? null,
      loansAccounted: !!change.loansAccounted,
      counterNames: [...new Set(lines.map(({ userName }) => userName))].sort(),
      lineCount: lines.length,
      differenceCount: lines.filter(differs).length,
      uncountedCount: uncounted.length,
      unpostedCount: rows.filter(([record, row]) => record === "countLine" && !row.deletedAt).length,
    };
    const loans = loansByItem(state, count);
    for (const [record, row] of rows) if (record === "countLine") row.loans = loans.get(row.itemId) ?? null;
    return [...rows, ["count", finished], ...summariesPushedOut(context, count)];
  },
};
