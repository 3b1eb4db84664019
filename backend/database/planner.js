import { isSqlite } from "./engine.js";
import { query } from "./table.js";

const ROWS = 1_000_000;

/** The rows in all, then for each value of the first column, of the first two, and so on. */
const statisticOf = (columns) => [ROWS, ROWS, ...Array(columns - 2).fill(10), 1].join(" ");

/**
 * Left to itself, SQLite assumes that `orgId = ?` leaves about ten rows, and so reads an organization's whole table in
 * place of an index. Fixed statistics tell it otherwise, and give every installation the same plans.
 */
export async function teachPlanner(db) {
  if (!isSqlite(db)) return;
  const indexes = await query(
    db,
    `select t.name as tableName, iif(i.origin = 'pk', t.name, i.name) as name, count(*) as columns
    from sqlite_schema t, pragma_index_list(t.name) i, pragma_index_info(i.name) c
    where t.type = 'table' group by i.name having max(c.seqno = 0 and c.name = 'orgId')`,
    [],
  );
  await query(db, "analyze sqlite_schema", []);
  await query(db, "delete from sqlite_stat1", []);
  for (const { tableName, name, columns } of indexes) {
    await query(db, "insert into sqlite_stat1 values (?, ?, ?)", [tableName, name, statisticOf(columns)]);
  }
  // This makes the open connection read them.
  await query(db, "analyze sqlite_schema", []);
}
