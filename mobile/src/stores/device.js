import { create } from "zustand";

/** What only a browser has to report: a newer app is stored, or what it stores may be erased. */
export const useDevice = create(() => ({ hasUpdate: false, mayBeErased: false }));
