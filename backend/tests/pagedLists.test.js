import fc from "fast-check";
import * as v from "valibot";
import { listOf } from "#domain/lists.js";
import { canSeeReview } from "#domain/permissions.js";
import { MAX_OPEN_REVIEWS } from "../services/changes/reviewBound.js";
import { backendForFile } from "./support/backend.js";
import { adjust, change, issue, receive } from "./support/changes.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();

async function everyPage(person, route, list, limit) {
  const rows = [];
  for (let after = ""; after !== null;) {
    const { body } = await person.get(route).query({ limit, after }).expect(200);
    expect(body[list].length).toBeLessThanOrEqual(limit);
    rows.push(...body[list]);
    after = body.next;
  }
  return rows;
}

const idsOf = (rows) => rows.map(({ id }) => id);

test("any combination of the log's filters gives, page by page, what filtering the whole log gives", async () => {
  const { admin, lead, sections, addItem } = await newUnit(backend);
  const gone = (await admin.post("/sections", { name: "Closed since" })).body;
  const items = await Promise.all(
    [sections.a, sections.b, gone].map(({ id }) => addItem({ sectionId: id, quantity: 99 })),
  );
  const dayOf = (at) => `2020-01-0${1 + (at % 5)}T00:00:00.000Z`;
  const moves = (item) =>
    Array.from({ length: 12 }, (_, at) => [issue, receive, adjust][at % 3](item, 1, { occurredAt: dayOf(at) }));
  await admin.post("/changes", { changes: items.flatMap(moves) }).expect(200);
  await admin.patch(`/items/${items[2].id}`, { sectionId: sections.a.id }).expect(200);
  await admin.delete(`/sections/${gone.id}`).expect(204);
  await lead.post("/changes", { changes: [items[0], items[2]].flatMap(moves) }).expect(200);
  const all = await everyPage(admin, "/transactions", "transactions", 1000);
  // Some of these are older than an adjustment that had seen them, and add a line that takes it back.
  expect(all.filter(({ explainedBy }) => !explainedBy)).toHaveLength(65);

  const filters = fc.record(
    {
      item: fc.constantFrom(...idsOf(items)),
      user: fc.constantFrom(admin.user.id, lead.user.id),
      type: fc.constantFrom("issue", "receive", "turn_in"),
      section: fc.subarray(idsOf([sections.a, sections.b, gone]), { minLength: 1 }),
      from: fc.constantFrom(dayOf(1), dayOf(2)),
      to: fc.constant(dayOf(4)),
    },
    { requiredKeys: [] },
  );
  async function holds(filter) {
    const { item, user, type, section, from = "", to = "9" } = filter;
    const expected = all.filter(
      (row) =>
        [item ?? row.itemId, user ?? row.userId, type ?? row.type].join() ===
          [row.itemId, row.userId, row.type].join() &&
        (!section || section.includes(row.sectionId)) &&
        row.occurredAt >= from &&
        row.occurredAt < to,
    );
    const route = `/transactions?${new URLSearchParams(filter)}`;
    expect(idsOf(await everyPage(admin, route, "transactions", 7))).toEqual(idsOf(expected));
  }
  await fc.assert(fc.asyncProperty(filters, holds), { seed: 17, numRuns: 80 });
});

test("each role pages through the reviews that are its to see, and the summary counts the rest", async () => {
  const { admin, lead, maintainer, viewer, sections, addItem } = await newUnit(backend);
  const [own, other] = [await addItem(), await addItem({ sectionId: sections.b.id })];
  const changes = () => [
    ...[own, other, { id: sections.a.id }].map((item) => issue(item, 5)),
    change("transfer", { itemId: other.id, toSectionId: sections.a.id, quantity: 5 }),
  ];
  const people = [admin, lead, maintainer, viewer];
  for (const person of people) await person.post("/changes", { changes: changes() }).expect(200);
  const all = (await admin.get("/reviews")).body.reviews;
  expect(all).toHaveLength(16);

  for (const person of people) {
    const visible = all.filter((review) => canSeeReview(person.member, review));
    expect(idsOf(await everyPage(person, "/reviews", "reviews", 3))).toEqual(idsOf(visible));
    expect((await person.get("/summary")).body).toMatchObject({
      openReviews: 16,
      unreadableReviews: 16 - visible.length,
    });
  }
});

test("one member's open reviews are bounded, and a refusal past that still has its answer", async () => {
  const { admin, lead, viewer, addItem } = await newUnit(backend);
  const item = await addItem();
  async function reviewIdsOf(person, count) {
    const changes = Array.from({ length: count }, () => issue(item, 1));
    return (await person.post("/changes", { changes }).expect(200)).body.results.map(({ reviewId }) => reviewId);
  }
  const reviewIds = [];
  while (reviewIds.length < MAX_OPEN_REVIEWS) reviewIds.push(...(await reviewIdsOf(viewer, 400)));
  expect([reviewIds.length, reviewIds.filter(Boolean).length]).toEqual([1200, MAX_OPEN_REVIEWS]);
  expect((await viewer.post("/transactions", issue(item, 1)).expect(403)).body.message).toMatch(/stays on your device/);
  expect(await reviewIdsOf(lead, 1)).toEqual([expect.any(String)]);

  await admin.post(`/reviews/${reviewIds[0]}/dismiss`, { note: "Not needed" }).expect(204);
  expect(await reviewIdsOf(viewer, 2)).toEqual([expect.any(String), undefined]);
  expect((await admin.get("/summary")).body.openReviews).toBe(MAX_OPEN_REVIEWS + 1);
});

test("an item's serials come in pages", async () => {
  const { admin, addSerialized } = await newUnit(backend);
  const item = await addSerialized(["A/1", "É 2", "b&3", "C=4", "D5"]);
  expect([item.serials.length, item.next]).toEqual([5, null]);
  expect(await everyPage(admin, `/items/${item.id}`, "serials", 2)).toEqual(item.serials);
});

test("members come in pages, also those who share a name", async () => {
  const { admin, viewer, enroll } = await newUnit(backend);
  await Promise.all([enroll("lead"), enroll("lead")]);
  await admin.patch(`/members/${(await enroll("lead")).member.id}`, { status: "removed" }).expect(200);
  for (const [person, count] of [
    [admin, 7],
    [viewer, 6],
  ]) {
    const { members, next } = (await person.get("/members")).body;
    expect([members.length, next]).toEqual([count, null]);
    expect(await everyPage(person, "/members", "members", 1)).toEqual(members);
  }
});

test("a list is refused by its length, or else by its first wrong element, without reading the rest", () => {
  let looked = 0;
  const schema = v.object({
    ids: listOf(
      v.custom(() => !++looked, "Wrong."),
      5,
      "Not a list.",
      "Too long.",
    ),
  });
  const refusalOf = (ids) =>
    v.safeParse(schema, { ids }, { abortPipeEarly: true }).issues.map(({ message }) => message);
  expect([{ length: 1 }, Array(6).fill(1), Array(5).fill(1)].map(refusalOf)).toEqual([
    ["Not a list."],
    ["Too long."],
    ["Wrong."],
  ]);
  expect(looked).toBe(1);
});
