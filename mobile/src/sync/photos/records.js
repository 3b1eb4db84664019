import { prefixOf } from "../keys.js";

/**
 * The photos that a person confirmed, each under its own key. The caller holds the photo lock.
 *
 * A record is `{id, itemId, transactionId?, componentId?, replaces?, nomenclature?, takenAt, failures?, fault?, refusal?}`, with:
 *
 * - `author`, on a shared device;
 * - `interrupted`, if it was never confirmed and waits for a person's word;
 * - `withdrawalKey`, from before its first upload;
 * - `sent: {at, generation, isBackedUp?}`, or `wasSent` while it is being sent again;
 * - `removed: {at, toldIn?, toldOf?}`: the generation in which the server was told, and the version of its row then.
 *
 * Sent and removed records are kept for a while in case the server is restored.
 */
export function createRecords(storage, scope) {
  const prefix = `${prefixOf(scope)}photos/`;
  let records = new Map();

  return {
    /** Reads what is stored, which another tab may have changed. */
    async load() {
      const texts = await storage.getMany(await storage.keys(prefix));
      const stored = texts.filter(Boolean).map((text) => JSON.parse(text));
      records = new Map(stored.map((record) => [record.id, record]));
    },
    async save(changed) {
      await storage.setMany(changed.map((record) => [prefix + record.id, JSON.stringify(record)]));
      for (const record of changed) records.set(record.id, record);
    },
    async remove(ids) {
      await storage.removeMany(ids.map((id) => prefix + id));
      for (const id of ids) records.delete(id);
    },
    get: (id) => records.get(id),
    all: () => [...records.values()].sort((a, b) => a.takenAt - b.takenAt || (a.id < b.id ? -1 : 1)),
  };
}

export const isUnsent = (record) => !!record && !record.sent && !record.removed;

/** Whether the device's copy of an uploaded photo would be the only one, should the server lose its disk. */
export const isLastResort = ({ sent }) => !!sent && !sent.isBackedUp;

/** A review may have led the photo to another transaction, and a restore need not bring that review back. */
export const asAttachedTo = (record, { transactionId }) =>
  transactionId && transactionId !== record.transactionId
    ? { ...record, transactionId, replaces: record.replaces ?? record.transactionId }
    : record;

export const asUnsentAgain = ({ sent, ...record }) => ({ ...record, wasSent: true });

/** `size` is "thumb" or "full". An uploaded photo is among the latter. */
export const cacheFolderOf = (scope, openFolder, size) => openFolder(prefixOf(scope) + size, { lasting: false });

export const unsentFolderOf = (scope, openFolder) => openFolder(`${prefixOf(scope)}unsent`, { lasting: true });
