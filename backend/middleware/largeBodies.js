import { Semaphore, withTimeout } from "async-mutex";
import { LRUCache } from "lru-cache";
import { Refusal } from "#domain/errors.js";

const SMALL_BYTES = 100 * 1024;
const MB = 2 ** 20;
const ROOM = { forBatches: 32 * MB, forPhotos: 24 * MB, perUser: 16 * MB, perRequest: 8 * MB };
// Well under the silence after which a phone gives up.
const WAIT_MS = 4000;
const MAKE_WAY_AFTER_SECONDS = 2;
const MAKE_WAY_EVERY_MS = 250;

/** A packed or chunked body may be of any size. */
const sizeOf = ({ headers }) =>
  headers["transfer-encoding"] || headers["content-encoding"] ? Infinity : Number(headers["content-length"] ?? 0);

// The semaphore counts down through its whole value at every release, so that value must be small.
const sharesOf = (bytes) => Math.ceil(bytes / (MB / 8));

/** Gives `take(res, bytes)`, which waits for room and keeps it until the answer is sent. */
function createRoom(bytes, stallWatch) {
  const shares = withTimeout(new Semaphore(sharesOf(bytes)), WAIT_MS, new Refusal("busy", { retryAfter: 2 }));
  const holders = new Set();

  function dropStalled() {
    for (const res of holders) if (stallWatch.quietSeconds(res) >= MAKE_WAY_AFTER_SECONDS) res.destroy();
  }

  return async function take(res, wanted) {
    const makingWay = setInterval(dropStalled, MAKE_WAY_EVERY_MS);
    const weight = sharesOf(Math.min(ROOM.perRequest, Math.max(1, wanted)));
    const [, release] = await shares.acquire(weight).finally(() => clearInterval(makingWay));
    if (res.closed) return release();
    holders.add(res);
    res.once("close", () => {
      holders.delete(res);
      release();
    });
  };
}

/**
 * Bounds the memory of many large requests at once: each waits until there is room for it, and one that has stalled
 * makes way. A user has a share of their own, which bounds what they can keep from others.
 */
export function createBodyRooms(stallWatch) {
  const ofUser = new LRUCache({ max: 1000, memoMethod: () => createRoom(ROOM.perUser, stallWatch) });
  return {
    ofCaller: (res, bytes) => ofUser.memo(res.locals.caller.userId)(res, bytes),
    forBatch: createRoom(ROOM.forBatches, stallWatch),
    forPhoto: createRoom(ROOM.forPhotos, stallWatch),
  };
}

/** A large batch waits unread. Once parsed, it takes about four times its size. */
export async function roomForBatch(req, res, next) {
  const { bodyRooms } = req.app.locals;
  if (sizeOf(req) > SMALL_BYTES) {
    await bodyRooms.ofCaller(res, 4 * sizeOf(req));
    await bodyRooms.forBatch(res, 4 * sizeOf(req));
  }
  next();
}

/** An upload goes to the disk as it arrives, so a slow one takes only its own sender's room. */
export const roomForUpload = (req, res) => req.app.locals.bodyRooms.ofCaller(res, 2 * sizeOf(req));
