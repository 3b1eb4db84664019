import { prefixOf, storedScopes } from "../keys.js";

/**
 * The photos that a person confirmed, each under its own key. The caller holds the photo lock.
 *
 * A record is `{id, itemId, transactionId?, replaces?, nomenclature?, takenAt, failures?, fault?, refusal?, sent?}`.
 * One that is `interrupted` was never confirmed, and waits for a person's word.
 * It gets a `withdrawalKey` before its first upload. `sent` is `{at, generation}` and `removed` is `{at, toldIn?}`, the
 * generation in which the server was told. Such records are kept for a while in case the server is restored.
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

export const unsentFolderOf = (scope, openFolder) => openFolder(`${prefixOf(scope)}unsent`, { lasting: true });

/** Every queue on this device that holds unsent photos, as `{scope, photos}`, whoever is signed in. */
export async function unsentPhotosOnDevice(storage) {
  const waiting = [];
  for (const scope of await storedScopes(storage)) {
    const records = createRecords(storage, scope);
    await records.load();
    const photos = records.all().filter(isUnsent);
    if (photos.length) waiting.push({ scope, photos });
  }
  return waiting;
}
