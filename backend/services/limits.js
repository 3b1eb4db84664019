import { EMAIL_COOLDOWN_SECONDS } from "#domain/accounts.js";
import { Refusal } from "#domain/errors.js";
import { countHit } from "../database/queries/limits.js";

const secondsUntil = (time) => Math.max(1, Math.ceil((time - Date.now()) / 1000));

export function tooManyTries(until) {
  const retryAfter = secondsUntil(until);
  const minutes = Math.ceil(retryAfter / 60);
  const message = `Too many tries. Try again in ${minutes === 1 ? "a minute" : `${minutes} minutes`}.`;
  return new Refusal("too_many_tries", { message, retryAfter });
}

const emailCooldown = (until) => new Refusal("email_cooldown", { retryAfter: secondsUntil(until) });

export const EMAIL_COOLDOWN = { max: 1, seconds: EMAIL_COOLDOWN_SECONDS, refusal: emailCooldown };
export const WRONG_GUESSES = { max: 10, seconds: 15 * 60, refusal: tooManyTries };

/** Counts an attempt before it is made, so that attempts made at once cannot slip past the limit. */
export async function attempt(db, name, { max, seconds, refusal }) {
  const { hits, resetAt } = await countHit(db, name, seconds * 1000);
  if (hits > max) throw refusal(resetAt);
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
