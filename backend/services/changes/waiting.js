/** Tries again the resent changes that could not be applied when they came back. */
import { checkChange } from "#domain/changes/index.js";
import { settle } from "#domain/changes/reviews.js";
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
const NOTE = "Applied by itself once the changes before it had come back.";

const hasPassed = (span, from) => Math.abs(Date.now() - from) >= span;
const firstDecided = ({ submission: { place, change }, since }) => place?.decidedAt ?? change.occurredAt ?? since;

/** Resolves to the change's final outcome, or to null while it must wait. */
async function tryAgain(commit, { clientId, reviewId, submission, hasWaitedEnough }, version) {
  const { rows, known } = commit;
  const { refusal, ...outcome } = known.get(clientId);
  const context = await contextFor(commit, submission);
  const review = rows.state.review(reviewId);
  // A person has settled it meanwhile.
  if (review?.deletedAt) return { ...outcome, refusal: { code: "withdrawn", message: refusal.message } };
  const isRefused = refusalOf(() => {
    if (!hasWaitedEnough) requireItsTurn(commit, context, submission);
    checkChange(context);
  });
  if (isRefused && !review && hasWaitedEnough) return outcome;
  if (isRefused) return null;
  const result = await accept(commit, context, submission, version);
  if (reviewId === clientId) {
    rows.apply(
      [["review", { ...settle(context, review, "replaced"), settledByName: null, settledNote: NOTE }]],
      version,
    );
  }
  return { ...outcome, ...result, version, reviewId: null };
}

/** Resolves to the ids of those that no longer wait. Each is judged by its author's rights as they are now. */
function tryInOneCommit(db, orgId, waiting) {
  async function tryAll(trx, firstVersion, now) {
    const userIds = new Set(waiting.map(({ submission }) => submission.actor.userId));
    const members = new Map((await memberships.whereIn(trx, orgId, "userId", userIds)).map((row) => [row.userId, row]));
    for (const { submission } of waiting) Object.assign(submission.actor, members.get(submission.actor.userId));
    const commit = await openCommit(
      trx,
      orgId,
      waiting.map(({ submission }) => submission),
      now,
    );
    // Another process may have tried them first.
    const stored = await waitingChanges.whereIn(
      trx,
      orgId,
      "clientId",
      waiting.map(({ clientId }) => clientId),
    );
    const stillWaiting = new Set(stored.map(({ clientId }) => clientId));
    const done = [];
    for (const [at, each] of waiting.entries()) {
      const outcome = stillWaiting.has(each.clientId) && (await tryAgain(commit, each, firstVersion + at));
      if (!outcome) continue;
      commit.known.set(each.clientId, outcome);
      done.push(outcome);
    }
    const ids = done.map(({ clientId }) => clientId);
    await saveRowsOf(commit);
    await outcomes.save(trx, done);
    if (ids.length) await stopWaiting(trx, orgId, ids);
    return ids;
  }
  return asOnlyWriter(db, orgId, tryAll, waiting.length);
}

/** In their first order, and again for as long as one of them lets another in. Resolves to how many still wait. */
async function tryEach(db, orgId, startedAt) {
  let waiting = await waitingChanges.where(db, orgId, "true");
  for (const each of waiting) {
    each.hasWaitedEnough =
      hasPassed(LONGEST_WAIT_MS, Date.parse(each.since)) && hasPassed(WAIT_AFTER_START_MS, startedAt);
  }
  waiting.sort(
    (a, b) => Date.parse(firstDecided(a)) - Date.parse(firstDecided(b)) || (a.clientId < b.clientId ? -1 : 1),
  );
  for (let before = Infinity; waiting.length && waiting.length < before;) {
    before = waiting.length;
    const done = new Set();
    for (let from = 0; from < waiting.length; from += CHANGES_PER_COMMIT) {
      for (const id of await tryInOneCommit(db, orgId, waiting.slice(from, from + CHANGES_PER_COMMIT))) done.add(id);
    }
    waiting = waiting.filter(({ clientId }) => !done.has(clientId));
  }
  return waiting.length;
}

export function createWaitingRoom({ db, log }) {
  /** For each organization known to have changes waiting: when they were tried, and how long to rest after that. */
  const tries = new Map();
  const startedAt = Date.now();

  async function retry(orgId) {
    const began = performance.now();
    tries.set(orgId, { at: Date.now(), restsUntil: Infinity });
    const left = await tryEach(db, orgId, startedAt).catch((error) => {
      log.error({ err: error, orgId }, "the changes that wait could not be tried");
      return Infinity;
    });
    const restMs = left > CHANGES_PER_COMMIT ? (performance.now() - began) * REST_PER_MS_OF_WORK : 0;
    if (left) tries.set(orgId, { at: Date.now(), restsUntil: performance.now() + restMs });
    else tries.delete(orgId);
  }

  const hasRested = (orgId) => !(tries.get(orgId)?.restsUntil > performance.now());

  return {
    /** After a commit. A resent change is the likeliest to let others in, so it is always followed by a try. */
    async afterWrite(orgId, { hasResent }) {
      if (hasResent || (tries.has(orgId) && hasRested(orgId))) await retry(orgId);
    },

    /** Before a pull, which is what notices another process's writes and the passing of time. Resolves to whether it tried. */
    async beforePull(orgId) {
      const isDue = !(Math.abs(Date.now() - tries.get(orgId)?.at) < IDLE_TRY_EVERY_MS) && hasRested(orgId);
      if (!isDue || !(await hasWaitingChanges(db, orgId))) return false;
      await retry(orgId);
      return true;
    },
  };
}
