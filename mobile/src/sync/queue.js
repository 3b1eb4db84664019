import { upgradeEntry } from "./upgrade.js";

export const isAccepted = ({ outcome }) => outcome?.status < 300;
export const isUnanswered = ({ outcome }) => !outcome;
/** A refusal that the server opened no review for exists only on this device, so it stays until a person clears it. */
export const isRefusedHereOnly = (entry) => !!entry.outcome && !isAccepted(entry) && !entry.outcome.reviewId;

// What was refused stays refused: someone may since have replaced it, and both would count. The server's answer
// outranks a withdrawal that came too late.
const forResending = ({ outcome, ...entry }) => ({
  ...entry,
  refusedAs: outcome ? outcome.code : entry.refusedAs,
});

/**
 * The changes that a person confirmed, in order, each under its own key. The caller holds the storage lock.
 *
 * An entry is `{seq, change, subjects, lastSync?, isServerTime?, outcome?, failures?, refusedAs?}`; `subjects` names
 * what the change is about, for when the cache is gone. On a shared device it also has its `author`, and `sentBy` once a
 * lead has sent it to review for them.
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

  const parseMeta = (text) => JSON.parse(text) ?? { epoch: null, retiredSeq: 0 };

  async function writeMeta(fields) {
    await storage.set(metaKey, JSON.stringify({ ...meta, ...fields }));
    meta = { ...meta, ...fields };
  }

  /** The keys of the entries that stand, and those left by an `add` that was cut short, which count for nothing. */
  async function readKeys() {
    const [keys, [listed, metaText]] = await Promise.all([
      storage.keys(entryPrefix),
      storage.getMany([unfinishedKey, metaKey]),
    ]);
    meta = parseMeta(metaText);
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

  /** Takes out the entries that the cache and the journal's copy now hold. */
  async function retire(done) {
    await writeMeta({ retiredSeq: Math.max(meta.retiredSeq, done.at(-1).seq) });
    await remove(done);
  }

  /** Every entry as it is sent to a server that may have lost it, with those that release 0.2.0 kept once answered. */
  async function copyForResending() {
    const texts = await storage.getMany(await storage.keys(answeredPrefix));
    const answered = texts.flatMap((text) => Object.values(JSON.parse(text).entries)).map(upgradeEntry);
    return [...answered.filter((entry) => !stored.has(keyOf(entry))), ...entries]
      .map((entry) => (isRefusedHereOnly(entry) ? entry : forResending(entry)))
      .sort((a, b) => a.seq - b.seq);
  }

  const dropAnswered = async () => storage.removeMany(await storage.keys(answeredPrefix));

  /** After a restore, the server may have forgotten any answer that it gave. The epoch is written last. */
  async function resendAll(epoch) {
    await save(await copyForResending());
    await dropAnswered();
    await writeMeta({ epoch, commit: null, upload: null });
  }

  /** Takes `[clientId, fields]` pairs, and leaves alone any entry that has its answer. */
  const amend = (amendments) =>
    save(
      amendments.flatMap(([clientId, fields]) => {
        const entry = stored.get(entryPrefix + clientId)?.entry;
        return entry && isUnanswered(entry) ? [{ ...entry, ...fields }] : [];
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
    dropAnswered,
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
    async noteUpload(upload) {
      meta = parseMeta(await storage.get(metaKey));
      await writeMeta({ upload });
    },
  };
}
