import https from "node:https";
import { messagesFor } from "./messages.js";

const TLS_HANDSHAKE = 0x16;
const SPEAK_WITHIN_MS = 15_000;

/**
 * An HTTPS server that also reads plain HTTP on its port, so that one address leads a new device to the first-time
 * page. Both kinds of connection share the server's time-outs and its orderly stop.
 */
export function createSecureServer({ key, cert }, app, plainApp) {
  const answer = (req, res) => (req.socket.encrypted ? app : plainApp)(req, res);
  const server = https.createServer({ key, cert, handshakeTimeout: SPEAK_WITHIN_MS, ...messagesFor(app) }, answer);
  const [startTls] = server.listeners("connection");
  const silent = new Set();
  server.off("connection", startTls).on("connection", (socket) => {
    const drop = () => socket.destroy();
    silent.add(socket.on("error", drop).on("close", () => silent.delete(socket)));
    socket.setTimeout(SPEAK_WITHIN_MS, drop).once("data", (bytes) => {
      silent.delete(socket.setTimeout(0, drop));
      socket.pause().unshift(bytes);
      if (bytes[0] === TLS_HANDSHAKE) return startTls.call(server, socket);
      server.emit("secureConnection", socket);
      socket.resume();
    });
  });
  // Browsers open connections ahead of need, and those would hold up a stop.
  return server.on("stopping", () => silent.forEach((socket) => socket.destroy()));
}
