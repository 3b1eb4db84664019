import { watchServer } from "../platform/connectivity";
import { loadFonts } from "../platform/fonts";
import { idle } from "../platform/idle";
import { ignoreFailure } from "../platform/ignoreFailure";
import { sessionChannel } from "../platform/otherTabs";
import { startCatalog } from "../stores/catalog";
import { useCooldowns } from "../stores/cooldowns";
import { usePreferences } from "../stores/preferences";
import { useReadDismissals } from "../stores/readDismissals";
import { useSession } from "../stores/session";
import { startSummaries } from "../stores/summaries";
import { fontFiles } from "../styles/fonts";
import { startDevice } from "./device";
import { startPhotos } from "./photos";
import { startLocking } from "./sharedDevice";
import { followSession, startSync } from "./sync";
import { startCarryingOver } from "./unsentWork";

function startBackgroundWork() {
  startDevice();
  ignoreFailure(followSession());
  startCarryingOver();
  startCatalog();
}

async function readDevice() {
  await Promise.all([useSession.load(), usePreferences.load(), useCooldowns.load(), useReadDismissals.load()]);
  watchServer(useSession.getState().server);
  sessionChannel.listen(useSession.load);
  useSession.subscribe(({ server }, before) => server !== before.server && watchServer(server));
  startLocking();
  const firstRows = startSync();
  startPhotos();
  startSummaries();
  // The first screen is then drawn once, and not first without its rows.
  await firstRows;
}

/** Resolves when the first screen can be drawn. It waits for no server, and syncing starts after that screen. */
export async function startApp() {
  await Promise.all([readDevice(), ignoreFailure(loadFonts(fontFiles))]);
  idle().then(startBackgroundWork);
}
