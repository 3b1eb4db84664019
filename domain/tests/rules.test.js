import fc from "fast-check";
import Papa from "papaparse";
import * as v from "valibot";
import { CHANGE_KINDS, fieldsOfKind, parseChange } from "../changes/index.js";
import { csvFile, toCsvLines } from "../csv.js";
import { Refusal } from "../errors.js";
import { isLow } from "../items.js";
import { addQuantities, quantitySchema, readingsOfQuantity } from "../quantity.js";
import { formatNiin, niinOf } from "../stockNumber.js";

fc.configureGlobal({ seed: 1, numRuns: 500 });

const thousandths = fc.integer({ min: 0, max: 999_999_999_000 });

test("sums of quantities are exact", () => {
  fc.assert(fc.property(thousandths, thousandths, (a, b) => addQuantities(a / 1000, -b / 1000) === (a - b) / 1000));
});

test("a quantity as the app shows it can be typed back", () => {
  fc.assert(
    fc.property(thousandths, (units) => {
      expect(readingsOfQuantity(String(units / 1000))).toEqual([units / 1000]);
      expect(v.is(quantitySchema, units / 1000)).toBe(true);
    }),
  );
});

test.each([
  ["2,5", [2.5]],
  [" .5 ", [0.5]],
  ["0,125", [0.125]],
  ["1,000", [1, 1000]],
  ["1,000,000", [1_000_000]],
  ["1,234.5", [1234.5]],
  ["1.234,5", [1234.5]],
  ["1 000", [1000]],
  ["1,2,3", []],
  ["1e3", []],
  ["-1", []],
  ["", []],
])("%j reads as %j", (typed, readings) => expect(readingsOfQuantity(typed)).toEqual(readings));

test.each([
  [4, 4, true],
  [5, 4, false],
  [0, 0, false],
])("%d against a minimum of %d is low: %s", (quantity, minLevel, low) =>
  expect(isLow({ quantity, minLevel })).toBe(low),
);

test("a NIIN is found in its dashed form and in an NSN, and in nothing shorter", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{9}$/), (niin) => {
      expect([niinOf(formatNiin(niin)), niinOf(`5310-${formatNiin(niin)}`), niinOf(niin.slice(1))]).toEqual([
        niin,
        niin,
        null,
      ]);
    }),
  );
});

test("any input is either a change or a refusal that names a field", () => {
  const value = fc.oneof(fc.uuid(), fc.jsonValue({ maxDepth: 1 }), fc.constantFrom("issue", "tool", "2027-01-01", 1));
  const inputOf = (kind) =>
    fc.dictionary(fc.constantFrom(...fieldsOfKind(kind)), value).map((fields) => ({ ...fields, kind }));
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), ...CHANGE_KINDS.map(inputOf)), (input) => {
      try {
        return parseChange(input).kind === input.kind;
      } catch (error) {
        return error instanceof Refusal && Object.keys(error.details).length > 0;
      }
    }),
  );
});

test("no text in a CSV cell starts a formula, and negative numbers stay numbers", () => {
  const risky = fc.string({ unit: fc.constantFrom("=", "+", "-", "@", "\t", "\r", "\n", '"', ",", "a") });
  fc.assert(
    fc.property(risky, (cell) => {
      const [[read, number]] = Papa.parse(toCsvLines([[cell, -2]]), { delimiter: ",", newline: "\r\n" }).data;
      expect([/^[=+\-@\t\r]/.test(read), read.replace(/^'/, ""), number]).toEqual([false, cell, "-2"]);
    }),
  );
});

test("a CSV file keeps codes as text, leaves numbers and dates alone, and comes in few parts", () => {
  const columns = [
    { title: "Part number", of: ({ code }) => code },
    { title: "Quantity", of: () => -1.5 },
    { title: "Due", of: () => "2027-01-25", isValue: true },
  ];
  const rows = ["00123", "3-4", "1E5", "123", "MS-35", null].map((code) => ({ code }));
  expect([...csvFile(columns, rows)].join("").split("\r\n")).toEqual([
    "\ufeffPart number,Quantity,Due",
    ...["'00123", "'3-4", "'1E5", "123", "MS-35", ""].map((code) => `${code},-1.5,2027-01-25`),
    "",
  ]);
  expect([...csvFile(columns, Array(1000).fill(rows[0]))]).toHaveLength(2);
});
