import { createPersistedStore } from "./persisted";

/** `scheme` is "light", "dark", or null to follow the system. */
export const usePreferences = createPersistedStore({ name: "preferences", version: 1, initial: { scheme: null } });

export const chooseScheme = (scheme) => usePreferences.commit({ scheme });
