import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { storage } from "../platform/storage";

const deviceStorage = createJSONStorage(() => ({
  getItem: (key) => storage.get(key),
  setItem: (key, value) => storage.set(key, value),
  removeItem: (key) => storage.removeMany([key]),
}));

/**
 * A zustand store that is kept on the device. `load()` reads it back. Its `setState` shows a change at once and
 * returns the write's promise. `commit` writes first, for what a person would not expect a restart to undo.
 * `toStored(state)` gives the part that is kept.
 */
export function createPersistedStore({ name, version, initial, toStored = (state) => state, ...options }) {
  let loadError;
  const committing = new Set();
  const store = create(
    persist(() => initial, {
      name,
      version,
      storage: deviceStorage,
      partialize: (state) => toStored(Object.assign({}, state, ...committing)),
      skipHydration: true,
      onRehydrateStorage: () => (state, error) => (loadError = error),
      ...options,
    }),
  );
  store.load = async () => {
    await store.persist.rehydrate();
    if (loadError) throw loadError;
  };
  store.commit = async (fields) => {
    committing.add(fields);
    try {
      await store.setState((unchanged) => unchanged);
    } finally {
      committing.delete(fields);
      // A full disk must not keep anyone from signing in or out.
      await store.setState(fields);
    }
  };
  return store;
}
