import { KEEP_MS } from "../journal.js";
import { asAttachedTo, asUnsentAgain, isLastResort, isUnsent } from "./records.js";
import { isLostByServer, uploadedRow, withStatus } from "./status.js";

const HOUR_MS = 3600 * 1000;
const DAY_MS = 24 * HOUR_MS;
// A device's clock may be wrong by years, so its latest records stay whatever their age. The cache holds about as many.
const ALWAYS_KEPT = 300;
// A file with no record is a draft, whose form may still be open in another tab.
const KEEP_DRAFT_MS = DAY_MS;

/** Keeps a queue's records and files in line with the server. The caller holds the photo lock. */
export function createUpkeep({ engine, records, folder, library, clock, isOpenDraft, discard }) {
  const view = () => engine.snapshot().view;
  const ageOf = ({ at }) => Math.abs(clock.now() - at);

  async function markSent({ failures, fault, refusal, wasSent, ...record }, row, generation) {
    await library.keep(record.id, await folder.read(record.id));
    await records.save([{ ...asAttachedTo(record, row), sent: { at: clock.now(), generation } }]);
    await folder.remove(record.id);
  }

  async function queueAgain(record) {
    const bytes = await library.readKept(record.id);
    if (bytes) await folder.write(record.id, bytes);
    await records.save([asUnsentAgain(record)]);
  }

  async function followUnsent(record) {
    const row = uploadedRow(view(), record.id);
    if (row) return markSent(record, row, view().generation);
    const photo = withStatus(record, engine.snapshot());
    // An uploaded photo goes with its item, once the server has agreed to the deletion.
    const isItemGone = photo.reason === "itemDeleted" && !view().item(record.itemId)?.pending;
    if (record.wasSent && isItemGone) return discard([record.id]);
    // The end of a quota's day shows in no row.
    const hasExpired = record.refusal?.reason === "quota" && ageOf(record.refusal) > HOUR_MS;
    if (hasExpired) await records.save([{ ...record, refusal: undefined }]);
  }

  async function followSent(record) {
    const row = view().state.photo(record.id);
    const { withdrawalKey, ...keyless } = record;
    if (isLostByServer(record, view())) await queueAgain(record);
    else if (row?.deletedAt && !row.pending) await records.remove([record.id]);
    // The key lasts just long enough for a "Remove this photo?" that was open when the upload ended.
    else if (withdrawalKey && ageOf(record.sent) > HOUR_MS) await records.save([keyless]);
    else if (isLastResort(record) && view().lastSync?.at - Date.parse(row?.createdAt) > KEEP_MS) {
      await records.save([{ ...record, sent: { ...record.sent, isBackedUp: true } }]);
    }
  }

  async function forgetOld() {
    const settled = records.all().filter(({ sent, removed }) => sent || removed?.toldIn);
    const old = settled.slice(0, -ALWAYS_KEPT).filter(({ sent, removed }) => ageOf(sent ?? removed) > KEEP_MS);
    if (old.length) await records.remove(old.map(({ id }) => id));
  }

  return {
    markSent,

    /** Takes in what the pull has shown. */
    async reconcile() {
      for (const record of records.all()) if (record.sent) await followSent(record);
      for (const record of records.all().filter(isUnsent)) await followUnsent(record);
      await forgetOld();
    },

    async removeStrayFiles() {
      for (const { name, savedAt } of await folder.list()) {
        const record = records.get(name);
        const isStray = record
          ? record.sent || record.removed
          : !isOpenDraft(name) && clock.now() - savedAt > KEEP_DRAFT_MS;
        if (isStray) await folder.remove(name);
      }
    },
  };
}
