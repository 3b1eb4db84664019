import { circumstancesOf, isLostByServer, withStatus } from "./status.js";

const KEEP_SENT_MS = 30 * 24 * 3600 * 1000;
// A file with no record is a draft, whose form may still be open in another tab.
const KEEP_DRAFT_MS = 24 * 3600 * 1000;

/** These say nothing of the photo: every upload would get the same. */
const pausesQueue = ({ status, code }) => [401, 429].includes(status) || ["unverified", "not_a_member"].includes(code);
// A 400 is a form that was cut short on the way, and an answer without one of our codes is a gateway's.
const isRefusal = ({ status, code }) => status > 400 && status < 500 && code !== "server_error";

function reasonFor(error) {
  if (error.status === 413) return "tooLarge";
  if (isRefusal(error)) return error.status === 404 ? "noParent" : "refused";
  return null;
}

/**
 * Sends the photos that are ready, one at a time, so that the link always has room for a change.
 * `write(work)` runs under the photo lock on freshly read records.
 */
export function createUploader({ engine, records, folder, library, transport, clock, write, onProgress, isOpenDraft }) {
  const view = () => engine.snapshot().view;

  /** A person may have removed the photo meanwhile. */
  const amend = (id, fields) => write(() => records.get(id) && records.save([{ ...records.get(id), ...fields }]));

  async function markSent({ failures, fault, refusal, ...record }, generation) {
    await library.keep(record.id, await folder.read(record.id));
    await records.save([{ ...record, sent: { at: clock.now(), generation } }]);
    await folder.remove(record.id);
  }

  async function queueAgain({ sent, ...record }) {
    const bytes = await library.readKept(record.id);
    if (bytes) await folder.write(record.id, bytes);
    await records.save([record]);
  }

  /** Brings the records into line with what the pull has shown. */
  async function reconcile() {
    for (const record of records.all()) {
      const row = view().state.photo(record.id);
      if (!record.sent) {
        if (row) await markSent(record, view().generation);
      } else if (isLostByServer(record, view())) {
        await queueAgain(record);
      } else if ((row?.deletedAt && !row.pending) || clock.now() - record.sent.at > KEEP_SENT_MS) {
        await records.remove([record.id]);
      }
    }
  }

  async function removeStrayFiles() {
    for (const { name, savedAt } of await folder.list()) {
      const record = records.get(name);
      const isStray = record ? record.sent : !isOpenDraft(name) && clock.now() - savedAt > KEEP_DRAFT_MS;
      if (isStray) await folder.remove(name);
    }
  }

  /** The one that has failed least goes first, so a photo that always fails holds up no other. */
  async function chooseNext() {
    // Another tab may have queued a photo's change a moment ago.
    if (records.all().some(({ sent }) => !sent)) await engine.refresh();
    await reconcile();
    const ready = records
      .all()
      .map((record) => withStatus(record, engine.snapshot()))
      .filter(({ id, ready }) => ready && !isOpenDraft(id));
    return ready.reduce((best, photo) => ((photo.failures ?? 0) < (best.failures ?? 0) ? photo : best), ready[0]);
  }

  /** Resolves once the photo is confirmed or refused, and rejects if it is worth another try. */
  async function send(photo, isStopped) {
    const { id } = photo;
    const { generation } = view();
    const circumstances = circumstancesOf(photo, view());
    const refuse = (reason, message) => amend(id, { failures: 0, refusal: { reason, message, circumstances } });
    try {
      const file = await folder.open(id);
      if (!file) return await refuse("fileGone");
      onProgress(id, 0);
      await transport.upload(photo, file, (fraction) => onProgress(id, fraction));
      // After a sign-out nothing more may be cached. The next pull confirms the photo.
      if (!isStopped()) await write(() => records.get(id) && markSent(records.get(id), generation));
    } catch (error) {
      if (pausesQueue(error)) throw error;
      if (reasonFor(error)) return await refuse(reasonFor(error), error.message);
      const fault = error.status >= 500 && error.code !== "server_error" ? error.message : undefined;
      await amend(id, { failures: (photo.failures ?? 0) + 1, fault });
      throw error;
    } finally {
      onProgress(id, null);
      // A pull brings the new row, or shows that the connection has gone.
      engine.wake();
    }
  }

  /** Resolves to "done", or to "again" when a fault came after progress. Rejects when it is time to back off. */
  return async function uploadReady(isStopped) {
    await write(removeStrayFiles);
    for (let sent = 0; !isStopped(); sent++) {
      const photo = await write(chooseNext);
      if (!photo) break;
      try {
        await send(photo, isStopped);
      } catch (error) {
        if (sent === 0 || pausesQueue(error)) throw error;
        return "again";
      }
    }
    return "done";
  };
}
