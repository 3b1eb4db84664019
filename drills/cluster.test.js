import { AGREES, installationsPerTest, succeeded } from "../backend/tests/support/installation.js";
import { persistently, startLoad } from "./support/load.js";
import { ask, startGalera } from "./support/mariadb.js";
import { say } from "./support/programs.js";

const CHANGES_PER_STAGE = 1000;
const start = installationsPerTest();

/** Two admins demote each other at the same moment, over and over. Whoever is left promotes the other again. */
function startAdminRace(servers, { admin, rival }) {
  const setRole = (actor, { member }, role) =>
    persistently(
      servers,
      actor,
    )((client) => client.patch(`/members/${member.id}`, { role })).then(
      () => true,
      (error) => (expect(["forbidden", "last_admin"]).toContain(error.code), false),
    );
  let isRunning = true;
  let rounds = 0;
  async function race() {
    for (; isRunning; rounds++) {
      await Promise.all([setRole(admin, rival, "lead"), setRole(rival, admin, "lead")]);
      expect([await setRole(admin, rival, "admin"), await setRole(rival, admin, "admin")]).toContain(true);
    }
  }
  const running = race();
  running.catch(() => {});
  return async function finish() {
    isRunning = false;
    await running;
    return `${rounds} rounds of admins demoting each other`;
  };
}

test("two processes on three Galera nodes lose a node and a process under load, and nothing else", async () => {
  const nodes = await startGalera();
  await ask(nodes[0].url, "create database stock");
  const preferring = (...order) => ({ DATABASE_URL: order.map((at) => `${nodes[at].url}/stock`).join(" ") });
  const servers = [await start(preferring(0, 2, 1)), await start(preferring(1, 2, 0))];
  const [first, second] = servers;

  const loads = [await startLoad(servers, await first.newUnit()), await startLoad(servers, await second.newUnit())];
  const finishRace = startAdminRace(
    servers,
    await first.newUnit(async ({ enroll }) => ({ rival: await enroll("admin") })),
  );
  const stage = () => Promise.all(loads.map((load) => load.progress(CHANGES_PER_STAGE)));

  await stage();
  // The process that survives is the one whose node dies.
  await Promise.all([nodes[0].kill(), second.kill()]);
  const killedAt = Date.now();
  await loads[0].progress(50);
  say(`writes went on ${Date.now() - killedAt} ms after the kills`);
  await stage();
  await second.start();
  await stage();

  say(await finishRace());
  for (const server of servers) expect(server.log).not.toContain("a change failed");
  for (const load of loads) say(await load.finish());
  for (const server of servers) expect(await server.run("verify")).toEqual(succeeded(AGREES));
});
