import { inTransaction } from "./connection.js";
import { pagesOf } from "./copy.js";

const TABLES = ["users", "organizations", "memberships", "memberEvents"];

/** Brings accounts, organizations, members and new sections from a later SQLite database into an earlier one. */
export const restoreAccounts = (later, earlier) =>
  inTransaction(earlier, async (trx) => {
    for (const table of TABLES) {
      for await (const page of pagesOf(later, table)) await trx.insertInto(table).orReplace().values(page).execute();
    }
    // No section is deleted here: the earlier items, and the changes that phones will resend, may still be in it.
    for await (const page of pagesOf(later, "sections")) {
      const live = page.map((section) => ({ ...section, deletedAt: null }));
      await trx.insertInto("sections").orIgnore().values(live).execute();
    }
  });
