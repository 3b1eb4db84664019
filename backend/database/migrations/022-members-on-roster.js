import { withFormerNames } from "#domain/custody.js";
import { comparable } from "#domain/text.js";
import { addColumns, createIndex } from "../ddl.js";
import { query } from "../table.js";

function groupBy(rows, keyOf) {
  const groups = new Map();
  for (const row of rows) groups.set(keyOf(row), [...(groups.get(keyOf(row)) ?? []), row]);
  return groups;
}

/** An organization's entries that were not merged away, and `standing(id)`, which follows merges. */
async function rosterOf(db, orgId) {
  const all = await query(db, "select id, name, mergedInto from people where orgId = ?", [orgId]);
  const byId = new Map(all.map((person) => [person.id, person]));
  const standing = (id) => (byId.get(id)?.mergedInto ? standing(byId.get(id).mergedInto) : byId.get(id));
  return { orgId, all, standing, entries: all.filter(({ mergedInto }) => !mergedInto) };
}

/** Links a member and an entry where each is the only one of that name. */
async function linkMembers(db, { orgId, entries }) {
  const sql = `select userId, displayName, email from memberships join users on users.id = userId
    where orgId = ? and status = 'active'`;
  const members = groupBy(await query(db, sql, [orgId]), ({ displayName, email }) => comparable(displayName || email));
  for (const [name, named] of groupBy(entries, (person) => comparable(person.name))) {
    if (named.length !== 1 || members.get(name)?.length !== 1) continue;
    const [{ userId }] = members.get(name);
    await query(db, "update people set userId = ? where orgId = ? and id = ?", [userId, orgId, named[0].id]);
  }
}

/** The earlier names are those that a person drew tools under, and those of the entries merged into theirs. */
async function recallNames(db, { orgId, all, standing }) {
  const sql = `select distinct personId as id, toFrom as name from transactions
    where orgId = ? and type = 'issue' and loanId is not null and toFrom is not null`;
  const uses = [...all, ...(await query(db, sql, [orgId]))];
  for (const [person, theirs] of groupBy(uses, ({ id }) => standing(id))) {
    const formerNames = person && withFormerNames(person, theirs.map(({ name }) => name).sort()).formerNames;
    if (!formerNames?.length) continue;
    const values = [JSON.stringify(formerNames), orgId, person.id];
    await query(db, "update people set formerNames = ? where orgId = ? and id = ?", values);
  }
}

/** A rename or a merge used to leave a person's unsettled reports behind. */
async function passReports(db, { orgId, standing }) {
  const sql = "select id, personId, holder from incidents where orgId = ? and isOpen = 1 and personId is not null";
  for (const { id, personId, holder } of await query(db, sql, [orgId])) {
    const person = standing(personId);
    if (!person || (person.id === personId && person.name === holder)) continue;
    const values = [person.id, person.name, orgId, id];
    await query(db, "update incidents set personId = ?, holder = ? where orgId = ? and id = ?", values);
  }
}

// No row's version changes: an updated app pulls everything again.
export async function up(db) {
  await addColumns(db, "people", { userId: "id?", formerNames: "text?" });
  await createIndex(db, "people", ["orgId", "userId"]);
  await createIndex(db, "incidents", ["orgId", "personId", "isOpen"]);
  for (const { id } of await query(db, "select id from organizations", [])) {
    const roster = await rosterOf(db, id);
    for (const step of [linkMembers, recallNames, passReports]) await step(db, roster);
  }
}
