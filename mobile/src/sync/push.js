import { isUnanswered } from "./queue.js";

const BATCH_SIZE = 200;
const FAILURES_TO_SET_ASIDE = 3;
/** These say that the server or the session is at fault, whatever was sent. */
const BLAMELESS_STATUSES = [401, 403, 429, 503, 507];

const keepsFailing = (entry) => entry.failures >= FAILURES_TO_SET_ASIDE;

/** A change that keeps failing waits, and so does every later change to its item. */
export function setAsideIds(entries) {
  const heldItemIds = new Set();
  const ids = new Set();
  for (const entry of entries.filter(isUnanswered)) {
    if (keepsFailing(entry)) heldItemIds.add(entry.item.id);
    if (heldItemIds.has(entry.item.id)) ids.add(entry.change.clientId);
  }
  return ids;
}

const asSent = ({ change, refusedAs, resent }) => ({ ...change, refusedAs, resent });

/** Sends the queue in order. `record(answer)` stores the outcomes in an answer. */
export function createPusher({ queue, transport, record }) {
  let isHunting = false;

  /** Resolves to null, or to the failure and the change that it can be laid to. */
  async function send(batch) {
    const ids = batch.map(({ change }) => change.clientId);
    try {
      const answer = await transport.push({ cursor: queue.epoch() ?? undefined, changes: batch.map(asSent) });
      const outcomes = answer.results.filter(({ status }) => status < 500);
      await record({ epoch: answer.epoch, outcomes });
      if (outcomes.length === batch.length) return null;
      const error = Object.assign(new Error("A change failed on the server."), answer.results.at(-1));
      return { error, suspectId: ids[outcomes.length] };
    } catch (error) {
      const isBlameless = !("status" in error) || BLAMELESS_STATUSES.includes(error.status) || error.code === "reset";
      // Sending the next change alone shows whether it is the cause.
      isHunting = !isBlameless;
      return { error, suspectId: isHunting && ids.length === 1 ? ids[0] : null };
    }
  }

  function nextBatch() {
    const setAside = setAsideIds(queue.entries());
    const ready = queue.entries().filter((entry) => isUnanswered(entry) && !setAside.has(entry.change.clientId));
    return ready.slice(0, isHunting ? 1 : BATCH_SIZE);
  }

  async function sendReady() {
    for (let batch = nextBatch(); batch.length; batch = nextBatch()) {
      isHunting = false;
      const failure = await send(batch);
      if (failure) return failure;
    }
    return null;
  }

  /** Tries each set-aside change alone. Its failing again is no reason to pause the rest. */
  async function retrySetAside() {
    const triedItemIds = new Set();
    for (const entry of queue.entries().filter(isUnanswered)) {
      if (keepsFailing(entry) && !triedItemIds.has(entry.item.id)) await send([entry]);
      triedItemIds.add(entry.item.id);
    }
  }

  return { sendReady, retrySetAside };
}
