import { likelyStartsOf, MAX_SUGGESTIONS, mergeSuggestions, searchTextOfName } from "@benchstock/domain/catalog.js";
import { LINE_START, recordsWithPrefix, recordsWithTerms } from "./shard.js";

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
  const holding = (wanted) => collect(all, (shard, limit) => recordsWithTerms(shard, wanted, limit));
  const anywhere = holding(terms);
  // With room to spare, every match is already here. Otherwise "oil" must offer OIL before COIL fills the list.
  const startingWith = (start) =>
    anywhere.length < MAX_SUGGESTIONS
      ? anywhere.filter(({ nomenclature }) => searchTextOfName(nomenclature).startsWith(start))
      : holding([LINE_START + start, ...terms]);
  const likeliest = [];
  for (const start of likelyStartsOf(terms))
    if (mergeSuggestions(likeliest).length < MAX_SUGGESTIONS) likeliest.push(...startingWith(start));
  return mergeSuggestions(likeliest, anywhere);
}
