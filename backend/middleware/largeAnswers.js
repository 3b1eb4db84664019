import { Semaphore, withTimeout } from "async-mutex";
import { LRUCache } from "lru-cache";
import { Refusal } from "#domain/errors.js";
import { compress } from "./compress.js";

const AT_ONCE = 8;
// Well under the silence after which a phone gives up.
const WAIT_MS = 4000;
// An export, or an answer to a phone that has lost its signal, must not keep its user waiting for long.
const LONGEST_TURN_MS = 15_000;

const turnsOfUser = new LRUCache({
  max: 1000,
  memoMethod: () => withTimeout(new Semaphore(AT_ONCE), WAIT_MS, new Refusal("busy", { retryAfter: 2 })),
});

/** Leaves `res.locals.endTurn`, for a request that goes on to wait with nothing in memory. */
async function inTurn(_req, res, next) {
  const [, release] = await turnsOfUser.memo(res.locals.caller.userId).acquire();
  if (res.closed) return release();
  const timer = setTimeout(release, LONGEST_TURN_MS).unref();
  res.locals.endTurn = () => {
    clearTimeout(timer);
    release();
  };
  res.once("close", res.locals.endTurn);
  next();
}

/** For a list. An answer stays in memory until it is sent, so each user is given only a few at once. */
export const largeAnswer = [inTurn, compress];
