import { EMAIL_COOLDOWN_SECONDS } from "@benchstock/domain/accounts.js";
import { ignoreFailure } from "../platform/ignoreFailure";
import { createPersistedStore } from "./persisted";

/** The running waits before another mail may be asked for, as `{ from, until }` by kind of mail and address. */
export const useCooldowns = createPersistedStore({ name: "cooldowns", version: 1, initial: { waits: {} } });

export const cooldownKey = (kind, email) => `${kind} ${email.trim().toLowerCase()}`;

/** A clock that was set back ends the wait here, where it would otherwise stretch it. The server keeps its own. */
export const secondsLeft = (wait, now) =>
  wait && now >= wait.from ? Math.max(0, Math.ceil((wait.until - now) / 1000)) : 0;

export async function startCooldown(key, seconds = EMAIL_COOLDOWN_SECONDS) {
  const now = Date.now();
  const running = Object.entries(useCooldowns.getState().waits).filter(([, wait]) => secondsLeft(wait, now));
  const waits = { ...Object.fromEntries(running), [key]: { from: now, until: now + seconds * 1000 } };
  // The mail has gone whether or not the device can remember the wait.
  await ignoreFailure(useCooldowns.setState({ waits }));
}

/** Asks for a mail, and then waits the usual time, or as long as the server's refusal says. */
export async function sendWithCooldown(key, send) {
  try {
    await send();
  } catch (error) {
    if (error.status === 429) await startCooldown(key, error.retryAfter);
    throw error;
  }
  await startCooldown(key);
}
