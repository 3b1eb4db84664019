import { subjectsOfChange } from "#domain/changes/index.js";
import { timeOf } from "#domain/changes/shared.js";
import { isRefusalCode, Refusal } from "#domain/errors.js";
import { canSeeReview } from "#domain/permissions.js";

const REVIEWED_STATUSES = [403, 404, 409];

const opensReview = ({ status, code }, isUnattended) =>
  code !== "already_settled" && (REVIEWED_STATUSES.includes(status) || (isUnattended && status === 422));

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

/** The review that holds a refused change, new or amended; null if this refusal has none. */
export function reviewFor(context, refusal, submission) {
  const { state, actor, change } = context;
  // Nobody is at a form to correct a change that was accepted before the server lost it.
  const isUnattended = submission.queued || (submission.isReplayed && !submission.refusal);
  if (change.kind === "review.dismiss" || !opensReview(refusal, isUnattended)) return null;
  const replaced = change.replaces && state.review(change.replaces);
  const fields = reviewFields(context, refusal);
  if (!replaced) return { id: change.clientId, state: "open", ...fields };
  if (replaced.state !== "open" || !canSeeReview(actor, replaced)) return null;
  const { change: attempt, code, message, userName } = fields;
  return { ...replaced, lastAttempt: { change: attempt, code, message, userName } };
}

/** The refusal of a change whose sender asks for a review in its place. */
export function refusalAskedFor(code) {
  const asked = typeof code === "string" && isRefusalCode(code) && new Refusal(code);
  return asked && opensReview(asked, true) ? asked : new Refusal("withdrawn");
}
