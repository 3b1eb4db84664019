import { prefixOf, storedScopes } from "./keys.js";
import { createQueue, isUnanswered } from "./queue.js";

/** Every queue on this device that holds unsent changes, as `{scope, entries}`, whoever is signed in. */
export async function unsentOnDevice(storage) {
  const waiting = [];
  for (const scope of await storedScopes(storage)) {
    const queue = createQueue(storage, prefixOf(scope));
    await queue.load();
    const entries = queue.entries().filter(isUnanswered);
    if (entries.length) waiting.push({ scope, entries });
  }
  return waiting;
}
