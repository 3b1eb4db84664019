import { sql } from "kysely";
import { wordsOf } from "#domain/search.js";
import { niinOf } from "#domain/stockNumber.js";
import { isSqlite } from "./engine.js";
import { stockCounts } from "./stockCounts.js";
import { query } from "./table.js";

// The index holds every organization's items, so one with fewer than this is quicker to read through.
const MANY_ITEMS = 20_000;
// Past this many entries, reading items in order fills a page sooner than the index does.
const COMMON = 2000;
const COUNT_SQL = `select count(*) as entries from (select 1 from searchIndex where searchIndex match ? limit ${COMMON})`;

/** Asks the index for texts that have every run of three characters in a term. Empty for a shorter term. */
function trigramsOf(term) {
  const characters = [...term];
  const runs = characters.slice(2).map((_, at) => characters.slice(at, at + 3).join(""));
  return runs.map((run) => `"${run.replaceAll('"', '""')}"`).join(" ");
}

/** The index's query for the rarest term, or null when none is rare. */
async function rarest(db, { terms, niin }) {
  let best = { match: null, entries: COMMON };
  for (const trigrams of terms.map(trigramsOf).filter(Boolean)) {
    const match = niin ? `(${trigrams}) OR (${trigramsOf(niin)})` : trigrams;
    const [{ entries }] = await query(db, COUNT_SQL, [match]);
    if (entries < best.entries) best = { match, entries };
  }
  return best.match;
}

const hasManyItems = async (db, orgId) =>
  (await stockCounts(db, orgId)).reduce((sum, { items }) => sum + items, 0) >= MANY_ITEMS;

const contains = (column, term) => sql`instr(${sql.ref(column)}, ${term}) > 0`;

function matches(eb, orgId, { terms, niin }) {
  const inASerial = (term) =>
    eb.exists(
      eb
        .selectFrom("serials")
        .select("serials.itemId")
        .where("serials.orgId", "=", orgId)
        .whereRef("serials.itemId", "=", "items.id")
        .where(contains("serials.searchText", term)),
    );
  const hasTerm = (term) =>
    eb.or([contains("items.searchText", term), eb.and([eb("category", "=", "serialized"), inASerial(term)])]);
  return eb.or([eb.and(terms.map(hasTerm)), ...(niin ? [eb("niin", "=", niin)] : [])]);
}

/** Resolves to the condition that an item matches what was typed. MySQL has no index for parts of words. */
export async function searchCondition(db, orgId, typed) {
  const search = { terms: wordsOf(typed), niin: niinOf(typed) };
  const match = isSqlite(db) && (await hasManyItems(db, orgId)) && (await rarest(db, search));
  const isIndexed = sql`items.id in (select itemId from searchIndex where searchIndex match ${match} and orgId = ${orgId})`;
  return (eb) => eb.and([...(match ? [isIndexed] : []), matches(eb, orgId, search)]);
}
