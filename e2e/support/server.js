import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs/promises";
import net from "node:net";
import os from "node:os";
import path from "node:path";
import { ROOT } from "../../scripts/steps/run.js";
import { eventually } from "./waiting.js";

const SHIFT_CLOCK = new URL("shiftClock.js", import.meta.url).href;

async function freePort() {
  const probe = net.createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

/** The real backend as a child process, on a free port and an empty folder. `args` go to its serve command. */
export async function startServer(settings = {}, args = [], entry = "backend/server.js") {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), "benchstock-e2e-"));
  const port = settings.PORT ?? (await freePort());
  let child;

  const server = {
    url: `http://127.0.0.1:${port}`,
    dataDir: path.join(folder, "data"),
    log: "",

    /** Starts it again on the same port and data. `clockShiftMs` sets its clock ahead. */
    async start({ clockShiftMs } = {}) {
      // None of the developer's own settings or .env file may reach it: they could name a real database.
      const { PATH, SystemRoot, WEB_DIR = path.join(ROOT, "mobile/dist") } = process.env;
      const env = { PATH, SystemRoot, WEB_DIR, HOST: "127.0.0.1", PORT: port, DATA_DIR: server.dataDir, ...settings };
      const preload = clockShiftMs ? ["--import", SHIFT_CLOCK] : [];
      child = spawn(process.execPath, [...preload, path.resolve(ROOT, entry), ...args], {
        cwd: folder,
        env: { ...env, CLOCK_SHIFT_MS: clockShiftMs },
      });
      for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (server.log += text));
      await eventually(() => child.exitCode ?? fetch(`${server.url}/api/health`), 60_000);
      if (child.exitCode !== null) throw new Error(`The server did not start:\n${server.log}`);
    },

    async stop(signal = "SIGTERM") {
      if (child.exitCode !== null || child.signalCode) return;
      child.kill(signal);
      await once(child, "exit");
    },

    pid: () => child.pid,
    kill: () => server.stop("SIGKILL"),

    async restart(options) {
      await server.kill();
      await server.start(options);
    },

    async dispose() {
      await server.kill();
      // A backup that was under way outlives a killed server for a moment, and may still be writing.
      await fs.rm(folder, { recursive: true, force: true, maxRetries: 10 });
    },
  };
  await server.start();
  return server;
}
