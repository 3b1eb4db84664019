import { openDB } from "idb";
import { createLocalLock } from "./localLock.js";

const inThisTab = createLocalLock();

/** Resolves to a connection that no other tab can pass, or to null if another tab took the version first. */
async function upgrade(name) {
  const present = await openDB(name);
  present.close();
  let isOurs = false;
  const next = await openDB(name, present.version + 1, { upgrade: () => (isOurs = true) }).catch((error) => {
    if (error.name !== "VersionError") throw error;
  });
  if (isOurs) return next;
  next?.close();
  return null;
}

/**
 * A lock across tabs that needs no HTTPS. An IndexedDB upgrade waits until every other connection has closed, and a
 * tab's connections close with it. So, unlike a lease, this neither runs out on a slow tab nor outlives a dead one.
 */
export const databaseLock = (name, work) =>
  inThisTab(name, async () => {
    let held = null;
    while (!held) held = await upgrade(`benchstock-lock/${name}`);
    try {
      return await work();
    } finally {
      held.close();
    }
  });
