import { inChunks } from "@benchstock/domain/chunks.js";
import { clockError } from "@benchstock/domain/clock.js";
import { requireSameProtocol } from "@benchstock/domain/protocol.js";
import { laterCursor } from "./cursors.js";
import { isRefusedHereOnly, isUnanswered } from "./queue.js";

const NOTE_IDLE_PULL_MS = 60_000;
// More would freeze the screen.
const RETIRED_AT_ONCE = 200;

const clerkIdsOf = (page) => page?.organization?.clerks?.map(({ userId }) => userId) ?? [];

/** Brings the server's rows into the cache, and retires the queue's entries that those rows reflect. */
export function createPuller({ queue, cache, journal, transport, isAway, clock, write }) {
  let hasAnswered = false;
  let hasDroppedAnswered = false;
  /** The pages of a fresh copy. The old rows stay on screen until the last page is here. */
  let refill = null;
  /** The answer to a held pull, for the next round to take in place of asking. */
  let held = null;

  async function storeRows(page) {
    const before = cache.position();
    const { cursor, more, membership = before?.membership, organization, lastSync } = page;
    const now = clock.now();
    // Its clerks and its held changes have no version.
    const isSameOrganization = JSON.stringify(organization) === JSON.stringify(before?.organization);
    const isIdle = cursor === before?.cursor && lastSync.error === before.lastSync?.error && isSameOrganization;
    if (!isIdle || Math.abs(now - before.syncedAt) > NOTE_IDLE_PULL_MS) {
      const complete = !more || !!before?.complete;
      await cache.store(page, { cursor, complete, membership, organization, lastSync, syncedAt: now });
    }
    return !isIdle;
  }

  async function retireReflected({ version }) {
    const isReflected = (entry) => !isRefusedHereOnly(entry) && entry.outcome?.version <= version;
    const reflected = queue.entries().filter(isReflected);
    for (const some of inChunks(reflected, RETIRED_AT_ONCE)) await queue.retire(some);
    return reflected.length > 0;
  }

  /** Keeps the next part of the journal, unless the device has yet to get an earlier one. */
  async function keepJournal({ after, reach, bundles }, { lastSync }) {
    const kept = await journal.state();
    if (after > kept.reach || reach <= kept.reach) return;
    const ownVersions = queue.entries().map(({ outcome }) => outcome?.version);
    const asKept = ({ from, to, ...bundle }) => ({
      ...bundle,
      isOwn: ownVersions.some((at) => at >= from && at <= to),
    });
    await journal.keep(bundles.map(asKept), { here: clock.now(), onServer: lastSync.at });
    await journal.setState({ reach });
  }

  /** Fetches what the pulls left out of the journal. The queue keeps its changes until the copy has them. */
  async function fillJournal(page) {
    let { reach } = await journal.state();
    if (reach >= page.version) return;
    while (reach < page.version) {
      const next = await transport.readJournal({ after: reach, cursor: page.cursor });
      await write(() => keepJournal(next, page).then(() => false));
      ({ reach } = next);
    }
    await write(() => retireReflected(page));
  }

  async function storePage(page) {
    // Noted before the rows: a crash can leave them without their cursor, and a rollback must still be noticed.
    await queue.takeAnswer({ ...page, commit: laterCursor(page.commit ?? queue.commit(), page.cursor) });
    if (page.journal) await keepJournal(page.journal, page);
    if (!hasDroppedAnswered) await queue.dropAnswered();
    hasDroppedAnswered = true;
    let isNews = page.outcomes.length > 0;
    if (refill && page.more) return isNews;
    const pages = refill ?? [page];
    if (refill) {
      refill = null;
      await cache.clear();
    }
    for (const each of pages) isNews = (await storeRows(each)) || isNews;
    if (page.more) return isNews;
    const { reach, owed } = await journal.state();
    if (owed === "held" && !page.organization.heldChanges) await journal.setState({ owed: "now" });
    const hasRetired = reach >= page.version && (await retireReflected(page));
    if (isNews) await cache.compact();
    return isNews || hasRetired;
  }

  const unansweredIds = () => queue.entries().flatMap((entry) => (isUnanswered(entry) ? entry.change.clientId : []));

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
    const unanswered = unansweredIds();
    // A held pull named no change, so its rows could hold the effect of one whose answer was lost.
    const ready = held?.since === nextCursor() && !unanswered.length && held?.page;
    held = null;
    const page = ready || (await ask((params) => transport.pull({ ...params, unanswered })));
    if (page.rolledBack || (queue.epoch() && page.epoch !== queue.epoch())) {
      refill = null;
      await write(async () => {
        await cache.clear();
        await journal.beginEra();
        await queue.resendAll(page.epoch);
      });
      return "restored";
    }
    // A photo's row can come back without its file, and under the version that the cache already has.
    const hasLostPhotos =
      !refill && cache.position() && page.organization.photosLostAt !== cache.position().organization?.photosLostAt;
    // The earlier pages left out the reviews that only a new clerk may read.
    const pageBefore = refill ? refill.at(-1) : cache.position();
    const hasNewClerk = !!pageBefore && clerkIdsOf(page).some((id) => !clerkIdsOf(pageBefore).includes(id));
    if (page.reset || hasLostPhotos || hasNewClerk) refill = [];
    if ((hasLostPhotos || hasNewClerk) && !page.reset) return "more";
    refill?.push(page);
    await write(() => storePage(page));
    if (page.more) return "more";
    await fillJournal(page);
    return "done";
  }

  return {
    pullPage,
    awaitNews,
    /** Whether the device has read to the end, and waits for no outcome. */
    isCaughtUp: () =>
      !!cache.position()?.complete &&
      !refill &&
      !queue.entries().some((entry) => isUnanswered(entry) && !isAway(entry.author)),
    /** Whether the server is known to speak this app's protocol. */
    knowsServer: () => hasAnswered || (!!cache.position() && !cache.isOutdated()),
  };
}
