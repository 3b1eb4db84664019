import { setImmediate as nextTurn } from "node:timers/promises";
import { MAX_CHANGES_PER_REQUEST } from "#domain/changes/index.js";
import { Refusal } from "#domain/errors.js";
import { outageOf } from "../../database/engine.js";
import { giveWay } from "../../giveWay.js";
import { commitSubmissions, unstoredOutcome } from "./decide.js";
import { toSubmission } from "./submission.js";
import { createWaitingRoom } from "./waitingRoom.js";

const MAX_TURNS_TO_GATHER = 16;

/** Waits for as long as each turn of the event loop brings more requests. A lone request waits one turn. */
async function gather(waiting) {
  for (let turns = 0, before = 0; waiting.length > before && turns < MAX_TURNS_TO_GATHER; turns++) {
    before = waiting.length;
    await nextTurn();
  }
}

/**
 * The one write path. Requests that reach an organization together share one commit, since the wait for the disk is
 * most of a write's cost.
 */
export function createWriter({ db, log }) {
  const waitingByOrg = new Map();
  const waitingRoom = createWaitingRoom({ db, log });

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
      await gather(waiting);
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
    const wellFormed = submissions.filter(({ refusal }) => !refusal);
    const decided = wellFormed.length ? await commit(actor.orgId, wellFormed) : [];
    await waitingRoom.afterWrite(actor.orgId, { hasResent: wellFormed.some(({ resent }) => resent) });
    const outcomes = [];
    let next = 0;
    for (const { clientId, refusal } of submissions) {
      outcomes.push(refusal ? unstoredOutcome(clientId, refusal) : decided[next++]);
      if (outcomes.at(-1).status >= 500) break;
    }
    return outcomes;
  }

  return { apply, waiting: waitingRoom };
}
