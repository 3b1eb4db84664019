import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";

/** Listeners for a screen's outer view. Someone who leaves it by keyboard comes back to the control that they used. */
export function useFocusOnReturn() {
  const leftBy = useRef(null);
  useFocusEffect(
    useCallback(() => {
      // A covered screen is invisible, and cannot take the focus until it has been drawn again.
      const timer = setTimeout(() => leftBy.current?.focus({ preventScroll: true }));
      return () => clearTimeout(timer);
    }, []),
  );
  return {
    // The focus in a text field would open a phone's keyboard.
    onKeyDownCapture: ({ target }) => (leftBy.current = target.matches("input, textarea") ? null : target),
    onPointerDown: () => (leftBy.current = null),
  };
}
