import fs from "node:fs";
import zlib from "node:zlib";
import { fieldsOfKind } from "#domain/changes/index.js";
import { PROTOCOL, PROTOCOL_HEADER } from "#domain/protocol.js";
import { RECORDS } from "#domain/records.js";
import { inTransaction, openDatabase } from "../database/connection.js";
import { TABLE_OF_LIST } from "../database/queries/records.js";
import { openSqliteFile } from "../database/engines/sqlite.js";
import { memberships, transactions } from "../database/tables.js";
import { fingerprinter } from "../services/changes/fingerprint.js";
import { createWorkingSet } from "../services/changes/workingSet.js";
import { createWriter } from "../services/changes/writer.js";
import { backendForFile } from "./support/backend.js";
import { change, issue } from "./support/changes.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
let unit, item;

beforeEach(async () => {
  unit = await newUnit(backend);
  item = await unit.addItem({ quantity: 4 });
});

const readFixture = (name) => fs.readFileSync(new URL(`../../fixtures/0.1.0/${name}`, import.meta.url));

test("a change that release 0.1.0 applied is still known when it is repeated", async () => {
  const db = await openDatabase({ sqlite: openSqliteFile(zlib.gunzipSync(readFixture("benchstock.sqlite.gz"))) });
  const [key, text] = JSON.parse(readFixture("device.json")).benchstock.values.find(([name]) => /answered/.test(name));
  const [userId, orgId] = key.split("/").slice(3);
  const [{ change: applied, outcome }] = Object.values(JSON.parse(text).entries);
  const [actor] = await memberships.whereIn(db, orgId, "userId", [userId]);

  const writer = createWriter({ db, log: backend.services.log });
  const [repeat, other] = await writer.apply(actor, [applied, { ...applied, quantity: 1 }]);
  expect([repeat, other.refusal.code]).toMatchObject([outcome, "client_id_reused"]);
  expect(await transactions.where(db, orgId, "id = ?", [applied.clientId])).toHaveLength(1);
  await db.destroy();
});

test.each(["transaction", "transfer"])("one more field alters a %s's fingerprint only when it is used", (kind) => {
  const sent = { ...issue(item, 1), kind };
  const [before, after] = [[], ["added"]].map((more) => fingerprinter(kind, [...more, ...fieldsOfKind(kind)]));
  expect([after(sent), after({ ...sent, added: null })]).toEqual([before(sent), before(sent)]);
  expect(after({ ...sent, added: 1 })).not.toBe(before(sent));
});

describe("an app", () => {
  const push = (protocol, sent) => unit.lead.post("/changes", { changes: [sent] }).set(PROTOCOL_HEADER, protocol);

  test.each([
    ["of an older version", "app_outdated", PROTOCOL - 1, {}],
    ["of a newer version", "server_outdated", PROTOCOL + 1, {}],
    ["that sends a field which the server does not know", "server_outdated", PROTOCOL, { colour: "7" }],
    ["that sends a kind which the server does not know", "server_outdated", PROTOCOL, { kind: "kit.create" }],
  ])("%s gets %s, and can send the change later", async (_, code, protocol, fields) => {
    const sent = issue(item, 1);
    const { body, headers } = await push(protocol, { ...sent, ...fields }).expect(426);
    expect([body.code, headers[PROTOCOL_HEADER.toLowerCase()]]).toEqual([code, String(PROTOCOL)]);
    expect((await unit.readItem(item)).quantity).toBe(4);
    expect((await push(PROTOCOL, sent)).body.results).toMatchObject([{ status: 201 }]);
  });
});

test("an outside client's unknown field is ignored", async () => {
  const { body } = await unit.lead.post("/changes", { changes: [issue(item, 1, { colour: "7" })] }).expect(200);
  expect(body.results).toMatchObject([{ status: 201 }]);
});

test("only a lead settles a refused issue with another item", async () => {
  const other = await unit.addItem({ quantity: 1 });
  const refused = issue(item, 5);
  await unit.maintainer.post("/transactions", refused).expect(409);
  const replacement = () => issue(other, 0.001, { replaces: refused.clientId });
  await unit.maintainer.post("/transactions", replacement()).expect(403);
  expect((await unit.lead.get("/reviews")).body.reviews).toMatchObject([{ state: "open", itemId: item.id }]);
  await unit.lead.post("/transactions", replacement()).expect(201);
});

test("a lead can dismiss an issue that was refused because its new item was", async () => {
  const created = change("item.create", { ...item, id: undefined, sectionId: unit.sections.b.id });
  const drawn = issue({ id: created.clientId }, 1);
  const { body } = await unit.lead.post("/changes", { changes: [created, drawn] });
  expect(body.results.map(({ code }) => code)).toEqual(["forbidden", "not_found"]);
  await unit.lead.post(`/reviews/${drawn.clientId}/dismiss`, { note: "Entered again" }).expect(204);
});

test("reading a row that was not declared throws, and never looks like a missing row", () =>
  inTransaction(backend.services.db, async (trx) => {
    const rows = createWorkingSet(trx, unit.organization.id);
    await rows.load((state) => [state.section(state.item(item.id)?.sectionId), state.serial(item.id)]);
    expect([rows.state.section(item.sectionId).name, rows.state.serial(item.id)]).toEqual(["Main", undefined]);
    expect(() => rows.state.photo(item.id)).toThrow(/does not declare/);
    expect(() => rows.state.serialsOf(item.id)).toThrow(/does not declare/);
  }));

test.each(Object.values(RECORDS))("$list has a table that answers each of its look-ups", async ({ list, lookUps }) => {
  for (const columns of [["id"], ...Object.values(lookUps ?? {}).map(Object.keys)]) {
    const values = columns.map(() => "none");
    expect(await TABLE_OF_LIST[list].whereAny(backend.services.db, unit.organization.id, columns, [values])).toEqual(
      [],
    );
  }
});
