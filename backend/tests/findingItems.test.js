import { jest } from "@jest/globals";
import fc from "fast-check";
import { nearSearch } from "#domain/nearSearch.js";
import { listKeyOf, sortedByKey } from "#domain/order.js";
import { searchTextOfItem, searchTextOfSerial } from "#domain/search.js";
import { exactSearch, NO_MATCH } from "#domain/searchQuery.js";
import { backendForFile } from "./support/backend.js";
import { change } from "./support/changes.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();
afterEach(() => jest.useRealTimers());

const idsOf = (items) => items.map(({ id }) => id).sort();
const find = async ({ viewer }, query) => idsOf((await viewer.get("/items").query(query).expect(200)).body.items);

/** The ids on every page, in order. */
async function findInPages({ viewer }, query) {
  const ids = [];
  for (let after = ""; after !== null;) {
    const { items, next } = (
      await viewer
        .get("/items")
        .query({ ...query, after })
        .expect(200)
    ).body;
    ids.push(...items.map(({ id }) => id));
    after = next;
  }
  return ids;
}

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

  function rankedBy(search) {
    const rankOf = (item) => search.rank(item.serials.map(searchTextOfSerial).join("") + searchTextOfItem(item));
    return sortedByKey(
      items.filter((item) => rankOf(item) !== NO_MATCH),
      (item) => rankOf(item) + listKeyOf(item),
    );
  }
  let hits = 0;
  const property = fc.asyncProperty(words(4), async (q) => {
    fc.pre(!!exactSearch(q));
    const lists = [exactSearch(q), nearSearch(q)].filter(Boolean).map(rankedBy);
    const at = lists.findIndex(({ length }) => length);
    expect(await findInPages(unit, { q, limit: 7 })).toEqual((lists[at] ?? []).map(({ id }) => id));
    if (at >= 0) hits++;
  });
  await fc.assert(property, { seed: 7, numRuns: 200 });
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
  const inNameOrder = await findInPages(unit, { q: "washer", limit: 1000 });
  expect([new Set(inNameOrder).size, inNameOrder.length, inNameOrder[2400]]).toEqual([2500, 2500, clientId]);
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
