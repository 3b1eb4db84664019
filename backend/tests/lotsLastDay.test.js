import { jest } from "@jest/globals";
import { ITEMS_PER_PART } from "#domain/changes/counts.js";
import { openPhone } from "../../simulation/phone.js";
import { adjust, change, issue, receive } from "./support/changes.js";
import { startCount } from "./support/counts.js";
import { backend, lotsOf, shelf, shelfForFile, SOON, unit } from "./support/lots.js";

shelfForFile();

describe.each([
  ["UTC-10, though that day is over in UTC", -600, "2020-03-11T05:00:00Z"],
  ["UTC+12, though that day goes on in UTC", 720, "2020-03-10T15:00:00Z"],
])("a lot is good to the end of its last day at %s", (_, utcOffset, occurredAt) => {
  const then = { occurredAt, utcOffset };
  const afterTakingOne = utcOffset < 0 ? "3: LAST 1, SOON 2" : "3: LAST 2, SOON 1";
  const before = { occurredAt: "2020-03-01T00:00:00Z" };
  let item;

  beforeEach(async () => {
    item = await unit.addItem(before);
    const last = { lot: "LAST", dueOn: "2020-03-10" };
    await shelf.send(receive(item, 2, { ...last, ...before }), receive(item, 2, { ...SOON, ...before }));
  });

  test.each([
    ["an issue", () => issue(item, 1, then)],
    ["an adjustment", () => adjust(item, -1, then)],
    ["a count of one item", () => adjust(item, undefined, { counted: 3, ...then })],
  ])("for %s", async (_, take) => {
    await shelf.send(take());
    expect(await lotsOf(item)).toBe(afterTakingOne);
  });

  test("for a phone there, which says where it is", async () => {
    const phone = openPhone({ server: backend.url, person: unit.lead });
    await phone.syncOnce();
    const offset = jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(-utcOffset);
    await phone.submit(adjust(item, -1, { occurredAt })).finally(() => offset.mockRestore());
    await phone.syncOnce();
    expect(await lotsOf(item)).toBe(afterTakingOne);
  });

  test.each([0, ITEMS_PER_PART])("for a count with %i other items, by the day that it was made", async (others) => {
    const count = await startCount(unit);
    await count.line(item, 3, { occurredAt }).expect(201);
    const fields = { sectionId: item.sectionId, nomenclature: "RAG", category: "other", unitOfIssue: "EA" };
    const rags = Array.from({ length: others }, () => change("item.create", fields));
    const lines = rags.map(({ clientId }) => change("count.line", { countId: count.id, itemId: clientId, counted: 0 }));
    if (others) await shelf.send(...rags, ...lines);
    await count.finish().expect(200);
    await count.post({ utcOffset }).expect(200);
    expect(await lotsOf(item)).toBe(afterTakingOne);
  });

  test("for an issue that arrives after the lot's write-off, which asks for a count only if it was good", async () => {
    await shelf.send(adjust(item, -2, { lot: "LAST" }), issue(item, 1, then));
    expect(await shelf.standing(item)).toBe(utcOffset < 0 ? "1 in, asks" : "1 in");
  });
});
