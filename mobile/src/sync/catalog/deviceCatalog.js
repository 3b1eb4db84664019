import { ignoreFailure } from "../../platform/ignoreFailure.js";
import { searchShards } from "./search.js";
import { openShards } from "./shards.js";

const ROOT = "catalog/1/";
const STATE_KEY = `${ROOT}state`;
const SHARD_PREFIX = `${ROOT}shard/`;

/**
 * The device's copy of one server's catalog. Its state, written after the records that it describes, is
 * `{server, edition, partial, asOf, syncedAt, download, noRoomAt, revision}`; `onState` hears of each new one.
 */
export function createDeviceCatalog({ storage, lock, clock, newId, onState }) {
  let state;
  let shards;

  function adopt(next) {
    state = next;
    onState?.(state);
  }

  /** Runs `work` on the latest state, which another tab may have written. */
  const withState = (work) =>
    lock(`${ROOT}storage`, async () => {
      const stored = JSON.parse(await storage.get(STATE_KEY)) ?? {};
      if (!state || stored.revision !== state.revision) {
        shards = null;
        adopt(stored);
      }
      return work();
    });

  const openedShards = async () => (shards ??= await openShards(storage, SHARD_PREFIX));

  async function save(fields) {
    const next = { ...fields, revision: newId() };
    await storage.set(STATE_KEY, JSON.stringify(next));
    adopt(next);
  }

  async function erase() {
    await storage.removeMany([STATE_KEY]);
    shards = null;
    adopt({});
    await storage.removeMany(await storage.keys(SHARD_PREFIX));
  }

  async function giveUpSpace() {
    await erase();
    await ignoreFailure(save({ noRoomAt: clock.now() }));
  }

  return {
    state: () => withState(() => state),

    search: (server, query) =>
      withState(async () => (state.server === server ? searchShards(await openedShards(), query) : [])),

    /** Stores a page and the state that follows it, unless the state is no longer `basis`. Resolves to the new state. */
    store: (basis, records, fields) =>
      withState(async () => {
        if (state.revision !== basis.revision) return null;
        try {
          if (state.edition !== fields.edition || state.server !== fields.server) await erase();
          await (await openedShards()).put(records);
          await save(fields);
          return state;
        } catch (error) {
          // A catalog that does not fit would leave no room for the inventory or the queue.
          await giveUpSpace();
          throw error;
        }
      }),

    /** Deletes the catalog, and ends a download at its next page. */
    surrender: () => withState(giveUpSpace),
  };
}
