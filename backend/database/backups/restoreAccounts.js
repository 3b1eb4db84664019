import { inTransaction } from "../connection.js";
import { pagesOf } from "../copy.js";
import { allTables } from "../schema.js";

const TABLES = ["users", "knownSources", "organizations", "memberships", "memberEvents", "photoWithdrawals"];

/** Whether a database has been rolled back to before its own backup, and so knows less than that does. */
export async function isBehind(present, backup) {
  const versions = new Map();
  for await (const page of pagesOf(present, "organizations", ["version"])) {
    for (const { id, version } of page) versions.set(id, version);
  }
  for await (const page of pagesOf(backup, "organizations", ["version"])) {
    if (page.some(({ id, version }) => !(versions.get(id) >= version))) return true;
  }
  // One that has carried on since may have higher versions, but lacks the backup's changes to members.
  for await (const page of pagesOf(backup, "memberEvents", ["createdAt"])) {
    for (const event of page) {
      const same = present
        .selectFrom("memberEvents")
        .select("version")
        .where((eb) => eb.and(event));
      if (!(await same.executeTakeFirst())) return true;
    }
  }
  return false;
}

/**
 * Brings what devices cannot be relied on to resend from a later SQLite database into an earlier one: accounts,
 * organizations, members, sections, and the new photos for which `isStored(photo)` holds.
 */
export const restoreAccounts = (later, earlier, isStored) =>
  inTransaction(earlier, async (trx) => {
    // Both may be from an earlier release, which lacks some.
    for (const table of (await allTables(later)).filter((name) => TABLES.includes(name))) {
      for await (const page of pagesOf(later, table)) await trx.insertInto(table).orReplace().values(page).execute();
    }
    // No section is deleted here: the earlier items, and the changes that phones will resend, may still be in it.
    for await (const page of pagesOf(later, "sections")) {
      for (const section of page) {
        const insert = trx.insertInto("sections").values({ ...section, deletedAt: null });
        await (section.deletedAt ? insert.orIgnore() : insert.orReplace()).execute();
      }
    }
    for await (const page of pagesOf(later, "photos")) {
      for (const photo of page) {
        if (photo.deletedAt || (await isStored(photo)))
          await trx.insertInto("photos").orIgnore().values(photo).execute();
      }
    }
  });
