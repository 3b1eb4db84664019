import { createContext } from "react";

/** What the navigator lends to every page frame: the routes of the menu, and the sync banner and button. */
export const ShellContext = createContext({ places: [], StatusBanner: null, StatusButton: null });
