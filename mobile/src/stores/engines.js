import { newId } from "../platform/ids";
import { ignoreFailure } from "../platform/ignoreFailure";
import { lock } from "../platform/lock";
import { syncChannel } from "../platform/otherTabs";
import { storage } from "../platform/storage";
import { changesTransport } from "../services/changes";
import { photosTransport } from "../services/photos";
import { createSyncEngine } from "../sync/engine";
import { prefixOf, SHARED } from "../sync/keys";
import { systemClock } from "../sync/loop";
import { clientFor, membershipOf, nameOf, useSession } from "./session";
import { sharedTransport } from "./sharedDevice";

const engines = new Map();
syncChannel.listen((prefix) => ignoreFailure(engines.get(prefix)?.refresh()));

const listeners = new Set();

/** Calls `listener(engine)` when an engine has a new `{view, online, error}`, or has closed. */
export function onAnySnapshot(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const announce = (engine) => listeners.forEach((listener) => listener(engine));

/** Where the things are kept that are one person's alone, on a shared device too. */
export const ownScopeOf = (orgId, { server, user } = useSession.getState()) => ({ server, userId: user?.id, orgId });

/** Where the cache and the queue are kept. */
export const scopeOf = (orgId, session = useSession.getState()) => ({
  ...ownScopeOf(orgId, session),
  ...(session.shared && { userId: SHARED }),
});

export function transportOf({ userId, orgId }) {
  if (userId === SHARED) return sharedTransport;
  const client = clientFor(orgId);
  return { changes: changesTransport(client), photos: photosTransport(client) };
}

const personAtScreen = (session, orgId) =>
  session.user
    ? { ...membershipOf(session, orgId), userId: session.user.id, displayName: nameOf(session.user) }
    : undefined;

// This comes before any screen is drawn again, so that none has the last clerk's view.
useSession.subscribe((session, before) => {
  const { shared, user } = session;
  if (!shared || (shared === before.shared && user === before.user)) return;
  engines.get(prefixOf(scopeOf(shared.orgId, session)))?.actAs(personAtScreen(session, shared.orgId));
});

/** The sync engine for an organization. It is opened when first asked for. */
export function engineFor(orgId) {
  const session = useSession.getState();
  const scope = scopeOf(orgId, session);
  const prefix = prefixOf(scope);
  if (!engines.has(prefix)) {
    const { changes, isAway } = transportOf(scope);
    const engine = createSyncEngine({
      scope,
      identity: personAtScreen(session, orgId),
      transport: changes,
      isAway,
      clock: systemClock,
      onStored: () => syncChannel.announce(prefix),
      storage,
      lock,
      newId,
    });
    // Screens hear in a turn of their own, by when a confirmed form has closed and need not be drawn again.
    engine.subscribe(() => setTimeout(() => engines.get(prefix) === engine && announce(engine)));
    engines.set(prefix, engine);
  }
  return engines.get(prefix);
}

export const currentEngine = () => engineFor(useSession.getState().orgId);

/** Pulls now, for a screen that has changed something outside the queue. */
export const syncNow = () => currentEngine().wake();

export const openEngines = () => [...engines.values()];

export function closeEngine(engine) {
  engines.delete(prefixOf(engine.scope));
  announce(engine);
  return engine.stop();
}
