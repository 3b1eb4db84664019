import { randomInt } from "node:crypto";
import { setTimeout as pause } from "node:timers/promises";
import { AGREES, installationsPerTest, succeeded } from "../backend/tests/support/installation.js";
import { startLoad } from "./support/load.js";
import { say } from "./support/programs.js";

const KILLS = Number(process.env.KILLS ?? 100);
const start = installationsPerTest();

test(`on SQLite, ${KILLS} kills under load lose and double nothing`, async () => {
  const server = await start();
  const load = await startLoad([server], await server.newUnit());
  for (let kill = 0; kill < KILLS; kill++) {
    await load.progress(30);
    await pause(randomInt(100));
    await server.restart();
  }
  say(await load.finish());
  expect(await server.run("verify")).toEqual(succeeded(AGREES));
});
