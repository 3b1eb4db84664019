import { isSqlite } from "../engine.js";
import { ACCOUNTS, entryAt } from "../journal/entries.js";
import { query } from "../table.js";

const STAMP_SQL = `select (select count(*) from users) as users,
  (select sum(version) from organizations) as versions, (select stamp from catalogState) as catalog`;

/** A value that changes when the database does. Null while nobody has signed up. */
export async function changeStamp(db) {
  const [{ users, versions, catalog }] = await query(db, STAMP_SQL, []);
  return users ? `${versions}.${catalog}.${(await entryAt(db, ACCOUNTS)).mark}` : null;
}

const SIZE_SQL = {
  sqlite: `select (page_count - freelist_count) * page_size as bytes
    from pragma_page_count, pragma_freelist_count, pragma_page_size`,
  mysql:
    "select sum(data_length + index_length) as bytes from information_schema.tables where table_schema = database()",
};

/** About how many bytes a copy takes. */
export const sizeOfDatabase = async (db) => (await query(db, SIZE_SQL[isSqlite(db) ? "sqlite" : "mysql"], []))[0].bytes;

const MISSED_SQL = `select
  (select count(*) from present.outcomes p left join main.outcomes r using (orgId, clientId) where r.version is null) +
  (select count(*) from (
    select orgId, userId, createdAt from present.memberEvents except select orgId, userId, createdAt from main.memberEvents
  )) as missed`;

/** Counts the changes, to stock or to members, that the present SQLite database has and a restored one lacks. */
export async function countMissedChanges(restored, presentPath) {
  await query(restored, "attach ? as present", [presentPath]);
  const [{ missed }] = await query(restored, MISSED_SQL, []).finally(() => query(restored, "detach present", []));
  return missed;
}
