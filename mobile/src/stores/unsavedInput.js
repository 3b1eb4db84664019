import { create } from "zustand";

const useUnsavedInput = create(() => ({ forms: 0 }));

export const useHasUnsavedInput = () => useUnsavedInput(({ forms }) => forms > 0);

/** Notes that a form holds something typed, until the returned function is called. */
export function holdUnsavedInput() {
  const count = (by) => useUnsavedInput.setState(({ forms }) => ({ forms: forms + by }));
  count(1);
  return () => count(-1);
}
