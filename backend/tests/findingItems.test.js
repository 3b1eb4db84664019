import { jest } from "@jest/globals";
import fc from "fast-check";
import { searchTextOfItem, searchTextOfSerial, wordsOf } from "#domain/search.js";
import { backendForFile } from "./support/backend.js";
import { change } from "./support/changes.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
afterEach(() => jest.useRealTimers());

const idsOf = (items) => items.map(({ id }) => id).sort();
const find = async ({ viewer }, query) => idsOf((await viewer.get("/items").query(query).expect(200)).body.items);

/** Only a large organization's searches use the index. */
const countAsLarge = ({ organization }) =>
  backend.services.db.updateTable("stockCounts").set({ items: 100_000 }).where("orgId", "=", organization.id).execute();

test("a search finds what reading every item would, after renames and whatever another organization holds", async () => {
  const [unit, other] = [await newUnit(backend), await newUnit(backend, "Other test unit")];
  const pieces = fc.constantFrom("ab", "BA", "Ö", "🔧", '"', "*", "(", ":", "OR", "NEAR", "-", " ", "12");
  const words = (maxLength) => fc.array(pieces, { minLength: 1, maxLength }).map((parts) => parts.join(""));
  const names = fc.sample(words(8), { seed: 3, numRuns: 80 }).map((name) => `x${name}`);
  const items = [];
  for (let turn = 0; turn < 20; turn++) {
    await other.addItem({ nomenclature: names[0] });
    const { id, serials } = await unit.addSerialized([names.shift()]);
    await unit.admin.patch(`/items/${id}`, { nomenclature: names.shift() }).expect(200);
    if (turn % 2) await unit.admin.patch(`/serials/${serials[0].id}`, { serialNumber: names.shift() }).expect(200);
    items.push((await unit.admin.get(`/items/${id}`)).body);
  }

  let hits = 0;
  const property = fc.asyncProperty(words(4), async (q) => {
    const expected = items.filter((item) => {
      const texts = [searchTextOfItem(item), ...item.serials.map(searchTextOfSerial)];
      return wordsOf(q).every((term) => texts.some((text) => text.includes(term)));
    });
    expect(await find(unit, { q })).toEqual(idsOf(expected));
    if (q.length > 2 && expected.length) hits++;
  });
  await fc.assert(property, { seed: 7, numRuns: 100 });
  await countAsLarge(unit);
  await fc.assert(property, { seed: 7, numRuns: 300 });
  expect(hits).toBeGreaterThan(20);
});

test("a word that thousands of items have is found too, alone and with a rare one", async () => {
  const unit = await newUnit(backend);
  const fields = { sectionId: unit.sections.a.id, category: "other", unitOfIssue: "EA" };
  const changes = Array.from({ length: 2500 }, (_, at) =>
    change("item.create", { ...fields, nomenclature: `WASHER N${at}N` }),
  );
  const { clientId } = changes[2400];
  while (changes.length) await unit.admin.post("/changes", { changes: changes.splice(0, 500) }).expect(200);
  await countAsLarge(unit);
  expect(await find(unit, { q: "washer", limit: 1000 })).toHaveLength(1000);
  expect(await find(unit, { q: "washer n2400n" })).toEqual([clientId]);
});

test("updatedSince misses nothing when the server's clock goes back", async () => {
  const unit = await newUnit(backend);
  const start = Date.now();
  const at = (seconds) => new Date(start + seconds * 1000);
  const doNotFake = ["nextTick", "setImmediate", "setTimeout", "clearTimeout", "setInterval", "clearInterval"];
  jest.useFakeTimers({ doNotFake });
  const written = [];
  for (const seconds of [10, 30, 20, 20.5, 5, 40]) {
    jest.setSystemTime(at(seconds));
    written.push({ seconds, ...(await unit.addItem()) });
  }
  for (const since of [0, 10, 15, 20.2, 30, 35, 41]) {
    const expected = written.filter(({ seconds }) => seconds >= since);
    expect(await find(unit, { updatedSince: at(since).toISOString() })).toEqual(idsOf(expected));
  }
});
