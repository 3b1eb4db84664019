import * as v from "valibot";
import { idOfCountLine, withLateMovements } from "../counts/lines.js";
import { found } from "../errors.js";
import { listOf } from "../lists.js";
import { sortedByKey } from "../order.js";
import { idSchema } from "../text.js";
import { requireRight } from "./shared.js";

/** Reads a count with its section. */
export function readCount(state, countId) {
  const count = state.count(countId);
  state.section(count?.sectionId);
  return count;
}

/** Every change to a count is about its section, so none overtakes another in a queue. */
export const sectionSubject = (state, sectionId) => ({ sectionId, nomenclature: state.section(sectionId)?.name });
export const countSubjects = (state, { countId }) => [sectionSubject(state, state.count(countId)?.sectionId)];

/** The count that a change acts on, if it is there and the actor has the right. */
export function actionableCount({ state, actor, change }, right) {
  const count = found(state.count(change.countId));
  requireRight(actor, right, count.sectionId);
  return count;
}

export const isStillInCount = (count, item) => !item.deletedAt && item.sectionId === count.sectionId;

export const ITEMS_PER_PART = 50;

/**
 * The server finishes and posts a large count in parts, so that no commit is long. Each is a change of the same kind
 * that is `partOf` the one that was sent, and does the items in its `part`. The one that was sent comes last, and does
 * whatever is left.
 */
export const partFields = {
  partOf: v.nullish(idSchema),
  part: v.nullish(
    listOf(idSchema, ITEMS_PER_PART, "Give a list of item ids.", `Give at most ${ITEMS_PER_PART} items.`),
  ),
};

/** The open lines that a finish or a posting is about, each as it stands now. */
export function linesToClose(state, { countId, part }) {
  const lines =
    part?.map((itemId) => state.countLine(idOfCountLine(countId, itemId))) ?? state.openLinesOfCount(countId);
  const open = new Set(lines.filter((line) => line && !line.deletedAt));
  // The ledger's lines follow this order, so a device and a replay must come to the same.
  return sortedByKey([...open], ({ itemId }) => itemId).map((line) => withLateMovements(state, line));
}
