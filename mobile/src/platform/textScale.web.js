import { useSyncExternalStore } from "react";

const listeners = new Set();
let scale = 1;

// A browser that enlarges only text does not say so. The page has an unseen ruler of ten em spaces at 16 px.
const RULER_WIDTH = 160;

new ResizeObserver(([{ contentRect }]) => {
  scale = Math.max(1, Math.round((10 * contentRect.width) / RULER_WIDTH) / 10);
  for (const listener of listeners) listener();
}).observe(document.getElementById("text-ruler"));

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useTextScale = () => useSyncExternalStore(subscribe, () => scale);
