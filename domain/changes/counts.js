import { found } from "../errors.js";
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
