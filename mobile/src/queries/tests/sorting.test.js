import * as fc from "fast-check";
import { sortRows } from "../sorting.js";

const column = { sortBy: (row) => row.value };
const sorted = (values, descending) =>
  sortRows(
    values.map((value) => ({ value })),
    column,
    descending,
  ).map(({ value }) => value);

test("text sorts without regard to case and by the value of its numbers, with blanks last either way", () => {
  const bins = ["a-10", "", "B-1", null, "A-2"];
  expect(sorted(bins)).toEqual(["A-2", "a-10", "B-1", "", null]);
  expect(sorted(bins, true)).toEqual(["B-1", "a-10", "A-2", "", null]);
});

test("numbers sort by value, and equal rows keep their order", () => {
  const property = fc.property(fc.array(fc.integer({ min: -5, max: 5 })), fc.boolean(), (values, descending) => {
    const rows = values.map((value, at) => ({ value, at }));
    const expected = [...rows].sort((a, b) => (descending ? b.value - a.value : a.value - b.value));
    expect(sortRows(rows, column, descending)).toEqual(expected);
  });
  fc.assert(property, { seed: 1 });
});
