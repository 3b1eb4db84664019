import { checkChange, effectOfChange, kindOf, readForChange } from "#domain/changes/index.js";
import { isoTime } from "#domain/clock.js";
import { Refusal, refusalOf } from "#domain/errors.js";
import { outcomes } from "../../database/tables.js";
import { MOST_WORK } from "./parts.js";
import { createReviewBound } from "./reviewBound.js";
import { reviewFor } from "./reviews.js";
import { createWorkingSet } from "./workingSet.js";

/** The outcome of a change that is turned away without being stored. */
export const unstoredOutcome = (clientId, refusal) => ({ clientId, status: refusal.status, refusal: refusal.toJSON() });

/** All that a replay needs to decide a change alike. Its `actor` is left out where the change before has the same. */
function journalled({ actor, change, fingerprint, queued }, { refusal, reviewId }, actorBefore) {
  const { userId, displayName, role, status, sectionIds } = actor;
  const author = actor === actorBefore ? undefined : { userId, displayName, role, status, sectionIds };
  return { actor: author, change, fingerprint, queued, refusal, reviewId };
}

/**
 * Reads what some submissions need, to decide them within one commit. Resolves to null if that is more than `mostWork`.
 * A submission is `{actor, change, fingerprint, queued, refusal?, isReplayed?}`.
 */
export async function openBatch({ trx, orgId, head, append }, submissions, mostWork) {
  const rows = createWorkingSet(trx, orgId);
  const openedAt = isoTime(Date.now());
  const readAll = (state) => submissions.forEach(({ change }) => readForChange(state, change, openedAt));
  if (!(await rows.load(readAll, mostWork))) return null;
  const workToRead = rows.work();
  const ids = new Set(submissions.map(({ change }) => change.clientId));
  const known = new Map((await outcomes.whereIn(trx, orgId, "clientId", ids)).map((row) => [row.clientId, row]));
  const reviewBound = createReviewBound(trx, orgId);
  const decided = [];
  let entry = { changes: [], ledgerLines: [] };

  function accept(context, version) {
    const effect = effectOfChange(context);
    rows.apply(effect, version);
    for (const [record, row] of effect) if (record === "transaction") entry.ledgerLines.push(row);
    return { status: kindOf(context.change).status, effect };
  }

  async function refuse(context, version, refusal, submission) {
    const refused = { status: refusal.status, refusal: refusal.toJSON() };
    const review = reviewFor(context, refusal, submission);
    if (!review) return refused;
    if (!review.version && !(await reviewBound.takeRoom(submission))) return reviewBound.turnAway(refused, submission);
    rows.apply([["review", review]], version);
    return { ...refused, reviewId: review.id };
  }

  /** One id, one outcome. */
  async function decide(submission, madeAt) {
    const { actor, change, fingerprint, queued } = submission;
    const { clientId } = change;
    const earlier = known.get(clientId);
    if (earlier) {
      const isRepeat = earlier.fingerprint === fingerprint && earlier.userId === actor.userId;
      return isRepeat ? earlier : unstoredOutcome(clientId, new Refusal("client_id_reused"));
    }

    // What an earlier change wrote can lead this one to other rows.
    const now = isoTime(madeAt);
    await rows.load((state) => readForChange(state, change, now));
    const context = { state: rows.state, actor, change, now, queued, hasWholeLedger: true };
    const version = head.version + entry.changes.length + 1;
    const refusal = submission.refusal ?? refusalOf(() => checkChange(context));
    const result = refusal ? await refuse(context, version, refusal, submission) : accept(context, version);

    const outcome = { orgId, clientId, userId: actor.userId, fingerprint, version, change, ...result };
    known.set(clientId, outcome);
    decided.push(outcome);
    entry.changes.push(journalled(submission, outcome, entry.actor));
    entry.actor = actor;
    return outcome;
  }

  return {
    decide,
    isFull: () => rows.work() - workToRead > MOST_WORK,

    /** Journals the changes that were decided since the last call, with any other `rows`. */
    async endEntry(madeAt, otherRows) {
      const { changes, ledgerLines } = entry;
      entry = { changes: [], ledgerLines: [] };
      if (changes.length || otherRows) {
        await append({ madeAt, changes: changes.length ? changes : undefined, rows: otherRows }, ledgerLines);
      }
    },

    async save() {
      await rows.flush();
      await outcomes.insert(trx, decided);
    },
  };
}
