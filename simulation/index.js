import { takeBack } from "#domain/changes/takeBack.js";
import { parseArgs } from "node:util";
import { runCountingSeed } from "./counting.js";
import { runSeed } from "./run.js";
import { startSimulatedServer } from "./server.js";

const { values } = parseArgs({
  options: {
    from: { type: "string", default: "1" },
    seeds: { type: "string", default: "200" },
    counting: { type: "boolean" },
    "without-loan-check": { type: "boolean" },
  },
});
const [from, seeds] = [Number(values.from), Number(values.seeds)];
if (values["without-loan-check"]) takeBack.check = () => {};
const server = await startSimulatedServer();
const counts = {};
let failures = 0;

for (let seed = from; seed < from + seeds; seed++) {
  await (values.counting ? runCountingSeed : runSeed)(server, seed, { counts }).catch((error) => {
    failures++;
    console.error(`Seed ${seed}: ${seeds === 1 ? error.stack : error.message}`);
  });
}
await server.close();

console.table(counts);
console.log(`${seeds - failures} passed, ${failures} failed`);
process.exitCode = failures ? 1 : 0;
