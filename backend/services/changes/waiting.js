/** Tries again the resent changes that could not be applied when they came back. */
import { checkChange } from "#domain/changes/index.js";
import { asOnlyWriter } from "../../database/counter.js";
import { hasWaitingChanges, stopWaiting, waitingChanges } from "../../database/recovery.js";
import { memberships, outcomes } from "../../database/tables.js";
import { accept, contextFor, openCommit, refusalOf, saveRowsOf } from "./decide.js";
import { requireItsTurn } from "./resending.js";

/** After this long, a change no longer waits for its turn: the phone that has the one before it may be gone. */
const LONGEST_WAIT_MS = 24 * 3600 * 1000;
/** A backup may hold changes that have waited long. The phones get this much time after a start to bring the rest. */
const WAIT_AFTER_START_MS = 4 * 3600 * 1000;
const CHANGES_PER_COMMIT = 200;
const IDLE_TRY_EVERY_MS = 60_000;
// Thousands may wait for a list to be imported again, and trying them must not take the server's time.
const REST_PER_MS_OF_WORK = 20;

const hasPassed = (span, from) => Math.abs(Date.now() - from) >= span;
const firstDecided = ({ submission: { place, change }, since }) => place?.decidedAt ?? change.occurredAt ?? since;
const inFirstOrder = (a, b) =>
  Date.parse(firstDecided(a)) - Date.parse(firstDecided(b)) || (a.clientId < b.clientId ? -1 : 1);

/**
 * The database may have been put back, and a change that waited before this start may since have been dismissed, or
 * applied in another place. Its phone knows, and either sends it again or is `heardFrom` with nothing to send.
 */
function awaitsItsPhone({ reviewId, since, submission: { isApp, actor } }, { startedAt, heardFrom }) {
  const isFromBefore = Date.parse(since) < startedAt && !hasPassed(WAIT_AFTER_START_MS, startedAt);
  return isApp && !!reviewId && isFromBefore && !heardFrom.has(actor.userId);
}

/** Resolves to the change's final outcome, or to null while it must wait. */
async function tryAgain(commit, waiting, sinceStart, version) {
  const { clientId, reviewId, submission, since } = waiting;
  const { refusal, ...outcome } = commit.known.get(clientId);
  const context = await contextFor(commit, submission);
  const review = commit.rows.state.review(reviewId);
  // A person has settled it meanwhile.
  if (review?.deletedAt) return { ...outcome, refusal: { code: "withdrawn", message: refusal.message } };
  if (awaitsItsPhone(waiting, sinceStart)) return null;
  const hasWaitedEnough =
    hasPassed(LONGEST_WAIT_MS, Date.parse(since)) && hasPassed(WAIT_AFTER_START_MS, sinceStart.startedAt);
  const isRefused = refusalOf(() => {
    if (!hasWaitedEnough) requireItsTurn(commit, context, submission);
    checkChange(context);
  });
  if (isRefused && !review && hasWaitedEnough) return outcome;
  if (isRefused) return null;
  return { ...outcome, ...(await accept(commit, context, submission, version)), version, reviewId: null };
}

/** Resolves to the ids of those that still wait. Each is judged by its author's rights as they are now. */
function tryInOneCommit(db, orgId, ids, sinceStart) {
  async function tryAll(trx, firstVersion, now) {
    // Read again, since another process may have tried them first.
    const waiting = (await waitingChanges.whereIn(trx, orgId, "clientId", ids)).sort(inFirstOrder);
    const submissions = waiting.map(({ submission }) => submission);
    const userIds = new Set(submissions.map(({ actor }) => actor.userId));
    const members = new Map((await memberships.whereIn(trx, orgId, "userId", userIds)).map((row) => [row.userId, row]));
    for (const { actor } of submissions) Object.assign(actor, members.get(actor.userId));
    const commit = await openCommit(trx, orgId, submissions, now);
    const [done, left] = [[], []];
    for (const [at, each] of waiting.entries()) {
      const outcome = await tryAgain(commit, each, sinceStart, firstVersion + at);
      if (outcome) commit.known.set(each.clientId, outcome);
      (outcome ? done : left).push(each.clientId);
    }
    await saveRowsOf(commit);
    await outcomes.save(
      trx,
      done.map((clientId) => commit.known.get(clientId)),
    );
    if (done.length) await stopWaiting(trx, orgId, done);
    return left;
  }
  return asOnlyWriter(db, orgId, tryAll, ids.length);
}

/** In their first order, and again for as long as one of them lets another in. Resolves to how many still wait. */
async function tryEach(db, orgId, sinceStart) {
  let ids = (await waitingChanges.where(db, orgId, "true")).sort(inFirstOrder).map(({ clientId }) => clientId);
  for (let before = Infinity; ids.length && ids.length < before;) {
    before = ids.length;
    const left = [];
    for (let from = 0; from < ids.length; from += CHANGES_PER_COMMIT) {
      left.push(...(await tryInOneCommit(db, orgId, ids.slice(from, from + CHANGES_PER_COMMIT), sinceStart)));
    }
    ids = left;
  }
  return ids.length;
}

export function createWaitingRoom({ db, log }) {
  /**
   * For each organization known to have changes waiting: when they were tried, how long to rest after that, and the
   * people who have been heard from.
   */
  const tries = new Map();
  const startedAt = Date.now();

  async function retry(orgId, heardFrom = tries.get(orgId)?.heardFrom ?? new Set()) {
    const began = performance.now();
    tries.set(orgId, { at: Date.now(), restsUntil: Infinity, heardFrom });
    const left = await tryEach(db, orgId, { startedAt, heardFrom }).catch((error) => {
      log.error({ err: error, orgId }, "the changes that wait could not be tried");
      return Infinity;
    });
    const restMs = left > CHANGES_PER_COMMIT ? (performance.now() - began) * REST_PER_MS_OF_WORK : 0;
    if (left) tries.set(orgId, { at: Date.now(), restsUntil: performance.now() + restMs, heardFrom });
    else tries.delete(orgId);
  }

  const hasRested = (orgId) => !(tries.get(orgId)?.restsUntil > performance.now());

  return {
    /** After a commit. A resent change is the likeliest to let others in, so it is always followed by a try. */
    async afterWrite(orgId, { hasResent }) {
      if (hasResent || (tries.has(orgId) && hasRested(orgId))) await retry(orgId);
    },

    /** Before a pull, which is what notices another process's writes and the passing of time. Resolves to whether it tried. */
    async beforePull({ orgId, userId }, { hasNothingToSend }) {
      const { at, heardFrom = new Set() } = tries.get(orgId) ?? {};
      if (hasNothingToSend) heardFrom.add(userId);
      const isDue = !(Math.abs(Date.now() - at) < IDLE_TRY_EVERY_MS) && hasRested(orgId);
      if (!isDue || !(await hasWaitingChanges(db, orgId))) return false;
      await retry(orgId, heardFrom);
      return true;
    },
  };
}
