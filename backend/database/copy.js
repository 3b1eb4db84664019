import { inSnapshot, inTransaction, withDatabase } from "./connection.js";
import { isSqlite } from "./engine.js";
import { placeHold } from "./installation.js";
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

/** Copies one moment of a database into an empty one of either engine, which is left on hold as incomplete. */
export async function copyDatabase(source, target) {
  await migrate(target, await appliedMigrations(source));
  const tables = await dataTables(source);
  // A migration may have put in rows of its own.
  for (const table of tables) await target.deleteFrom(table).execute();
  await placeHold(target, "incomplete");
  await inSnapshot(source, async (snapshot) => {
    for (const table of tables) {
      for await (const page of pagesOf(snapshot, table)) {
        await insertAll(target, table, table === "installation" ? page.filter(({ name }) => name !== "hold") : page);
      }
    }
  });
}

/** Writes one moment of a database to a new SQLite file. */
export async function copyToFile(db, sqlitePath) {
  if (isSqlite(db)) await query(db, "vacuum into ?", [sqlitePath]);
  else await withDatabase({ sqlitePath }, (file) => copyDatabase(db, file));
}

/** Has SQLite overwrite what is deleted from now on, which would otherwise stay readable in the file. */
export const wipeWhatIsDeleted = (file) => query(file, "pragma secure_delete = on", []);
