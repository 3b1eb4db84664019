import { prefixOf } from "../keys.js";
import { createLoop } from "../loop.js";
import { createLibrary } from "./library.js";
import { createRecords, isLastResort, isUnsent, unsentFolderOf } from "./records.js";
import { asRemoved, createWithdrawer, removalsAmong } from "./removals.js";
import { isShownTo, withStatus } from "./status.js";
import { createUploader } from "./uploader.js";

const TIDY_EVERY_MS = 60_000;

/**
 * One user's or one shared device's photos in one organization, from the form to the server. It follows that organization's sync `engine`.
 *
 * - `openFolder(name, {lasting})` gives files by name; `platform/photoFolder.js` describes it.
 * - `transport`: `upload(photo, file, onProgress, signal)`, `withdraw(photo)` and `download(id, size)`.
 * - `lock` and `onStored` are as the engine's.
 * - `openDrafts` holds the ids of the photos on open forms, which can outlive a queue.
 */
export function createPhotoQueue({
  engine,
  storage,
  openFolder,
  transport,
  clock,
  lock,
  newId,
  onStored,
  openDrafts = new Set(),
  cacheBytes,
}) {
  const prefix = prefixOf(engine.scope);
  const records = createRecords(storage, engine.scope);
  const folder = unsentFolderOf(engine.scope, openFolder);
  const listeners = new Set();
  const progress = new Map();
  let settled = [];
  let photos = [];
  let shown = [];
  let removals = { hidden: [], untold: [] };
  let wasOnline = null;
  let stopped = false;
  const isStopped = () => stopped;
  const isOpenDraft = (id) => openDrafts.has(id);
  const library = createLibrary({ scope: engine.scope, openFolder, unsent: folder, transport, isStopped, cacheBytes });

  function publishPhotos() {
    const wasReady = new Set(photos.filter(({ ready }) => ready).map(({ id }) => id));
    const { view } = engine.snapshot();
    const next = settled
      .filter(({ id, sent, removed }) => !removed && (!sent || !view.state.photo(id)))
      .map((record) => ({ ...withStatus(record, engine.snapshot()), progress: progress.get(record.id) }));
    const hasNews = ({ id, ready, state, sent }) => (ready ? !wasReady.has(id) : state === "uploaded" && !sent);
    const nextShown = next.filter((photo) => isShownTo(view, photo));
    if (JSON.stringify([next, nextShown]) === JSON.stringify([photos, shown])) return false;
    [photos, shown] = [next, nextShown];
    if (photos.some(hasNews)) uploads.wake();
    return true;
  }

  function publishRemovals() {
    const { view, online } = engine.snapshot();
    const next = removalsAmong(settled, view);
    const isDue = (id) => !removals.untold.includes(id) || (online && !wasOnline);
    if (next.untold.some(isDue)) withdrawals.wake();
    wasOnline = online;
    if (JSON.stringify(next) === JSON.stringify(removals)) return false;
    removals = next;
    return true;
  }

  function publish() {
    if ([publishPhotos(), publishRemovals()].includes(true)) for (const listener of listeners) listener(photos);
  }

  function write(work) {
    return lock(`${prefix}photos`, async () => {
      await records.load();
      const before = JSON.stringify(records.all());
      try {
        return await work();
      } finally {
        settled = records.all().filter(({ id }) => !isOpenDraft(id));
        uploader.abortIfRemoved();
        publish();
        if (JSON.stringify(records.all()) !== before) onStored?.();
      }
    });
  }

  function onProgress(id, fraction) {
    if (fraction === null) progress.delete(id);
    else if (fraction === 0 || progress.has(id)) progress.set(id, fraction);
    publish();
  }

  const parts = { engine, records, folder, library, transport, clock, newId, write, onProgress, isOpenDraft, discard };
  const uploader = createUploader(parts);
  const withdrawOnce = createWithdrawer(parts);

  async function uploadOnce() {
    if ((await lock(`${prefix}uploads`, () => uploader.uploadReady(isStopped))) === "again") uploads.wake();
  }

  const uploads = createLoop(uploadOnce, clock);
  // A loop of its own, so that a removal never waits for an upload.
  const withdrawals = createLoop(withdrawOnce, clock);
  engine.subscribe(publish);

  /** It does not wait for an upload, which may take minutes. */
  function stop() {
    stopped = true;
    uploads.stop();
    withdrawals.stop();
  }

  async function discard(ids) {
    await records.remove(ids);
    for (const id of ids) {
      openDrafts.delete(id);
      await folder.remove(id);
    }
  }

  async function remove(id) {
    const record = records.get(id);
    if (record?.withdrawalKey) {
      await records.save([asRemoved(record, clock.now())]);
      await folder.remove(id);
    } else if (isUnsent(record)) {
      await discard([id]);
    }
  }

  /** Gives an unsent photo a fresh start, with any `fields` changed. */
  async function retry(id, fields) {
    await write(async () => {
      const { failures, fault, refusal, interrupted, ...record } = records.get(id) ?? {};
      if (isUnsent(records.get(id))) await records.save([{ ...record, ...fields }]);
    });
    uploads.wake();
  }

  return {
    /** The photos taken here that the pull has yet to bring back, oldest first, as `withStatus` gives them. */
    snapshot: () => photos,
    /** Those of them that the person at the screen may see. */
    shown: () => shown,
    /** The photos removed here, as `removalsAmong` gives them. */
    removals: () => removals,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Reads the device's storage: at start, and when another tab has written. */
    refresh: () => write(() => {}),
    uploadOnce,
    withdrawOnce,
    start() {
      stopped = false;
      uploads.start(TIDY_EVERY_MS);
      withdrawals.start(Infinity);
    },
    stop,
    open: library.open,
    emptyCache: () => library.empty(),

    /** Puts a compressed photo in lasting storage, where it waits for its form. Resolves to `{id, takenAt}`. */
    async addDraft(bytes) {
      const id = newId();
      openDrafts.add(id);
      await folder.write(id, bytes);
      return { id, takenAt: clock.now() };
    },

    /**
     * Queues drafts with the change that `submit` saves, and resolves to what that does. The photos are stored first,
     * so no crash leaves a change without its photo; a photo left without its change shows as failed. The lock keeps
     * them from being sent until `submit` has succeeded. If it fails, they are drafts again.
     */
    confirm(drafts, parent, submit, author = engine.author()) {
      return write(async () => {
        const fresh = drafts.filter(({ id }) => openDrafts.has(id));
        try {
          await records.save(fresh.map(({ id, takenAt }) => ({ ...parent, id, takenAt, author })));
          const result = await submit();
          for (const { id } of fresh) openDrafts.delete(id);
          return result;
        } catch (error) {
          await records.remove(fresh.map(({ id }) => id));
          throw error;
        }
      });
    },

    /** Deletes those of a form's photos that were never confirmed. It waits for a save that is under way. */
    abandon: (drafts) => write(() => discard(drafts.map(({ id }) => id).filter(isOpenDraft))),

    /** Removes a photo that a person saw as unsent. That holds even if its upload is under way, or has just ended. */
    remove: (id) => write(() => remove(id)),
    retry,
    /** Makes the photo of a transaction that came to nothing one of the item's own. */
    moveToItem: (id) => retry(id, { transactionId: undefined, componentId: undefined, replaces: undefined }),

    /** Stops, and removes what is safe on the server. The user's own photos stay until a backup must have them. */
    async clearCache() {
      stop();
      await write(async () => {
        await records.remove(records.all().flatMap(({ id, sent }) => (sent?.isBackedUp ? [id] : [])));
        await library.empty(records.all().flatMap((record) => (isLastResort(record) ? [record.id] : [])));
      });
    },
  };
}
