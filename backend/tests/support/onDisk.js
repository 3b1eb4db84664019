import fs from "node:fs";
import http from "node:http";
import os from "node:os";
import path from "node:path";
import zlib from "node:zlib";
import { createLog } from "../../log.js";
import { createApp } from "../../app.js";
import { openForService } from "../../commands/openForService.js";
import { listen } from "../../network/listen.js";
import { createServices } from "../../services/index.js";
import { readSettings } from "../../settings.js";
import { benchstock } from "./installation.js";

const RELEASE = new URL("../../../fixtures/0.1.0/", import.meta.url);

/** Fills a folder with the database and the photos that release 0.1.0 stored. */
export function fillAsFirstRelease(folder) {
  fs.cpSync(new URL("photos", RELEASE), path.join(folder, "photos"), { recursive: true });
  const database = zlib.gunzipSync(fs.readFileSync(new URL("benchstock.sqlite.gz", RELEASE)));
  fs.writeFileSync(path.join(folder, "benchstock.sqlite"), database);
}

/**
 * Gives each test an empty data folder, with `run(...args)` for the command and `open()` for a backend in this process,
 * whose clock a test can move. That backend makes a backup only when `services.backups.check()` is called.
 */
export function dataFolderPerTest() {
  const place = {};
  const opened = new Set();

  async function open() {
    const { settings } = place;
    fs.mkdirSync(settings.dataDir, { recursive: true });
    const logs = [];
    const log = createLog({ write: (line) => logs.push(JSON.parse(line)) });
    const services = await createServices({ db: await openForService(settings), settings, log, print() {} });
    const { port, stop } = await listen(http.createServer(createApp(services)), { host: "127.0.0.1", port: 0 });
    const backend = {
      url: `http://127.0.0.1:${port}`,
      services,
      logs,
      async close() {
        opened.delete(backend);
        await stop();
        await services.close();
      },
    };
    settings.publicUrl = backend.url;
    opened.add(backend);
    return backend;
  }

  beforeEach(() => {
    const root = fs.mkdtempSync(path.join(os.tmpdir(), "benchstock-test-"));
    const env = { DATA_DIR: path.join(root, "data") };
    const settings = readSettings(env);
    Object.assign(place, { root, env, settings, ...settings, open, run: (...args) => benchstock(args, env) });
  });
  afterEach(async () => {
    for (const backend of opened) await backend.close();
    fs.rmSync(place.root, { recursive: true });
  });
  return place;
}
