import { prefixOf, storedScopes } from "./keys.js";
import { createRecords, isUnsent } from "./photos/records.js";
import { createQueue, isUnanswered } from "./queue.js";

/** Every queue on this device that holds unsent work, as `{scope, entries, photos}`, whoever is signed in. */
export async function unsentOnDevice(storage) {
  const waiting = [];
  for (const scope of await storedScopes(storage)) {
    const queue = createQueue(storage, prefixOf(scope));
    const records = createRecords(storage, scope);
    await Promise.all([queue.load(), records.load()]);
    const entries = queue.entries().filter(isUnanswered);
    const photos = records.all().filter(isUnsent);
    if (entries.length || photos.length) waiting.push({ scope, entries, photos });
  }
  return waiting;
}
