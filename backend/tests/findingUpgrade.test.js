import fs from "node:fs/promises";
import { v7 as uuid } from "uuid";
import { withDatabase } from "../database/connection.js";
import { searchItems } from "../database/queries/itemSearch.js";
import { searchTransactions } from "../database/queries/ledgerSearch.js";
import { migrate } from "../database/migrate.js";
import { searchRecords } from "../services/catalog/reading.js";
import { scratchDatabase } from "./support/backend.js";

const [orgId, itemId] = [uuid(), uuid()];
const NIIN = "000013733";

/** A row as 0.1.0 stored it. Its columns that do not matter here are blank. */
async function insertOld(db, table, values) {
  const { columns } = (await db.introspection.getTables()).find(({ name }) => name === table);
  const required = columns.filter(({ isNullable }) => !isNullable);
  const blanks = required.map(({ name, dataType }) => [name, /int/i.test(dataType) ? 0 : ""]);
  await db
    .insertInto(table)
    .values({ ...Object.fromEntries(blanks), ...values })
    .execute();
}

async function fillAsOfFirstRelease(db) {
  const files = await fs.readdir(new URL("../database/migrations/", import.meta.url));
  await migrate(
    db,
    files.filter((file) => file < "006").map((file) => file.slice(0, -".js".length)),
  );
  const item = { nomenclature: "CLÉ", niin: NIIN, partNumber: "M83248/1-012", notes: "For the generator" };
  await insertOld(db, "items", {
    orgId,
    id: itemId,
    ...item,
    category: "serialized",
    holdings: "[]",
    searchText: "clé",
  });
  await insertOld(db, "serials", {
    orgId,
    id: uuid(),
    itemId,
    serialNumber: "RT–É1",
    comparableNumber: "rt–é1",
    status: "on_hand",
  });
  await insertOld(db, "transactions", { orgId, id: uuid(), itemId, jobRef: "WO-12", toFrom: "O’Example" });
  for (const [niin, name] of [
    [NIIN, "clé"],
    ["000013734", "cle"],
  ]) {
    await insertOld(db, "niinRecords", { niin, fsc: "5120", nomenclature: name.toUpperCase() });
    await insertOld(db, "niinNames", { searchText: name, niins: niin });
  }
}

test("what 0.1.0 stored is found by today's rules after the upgrade, and has its supply class", async () => {
  const { source, drop } = await scratchDatabase();
  await withDatabase(source, async (db) => {
    await fillAsOfFirstRelease(db);
    await migrate(db);

    for (const q of ["cle", "M832481012", "generator", "5120-00-001", "rte1"]) {
      const { matches, near } = await searchItems(db, orgId, { q, limit: 2 });
      expect([q, near, matches]).toMatchObject([q, false, [{ item: { id: itemId, fsc: "5120", shopName: null } }]]);
    }
    expect(await db.selectFrom("serials").select("comparableNumber").execute()).toEqual([
      { comparableNumber: "rt-e1" },
    ]);
    expect(await searchTransactions(db, orgId, { q: "o'example wo12", limit: 2 })).toHaveLength(1);
    expect((await searchRecords({ db }, { q: "clé" })).records).toHaveLength(2);
    await expect(db.updateTable("transactions").set({ quantity: 1 }).execute()).rejects.toMatchObject({
      message: expect.stringContaining("cannot be changed"),
    });
  }).finally(drop);
});
