import { EMAIL_COOLDOWN_SECONDS } from "#domain/accounts.js";
import { Refusal } from "#domain/errors.js";
import { countHit } from "../database/limits.js";

export const EMAIL_COOLDOWN = { max: 1, seconds: EMAIL_COOLDOWN_SECONDS, code: "email_cooldown" };
export const WRONG_GUESSES = { max: 10, seconds: 15 * 60, code: "too_many_tries" };

/** Counts an attempt before it is made, so that attempts made at once cannot slip past the limit. */
export async function attempt(db, name, { max, seconds, code }) {
  const { hits, resetAt } = await countHit(db, name, seconds * 1000);
  if (hits > max) throw new Refusal(code, { retryAfter: Math.max(1, Math.ceil((resetAt - Date.now()) / 1000)) });
}

/** A store for express-rate-limit that every process shares. */
export const sharedHitStore = (db, prefix, windowMs) => ({
  async increment(key) {
    // A proxy can hand on any text as an address.
    const { hits, resetAt } = await countHit(db, `${prefix}${key}`.slice(0, 100), windowMs);
    return { totalHits: hits, resetTime: new Date(resetAt) };
  },
  decrement() {},
  resetKey() {},
});
