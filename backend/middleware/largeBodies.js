import { Semaphore, withTimeout } from "async-mutex";
import { LRUCache } from "lru-cache";
import { Refusal } from "#domain/errors.js";
import { callerOf } from "../services/sessions.js";

const SMALL_BYTES = 100 * 1024;
const MB = 2 ** 20;
const ROOM = { inAll: 48 * MB, perUser: 16 * MB, perRequest: 8 * MB };
// Well under the silence after which a phone gives up.
const WAIT_MS = 3000;

/** A packed or chunked body may be of any size. */
const sizeOf = ({ headers }) =>
  headers["transfer-encoding"] || headers["content-encoding"] ? Infinity : Number(headers["content-length"] ?? 0);

/** Roughly the memory that a body takes once it is read. */
const roomFor = (req) => Math.min(ROOM.perRequest, sizeOf(req) * (req.is("multipart") ? 2 : 4));

// The semaphore counts down through its whole value at every release, so that value must be small.
const sharesOf = (bytes) => Math.ceil(bytes / (MB / 8));

const createRoom = (bytes) =>
  withTimeout(new Semaphore(sharesOf(bytes)), WAIT_MS, new Refusal("busy", { retryAfter: 2 }));

/** Bounds the memory of many large requests at once: each waits, unread, until there is room for it. */
export function largeBodiesInTurn(services) {
  const shared = createRoom(ROOM.inAll);
  const ofUser = new LRUCache({ max: 1000, memoMethod: () => createRoom(ROOM.perUser) });

  async function waitForRoom(req, res) {
    const token = req.headers.authorization?.replace(/^bearer /i, "");
    const caller = await callerOf(services, token).catch((error) => {
      if (error.code !== "signed_out") throw error;
    });
    // No route reads a stranger's large body, so a stranger is given no room to hold.
    for (const room of caller ? [ofUser.memo(caller.userId), shared] : []) {
      const [, release] = await room.acquire(sharesOf(roomFor(req)));
      if (res.closed) release();
      else res.once("close", release);
    }
  }

  return (req, res, next) => (sizeOf(req) <= SMALL_BYTES ? next() : waitForRoom(req, res).then(next, next));
}
