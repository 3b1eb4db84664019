import { S3mini } from "s3mini";

const TIMEOUT_MS = 30_000;

/** `url` includes the bucket, which must exist. */
export function createS3Store({ url, accessKey, secretKey, region }) {
  const bucket = new S3mini({
    endpoint: url,
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    region,
    requestAbortTimeout: TIMEOUT_MS,
  });
  return {
    async put(key, bytes) {
      const response = await bucket.putObject(key, bytes, "image/jpeg");
      await response.body?.cancel();
    },
    async read(key) {
      const bytes = await bucket.getObjectArrayBuffer(key);
      return bytes && Buffer.from(bytes);
    },
    exists: async (key) => !!(await bucket.objectExists(key)),
    async remove(key) {
      await bucket.deleteObject(key);
    },
  };
}
