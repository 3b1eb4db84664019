const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 20_000;

export const systemClock = {
  now: () => Date.now(),
  random: () => Math.random(),
  setTimeout: (run, delay) => setTimeout(run, delay),
  clearTimeout: (timer) => clearTimeout(timer),
};

/** Jitter keeps a whole unit's phones from returning at the same instant. */
export const retryDelay = (failures, clock) =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.5 + clock.random() / 2);

/**
 * Runs `work` one at a time: at an interval while it succeeds, and with backoff, without end, while it fails.
 * An interval passes with no run while `canSkip()`.
 */
export function createLoop(work, clock, canSkip = () => false) {
  let intervalMs = null;
  let timer;
  let running = null;
  let wokenWhileRunning = false;
  let toldToWait = false;
  let failures = 0;

  async function runThenWait() {
    let delay = null;
    wokenWhileRunning = false;
    toldToWait = false;
    try {
      await work();
      failures = 0;
    } catch (error) {
      toldToWait = error.retryAfter > 0;
      delay = Math.max(retryDelay(++failures, clock), toldToWait ? error.retryAfter * 1000 : 0);
    }
    running = null;
    if (intervalMs === null) return;
    if (wokenWhileRunning && !toldToWait) run();
    else if (Number.isFinite(delay ?? intervalMs)) timer = clock.setTimeout(runIfDue, delay ?? intervalMs);
  }

  function runIfDue() {
    if (intervalMs !== null && canSkip()) timer = clock.setTimeout(runIfDue, intervalMs);
    else run();
  }

  function run() {
    clock.clearTimeout(timer);
    running = Promise.resolve().then(runThenWait);
  }

  function wake() {
    if (intervalMs === null) return;
    if (running) wokenWhileRunning = true;
    else if (!toldToWait) run();
  }

  return {
    /** With an interval of Infinity, it runs only when woken and until it succeeds. */
    start(everyMs) {
      intervalMs = everyMs;
      wake();
    },
    /** Tries now, unless the server asked for a pause. */
    wake,
    wakeAfter(delay) {
      if (intervalMs !== null) clock.setTimeout(wake, delay);
    },
    async stop() {
      intervalMs = null;
      await running;
      if (intervalMs !== null) return;
      clock.clearTimeout(timer);
      toldToWait = false;
    },
  };
}
