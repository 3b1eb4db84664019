import fc from "fast-check";
import { fitWithin } from "../photos.js";

test("a photo is fitted within 1600 px in its own shape, and never enlarged", () => {
  const side = fc.integer({ min: 1, max: 20_000 });
  function fits(width, height) {
    const fitted = fitWithin({ width, height });
    const longEdge = Math.max(width, height);
    expect(Math.max(fitted.width, fitted.height)).toBe(Math.min(1600, longEdge));
    expect(Math.min(fitted.width, fitted.height)).toBeGreaterThan(0);
    expect(Math.abs(fitted.width * height - fitted.height * width)).toBeLessThanOrEqual(longEdge);
  }
  fc.assert(fc.property(side, side, fits), { seed: 1 });
});
