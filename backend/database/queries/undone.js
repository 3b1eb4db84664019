import { sql } from "kysely";
import { isWhollyUndone, withUndone } from "#domain/undone.js";
import { isSqlite } from "../engine.js";
import { query, time } from "../table.js";
import { transactions } from "../tables.js";
import { transactionsWithIds } from "./ledger.js";

/** The lines, each with how much of it had been `undone` by a version, if any had. */
export async function markUndone(db, orgId, lines, version = Infinity) {
  const ids = lines.map(({ id }) => id);
  const undosOf = new Map();
  for (const undo of await transactions.whereIn(db, orgId, "undoes", ids)) {
    if (undo.version <= version) undosOf.set(undo.undoes, [...(undosOf.get(undo.undoes) ?? []), undo]);
  }
  return lines.map((line) => withUndone(line, undosOf.get(line.id) ?? []));
}

/** The same amount in SQL, in thousandths, for a row of `transactions`. */
export const undoneBy = (version) => sql`coalesce((
  select sum(abs(u.quantity)) from transactions u
  where u.orgId = transactions.orgId and u.undoes = transactions.id and u.version <= ${version}), 0)`;

/** The issues from a time on that were wholly undone, or that only undid a turn-in. No Undo is dated before its line. */
export async function issuesThatDoNotCount(db, orgId, since) {
  // There are few Undos among the lines of those days.
  const table = isSqlite(db) ? "transactions indexed by transactions_orgId_undoes" : "transactions";
  const undos = await query(
    db,
    `select type, undoes, version, sectionId, occurredAt from ${table}
      where orgId = ? and undoes is not null and occurredAt >= ?`,
    [orgId, time.encode(since)],
  );
  const ofType = (wanted) => undos.filter(({ type }) => type === wanted);
  const issues = await transactionsWithIds(db, orgId, new Set(ofType("turn_in").map(({ undoes }) => undoes)));
  return [
    ...(await markUndone(db, orgId, issues)).filter((issue) => !issue.undoes && isWhollyUndone(issue)),
    ...ofType("issue").map((undo) => ({ ...undo, occurredAt: time.decode(undo.occurredAt) })),
  ];
}
