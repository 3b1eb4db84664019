import { MAX_SUGGESTIONS, mergeSuggestions } from "@benchstock/domain/catalog.js";
import { recordsWithPrefix, recordsWithTerms } from "./shard.js";

function collect(shards, find) {
  const records = [];
  for (const shard of shards) {
    records.push(...find(shard, MAX_SUGGESTIONS - records.length));
    if (records.length === MAX_SUGGESTIONS) break;
  }
  return records;
}

/** Answers a `catalogQuery` from the device's shards. */
export async function searchShards(shards, { prefix, terms }) {
  if (prefix) {
    const near = await shards.between(prefix.padEnd(9, "0"), prefix.padEnd(9, "9"));
    return collect(near, (shard, limit) => recordsWithPrefix(shard, prefix, limit));
  }
  const all = await shards.all();
  const anywhere = collect(all, (shard, limit) => recordsWithTerms(shard, terms, { limit }));
  if (terms.length > 1 || anywhere.length < MAX_SUGGESTIONS) return anywhere;
  // "oil" should offer OIL before it fills the list with COIL.
  const leading = collect(all, (shard, limit) => recordsWithTerms(shard, terms, { limit, atStart: true }));
  return mergeSuggestions(leading, anywhere);
}
