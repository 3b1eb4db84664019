import { CATALOG_PAGE } from "@benchstock/domain/catalog.js";
import { inChunks } from "@benchstock/domain/chunks.js";
import { decodeShard, encodeShard, entriesOf, entryOf, lastNiinOf, shardOf } from "./shard.js";

const FIRST_NIIN = "000000000";
const SPLIT_PAST = CATALOG_PAGE * 1.5;
const SHARDS_PER_READ = 25;

function inPieces(entries) {
  if (entries.length <= SPLIT_PAST) return [entries];
  return [entries.slice(0, CATALOG_PAGE), ...inPieces(entries.slice(CATALOG_PAGE))];
}

/** The stored shards, read when first needed. Each is named by its lowest possible NIIN, and runs to the next's. */
export async function openShards(storage, prefix) {
  let starts = (await storage.keys(prefix)).map((key) => key.slice(prefix.length)).sort();
  const held = new Map();

  // A crash in the middle of a split leaves a shard with records that have already moved to the next.
  function withinBounds(shard, start) {
    const end = starts[starts.indexOf(start) + 1];
    return end && lastNiinOf(shard) >= end ? shardOf(entriesOf(shard).filter(({ niin }) => niin < end)) : shard;
  }

  async function read(wanted) {
    const missing = wanted.filter((start) => !held.has(start));
    for (const some of inChunks(missing, SHARDS_PER_READ)) {
      const texts = await storage.getMany(some.map((start) => prefix + start));
      some.forEach((start, at) => held.set(start, withinBounds(decodeShard(texts[at]), start)));
    }
    return wanted.map((start) => held.get(start));
  }

  async function rewrite(start, records) {
    const [before] = starts.includes(start) ? await read([start]) : [];
    const makesOwnShard = before && records[0].niin > lastNiinOf(before) && records.length >= CATALOG_PAGE / 2;
    if (makesOwnShard) return rewrite(records[0].niin, records);
    const entries = new Map([...(before ? entriesOf(before) : []), ...records.map(entryOf)].map((e) => [e.niin, e]));
    const pieces = inPieces([...entries.keys()].sort().map((niin) => entries.get(niin)));
    // The highest piece goes first, so that a record is never in neither shard.
    for (let at = pieces.length - 1; at >= 0; at--) {
      const [pieceStart, shard] = [at === 0 ? start : pieces[at][0].niin, shardOf(pieces[at])];
      if (shard.rows === held.get(pieceStart)?.rows) continue;
      await storage.set(prefix + pieceStart, encodeShard(shard));
      held.set(pieceStart, shard);
      if (!starts.includes(pieceStart)) starts = [...starts, pieceStart].sort();
    }
  }

  return {
    all: () => read(starts),
    /** The shards that may hold NIINs from `lowest` to `highest`. */
    between: (lowest, highest) => read(starts.filter((start, at) => start <= highest && !(starts[at + 1] <= lowest))),

    /** Adds or replaces records, which are in NIIN order. Doing it twice does no harm. */
    async put(records) {
      const byShard = new Map();
      let next = 0;
      for (const record of records) {
        while (starts[next] <= record.niin) next++;
        const start = starts[next - 1] ?? FIRST_NIIN;
        (byShard.get(start) ?? byShard.set(start, []).get(start)).push(record);
      }
      for (const [start, some] of byShard) await rewrite(start, some);
    },
  };
}
