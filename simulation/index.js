import { parseArgs } from "node:util";
import { runSeed } from "./run.js";
import { startSimulatedServer } from "./server.js";
import { runDay } from "./shelf/day.js";
import { WITHOUT_RULE } from "./shelf/rules.js";

const { values } = parseArgs({
  options: {
    from: { type: "string", default: "1" },
    seeds: { type: "string", default: "200" },
    shelf: { type: "boolean" },
    "without-rule": { type: "string" },
  },
});
const [from, seeds] = [Number(values.from), Number(values.seeds)];
if (values["without-rule"]) Object.assign(...WITHOUT_RULE[values["without-rule"]]);
const server = await startSimulatedServer();
const counts = {};
let failures = 0;

for (let seed = from; seed < from + seeds; seed++) {
  await (values.shelf ? runDay : runSeed)(server, seed, { counts }).catch((error) => {
    failures++;
    console.error(`Seed ${seed}: ${seeds === 1 ? error.stack : error.message}`);
  });
}
await server.close();

console.table(counts);
console.log(`${seeds - failures} passed, ${failures} failed`);
process.exitCode = failures ? 1 : 0;
