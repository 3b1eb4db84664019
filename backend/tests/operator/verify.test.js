import fs from "node:fs/promises";
import path from "node:path";
import { query } from "../../database/table.js";
import { auditRecords } from "../../services/auditRecords.js";
import { keysOfPhoto } from "../../services/photos/store.js";
import { startBackend } from "../support/backend.js";
import { issue } from "../support/changes.js";
import { addPhoto, benchstock, installationsPerTest, refused } from "../support/installation.js";
import { newUnit } from "../support/unit.js";

describe("the records", () => {
  let backend;
  const sql = (statement) => query(backend.services.db, statement, []);

  beforeEach(async () => {
    backend = await startBackend();
    const { admin, addItem, addSerialized } = await newUnit(backend);
    const oil = await addItem({ nomenclature: "OIL", category: "pol", quantity: 2.5, minLevel: 2 });
    const meter = await addSerialized(["M-1", "M-2"]);
    await admin.post("/transactions", issue(oil, 0.5)).expect(201);
    await admin.post("/transactions", issue(meter, meter.serials[0])).expect(201);
    await admin.delete(`/items/${(await addItem({ quantity: 3 })).id}`).expect(204);
  });
  afterEach(() => backend.close());

  test("agree, and the database refuses to change or delete a transaction", async () => {
    for (const statement of ["update transactions set toFrom = 'Someone else'", "delete from transactions"]) {
      await expect(sql(statement)).rejects.toMatchObject({ message: expect.stringMatching(/cannot be changed/) });
    }
    expect(await auditRecords(backend.services.db)).toEqual([]);
  });

  test.each([
    ["update items set quantity = 1000 where category = 'pol'", /OIL\) shows 1, but its ledger adds up to 2\./],
    ["update serials set status = 'on_hand'", /shows 1, but its serials on hand come to 2\./],
    ["update transactions set balance = 9000 where delta = -500", /shows 9, but the balance before it leads to 2\./],
    ["update loans set isOpen = 0", /number out of item .* shows 1, but its open loans come to 0\./],
    ["update transactions set outDelta = 0", /number out of item .* shows 1, but its ledger adds up to 0\./],
    ["update transactions set outDelta = 2000 where outDelta = 1000", /changed the number owned by 1\./],
    ["update serials set holder = 'Someone else'", /serial M-1 .* disagrees with its loan/],
    ["update items set quantityMissing = 1000", /lost or broken .* but its unsettled reports come to 0\./],
    ["update stockCounts set low = 0", /miscounts its pol items/],
    ["delete from stockCounts where category = 'serialized'", /miscounts its serialized items/],
    ["update memberships set status = 'removed' where role = 'admin'", /Test unit has no admin/],
  ])("disagree after: %s", async (statement, problem) => {
    await sql("drop trigger transactions_no_update");
    await sql(statement);
    expect(await auditRecords(backend.services.db)).toContainEqual(expect.stringMatching(problem));
  });
});

describe("the command", () => {
  const start = installationsPerTest();

  test("names each photo file that is missing or cut short, and a backup fails but keeps the rest", async () => {
    const server = await start();
    const { admin, addItem } = await server.newUnit();
    const { full, thumb } = keysOfPhoto(await addPhoto(admin, await addItem()));
    const fileOf = (key) => path.join(server.dataDir, "photos", key);
    await fs.truncate(fileOf(full), (await fs.stat(fileOf(full))).size - 40);
    await fs.rm(fileOf(thumb));
    const result = await server.run("verify");
    for (const expected of [full, thumb, "Problems found: 2"]) expect(result).toEqual(refused(expected));
    const backups = `${server.dataDir}-backups`;
    expect(await server.run("backup", backups)).toEqual(refused(/Photo files missing: 1\.\nThe rest was backed up/));
    expect(await server.run("verify", backups)).toEqual(refused(/Checked 1 items[^]*Problems found: 2/));
  });

  test("does not pass a folder with no data", async () => {
    expect(await benchstock(["verify"], { DATA_DIR: "nowhere" })).toEqual(refused(/no Benchstock data/));
  });
});
