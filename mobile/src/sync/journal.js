/** For how long a device is the second copy of what the server has. */
export const KEEP_MS = 30 * 24 * 3600 * 1000;
const CHARACTERS_PER_KEY = 32_000;
const MOST_KEYS_OF_OTHERS = 100;

/**
 * The device's copy of the server's journal, which it can neither read nor alter. The caller holds the storage lock.
 *
 * A bundle is `{madeAt, sealed, isOwn, era}`. The state has the version that they `reach`, the latest key of each group,
 * and `owed`: "now" if the server may have lost history, or "held" while it holds entries back and could lose them again.
 */
export function createJournalCopy(storage, prefix) {
  const stateKey = `${prefix}journal`;
  const keyOf = (group, number) => `${stateKey}/${group}/${String(number).padStart(9, "0")}`;
  const read = async (key) => JSON.parse(await storage.get(key));
  const state = async () => (await read(stateKey)) ?? { era: 0, reach: 0, own: 0, others: 0 };
  const setState = async (fields) => storage.set(stateKey, JSON.stringify({ ...(await state()), ...fields }));

  /** Either clock may be wrong, so both must say that the time is up. */
  async function dropOld(group, now) {
    const keys = await storage.keys(`${stateKey}/${group}/`);
    for (const [at, key] of keys.sort().entries()) {
      const { keptAt, bundles } = await read(key);
      const age = Math.min(Math.abs(now.here - keptAt), now.onServer - bundles.at(-1).madeAt);
      if (!(age > KEEP_MS) && (group === "own" || keys.length - at <= MOST_KEYS_OF_OTHERS)) return;
      await storage.removeMany([key]);
    }
  }

  async function append(group, added, now) {
    for (const bundle of added) {
      const { [group]: last, era } = await state();
      const text = await storage.get(keyOf(group, last));
      const hasRoom = !text || text.length + bundle.sealed.length < CHARACTERS_PER_KEY;
      const bundles = [...(hasRoom && text ? JSON.parse(text).bundles : []), { era, ...bundle }];
      if (!hasRoom) await setState({ [group]: last + 1 });
      await storage.set(keyOf(group, hasRoom ? last : last + 1), JSON.stringify({ keptAt: now.here, bundles }));
      if (!hasRoom) await dropOld(group, now);
    }
  }

  return {
    state,
    setState,

    /** The server may have lost history. What it makes of that is another history, which is kept from its start. */
    beginEra: async () => setState({ owed: "now", reach: 0, era: (await state()).era + 1 }),

    /** `now` is `{here, onServer}`. If the device is short of room, other people's bundles give way. */
    async keep(bundles, now) {
      const [own, others] = [true, false].map((wanted) => bundles.filter(({ isOwn }) => isOwn === wanted));
      const makeRoom = () => dropOthersBundles(storage);
      await append("own", own, now).catch(() => makeRoom().then(() => append("own", own, now)));
      await append("others", others, now).catch(makeRoom);
    },

    /** The latest history comes first, since it has made up for the others. */
    async all() {
      const texts = await storage.getMany(await storage.keys(`${stateKey}/`));
      const bundles = texts.flatMap((text) => JSON.parse(text)?.bundles ?? []);
      return bundles.sort((one, other) => other.era - one.era || one.madeAt - other.madeAt);
    },
  };
}

/** Frees the room of every bundle on this device that holds none of its own changes. */
export const dropOthersBundles = async (storage) =>
  storage.removeMany((await storage.keys("sync/")).filter((key) => key.includes("/journal/others/")));
