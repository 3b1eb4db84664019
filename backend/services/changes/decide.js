import { checkChange, effectOfChange, kindOf, readForChange } from "#domain/changes/index.js";
import { isoTime } from "#domain/clock.js";
import { Refusal } from "#domain/errors.js";
import { asOnlyWriter } from "../../database/counter.js";
import { outcomes } from "../../database/tables.js";
import { noteWriteTime } from "../../database/writeTimes.js";
import { forgottenReview, keepRefused, reviewFor, reviewSettledBy } from "./reviews.js";
import { createWorkingSet } from "./workingSet.js";

/** The outcome of a change that is turned away without being stored. */
export const unstoredOutcome = (clientId, refusal) => ({ clientId, status: refusal.status, refusal: refusal.toJSON() });

function read(state, { change, resent }) {
  readForChange(state, change);
  if (resent) state.review(change.clientId);
}

function decideNew({ rows, known, now }, submission, version) {
  const { actor, change } = submission;
  const context = { state: rows.state, actor, change, now, queued: submission.queued };
  try {
    const placeholder = submission.resent && forgottenReview(context, known);
    if (placeholder) rows.apply([["review", placeholder]], version);
    keepRefused(context, submission);
    checkChange(context);
  } catch (refusal) {
    if (!(refusal instanceof Refusal)) throw refusal;
    const review = reviewFor(context, refusal, submission);
    if (review) rows.apply([["review", review]], version);
    return { status: refusal.status, refusal: refusal.toJSON(), reviewId: review?.id };
  }
  const effect = effectOfChange(context);
  rows.apply(effect, version);
  return { status: kindOf(change).status, effect };
}

/** One id, one outcome. */
function decide(commit, submission, version) {
  const { actor, change, fingerprint } = submission;
  const { clientId } = change;
  const earlier = commit.known.get(clientId);
  if (earlier) {
    const isRepeat = earlier.fingerprint === fingerprint && earlier.userId === actor.userId;
    return isRepeat ? earlier : unstoredOutcome(clientId, new Refusal("client_id_reused"));
  }
  const { status, refusal, reviewId, effect } = decideNew(commit, submission, version);
  const { orgId, userId } = actor;
  const outcome = { orgId, clientId, userId, fingerprint, version, status, refusal, reviewId, effect, change };
  commit.known.set(clientId, outcome);
  commit.fresh.push(outcome);
  return outcome;
}

async function knownOutcomes(trx, orgId, submissions) {
  const ids = submissions.map(({ change }) => change.clientId);
  for (const { change, resent } of submissions)
    if (resent && reviewSettledBy(change)) ids.push(reviewSettledBy(change));
  return new Map((await outcomes.whereIn(trx, orgId, "clientId", ids)).map((row) => [row.clientId, row]));
}

/** Decides one organization's submissions in order, and commits their effects together with their outcomes. */
export function commitSubmissions(db, orgId, submissions) {
  async function decideAll(trx, firstVersion) {
    const rows = createWorkingSet(trx, orgId);
    const known = await knownOutcomes(trx, orgId, submissions);
    const commit = { rows, known, fresh: [], now: isoTime(Date.now()) };
    await rows.load((state) => submissions.forEach((submission) => read(state, submission)));
    const decided = [];
    for (const submission of submissions) {
      // What an earlier change wrote can lead this one to other rows.
      const reads = (state) => read(state, submission);
      if (decided.length && rows.lacks(reads)) await rows.load(reads);
      decided.push(decide(commit, submission, firstVersion + decided.length));
    }
    await rows.flush();
    await outcomes.insert(trx, commit.fresh);
    if (rows.hasChanged("items")) await noteWriteTime(trx, orgId, commit.now, firstVersion);
    return decided;
  }
  return asOnlyWriter(db, orgId, decideAll, submissions.length);
}
