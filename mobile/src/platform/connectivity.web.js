// NetInfo misses these events in browsers that have `navigator.connection`.
const EVENTS = ["online", "offline", "focus"];

/** The browser needs no probe of its own. */
export function watchServer() {}

export function onConnectivityHint(listener) {
  const hint = () => listener();
  EVENTS.forEach((name) => window.addEventListener(name, hint));
  return () => EVENTS.forEach((name) => window.removeEventListener(name, hint));
}
