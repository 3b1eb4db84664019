import { ignoreFailure } from "../../platform/ignoreFailure.js";
import { isUnsent } from "./records.js";
import { circumstancesOf, pausesQueue, withStatus } from "./status.js";
import { createUpkeep } from "./upkeep.js";

const REASON_OF_CODE = { photo_limit: "noRoom", item_deleted: "itemDeleted", quota_reached: "quota" };
const REASON_OF_STATUS = { 404: "noParent", 413: "tooLarge" };

/** Why the server refused a photo, or null for a fault that another try may get past. */
function reasonFor({ status, code }) {
  // A 400 is a form that was cut short on the way, and an answer without one of our codes is a gateway's.
  const isRefusal = status === 413 || (status > 400 && status < 500 && code !== "server_error");
  return isRefusal ? (REASON_OF_CODE[code] ?? REASON_OF_STATUS[status] ?? "refused") : null;
}

/**
 * Sends the photos that are ready, one at a time, so that the link always has room for a change.
 * `write(work)` runs under the photo lock on freshly read records.
 */
export function createUploader(parts) {
  const { engine, records, folder, transport, clock, newId, write, onProgress, isOpenDraft } = parts;
  const upkeep = createUpkeep(parts);
  const view = () => engine.snapshot().view;
  let inFlight = null;

  /** A person may have removed the photo meanwhile. */
  const ifStillUnsent = (id, work) => write(() => isUnsent(records.get(id)) && work(records.get(id)));
  const amend = (id, fields) => ifStillUnsent(id, (record) => records.save([{ ...record, ...fields }]));

  /** The one that has failed least goes first, so a photo that always fails holds up no other. */
  async function chooseNext() {
    // Another tab may have queued a photo's change a moment ago.
    if (records.all().some(isUnsent)) await engine.refresh();
    await upkeep.reconcile();
    const ready = records
      .all()
      .filter(isUnsent)
      .map((record) => withStatus(record, engine.snapshot()))
      .filter(({ id, ready }) => ready && !isOpenDraft(id));
    const next = ready.reduce((best, photo) => ((photo.failures ?? 0) < (best.failures ?? 0) ? photo : best), ready[0]);
    if (!next || next.withdrawalKey) return next;
    // Having a key is what says that the server may have the photo. A full device still uploads.
    const withdrawalKey = newId();
    await ignoreFailure(records.save([{ ...records.get(next.id), withdrawalKey }]));
    return { ...next, withdrawalKey };
  }

  /** Resolves once the photo is confirmed, refused or removed, and rejects if it is worth another try. */
  async function send(photo, isStopped) {
    const { id } = photo;
    const { generation } = view();
    const circumstances = circumstancesOf(photo, view());
    const refuse = (reason, message) =>
      amend(id, { failures: 0, refusal: { reason, message, circumstances, at: clock.now() } });
    const controller = new AbortController();
    inFlight = { id, controller };
    try {
      const file = await folder.open(id);
      if (!file) return await refuse("fileGone");
      onProgress(id, 0);
      const row = await transport.upload(photo, file, (fraction) => onProgress(id, fraction), controller.signal);
      // After a sign-out nothing more may be cached. The next pull confirms the photo.
      if (isStopped()) return;
      await engine.noteUpload(row.commit);
      await ifStillUnsent(id, async (record) => {
        await upkeep.markSent(record, row, generation);
        if (row.deletedAt) await records.remove([id]);
      });
    } catch (error) {
      if (controller.signal.aborted || view().isAway(photo.author)) return;
      if (pausesQueue(error)) throw error;
      if (reasonFor(error)) return await refuse(reasonFor(error), error.message);
      const fault = error.status >= 500 && error.code !== "server_error" ? error.message : undefined;
      await amend(id, { failures: (photo.failures ?? 0) + 1, fault });
      throw error;
    } finally {
      inFlight = null;
      onProgress(id, null);
      // A pull brings the new row, or shows that the connection has gone.
      engine.wake();
    }
  }

  return {
    /** Resolves to "done", or to "again" when a fault came after progress. Rejects when it is time to back off. */
    async uploadReady(isStopped) {
      await write(upkeep.removeStrayFiles);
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
    },

    /** Cuts off the upload of a photo that has been removed, in this tab or another. */
    abortIfRemoved() {
      if (inFlight && records.get(inFlight.id)?.removed) inFlight.controller.abort();
    },
  };
}
