import { sql } from "kysely";
import { nearSearch } from "#domain/nearSearch.js";
import { compareKeys, listKeyOf } from "#domain/order.js";
import { exactSearch, NO_MATCH } from "#domain/searchQuery.js";
import { giveWay } from "../../giveWay.js";
import { holdsOneOf } from "./holdsOneOf.js";
import { whereItemsMatch } from "./inventory.js";
import { items } from "../tables.js";

// Other requests run between slices, and only a page of the best is kept in memory.
const ITEMS_PER_SLICE = 1000;

const holdsClue = (orgId, spellings) => sql`(${holdsOneOf("items.searchText", spellings)}
  or category = 'serialized' and exists (select 1 from serials
    where serials.orgId = ${orgId} and serials.itemId = items.id and ${holdsOneOf("serials.searchText", spellings)}))`;

async function addSerialTexts(db, orgId, slice) {
  const serialized = new Map(slice.filter(({ category }) => category === "serialized").map((item) => [item.id, item]));
  if (!serialized.size) return;
  const ofOrganization = db.selectFrom("serials").select(["itemId", "searchText"]).where("orgId", "=", orgId);
  for (const { itemId, searchText } of await ofOrganization.where("itemId", "in", [...serialized.keys()]).execute()) {
    serialized.get(itemId).searchText = searchText + serialized.get(itemId).searchText;
  }
}

/** Yields the items that hold a search's clues, with their serials' text, a slice at a time. */
async function* candidatesFor(db, orgId, { clues }, filter) {
  const columns = ["id", "version", "nomenclature", "location", "category", "searchText"];
  const all = whereItemsMatch(db.selectFrom("items").select(columns).where("orgId", "=", orgId), filter);
  const holding = clues.reduce((found, spellings) => found.where(holdsClue(orgId, spellings)), all);
  for (let after = ""; ; await giveWay()) {
    const slice = await holding.where("id", ">", after).orderBy("id").limit(ITEMS_PER_SLICE).execute();
    await addSerialTexts(db, orgId, slice);
    yield slice;
    if (slice.length < ITEMS_PER_SLICE) return;
    after = slice.at(-1).id;
  }
}

const inOrder = (a, b) => a.rank - b.rank || compareKeys(a.key, b.key);

/** The first `limit` matches past `after`, as `{id, rank, key}`. Null if there is no match at all. */
async function bestMatches(db, orgId, search, { after, limit, ...filter }) {
  let best = null;
  for await (const slice of candidatesFor(db, orgId, search, filter)) {
    const worstKept = best?.[limit - 1]?.rank;
    for (const item of slice) {
      const rank = search.rank(item.searchText);
      if (rank === NO_MATCH) continue;
      best ??= [];
      // A caller that follows changes must get them in the order in which they were made.
      const place = filter.updatedSince ? item.version : rank;
      if (place > worstKept || place < after?.rank) continue;
      const match = { id: item.id, rank: place, key: listKeyOf(item) };
      if (!after || inOrder(after, match) < 0) best.push(match);
    }
    best = best?.sort(inOrder).slice(0, limit) ?? null;
  }
  return best;
}

/**
 * `{matches, near}`: the items that match `q`, best first, or failing that those that nearly do. Each match is
 * `{item, rank, key}`, and `after` is the `{rank, key}` of the last one already read.
 */
export async function searchItems(db, orgId, { q, ...options }) {
  const exact = await bestMatches(db, orgId, exactSearch(q), options);
  const forgiving = !exact && !options.updatedSince && nearSearch(q);
  const near = forgiving && (await bestMatches(db, orgId, forgiving, options));
  const best = exact || near || [];
  const rows = await items.whereIn(
    db,
    orgId,
    "id",
    best.map(({ id }) => id),
  );
  const byId = new Map(rows.map((item) => [item.id, item]));
  return { matches: best.map(({ id, ...place }) => ({ item: byId.get(id), ...place })), near: !!near };
}
