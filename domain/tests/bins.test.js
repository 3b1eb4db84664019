import { itemsInScope } from "../counts/scope.js";
import { rowsHolding } from "../searchRows.js";

const BINS = [
  "A",
  "A-1",
  "ARMS ROOM",
  "B",
  "B1",
  "B-02",
  "B top",
  "BENCH",
  "C-1",
  "D-1",
  "D-1-A",
  "D-10",
  "RACK 1",
  "RACKS",
];
const items = BINS.map((location) => ({ nomenclature: "NUT", location }));
const binsOf = (some) => some.map(({ location }) => location).join();

test.each([
  ["A", "B", "A,A-1,B,B1,B-02,B top"],
  ["a", "c", "A,A-1,B,B1,B-02,B top,C-1"],
  ["D-1", "D-01", "D-1,D-1-A"],
  ["BENCH", "RACK", "B top,BENCH,C-1,D-1,D-1-A,D-10,RACK 1"],
])("a count of bins %s to %s takes %s", (fromBin, toBin, expected) => {
  expect(binsOf(itemsInScope({ scope: "bins", fromBin, toBin }, items))).toBe(expected);
});

test.each(["5120-01-000-0001", "NSN 5120010000001", "01-000-0001", "wrench example", "wo12", "ms 35/12"])(
  "a short list is searched as the inventory is: %s",
  (typed) => {
    const wrench = { nomenclature: "WRENCH,TORQUE", fsc: "5120", niin: "010000001", partNumber: "MS-35/12" };
    const loans = [
      { holder: "SGT Example", job: "WO-12", item: wrench },
      { holder: "SGT Example", item: { nomenclature: "JACK" } },
    ];
    expect(rowsHolding(typed, loans, ({ holder, job, item }) => [holder, job, item])).toEqual([loans[0]]);
  },
);
