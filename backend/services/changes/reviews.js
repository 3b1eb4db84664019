import { subjectsOfChange } from "#domain/changes/index.js";
import { settle } from "#domain/changes/reviews.js";
import { timeOf } from "#domain/changes/shared.js";
import { isRefusalCode, Refusal } from "#domain/errors.js";
import { canSeeReview } from "#domain/permissions.js";

const REVIEWED_STATUSES = [403, 404, 409];

const opensReview = ({ status, code }, queued) =>
  code !== "already_settled" && (REVIEWED_STATUSES.includes(status) || (queued && status === 422));

function reviewFields(context, { code, message }) {
  const { state, actor, change, now } = context;
  const subjects = subjectsOfChange(state, change);
  const { itemId, sectionId, nomenclature } = subjects[0];
  return {
    kind: change.kind,
    change: { ...change, occurredAt: timeOf(context) },
    code,
    message,
    userId: actor.userId,
    userName: actor.displayName,
    itemId,
    sectionId,
    nomenclature,
    subjects: subjects.length > 1 ? subjects : null,
    createdAt: now,
  };
}

/** A lead who was sent a review must be sent its end, so one that is worded anew stays in the sections that it was in. */
function reworded(review, fields) {
  if (!review.sectionId) return { ...review, ...fields, sectionId: null };
  const { itemId, sectionId, nomenclature } = fields;
  const subjects = fields.subjects ?? [{ itemId, sectionId, nomenclature }];
  const left = (review.subjects ?? [{ sectionId: review.sectionId }]).filter(
    (was) => !subjects.some((subject) => subject.sectionId === was.sectionId),
  );
  return { ...review, ...fields, ...(left.length > 0 && { subjects: [...subjects, ...left] }) };
}

/** The review that holds a refused change, new or amended; null if this refusal has none. */
export function reviewFor(context, refusal, { queued, resent }) {
  const { state, actor, change } = context;
  if (change.kind === "review.dismiss" || !opensReview(refusal, queued)) return null;
  const replaced = change.replaces && state.review(change.replaces);
  const fields = reviewFields(context, refusal);
  const own = resent && state.review(change.clientId);
  if (!replaced) return own ? reworded(own, fields) : { id: change.clientId, state: "open", ...fields };
  if (replaced.state !== "open" || !canSeeReview(actor, replaced)) return null;
  const { change: attempt, code, message, userName } = fields;
  return { ...replaced, lastAttempt: { change: attempt, code, message, userName } };
}

function refusalAskedFor(code) {
  const asked = typeof code === "string" && isRefusalCode(code) && new Refusal(code);
  return asked && opensReview(asked, true) ? asked : new Refusal("withdrawn");
}

/** Throws for a change that must go to review whatever the stock now allows, since a person may have settled it. */
export function keepRefused({ state, change }, { refusedAs, resent }) {
  const review = resent && state.review(change.clientId);
  if (refusedAs || review?.deletedAt || review?.code === "withdrawn") throw refusalAskedFor(refusedAs);
}

/** The rows that close a resent change's own review, once the change is applied after all. */
export function closeOwnReview(context) {
  const review = context.resent && context.state.review(context.change.clientId);
  if (!review) return [];
  const settledNote = "Applied by itself once the changes before it had come back.";
  return [["review", { ...settle(context, review, "replaced"), settledByName: null, settledNote }]];
}

export const reviewSettledBy = (change) => change.replaces ?? change.reviewId;

/**
 * After a restore, phones resend in no particular order, so a change can arrive ahead of the review that it settled, or
 * failed to. This gives that review's placeholder. One that was settled keeps the refused change from counting as well.
 */
export function forgottenReview(context, { refusedAs }, knownOutcomes) {
  const { state, change } = context;
  const id = refusedAs ? change.replaces : reviewSettledBy(change);
  if (!id || state.review(id)) return null;
  if (knownOutcomes.has(id)) throw new Refusal("already_settled");
  return { id, state: "open", ...reviewFields(context, refusalAskedFor(refusedAs)) };
}
