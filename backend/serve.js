import { once } from "node:events";
import fs from "node:fs/promises";
import path from "node:path";
import pino from "pino";
import { createApp } from "./app.js";
import { openDatabase } from "./database/connection.js";
import { createServices } from "./services/index.js";
import { sweepExpired } from "./services/sessions.js";

const SWEEP_EVERY_MS = 3600 * 1000;

/** Opens the stores and listens. `prepare(services)` runs in between. Resolves to `{url, services, close}`. */
export async function serve(settings, { prepare } = {}) {
  await fs.mkdir(path.join(settings.dataDir, "catalog"), { recursive: true, mode: 0o700 });
  const log = pino();
  const services = await createServices({
    db: await openDatabase(settings.database),
    settings,
    log,
    print: console.log,
  });
  await prepare?.(services);
  const server = createApp(services).listen(settings.port, settings.host);
  await once(server, "listening");
  settings.publicUrl ??= `http://${settings.host}:${server.address().port}`;
  const sweep = () =>
    sweepExpired(services).catch((error) => log.warn({ err: error }, "expired rows were not removed"));
  const sweeper = setInterval(sweep, SWEEP_EVERY_MS);
  console.log(`Benchstock is at ${settings.publicUrl}`);
  return {
    url: settings.publicUrl,
    services,
    async close() {
      clearInterval(sweeper);
      await new Promise((resolve) => server.close(resolve));
      await services.close();
    },
  };
}
