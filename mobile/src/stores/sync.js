import { AppState } from "react-native";
import { onConnectivityHint } from "../services/connectivity";
import { storage } from "../services/storage";
import { prefixOf, storedScopes } from "../sync/keys";
import { closeEngine, engineFor, openEngines, scopeOf, useSnapshots } from "./engines";
import { startPhotos } from "./photos";
import { isActive, membershipOf, onSignOut, refreshStatus, updateMembership, useSession } from "./session";

const ON_SCREEN_MS = 5000;
const OFF_SCREEN_MS = 60_000;

const isCurrent = (scope) => prefixOf(scope) === prefixOf(scopeOf(scope.orgId));
const storedOrgIds = async () => (await storedScopes(storage)).filter(isCurrent).map(({ orgId }) => orgId);

// What fails here is tried again by the engine's own loop, or by the next call, and is shown in the banner.
const inBackground = (work) => Promise.allSettled([work]);

function intervalFor(orgId) {
  if (AppState.currentState === "background") return Infinity;
  return orgId === useSession.getState().orgId ? ON_SCREEN_MS : OFF_SCREEN_MS;
}

async function dropCache(orgId) {
  const engine = engineFor(orgId);
  await engine.clearCache();
  await closeEngine(engine);
}

async function run(orgId) {
  const engine = engineFor(orgId);
  await inBackground(engine.refresh());
  const session = useSession.getState();
  if (session.token && membershipOf(session, orgId) && openEngines().includes(engine)) engine.start(intervalFor(orgId));
}

/** Brings the engines into line with the session: the organization on screen first, then the user's others. */
async function followSession() {
  const { token, orgId, user } = useSession.getState();
  for (const engine of openEngines()) {
    if (!isCurrent(engine.scope)) inBackground(closeEngine(engine));
    else if (!token) inBackground(engine.stop());
  }
  if (!token || !user.emailVerified) return;
  if (orgId) await run(orgId);
  const stored = await storedOrgIds();
  const session = useSession.getState();
  if (session.token !== token) return;
  for (const id of stored) if (!membershipOf(session, id)) await dropCache(id);
  // Someone who oversees many units downloads only those that they have opened.
  const isWorkedIn = (membership) => membership.role !== "viewer" || stored.includes(membership.orgId);
  for (const membership of session.memberships.filter(isActive).filter(isWorkedIn)) {
    if (membership.orgId !== session.orgId && useSession.getState().token === token) await run(membership.orgId);
  }
}

/** Passes on what a pull has learnt of the membership. */
function followSnapshots(snapshots, before) {
  for (const { scope } of openEngines()) {
    const [now, earlier] = [snapshots[prefixOf(scope)], before[prefixOf(scope)]];
    if (!now || !earlier) continue;
    const { version, role, sectionIds } = now.view.actor;
    const isNewer = version > membershipOf(useSession.getState(), scope.orgId)?.version;
    if (isNewer) inBackground(updateMembership(scope.orgId, { version, role, sectionIds }));
    if (now.error !== earlier.error && now.error?.code === "not_a_member") inBackground(refreshStatus());
  }
}

/** Resolves once the organization on screen has been read from the device. */
export function startSync() {
  useSession.subscribe((session, before) => {
    const hasChanged = (field) => session[field] !== before[field];
    if (["token", "orgId", "memberships", "user"].some(hasChanged)) inBackground(followSession());
  });
  useSnapshots.subscribe(followSnapshots);
  AppState.addEventListener("change", () => inBackground(followSession()));
  onConnectivityHint(() => openEngines().forEach((engine) => engine.wake()));
  onSignOut(async () => {
    await Promise.all(openEngines().map(closeEngine));
    for (const orgId of await storedOrgIds()) await dropCache(orgId);
  });
  startPhotos();
  inBackground(followSession());
  const { token, orgId } = useSession.getState();
  return inBackground(token && orgId && engineFor(orgId).refresh({ briefly: true }));
}
