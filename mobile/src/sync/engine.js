import { createCache } from "./cache.js";
import { createExchange } from "./exchange.js";
import { createJournalCopy } from "./journal.js";
import { prefixOf } from "./keys.js";
import { createLoop } from "./loop.js";
import { createNewsListener } from "./news.js";
import { createOverlayKeeper } from "./overlay.js";
import { prepareEntries } from "./prepare.js";
import { createQueue, isRefusedHereOnly } from "./queue.js";
import { createView } from "./view.js";

// A request takes the processor from the screen that is about to show the change.
const SHOW_BEFORE_SENDING_MS = 150;

/**
 * Keeps one user's copy of one organization in step with one server.
 *
 * - `scope`: `{server, userId, orgId}`. `identity`: the membership with `displayName`, used until a pull brings it.
 * - `lock(name, work)`: runs `work` exclusively, across tabs where there are tabs.
 * - `onStored()`: called after a write, so that other tabs can `refresh()`.
 */
export function createSyncEngine({ scope, identity, storage, transport, clock, lock, newId, onStored }) {
  const prefix = prefixOf(scope);
  const queue = createQueue(storage, prefix);
  const cache = createCache(storage, prefix, newId);
  const journal = createJournalCopy(storage, prefix);
  const listeners = new Set();
  const submittedIds = new Set();
  let stops = 0;
  let isLive = false;
  let answeredAt = null;

  const overlayOf = createOverlayKeeper(identity);

  function buildView(loaded) {
    const [tables, position, entries] = [cache.tables(), cache.position(), queue.entries()];
    return createView({ tables, position, entries, overlay: overlayOf(tables, position, entries), loaded, clock });
  }

  /** `online` is null until the first try. `error` is what paused the last round. */
  let snapshot = { view: buildView(false), online: null, error: null };

  function publish(fields) {
    snapshot = { ...snapshot, ...fields };
    for (const listener of listeners) listener(snapshot);
  }

  const underStorageLock = (work) => lock(`${prefix}storage`, work);
  const underExchangeLock = (work) => lock(`${prefix}exchange`, work);

  function write(work) {
    return underStorageLock(async () => {
      let changed = true;
      try {
        changed = (await work()) !== false;
      } finally {
        if (changed) publish({ view: buildView(true) });
        if (changed) onStored?.();
      }
    });
  }

  /** With `briefly`, a long queue is read again only if there is a sign that another tab has written. */
  function refresh({ briefly = false } = {}) {
    return underStorageLock(async () => {
      const hasNewRows = await cache.load();
      const hasNewEntries = await queue.load({ onlyIfKeysDiffer: briefly && !hasNewRows });
      if (hasNewRows || hasNewEntries || !snapshot.view.loaded) publish({ view: buildView(true) });
    });
  }

  function report(error) {
    // Online means that our server answered, even with a refusal. A gateway answers 502 or 504 in its place.
    const online = ![0, 502, 504].includes(error?.status);
    if (!error) answeredAt = clock.now();
    if (online !== snapshot.online || error?.message !== snapshot.error?.message) publish({ online, error });
  }

  const { exchange, awaitNews, isCaughtUp } = createExchange({ queue, cache, journal, transport, clock, write });

  function syncOnce() {
    const stopsBefore = stops;
    return underExchangeLock(async () => {
      try {
        await refresh({ briefly: true });
        await exchange(() => stops > stopsBefore);
        report(null);
        if (isLive && isCaughtUp()) news.listen();
      } catch (error) {
        news.stop();
        report(error);
        throw error;
      }
    });
  }

  const loop = createLoop(syncOnce, clock, () => news.isListening() && isCaughtUp());
  const news = createNewsListener({ ask: awaitNews, onAnswer: loop.wake, clock });

  function setLive(value) {
    isLive = value;
    if (!isLive) news.stop();
  }

  function stop() {
    stops++;
    setLive(false);
    return loop.stop();
  }

  return {
    scope,
    snapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** When the device last caught up with the server, in epoch milliseconds, or null. */
    syncedAt: () => answeredAt ?? cache.position()?.syncedAt ?? null,

    /** Reads the device's storage: at start, and when another tab has written. */
    refresh,
    syncOnce,
    /** With `live`, the server is asked to say when something changes, and the interval serves only if it cannot. */
    start(everyMs, { live = false } = {}) {
      setLive(live);
      loop.start(everyMs);
    },
    wake: loop.wake,
    stop,

    /** Saves confirmed changes, all or none, then shows them. Rejects with a Refusal, or with the storage's error. */
    async submit(...inputs) {
      if (!snapshot.view.loaded) await refresh();
      await write(async () => {
        const fresh = inputs.filter(({ clientId }) => !submittedIds.has(clientId) && !queue.entry(clientId));
        if (!fresh.length) return false;
        await queue.add(prepareEntries(snapshot.view, fresh));
        for (const { clientId } of fresh) submittedIds.add(clientId);
      });
      loop.wakeAfter(SHOW_BEFORE_SENDING_MS);
    },

    /** Asks the server to put a change that keeps failing into review instead of applying it. */
    async withdraw(clientId) {
      await write(() => queue.amend([[clientId, { refusedAs: "withdrawn", failures: 0 }]]));
      loop.wake();
    },

    /** Keeps the commit that stored a photo, so that a pull finds out if the server loses it. */
    noteUpload: (commit) => underStorageLock(() => queue.noteUpload(commit)),

    /** Clears a refusal that has no review on the server. */
    forget: (clientId) => write(() => queue.remove([queue.entry(clientId) ?? {}].filter(isRefusedHereOnly))),

    /** Stops syncing and removes the server's rows. Unsent work stays. */
    async clearCache() {
      await stop();
      answeredAt = null;
      await underExchangeLock(() => write(cache.clear));
    },
  };
}
