import { runCountingSeed } from "./counting.js";
import { startSimulatedServer } from "./server.js";

let server;

beforeAll(async () => (server = await startSimulatedServer()));
afterAll(() => server.close());

test("after counts on several phones, each item equals the shelf or asks for a recount", async () => {
  const counts = {};
  for (let seed = 1; seed <= 12; seed++) {
    await runCountingSeed(server, seed, { counts }).catch((cause) =>
      Promise.reject(new Error(`Seed ${seed}: ${cause.stack}`)),
    );
  }
  const results = ["matched", "adjusted", "lost", "superseded"].map((result) => `lines ${result}`);
  expect(Object.keys(counts)).toEqual(expect.arrayContaining([...results, "items that ask for a recount"]));
  expect(counts["items that equal the shelf"]).toBeGreaterThan(counts["items that ask for a recount"]);
});
