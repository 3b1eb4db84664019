import { useEffect, useMemo, useRef, useState } from "react";
import { createCountLayout, progressOf } from "../../queries/counts";

const CATCH_UP_MS = 300;

/** The value as it was a moment ago. */
function useLagging(value) {
  const [lagging, setLagging] = useState(value);
  const latest = useRef(value);
  const isBehind = value !== lagging;
  useEffect(() => {
    latest.current = value;
  });
  useEffect(() => {
    const timer = isBehind && setTimeout(() => setLagging(latest.current), CATCH_UP_MS);
    return () => clearTimeout(timer);
  }, [isBehind, lagging]);
  return lagging;
}

/**
 * An open count's `rows`, `items`, `uncounted`, and the index of the `next` row to count. These read the whole section,
 * so a tapped line does not wait for them.
 */
export function useCountRows(view, count) {
  const [layOut] = useState(createCountLayout);
  const lagging = useLagging(view);
  return useMemo(() => {
    const progress = progressOf(lagging, count);
    const rows = layOut(lagging, count, progress.items);
    const left = new Set(progress.uncounted.map(({ id }) => id));
    return { ...progress, rows, next: rows.findIndex(({ id }) => left.has(id)) };
  }, [lagging, count, layOut]);
}
