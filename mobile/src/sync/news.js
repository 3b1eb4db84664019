// A server or a proxy that holds nothing must not be asked without a pause.
const SHORTEST_QUIET_MS = 5000;

/**
 * Keeps one pull open that the server answers when something changes. `ask(signal)` makes it, and resolves to "news",
 * to "quiet", or to "stale" if the device has moved on meanwhile. `onAnswer()` is called when a round should follow.
 */
export function createNewsListener({ ask, onAnswer, clock }) {
  let holding = null;

  async function listen() {
    if (holding) return;
    const { signal } = (holding = new AbortController());
    const askedAt = clock.now();
    const result = await ask(signal).catch(() => "failed");
    if (signal.aborted) return;
    holding = null;
    if (result === "stale") listen();
    else if (result === "news" || Math.abs(clock.now() - askedAt) >= SHORTEST_QUIET_MS) onAnswer();
  }

  return {
    listen,
    isListening: () => !!holding,
    stop() {
      holding?.abort();
      holding = null;
    },
  };
}
