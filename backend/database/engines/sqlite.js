import { Mutex } from "async-mutex";
import Database from "better-sqlite3";
import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from "kysely";
import { LRUCache } from "lru-cache";

// A batch rewrites much the same pages as the last one, so rarer checkpoints copy far less in all.
export const LONGEST_LOG_PAGES = 8000;

// Only a URI can tell SQLite to take no locks. better-sqlite3 reads this once, as it opens its first database.
process.env.SQLITE_USE_URI = "1";

/** What SQLite is to call a file. A network share may refuse its locks, so one that is `withoutLocks` takes none. */
export const nameForSqlite = (file, { withoutLocks }) =>
  withoutLocks ? `file:${encodeURIComponent(file)}?nolock=1` : file;

/**
 * `source` is a file's path, `:memory:`, or a serialized database.
 *
 * - `isCopy`: nobody serves it, so it is kept as one file, and its checks sort on disk and not in memory.
 * - `alone`: no other process may open it meanwhile. It then needs no room on its disk to be read.
 * - `withoutLocks`: a copy that only this process writes, or that nobody does.
 */
export function openSqliteFile(source, { isCopy, alone, withoutLocks } = {}) {
  const file = new Database(nameForSqlite(source, { withoutLocks }));
  try {
    if (alone) file.pragma("locking_mode = EXCLUSIVE");
    file.pragma(`journal_mode = ${isCopy ? "DELETE" : "WAL"}`);
  } catch (error) {
    file.close();
    throw error;
  }
  // A reopened WAL database falls back to NORMAL, which can lose an acknowledged commit.
  file.pragma("synchronous = FULL");
  // On macOS, an ordinary sync leaves the commit in the drive's cache.
  file.pragma("fullfsync = ON");
  if (isCopy) return file;
  // A statement that writes many rows keeps an undo journal, which would otherwise go to a temporary file.
  file.pragma("temp_store = MEMORY");
  file.pragma(`wal_autocheckpoint = ${LONGEST_LOG_PAGES}`);
  return file;
}

/** SQLite can roll a half-applied migration back, if Kysely is told so. */
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

const kyselyOver = (driver) =>
  new Kysely({
    dialect: {
      createDriver: () => driver,
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createAdapter: () => new TransactionalAdapter(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });

/**
 * A handle on an open file. Kysely's own driver prepares every statement anew, and its plain BEGIN fails as busy beside a
 * second process. Its layers also take longer than a small statement, so `executeDirectly` and `transact` skip them.
 */
export function sqliteHandle(file) {
  const statements = new LRUCache({ max: 500, memoMethod: (sql) => file.prepare(sql) });
  const inUse = new Mutex();

  function execute(sql, parameters = [], asLists = false) {
    const statement = statements.memo(sql);
    if (statement.reader) return { rows: statement.raw(asLists).all(parameters) };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }

  const connection = { executeQuery: async ({ sql, parameters }) => execute(sql, parameters) };
  const inTurn = {
    async init() {},
    acquireConnection: async () => connection,
    async releaseConnection() {},
    beginTransaction: async (_, { accessMode }) => execute(accessMode === "read only" ? "BEGIN" : "BEGIN IMMEDIATE"),
    commitTransaction: async () => execute("COMMIT"),
    // After a full disk, SQLite has already rolled back.
    rollbackTransaction: async () => file.inTransaction && execute("ROLLBACK"),
  };
  const trx = Object.assign(kyselyOver(inTurn), { executeDirectly: execute });

  async function transact(work, settings) {
    await inTurn.beginTransaction(connection, settings);
    try {
      const result = await work(trx);
      await inTurn.commitTransaction();
      return result;
    } catch (error) {
      await inTurn.rollbackTransaction();
      throw error;
    }
  }

  const db = kyselyOver({
    ...inTurn,
    acquireConnection: () => inUse.acquire().then(() => connection),
    releaseConnection: async () => inUse.release(),
  });
  return Object.assign(db, {
    executeDirectly: (...what) => (inUse.isLocked() ? inUse.runExclusive(() => execute(...what)) : execute(...what)),
    transact: (work, settings = {}) => inUse.runExclusive(() => transact(work, settings)),
    // Kysely would close only a driver that it has used.
    destroy: () => inUse.runExclusive(() => file.close()),
  });
}
