import * as v from "valibot";
import { found, Refusal } from "../errors.js";
import { listOf } from "../lists.js";
import { idSchema } from "../text.js";
import { closeLine } from "./countDifferences.js";
import { planOf, readPlan, RECOUNT } from "./countPlan.js";
import { actionableCount, countSubjects, linesToClose, partFields, readCount } from "./counts.js";
import { linesAmong, withTotals } from "./finishLines.js";
import { changeSchema, flagSchema, noteSchema, requireNote, timeOf } from "./shared.js";

/** More would not fit one entry of a phone's queue. */
export const MAX_NAMED_DIFFERENCES = 10_000;

const itemIdsSchema = v.nullish(
  listOf(idSchema, MAX_NAMED_DIFFERENCES, "Give a list of item ids.", "Give at most 10,000 items."),
);

/** Gives the plan of each line under a posting's choices. */
export function plannerOf(context, count, { itemIds, extraItemIds, reportsLost }) {
  const [named, extras] = [itemIds && new Set(itemIds), new Set(extraItemIds)];
  return function planOfLine(line) {
    const choices = { sectionId: count.sectionId, losesTools: reportsLost, isExtra: extras.has(line.itemId) };
    const plan = planOf(context, line, choices);
    // A difference that the lead left out, or was not shown, asks for a recount.
    const isLeftOut = named && !named.has(line.itemId) && !["matched", "superseded"].includes(plan.result);
    return isLeftOut ? RECOUNT : plan;
  };
}

export const postCount = {
  name: "count.post",
  route: "POST /counts/:countId/post",
  status: 200,
  answer: ({ countId }) => ["count", countId],
  schema: changeSchema({
    countId: idSchema,
    note: noteSchema,
    itemIds: itemIdsSchema,
    extraItemIds: itemIdsSchema,
    reportsLost: flagSchema,
    ...partFields,
  }),
  checkFields: ({ note }) => requireNote(note),
  right: () => "adjust",
  subjects: countSubjects,

  reads(state, change) {
    if (readCount(state, change.countId)?.state !== "finished") return;
    for (const line of linesToClose(state, change)) readPlan(state, line);
  },

  check(context, right) {
    const { state, postedByName } = actionableCount(context, right);
    if (state === "open") throw new Refusal("count_open");
    if (state === "posted") {
      throw new Refusal("already_settled", { message: `${postedByName} has already posted this count.` });
    }
  },

  effect(context) {
    const { state, actor, change } = context;
    const count = found(state.count(change.countId));
    if (count.state !== "finished") return [];
    const planOfLine = plannerOf(context, count, change);
    const lines = linesToClose(state, change);
    const rows = lines.flatMap((line) => closeLine(context, count, line, planOfLine(line)));
    const totalled = withTotals(
      count,
      linesAmong(rows),
      lines.map(({ id }) => state.countLine(id)),
    );
    const posting = { state: "posted", postedAt: timeOf(context), postedByName: actor.displayName, note: change.note };
    return [...rows, ["count", change.part ? totalled : { ...totalled, ...posting, unpostedCount: 0 }]];
  },
};
