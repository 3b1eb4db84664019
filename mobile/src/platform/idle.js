const LONGEST_WAIT_MS = 1000;
const WAIT_IN_SAFARI_MS = 100;

/** Runs `work` once what is now due on screen has been drawn. */
export function whenIdle(work) {
  if (globalThis.requestIdleCallback) requestIdleCallback(() => work(), { timeout: LONGEST_WAIT_MS });
  else setTimeout(work, WAIT_IN_SAFARI_MS);
}
