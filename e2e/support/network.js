import { once } from "node:events";
import http from "node:http";

/**
 * One device's network: a proxy that reaches our server and nothing else. Cutting it also cuts off the service
 * worker, which the browser's own offline switch may leave online.
 */
export async function startNetwork(serverUrl) {
  let offline = false;
  const proxy = http.createServer((request, response) => {
    if (offline || !request.url.startsWith(`${serverUrl}/`)) return response.destroy();
    const upstream = http.request(request.url, { method: request.method, headers: request.headers, agent: false });
    upstream.on("response", (answer) => {
      answer.on("error", () => response.destroy());
      answer.pipe(response.writeHead(answer.statusCode, answer.headers));
    });
    upstream.on("error", () => response.destroy());
    response.on("close", () => upstream.destroy());
    request.pipe(upstream);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  return {
    address: `http://127.0.0.1:${proxy.address().port}`,
    isOffline: () => offline,
    setOffline(value) {
      offline = value;
      if (offline) proxy.closeAllConnections();
    },
    close() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
}
