import { listKeyOf, sortedByKey } from "@benchstock/domain/order.js";
import { LISTS } from "@benchstock/domain/records.js";
import * as fc from "fast-check";
import { fromSegment, toSegments } from "../segments.js";
import { createTables } from "../tables.js";

const NO_ROWS = Object.fromEntries(LISTS.map((list) => [list, []]));
const numbered = (rows) => rows.map((row, at) => ({ ...row, id: `row-${at}`, version: 1 }));
const store = (page) => [...toSegments({ ...NO_ROWS, ...page })].map(({ text }) => text);

test("stored rows come back as they were, whatever their fields, and items in list order", () => {
  const value = fc.oneof(fc.constantFrom(null, 0, "0", false, "", [], { kind: "transaction" }), fc.nat(), fc.string());
  const name = fc.constantFrom("BOLT", "bolt", "BOLT 10", "Bolt 9", "Écrou", "-");
  const location = fc.constantFrom("", "A-2", "a 10");
  const item = fc.record({ nomenclature: name, location, notes: value }, { requiredKeys: ["nomenclature"] });
  const review = fc.record({ change: value, code: value });
  const listOf = (row) => fc.array(row, { maxLength: 150, size: "max" }).map(numbered);
  fc.assert(
    fc.property(listOf(item), listOf(review), (items, reviews) => {
      const tables = createTables();
      for (const text of [...store({ items: items.slice(20), reviews }), ...store({ items: items.slice(0, 20) })]) {
        tables.merge(fromSegment(text));
      }
      expect([...tables.rows.reviews.values()]).toEqual(reviews);
      expect(tables.listings().map(({ row }) => row)).toEqual(sortedByKey(items, listKeyOf));
    }),
    { seed: 1, numRuns: 40 },
  );
});

test("long rows are split into segments that Android can read back, serials before their items", () => {
  const rows = numbered(
    Array.from({ length: 1200 }, (_, at) => ({ nomenclature: "BOLT", notes: `${at}`.padEnd(999) })),
  );
  const texts = store({ items: rows, serials: rows });
  for (const text of texts) expect(text.length * 3).toBeLessThan(2_000_000);
  const listsInOrder = texts
    .map(fromSegment)
    .flatMap((page) => LISTS.flatMap((list) => page[list]?.map(() => list) ?? []));
  expect(listsInOrder).toEqual([...rows.map(() => "serials"), ...rows.map(() => "items")]);
});
