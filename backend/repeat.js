import { setTimeout as pause } from "node:timers/promises";

/** Runs `work` after `firstMs`, and again `everyMs` after each run. Resolves once `signal` has stopped it and no run is left. */
export async function repeat(work, { everyMs, firstMs = everyMs, signal }) {
  const hasWaited = (delay) => pause(delay, true, { signal }).catch(() => false);
  for (let delay = firstMs; await hasWaited(delay); delay = everyMs) await work();
}
