import { openDB } from "idb";

const STORE = "values";
let connection;

function database() {
  connection ??= openDB("benchstock", 1, {
    upgrade: (db) => db.createObjectStore(STORE),
    terminated: () => (connection = undefined),
  }).catch((error) => {
    connection = undefined;
    throw error;
  });
  return connection;
}

async function inTransaction(mode, makeRequests) {
  // "strict" answers only once a write is on disk, so a confirmed change outlives a power cut.
  const transaction = (await database()).transaction(STORE, mode, { durability: "strict" });
  const [results] = await Promise.all([Promise.all(makeRequests(transaction.store)), transaction.done]);
  return results;
}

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

  keys: async (prefix = "") => (await database()).getAllKeys(STORE, IDBKeyRange.bound(prefix, `${prefix}\uffff`)),
};
