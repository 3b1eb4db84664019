import * as v from "valibot";
import { openLines } from "../counts/lines.js";
import { found, Refusal } from "../errors.js";
import { listOf } from "../lists.js";
import { idSchema } from "../text.js";
import { closeLine, readDifference, resultOf } from "./countDifferences.js";
import { actionableCount, countSubjects, readCount } from "./counts.js";
import { changeSchema, noteSchema, requireNote, timeOf } from "./shared.js";

/** More would not fit one entry of a phone's queue. */
export const MAX_NAMED_DIFFERENCES = 10_000;

export const postCount = {
  name: "count.post",
  route: "POST /counts/:countId/post",
  status: 200,
  answer: ({ countId }) => ["count", countId],
  schema: changeSchema({
    countId: idSchema,
    note: noteSchema,
    itemIds: v.nullish(
      listOf(idSchema, MAX_NAMED_DIFFERENCES, "Give a list of item ids.", "Give at most 10,000 items."),
    ),
  }),
  checkFields: ({ note }) => requireNote(note),
  right: () => "adjust",
  subjects: countSubjects,

  reads(state, { countId }) {
    if (readCount(state, countId)?.state !== "finished") return;
    for (const line of openLines(state, countId)) readDifference(state, line);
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
    const shown = change.itemIds && new Set(change.itemIds);

    function postLine(line) {
      const result = resultOf(context, count, line);
      // A difference that the lead was not shown asks for a recount.
      const isUnseen = shown && !shown.has(line.itemId) && ["adjusted", "lost"].includes(result);
      // The finished count keeps its figures, whatever has arrived since.
      return closeLine(context, line, isUnseen ? "recount" : result, state.countLine(line.id));
    }

    const posting = { postedAt: timeOf(context), postedByName: actor.displayName, note: change.note };
    return [
      ...openLines(state, count.id).flatMap(postLine),
      ["count", { ...count, ...posting, state: "posted", unpostedCount: 0 }],
    ];
  },
};
