import { catalogQuery } from "@benchstock/domain/catalog.js";
import { AppState } from "react-native";
import { create } from "zustand";
import { t } from "../i18n";
import { onConnectivityHint } from "../platform/connectivity";
import { newId } from "../platform/ids";
import { ignoreFailure } from "../platform/ignoreFailure";
import { lock } from "../platform/lock";
import { storage } from "../platform/storage";
import { fetchCatalogPage, fetchCatalogStatus, searchServerCatalog, startCatalogJob } from "../services/catalog";
import { createDeviceCatalog } from "../sync/catalog/deviceCatalog";
import { downloadCatalog } from "../sync/catalog/download";
import { createLoop, systemClock } from "../sync/loop";
import { describeError } from "../utils/errors";
import { onAnySnapshot } from "./engines";
import { currentClient, stageOf, useSession } from "./session";

const CHECK_EVERY_MS = 60_000;
const NO_ROOM_PAUSE_MS = 24 * 3600 * 1000;

/** `device` is the state of its copy, `status` the server's `{job, records, syncedAt}`, `error` the last failure. */
export const useCatalog = create(() => ({ device: {}, status: null, error: null }));

const catalog = createDeviceCatalog({
  storage,
  lock,
  newId,
  clock: systemClock,
  onState: (device) => useCatalog.setState({ device }),
});

export const isJobActive = (job) => job?.status === "queued" || job?.status === "running";

async function catchUp({ evenWithoutRoom }) {
  const [client, { server }] = [currentClient(), useSession.getState()];
  const { noRoomAt } = await catalog.state();
  const status = await fetchCatalogStatus(client);
  useCatalog.setState({ status, error: null });
  const lacksRoom = !evenWithoutRoom && Math.abs(Date.now() - noRoomAt) < NO_ROOM_PAUSE_MS;
  if (isJobActive(status.job) || lacksRoom) return;
  await downloadCatalog({ catalog, server, clock: systemClock, fetchPage: (page) => fetchCatalogPage(client, page) });
}

const oneAtATime = (work) =>
  lock("catalog/sync", work).catch((error) => {
    useCatalog.setState({ error });
    throw error;
  });

/** Asks how the server's job stands and, once it has ended, downloads what changed. */
export const refreshCatalog = (options = {}) => oneAtATime(() => catchUp(options));

/** An admin's sync. If another admin's is running, this follows that one. */
export async function syncCatalog() {
  await oneAtATime(async () => {
    await startCatalogJob(currentClient()).catch((error) => {
      if (error.code !== "sync_running") throw error;
    });
  });
  await refreshCatalog();
}

/** Up to 20 records from the device's own copy. */
export async function findOnDevice(typed) {
  const query = catalogQuery(typed);
  return query ? catalog.search(useSession.getState().server, query) : [];
}

/** Up to 20 records from the server, if the device lacks part of the catalog. */
export async function findOnServer(typed) {
  const { server, asOf, partial, download } = await catalog.state();
  const isWhole = server === useSession.getState().server && !!asOf && !partial && !download;
  if ((isWhole && Date.parse(asOf) > 0) || !catalogQuery(typed)) return [];
  const asked = searchServerCatalog(currentClient(), typed);
  // A server that last had no catalog may have one by now. While it cannot be asked, its last word stands.
  return isWhole ? asked.catch(() => []) : asked;
}

/** Deletes the device's catalog to make room for unsent work. */
export const surrenderCatalogSpace = catalog.surrender;

/** The inventory's pull needs its room more than the catalog does. */
function yieldToInventory(engine) {
  const { error } = engine.snapshot();
  const isOutOfRoom = error && describeError(error) === t("common.errors.storage");
  const holdsAny = !!useCatalog.getState().device.edition;
  if (holdsAny && isOutOfRoom) ignoreFailure(catalog.surrender());
}

/** Keeps the device's copy current in the background while the app is in front. */
export function startCatalog() {
  const isMember = (session) => stageOf(session) === "member";
  const loop = createLoop(async () => {
    if (isMember(useSession.getState()) && AppState.currentState !== "background") await refreshCatalog();
  }, systemClock);
  useSession.subscribe((session, before) => {
    if (session.server !== before.server) useCatalog.setState({ status: null, error: null });
    if (isMember(session) && !isMember(before)) loop.wake();
  });
  onAnySnapshot(yieldToInventory);
  onConnectivityHint(loop.wake);
  loop.start(CHECK_EVERY_MS);
}
