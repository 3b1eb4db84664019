import { jest } from "@jest/globals";

/** Gives `pass(seconds)`, which sets the backend's clock ahead until the test ends. Timers keep real time. */
export function movableClock() {
  afterEach(() => jest.restoreAllMocks());
  const realNow = Date.now;
  return function pass(seconds) {
    const shift = Date.now() - realNow() + seconds * 1000;
    jest.spyOn(Date, "now").mockImplementation(() => realNow() + shift);
  };
}
