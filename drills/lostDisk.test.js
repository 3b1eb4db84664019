import fs from "node:fs/promises";
import path from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { scratchDatabase } from "../backend/tests/support/backend.js";
import { issue } from "../backend/tests/support/changes.js";
import {
  addPhoto,
  AGREES,
  benchstock,
  installationsPerTest,
  succeeded,
} from "../backend/tests/support/installation.js";
import { apiAs, PASSWORD } from "../backend/tests/support/unit.js";
import { eventually } from "../e2e/support/waiting.js";
import { openPhone } from "../simulation/phone.js";
import { startMariadb } from "./support/mariadb.js";
import { afterwards, say } from "./support/programs.js";
import { startSeaweed } from "./support/seaweed.js";

const STOCK = 1_000_000;
const FIRST_BACKUP_MS = 120_000;
const TEARING = { NODE_OPTIONS: `--import ${new URL("support/tearAppend.js", import.meta.url)}` };
const start = installationsPerTest();

/** Each gives the settings to start with, and `lose(server)`, which resolves to those to restore with. */
const INSTALLATIONS = {
  SQLite: async () => ({
    env: {},
    async lose({ dataDir }) {
      for (const name of await fs.readdir(dataDir)) {
        if (/^(benchstock\.sqlite|photos)/.test(name)) await fs.rm(path.join(dataDir, name), { recursive: true });
      }
      return {};
    },
  }),
  async "MariaDB with S3"() {
    const [mariadb, s3, newS3] = await Promise.all([startMariadb(), startSeaweed(), startSeaweed()]);
    const [first, second] = [await scratchDatabase(mariadb.url), await scratchDatabase(mariadb.url)];
    afterwards(second.drop);
    return {
      env: { ...s3, DATABASE_URL: first.source.mysqlUrl },
      lose: () => first.drop().then(() => ({ ...newS3, DATABASE_URL: second.source.mysqlUrl })),
    };
  },
};

/** Has phones issue without a pause. `stop()` resolves to all that they confirmed, with when each was answered. */
function keepIssuing(phones, item) {
  const confirmed = [];
  let isRunning = true;
  async function work(phone) {
    for (; isRunning; await pause(100)) {
      const change = issue(item, 1);
      await phone.submit(change);
      const answeredAt = await phone.syncOnce().then(Date.now, (error) => expect(error.status).toBe(0));
      confirmed.push({ id: change.clientId, answeredAt });
    }
  }
  const working = Promise.all(phones.map(work));
  return { stop: () => ((isRunning = false), working.then(() => confirmed)) };
}

const ENDS = {
  "a kill": (server) => server.kill(),
  async "a kill in the middle of an append"(server) {
    process.kill(server.pid(), "SIGUSR2");
    await eventually(() => expect(fetch(server.url)).rejects.toThrow());
  },
};
const CASES = Object.keys(INSTALLATIONS).flatMap((name) => Object.keys(ENDS).map((end) => [name, end]));

test.each(CASES)("%s: the data is lost under load after %s, and comes back with no phone", async (name, end) => {
  const { env, lose } = await INSTALLATIONS[name]();
  const server = await start({ ...env, ...TEARING });
  const { admin, lead, maintainer, leaver, addItem } = await server.newUnit(async ({ enroll }) => ({
    leaver: await enroll("admin"),
  }));
  const item = await addItem({ quantity: STOCK });
  const people = [admin, lead, maintainer];
  const phones = people.map((person) => openPhone({ server: server.url, person }));
  for (const phone of phones) await phone.syncOnce();
  await eventually(() => expect(server.log).toContain('"backed up"'), FIRST_BACKUP_MS);

  const load = keepIssuing(phones, item);
  await pause(5000);
  const photo = await addPhoto(admin, item);
  await admin.patch(`/members/${leaver.member.id}`, { status: "removed" }).expect(200);
  const removedAt = Date.now();
  await pause(1000);
  await ENDS[end](server);
  const confirmed = await load.stop();

  const settings = { ...(await lose(server)), DATA_DIR: server.dataDir };
  expect(await benchstock(["restore"], settings)).toEqual(
    succeeded(end === "a kill" ? /Restored/ : /torn[^]*Restored/),
  );
  const restored = await start({ ...settings, PORT: new URL(server.url).port });
  for (const person of people) await server.signIn(person);
  const issues = (db) => db.selectFrom("transactions").select("id").where("type", "=", "issue").execute();
  const issuedIds = async () => (await restored.inDatabase(issues)).map(({ id }) => id).sort();

  const withNoPhone = await issuedIds();
  const answered = confirmed.filter(({ answeredAt }) => answeredAt);
  const lacking = answered.filter(({ id }) => !withNoPhone.includes(id));
  const lostMs = lacking.length && answered.at(-1).answeredAt - lacking[0].answeredAt;
  expect(lacking.filter(({ answeredAt }) => answeredAt < removedAt)).toEqual([]);
  const credentials = { email: leaver.user.email, password: PASSWORD };
  const account = await apiAs(server).post("/auth/signin", credentials).expect(200);
  await apiAs(server, account.body.token).post("/auth/org", { orgId: admin.member.orgId }).expect(403);
  await admin.get(`/photos/${photo.id}`).expect(200);
  expect(await restored.run("verify")).toEqual(succeeded(AGREES));

  for (const phone of [...phones, ...phones].reverse()) await phone.syncOnce();
  expect(await issuedIds()).toEqual(confirmed.map(({ id }) => id).sort());
  for (const { view } of phones) {
    expect([view().item(item.id).quantity, view().pending, view().reviews()]).toEqual([
      STOCK - confirmed.length,
      [],
      [],
    ]);
  }
  expect(await restored.run("verify")).toEqual(succeeded(AGREES));
  say(`${answered.length} issues answered; with no phone, the last ${lacking.length} were lacking, from ${lostMs} ms`);
});
