import { rateLimit } from "express-rate-limit";
import { Refusal } from "#domain/errors.js";
import { sharedHitStore } from "../services/limits.js";

const WINDOW_MS = 3600 * 1000;
// A whole unit may share one address, and 200 people may sign up in an hour.
const CALLS_PER_WINDOW = 3000;

export const createAddressLimit = ({ db }) =>
  rateLimit({
    windowMs: WINDOW_MS,
    limit: CALLS_PER_WINDOW,
    store: sharedHitStore(db, "address:", WINDOW_MS),
    validate: false,
    handler: (_req, _res, next) => next(new Refusal("too_many_tries")),
  });

/** Guards the calls that need no session. */
export const limitedByAddress = (req, res, next) => req.app.locals.addressLimit(req, res, next);
