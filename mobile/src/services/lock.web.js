import { createLocalLock } from "./localLock.js";

/** Holds across tabs. Browsers give Web Locks only to localhost and HTTPS. */
export const lock = navigator.locks ? (name, work) => navigator.locks.request(name, work) : createLocalLock();
