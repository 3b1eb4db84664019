import { laterCursor } from "./cursors.js";
import { createPuller } from "./pull.js";
import { createPusher } from "./push.js";
import { isUnanswered } from "./queue.js";

const RETRY_SET_ASIDE_MS = 30_000;
const CHARACTERS_PER_HAND_IN = 200_000;
const STATUSES_THAT_STOP_PULLS = [401, 403, 426, 429];

/**
 * One round with the server: hand in what it has lost, send the queue, then pull. These never overlap, so a pull
 * can name every change whose effect its rows might hold. `write(work)` runs under the storage lock and publishes
 * a new view, unless `work` resolves to false.
 */
export function createExchange({ queue, cache, journal, transport, isAway, clock, write }) {
  let setAsideTriedAt = -Infinity;

  /** The later of the last answer's commit and the last pull's. */
  const latestSeen = () => laterCursor(queue.commit(), cache.position()?.cursor) ?? queue.epoch() ?? undefined;

  const record = (answer) => write(() => queue.takeAnswer(answer));
  const takeBack = (ids) => write(() => queue.amend(ids.map((id) => [id, { sentBy: undefined }])));
  const pusher = createPusher({ queue, transport, isAway, clock, latestSeen, record, takeBack });
  const puller = createPuller({ queue, cache, journal, transport, isAway, clock, write });

  function blame(clientId) {
    const failures = (queue.entry(clientId)?.failures ?? 0) + 1;
    return write(() => queue.amend([[clientId, { failures }]]));
  }

  async function handInJournal() {
    const bundles = (await journal.all()).map(({ sealed }) => sealed);
    let answer;
    while (bundles.length) {
      let size = 0;
      const count = bundles.findIndex(({ length }, at) => (size += length) > CHARACTERS_PER_HAND_IN && at > 0);
      answer = await transport.handIn({
        cursor: latestSeen(),
        bundles: bundles.splice(0, count < 0 ? Infinity : count),
      });
      await record({ ...answer, outcomes: [] });
    }
    await write(() => journal.setState({ owed: answer?.held ? "held" : undefined }));
  }

  /** Resolves to null, or to the failure. Nothing new goes until the server has what it lost. */
  async function send() {
    try {
      if ((await journal.state()).owed === "now") await handInJournal();
    } catch (error) {
      if (error.code === "reset") return { error };
      throw error;
    }
    if (Math.abs(clock.now() - setAsideTriedAt) > RETRY_SET_ASIDE_MS) {
      setAsideTriedAt = clock.now();
      await pusher.retrySetAside();
    }
    return pusher.sendReady();
  }

  async function exchange(isStopped) {
    // Release 0.1.0's server would take a change and drop the fields that it does not know.
    if (!puller.knowsServer() && queue.entries().some(isUnanswered)) await puller.pullPage();
    let failure = null;
    let progress;
    do {
      if (!failure || progress === "restored") failure = await send();
      if (STATUSES_THAT_STOP_PULLS.includes(failure?.error.status)) break;
      progress = await puller.pullPage();
    } while (progress !== "done" && !isStopped());
    if (!failure) return;
    // The pull worked, so the server is healthy and the fault lies with the change.
    if (failure.suspectId) await blame(failure.suspectId);
    throw failure.error;
  }

  return { exchange, awaitNews: puller.awaitNews, isCaughtUp: puller.isCaughtUp };
}
