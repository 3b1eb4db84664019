import { create } from "zustand";

/** What only a browser has to report: a newer app is stored, what it stores may be erased, or it refuses the app. */
export const useDevice = create(() => ({ hasUpdate: false, mayBeErased: false, needsSetUp: false }));
