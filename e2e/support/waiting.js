import { setTimeout as sleep } from "node:timers/promises";

export const PATIENCE_MS = 20_000;

/** Retries `check` until it stops throwing, and returns what it returns. */
export async function eventually(check, timeout = PATIENCE_MS) {
  const deadline = Date.now() + timeout;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(100);
    }
  }
}
