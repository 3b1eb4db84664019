import { jest } from "@jest/globals";
import { oppositeOf } from "#domain/changes/undo.js";
import { auditRecords } from "../services/auditRecords.js";
import { backendForFile } from "./support/backend.js";
import { adjust, change, issue, receive, turnIn } from "./support/changes.js";
import { newUnit } from "./support/unit.js";

const HOUR = 3600 * 1000;
const backend = backendForFile();
let unit, lead, maintainer;

beforeAll(async () => {
  unit = await newUnit(backend);
  ({ lead, maintainer } = unit);
});
afterEach(async () => {
  jest.restoreAllMocks();
  expect(await auditRecords(backend.services.db)).toEqual([]);
});

const inHours = (hours) => new Date(Date.now() + hours * HOUR).toISOString();
const post = async (person, sent) => (await person.post("/transactions", sent).expect(201)).body;
const editsOf = async ({ id }) => (await lead.get(`/items/${id}/edits`).expect(200)).body.edits;

describe("undo", () => {
  const undo = (person, transaction) =>
    person.post("/transactions", change("transaction", oppositeOf(transaction, { note: "Undone" })));

  test.each(["bench_stock", "tool"])(
    "takes back an issue, a turn-in and a receipt of %s, each once",
    async (category) => {
      const item = await unit.addItem({ category, quantity: 10 });
      await post(lead, issue(item, 3));
      for (const sent of [issue(item, 2), turnIn(item, 1), receive(item, 4)]) {
        const original = await post(lead, sent);
        expect((await undo(lead, original).expect(201)).body).toMatchObject({ undoes: original.id, balance: 7 });
        await undo(lead, original).expect(409);
      }
      expect(await unit.readItem(item)).toMatchObject({ quantityOut: category === "tool" ? 3 : 0, countedAt: null });
    },
  );

  test.each(["bench_stock", "tool"])("of an issue of %s that the server has lost adds no stock", async (category) => {
    const item = await unit.addItem({ category, quantity: 10 });
    const lost = issue(item, 3);
    const changes = [change("transaction", oppositeOf({ ...lost, id: lost.clientId }, { note: "Undone" }))];
    const [result] = (await lead.post("/changes", { changes })).body.results;
    expect(result).toMatchObject({ status: category === "tool" ? 409 : 404, reviewId: changes[0].clientId });
    expect((await unit.readItem(item)).quantity).toBe(10);
  });

  test("of a receipt needs the right to adjust", async () => {
    const receipt = await post(lead, receive(await unit.addItem(), 4));
    await undo(maintainer, receipt).expect(403);
  });

  test("of an unrecorded turn-in opens no loan, and the request for a count goes", async () => {
    const tool = await unit.addItem({ category: "tool", quantity: 1 });
    await undo(maintainer, await post(maintainer, turnIn(tool, 1, { unrecorded: true }))).expect(201);
    expect(await unit.readItem(tool)).toMatchObject({ quantity: 1, quantityOut: 0, needsRecount: false });
  });

  test("of a serial's turn-in gives it back to its holder, and not to whoever carried it", async () => {
    const meter = await unit.addSerialized(["S1"]);
    await post(maintainer, issue(meter, meter.serials[0], { toFrom: "Holder" }));
    await undo(maintainer, await post(maintainer, turnIn(meter, meter.serials[0], { toFrom: "Carrier" }))).expect(201);
    expect((await unit.readItem(meter)).serials).toMatchObject([{ status: "issued", holder: "Holder" }]);
  });

  test("lets a consumable come back in parts, up to what was issued", async () => {
    const item = await unit.addItem({ quantity: 5 });
    const undoes = (await post(lead, issue(item, 3))).id;
    const { body } = await lead.post("/changes", { changes: [1, 2, 1].map((part) => turnIn(item, part, { undoes })) });
    expect(body.results.map(({ code }) => code)).toEqual([undefined, undefined, "already_undone"]);
  });
});

test("a corrected issue names who made it and who corrected it", async () => {
  const item = await unit.addItem({ quantity: 1 });
  const refused = issue(item, 2);
  await maintainer.post("/transactions", refused).expect(409);
  expect(await post(lead, issue(item, 1, { replaces: refused.clientId }))).toMatchObject({
    userName: "Test maintainer",
    correctedByName: "Test lead",
  });
});

describe("an item's history", () => {
  test("keeps a note that was overwritten, a move, a new NIIN and a renumbered serial", async () => {
    const meter = await unit.addSerialized(["S1"], { niin: "5310-00-123-4567" });
    const edit = (person, fields) => person.patch(`/items/${meter.id}`, fields).expect(200);
    await edit(lead, { notes: "Newer" });
    await edit(maintainer, { notes: "Written offline", occurredAt: inHours(-1) });
    await edit(lead, { notes: "Written offline" });
    await lead.patch(`/serials/${meter.serials[0].id}`, { serialNumber: "S2" }).expect(200);
    await edit(unit.admin, { niin: "007654321", sectionId: unit.sections.b.id });
    expect(await editsOf(meter)).toMatchObject([
      {
        fields: {
          niin: { from: "001234567", to: "007654321" },
          fsc: { from: "5310", to: null },
          sectionId: { from: unit.sections.a.id },
        },
      },
      { fields: { serialNumber: { from: "S1", to: "S2" } } },
      { userName: "Test maintainer", fields: { notes: { from: "Newer", to: "Written offline" } } },
      { userName: "Test lead" },
    ]);
  });

  test("shows a deletion, which adjusts the stock to zero and writes off what was broken", async () => {
    const [item, meter] = [await unit.addItem({ quantity: 20 }), await unit.addSerialized(["S1", "S2"])];
    await lead.patch(`/serials/${meter.serials[0].id}`, { status: "unserviceable", note: "Cracked" }).expect(200);
    expect((await lead.delete(`/items/${item.id}`, { expected: 0 })).body.code).toBe("stock_moved");
    for (const { id } of [item, meter]) await lead.delete(`/items/${id}`).expect(204);
    expect((await unit.ledgerOf(item))[0]).toMatchObject({ type: "adjust", delta: -20, balance: 0 });
    expect((await unit.ledgerOf(meter)).slice(0, 2)).toMatchObject([{ delta: -1, balance: 0 }, { type: "write_off" }]);
    expect(await editsOf(item)).toMatchObject([{ userName: "Test lead", fields: { deletedAt: { from: null } } }]);
  });
});

describe("clocks", () => {
  /** Sends what happened some hours ago from a phone whose clock is wrong by `error` hours. */
  const sendLate = (sent, { hoursAgo, error }) =>
    lead.post("/changes", { sentAt: inHours(error), changes: [{ ...sent, occurredAt: inHours(error - hoursAgo) }] });
  const hoursAgoOf = ({ occurredAt }) => Math.round((Date.now() - Date.parse(occurredAt)) / HOUR);

  test.each([-27 * 365 * 24, -24, 2])("a phone that is wrong by %d hours is corrected", async (error) => {
    const item = await unit.addItem({ quantity: 1 });
    await sendLate(issue(item, 1), { hoursAgo: 3, error }).expect(200);
    expect(hoursAgoOf((await unit.ledgerOf(item)).find(({ type }) => type === "issue"))).toBe(3);
  });

  test.each([
    ["that is still fast", { sentAt: 2 }],
    ["that has since been set right", { sentAt: 0, lastSync: { at: Date.now() - 5 * HOUR, error: -2 * HOUR } }],
  ])("an issue from before a count, by a clock %s, is not taken twice", async (_, { sentAt, lastSync }) => {
    const item = await unit.addItem({ quantity: 30 });
    await post(lead, adjust(item, -10, { expected: 30, occurredAt: inHours(-2) }));
    const sent = issue(item, 10, { occurredAt: inHours(2 - 3), lastSync });
    await lead.post("/changes", { sentAt: inHours(sentAt), changes: [sent] }).expect(200);
    // Only a clock that was set leaves it open which side of the count the issue was on.
    expect(await unit.readItem(item)).toMatchObject({ quantity: 20, needsRecount: !!lastSync });
  });

  test("a recount clears its flag after the server's clock has run 20 days ahead and come back", async () => {
    const item = await unit.addItem({ quantity: 10 });
    const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 480 * HOUR);
    await post(lead, adjust(item, 0, { expected: 10 }));
    clock.mockRestore();
    await post(lead, issue(item, 1));
    expect((await unit.readItem(item)).needsRecount).toBe(false);
    await post(lead, issue(item, 1, { occurredAt: inHours(-1) }));
    expect((await unit.readItem(item)).needsRecount).toBe(true);
    await post(lead, adjust(item, 0, { expected: 8 }));
    expect((await unit.readItem(item)).needsRecount).toBe(false);
  });
});
