import { CHANGE_KINDS } from "#domain/changes/index.js";
import { LISTS } from "#domain/records.js";
import { runSeed } from "./run.js";
import { startSimulatedServer } from "./server.js";

const seeds = (count) => Array.from({ length: count }, (_, at) => at + 1);
let server;

beforeAll(async () => (server = await startSimulatedServer()));
afterAll(() => server.close());

test("five phones lose and double nothing, through every kind of fault", async () => {
  const counts = {};
  for (const seed of seeds(40)) {
    await runSeed(server, seed, { counts }).catch((cause) => Promise.reject(new Error(`Seed ${seed}: ${cause.stack}`)));
  }
  const faults = ["lost requests", "lost replies", "late duplicates", "crashes", "ended sessions", "withdrawals"];
  expect(Object.keys(counts)).toEqual(
    expect.arrayContaining([...faults, "role changes", "removals", "restores", "refused changes"]),
  );
  expect(Object.keys(counts)).toEqual(
    expect.arrayContaining(["photos removed during their upload", "photos withdrawn from the server"]),
  );
  const declared = [...CHANGE_KINDS.map((kind) => `kind ${kind}`), ...LISTS.map((list) => `record ${list}`)];
  expect(declared.filter((name) => !counts[name])).toEqual([]);
});

test("the simulation notices when the server's duplicate check finds nothing", async () => {
  function beforeDelivery({ url, data }) {
    const ids = url === "/changes" && data ? JSON.parse(data).changes.map(({ clientId }) => clientId) : [];
    for (const id of ids) server.sqlite.prepare("delete from outcomes where clientId = ?").run(id);
  }
  const failures = [];
  for (const seed of seeds(10))
    await runSeed(server, seed, { beforeDelivery }).catch(({ message }) => failures.push(message));
  expect(failures.join()).toMatch(/posted twice|does not count each change once/);
});
