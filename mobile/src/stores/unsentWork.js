import { create } from "zustand";

/** Counts the times that unsent work has been moved or marked outside its engine, so that screens read it again. */
export const useUnsentRevision = create(() => 0);

export const noteUnsentChanged = () => useUnsentRevision.setState((revision) => revision + 1, true);
