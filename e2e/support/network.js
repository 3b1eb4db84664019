import { once } from "node:events";
import http from "node:http";
import { pipeline } from "node:stream";
import { setTimeout as sleep } from "node:timers/promises";

// Each connection has this much waiting on a slow link at a time, and the others queue behind it.
const BURST_BYTES = 16 * 1024;

/** One direction of a link that all connections share. Returns a step for a pipeline. */
function sharedLink(bitsPerSecond) {
  let freeAt = 0;
  return async function* (chunks) {
    for await (const chunk of chunks) {
      for (let from = 0; from < chunk.length; from += BURST_BYTES) {
        const burst = chunk.subarray(from, from + BURST_BYTES);
        freeAt = Math.max(freeAt, performance.now()) + (burst.length * 8000) / bitsPerSecond;
        await sleep(freeAt - performance.now());
        yield burst;
      }
    }
  };
}

const cutAfter = (bytes) =>
  async function* (chunks) {
    for await (const chunk of chunks) {
      yield chunk.subarray(0, bytes);
      if ((bytes -= chunk.length) <= 0) throw new Error("The link dropped.");
    }
  };

/**
 * One device's network: a proxy that reaches our server and nothing else. Cutting it also cuts off the service
 * worker, which the browser's own offline switch may leave online.
 */
export async function startNetwork(serverUrl) {
  let offline = false;
  let [uplink, downlink] = [[], []];
  let uploadFaults = [];

  const proxy = http.createServer((request, response) => {
    if (offline || !request.url.startsWith(`${serverUrl}/`)) return response.destroy();
    const isUpload = request.headers["content-type"]?.startsWith("multipart/");
    const fault = isUpload && uploadFaults.shift();
    const cut = fault === "halfway" ? [cutAfter(Math.floor(request.headers["content-length"] / 2))] : [];
    const dropOnError = (error) => error && response.destroy();
    const upstream = http.request(request.url, { method: request.method, headers: request.headers, agent: false });
    upstream.on("response", (answer) => {
      if (fault === "reply") return response.destroy();
      pipeline(answer, ...downlink, response.writeHead(answer.statusCode, answer.headers), dropOnError);
    });
    upstream.on("error", dropOnError);
    response.on("close", () => upstream.destroy());
    pipeline(request, ...cut, ...uplink, upstream, dropOnError);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  return {
    address: `http://127.0.0.1:${proxy.address().port}`,
    isOffline: () => offline,
    setOffline(value) {
      offline = value;
      if (offline) proxy.closeAllConnections();
    },
    /** Limits each direction of the requests that follow. Without a figure, it lifts the limit. */
    setBandwidth(bitsPerSecond) {
      [uplink, downlink] = bitsPerSecond ? [[sharedLink(bitsPerSecond)], [sharedLink(bitsPerSecond)]] : [[], []];
    },
    /** What becomes of the next uploads, in turn: cut "halfway", or taken by the server with the "reply" lost. */
    spoilUploads: (faults) => (uploadFaults = [...faults]),
    uploadsLeftToSpoil: () => uploadFaults.length,
    close() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
}
