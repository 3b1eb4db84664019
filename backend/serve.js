import path from "node:path";
import { createApp } from "./app.js";
import { openForService } from "./commands/openForService.js";
import { startCheckpoints } from "./database/engines/checkpoints.js";
import { shareFolder } from "./database/engines/folderLock.js";
import { makeFolder } from "./disk.js";
import { ignoreFailure } from "./ignoreFailure.js";
import { createLog, serverOutput } from "./log.js";
import { openToDevices } from "./network/index.js";
import { createServices } from "./services/index.js";
import { startIndexing } from "./services/ledgerIndexing.js";
import { startSweeping } from "./services/sweeping.js";

/** Opens the stores and listens. `prepare(services)` runs in between. Resolves to `{url, services, close}`. */
export async function serve(settings, { prepare } = {}) {
  const releaseFolder = await shareFolder(settings.dataDir);
  const db = await openForService(settings);
  await makeFolder(path.join(settings.dataDir, "catalog"));
  const output = serverOutput();
  const log = createLog(output);
  const services = await createServices({ db, settings, log, print: (line) => output.write(`${line}\n`) });
  // Stock can be issued without the backups' disk.
  await ignoreFailure(services.copier.recover(), log, "the journal in BACKUP_DIR could not be read");
  await prepare?.(services);
  const stop = await openToDevices(createApp(services), services);
  const { sqlitePath } = settings.database;
  const stopCheckpoints = sqlitePath && (await startCheckpoints(db, sqlitePath, log));
  const stopSweeping = startSweeping(services);
  const stopIndexing = startIndexing(services);
  services.backups.start();
  services.copier.start();
  // Stock can be issued without photos, so a bucket that is down does not stop the start.
  ignoreFailure(services.photoStore.exists("probe"), log, "photos cannot be stored; check S3_URL and its keys");
  return {
    url: settings.publicUrl,
    services,
    async close() {
      stopSweeping();
      await Promise.all([stop(), stopIndexing(), services.news.stop()]);
      await stopCheckpoints?.();
      await services.close();
      releaseFolder();
    },
  };
}
