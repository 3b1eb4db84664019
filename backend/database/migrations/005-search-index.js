import { sql } from "kysely";
import { isSqlite } from "../engine.js";

const ITEM_OF_ROW = { items: "new.id", serials: "new.itemId" };

// The index only narrows a search down, so an entry that a rename has outdated does no harm and is left.
export async function up(db) {
  if (!isSqlite(db)) return;
  const run = (statement) => sql.raw(statement).execute(db);
  await run(`create virtual table searchIndex using fts5(text, orgId unindexed, itemId unindexed,
    tokenize = 'trigram case_sensitive 1', detail = none, content = '', contentless_unindexed = 1)`);
  for (const [table, itemId] of Object.entries(ITEM_OF_ROW)) {
    const add = `begin insert into searchIndex (text, orgId, itemId) values (new.searchText, new.orgId, ${itemId}); end`;
    await run(`create trigger ${table}_added after insert on ${table} ${add}`);
    await run(`create trigger ${table}_renamed after update of searchText on ${table}
      when new.searchText != old.searchText ${add}`);
  }
}
