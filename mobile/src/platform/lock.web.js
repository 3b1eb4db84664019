import { databaseLock } from "./databaseLock";

// Firefox freezes a page that is left, and a lock that it asked for on the way out then blocks the next page for good.
// It never freezes a page that already holds one.
navigator.locks?.request("open page", { mode: "shared" }, () => new Promise(() => {}));

/** Answers as soon as the work ends, without waiting for the browser to release the lock. */
const webLock = (name, work) =>
  new Promise((resolve, reject) => {
    navigator.locks.request(name, () => Promise.resolve().then(work).then(resolve, reject)).catch(reject);
  });

/** Holds across tabs. Browsers give Web Locks only to localhost and HTTPS. */
export const lock = navigator.locks ? webLock : databaseLock;
