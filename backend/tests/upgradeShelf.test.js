import fs from "node:fs";
import zlib from "node:zlib";
import { v7 as uuid } from "uuid";
import { openDatabase } from "../database/connection.js";
import { openSqliteFile } from "../database/engines/sqlite.js";
import { items } from "../database/tables.js";

const read = (name) => fs.readFileSync(new URL(`../../fixtures/0.2.0/${name}`, import.meta.url));
const { orgId } = JSON.parse(read("about.json"));
const MINUTE = 60_000;

/** Upgrades release 0.2.0's database with one more item, whose ledger is some lines a minute apart. */
async function upgraded(fields, lines, alter) {
  const sqlite = openSqliteFile(zlib.gunzipSync(read("benchstock.sqlite.gz")));
  function copy(table, own) {
    const row = { ...sqlite.prepare(`select * from ${table} where orgId = ?`).get(orgId), ...own };
    sqlite.prepare(`insert into ${table} values (${Object.keys(row).map(() => "?")})`).run(Object.values(row));
  }
  const [itemId, ids] = [uuid(), lines.map(() => uuid())];
  const unflagged = { needsRecount: 0, isInDoubt: 0, quantityOut: 0, quantityMissing: 0, quantityUnrecorded: 0 };
  copy("items", { id: itemId, hasHistory: 1, deletedAt: null, ...unflagged, ...fields });
  lines.forEach(({ undoes, ...line }, at) => {
    const custody =
      fields.category === "tool" ? { outDelta: 0, missingDelta: 0 } : { outDelta: null, missingDelta: null };
    const place = { id: ids[at], itemId, version: 1000 + at, line: 0, occurredAt: at * MINUTE };
    copy("transactions", { ...place, ...custody, transferId: null, undoes: ids[undoes] ?? null, ...line });
    copy("outcomes", { clientId: ids[at], version: 1000 + at });
  });
  alter?.(copy, itemId);
  const quantities = () =>
    sqlite.prepare("select id, quantity, quantityOut, quantityMissing from items order by id").all();
  const before = quantities();
  const db = await openDatabase({ sqlite });
  expect(quantities()).toEqual(before);
  return items.byId(db, orgId, itemId).finally(() => db.destroy());
}

const line = (type, delta, fields) => ({ type, delta: delta * 1000, ...fields });
const [lost, restocked] = [line("lost", -1, { missingDelta: 1000 }), line("restock", 1, { missingDelta: -1000 })];
const [lent, back] = [line("issue", -1, { outDelta: 1000 }), line("turn_in", 1, { outDelta: -1000 })];
const undo = line("turn_in", 4, { undoes: 0 });

test.each([
  ["a surplus while one was lost", "tool", [lost, line("adjust", 1), restocked], true],
  ["a surplus while one was out", "tool", [lent, line("adjust", 1), back], true],
  [
    "a surplus that was counted before the turn-in and posted after",
    "tool",
    [lent, back, line("adjust", 1, { occurredAt: 1 })],
    true,
  ],
  ["a surplus with all on the shelf", "tool", [lent, back, line("adjust", 1)], false],
  ["an Undo after a count", "other", [line("issue", -4), line("adjust", 4), undo], true],
  ["an Undo before a count", "other", [line("issue", -4), undo, line("adjust", 1)], false],
])(
  "the upgrade changes no quantity, and after %s of a %s asks for a count or not",
  async (_, category, lines, needsRecount) => {
    expect(await upgraded({ category }, lines)).toMatchObject({ needsRecount });
  },
);

test("an unrecorded return that a count had cleared is listed again", async () => {
  const addReturn = (copy, itemId) => copy("unrecordedReturns", { id: uuid(), itemId, quantity: 1000, isOpen: 1 });
  expect(await upgraded({ category: "tool" }, [], addReturn)).toMatchObject({
    quantityUnrecorded: 1,
    needsRecount: true,
  });
});

test("parts that were issued before it can be turned in with no question", async () => {
  expect(await upgraded({ category: "other" }, [line("issue", -6), line("turn_in", 2)])).toMatchObject({
    quantityIssued: 4,
  });
});
