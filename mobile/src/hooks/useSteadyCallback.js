import { useCallback, useLayoutEffect, useRef } from "react";

/** One function for good, which calls the latest `handler`, so that a part that takes it need not be drawn again. */
export function useSteadyCallback(handler) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
