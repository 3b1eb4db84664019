import { jest } from "@jest/globals";
import { startSimulatedServer } from "../server.js";
import { runDay } from "./day.js";
import { WITHOUT_RULE } from "./rules.js";

const SEEDS = 20;
let server;

beforeAll(async () => (server = await startSimulatedServer()));
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.close());

test("after a careless day the record equals the world, or does once a lead has done what it asks", async () => {
  const counts = {};
  for (let seed = 1; seed <= SEEDS; seed++) {
    await runDay(server, seed, { counts }).catch((cause) => Promise.reject(new Error(`Seed ${seed}: ${cause.stack}`)));
  }
  const happened = [
    "clocks set",
    "mistakes undone",
    "tools mislaid",
    "tools found",
    "tools put back unsaid",
    "parts fitted",
    "unserviceable turn-ins",
    "recounts",
  ];
  expect(Object.keys(counts)).toEqual(expect.arrayContaining(happened));
  expect(counts["items that asked for nothing"]).toBeGreaterThan(counts["items that asked for something"]);
});

/** A recount mends most days, so the search begins at one that failed when last seen. */
const FIRST_SEED_WITHOUT = { counted: 121, owned: 14 };

test.each(Object.keys(WITHOUT_RULE))("without the rule of what is %s, it does not", async (name) => {
  const [rule, standIns] = WITHOUT_RULE[name];
  for (const [method, standIn] of Object.entries(standIns)) jest.spyOn(rule, method).mockImplementation(standIn);
  let failure = "";
  for (let seed = FIRST_SEED_WITHOUT[name]; seed <= 30 * SEEDS && !failure; seed++) {
    await runDay(server, seed).catch(({ message }) => (failure = message));
  }
  expect(failure).toMatch(/differs from the world|never ends/);
});
