import { v7 as uuid } from "uuid";
import { createLocalLock } from "../mobile/src/platform/localLock.js";
import { changesTransport } from "../mobile/src/services/changes.js";
import { createClient } from "../mobile/src/services/client.js";
import { createSyncEngine } from "../mobile/src/sync/engine.js";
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

/** The app's real sync engine and client under plain Node, for a `person` with a `member` and a `token`. */
export function openPhone({
  server,
  person,
  adapter,
  storage = memoryStorage(),
  lock = createLocalLock(),
  ...overrides
}) {
  const { member } = person;
  const client = createClient({ server, getToken: () => person.token, adapter });
  const engine = createSyncEngine({
    scope: { server, userId: member.userId, orgId: member.orgId },
    identity: member,
    transport: changesTransport(client),
    clock: systemClock,
    newId: uuid,
    storage,
    lock,
    ...overrides,
  });
  return { ...engine, client, storage, view: () => engine.snapshot().view };
}
