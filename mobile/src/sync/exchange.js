import { createPusher } from "./push.js";
import { isRefusedHereOnly, isUnanswered } from "./queue.js";

const RETRY_SET_ASIDE_MS = 30_000;
const NOTE_IDLE_PULL_MS = 60_000;
// More would freeze the screen.
const RETIRED_AT_ONCE = 200;
const STATUSES_THAT_STOP_PULLS = [401, 403, 429];

/**
 * One round with the server: send the queue, then pull until nothing is left. The two never overlap, so a pull
 * can name every change whose effect its rows might hold. `write(work)` runs under the storage lock and publishes
 * a new view, unless `work` resolves to false.
 */
export function createExchange({ queue, cache, transport, clock, write }) {
  let setAsideTriedAt = -Infinity;

  async function storeOutcomes({ epoch, outcomes }) {
    if (!queue.epoch()) await queue.adoptEpoch(epoch);
    await queue.amend(outcomes.map(({ clientId, ...outcome }) => [clientId, { outcome }]));
  }

  const pusher = createPusher({ queue, transport, record: (answer) => write(() => storeOutcomes(answer)) });

  async function storePage(page) {
    const { cursor, more, membership, organization, version, outcomes } = page;
    const before = cache.position();
    const now = clock.now();
    const isIdle = cursor === before?.cursor;
    await storeOutcomes(page);
    if (!isIdle || Math.abs(now - before.syncedAt) > NOTE_IDLE_PULL_MS) {
      const complete = !more || !!before?.complete;
      await cache.store(page, { cursor, complete, membership, organization, syncedAt: now });
    }
    const isReflected = (entry) => !isRefusedHereOnly(entry) && entry.outcome?.version <= version;
    const reflected = more ? [] : queue.entries().filter(isReflected);
    for (let from = 0; from < reflected.length; from += RETIRED_AT_ONCE) {
      await queue.retire(reflected.slice(from, from + RETIRED_AT_ONCE), now);
    }
    if (!more) await cache.compact();
    return !isIdle || outcomes.length > 0 || reflected.length > 0;
  }

  /** Resolves to "restored", "more" or "done". */
  async function pullPage() {
    const unanswered = queue.entries().filter(isUnanswered);
    const page = await transport.pull({
      since: cache.position()?.cursor,
      unanswered: unanswered.map(({ change }) => change.clientId),
    });
    if (queue.epoch() && page.epoch !== queue.epoch()) {
      await write(async () => {
        await cache.clear();
        await queue.resendAll(page.epoch);
      });
      return "restored";
    }
    await write(() => storePage(page));
    return page.more ? "more" : "done";
  }

  function blame(clientId) {
    const failures = (queue.entry(clientId)?.failures ?? 0) + 1;
    return write(() => queue.amend([[clientId, { failures }]]));
  }

  return async function exchange(isStopped) {
    if (Math.abs(clock.now() - setAsideTriedAt) > RETRY_SET_ASIDE_MS) {
      setAsideTriedAt = clock.now();
      await pusher.retrySetAside();
    }
    let failure = null;
    let progress;
    do {
      if (!failure || progress === "restored") failure = await pusher.sendReady();
      if (STATUSES_THAT_STOP_PULLS.includes(failure?.error.status)) break;
      progress = await pullPage();
    } while (progress !== "done" && !isStopped());
    if (!failure) return;
    // The pull worked, so the server is healthy and the fault lies with the change.
    if (failure.suspectId) await blame(failure.suspectId);
    throw failure.error;
  };
}
