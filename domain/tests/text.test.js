import fc from "fast-check";
import { comparable } from "../text.js";

describe("comparing names and numbers", () => {
  test.each([
    ["O’Example", "O'Example"],
    ["  sgt\u00a0 EXAMPLE ", "SGT Example"],
    ["Peña-Éxample", "PENA–EXAMPLE"],
    ["E\u0301xample", "Éxample"],
    ["Großøł", "GROSSOL"],
    ["“Test” mechanic", '"test" mechanic'],
    ["RT—1003", "RT--1003"],
    ["Exam\u200bple", "Example"],
  ])("%s is %s", (one, other) => expect(comparable(one)).toBe(comparable(other)));

  test.each([
    ["RT-1003", "RT-1030"],
    ["1/2", "12"],
    ["か", "が"],
  ])("%s is not %s", (one, other) => expect(comparable(one)).not.toBe(comparable(other)));

  test("a compared form is its own, and fits a column twice as wide", () => {
    const letter = fc.integer({ min: 0x20, max: 0x2300 }).map((code) => String.fromCodePoint(code));
    const check = (written) => {
      expect(comparable(comparable(written))).toBe(comparable(written));
      expect(comparable(written).length).toBeLessThanOrEqual(2 * written.length);
    };
    fc.assert(fc.property(fc.string({ unit: letter }), check), { seed: 1, numRuns: 2000 });
  });
});
