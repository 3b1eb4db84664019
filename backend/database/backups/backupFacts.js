import { createHash } from "node:crypto";
import { giveWay } from "../../giveWay.js";
import { pagesOf } from "../copy.js";
import { isSqlite } from "../engine.js";
import { query } from "../table.js";

// What no device sends again after a restore. Any change to a membership or a section gives it a new version.
const PEOPLE = {
  users: ["email", "passwordHash", "emailVerified", "displayName"],
  organizations: ["name", "unitCode", "joinCode"],
  memberships: ["version"],
  sections: ["version"],
};

const RECORDS_SQL = `select (select count(*) from users) as users,
  (select sum(version) from organizations) as versions, (select stamp from catalogState) as catalog`;

/** Two values, each of which changes when its part of the database does. Null while nobody has signed up. */
export async function changeMarks(db) {
  const [{ users, versions, catalog }] = await query(db, RECORDS_SQL, []);
  if (!users) return null;
  const people = createHash("sha256");
  for (const [table, columns] of Object.entries(PEOPLE)) {
    for await (const page of pagesOf(db, table, columns)) {
      people.update(JSON.stringify(page));
      await giveWay();
    }
  }
  return { people: people.digest("base64url"), records: `${versions}.${catalog}` };
}

const SIZE_SQL = {
  sqlite: `select (page_count - freelist_count) * page_size as bytes
    from pragma_page_count, pragma_freelist_count, pragma_page_size`,
  mysql:
    "select sum(data_length + index_length) as bytes from information_schema.tables where table_schema = database()",
};

/** About how many bytes a copy takes. */
export const sizeOfDatabase = async (db) => (await query(db, SIZE_SQL[isSqlite(db) ? "sqlite" : "mysql"], []))[0].bytes;
