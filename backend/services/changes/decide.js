import { checkChange, effectOfChange, kindOf, readForChange } from "#domain/changes/index.js";
import { timeOf } from "#domain/changes/shared.js";
import { Refusal } from "#domain/errors.js";
import { asOnlyWriter, releaseVersions } from "../../database/queries/counter.js";
import { stopWaiting, waitingChanges } from "../../database/queries/recovery.js";
import { outcomes } from "../../database/tables.js";
import { inParts, MOST_WORK } from "./parts.js";
import { createLastChanges, subjectsTouched } from "./places.js";
import { asWaiting, idsAwaitedBy, requireItsTurn, withoutLaterEdits } from "./resending.js";
import { createReviewBound, withNoRoomForReview } from "./reviewBound.js";
import { closeOwnReview, forgottenReview, keepRefused, reviewFor } from "./reviews.js";
import { createWorkingSet } from "./workingSet.js";

/** The outcome of a change that is turned away without being stored. */
export const unstoredOutcome = (clientId, refusal) => ({ clientId, status: refusal.status, refusal: refusal.toJSON() });

function read(state, { change, resent }) {
  readForChange(state, change);
  if (resent) state.review(change.clientId);
}

/**
 * What one commit needs to decide some submissions: the `rows` that they read, and the outcomes that are `known`.
 * Resolves to null if they read too much for one commit.
 */
export async function openCommit(trx, orgId, submissions, now) {
  const rows = createWorkingSet(trx, orgId);
  const readAll = (state) => submissions.forEach((submission) => read(state, submission));
  if (!(await rows.load(readAll, submissions.length > 1 ? MOST_WORK : undefined))) return null;
  const workToRead = rows.work();
  const ids = submissions.flatMap((submission) => [submission.change.clientId, ...idsAwaitedBy(submission)]);
  const known = new Map(
    (await outcomes.whereIn(trx, orgId, "clientId", new Set(ids))).map((row) => [row.clientId, row]),
  );
  const lastChanges = createLastChanges(trx, orgId);
  const placed = submissions.filter(({ isApp }) => isApp);
  if (placed.length) {
    const needed = placed.flatMap(({ place }) => place?.needs.map(({ subject }) => subject) ?? []);
    await lastChanges.load([
      ...needed,
      ...placed.flatMap(({ change }) => (change.itemId ? `items/${change.itemId}` : [])),
    ]);
  }
  return {
    trx,
    orgId,
    rows,
    known,
    lastChanges,
    reviewBound: createReviewBound(trx, orgId),
    waiting: new Map(),
    reopened: new Set(),
    isFull: () => rows.work() - workToRead > MOST_WORK,
    now,
  };
}

/** The context in which to decide a submission. What an earlier change wrote can lead this one to other rows. */
export async function contextFor(commit, submission) {
  const { rows, now } = commit;
  const reads = (state) => read(state, submission);
  if (rows.lacks(reads)) await rows.load(reads);
  const { actor, change, queued, resent } = submission;
  const context = { state: rows.state, actor, change, now, queued, resent };
  return resent ? withoutLaterEdits(commit, context, submission) : context;
}

/** The Refusal that `check` throws, if any. */
export function refusalOf(check) {
  try {
    check();
  } catch (refusal) {
    if (refusal instanceof Refusal) return refusal;
    throw refusal;
  }
}

/** Applies a change that has passed its check. Our own app is also told the change's place in the order. */
export async function accept({ rows, lastChanges }, context, { isApp }, version) {
  const { change, decidedAt = context.now } = context;
  const effect = effectOfChange(context);
  const touched = isApp && subjectsTouched(rows, change, effect);
  rows.apply([...effect, ...closeOwnReview(context)], version);
  if (touched && lastChanges.lacks(touched.keys())) await lastChanges.load(touched.keys());
  const place = touched ? lastChanges.take(change, touched, [decidedAt, timeOf(context)]) : undefined;
  return { status: kindOf(change).status, effect, place };
}

async function refuse(commit, context, submission, refusal, version) {
  const { orgId, rows, reviewBound, waiting, now } = commit;
  const mayWait = submission.resent && !submission.refusedAs && refusal.code !== "withdrawn";
  const { clientId } = context.change;
  const wait = (reviewId) => waiting.set(clientId, { orgId, clientId, reviewId, since: now, submission });
  // The photo is gone, as was asked. The removal still waits, in case the photo's own phone sends it again.
  if (mayWait && context.change.kind === "photo.delete" && refusal.code === "not_found") {
    wait(null);
    return { status: kindOf(context.change).status };
  }
  const review = reviewFor(context, mayWait ? asWaiting(refusal) : refusal, submission);
  if (!review) {
    // A correction that failed before the restore belongs to its review, even if that has closed since.
    const reviewId = submission.resent && submission.refusedAs ? context.change.replaces : undefined;
    return { status: refusal.status, refusal: refusal.toJSON(), reviewId };
  }
  const isNew = !review.version;
  if (isNew && !(await reviewBound.hasRoom(submission)))
    return { status: refusal.status, refusal: withNoRoomForReview(refusal) };
  if (isNew) reviewBound.noteOpened(review);
  rows.apply([["review", review]], version);
  if (mayWait) wait(review.id);
  return {
    status: refusal.status,
    refusal: { ...refusal.toJSON(), ...(mayWait && { waits: true }) },
    reviewId: review.id,
  };
}

/** One id, one outcome. To wait is not yet one, and the change's phone may know more of it than a backup does. */
async function decide(commit, submission, version) {
  const { actor, change, fingerprint, resent } = submission;
  const { clientId } = change;
  const earlier = commit.known.get(clientId);
  if (earlier) {
    const isRepeat = earlier.fingerprint === fingerprint && earlier.userId === actor.userId;
    if (!isRepeat) return unstoredOutcome(clientId, new Refusal("client_id_reused"));
    if (!resent || !earlier.refusal?.waits) return earlier;
    commit.waiting.delete(clientId);
    commit.reopened.add(clientId);
  }
  const context = await contextFor(commit, submission);
  const mayStandIn = resent && (await commit.reviewBound.hasRoom(submission));
  const refusal = refusalOf(() => {
    const placeholder = mayStandIn && forgottenReview(context, submission, commit.known);
    if (placeholder) commit.reviewBound.noteOpened(placeholder);
    if (placeholder) commit.rows.apply([["review", placeholder]], version);
    keepRefused(context, submission);
    requireItsTurn(commit, context, submission);
    checkChange(context);
  });
  const result = refusal
    ? await refuse(commit, context, submission, refusal, version)
    : await accept(commit, context, submission, version);
  const outcome = { orgId: actor.orgId, clientId, userId: actor.userId, fingerprint, version, change, ...result };
  commit.known.set(clientId, outcome);
  return outcome;
}

export async function saveRowsOf({ rows, lastChanges }) {
  await rows.flush();
  await lastChanges.flush();
}

async function saveOutcomesOf({ trx, orgId, reopened, waiting }, decided) {
  await (reopened.size ? outcomes.save : outcomes.insert)(trx, decided);
  if (reopened.size) await stopWaiting(trx, orgId, [...reopened]);
  await waitingChanges.insert(trx, [...waiting.values()]);
}

function commitFirst(db, orgId, submissions) {
  async function decideSome(trx, firstVersion, now) {
    const commit = await openCommit(trx, orgId, submissions, now);
    const decided = [];
    while (commit && decided.length < submissions.length && !commit.isFull()) {
      decided.push(await decide(commit, submissions[decided.length], firstVersion + decided.length));
    }
    if (decided.length < submissions.length) await releaseVersions(trx, orgId, firstVersion + decided.length);
    if (!commit) return decided;
    await saveRowsOf(commit);
    await saveOutcomesOf(
      commit,
      decided.filter(({ version }, at) => version === firstVersion + at),
    );
    return decided;
  }
  return asOnlyWriter(db, orgId, decideSome, submissions.length);
}

/** Decides one organization's submissions in order, and yields the outcomes of each commit, which has their effects too. */
export const commitSubmissions = (db, orgId, submissions) =>
  inParts(submissions, (some) => commitFirst(db, orgId, some));
