import { Refusal } from "@benchstock/domain/errors.js";
import { leadsDevice } from "@benchstock/domain/sharedDevices.js";
import { asAuthor, NOBODY } from "./authors.js";
import { createCache } from "./cache.js";
import { createExchange } from "./exchange.js";
import { createJournalCopy } from "./journal.js";
import { prefixOf, SHARED } from "./keys.js";
import { createLoop } from "./loop.js";
import { createNewsListener } from "./news.js";
import { createOverlayKeeper } from "./overlay.js";
import { prepareEntries } from "./prepare.js";
import { createQueue, isRefusedHereOnly } from "./queue.js";
import { createView } from "./view.js";

// A request takes the processor from the screen that is about to show the change.
const SHOW_BEFORE_SENDING_MS = 150;
const SHOW_BEFORE_BULKY_ROWS_MS = 600;

/**
 * Keeps one user's or one shared device's copy of one organization in step with one server.
 *
 * - `scope`: `{server, userId, orgId}`. `identity`: the membership with `displayName`, used until a pull brings it.
 * - `isAway(author)`: on a shared device, whether that clerk has no session. `clerkTransport.js` gives it.
 * - `lock(name, work)`: runs `work` exclusively, across tabs where there are tabs.
 * - `onStored()`: called after a write, so that other tabs can `refresh()`.
 */
export function createSyncEngine({
  scope,
  identity = NOBODY,
  storage,
  transport,
  isAway = () => false,
  clock,
  lock,
  newId,
  onStored,
}) {
  const prefix = prefixOf(scope);
  const queue = createQueue(storage, prefix);
  const cache = createCache(storage, prefix, newId);
  const journal = createJournalCopy(storage, prefix);
  const listeners = new Set();
  const submittedIds = new Set();
  let stops = 0;
  let isLive = false;
  let answeredAt = null;
  let person = identity;

  const overlayOf = createOverlayKeeper(identity);

  function buildView(loaded) {
    const [tables, position, entries] = [cache.tables(), cache.position(), queue.entries()];
    const overlay = overlayOf(tables, position, entries);
    return createView({
      tables,
      position,
      entries,
      overlay,
      loaded,
      isPartlyRead: cache.isPartlyRead(),
      clock,
      person,
      isAway,
    });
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

  async function read({ briefly = false, withoutBulky } = {}) {
    const hasNewRows = await cache.load({ withoutBulky });
    const hasNewEntries = await queue.load({ onlyIfKeysDiffer: briefly && !hasNewRows });
    if (hasNewRows || hasNewEntries || !snapshot.view.loaded) publish({ view: buildView(true) });
  }

  /** With `briefly`, a long queue is read again only if there is a sign that another tab has written. */
  const refresh = (options) => underStorageLock(() => read(options));

  /** The first read, which resolves before the bulky rows are in. It keeps the lock, so nothing is saved without them. */
  function open() {
    return new Promise((resolve, reject) => {
      underStorageLock(async () => {
        resolve(await read({ withoutBulky: true }));
        if (!cache.isPartlyRead()) return;
        await new Promise((shown) => clock.setTimeout(shown, SHOW_BEFORE_BULKY_ROWS_MS));
        await read({ briefly: true });
      }).catch(reject);
    });
  }

  function report(error) {
    // Online means that our server answered, even with a refusal. A gateway answers 502 or 504 in its place.
    const online = ![0, 502, 504].includes(error?.status);
    if (!error) answeredAt = clock.now();
    if (online !== snapshot.online || error?.message !== snapshot.error?.message) publish({ online, error });
  }

  const { exchange, awaitNews, isCaughtUp } = createExchange({
    queue,
    cache,
    journal,
    transport,
    isAway,
    clock,
    write,
  });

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

  /** Who is at the screen, as what they confirm will name them. A personal queue has one author, and names nobody. */
  const author = () => (scope.userId === SHARED ? asAuthor(snapshot.view.actor) : undefined);

  /** Saves confirmed changes, all or none, then shows them. Rejects with a Refusal, or with the storage's error. */
  async function submitAs(author, inputs) {
    if (!snapshot.view.loaded) await refresh();
    await write(async () => {
      const fresh = inputs.filter(({ clientId }) => !submittedIds.has(clientId) && !queue.entry(clientId));
      if (!fresh.length) return false;
      await queue.add(prepareEntries(snapshot.view.seenBy(author), fresh).map((entry) => ({ ...entry, author })));
      for (const { clientId } of fresh) submittedIds.add(clientId);
    });
    loop.wakeAfter(SHOW_BEFORE_SENDING_MS);
  }

  async function askForReview(clientIds, fields) {
    await write(() => queue.amend(clientIds.map((id) => [id, { refusedAs: "withdrawn", failures: 0, ...fields }])));
    loop.wake();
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

    open,
    /** Reads the device's storage again, as when another tab has written. */
    refresh,
    syncOnce,
    /** With `live`, the server is asked to say when something changes, and the interval serves only if it cannot. */
    start(everyMs, { live = false } = {}) {
      setLive(live);
      loop.start(everyMs);
    },
    wake: loop.wake,
    stop,

    /** Puts a clerk's membership at the screen of a shared device, or nobody. */
    actAs(membership = NOBODY) {
      person = membership;
      publish({ view: buildView(snapshot.view.loaded) });
    },
    author,
    submitAs,
    submit: (...inputs) => submitAs(author(), inputs),

    /** Asks the server to put a change that keeps failing into review instead of applying it. */
    withdraw: (clientId) => askForReview([clientId]),

    /** Has the lead at the screen send to review what a clerk who is away has left unsent. */
    async sendLeftToReview(userId) {
      const { actor, pending } = snapshot.view;
      if (!leadsDevice(actor)) throw new Refusal("forbidden");
      const left = pending.filter((entry) => entry.isLeft && entry.author.userId === userId);
      await askForReview(
        left.map(({ change }) => change.clientId),
        { sentBy: { userId: actor.userId } },
      );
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
