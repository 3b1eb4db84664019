import { ignoreFailure } from "../platform/ignoreFailure";
import { lock } from "../platform/lock";
import { syncChannel } from "../platform/otherTabs";
import { openFolder } from "../platform/photoFolder";
import { storage } from "../platform/storage";
import { openEngines, scopeOf } from "../stores/engines";
import { useSession } from "../stores/session";
import { noteUnsentChanged } from "../stores/unsentWork";
import { asAuthor } from "../sync/authors";
import { carryOver, gatherWork, holdAsExported, ownScopes, rememberOwner, returnWork } from "../sync/carryOver";
import { prefixOf } from "../sync/keys";
import { unsentOnDevice } from "../sync/waiting";
import { packWork, unpackWork } from "../sync/workFile";
import { withRoomMade } from "./makeRoom";
import { photoQueueOf } from "./photoQueues";

const device = { storage, lock, openFolder };

/** The queues on this device that hold unsent work, whoever's it is, as `{scope, entries, photos}`. */
export const readUnsent = () => unsentOnDevice(storage);

/** Those of them that are the session's user's, also from an earlier address or account. */
export async function readOwnUnsent(session = useSession.getState()) {
  const own = session.user ? (await ownScopes(storage, session)).map(prefixOf) : [];
  return (await readUnsent()).filter(({ scope }) => own.includes(prefixOf(scope)));
}

/** Has every tab's engine and screens take in what was written to these scopes behind their backs. */
async function showChanged(scopes) {
  const prefixes = scopes.map(prefixOf);
  for (const prefix of prefixes) for (const news of [prefix, `${prefix}photos`]) syncChannel.announce(news);
  for (const engine of openEngines().filter(({ scope }) => prefixes.includes(prefixOf(scope)))) {
    await engine.refresh();
    await photoQueueOf(engine).refresh();
    engine.wake();
  }
  noteUnsentChanged();
}

async function followClerks(session) {
  const scope = scopeOf(session.shared.orgId, session);
  for (const { user, membership } of session.shared.clerks) {
    await ignoreFailure(rememberOwner(storage, user));
    const hadAny = await withRoomMade(() => gatherWork(device, scope, { user, author: asAuthor(membership) }));
    if (hadAny) await showChanged([scope]);
  }
}

async function followOwner() {
  const session = useSession.getState();
  if (session.shared) return followClerks(session);
  if (!session.user) return;
  await ignoreFailure(rememberOwner(storage, session.user));
  if (!session.token) return;
  const orgIds = await withRoomMade(async () => [
    ...(await returnWork(device, session)),
    ...(await carryOver(device, session)),
  ]);
  await showChanged(orgIds.map((orgId) => scopeOf(orgId, session)));
}

/** Keeps unsent work with its author through a change of the server's address, of their account, or of who uses the device. */
export function startCarryingOver() {
  useSession.subscribe((session, before) => {
    const signsOf = ({ shared, token, user, memberships }) =>
      shared ? [shared.clerks.map((clerk) => clerk.token).join()] : [token, user, memberships];
    if (signsOf(session).some((sign, at) => sign !== signsOf(before)[at])) ignoreFailure(followOwner());
  });
  ignoreFailure(followOwner());
}

/** Keeps the changes of some `{scope, entries}` from being applied until a person has decided. */
export async function holdExported(queues) {
  for (const { scope, entries } of queues) await withRoomMade(() => holdAsExported(device, scope, entries));
  await showChanged(queues.map(({ scope }) => scope));
}

export const packOwnWork = () => packWork(device, useSession.getState());

/** Resolves to `{count}`, or to `{problem}`. */
export async function unpackOwnWork(text) {
  const session = useSession.getState();
  const { orgIds = [], ...result } = await withRoomMade(() => unpackWork(device, session, text));
  await showChanged(orgIds.map((orgId) => scopeOf(orgId, session)));
  return result;
}
