/** What finishing a count does to its lines, also to those that arrive after it. */
import { differs } from "../counts/lines.js";
import { isShiftCheck } from "../counts/scope.js";
import { closeLine } from "./countDifferences.js";
import { losesAny, planOf } from "./countPlan.js";

const LOST_NOTE = "Missing at a shift check";

export const planAtFinish = (context, count, line) =>
  planOf(context, line, { sectionId: count.sectionId, losesTools: isShiftCheck(count) });

/** A line that matches is done, and a shift check's missing tool is lost at once. Any other waits for a lead. */
export const isDoneAtFinish = (count, line, plan) =>
  !differs(line) || plan.result === "matched" || (isShiftCheck(count) && losesAny(plan));

/** The line's rows, of which it is the first. With `isDone`, it does not wait for a lead. */
export function finishLine(context, count, open, isDone = isDoneAtFinish) {
  const line = { ...open, isFinished: true };
  const plan = planAtFinish(context, count, line);
  if (!isDone(count, line, plan)) return [["countLine", line]];
  const note = losesAny(plan) ? LOST_NOTE : "Seen at a count";
  return closeLine({ ...context, change: { ...context.change, note } }, count, line, plan);
}

const isCounted = (line) => line.counted !== null;

const TOTALS = {
  lineCount: isCounted,
  differenceCount: (line) => isCounted(line) && differs(line),
  uncountedCount: (line) => !isCounted(line),
  unpostedCount: (line) => !line.deletedAt,
};

/** The count with its totals once some lines are on its record, and those that they replace are off it. */
export function withTotals(count, added, replaced = []) {
  const after = { ...count };
  for (const [name, isAmong] of Object.entries(TOTALS)) {
    after[name] += added.filter(isAmong).length - replaced.filter(isAmong).length;
  }
  const names = added.filter(isCounted).map(({ userName }) => userName);
  return { ...after, counterNames: [...new Set([...count.counterNames, ...names])].sort() };
}

export const linesAmong = (rows) => rows.flatMap(([record, row]) => (record === "countLine" ? [row] : []));
