import { once } from "node:events";
import http from "node:http";
import { buffer } from "node:stream/consumers";

const STATUS_OF = { internalError: 500, slowDown: 503 };

/**
 * A stand-in for a bucket, on loopback. The first tries of each request meet `bucket.faults` in order: "internalError",
 * "slowDown" or "hangUp". It checks no signature.
 */
export async function startUnsteadyBucket() {
  const [objects, failedTries] = [new Map(), new Map()];
  const server = http.createServer(async (request, response) => {
    const { method, url } = request;
    const [asked, body] = [`${method} ${url}`, await buffer(request)];
    const tries = failedTries.get(asked) ?? 0;
    const fault = bucket.faults[tries];
    failedTries.set(asked, fault ? tries + 1 : 0);
    if (fault === "hangUp") return response.destroy();
    if (fault) return response.writeHead(STATUS_OF[fault]).end();
    if (method === "PUT") objects.set(url, body);
    if (method === "DELETE") objects.delete(url);
    const isFound = method === "DELETE" || objects.has(url);
    response.writeHead(isFound ? 200 : 404).end(method === "GET" ? objects.get(url) : undefined);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const bucket = {
    env: { S3_URL: `http://127.0.0.1:${server.address().port}/photos`, S3_ACCESS_KEY: "test", S3_SECRET_KEY: "test" },
    faults: [],
    objects,
    close: () => server.close().closeAllConnections(),
  };
  return bucket;
}
