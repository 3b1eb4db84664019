import { isSqlite } from "./engine.js";
import { query } from "./table.js";

const ask = async (db, { sqlite, mysql }, values = []) =>
  (await query(db, isSqlite(db) ? sqlite : mysql, values)).map(({ name }) => name);

export const allTables = (db) =>
  ask(db, {
    sqlite: "select name from sqlite_master where type = 'table' and name not like 'sqlite%' order by name",
    mysql: "select table_name as name from information_schema.tables where table_schema = database() order by name",
  });

/** Every table but the migrator's own and the search index's, which a server fills again by itself. */
export const dataTables = async (db) => (await allTables(db)).filter((name) => !/^(kysely_|searchIndex)/.test(name));

export const columnsOf = (db, table) =>
  ask(
    db,
    {
      sqlite: "select name from pragma_table_info(?)",
      mysql:
        "select column_name as name from information_schema.columns where table_schema = database() and table_name = ?",
    },
    [table],
  );

export const keyColumns = (db, table) =>
  ask(
    db,
    {
      sqlite: "select name from pragma_table_info(?) where pk > 0 order by pk",
      mysql: `select column_name as name from information_schema.statistics
        where table_schema = database() and table_name = ? and index_name = 'PRIMARY' order by seq_in_index`,
    },
    [table],
  );

export const triggersOn = (db, table) =>
  ask(
    db,
    {
      sqlite: "select name from sqlite_master where type = 'trigger' and tbl_name = ?",
      mysql: `select trigger_name as name from information_schema.triggers
        where trigger_schema = database() and event_object_table = ?`,
    },
    [table],
  );
