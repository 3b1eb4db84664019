/** Tries again the resent changes that could not be applied when they came back. */
import { checkChange } from "#domain/changes/index.js";
import { asOnlyWriter, releaseVersions } from "../../database/queries/counter.js";
import { outageOf } from "../../database/engine.js";
import { stopWaiting, waitingChanges } from "../../database/queries/recovery.js";
import { memberships, outcomes } from "../../database/tables.js";
import { giveWay } from "../../giveWay.js";
import { accept, contextFor, openCommit, refusalOf, saveRowsOf } from "./decide.js";
import { inParts } from "./parts.js";
import { requireItsTurn } from "./resending.js";

/** After this long, a change no longer waits for its turn: the phone that has the one before it may be gone. */
const LONGEST_WAIT_MS = 24 * 3600 * 1000;
/** A backup may hold changes that have waited long. The phones get this much time after a start to bring the rest. */
const WAIT_AFTER_START_MS = 4 * 3600 * 1000;
const READ_AT_ONCE = 1000;

const hasPassed = (span, from) => Math.abs(Date.now() - from) >= span;
const firstDecided = ({ submission: { place, change }, since }) =>
  Date.parse(place?.decidedAt ?? change.occurredAt ?? since);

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

/** Each is judged by its author's rights as they are now. */
async function readWaiting(trx, orgId, ids) {
  const waiting = await waitingChanges.whereIn(trx, orgId, "clientId", ids);
  const actors = waiting.map(({ submission }) => submission.actor);
  const members = await memberships.whereIn(trx, orgId, "userId", new Set(actors.map(({ userId }) => userId)));
  for (const actor of actors)
    Object.assign(
      actor,
      members.find(({ userId }) => userId === actor.userId),
    );
  return new Map(waiting.map((each) => [each.clientId, each]));
}

/** Resolves to whether each of the first few still waits. */
function tryFirst(db, orgId, ids, sinceStart) {
  async function trySome(trx, firstVersion, now) {
    // Another process may have tried some of them first.
    const waiting = await readWaiting(trx, orgId, ids);
    const submissions = [...waiting.values()].map(({ submission }) => submission);
    const commit = await openCommit(trx, orgId, submissions, now);
    const [doneIds, results] = [[], []];
    for (const clientId of ids) {
      if (!commit || commit.isFull()) break;
      const version = firstVersion + doneIds.length;
      const outcome = waiting.has(clientId) && (await tryAgain(commit, waiting.get(clientId), sinceStart, version));
      if (outcome) doneIds.push(clientId);
      if (outcome) commit.known.set(clientId, outcome);
      results.push({ clientId, stillWaits: outcome === null });
    }
    await releaseVersions(trx, orgId, firstVersion + doneIds.length);
    if (!doneIds.length) return results;
    await saveRowsOf(commit);
    await outcomes.save(
      trx,
      doneIds.map((clientId) => commit.known.get(clientId)),
    );
    await stopWaiting(trx, orgId, doneIds);
    return results;
  }
  return asOnlyWriter(db, orgId, trySome, ids.length);
}

/** A fault makes the part smaller, until the change that causes it is alone. That one goes on waiting. */
function resultsAfter(error, log, orgId, ids) {
  if (outageOf(error)) throw error;
  if (ids.length > 1) return [];
  const [clientId] = ids;
  log.error({ err: error, orgId, clientId }, "a change that waits failed");
  return [{ clientId, stillWaits: true }];
}

async function idsInFirstOrder(db, orgId) {
  const all = [];
  for (let after = ""; ; await giveWay()) {
    const page = await waitingChanges.where(db, orgId, "clientId > ? order by clientId limit ?", [after, READ_AT_ONCE]);
    all.push(...page.map((each) => ({ clientId: each.clientId, decidedAt: firstDecided(each) })));
    if (page.length < READ_AT_ONCE)
      return all.sort((a, b) => a.decidedAt - b.decidedAt).map(({ clientId }) => clientId);
    after = page.at(-1).clientId;
  }
}

/** In their first order, and again for as long as one of them lets another in. Resolves to how many still wait. */
export async function tryEach({ db, log }, orgId, sinceStart) {
  const tryPart = (some) =>
    tryFirst(db, orgId, some, sinceStart).catch((error) => resultsAfter(error, log, orgId, some));
  let ids = await idsInFirstOrder(db, orgId);
  for (let before = Infinity; ids.length && ids.length < before;) {
    before = ids.length;
    const left = [];
    for await (const results of inParts(ids, tryPart)) {
      for (const { clientId, stillWaits } of results) if (stillWaits) left.push(clientId);
    }
    ids = left;
    if (ids.length && ids.length < before) await giveWay();
  }
  return ids.length;
}
