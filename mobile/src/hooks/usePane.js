import { createContext, useContext } from "react";

/** `{ onClose }` for a screen that is drawn beside a table, and null for one that fills the window. */
export const PaneContext = createContext(null);

export const usePane = () => useContext(PaneContext);
