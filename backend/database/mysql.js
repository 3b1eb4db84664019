import { CompiledQuery, MysqlDialect } from "kysely";

export function mysqlDialect(url) {
  return new MysqlDialect({
    async pool() {
      const { createPool } = await import("mysql2");
      return createPool({ uri: url, charset: "utf8mb4", decimalNumbers: true });
    },
    async onCreateConnection(connection) {
      const run = (sql) => connection.executeQuery(CompiledQuery.raw(sql));
      // Under the default isolation, reads after a lock can predate it.
      await run("set session transaction isolation level read committed");
      const { rows: galera } = await run("show variables like 'wsrep_sync_wait'");
      if (galera.length) await run("set session wsrep_sync_wait = 1");
    },
  });
}
