import { inSnapshot, inTransaction, withDatabase } from "./connection.js";
import { isSqlite } from "./engine.js";
import { nameForSqlite } from "./engines/sqlite.js";
import { NOT_BACKED_UP, placeHold } from "./queries/installation.js";
import { appliedMigrations, migrate } from "./migrate.js";
import { dataTables, keyColumns } from "./schema.js";
import { query } from "./table.js";

const ROWS_PER_PAGE = 500;
// MariaDB takes statements of 16 MB by default, and a character may need several bytes.
const CHARACTERS_PER_STATEMENT = 2_000_000;

/** Spelled out, because MySQL uses no index to compare `(a, b) > (?, ?)`, and SQLite none for this form. */
const spelledOutAfter = (eb, key, row) =>
  eb.or(
    key.map((column, at) =>
      eb.and([...key.slice(0, at).map((equal) => eb(equal, "=", row[equal])), eb(column, ">", row[column])]),
    ),
  );

const tupleAfter = (eb, key, row) => eb(eb.refTuple(...key), ">", eb.tuple(...key.map((column) => row[column])));

/** A whole table as it is stored, a page at a time in the order of its key. */
export async function* pagesOf(db, table, columns) {
  const key = await keyColumns(db, table);
  const after = isSqlite(db) ? tupleAfter : spelledOutAfter;
  const from = db.selectFrom(table).limit(ROWS_PER_PAGE);
  const selection = columns ? from.select([...new Set([...key, ...columns])]) : from.selectAll();
  const ordered = key.reduce((rows, column) => rows.orderBy(column), selection);
  let page = await ordered.execute();
  while (page.length) {
    const last = page.at(-1);
    yield page;
    page = await ordered.where((eb) => after(eb, key, last)).execute();
  }
}

async function insertAll(db, table, rows) {
  if (rows.length > 1 && JSON.stringify(rows).length > CHARACTERS_PER_STATEMENT) {
    const half = rows.length >> 1;
    await insertAll(db, table, rows.slice(0, half));
    await insertAll(db, table, rows.slice(half));
  } else if (rows.length) {
    await inTransaction(db, (trx) => trx.insertInto(table).values(rows).execute());
  }
}

/** Gives an empty database the tables of another, and holds it as incomplete. Resolves to the tables to fill. */
async function copyTables(source, target, leftOut) {
  await migrate(target, await appliedMigrations(source));
  const tables = await dataTables(target);
  // A migration may have put in rows of its own.
  for (const table of tables) await target.deleteFrom(table).execute();
  await placeHold(target, "incomplete");
  return tables.filter((name) => !leftOut.tables.includes(name));
}

/** Copies one moment of a database into an empty one of either engine, which is left on hold as incomplete. */
export async function copyDatabase(source, target, leftOut = { tables: [], values: ["hold"] }) {
  const tables = await copyTables(source, target, leftOut);
  const wanted = (table, page) =>
    table === "installation" ? page.filter(({ name }) => !leftOut.values.includes(name)) : page;
  await inSnapshot(source, async (snapshot) => {
    for (const table of tables) {
      for await (const page of pagesOf(snapshot, table)) await insertAll(target, table, wanted(table, page));
    }
  });
}

/** Has SQLite copy each table and its indexes by itself, which is many times faster than row by row. */
async function copyWithinSqlite(source, copy, leftOut) {
  const tables = await withDatabase(copy, (target) => copyTables(source, target, leftOut));
  const values = `where name not in (${leftOut.values.map(() => "?")})`;
  await query(source, "attach ? as copy", [nameForSqlite(copy.sqlitePath, copy)]);
  await inSnapshot(source, async (snapshot) => {
    for (const table of tables) {
      const all = `insert into copy."${table}" select * from main."${table}"`;
      if (table === "installation") await query(snapshot, `${all} ${values}`, leftOut.values);
      else await query(snapshot, all, []);
    }
  });
  await query(source, "detach copy", []);
}

/** Writes one moment of a database to a new SQLite file, on hold as a backup. No secret is ever written to it. */
export async function copyToBackup(db, copy) {
  if (isSqlite(db)) await copyWithinSqlite(db, copy, NOT_BACKED_UP);
  else await withDatabase(copy, (file) => copyDatabase(db, file, NOT_BACKED_UP));
  await withDatabase(copy, (file) => placeHold(file, "backup"));
}

/** Runs `work` on a draft, which a crash would only discard, so that its commits need not wait for the disk. */
export async function withoutWaitingForDisk(draft, work) {
  const set = async (...pragmas) => {
    for (const pragma of pragmas) await query(draft, `pragma ${pragma}`, []);
  };
  await set("journal_mode = memory", "synchronous = off", "cache_size = -64000");
  await work();
  await set("journal_mode = delete", "synchronous = full");
}
