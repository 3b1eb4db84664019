import { CHANGE_KINDS } from "#domain/changes/index.js";
import { LISTS } from "#domain/records.js";
import { runSeed } from "./run.js";
import { startSimulatedServer } from "./server.js";

let server;

beforeAll(async () => (server = await startSimulatedServer()));
afterAll(() => server.close());

/** What the runs must meet between them. A record or a kind of change that they never write fails the test. */
const MUST_HAPPEN = [
  ...["lost requests", "lost replies", "late duplicates", "crashes", "ended sessions", "withdrawals"],
  ...["role changes", "removals", "refused changes", "phones wiped", "phones that stayed away"],
  ...["restores with the folder", "restores without the folder", "rollbacks with the folder"],
  ...["rollbacks without the folder", "recoveries from one phone", "gaps passed over"],
  ...["changes that came back as reviews", "facts lost for want of room", "rounds that ended with a change held"],
  ...["photos removed during their upload", "photos withdrawn from the server"],
  ...["handovers cut short by a crash", "handovers with a line refused alone"],
  ...["changes accepted from the shared device", "changes left by a clerk and sent to review"],
  ...["rounds that passed over a clerk who was away", "shared devices ended"],
  ...CHANGE_KINDS.map((kind) => `kind ${kind}`),
  ...LISTS.map((list) => `record ${list}`),
];
const [FEWEST_SEEDS, MOST_SEEDS] = [24, 300];

test("five phones and a shared device lose and double nothing, through every kind of fault", async () => {
  const counts = {};
  const unmet = () => MUST_HAPPEN.filter((name) => !counts[name]);
  for (let seed = 1; seed <= (unmet().length ? MOST_SEEDS : FEWEST_SEEDS); seed++) {
    await runSeed(server, seed, { counts }).catch((cause) => Promise.reject(new Error(`Seed ${seed}: ${cause.stack}`)));
  }
  expect(unmet()).toEqual([]);
}, 600_000);

test("the simulation notices when the server's duplicate check finds nothing", async () => {
  function beforeDelivery({ url, data }) {
    const ids = url === "/changes" && data ? JSON.parse(data).changes.map(({ clientId }) => clientId) : [];
    for (const id of ids) server.sqlite.prepare("delete from outcomes where clientId = ?").run(id);
  }
  const doubled = /posted twice|does not count each change once/;
  let failure = "";
  for (let seed = 1; seed <= 10 && !doubled.test(failure); seed++)
    await runSeed(server, seed, { beforeDelivery }).catch(({ message }) => (failure = message));
  expect(failure).toMatch(doubled);
});
