import zlib from "node:zlib";
import compression from "compression";

const SMALLEST_BYTES = 1024;

/** The fastest settings: higher ones save little more on JSON, at several times the cost. */
export const compress = compression({
  // A small answer is the same for every caller, so it needs no `Vary` header.
  filter: (req, res) => !(res.getHeader("Content-Length") < SMALLEST_BYTES) && compression.filter(req, res),
  level: zlib.constants.Z_BEST_SPEED,
  brotli: { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 1 } },
  chunkSize: 128 * 1024,
});
