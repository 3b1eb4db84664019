import { createLocalLock } from "./localLock.js";

export const lock = createLocalLock();
