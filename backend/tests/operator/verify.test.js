import fs from "node:fs/promises";
import path from "node:path";
import { sealLedgers } from "../../database/migrations/017-journal.js";
import { query } from "../../database/table.js";
import { auditRecords } from "../../services/auditRecords.js";
import { keysOfPhoto } from "../../services/photos/store.js";
import { startBackend } from "../support/backend.js";
import { issue } from "../support/changes.js";
import { addPhoto, benchstock, installationsPerTest, refused, succeeded } from "../support/installation.js";
import { newUnit } from "../support/unit.js";

describe("the records", () => {
  let backend;
  const sql = (statement) => query(backend.services.db, statement, []);

  const lastVersion = async () => (await sql("select max(version) as last from transactions"))[0].last;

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
    [
      "update transactions set toFrom = 'Someone else' where delta = -500",
      /transaction .* \(OIL\) .* differs from its seal/,
    ],
    ["delete from transactions where version = (select max(version) from transactions)", /lacks a line/],
    ["update journal set madeAt = 5 where firstVersion = 1", /seal was altered/],
    ["delete from journal", /transaction .* \(OIL\) .* is the first that differs from its seal/],
    ["update memberships set status = 'removed' where role = 'admin'", /Test unit has no admin/],
  ])("disagree after: %s", async (statement, problem) => {
    for (const action of ["update", "delete"]) await sql(`drop trigger transactions_no_${action}`);
    await sql(statement.replace("(select max(version) from transactions)", await lastVersion()));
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

  test("names the first of eleven altered lines, and a printed seal finds out a chain that was made anew", async () => {
    const server = await start();
    const { admin, addItem } = await server.newUnit();
    const item = await addItem({ quantity: 100 });
    const changes = Array.from({ length: 30 }, (_, at) => issue(item, 1, { toFrom: at < 19 ? "Bay 1" : "Bay 2" }));
    await admin.post("/changes", { changes }).expect(200);
    const { seal } = (await admin.get("/seal").expect(200)).body;
    await admin.post("/transactions", issue(item, 1)).expect(201);
    const typed = seal.toLowerCase().replaceAll("-", " ").replaceAll("0", "O");
    expect(await server.run("verify", "--seal", typed)).toEqual(
      succeeded(/ledger of Test unit as of[^]*Everything agrees/),
    );

    await server.inDatabase(async (db) => {
      await query(db, "drop trigger transactions_no_update", []);
      await query(db, "update transactions set toFrom = 'Bay 3' where toFrom = 'Bay 2'", []);
    });
    expect(await server.run("verify")).toEqual(refused(`transaction ${changes[19].clientId} .*\nProblems found: 1`));
    await server.inDatabase(sealLedgers);
    expect(await server.run("verify")).toEqual(succeeded(/Everything agrees/));
    expect(await server.run("verify", "--seal", seal)).toEqual(refused(/No ledger here has the seal/));
  });

  test("does not pass a folder with no data", async () => {
    expect(await benchstock(["verify"], { DATA_DIR: "nowhere" })).toEqual(refused(/no Benchstock data/));
  });
});
