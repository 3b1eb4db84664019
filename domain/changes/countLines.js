import * as v from "valibot";
import { readMovementsAfter } from "../counts/balance.js";
import { differs, idOfCountLine, joinLines, newLine, withLateMovements } from "../counts/lines.js";
import { found, invalidField, Refusal } from "../errors.js";
import { isLent, isSerialized } from "../items.js";
import { listOf } from "../lists.js";
import { quantitySchema } from "../quantity.js";
import { idSchema } from "../text.js";
import { isUnsureOfTime, readPlan } from "./countPlan.js";
import { actionableCount, countSubjects, isStillInCount, readCount } from "./counts.js";
import { finishLine, isDoneAtFinish, linesAmong, withTotals } from "./finishLines.js";
import { counted } from "./recount.js";
import { readSerial } from "./serials.js";
import { changeSchema, requireWhole, timeOf } from "./shared.js";
import { readExplanations } from "./turnedUp.js";

export const MAX_LINES_PER_BIN = 100;
const MAX_SERIALS_PER_LINE = 5000;

const serialIdsSchema = v.nullish(
  listOf(idSchema, MAX_SERIALS_PER_LINE, "Give a list of serial ids.", "Give at most 5,000 serials."),
);

const lineFields = {
  itemId: idSchema,
  counted: quantitySchema,
  serialIds: serialIdsSchema,
  notSeenIds: serialIdsSchema,
};

const hasEnded = (count) => count.state !== "open" || !!count.finishing;

function reads(state, { countId, occurredAt, occurredBy }, entries) {
  const count = readCount(state, countId);
  for (const { itemId, serialIds } of entries) {
    const [item, stored] = [state.item(itemId), state.countLine(idOfCountLine(countId, itemId))];
    const serials = state.serialsOf(serialIds && itemId);
    const since = readMovementsAfter(state, itemId, occurredAt);
    if (!count || !item) continue;
    const isJoined = stored?.countedAt && (serialIds || occurredBy || stored.countedBy);
    // As if its time were unsure, since the line that joins it may make it so.
    if (isJoined) readPlan(state, { ...withLateMovements(state, stored), countedBy: stored.countedAt });
    if (!hasEnded(count) || !isLent(item)) continue;
    readExplanations(state, itemId);
    for (const { id } of serials) readSerial(state, id);
    // One that has been transferred since is no longer among the item's own.
    for (const { serialId } of since) readSerial(state, serialId);
  }
}

function lineOf(context, entry) {
  const item = found(context.state.item(entry.itemId));
  return newLine(context, context.change.countId, item, entry, timeOf(context));
}

function checkEntry(context, entry) {
  const item = context.state.item(entry.itemId);
  requireWhole(item, entry.counted, "counted");
  if (entry.serialIds && !isSerialized(item)) throw invalidField("serialIds", "This item has no serials.");
  if (lineOf(context, entry).counted !== entry.counted) {
    throw invalidField("serialIds", "Give one of this item's serials for each that was counted.");
  }
}

/** A line that matches marks its item as counted at once. */
function whileOpen(context, line) {
  const item = context.state.item(line.itemId);
  const isSettled = !differs(line) && !isUnsureOfTime(context, line, item);
  return [["countLine", line], ...(isSettled ? [["item", counted(item, line, context.now)]] : [])];
}

/** A line that comes after the finish is handled as if it had come before, and is marked as an addition to the record. */
function afterFinish(context, count, line, stored) {
  // What the earlier line reported lost, this one finds with no lead, since it would never have been reported.
  const isOwn = ({ incident }) => line.serials?.some(({ id, reportedAt }) => reportedAt && id === incident.serialId);
  const findsItsOwn = (plan) => plan.result === "found" && (stored?.posted < 0 || plan.finds.every(isOwn));
  const isDone = (...given) => isDoneAtFinish(...given) || findsItsOwn(given[2]);
  const atFinish = { loans: stored?.loans ?? null, shortages: stored?.shortages ?? null };
  const rows = finishLine(context, count, { ...line, ...atFinish, isAddition: true }, isDone);
  const [[, finished], ...others] = rows;
  // One that only confirms what was posted leaves that on the record.
  return stored?.posted != null && finished.result === "matched" ? others : rows;
}

function effectOfEntries(context, count, entries) {
  const [rows, replaced] = [[], []];
  for (const entry of entries) {
    const stored = context.state.countLine(idOfCountLine(count.id, entry.itemId));
    const line = joinLines(context, stored, lineOf(context, entry));
    if (!line) continue;
    const open = { ...line, result: null, posted: null, deletedAt: null };
    const more = hasEnded(count) ? afterFinish(context, count, open, stored) : whileOpen(context, open);
    const isOnRecord = stored && (count.state !== "open" || stored.isFinished);
    if (isOnRecord && linesAmong(more).length) replaced.push(stored);
    rows.push(...more);
  }
  const added = hasEnded(count) ? linesAmong(rows) : [];
  if (!added.length) return rows;
  const after = withTotals(count, added, replaced);
  const waitsAgain = count.state !== "open" && after.unpostedCount > 0;
  return [...rows, ["count", waitsAgain ? { ...after, state: "finished", deletedAt: null } : after]];
}

export const countLine = {
  name: "count.line",
  route: "POST /counts/:countId/lines",
  status: 201,
  answer: ({ countId, itemId }) => ["countLine", idOfCountLine(countId, itemId)],
  schema: changeSchema({ countId: idSchema, ...lineFields }),
  isCount: () => true,
  right: () => "count",
  reads: (state, change) => reads(state, change, [change]),
  subjects: (state, change) => [{ itemId: change.itemId }, ...countSubjects(state, change)],

  check(context, right) {
    const count = actionableCount(context, right);
    const item = found(context.state.item(context.change.itemId));
    if (item.deletedAt) throw new Refusal("item_deleted");
    if (item.sectionId !== count.sectionId) throw invalidField("itemId", "This item is in another section.");
    checkEntry(context, context.change);
  },

  effect: (context) => effectOfEntries(context, found(context.state.count(context.change.countId)), [context.change]),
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
  isCount: () => true,
  right: () => "count",
  reads: (state, change) => reads(state, change, change.lines),
  subjects: countSubjects,

  checkFields({ lines }) {
    const itemIds = new Set(lines.map(({ itemId }) => itemId));
    if (!lines.length || itemIds.size < lines.length) throw invalidField("lines", "Give one line for each item.");
  },

  check(context, right) {
    const count = actionableCount(context, right);
    for (const entry of entriesStillIn(context, count)) checkEntry(context, entry);
  },

  effect(context) {
    const count = found(context.state.count(context.change.countId));
    return effectOfEntries(context, count, entriesStillIn(context, count));
  },
};
