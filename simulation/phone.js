import { v7 as uuid } from "uuid";
import { createLocalLock } from "../mobile/src/platform/localLock.js";
import { changesTransport } from "../mobile/src/services/changes.js";
import { createClient } from "../mobile/src/services/client.js";
import { photosTransport } from "../mobile/src/services/photos.js";
import { createClerkTransport } from "../mobile/src/sync/clerkTransport.js";
import { createSyncEngine } from "../mobile/src/sync/engine.js";
import { SHARED } from "../mobile/src/sync/keys.js";
import { systemClock } from "../mobile/src/sync/loop.js";

/**
 * A phone's storage, in memory. Like the real ones, it writes several keys one at a time.
 * `beforeWrite(key, value)` may throw, as a crash or a full disk would.
 */
export function memoryStorage(values = new Map(), beforeWrite = () => {}) {
  async function write(key, value) {
    await beforeWrite(key, value);
    if (value === null) values.delete(key);
    else values.set(key, value);
  }
  return {
    values,
    get: async (key) => values.get(key) ?? null,
    getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
    keys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
    set: write,
    async setMany(pairs) {
      for (const [key, value] of pairs) await write(key, value);
    },
    async removeMany(keys) {
      for (const key of keys) await write(key, null);
    },
  };
}

function openEngine({ storage = memoryStorage(), lock = createLocalLock(), ...parts }) {
  const engine = createSyncEngine({ clock: systemClock, newId: uuid, storage, lock, ...parts });
  return { ...engine, storage, view: () => engine.snapshot().view };
}

/** The app's real sync engine and client under plain Node, for a `person` with a `member` and a `token`. */
export function openPhone({ server, person, adapter, ...overrides }) {
  const { member } = person;
  const client = createClient({ server, getToken: () => person.token, adapter });
  const scope = { server, userId: member.userId, orgId: member.orgId };
  const engine = openEngine({ scope, identity: member, transport: changesTransport(client), ...overrides });
  return { ...engine, client, photos: photosTransport(client) };
}

/** The same for a shared device. `clerks` are such persons, and each loses their `token` when the server refuses it. */
export function openTablet({ server, clerks, adapter, ...overrides }) {
  const { changes, photos, isAway } = createClerkTransport({
    clerks: () => clerks.map(({ member, token }) => ({ userId: member.userId, token })),
    clientOf: (token) => createClient({ server, getToken: () => token, adapter }),
    dropToken(token) {
      for (const clerk of clerks) if (clerk.token === token) clerk.token = null;
      engine.actAs(engine.view().actor);
    },
  });
  const scope = { server, userId: SHARED, orgId: clerks[0].member.orgId };
  const engine = openEngine({ scope, transport: changes, isAway, ...overrides });
  return { ...engine, photos };
}
