import { serve } from "../serve.js";

/** Serves until a stop signal, then finishes what is in flight. */
export default async function serveUntilStopped(settings, { prepare }) {
  // A log that cannot be written, as on a full disk, must not end the service.
  process.stdout.on("error", () => {});
  const { services, close } = await serve(settings, { prepare });
  let stopping;
  async function stop(signal) {
    services.log.info({ signal }, "stopping");
    await close();
  }
  // Under npm, Ctrl+C arrives twice.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => (stopping ??= stop(signal)));
  services.log.info({ url: services.settings.publicUrl }, "started");
}
