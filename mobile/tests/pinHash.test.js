import { pbkdf2Sync, webcrypto } from "node:crypto";

const own = Object.getOwnPropertyDescriptor(globalThis, "crypto");
afterEach(() => (own ? Object.defineProperty(globalThis, "crypto", own) : delete globalThis.crypto));

test.each([
  ["with Web Crypto", webcrypto, 200_000],
  ["without it, as on Hermes", undefined, 1000],
])("a PIN is stored as salted PBKDF2, %s", async (_, value, iterations) => {
  Object.defineProperty(globalThis, "crypto", { value, configurable: true });
  let pins;
  jest.isolateModules(() => (pins = require("../src/platform/pinHash")));
  const stored = await pins.hashPin("135790");
  const hash = pbkdf2Sync("135790", stored.salt, iterations, 32, "sha256").toString("hex");
  expect(stored).toEqual({ salt: stored.salt, iterations, hash });
  expect([await pins.pinMatches("135790", stored), await pins.pinMatches("135791", stored)]).toEqual([true, false]);
});
