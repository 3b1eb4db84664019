import { isoTime } from "@benchstock/domain/clock.js";
import { isUnanswered } from "./queue.js";

const BATCH_SIZE = 200;
const FAILURES_TO_SET_ASIDE = 3;
/** These say that the server or the session is at fault, whatever was sent. */
const BLAMELESS_STATUSES = [401, 403, 426, 429, 503, 507];

const keepsFailing = (entry) => entry.failures >= FAILURES_TO_SET_ASIDE;

const subjectIdsOf = ({ change, subjects, author }) => [
  change.clientId,
  ...subjects
    .map(({ itemId, sectionId }) => itemId ?? sectionId)
    .filter(Boolean)
    .map((id) => `${author?.userId} ${id}`),
];

/** A change that keeps failing waits, and so does its author's every later change to any of its subjects. */
export function setAsideIds(entries) {
  const heldIds = new Set();
  const ids = new Set();
  for (const entry of entries.filter(isUnanswered)) {
    if (!keepsFailing(entry) && !(heldIds.size && subjectIdsOf(entry).some((id) => heldIds.has(id)))) continue;
    for (const id of subjectIdsOf(entry)) heldIds.add(id);
    ids.add(entry.change.clientId);
  }
  return ids;
}

const asSent = ({ change, refusedAs, lastSync, isServerTime }) => ({ ...change, refusedAs, lastSync, isServerTime });

/**
 * Sends the queue in order, each change as its author. One whose author `isAway` is passed over, until they are back or
 * a lead sends it to review. `record(answer)` stores the outcomes in an answer, and the server takes nothing
 * unless it knows the cursor that `latestSeen()` gives.
 */
export function createPusher({ queue, transport, isAway, clock, latestSeen, record, takeBack }) {
  let isHunting = false;

  const senderOf = ({ author, sentBy }) => (sentBy && isAway(author) ? sentBy : author);
  const sendable = () => queue.entries().filter((entry) => isUnanswered(entry) && !isAway(senderOf(entry)));

  /** Resolves to null, or to the failure and the change that it can be laid to. */
  async function send(batch) {
    const ids = batch.map(({ change }) => change.clientId);
    const [{ author }] = batch;
    const sender = senderOf(batch[0]);
    const leftBy = sender === author ? undefined : author.userId;
    try {
      const body = { cursor: latestSeen(), sentAt: isoTime(clock.now()), leftBy, changes: batch.map(asSent) };
      const answer = await transport.push(body, sender);
      const outcomes = answer.results.filter(({ status }) => status < 500);
      await record({ epoch: answer.epoch, commit: answer.commit, outcomes });
      if (outcomes.length === batch.length) return null;
      const error = Object.assign(new Error("A change failed on the server."), answer.results.at(-1));
      return { error, suspectId: ids[outcomes.length] };
    } catch (error) {
      if (isAway(sender)) return null;
      // The lead has been demoted since, and another must decide.
      if (leftBy && error.code === "forbidden") return takeBack(ids).then(() => null);
      const isBlameless = !("status" in error) || BLAMELESS_STATUSES.includes(error.status) || error.code === "reset";
      // Sending the next change alone shows whether it is the cause.
      isHunting = !isBlameless;
      return { error, suspectId: isHunting && ids.length === 1 ? ids[0] : null };
    }
  }

  function nextBatch() {
    const setAside = setAsideIds(queue.entries());
    const ready = sendable()
      .filter(({ change }) => !setAside.has(change.clientId))
      .slice(0, isHunting ? 1 : BATCH_SIZE);
    const handsOf = (entry) => `${entry.author?.userId} ${senderOf(entry)?.userId}`;
    const nextAuthorAt = ready.findIndex((entry) => handsOf(entry) !== handsOf(ready[0]));
    return nextAuthorAt < 0 ? ready : ready.slice(0, nextAuthorAt);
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
    const earlierIds = new Set();
    for (const entry of sendable()) {
      const ids = subjectIdsOf(entry);
      if (keepsFailing(entry) && !ids.some((id) => earlierIds.has(id))) await send([entry]);
      for (const id of ids) earlierIds.add(id);
    }
  }

  return { sendReady, retrySetAside };
}
