import pRetry from "p-retry";
import { S3mini } from "s3mini";

const TIMEOUT_MS = 30_000;

// A healthy bucket fails a request now and then, which must not end a restore of thousands of files.
const retrying = (request) => pRetry(request, { retries: 4, minTimeout: 100, maxRetryTime: TIMEOUT_MS });

/** A `fetch` that trusts `ca`. Most servers have no bucket, and start sooner without its library. */
async function fetchTrusting(ca) {
  const { Agent, fetch } = await import("undici");
  const dispatcher = new Agent({ connect: { ca } });
  return (address, init) => fetch(address, { ...init, dispatcher });
}

/** `url` includes the bucket, which must exist. `ca` lists the authorities to trust, if not the usual ones. */
export function createS3Store({ url, accessKey, secretKey, region, ca }) {
  let fetching;
  const bucket = new S3mini({
    endpoint: url,
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    region,
    requestAbortTimeout: TIMEOUT_MS,
    fetch: async (address, init) => (await (fetching ??= fetchTrusting(ca)))(address, init),
  });
  return {
    async put(key, bytes) {
      const response = await retrying(() => bucket.putObject(key, bytes, "image/jpeg"));
      await response.body?.cancel();
    },
    async read(key) {
      const bytes = await retrying(() => bucket.getObjectArrayBuffer(key));
      return bytes && Buffer.from(bytes);
    },
    exists: async (key) => !!(await retrying(() => bucket.objectExists(key))),
    async remove(key) {
      await retrying(() => bucket.deleteObject(key));
    },
    // A bucket stores an object whole or not at all.
    async removeHalfWritten() {},
  };
}
