import { create } from "zustand";
import { changesTransport } from "../services/changes";
import { newId } from "../services/ids";
import { lock } from "../services/lock";
import { syncChannel } from "../services/otherTabs";
import { storage } from "../services/storage";
import { createSyncEngine } from "../sync/engine";
import { prefixOf } from "../sync/keys";
import { systemClock } from "../sync/loop";
import { clientFor, membershipOf, nameOf, useSession } from "./session";

const engines = new Map();
syncChannel.listen((prefix) => Promise.allSettled([engines.get(prefix)?.refresh()]));

/** The latest `{view, online, error}` of each open engine, by its storage prefix. */
export const useSnapshots = create(() => ({}));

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
    const announce = () => engines.get(prefix) === engine && useSnapshots.setState({ [prefix]: engine.snapshot() });
    // Screens hear in a turn of their own, by when a confirmed form has closed and need not be drawn again.
    engine.subscribe(() => setTimeout(announce));
    engines.set(prefix, engine);
  }
  return engines.get(prefix);
}

export const openEngines = () => [...engines.values()];

export function closeEngine(engine) {
  const prefix = prefixOf(engine.scope);
  engines.delete(prefix);
  useSnapshots.setState({ [prefix]: undefined });
  return engine.stop();
}
