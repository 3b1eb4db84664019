// A server and a browser take seconds to start, so the files that one worker runs share theirs.
import fs from "node:fs";
import path from "node:path";
import { launchBrowser } from "./device.js";
import { startServer } from "./server.js";

let browser, server;

function removeAtExit(started) {
  process.once("exit", () => {
    process.kill(started.pid(), "SIGKILL");
    fs.rmSync(path.dirname(started.dataDir), { recursive: true, force: true, maxRetries: 10 });
  });
  return started;
}

/** Playwright ends it when this process ends. */
export const sharedBrowser = () => (browser ??= launchBrowser());

export const sharedServer = () => (server ??= startServer().then(removeAtExit));
