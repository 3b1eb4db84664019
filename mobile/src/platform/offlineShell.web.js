import { ignoreFailure } from "./ignoreFailure";

const LOOK_FOR_UPDATE_EVERY_MS = 15 * 60 * 1000;
const WAIT_FOR_UPDATE_MS = 20_000;
// Browsers offer this only on HTTPS and localhost.
const workers = __DEV__ ? undefined : navigator.serviceWorker;

const storeApp = () => workers.register("/sw.js");
const storeNewerApp = async () => (await storeApp()).update();

/**
 * Lets the app start with no connection. `onUpdate` is called once a newer app is stored whole: the next load then
 * runs it. An update replaces only the app's files, and never touches the queue. `onRefusal(isRefused)` says whether the
 * browser refuses to store the app, as it does once someone has gone past its warning about the certificate.
 */
export function keepAppForOffline({ onUpdate, onRefusal }) {
  if (!workers) return;
  // The first worker to take over a fresh page is no update. A forced reload leaves a page without its worker.
  let hasStoredApp = !!workers.controller;
  ignoreFailure(workers.getRegistration().then((registration) => (hasStoredApp ||= !!registration?.active)));
  workers.addEventListener("controllerchange", () => {
    if (hasStoredApp) onUpdate();
    hasStoredApp = true;
    onRefusal(false);
  });
  // A Home Screen app can stay open for weeks with no page load, which is when a browser would look by itself.
  const look = () => document.hidden || ignoreFailure(storeNewerApp());
  setInterval(look, LOOK_FOR_UPDATE_EVERY_MS);
  document.addEventListener("visibilitychange", look);
  // With no signal the error is another, and says nothing of the device.
  storeApp().catch((error) => error.name === "SecurityError" && onRefusal(true));
}

async function newestAppStored() {
  const { installing, waiting } = await storeNewerApp();
  const worker = installing ?? waiting;
  while (worker && !["activated", "redundant"].includes(worker.state)) {
    await new Promise((resolve) => worker.addEventListener("statechange", resolve, { once: true }));
  }
}

export const canReloadApp = true;

/** Reloads into the newest app that can be had. */
export async function reloadApp() {
  const patience = new Promise((resolve) => setTimeout(resolve, WAIT_FOR_UPDATE_MS));
  if (workers) await Promise.race([ignoreFailure(newestAppStored()), patience]);
  window.location.reload();
}
