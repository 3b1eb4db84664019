import { setTimeout as sleep } from "node:timers/promises";

/** Two steps of a test can fall in one millisecond. Await this between them where the second must be later. */
export async function nextMoment() {
  const now = Date.now();
  while (Date.now() === now) await sleep(1);
}
