import { upgradeEntry } from "./upgrade.js";

const KEEP_ANSWERED_MS = 30 * 24 * 3600 * 1000;
const ANSWERED_PER_KEY = 50;

export const isAccepted = ({ outcome }) => outcome?.status < 300;
export const isUnanswered = ({ outcome }) => !outcome;
/** The server holds it after a restore, and tries it again by itself. */
export const isWaiting = ({ outcome }) => !!outcome?.waits;
/** A refusal that the server opened no review for exists only on this device, so it stays until a person clears it. */
export const isRefusedHereOnly = (entry) => !!entry.outcome && !isAccepted(entry) && !entry.outcome.reviewId;

// What was refused stays refused: someone may since have replaced it, and both would count. The server's answer
// outranks a withdrawal that came too late.
const forResending = ({ outcome, ...entry }) => ({
  ...entry,
  refusedAs: outcome ? (outcome.waits ? undefined : outcome.code) : entry.refusedAs,
  place: outcome?.place ?? entry.place,
  resent: true,
});

/**
 * The changes that a person confirmed, in order, each under its own key. The caller holds the storage lock.
 *
 * An entry is `{seq, change, subjects, lastSync?, isServerTime?, outcome?, failures?, refusedAs?, resent?, place?}`; `subjects` names what the change is
 * about, for when the cache is gone.
 */
export function createQueue(storage, prefix) {
  const entryPrefix = `${prefix}queue/`;
  const answeredPrefix = `${prefix}answered/`;
  const metaKey = `${prefix}meta`;
  const unfinishedKey = `${prefix}unfinished`;
  const keyOf = (entry) => entryPrefix + entry.change.clientId;

  let stored = new Map();
  let entries = [];
  let meta;

  const sortEntries = () => {
    entries = [...stored.values()].map(({ entry }) => entry).sort((a, b) => a.seq - b.seq);
  };

  async function readMeta() {
    meta = JSON.parse(await storage.get(metaKey)) ?? { epoch: null, retiredSeq: 0 };
  }

  async function writeMeta(fields) {
    await storage.set(metaKey, JSON.stringify({ ...meta, ...fields }));
    meta = { ...meta, ...fields };
  }

  /** The keys of the entries that stand, and those left by an `add` that was cut short, which count for nothing. */
  async function readKeys() {
    const [keys, listed] = await Promise.all([storage.keys(entryPrefix), storage.get(unfinishedKey), readMeta()]);
    const unfinished = new Set(JSON.parse(listed));
    return { keys: keys.filter((key) => !unfinished.has(key)), unfinished: [...unfinished] };
  }

  /** Reads what is stored, which another tab may have changed. Resolves to whether anything differs. */
  async function load({ onlyIfKeysDiffer = false } = {}) {
    const { keys } = await readKeys();
    const hasSameKeys = keys.length === stored.size && keys.every((key) => stored.has(key));
    if (hasSameKeys && onlyIfKeysDiffer) return false;
    const texts = await storage.getMany(keys);
    if (hasSameKeys && keys.every((key, at) => stored.get(key)?.text === texts[at])) return false;
    stored = new Map(keys.map((key, at) => [key, { text: texts[at], entry: upgradeEntry(JSON.parse(texts[at])) }]));
    sortEntries();
    return true;
  }

  /** No platform writes several keys as one. They are listed as unfinished first, and stand once that list is gone. */
  async function setAllOrNone(pairs) {
    if (pairs.length === 1) return storage.setMany(pairs);
    await storage.set(unfinishedKey, JSON.stringify(pairs.map(([key]) => key)));
    await storage.setMany(pairs);
    await storage.removeMany([unfinishedKey]);
  }

  async function save(changed, setMany = storage.setMany) {
    if (!changed.length) return;
    const texts = changed.map((entry) => JSON.stringify(entry));
    await setMany(changed.map((entry, at) => [keyOf(entry), texts[at]]));
    changed.forEach((entry, at) => stored.set(keyOf(entry), { text: texts[at], entry }));
    sortEntries();
  }

  async function remove(gone) {
    await storage.removeMany(gone.map(keyOf));
    for (const entry of gone) stored.delete(keyOf(entry));
    sortEntries();
  }

  /** Stores new entries, all or none. One that another tab has stored is left as it is. */
  async function add(added) {
    const { keys, unfinished } = await readKeys();
    if (unfinished.length) {
      await storage.removeMany(unfinished);
      await storage.removeMany([unfinishedKey]);
    }
    const keysFromOtherTabs = keys.filter((key) => !stored.has(key));
    const fromOtherTabs = keysFromOtherTabs.length ? await storage.getMany(keysFromOtherTabs) : [];
    const lastSeq = fromOtherTabs.reduce(
      (last, text) => Math.max(last, JSON.parse(text).seq),
      entries.at(-1)?.seq ?? 0,
    );
    const firstSeq = Math.max(lastSeq, meta.retiredSeq) + 1;
    const fresh = added.filter((fields) => !keysFromOtherTabs.includes(keyOf(fields)));
    await save(
      fresh.map((fields, at) => ({ seq: firstSeq + at, ...fields })),
      setAllOrNone,
    );
  }

  const readAnswered = async (key) => JSON.parse(await storage.get(key)) ?? { entries: {} };

  /** Either clock may be wrong, so both must say that the time is up. */
  async function dropExpired(now) {
    for (const key of (await storage.keys(answeredPrefix)).sort()) {
      const { retiredAt, retiredOnServerAt = retiredAt } = await readAnswered(key);
      if (Math.min(Math.abs(now.here - retiredAt), now.onServer - retiredOnServerAt) < KEEP_ANSWERED_MS) return;
      await storage.removeMany([key]);
    }
  }

  /** Moves entries that the cache now reflects out of the queue. They are kept in case the server is restored. */
  async function retire(done, now) {
    const answeredKeyOf = ({ seq }) => answeredPrefix + String(Math.floor(seq / ANSWERED_PER_KEY)).padStart(9, "0");
    const records = new Map();
    for (const entry of done) {
      const key = answeredKeyOf(entry);
      if (!records.has(key))
        records.set(key, { ...(await readAnswered(key)), retiredAt: now.here, retiredOnServerAt: now.onServer });
      records.get(key).entries[entry.change.clientId] = entry;
    }
    await storage.setMany([...records].map(([key, record]) => [key, JSON.stringify(record)]));
    await writeMeta({ retiredSeq: Math.max(meta.retiredSeq, done.at(-1).seq) });
    await remove(done);
    await dropExpired(now);
  }

  const answeredForResending = async (key) =>
    Object.values((await readAnswered(key)).entries)
      .map(upgradeEntry)
      .map(forResending);

  /** After a restore, the server may have forgotten any answer that it gave. The epoch is written last. */
  async function resendAll(epoch) {
    await save(entries.filter((entry) => !isRefusedHereOnly(entry)).map(forResending));
    for (const key of await storage.keys(answeredPrefix)) {
      await save(await answeredForResending(key));
      await storage.removeMany([key]);
    }
    await writeMeta({ epoch, commit: null, upload: null });
  }

  /** Every entry, the answered ones too, to be queued at an address where the server may have been restored. */
  async function copyForResending() {
    const copies = entries.map((entry) => (isRefusedHereOnly(entry) ? entry : forResending(entry)));
    for (const key of await storage.keys(answeredPrefix)) {
      copies.push(...(await answeredForResending(key)).filter((entry) => !stored.has(keyOf(entry))));
    }
    return copies.sort((a, b) => a.seq - b.seq);
  }

  /** Takes `[clientId, fields]` pairs, and leaves alone any entry that has its last answer. */
  const amend = (amendments) =>
    save(
      amendments.flatMap(([clientId, fields]) => {
        const entry = stored.get(entryPrefix + clientId)?.entry;
        return entry && (isUnanswered(entry) || isWaiting(entry)) ? [{ ...entry, ...fields }] : [];
      }),
    );

  /** Stores the outcomes that a push or a pull brought. */
  async function takeAnswer({ epoch, commit = meta.commit, outcomes }) {
    if (!meta.epoch || commit !== meta.commit) await writeMeta({ epoch, commit });
    await amend(outcomes.map(({ clientId, ...outcome }) => [clientId, { outcome }]));
  }

  return {
    load,
    add,
    remove,
    retire,
    resendAll,
    copyForResending,
    entries: () => entries,
    entry: (clientId) => stored.get(entryPrefix + clientId)?.entry,
    amend,
    takeAnswer,
    /** The life of the server's database that the answers came from. */
    epoch: () => meta.epoch,
    /** A cursor at or after every answer and every stored row. A server that does not know it may have lost some of them. */
    commit: () => meta.commit ?? undefined,
    /** The same for the last photo that the server took. */
    upload: () => meta.upload ?? undefined,
    noteUpload: (upload) => readMeta().then(() => writeMeta({ upload })),
  };
}
