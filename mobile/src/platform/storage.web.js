import { openDatabase } from "./database.web";

const inTransaction = openDatabase("benchstock", ["values"]);

/** The browser's twin of storage.js, on IndexedDB, because localStorage holds only 5 MB. */
export const storage = {
  get: async (key) => (await storage.getMany([key]))[0],
  set: (key, value) => storage.setMany([[key, value]]),

  async getMany(keys) {
    const values = await inTransaction("readonly", (store) => keys.map((key) => store.get(key)));
    return values.map((value) => value ?? null);
  },

  async setMany(entries) {
    await inTransaction("readwrite", (store) => entries.map(([key, value]) => store.put(value, key)));
  },

  async removeMany(keys) {
    await inTransaction("readwrite", (store) => keys.map((key) => store.delete(key)));
  },

  async keys(prefix = "") {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    return (await inTransaction("readonly", (store) => [store.getAllKeys(range)]))[0];
  },
};
