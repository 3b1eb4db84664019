import { createContext } from "react";

/** What the navigator lends every page frame: the menu's routes, the sync banner and button, and the confirming message. */
export const ShellContext = createContext({ places: [], StatusBanner: null, StatusButton: null, Confirmation: null });

/** In a browser, whether another screen lies over this one. */
export const CoveredContext = createContext(false);
