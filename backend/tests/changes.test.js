import { jest } from "@jest/globals";
import { v7 as uuid } from "uuid";
import { backendForFile } from "./support/backend.js";
import { change, issue, receive, turnIn } from "./support/changes.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
let unit, admin, lead, maintainer;

beforeEach(async () => {
  unit = await newUnit(backend);
  ({ admin, lead, maintainer } = unit);
});

const send = async (person, ...changes) => (await person.post("/changes", { changes }).expect(200)).body.results;
const answers = async (person, ...changes) =>
  (await send(person, ...changes)).map(({ status, code }) => code ?? status);
const reviewsOf = async (person) => (await person.get("/reviews").expect(200)).body.reviews;
const pull = async (person, query = "") => (await person.get(`/changes?${query}`).expect(200)).body;

describe("one id, one outcome", () => {
  test("a refusal is repeated even after the stock arrives, alone or in a batch", async () => {
    const item = await unit.addItem();
    const early = issue(item, 1);
    expect(await answers(maintainer, early)).toEqual(["insufficient_stock"]);
    await send(lead, receive(item, 5));
    expect(await answers(maintainer, early)).toEqual(["insufficient_stock"]);
    expect((await maintainer.post("/transactions", early).expect(409)).body.code).toBe("insufficient_stock");
    expect(await reviewsOf(lead)).toHaveLength(1);
  });

  test("an id with other content, or from another person, is refused and opens no review", async () => {
    const item = await unit.addItem({ quantity: 5 });
    const first = issue(item, 1);
    const reordered = Object.fromEntries(Object.entries(first).reverse());
    expect(await answers(maintainer, first, reordered, { ...first, quantity: 2 })).toEqual([
      201,
      201,
      "client_id_reused",
    ]);
    expect(await answers(lead, first)).toEqual(["client_id_reused"]);
    expect([(await unit.readItem(item)).quantity, await reviewsOf(admin)]).toEqual([4, []]);
  });

  test("a repeated edit does not undo a later one", async () => {
    const item = await unit.addItem();
    const first = { clientId: uuid(), location: "A-1" };
    await lead.patch(`/items/${item.id}`, first).expect(200);
    await lead.patch(`/items/${item.id}`, { location: "B-2" }).expect(200);
    expect(await answers(lead, { kind: "item.update", itemId: item.id, ...first })).toEqual([200]);
    expect((await unit.readItem(item)).location).toBe("B-2");
  });

  test("malformed and refused changes leave the rest of a batch alone", async () => {
    const item = await unit.addItem({ quantity: 2 });
    const batch = [null, { kind: "constructor" }, issue(item, 9), issue({ id: uuid() }, 1), issue(item, 2)];
    expect(await answers(maintainer, ...batch)).toEqual(["invalid", "invalid", "insufficient_stock", "not_found", 201]);
  });

  test("a batch has at most 500 changes, and a cursor of this epoch", async () => {
    await lead.post("/changes", { changes: Array(501).fill({}) }).expect(422);
    expect((await lead.post("/changes", { cursor: "other.1.1.0", changes: [] }).expect(409)).body.code).toBe("reset");
  });
});

test("JSON is refused past 8 levels, and brackets inside text are no levels", async () => {
  const nested = (levels) => (levels ? [nested(levels - 1)] : 'a\\"[[[[[[[[[{{{');
  await lead.post("/changes", { changes: nested(7) }).expect(200);
  expect((await lead.post("/changes", { changes: nested(8) }).expect(400)).body.message).toMatch(/8 levels/);
});

test("JSON is refused past 150,000 values, and commas inside text divide none", async () => {
  await lead.post("/changes", { changes: [], more: Array(149_999).fill(",,") }).expect(200);
  const { body } = await lead.post("/changes", { changes: [], more: Array(150_000).fill(1) }).expect(422);
  expect(body.message).toMatch(/150,000 values/);
});

describe("reviews", () => {
  async function refusedIssue() {
    const item = await unit.addItem({ quantity: 1 });
    const refused = issue(item, 2);
    await send(maintainer, refused);
    return { item, id: refused.clientId };
  }

  test("the author and the section's lead see what was typed; others do not", async () => {
    const { item, id } = await refusedIssue();
    const elsewhere = await unit.enroll("lead", { sectionIds: [unit.sections.b.id] });
    for (const person of [maintainer, lead, admin]) {
      expect(await reviewsOf(person)).toMatchObject([
        { id, itemId: item.id, code: "insufficient_stock", change: { quantity: 2 } },
      ]);
    }
    for (const person of [elsewhere, unit.viewer])
      expect([await reviewsOf(person), (await pull(person)).reviews]).toEqual([[], []]);
  });

  test("the author and the lead both resend it, and it lands once", async () => {
    const { item, id } = await refusedIssue();
    await send(lead, receive(item, 9));
    const both = await Promise.all(
      [maintainer, lead].map((person) => answers(person, issue(item, 2, { replaces: id }))),
    );
    expect(both.flat().sort()).toEqual([201, "already_settled"]);
    expect([(await unit.readItem(item)).quantity, await reviewsOf(admin)]).toEqual([8, []]);
  });

  test("a refused resend leaves the one review open, with the new attempt", async () => {
    const { item, id } = await refusedIssue();
    await send(maintainer, issue(item, 3, { replaces: id }));
    expect(await reviewsOf(lead)).toMatchObject([
      { id, change: { quantity: 2 }, lastAttempt: { change: { quantity: 3 } } },
    ]);
  });

  test("its author cannot make a refused issue go away without a lead", async () => {
    const { item, id } = await refusedIssue();
    const edit = change("item.update", { itemId: item.id, notes: "x", replaces: id });
    const dismissal = () => change("review.dismiss", { reviewId: id, note: "Entered twice" });
    expect(await answers(maintainer, edit, turnIn(item, 1, { replaces: id }), dismissal())).toEqual([
      "invalid",
      "invalid",
      "forbidden",
    ]);
    expect(await answers(lead, dismissal(), dismissal())).toEqual([204, "already_settled"]);
    expect(await reviewsOf(admin)).toEqual([]);
  });

  test("a turn-in stands or falls with its issue", async () => {
    const { item, id } = await refusedIssue();
    expect(await answers(maintainer, turnIn(item, 1, { undoes: id }))).toEqual(["issue_refused"]);
    await send(lead, receive(item, 1));
    expect(await answers(maintainer, issue(item, 2, { replaces: id }), turnIn(item, 1, { undoes: id }))).toEqual([
      201, 201,
    ]);
  });

  test("a queued issue that an edit has made invalid is kept for review", async () => {
    const item = await unit.addItem({ quantity: 3 });
    await lead.patch(`/items/${item.id}`, { category: "tool" }).expect(200);
    expect(await answers(maintainer, issue(item, 1, { jobRef: null }))).toEqual(["invalid"]);
    expect(await reviewsOf(lead)).toHaveLength(1);
  });
});

describe("pulls", () => {
  test("a first pull has every item but only the newest 1,000 transactions, in pages that split no change", async () => {
    const create = () =>
      change("item.create", {
        sectionId: unit.sections.a.id,
        nomenclature: "X",
        category: "other",
        unitOfIssue: "EA",
        quantity: 1,
      });
    for (let batch = 0; batch < 3; batch++) await send(lead, ...Array.from({ length: 500 }, create));
    const first = await pull(maintainer);
    const second = await pull(maintainer, `since=${first.cursor}`);
    expect([first.more, second.more]).toEqual([true, false]);
    expect(first.items.length + second.items.length).toBe(1500);
    expect(first.transactions.length + second.transactions.length).toBe(1000);
    expect(second.transactions.map(({ itemId }) => itemId)).toEqual(second.items.map(({ id }) => id));
  });

  test("a pull brings deletions, and the outcomes of the caller's own changes only", async () => {
    const item = await unit.addItem({ quantity: 2 });
    const { cursor } = await pull(maintainer);
    const [mine, theirs] = [issue(item, 1), issue(item, 1)];
    await send(maintainer, mine);
    await send(lead, theirs, change("item.delete", { itemId: item.id }));
    const page = await pull(maintainer, `since=${cursor}&unanswered=${mine.clientId},${theirs.clientId},${uuid()}`);
    expect(page).toMatchObject({
      items: [{ deletedAt: expect.any(String) }],
      outcomes: [{ clientId: mine.clientId, status: 201 }],
    });
  });

  test("a change of role answers reset", async () => {
    const { cursor } = await pull(maintainer);
    expect(await pull(maintainer, `since=${cursor}`)).toMatchObject({ cursor, reset: false, sections: [] });
    await admin.patch(`/members/${maintainer.member.id}`, { role: "lead" }).expect(200);
    expect(await pull(maintainer, `since=${cursor}`)).toMatchObject({
      reset: true,
      membership: { role: "lead" },
      sections: [{}, {}],
    });
  });
});

test.each([
  ["a commit that the cluster could not share", { code: "ER_ERROR_DURING_COMMIT", sqlState: "HY000" }],
  ["a node that has left the cluster", { code: "ER_UNKNOWN_COM_ERROR", sqlState: "08S01" }],
  ["a connection that the node has closed", { code: "ER_NET_READ_ERROR", sqlState: "08S01" }],
  ["a connection that was reset", { code: "ECONNRESET" }],
])("%s is answered as busy, and not as the change's own fault", async (_, fields) => {
  const item = await unit.addItem({ quantity: 2 });
  const failing = jest.spyOn(backend.services.db, "transact").mockImplementation(() => {
    throw Object.assign(new Error("Lost"), fields);
  });
  const { status, body } = await lead.post("/changes", { changes: [issue(item, 1)] });
  failing.mockRestore();
  expect([status, body.code]).toEqual([503, "busy"]);
});
