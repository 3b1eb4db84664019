import { watchServer } from "../platform/connectivity";
import { sessionChannel } from "../platform/otherTabs";
import { startCatalog } from "../stores/catalog";
import { useCooldowns } from "../stores/cooldowns";
import { usePreferences } from "../stores/preferences";
import { useReadDismissals } from "../stores/readDismissals";
import { useSession } from "../stores/session";
import { startSummaries } from "../stores/summaries";
import { startDevice } from "./device";
import { startLocking } from "./sharedDevice";
import { startSync } from "./sync";
import { startCarryingOver } from "./unsentWork";

/** Reads what the device has stored and starts the background work. It waits for no server. */
export async function startApp() {
  await Promise.all([useSession.load(), usePreferences.load(), useCooldowns.load(), useReadDismissals.load()]);
  watchServer(useSession.getState().server);
  sessionChannel.listen(useSession.load);
  useSession.subscribe(({ server }, before) => server !== before.server && watchServer(server));
  startDevice();
  startLocking();
  const firstRows = startSync();
  startCarryingOver();
  startCatalog();
  startSummaries();
  // The first screen is then drawn once, and not first without its rows.
  await firstRows;
}
