import { Mutex } from "async-mutex";

/** Named locks within one copy of the app: `lock(name, work)`. */
export function createLocalLock() {
  const mutexes = new Map();
  return (name, work) => (mutexes.get(name) ?? mutexes.set(name, new Mutex()).get(name)).runExclusive(work);
}
