/** Lets the app start with no connection. Browsers offer this only on HTTPS and localhost. */
export function keepAppForOffline() {
  if (__DEV__) return;
  navigator.serviceWorker?.register("/sw.js").catch((error) => console.warn("The app cannot start offline.", error));
}
