import { watchServer } from "../services/connectivity";
import { keepAppForOffline } from "../services/offlineShell";
import { sessionChannel } from "../services/otherTabs";
import { startCatalog } from "./catalog";
import { useCooldowns } from "./cooldowns";
import { usePreferences } from "./preferences";
import { useSession } from "./session";
import { startSummaries } from "./summaries";
import { startSync } from "./sync";

/** Reads what the device has stored and starts the background work. It waits for no server. */
export async function startApp() {
  await Promise.all([useSession.load(), usePreferences.load(), useCooldowns.load()]);
  watchServer(useSession.getState().server);
  sessionChannel.listen(useSession.load);
  useSession.subscribe(({ server }, before) => server !== before.server && watchServer(server));
  keepAppForOffline();
  const firstRows = startSync();
  startCatalog();
  startSummaries();
  // The first screen is then drawn once, and not first without its rows.
  await firstRows;
}
