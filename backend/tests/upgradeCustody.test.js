import fs from "node:fs";
import zlib from "node:zlib";
import { v7 as uuid } from "uuid";
import { createTables } from "../../mobile/src/sync/tables.js";
import { upgradeTables } from "../../mobile/src/sync/upgrade.js";
import { openDatabase } from "../database/connection.js";
import { openSqliteFile } from "../database/engines/sqlite.js";
import { incidents, items, loans, memberships, people } from "../database/tables.js";
import { auditRecords } from "../services/auditRecords.js";
import { createWriter } from "../services/changes/writer.js";
import { turnIn } from "./support/changes.js";

const read = (name) => fs.readFileSync(new URL(`../../fixtures/0.1.0/${name}`, import.meta.url));
const { orgId, answers } = JSON.parse(read("about.json"));
const before = answers["/changes"];
const [wrench, meter] = ["WRENCH", "METER"].map((name) => before.items.find((item) => item.nomenclature === name));
let db;

async function upgrade(alter = () => {}) {
  const sqlite = openSqliteFile(zlib.gunzipSync(read("benchstock.sqlite.gz")));
  alter(sqlite);
  db = await openDatabase({ sqlite });
}
const all = (table) => table.where(db, orgId, "true");

afterEach(async () => {
  expect(await auditRecords(db)).toEqual([]);
  await db.destroy();
});

test("holdings become loans and people, with the ids that an offline device gives them, and no quantity changes", async () => {
  await upgrade();
  const onDevice = createTables();
  onDevice.merge(JSON.parse(JSON.stringify(before)));
  upgradeTables(onDevice);
  for (const loan of await all(loans)) expect(loan).toMatchObject(onDevice.rows.loans.get(loan.id));
  expect(await all(loans)).toEqual(
    expect.arrayContaining(answers["/signed-out"].holdings.map(expect.objectContaining)),
  );
  expect(await all(people)).toMatchObject([{ name: "Test mechanic" }]);
  for (const { id, quantity } of before.items) {
    expect(await items.byId(db, orgId, id)).toMatchObject({ quantity, needsRecount: false });
  }
});

test("a turn-in that names an issue from before the upgrade settles that person's loan, once", async () => {
  await upgrade();
  const undoes = before.transactions.find(({ type, itemId }) => type === "issue" && itemId === wrench.id).id;
  const [admin] = await memberships.where(db, orgId, "role = 'admin'");
  const changes = [1, 2].map(() => turnIn(wrench, 1, { undoes, toFrom: "Carrier" }));
  const outcomes = await createWriter({ db }).apply({ ...admin, displayName: "Test admin" }, changes);
  expect(outcomes.map(({ status }) => status)).toEqual([201, 409]);
  expect(await items.byId(db, orgId, wrench.id)).toMatchObject({ quantity: 2, quantityOut: 0 });
});

test("a tool that was turned in by someone who had none asks for a count, and an unserviceable serial is listed", async () => {
  await upgrade((sqlite) => {
    const copy = (table, where, fields) => {
      const row = { ...sqlite.prepare(`select * from ${table} where ${where}`).get(), ...fields };
      sqlite.prepare(`insert into ${table} values (${Object.keys(row).map(() => "?")})`).run(Object.values(row));
    };
    const back = { id: uuid(), version: 16, type: "turn_in", toFrom: "Mechanic", delta: 1000, balance: 2000 };
    copy("transactions", `itemId = '${wrench.id}' and type = 'issue'`, back);
    sqlite.exec(`update items set quantity = 2000 where id = '${wrench.id}'; update organizations set version = 16`);
    copy("serials", "true", { id: uuid(), serialNumber: "S-2", status: "unserviceable", holder: null, issueId: null });
  });
  expect(await items.byId(db, orgId, wrench.id)).toMatchObject({ quantity: 2, quantityOut: 1, needsRecount: true });
  expect(await all(incidents)).toMatchObject([{ itemId: meter.id, cause: "broken" }]);
});
