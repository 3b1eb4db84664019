import { create } from "zustand";

/** The transactions that the message under the page confirms. */
export const useConfirmation = create(() => ({ ids: [] }));

/** Confirms some saved transactions, by their changes' ids, with Undo where they can be undone. */
export const showConfirmation = (ids) => useConfirmation.setState({ ids });

export function hideConfirmation() {
  if (useConfirmation.getState().ids.length) showConfirmation([]);
}
