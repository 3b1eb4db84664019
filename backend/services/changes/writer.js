import { setImmediate as nextTurn } from "node:timers/promises";
import { MAX_CHANGES_PER_REQUEST } from "#domain/changes/index.js";
import { Refusal } from "#domain/errors.js";
import { outageOf } from "../../database/engine.js";
import { inCommit } from "../../database/journal/commit.js";
import { giveWay } from "../../giveWay.js";
import { openBatch, unstoredOutcome } from "./decide.js";
import { inParts, MOST_WORK } from "./parts.js";
import { toSubmission } from "./submission.js";

const MAX_TURNS_TO_WAIT = 16;

/** Waits for as long as each turn of the event loop brings more requests. A lone request waits one turn. */
async function waitForOthers(waiting) {
  for (let turns = 0, before = 0; waiting.length > before && turns < MAX_TURNS_TO_WAIT; turns++) {
    before = waiting.length;
    await nextTurn();
  }
}

/** Resolves to the outcomes of as many of the first submissions as fit in one commit, with their effects. */
async function decideFirst(commit, submissions) {
  const batch = await openBatch(commit, submissions, submissions.length > 1 ? MOST_WORK : undefined);
  if (!batch) return [];
  const [madeAt, outcomes] = [Date.now(), []];
  while (outcomes.length < submissions.length && !batch.isFull()) {
    outcomes.push(await batch.decide(submissions[outcomes.length], madeAt));
  }
  await batch.endEntry(madeAt);
  await batch.save();
  return outcomes;
}

/** Yields the outcomes of each commit. */
const commitSubmissions = (db, orgId, submissions) =>
  inParts(submissions, (some) => inCommit(db, orgId, (commit) => decideFirst(commit, some), some.length));

/**
 * The one write path. Requests that reach an organization together share one commit, since the wait for the disk is
 * most of a write's cost.
 */
export function createWriter({ db, log }) {
  const waitingByOrg = new Map();

  /** Finds the change that fails: those before it are committed, and those after it are not tried. */
  async function commitOneByOne(orgId, submissions) {
    const decided = [];
    for (const submission of submissions) {
      try {
        for await (const outcomes of commitSubmissions(db, orgId, [submission])) decided.push(...outcomes);
        await giveWay();
      } catch (error) {
        if (outageOf(error)) throw error;
        const { clientId, kind } = submission.change;
        log.error({ err: error, orgId, clientId, kind }, "a change failed");
        return [...decided, unstoredOutcome(clientId, new Refusal("server_error"))];
      }
    }
    return decided;
  }

  async function commitGroup(orgId, requests) {
    const [all, decided] = [requests.flatMap(({ submissions }) => submissions), []];
    try {
      for await (const outcomes of commitSubmissions(db, orgId, all)) {
        decided.push(...outcomes);
        while (requests[0]?.submissions.length <= decided.length) {
          const { submissions, resolve } = requests.shift();
          resolve(decided.splice(0, submissions.length));
        }
      }
    } catch (error) {
      for (const { submissions, resolve, reject } of requests) {
        if (outageOf(error)) reject(error);
        else await commitOneByOne(orgId, submissions).then(resolve, reject);
      }
    }
  }

  async function drain(orgId, waiting) {
    while (waiting.length) {
      await waitForOthers(waiting);
      const group = [];
      for (let size = 0; waiting.length && size < MAX_CHANGES_PER_REQUEST; size += group.at(-1).submissions.length) {
        group.push(waiting.shift());
      }
      await commitGroup(orgId, group);
    }
    waitingByOrg.delete(orgId);
  }

  function commit(orgId, submissions) {
    return new Promise((resolve, reject) => {
      const request = { submissions, resolve, reject };
      if (waitingByOrg.has(orgId)) return void waitingByOrg.get(orgId).push(request);
      const waiting = [request];
      waitingByOrg.set(orgId, waiting);
      drain(orgId, waiting);
    });
  }

  /**
   * Applies a member's changes in order. Resolves to an outcome for each, `{clientId, status, version?, refusal?,
   * reviewId?, effect?}`, ending early at the first that fails with a 500. `sender` is as `toSubmission` takes it.
   */
  async function apply(actor, inputs, sender = {}) {
    const submissions = inputs.map((input) => toSubmission(actor, input, sender));
    const wellFormed = submissions.filter(({ change }) => change);
    const decided = wellFormed.length ? await commit(actor.orgId, wellFormed) : [];
    const outcomes = [];
    let next = 0;
    for (const { change, clientId, refusal } of submissions) {
      outcomes.push(change ? decided[next++] : unstoredOutcome(clientId, refusal));
      if (outcomes.at(-1).status >= 500) break;
    }
    return outcomes;
  }

  return { apply };
}
