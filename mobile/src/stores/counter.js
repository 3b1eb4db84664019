import { Mutex } from "async-mutex";
import { storage } from "../platform/storage";
import { emptyList } from "../queries/counter/list";
import { prefixOf } from "../sync/keys";
import { createPersistedStore } from "./persisted";

const stores = new Map();

/** A scanner types faster than a disk writes, so a value that has been overtaken is skipped. */
function storageOfLatest() {
  const writing = new Mutex();
  let latest;
  return {
    getItem: async (key) => JSON.parse(await storage.get(key)),
    setItem(key, value) {
      latest = value;
      return writing.runExclusive(() => value === latest && storage.set(key, JSON.stringify(value)));
    },
  };
}

/** One user's two unconfirmed lists in one organization, kept on the device. `loading` resolves once they are read. */
export function counterStoreOf(scope) {
  const name = `counter/${prefixOf(scope)}`;
  if (!stores.has(name)) {
    const initial = { issue: emptyList("issue"), return: emptyList("return") };
    const store = createPersistedStore({ name, version: 1, initial, storage: storageOfLatest() });
    stores.set(name, Object.assign(store, { loading: store.load() }));
  }
  return stores.get(name);
}
