import { once } from "node:events";
import { OperatorError } from "../operatorError.js";

// Longer than a phone's pause between pulls, or a request would race the closing of its connection.
const KEEP_ALIVE_MS = 65_000;
const FINISH_WITHIN_MS = 20_000;
const CHECK_IDLE_EVERY_MS = 50;

const ADVICE = {
  EADDRINUSE: "Another program is using it. Stop that program, or set PORT.",
  EACCES: "This user may not use that port. Set PORT to 1024 or more.",
};
const AIRPLAY_ADVICE = "On a Mac, AirPlay Receiver often holds this port; System Settings can turn it off.";

export function adviceFor(code, port, platform = process.platform) {
  if (code === "EADDRINUSE" && port === 5000 && platform === "darwin") return `${ADVICE[code]} ${AIRPLAY_ADVICE}`;
  return ADVICE[code] ?? "HOST must be an address of this computer.";
}

/** Resolves to `{port, stop}`. `stop` takes no new connection, and lets the requests in flight finish. */
export async function listen(server, { host, port }) {
  server.listen(port, host);
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(server, "listening").catch(({ code }) => {
    throw new OperatorError(`Cannot listen on port ${port} of ${host}. ${adviceFor(code, port)}`);
  });
  return {
    port: server.address().port,
    async stop() {
      server.emit("stopping");
      server.prependListener("request", (_req, res) => res.setHeader("Connection", "close"));
      const idleCheck = setInterval(() => server.closeIdleConnections(), CHECK_IDLE_EVERY_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), FINISH_WITHIN_MS);
      await once(server.close(), "close");
      clearInterval(idleCheck);
      clearTimeout(deadline);
    },
  };
}
