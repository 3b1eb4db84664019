import { create } from "zustand";

const useUnsavedInput = create(() => ({ forms: 0 }));

/** False until `isOfInterest`, so that the caller is not drawn again by every form. */
export const useHasUnsavedInput = (isOfInterest) => useUnsavedInput(({ forms }) => isOfInterest && forms > 0);

/** Notes that a form holds something typed, until the returned function is called. */
export function holdUnsavedInput() {
  const count = (by) => useUnsavedInput.setState(({ forms }) => ({ forms: forms + by }));
  count(1);
  return () => count(-1);
}

export const hasUnsavedInput = () => useUnsavedInput.getState().forms > 0;
