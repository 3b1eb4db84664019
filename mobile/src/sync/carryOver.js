import { inChunks } from "@benchstock/domain/chunks.js";
import { createJournalCopy } from "./journal.js";
import { prefixOf, SHARED, storedScopes } from "./keys.js";
import {
  asUnsentAgain,
  cacheFolderOf,
  createRecords,
  isLastResort,
  isUnsent,
  unsentFolderOf,
} from "./photos/records.js";
import { createQueue } from "./queue.js";

// Work is stored under the address and the account that it was made with. Either can change while the person and the
// organization stay the same: the server moves, or a restore loses a new account and its owner signs up again.

const ADDED_AT_ONCE = 500;

const ownerKey = (userId) => `owners/${userId}`;
const isCurrent = (scope, { server, user }) => scope.server === server && scope.userId === user.id;

/** Notes whose work is stored under an account's id, in case that account has to be made again. */
export async function rememberOwner(storage, { id, email }) {
  if ((await storage.get(ownerKey(id))) !== email) await storage.set(ownerKey(id), email);
}

/**
 * Whether work made as `{server, userId, orgId, email}` is the session's user's. Anyone can verify any email address on
 * a server of their own, so that counts only at the same address, or where the work's organization is.
 */
export function isOwnWork(work, { server, user, memberships }) {
  if (work.userId === user.id) return true;
  const isSameInstallation = work.server === server || memberships.some(({ orgId }) => orgId === work.orgId);
  return user.emailVerified && work.email === user.email && isSameInstallation;
}

/** Every scope on this device whose work is the session's user's. */
export async function ownScopes(storage, session) {
  const scopes = await storedScopes(storage);
  const emails = await storage.getMany(scopes.map(({ userId }) => ownerKey(userId)));
  return scopes.filter((scope, at) => isOwnWork({ ...scope, email: emails[at] }, session));
}

/** Runs `work(queue)` under a scope's lock, whether or not its engine is open. */
const withQueue = ({ storage, lock }, scope, work) =>
  lock(`${prefixOf(scope)}storage`, async () => {
    const queue = createQueue(storage, prefixOf(scope));
    await queue.load();
    return work(queue);
  });

const withPhotos = ({ storage, lock, openFolder }, scope, work) =>
  lock(`${prefixOf(scope)}photos`, async () => {
    const records = createRecords(storage, scope);
    await records.load();
    return work(records, unsentFolderOf(scope, openFolder));
  });

/** Queues changes from elsewhere, in their order. One that is already here is left as it is. */
export const addEntries = (device, scope, entries) =>
  withQueue(device, scope, async (queue) => {
    const fresh = entries.filter(({ change }) => !queue.entry(change.clientId)).map(({ seq, ...entry }) => entry);
    for (const some of inChunks(fresh, ADDED_AT_ONCE)) await queue.add(some);
  });

/** Keeps a copy of the journal from elsewhere, and offers it to the server, which may have been restored. */
export const addBundles = ({ storage, lock }, scope, bundles) =>
  lock(`${prefixOf(scope)}storage`, async () => {
    const journal = createJournalCopy(storage, prefixOf(scope));
    await journal.keep(bundles, { here: Date.now() });
    await journal.setState({ owed: "now" });
  });

export const bundlesToCarry = ({ storage }, scope) => createJournalCopy(storage, prefixOf(scope)).all();

/** Queues a photo from elsewhere: the file, then its record. */
export const addPhoto = (device, scope, record, bytes) =>
  withPhotos(device, scope, async (records, folder) => {
    if (records.get(record.id)) return;
    if (bytes) await folder.write(record.id, bytes);
    await records.save([record]);
  });

/** A scope's changes, the answered ones too: a server that has them says so, and one that lost them takes them. */
export const entriesToCarry = (device, scope) => withQueue(device, scope, (queue) => queue.copyForResending());

/** Calls `take(record, bytes)` for each of a scope's photos. One that a restored server may lack goes as unsent. */
export const carryPhotos = (device, scope, take) =>
  withPhotos(device, scope, async (records, folder) => {
    for (const record of records.all()) {
      const kept = isLastResort(record) && (await cacheFolderOf(scope, device.openFolder, "full").read(record.id));
      if (kept) await take(asUnsentAgain(record), kept);
      else await take(record, isUnsent(record) && (await folder.read(record.id)));
    }
  });

/** Each part is stored in its new place before it leaves the old, so a move that is cut short is simply repeated. */
async function move(device, from, { journalTo, placeOf, author }) {
  const { storage, openFolder } = device;
  const entries = await entriesToCarry(device, from);
  const places = new Map([journalTo, ...entries.map(placeOf)].map((to) => [prefixOf(to), to]));
  for (const [prefix, to] of places) {
    await addBundles(device, to, await bundlesToCarry(device, from));
    const going = entries.filter((entry) => prefixOf(placeOf(entry)) === prefix);
    await addEntries(
      device,
      to,
      going.map(({ sentBy, ...entry }) => ({ ...entry, author })),
    );
  }
  await carryPhotos(device, from, async (record, bytes) => {
    await addPhoto(device, placeOf(record), { ...record, author }, bytes);
    await unsentFolderOf(from, openFolder).remove(record.id);
    await cacheFolderOf(from, openFolder, "full").remove(record.id);
  });
  await storage.removeMany(await storage.keys(prefixOf(from)));
}

const moveAll = (device, from, to, author) => move(device, from, { journalTo: to, placeOf: () => to, author });

/** Moves into a shared device's queue what a clerk left here from before it was shared. Resolves to whether there was any. */
export const gatherWork = (device, to, { user, author }) =>
  device.lock("carry-over", async () => {
    const own = await ownScopes(device.storage, { server: to.server, user, memberships: [to] });
    const here = own.filter(({ orgId }) => orgId === to.orgId);
    for (const scope of here) await moveAll(device, scope, to, author);
    return here.length > 0;
  });

/**
 * Once a device is no longer shared, each change and photo goes to its author's own queue, where it waits for them to
 * sign in. The journal's copy goes with the changes, and to the session's user.
 */
export const returnWork = (device, { user }) =>
  device.lock("carry-over", async () => {
    const shared = (await storedScopes(device.storage)).filter(({ userId }) => userId === SHARED);
    for (const scope of shared) {
      const placeOf = ({ author }) => ({ ...scope, userId: author.userId });
      await move(device, scope, { journalTo: { ...scope, userId: user.id }, placeOf });
    }
    return shared.map(({ orgId }) => orgId);
  });

/**
 * Moves the user's work from earlier addresses and accounts to the session's own, for each organization that they are
 * in. Resolves to the ids of those that gained any. `device` is `{storage, lock, openFolder}`.
 */
export const carryOver = (device, session) =>
  device.lock("carry-over", async () => {
    const gained = [];
    for (const scope of await ownScopes(device.storage, session)) {
      if (isCurrent(scope, session)) continue;
      const { orgId } = scope;
      if (session.memberships.some((held) => held.orgId === orgId && held.status === "active")) {
        await moveAll(device, scope, { server: session.server, userId: session.user.id, orgId });
        gained.push(orgId);
      }
    }
    return gained;
  });

/**
 * Someone may enter exported changes by hand, and sending them too would count them twice. So from now on they ask the
 * server for a review, where a person decides.
 */
export const holdAsExported = (device, scope, entries) =>
  withQueue(device, scope, (queue) =>
    queue.amend(
      entries.flatMap(({ change, refusedAs }) =>
        refusedAs ? [] : [[change.clientId, { refusedAs: "exported", failures: 0 }]],
      ),
    ),
  );
