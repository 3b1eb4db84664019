import { newId } from "../platform/ids";
import { ignoreFailure } from "../platform/ignoreFailure";
import { lock } from "../platform/lock";
import { syncChannel } from "../platform/otherTabs";
import { storage } from "../platform/storage";
import { changesTransport } from "../services/changes";
import { createSyncEngine } from "../sync/engine";
import { prefixOf } from "../sync/keys";
import { systemClock } from "../sync/loop";
import { clientFor, membershipOf, nameOf, useSession } from "./session";

const engines = new Map();
syncChannel.listen((prefix) => ignoreFailure(engines.get(prefix)?.refresh()));

const listeners = new Set();

/** Calls `listener(engine)` when an engine has a new `{view, online, error}`, or has closed. */
export function onAnySnapshot(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const announce = (engine) => listeners.forEach((listener) => listener(engine));

export const scopeOf = (orgId, { server, user } = useSession.getState()) => ({ server, userId: user?.id, orgId });

/** The signed-in user's sync engine for an organization. It is opened when first asked for. */
export function engineFor(orgId) {
  const session = useSession.getState();
  const scope = scopeOf(orgId, session);
  const prefix = prefixOf(scope);
  if (!engines.has(prefix)) {
    const engine = createSyncEngine({
      scope,
      identity: { ...membershipOf(session, orgId), displayName: session.user && nameOf(session.user) },
      transport: changesTransport(clientFor(orgId)),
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
