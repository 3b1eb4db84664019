import { clockError } from "@benchstock/domain/clock.js";
import { requireSameProtocol } from "@benchstock/domain/protocol.js";
import { isRefusedHereOnly, isUnanswered } from "./queue.js";

const NOTE_IDLE_PULL_MS = 60_000;
// More would freeze the screen.
const RETIRED_AT_ONCE = 200;

/** Brings the server's rows into the cache, and retires the queue's entries that those rows reflect. */
export function createPuller({ queue, cache, transport, clock, write }) {
  let hasAnswered = false;
  /** The pages of a fresh copy. The old rows stay on screen until the last page is here. */
  let refill = null;

  async function storeRows(page) {
    const { cursor, more, membership, organization, lastSync } = page;
    const before = cache.position();
    const now = clock.now();
    const isIdle = cursor === before?.cursor && lastSync.error === before.lastSync?.error;
    if (!isIdle || Math.abs(now - before.syncedAt) > NOTE_IDLE_PULL_MS) {
      const complete = !more || !!before?.complete;
      await cache.store(page, { cursor, complete, membership, organization, lastSync, syncedAt: now });
    }
    return !isIdle;
  }

  async function retireReflected({ version, lastSync }) {
    const isReflected = (entry) => !isRefusedHereOnly(entry) && entry.outcome?.version <= version;
    const reflected = queue.entries().filter(isReflected);
    for (let from = 0; from < reflected.length; from += RETIRED_AT_ONCE) {
      await queue.retire(reflected.slice(from, from + RETIRED_AT_ONCE), { here: clock.now(), onServer: lastSync.at });
    }
    return reflected.length > 0;
  }

  async function storePage(page) {
    await queue.takeAnswer(page);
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

  /** Resolves to "restored", "more" or "done". */
  async function pullPage() {
    if (cache.isOutdated()) refill ??= [];
    const askedMs = clock.now();
    const page = await transport.pull({
      since: (refill ? refill.at(-1) : cache.position())?.cursor,
      unanswered: queue
        .entries()
        .filter(isUnanswered)
        .map(({ change }) => change.clientId),
    });
    requireSameProtocol({ server: page.protocol ?? 1 });
    hasAnswered = true;
    const [serverMs, known] = [Date.parse(page.now), cache.position()?.lastSync?.error];
    page.lastSync = { at: serverMs, error: clockError({ askedMs, answeredMs: clock.now(), serverMs, known }) };
    if (queue.epoch() && page.epoch !== queue.epoch()) {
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
    return page.more ? "more" : "done";
  }

  return {
    pullPage,
    /** Whether the server is known to speak this app's protocol. */
    knowsServer: () => hasAnswered || (!!cache.position() && !cache.isOutdated()),
  };
}
