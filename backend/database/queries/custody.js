import { time } from "../table.js";
import { edits, incidents, loans, people } from "../tables.js";

/** In order of `since` and then id, from the row after the `{since, id}` of `after`. */
function inOrderOfAge(selection, { after, limit }, direction = "asc") {
  const [reaches, passes] = direction === "asc" ? [">=", ">"] : ["<=", "<"];
  const ordered = selection.orderBy("since", direction).orderBy("id", direction).limit(limit);
  if (!after) return ordered;
  const since = time.encode(after.since);
  return ordered
    .where("since", reaches, since)
    .where((eb) => eb.or([eb("since", passes, since), eb("id", passes, after.id)]));
}

const openRowsOf = (table) => (db, orgId, page) =>
  table.all(inOrderOfAge(table.select(db, orgId).where("isOpen", "=", 1), page));

export const openLoans = openRowsOf(loans);
export const openIncidents = openRowsOf(incidents);

/** Everything that a person has held, newest first, also under the entries that were merged into theirs. */
export async function loansOfPerson(db, orgId, personId, page) {
  const merged = await people.where(db, orgId, "mergedInto is not null");
  const ids = [personId];
  for (const id of ids) ids.push(...merged.filter(({ mergedInto }) => mergedInto === id).map((person) => person.id));
  return loans.all(inOrderOfAge(loans.select(db, orgId).where("personId", "in", ids), page, "desc"));
}

export const roster = (db, orgId, { after = "", limit }) =>
  people.all(
    people.select(db, orgId).where("mergedInto", "is", null).where("id", ">", after).orderBy("id").limit(limit),
  );

/** Newest first. `after` is the version of the last row already read. */
export const editsOfItem = (db, orgId, itemId, { after = Number.MAX_SAFE_INTEGER, limit }) =>
  edits.all(
    edits
      .select(db, orgId)
      .where("itemId", "=", itemId)
      .where("version", "<", after)
      .orderBy("version", "desc")
      .limit(limit),
  );
