import { emptyList } from "../queries/counter/list";
import { prefixOf } from "../sync/keys";
import { createPersistedStore } from "./persisted";

const stores = new Map();

/** One user's two unconfirmed lists in one organization, kept on the device. `loading` resolves once they are read. */
export function counterStoreOf(scope) {
  const name = `counter/${prefixOf(scope)}`;
  if (!stores.has(name)) {
    const initial = { issue: emptyList("issue"), return: emptyList("return") };
    const store = createPersistedStore({ name, version: 1, initial });
    stores.set(name, Object.assign(store, { loading: store.load() }));
  }
  return stores.get(name);
}
