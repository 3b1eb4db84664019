import { CompiledQuery, Kysely, MysqlDialect } from "kysely";

const RETRY_NODE_AFTER_MS = 2000;

const CONNECTION = {
  charset: "utf8mb4",
  decimalNumbers: true,
  // By default an object given as a value becomes SQL of its own.
  stringifyObjects: true,
  connectTimeout: 5000,
  keepAliveInitialDelay: 10_000,
  trace: false,
};

/** An address asks for TLS with `?ssl=true`, or with mysql2's own JSON in that place. */
function optionsFor(uri, ca) {
  const asked = new URL(uri).searchParams.get("ssl") ?? "";
  if (asked !== "true" && !asked.startsWith("{")) return { uri, ...CONNECTION };
  return { uri, ...CONNECTION, ssl: { ca, ...(asked === "true" ? { verifyIdentity: true } : JSON.parse(asked)) } };
}

/** Uses the first of the nodes that answers. */
async function poolOver(urls, ca) {
  const { createPool, createPoolCluster } = await import("mysql2");
  if (urls.length === 1) return createPool(optionsFor(urls[0], ca));
  const nodes = createPoolCluster({
    defaultSelector: "ORDER",
    removeNodeErrorCount: 1,
    // The cluster retries until every node is marked as down, so a mark must outlast a round of time-outs.
    restoreNodeTimeout: (urls.length - 1) * CONNECTION.connectTimeout + RETRY_NODE_AFTER_MS,
  });
  for (const uri of urls) nodes.add(optionsFor(uri, ca));
  return nodes;
}

function mysqlDialect(urls, ca) {
  return new MysqlDialect({
    pool: () => poolOver(urls.split(/\s+/), ca),
    async onCreateConnection(connection) {
      const run = (sql) => connection.executeQuery(CompiledQuery.raw(sql));
      // The server's own mode could cut long text short, or read mysql2's escapes as text.
      await run("set session sql_mode = 'STRICT_ALL_TABLES,NO_ENGINE_SUBSTITUTION'");
      // Under the default isolation, reads after a lock can predate it.
      await run("set session transaction isolation level read committed");
      const { rows: galera } = await run("show variables like 'wsrep_sync_wait'");
      if (galera.length) await run("set session wsrep_sync_wait = 1");
    },
  });
}

/** `urls` is one address, or those of a cluster's nodes with spaces between. `ca` lists the authorities to trust. */
export function mysqlHandle(urls, ca) {
  const db = new Kysely({ dialect: mysqlDialect(urls, ca) });
  const begin = (accessMode) =>
    accessMode ? db.transaction().setIsolationLevel("repeatable read").setAccessMode(accessMode) : db.transaction();
  return Object.assign(db, { transact: (work, { accessMode } = {}) => begin(accessMode).execute(work) });
}
