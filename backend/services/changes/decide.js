import { checkChange, effectOfChange } from "#domain/changes/index.js";
import { Refusal } from "#domain/errors.js";
import { asOnlyWriter } from "../../database/counter.js";
import { noteWriteTime } from "../../database/writeTimes.js";
import { forgottenReview, keepRefused, reviewFor } from "./reviews.js";
import { loadWorkingSet } from "./workingSet.js";

const STATUS_OF_KIND = {
  transaction: 201,
  "item.create": 201,
  "serial.create": 201,
  "item.update": 200,
  "serial.update": 200,
  "item.delete": 204,
  "photo.delete": 204,
  "review.dismiss": 204,
};

/** The outcome of a change that is turned away without being stored. */
export const unstoredOutcome = (clientId, refusal) => ({ clientId, status: refusal.status, refusal: refusal.toJSON() });

function decideNew(state, submission, version, now) {
  const { actor, change } = submission;
  const context = { state, actor, change, now };
  try {
    const placeholder = submission.resent && forgottenReview(context);
    if (placeholder) state.apply({ review: placeholder }, version);
    keepRefused(context, submission);
    checkChange(context);
  } catch (refusal) {
    if (!(refusal instanceof Refusal)) throw refusal;
    const review = reviewFor(context, refusal, submission);
    if (review) state.apply({ review }, version);
    return { status: refusal.status, refusal: refusal.toJSON(), reviewId: review?.id };
  }
  const effect = effectOfChange(context);
  state.apply(effect, version);
  return { status: STATUS_OF_KIND[change.kind], effect };
}

/** One id, one outcome. */
function decide(state, submission, version, now) {
  const { actor, change, fingerprint } = submission;
  const { clientId } = change;
  const earlier = state.outcome(clientId);
  if (earlier) {
    const isRepeat = earlier.fingerprint === fingerprint && earlier.userId === actor.userId;
    return isRepeat ? earlier : unstoredOutcome(clientId, new Refusal("client_id_reused"));
  }
  const { status, refusal, reviewId, effect } = decideNew(state, submission, version, now);
  const { orgId, userId } = actor;
  const outcome = { orgId, clientId, userId, fingerprint, version, status, refusal, reviewId, effect };
  state.record(outcome);
  return outcome;
}

/** Decides one organization's submissions in order, and commits their effects together with their outcomes. */
export function commitSubmissions(db, orgId, submissions) {
  async function decideAll(trx, firstVersion) {
    const state = await loadWorkingSet(trx, orgId, submissions);
    const now = new Date().toISOString();
    const decided = submissions.map((submission, at) => decide(state, submission, firstVersion + at, now));
    await state.flush();
    if (decided.some(({ effect }) => effect?.item)) await noteWriteTime(trx, orgId, now, firstVersion);
    return decided;
  }
  return asOnlyWriter(db, orgId, decideAll, submissions.length);
}
