import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { storage } from "../services/storage";

const deviceStorage = createJSONStorage(() => ({
  getItem: (key) => storage.get(key),
  setItem: (key, value) => storage.set(key, value),
  removeItem: (key) => storage.removeMany([key]),
}));

/**
 * A zustand store that is kept on the device. `load()` reads it back. Its `setState` returns the write's promise,
 * so await it to learn of a failure.
 */
export function createPersistedStore({ name, version, initial, ...options }) {
  let loadError;
  const store = create(
    persist(() => initial, {
      name,
      version,
      storage: deviceStorage,
      skipHydration: true,
      onRehydrateStorage: () => (state, error) => (loadError = error),
      ...options,
    }),
  );
  store.load = async () => {
    await store.persist.rehydrate();
    if (loadError) throw loadError;
  };
  return store;
}
