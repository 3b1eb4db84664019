import { AppState } from "react-native";
import { onConnectivityHint } from "../platform/connectivity";
import { ignoreFailure } from "../platform/ignoreFailure";
import { storage } from "../platform/storage";
import { closeEngine, engineFor, onAnySnapshot, openEngines, scopeOf } from "../stores/engines";
import {
  canSync,
  isActive,
  keepsCacheOf,
  membershipOf,
  onSignOut,
  refreshStatus,
  updateMembership,
  useSession,
} from "../stores/session";
import { followClerks } from "../stores/sharedDevice";
import { prefixOf, storedScopes } from "../sync/keys";
import { freeCatalogAndPhotos } from "./makeRoom";

const ON_SCREEN_MS = 5000;
const OFF_SCREEN_MS = 60_000;

const isCurrent = (scope) => prefixOf(scope) === prefixOf(scopeOf(scope.orgId));
const storedOrgIds = async () => (await storedScopes(storage)).filter(isCurrent).map(({ orgId }) => orgId);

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
  await ignoreFailure(engine.refresh());
  const session = useSession.getState();
  if (!canSync(session) || !keepsCacheOf(session, orgId) || !openEngines().includes(engine)) return;
  const everyMs = intervalFor(orgId);
  engine.start(everyMs, { live: everyMs === ON_SCREEN_MS });
}

/** Brings the engines into line with the session: the organization on screen first, then the user's others. */
export async function followSession() {
  const { token, orgId, user, shared } = useSession.getState();
  for (const engine of openEngines()) {
    if (!isCurrent(engine.scope)) ignoreFailure(closeEngine(engine));
    else if (!token && !shared) ignoreFailure(engine.stop());
  }
  if (shared) return run(shared.orgId);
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

/** Removes all that can be downloaded again, and starts downloading. Unsent work stays. */
export async function freeEveryCache() {
  await freeCatalogAndPhotos();
  for (const orgId of await storedOrgIds()) await engineFor(orgId).clearCache();
  await followSession();
}

const lastErrors = new WeakMap();
const lastNames = new WeakMap();

/** Passes on what a pull has learnt of the membership and the organization. */
function followSnapshot(engine) {
  if (!openEngines().includes(engine)) return;
  const { orgId } = engine.scope;
  const { view, error } = engine.snapshot();
  if (useSession.getState().shared) return followClerks(view.organization);
  const { version, role, sectionIds } = view.actor;
  const isNewer = version > membershipOf(useSession.getState(), orgId)?.version;
  if (isNewer) ignoreFailure(updateMembership(orgId, { version, role, sectionIds }));
  if (error !== lastErrors.get(engine) && error?.code === "not_a_member") ignoreFailure(refreshStatus());
  lastErrors.set(engine, error);
  // The cache may be older than the session, so a new name is only a reason to ask.
  const names = view.organization && `${view.organization.name}\n${view.organization.unitCode}`;
  if (names && lastNames.get(engine) && names !== lastNames.get(engine)) ignoreFailure(refreshStatus());
  lastNames.set(engine, names);
}

/** Resolves once the organization on screen has been read from the device. Nothing is sent until `followSession`. */
export function startSync() {
  useSession.subscribe((session, before) => {
    const hasChanged = (field) => session[field] !== before[field];
    if (["token", "orgId", "memberships", "user", "shared"].some(hasChanged)) ignoreFailure(followSession());
  });
  onAnySnapshot(followSnapshot);
  AppState.addEventListener("change", () => ignoreFailure(followSession()));
  onConnectivityHint(() => openEngines().forEach((engine) => engine.wake()));
  onSignOut(async () => {
    await Promise.all(openEngines().map(closeEngine));
    for (const orgId of await storedOrgIds()) await dropCache(orgId);
  });
  const { orgId } = useSession.getState();
  return ignoreFailure(canSync(useSession.getState()) && orgId && engineFor(orgId).open());
}
