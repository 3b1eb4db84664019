import fc from "fast-check";
import { catalogQuery, mergeSuggestions } from "../catalog.js";
import { labelCode, readLabelCode } from "../labelCodes.js";
import { nearSearch } from "../nearSearch.js";
import { sortedBy } from "../order.js";
import { piecesOfQuantity, piecesPerUnit, quantityOfPieces, usuallyInPieces } from "../pieces.js";
import { searchTextOfItem, searchTextOfSerial } from "../search.js";
import { exactSearch, NO_MATCH, RANKS } from "../searchQuery.js";
import { fscOf, niinOf } from "../stockNumber.js";

const holds = (property) => fc.assert(property, { seed: 13, numRuns: 500 });

test.each([
  ["5120-00-001-3733", "000013733", "5120"],
  ["00-001-3733", "000013733", null],
  ["5120-00-001", null, null],
  ["5120 00 001", null, null],
  ["5120-00-001-373", null, null],
])("%s has the NIIN %s and the class %s", (written, ...both) =>
  expect([niinOf(written), fscOf(written)]).toEqual(both),
);

test("the start of an NSN finds an item of that class or of none, and a whole one finds its NIIN in any", () => {
  const finds = (typed) =>
    ["5120", null, "5130"].map(
      (fsc) => exactSearch(typed).rank(searchTextOfItem({ fsc, niin: "000013733" })) !== NO_MATCH,
    );
  expect(finds("5120-00-001")).toEqual([true, true, false]);
  expect(finds("5120-00-001-3733")).toEqual([true, true, true]);
  expect(catalogQuery("NSN 5120-00-001")).toEqual({ prefix: "00001" });
});

test("any part number, bin or serial, typed as it is stored, is an exact match", () => {
  const written = fc.string({ unit: fc.constantFrom(..."AbÉ0125 -–/.\"'#*"), minLength: 1, maxLength: 14 });
  holds(
    fc.property(written, (code) => {
      fc.pre(/[A-Z\d]/i.test(code));
      const texts = [
        searchTextOfItem({ partNumber: code }),
        searchTextOfItem({ location: code }),
        searchTextOfSerial({ serialNumber: code }),
      ];
      expect(texts.map(exactSearch(code).rank)).toEqual(texts.map(() => RANKS.wholeField));
    }),
  );
});

test("a word with any one slip is nearly found, and a number with one never is", () => {
  const slips = [
    (word, at, letter) => word.slice(0, at) + letter + word.slice(at),
    (word, at, letter) => word.slice(0, at) + letter + word.slice(at + 1),
    (word, at) => word.slice(0, at) + word.slice(at + 1),
    (word, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  ];
  const choices = [
    fc.constantFrom("valve", "wrench", "screwdriver"),
    fc.constantFrom(...slips),
    fc.nat(),
    fc.constantFrom(..."aesz"),
  ];
  holds(
    fc.property(...choices, (word, slip, at, letter) => {
      const typed = slip(word, at % (word.length - 1), letter);
      expect(nearSearch(typed).rank(searchTextOfItem({ nomenclature: `TEST,${word},SMALL` }))).not.toBe(NO_MATCH);
    }),
  );
  expect(nearSearch("AF25551")).toBeNull();
  expect(nearSearch("wrnch 11mm").rank(searchTextOfItem({ nomenclature: "WRENCH 12MM" }))).toBe(NO_MATCH);
});

test("sizes sort by their value", () => {
  const inOrder = ["1/4", "5/16", "0.375", "1/2", "1", "1-1/4", "1.5", "8MM", "10MM", "A"].map((size) => ({
    name: `SOCKET ${size}`,
  }));
  expect(sortedBy([...inOrder].reverse(), "name")).toEqual(inOrder);
});

test("a NIIN is suggested once for each unit that it has", () => {
  const [own, listed, spelled, blank] = ["EA", "HD", "EACH", ""].map((unitOfIssue) => ({
    niin: "012345678",
    unitOfIssue,
  }));
  expect(mergeSuggestions([own], [listed, spelled, blank], [own])).toEqual([own, listed]);
});

test("a label's code gives back its record", () => {
  holds(
    fc.property(fc.uuid(), fc.constantFrom("item", "serial", "bin", "person"), fc.uuid(), (orgId, kind, id) => {
      expect(readLabelCode(labelCode(orgId, kind, id))).toMatchObject({ kind, id });
    }),
  );
});

test("pieces convert exactly, and only for stock that may be split", () => {
  const stockedIn = (unitOfIssue, category = "bench_stock") => ({ unitOfIssue, category });
  expect(["HD", "MX", "PR"].map((unit) => quantityOfPieces(stockedIn(unit), 7))).toEqual([0.07, 0.007, 3.5]);
  expect(["HD", "HUNDRED", "PR", "EA"].map((unit) => usuallyInPieces(stockedIn(unit)))).toEqual([
    true,
    true,
    false,
    false,
  ]);
  expect(piecesPerUnit(stockedIn("PR", "tool"))).toBeUndefined();
  holds(
    fc.property(fc.constantFrom("HD", "MX", "PR"), fc.nat(999_999_999), (unit, pieces) => {
      expect(piecesOfQuantity(stockedIn(unit), quantityOfPieces(stockedIn(unit), pieces))).toBe(pieces);
    }),
  );
});
