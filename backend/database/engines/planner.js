import { isSqlite } from "../engine.js";
import { query } from "../table.js";

const ROWS = 1_000_000;

/** The rows in all, then for each value of the first column, of the first two, and so on. */
function statisticOf(name, columns) {
  // A filter of the ledger leaves a great many rows, and SQLite would otherwise not trouble to seek by the next one.
  const rowsAt = (at) => (name.startsWith("transactions_by") ? Math.max(10, ROWS / 10 ** (at + 1)) : 10);
  return [ROWS, ROWS, ...Array.from({ length: columns - 2 }, (_, at) => rowsAt(at)), 1].join(" ");
}

async function storedStatistics(db) {
  const [table] = await query(db, "select name from sqlite_schema where name = 'sqlite_stat1'", []);
  return table
    ? (await query(db, "select tbl, idx, stat from sqlite_stat1 order by rowid", [])).map(Object.values)
    : [];
}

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
  const wanted = indexes.map(({ tableName, name, columns }) => [tableName, name, statisticOf(name, columns)]);
  // Every start comes here, and one on a full disk cannot write.
  if (String(await storedStatistics(db)) === String(wanted)) return;
  await query(db, "analyze sqlite_schema", []);
  await db.transact(async (trx) => {
    await query(trx, "delete from sqlite_stat1", []);
    for (const row of wanted) await query(trx, "insert into sqlite_stat1 values (?, ?, ?)", row);
  });
  // This makes the open connection read them.
  await query(db, "analyze sqlite_schema", []);
}
