const LOOK_EVERY_MS = 1000;
// Slower than any link that could carry a photo within a request's five minutes.
const LEAST_BYTES_PER_LOOK = 128;
const LOOKS_BEFORE_DROP = 15;

const bytesMoved = ({ bytesRead, bytesWritten }) => bytesRead + bytesWritten;

/** Ends the requests whose sender has gone quiet, which would otherwise keep what they hold for five minutes. */
export function createStallWatch() {
  const watched = new Map();
  let timer;

  function look() {
    for (const [res, watch] of watched) {
      // A body that waits for room is not being read, which is no fault of its sender's.
      const waitsForCaller = (res.req.readableFlowing && !res.req.complete) || res.writableEnded;
      const bytes = bytesMoved(watch.socket);
      watch.quietLooks = waitsForCaller && bytes - watch.bytes < LEAST_BYTES_PER_LOOK ? watch.quietLooks + 1 : 0;
      watch.bytes = bytes;
      if (watch.quietLooks >= LOOKS_BEFORE_DROP) res.destroy();
    }
    if (watched.size) return;
    clearInterval(timer);
    timer = null;
  }

  return {
    middleware(req, res, next) {
      if (req.method !== "GET") {
        watched.set(res, { socket: req.socket, bytes: bytesMoved(req.socket), quietLooks: 0 });
        res.once("close", () => watched.delete(res));
        timer ??= setInterval(look, LOOK_EVERY_MS).unref();
      }
      next();
    },
    /** For about how many seconds a request has been waiting for its caller. */
    quietSeconds: (res) => watched.get(res)?.quietLooks ?? 0,
  };
}
