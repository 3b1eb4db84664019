import { clockError } from "@benchstock/domain/clock.js";
import { requireSameProtocol } from "@benchstock/domain/protocol.js";
import { laterCursor } from "./cursors.js";
import { isRefusedHereOnly, isUnanswered, isWaiting } from "./queue.js";

const NOTE_IDLE_PULL_MS = 60_000;
// More would freeze the screen.
const RETIRED_AT_ONCE = 200;

/** Brings the server's rows into the cache, and retires the queue's entries that those rows reflect. */
export function createPuller({ queue, cache, transport, clock, write }) {
  let hasAnswered = false;
  /** The pages of a fresh copy. The old rows stay on screen until the last page is here. */
  let refill = null;
  /** The answer to a held pull, for the next round to take in place of asking. */
  let held = null;

  async function storeRows(page) {
    const before = cache.position();
    const { cursor, more, membership = before?.membership, organization, lastSync } = page;
    const now = clock.now();
    const isIdle = cursor === before?.cursor && lastSync.error === before.lastSync?.error;
    if (!isIdle || Math.abs(now - before.syncedAt) > NOTE_IDLE_PULL_MS) {
      const complete = !more || !!before?.complete;
      await cache.store(page, { cursor, complete, membership, organization, lastSync, syncedAt: now });
    }
    return !isIdle;
  }

  async function retireReflected({ version, lastSync }) {
    const isReflected = (entry) => !isRefusedHereOnly(entry) && !isWaiting(entry) && entry.outcome?.version <= version;
    const reflected = queue.entries().filter(isReflected);
    for (let from = 0; from < reflected.length; from += RETIRED_AT_ONCE) {
      await queue.retire(reflected.slice(from, from + RETIRED_AT_ONCE), { here: clock.now(), onServer: lastSync.at });
    }
    return reflected.length > 0;
  }

  async function storePage(page) {
    // Noted before the rows: a crash can leave them without their cursor, and a rollback must still be noticed.
    await queue.takeAnswer({ ...page, commit: laterCursor(page.commit ?? queue.commit(), page.cursor) });
    let isNews = page.outcomes.length > 0;
    if (refill && page.more) return isNews;
    const pages = refill ?? [page];
    if (refill) {
      refill = null;
      await cache.clear();
    }
    for (const each of pages) isNews = (await storeRows(each)) || isNews;
    if (page.more) return isNews;
    const hasRetired = await retireReflected(page);
    if (isNews) await cache.compact();
    return isNews || hasRetired;
  }

  /** The changes whose outcomes are wanted: the unanswered, and those that waited and whose reviews have closed. */
  function awaitedIds() {
    const hasClosed = ({ outcome }) => !!cache.tables().rows.reviews.get(outcome.reviewId)?.deletedAt;
    const isAwaited = (entry) => isUnanswered(entry) || (isWaiting(entry) && hasClosed(entry));
    return queue
      .entries()
      .filter(isAwaited)
      .map(({ change }) => change.clientId);
  }

  const nextCursor = () => (refill ? refill.at(-1) : cache.position())?.cursor;

  /** Makes a pull, and notes with its page how the two clocks stood. */
  async function ask(send) {
    const askedMs = clock.now();
    const page = await send({ since: nextCursor(), commit: queue.commit(), upload: queue.upload() });
    requireSameProtocol({ server: page.protocol ?? 1 });
    hasAnswered = true;
    const [serverMs, known] = [Date.parse(page.now), cache.position()?.lastSync?.error];
    return {
      ...page,
      lastSync: { at: serverMs, error: clockError({ askedMs, answeredMs: clock.now(), serverMs, known }) },
    };
  }

  async function awaitNews(signal) {
    const since = nextCursor();
    const page = await ask((params) => transport.pullWhenChanged(params, signal));
    if (since !== nextCursor()) return "stale";
    held = { since, page };
    return page.cursor === since ? "quiet" : "news";
  }

  /** Resolves to "restored", "more" or "done". */
  async function pullPage() {
    if (cache.isOutdated()) refill ??= [];
    const unanswered = awaitedIds();
    // A held pull named no change, so its rows could hold the effect of one whose answer was lost.
    const ready = held?.since === nextCursor() && !unanswered.length && held?.page;
    held = null;
    const page = ready || (await ask((params) => transport.pull({ ...params, unanswered })));
    if (page.rolledBack || (queue.epoch() && page.epoch !== queue.epoch())) {
      refill = null;
      await write(async () => {
        await cache.clear();
        await queue.resendAll(page.epoch);
      });
      return "restored";
    }
    if (page.reset) refill = [];
    refill?.push(page);
    await write(() => storePage(page));
    const named = new Set(unanswered);
    const hasNewlyClosed = awaitedIds().some((id) => !named.has(id) && isWaiting(queue.entry(id)));
    return page.more || hasNewlyClosed ? "more" : "done";
  }

  return {
    pullPage,
    awaitNews,
    /** Whether the device has read to the end, and waits for no outcome. */
    isCaughtUp: () => !!cache.position()?.complete && !refill && !awaitedIds().length,
    /** Whether the server is known to speak this app's protocol. */
    knowsServer: () => hasAnswered || (!!cache.position() && !cache.isOutdated()),
  };
}
