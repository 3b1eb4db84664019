import * as v from "valibot";
import { readMovementsAfter } from "../counts/balance.js";
import { differs, idOfCountLine, newLine } from "../counts/lines.js";
import { found, invalidField, Refusal } from "../errors.js";
import { isSerialized } from "../items.js";
import { listOf } from "../lists.js";
import { quantitySchema } from "../quantity.js";
import { idSchema } from "../text.js";
import { actionableCount, countSubjects, isStillInCount, readCount } from "./counts.js";
import { counted } from "./recount.js";
import { changeSchema, requireWhole, timeOf } from "./shared.js";

export const MAX_LINES_PER_BIN = 100;
const MAX_SERIALS_PER_LINE = 5000;

const lineFields = {
  itemId: idSchema,
  counted: quantitySchema,
  serialIds: v.nullish(
    listOf(idSchema, MAX_SERIALS_PER_LINE, "Give a list of serial ids.", "Give at most 5,000 serials."),
  ),
};

function reads(state, { countId, occurredAt }, entries) {
  readCount(state, countId);
  for (const { itemId, serialIds } of entries) {
    state.item(itemId);
    state.countLine(idOfCountLine(countId, itemId));
    state.serialsOf(serialIds && itemId);
    readMovementsAfter(state, itemId, occurredAt);
  }
}

function lineOf(context, entry) {
  const item = found(context.state.item(entry.itemId));
  return newLine(context, context.change.countId, item, entry, timeOf(context));
}

function checkEntry(context, count, entry) {
  const item = context.state.item(entry.itemId);
  requireWhole(item, entry.counted, "counted");
  if (entry.serialIds && !isSerialized(item)) throw invalidField("serialIds", "This item has no serials.");
  const line = lineOf(context, entry);
  if (line.serials && line.serials.filter(({ seen }) => seen).length !== entry.counted) {
    throw invalidField("serialIds", "Give one of this item's serials for each that was counted.");
  }
  // A phone that was offline when the count ended may bring hundreds of lines. Those that match need no review.
  if (count.state !== "open" && (!context.queued || differs(line))) throw new Refusal("count_finished");
}

/** The later of two counts of an item stands, whichever arrives first. */
function effectOfEntry(context, count, entry) {
  const { state, now } = context;
  const line = lineOf(context, entry);
  const earlier = state.countLine(line.id);
  if (earlier?.countedAt > line.countedAt && earlier.countedAt <= now) return [];
  return [
    ...(count.state === "open" ? [["countLine", line]] : []),
    ...(differs(line) ? [] : [["item", counted(state.item(line.itemId), line.countedAt, now)]]),
  ];
}

export const countLine = {
  name: "count.line",
  route: "POST /counts/:countId/lines",
  status: 201,
  answer: ({ countId, itemId }) => ["countLine", idOfCountLine(countId, itemId)],
  schema: changeSchema({ countId: idSchema, ...lineFields }),
  right: () => "count",
  reads: (state, change) => reads(state, change, [change]),
  subjects: (state, change) => [{ itemId: change.itemId }, ...countSubjects(state, change)],

  check(context, right) {
    const count = actionableCount(context, right);
    const item = found(context.state.item(context.change.itemId));
    if (item.deletedAt) throw new Refusal("item_deleted");
    if (item.sectionId !== count.sectionId) throw invalidField("itemId", "This item is in another section.");
    checkEntry(context, count, context.change);
  },

  effect: (context) => effectOfEntry(context, found(context.state.count(context.change.countId)), context.change),
};

/** A tool that has left the section since must not hold up the rest of its bin. */
const entriesStillIn = ({ state, change }, count) =>
  change.lines.filter(({ itemId }) => isStillInCount(count, found(state.item(itemId))));

/** The lines of one bin, counted at one glance. */
export const countBin = {
  name: "count.bin",
  route: "POST /counts/:countId/bins",
  status: 204,
  schema: changeSchema({
    countId: idSchema,
    lines: listOf(v.object(lineFields), MAX_LINES_PER_BIN, "Give a list of lines.", "Give at most 100 lines."),
  }),
  right: () => "count",
  reads: (state, change) => reads(state, change, change.lines),
  subjects: countSubjects,

  checkFields({ lines }) {
    const itemIds = new Set(lines.map(({ itemId }) => itemId));
    if (!lines.length || itemIds.size < lines.length) throw invalidField("lines", "Give one line for each item.");
  },

  check(context, right) {
    const count = actionableCount(context, right);
    for (const entry of entriesStillIn(context, count)) checkEntry(context, count, entry);
  },

  effect(context) {
    const count = found(context.state.count(context.change.countId));
    return entriesStillIn(context, count).flatMap((entry) => effectOfEntry(context, count, entry));
  },
};
