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
const FIVE_MINUTES_MS = 5 * 60_000;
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

/** Has phones issue without a pause. `stop()` resolves to the ids of all that they confirmed. */
function keepIssuing(phones, item) {
  const confirmed = [];
  let isRunning = true;
  async function work(phone) {
    for (; isRunning; await pause(100)) {
      const change = issue(item, 1);
      await phone.submit(change);
      confirmed.push(change.clientId);
      await phone.syncOnce().catch((error) => expect(error.status).toBe(0));
    }
  }
  const working = Promise.all(phones.map(work));
  return { stop: () => ((isRunning = false), working.then(() => confirmed)) };
}

test.each(Object.keys(INSTALLATIONS))(
  "%s: the data is lost under load, and the automatic backup ends right",
  async (name) => {
    const { env, lose } = await INSTALLATIONS[name]();
    const server = await start(env);
    const backups = () => server.log.split('"backed up"').length - 1;
    const { admin, lead, maintainer, leaver, addItem } = await server.newUnit(async ({ enroll }) => ({
      leaver: await enroll("admin"),
    }));
    const item = await addItem({ quantity: STOCK });
    const photo = await addPhoto(admin, item);
    const people = [admin, lead, maintainer];
    const phones = people.map((person) => openPhone({ server: server.url, person }));
    for (const phone of phones) await phone.syncOnce();
    const load = keepIssuing(phones, item);

    // The removal comes just after a backup, when it has longest to wait for the next.
    await eventually(() => expect(backups()).toBe(1), FIVE_MINUTES_MS);
    await admin.patch(`/members/${leaver.member.id}`, { status: "removed" }).expect(200);
    const removedAt = Date.now();
    await eventually(() => expect(backups()).toBe(2), FIVE_MINUTES_MS);
    const waited = Math.round((Date.now() - removedAt) / 1000);
    await pause(10_000);
    await server.kill();
    await pause(1000);
    const confirmed = await load.stop();

    const settings = { ...(await lose(server)), DATA_DIR: server.dataDir };
    expect(await benchstock(["restore"], settings)).toEqual(succeeded(/Restored/));
    const restored = await start({ ...settings, PORT: new URL(server.url).port });
    for (const person of people) await server.signIn(person);
    const inBackup = STOCK - (await admin.get(`/items/${item.id}`)).body.quantity;
    for (const phone of [...phones, ...phones].reverse()) await phone.syncOnce();

    const issues = await restored.inDatabase((db) =>
      db.selectFrom("transactions").select("id").where("type", "=", "issue").execute(),
    );
    expect(issues.map(({ id }) => id).sort()).toEqual(confirmed.sort());
    for (const { view } of phones) {
      expect([view().item(item.id).quantity, view().pending, view().reviews()]).toEqual([
        STOCK - confirmed.length,
        [],
        [],
      ]);
    }
    const account = await apiAs(server)
      .post("/auth/signin", { email: leaver.user.email, password: PASSWORD })
      .expect(200);
    await apiAs(server, account.body.token).post("/auth/org", { orgId: admin.member.orgId }).expect(403);
    await admin.get(`/photos/${photo.id}`).expect(200);
    expect(await restored.run("verify")).toEqual(succeeded(AGREES));
    expect(inBackup).toBeLessThan(confirmed.length);
    say(
      `${confirmed.length} issues, ${confirmed.length - inBackup} of them resent; the removal was backed up in ${waited} s`,
    );
  },
);
