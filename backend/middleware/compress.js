import zlib from "node:zlib";
import compression from "compression";

/** The fastest settings: higher ones save little more on JSON, at several times the cost. */
export const compress = compression({
  level: zlib.constants.Z_BEST_SPEED,
  brotli: { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 1 } },
  chunkSize: 128 * 1024,
});
