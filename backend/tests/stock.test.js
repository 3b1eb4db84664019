import { backendForFile } from "./support/backend.js";
import { adjust, change, issue, receive, turnIn } from "./support/changes.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
let unit, admin, lead, maintainer;

beforeAll(async () => {
  unit = await newUnit(backend);
  ({ admin, lead, maintainer } = unit);
});

const post = (person, transaction) => person.post("/transactions", transaction);
const quantityOf = async (item) => (await unit.readItem(item)).quantity;
const statuses = (answers) => answers.map(({ status }) => status).sort();

describe("quantities", () => {
  test("an opening quantity is a receipt, and each transaction records its balance", async () => {
    const item = await unit.addItem({ quantity: 10 });
    await post(maintainer, issue(item, 6)).expect(201);
    await post(maintainer, turnIn(item, 1)).expect(201);
    await post(lead, receive(item, 20, { jobRef: "DOC-1" })).expect(201);
    expect((await unit.ledgerOf(item)).map(({ type, delta, balance }) => [type, delta, balance])).toEqual([
      ["receive", 20, 25],
      ["turn_in", 1, 5],
      ["issue", -6, 4],
      ["receive", 10, 10],
    ]);
  });

  test("Confirm tapped three times makes one transaction", async () => {
    const item = await unit.addItem({ quantity: 10 });
    const once = issue(item, 1);
    const answers = await Promise.all([1, 2, 3].map(() => post(maintainer, once)));
    const later = await post(maintainer, once).expect(201);
    for (const answer of answers) expect([answer.status, answer.body]).toEqual([201, later.body]);
    expect(await quantityOf(item)).toBe(9);
  });

  test("two people issue the last five at once, and one is refused", async () => {
    const item = await unit.addItem({ quantity: 5 });
    expect(statuses(await Promise.all([maintainer, lead].map((who) => post(who, issue(item, 5)))))).toEqual([201, 409]);
    expect(await quantityOf(item)).toBe(0);
  });

  test("0.1 gallons issued three times from 0.3 leaves exactly 0", async () => {
    const item = await unit.addItem({ category: "pol", unitOfIssue: "GL", quantity: 0.3 });
    for (let times = 0; times < 3; times++) await post(maintainer, issue(item, 0.1)).expect(201);
    expect(await quantityOf(item)).toBe(0);
  });

  test("two leads both count 8 against 10, and the stock is 8", async () => {
    const item = await unit.addItem({ quantity: 10 });
    await post(lead, adjust(item, -2, { expected: 10 })).expect(201);
    const second = adjust(item, -2, { expected: 10 });
    expect((await post(admin, second).expect(409)).body.code).toBe("stock_moved");
    expect(await quantityOf(item)).toBe(8);
    expect((await lead.get("/reviews")).body.reviews.map(({ id }) => id)).toContain(second.clientId);
  });

  test("an issue from before the latest count, of more than that was short, lands and asks for a recount", async () => {
    const item = await unit.addItem({ quantity: 10 });
    await post(lead, adjust(item, -2, { expected: 10 })).expect(201);
    await post(maintainer, issue(item, 4, { occurredAt: "2020-01-01T00:00:00Z" })).expect(201);
    expect(await unit.readItem(item)).toMatchObject({ quantity: 6, needsRecount: true });
    await post(lead, adjust(item, 0, { expected: 6 })).expect(201);
    expect(await unit.readItem(item)).toMatchObject({ quantity: 6, needsRecount: false });
  });

  test("a phone's clock cannot date a transaction in the future", async () => {
    const item = await unit.addItem({ quantity: 1 });
    const { body } = await post(maintainer, issue(item, 1, { occurredAt: "9999-12-31T23:59:00-12:00" })).expect(201);
    expect(body.occurredAt).toBe(body.createdAt);
  });

  test.each([
    ["quantity", { quantity: 0 }],
    ["quantity", { quantity: -1 }],
    ["quantity", { quantity: "1" }],
    ["quantity", { quantity: 0.0001 }],
    ["quantity", { quantity: 1.5 }],
    ["toFrom", { toFrom: "  " }],
    ["jobRef", { jobRef: "" }],
    ["clientId", { clientId: undefined }],
    ["note", { type: "adjust", note: "no" }],
    ["quantity", { type: "receive", quantity: 999_999_999 }],
  ])("a tool's transaction with a bad %s is refused: %j", async (field, fields) => {
    const tool = await unit.addItem({ category: "tool", quantity: 3 });
    const { body } = await post(lead, issue(tool, 1, fields)).expect(422);
    expect(Object.keys(body.details)).toEqual([field]);
    expect(await quantityOf(tool)).toBe(3);
  });
});

describe("serials", () => {
  test("an issue records the holder, and an unserviceable turn-in adds nothing", async () => {
    const item = await unit.addSerialized(["S1", "S2", "S3"]);
    const [serial] = item.serials;
    await post(maintainer, issue(item, serial)).expect(201);
    const issued = await unit.readItem(item);
    expect([issued.quantity, issued.serials[0].status, issued.serials[0].holder]).toEqual([
      2,
      "issued",
      "Test mechanic",
    ]);
    const { body } = await post(maintainer, turnIn(item, serial, { serialStatus: "unserviceable" })).expect(201);
    expect(body).toMatchObject({ delta: 0, balance: 2 });
    expect((await unit.readItem(item)).serials[0]).toMatchObject({ status: "unserviceable", holder: null });
  });

  test("two people issue one serial at once, and one is refused", async () => {
    const item = await unit.addSerialized(["S1"]);
    const answers = await Promise.all([maintainer, lead].map((who) => post(who, issue(item, item.serials[0]))));
    expect(statuses(answers)).toEqual([201, 409]);
    expect(await quantityOf(item)).toBe(0);
  });

  test("a serial number is unique within its item, whatever its case or spaces", async () => {
    const item = await unit.addSerialized(["S1", "S2"]);
    expect((await lead.post(`/items/${item.id}/serials`, { serialNumber: " s1 " })).body.code).toBe("duplicate_serial");
    expect((await lead.patch(`/serials/${item.serials[1].id}`, { serialNumber: "s1" })).body.code).toBe(
      "duplicate_serial",
    );
    expect(await quantityOf(item)).toBe(2);
  });

  test("a batch sees the serial numbers that it frees and takes", async () => {
    const item = await unit.addSerialized(["S1", "S2"]);
    const add = (serialNumber) => change("serial.create", { itemId: item.id, serialNumber });
    const rename = (serialId, serialNumber) => change("serial.update", { serialId, serialNumber });
    const added = add("S1");
    const changes = [rename(item.serials[0].id, "S9"), added, add("S9"), rename(added.clientId, "S2")];
    expect((await lead.post("/changes", { changes })).body.results.map(({ status }) => status)).toEqual([
      200, 201, 409, 409,
    ]);
  });

  test("a status change needs a note and posts an adjustment", async () => {
    const item = await unit.addSerialized(["S1"]);
    const route = `/serials/${item.serials[0].id}`;
    await lead.patch(route, { status: "turned_in" }).expect(422);
    await lead.patch(route, { status: "issued", note: "By hand" }).expect(422);
    await lead.patch(route, { status: "turned_in", note: "Sent to depot" }).expect(200);
    expect((await unit.ledgerOf(item))[0]).toMatchObject({ type: "adjust", delta: -1, balance: 0, serialNumber: "S1" });
  });

  test("a serialized item takes no plain quantity, and no other item's serial", async () => {
    const [item, other] = [await unit.addSerialized(["S1"]), await unit.addSerialized(["S1"])];
    await post(lead, issue(item, 1)).expect(422);
    await post(lead, receive(item, 1)).expect(422);
    await post(lead, issue(item, other.serials[0])).expect(404);
  });
});

describe("items", () => {
  test("edits of different fields both hold, and no edit sets a quantity", async () => {
    const item = await unit.addItem({ quantity: 3, niin: "5310-00-123-4567" });
    await lead.patch(`/items/${item.id}`, { location: "A-1" }).expect(200);
    await maintainer.patch(`/items/${item.id}`, { notes: "Top shelf" }).expect(200);
    await lead.patch(`/items/${item.id}`, { quantity: 99 }).expect(422);
    expect(await unit.readItem(item)).toMatchObject({
      location: "A-1",
      notes: "Top shelf",
      quantity: 3,
      niin: "001234567",
    });
  });

  test("history fixes the unit of issue and whether the item is serialized", async () => {
    const [unused, used] = [await unit.addItem(), await unit.addItem({ quantity: 1.5 })];
    await lead.patch(`/items/${unused.id}`, { unitOfIssue: "BX", category: "serialized" }).expect(200);
    for (const edit of [{ unitOfIssue: "BX" }, { category: "serialized" }, { category: "tool" }]) {
      await lead.patch(`/items/${used.id}`, edit).expect(422);
    }
  });

  test("an item is deleted only once everything is back, and its history stays", async () => {
    const tool = await unit.addItem({ category: "tool", quantity: 2 });
    await post(maintainer, issue(tool, 2)).expect(201);
    await post(maintainer, turnIn(tool, 1, { toFrom: "test  MECHANIC" })).expect(201);
    const { holdings } = (await lead.get("/signed-out")).body;
    expect(holdings.filter(({ itemId }) => itemId === tool.id)).toMatchObject([
      { holder: "Test mechanic", quantity: 1 },
    ]);
    expect((await lead.delete(`/items/${tool.id}`)).body.code).toBe("item_in_use");
    await post(maintainer, turnIn(tool, 1)).expect(201);
    await lead.delete(`/items/${tool.id}`).expect(204);
    expect((await post(maintainer, issue(tool, 1))).body.code).toBe("item_deleted");
    expect(await unit.ledgerOf(tool)).toHaveLength(5);
  });

  test("the log still names a member who was removed, and an item that was renamed", async () => {
    const leaver = await unit.enroll("maintainer");
    const tool = await unit.addItem({ category: "tool", nomenclature: "WRENCH", quantity: 1 });
    await post(leaver, issue(tool, 1)).expect(201);
    await admin.patch(`/members/${leaver.member.id}`, { status: "removed" }).expect(200);
    await admin.patch(`/items/${tool.id}`, { nomenclature: "SPANNER", sectionId: unit.sections.b.id }).expect(200);
    expect((await unit.ledgerOf(tool)).find(({ type }) => type === "issue")).toMatchObject({
      userName: "Test maintainer",
      nomenclature: "WRENCH",
      sectionName: "Main",
    });
  });
});
