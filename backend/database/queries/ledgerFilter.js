import { sql } from "kysely";
import { TRANSACTION_TYPES } from "#domain/changes/transaction.js";
import { ledgerTermsOf } from "#domain/ledgerSearch.js";
import { keyOfReference } from "#domain/references.js";
import { isSqlite } from "../engine.js";
import { holdsOneOf } from "./holdsOneOf.js";
import { query, time } from "../table.js";

function indexFor({ job, equipment, item, user, type, section, moments, since }) {
  if (job) return "transactions_byJob";
  if (equipment) return "transactions_byEquipment";
  if (since) return "sqlite_autoindex_transactions_1";
  if (moments) return "transactions_orgId_occurredAt";
  if (item) return "transactions_byItem";
  if (user) return "transactions_byUser";
  return type || section ? "transactions_bySection" : "transactions_orgId_occurredAt";
}

/** Nothing but punctuation has no key, and matches no line. */
const keyToMatch = (reference) => reference && (keyOfReference(reference) ?? "-");

const everySection = async (db, orgId) =>
  (await query(db, "select id from sections where orgId = ?", [orgId])).map(({ id }) => id);

/**
 * Resolves to `matching({from, to, q})`, which starts a query of the transactions that meet a filter of
 * `GET /transactions`. The filter may also name the `moments` to look at, or a version `since` which to look.
 *
 * An index keeps each section's transactions of each type in order of time. A filter that names no section or no type
 * is asked for all of them by name, so that the database reads the newest few of each run and merges those.
 * An item's index holds the other filters' columns itself. A job or a piece of equipment has few lines, so
 * those are read whatever else is asked.
 */
export async function ledgerFilter(db, orgId, filter) {
  const { job, equipment, item, user, type, section, moments, since } = filter;
  const mergesRuns = !job && !equipment && !item && !moments && !since && (user || type || section);
  const equal = {
    jobKey: keyToMatch(job),
    equipmentKey: keyToMatch(equipment),
    itemId: item,
    userId: user,
    sectionId: section ?? (mergesRuns ? await everySection(db, orgId) : undefined),
    type: type ?? (mergesRuns ? TRANSACTION_TYPES : undefined),
  };
  // MySQL chooses well by its own statistics.
  const table = sql.raw(isSqlite(db) ? `transactions indexed by ${indexFor(filter)}` : "transactions");

  return function matching({ from, to, q = "" } = filter) {
    let found = db.selectFrom(table).where("orgId", "=", orgId);
    for (const [column, value] of Object.entries(equal)) if (value) found = found.where(column, "in", [value].flat());
    // As one value, so that lists of every length share a prepared statement.
    if (moments)
      found = found.where("occurredAt", "in", sql`(select value from json_each(${JSON.stringify(moments)}))`);
    if (since) found = found.where("version", ">", since);
    if (from) found = found.where("occurredAt", ">=", time.encode(from));
    if (to) found = found.where("occurredAt", "<", time.encode(to));
    for (const spellings of ledgerTermsOf(q)) found = found.where(holdsOneOf("searchText", spellings));
    return found;
  };
}
