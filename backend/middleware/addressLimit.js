import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import * as v from "valibot";
import { signInSchema } from "#domain/accounts.js";
import { sharedHitStore, tooManyTries } from "../services/limits.js";
import { recognize } from "../services/signInSources.js";

const WINDOW_MS = 3600 * 1000;
// A whole unit may share one address, and 200 people may sign up in an hour.
const CALLS_PER_WINDOW = 3000;

/** The caller's address, or for IPv6 their /56. */
export const addressOf = (req) => ipKeyGenerator(req.ip ?? "");

export const createAddressLimit = ({ db }) =>
  rateLimit({
    windowMs: WINDOW_MS,
    limit: CALLS_PER_WINDOW,
    store: sharedHitStore(db, "address:", WINDOW_MS),
    validate: false,
    keyGenerator: (req, res) => res.locals.knownSource?.hash ?? addressOf(req),
    handler: (req, _res, next) => next(tooManyTries(req.rateLimit.resetTime.getTime())),
  });

/** Guards the calls that need no session. */
export const limitedByAddress = (req, res, next) => req.app.locals.addressLimit(req, res, next);

/** Guards a sign-in whose body has been read. A source that the account knows has an allowance of its own. */
export async function limitedBySource(req, res, next) {
  const { success, output } = v.safeParse(signInSchema, req.body, { abortEarly: true });
  const { db } = req.app.locals.services;
  if (success) res.locals.knownSource = await recognize(db, output.email, { ...output, address: addressOf(req) });
  return limitedByAddress(req, res, next);
}
