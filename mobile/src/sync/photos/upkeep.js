import { isLostByServer } from "./status.js";

const HOUR_MS = 3600 * 1000;
const KEEP_SETTLED_MS = 30 * 24 * HOUR_MS;
// A device's clock may be wrong by years, so its latest records stay whatever their age. The cache holds about as many.
const ALWAYS_KEPT = 300;
// A file with no record is a draft, whose form may still be open in another tab.
const KEEP_DRAFT_MS = 24 * HOUR_MS;

/** Keeps a queue's records and files in line with the server. The caller holds the photo lock. */
export function createUpkeep({ engine, records, folder, library, clock, isOpenDraft }) {
  const view = () => engine.snapshot().view;
  const ageOf = ({ at }) => Math.abs(clock.now() - at);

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

  async function followUnsent({ refusal, ...record }) {
    if (view().state.photo(record.id)) await markSent(record, view().generation);
    // The end of a quota's day shows in no row.
    else if (refusal?.reason === "quota" && ageOf(refusal) > HOUR_MS) await records.save([record]);
  }

  async function followSent(record) {
    const row = view().state.photo(record.id);
    const { withdrawalKey, ...keyless } = record;
    if (isLostByServer(record, view())) await queueAgain(record);
    else if (row?.deletedAt && !row.pending) await records.remove([record.id]);
    // The key lasts just long enough for a "Remove this photo?" that was open when the upload ended.
    else if (withdrawalKey && ageOf(record.sent) > HOUR_MS) await records.save([keyless]);
  }

  async function forgetOld() {
    const settled = records.all().filter(({ sent, removed }) => sent || removed?.toldIn);
    const old = settled.slice(0, -ALWAYS_KEPT).filter(({ sent, removed }) => ageOf(sent ?? removed) > KEEP_SETTLED_MS);
    if (old.length) await records.remove(old.map(({ id }) => id));
  }

  return {
    markSent,

    /** Takes in what the pull has shown. */
    async reconcile() {
      for (const record of records.all()) if (!record.removed) await (record.sent ? followSent : followUnsent)(record);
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
