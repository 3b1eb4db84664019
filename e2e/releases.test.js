import { randomUUID } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import zlib from "node:zlib";
import { fromSegment } from "../mobile/src/sync/segments.js";
import { ROOT } from "../scripts/steps/run.js";
import { writeDeviceStore } from "./support/deviceStore.js";
import { addClerk, shareDevice, switchButton } from "./support/clerks.js";
import { button, eventually, fill, PASSWORD, setUpApp, signIn, text } from "./support/index.js";
import { thumbnails } from "./support/photos.js";

const FIXTURES = path.join(ROOT, "fixtures");
const releases = fs.readdirSync(FIXTURES).filter((name) => /^\d/.test(name));
const KEPT_ANSWERED_CHANGES = ["0.1.0", "0.2.0"];

/** Puts a device's store back to where its last answered change had been applied, but the reply was lost. */
function loseLastReply(store) {
  const values = new Map(store.benchstock.values);
  const keyWith = (part) => [...values.keys()].find((key) => key.includes(part));
  const { outcome, ...entry } = Object.values(JSON.parse(values.get(keyWith("/answered/"))).entries).at(-1);
  values.set(keyWith("/queue/").replace(/[^/]+$/, entry.change.clientId), JSON.stringify(entry));
  values.delete(keyWith("/answered/"));
  const position = JSON.parse(values.get(keyWith("/cursor")));
  const cursor = position.cursor.replace(/\.\d+/, `.${outcome.version - 1}`);
  values.set(keyWith("/cursor"), JSON.stringify({ ...position, cursor }));
  const isLater = ([key, text]) =>
    key.includes("/rows/") &&
    Object.values(fromSegment(text))
      .flat()
      .some(({ version }) => version >= outcome.version);
  return { ...store, benchstock: { ...store.benchstock, values: [...values].filter((pair) => !isLater(pair)) } };
}

/** Adds a second person's unsent issue and photo, which are the first one's under other ids. */
function withSecondAuthor(store, userId) {
  const [queueKey] = store.benchstock.values.find(([key]) => key.includes("/queue/"));
  const [, , , firstId, , , clientId] = queueKey.split("/");
  const [photoKey] = store["benchstock-photos"].bytes.find(([key]) => key.includes("/unsent/"));
  const newIds = { [firstId]: userId, [clientId]: randomUUID(), [photoKey.split("/").at(-1)]: randomUUID() };
  const renamed = (pair) => JSON.parse(JSON.stringify(pair).replace(/[\da-f-]{36}/g, (id) => newIds[id] ?? id));
  for (const pairs of Object.values(store).flatMap(Object.values)) {
    pairs.push(...pairs.filter(([key]) => key.split("/").at(-1) in newIds && key.startsWith("sync/")).map(renamed));
  }
  return store;
}

/** Puts a release's database behind the app, for the tests of one `describe`. */
function setUpRelease(release) {
  const read = (name) => fs.readFileSync(path.join(FIXTURES, release, name));
  const about = JSON.parse(read("about.json"));
  const admin = {};
  const DATA_DIR = path.join(os.tmpdir(), `benchstock-release-${randomUUID()}`);

  beforeAll(() => {
    fs.cpSync(path.join(FIXTURES, release, "photos"), path.join(DATA_DIR, "photos"), { recursive: true });
    fs.writeFileSync(path.join(DATA_DIR, "benchstock.sqlite"), zlib.gunzipSync(read("benchstock.sqlite.gz")));
  });
  const app = setUpApp({ ownServer: true, settings: { DATA_DIR } });
  afterAll(() => fs.rmSync(DATA_DIR, { recursive: true, force: true, maxRetries: 10 }));

  beforeAll(async () => {
    const { api } = app;
    const account = await api.call(null, "POST", "/auth/signin", { email: about.admin, password: PASSWORD });
    Object.assign(admin, account.user, await api.call(account, "POST", "/auth/org", { orgId: about.orgId }));
  });

  /** The store names its server, whose port differs in each run. */
  function deviceStore() {
    const port = new RegExp(`(:|%3A)${new URL(about.server).port}\\b(?=[/"\\\\])`, "g");
    return JSON.parse(
      read("device.json")
        .toString()
        .replace(port, `$1${new URL(app.server.url).port}`),
    );
  }
  return { app, about, admin, deviceStore };
}

describe.each(releases)("what release %s stored", (release) => {
  const { app, about, admin, deviceStore } = setUpRelease(release);

  test("opens whole on the server", async () => {
    // A tool's loans have left its row, and `/signed-out` shows that they are all there.
    for (const item of about.answers["/changes"].items)
      for (const field of ["holdings", "serialsOut"]) delete item[field];
    delete about.answers["/changes"].protocol;
    for (const [route, answer] of Object.entries(about.answers))
      expect(await app.api.call(admin, "GET", route)).toMatchObject(answer);
    const [{ id }] = about.answers["/changes"].photos;
    const photo = await fetch(`${app.server.url}/api/photos/${id}`, {
      headers: { Authorization: `Bearer ${admin.token}` },
    });
    expect(photo.headers.get("content-type")).toBe("image/jpeg");
  });

  test("opens whole on a device with no signal, and its queued work lands once", async () => {
    const { page, goOffline, goOnline } = await app.open(null, { address: "/favicon.ico" });
    const hasLostReply = KEPT_ANSWERED_CHANGES.includes(release);
    await page.evaluate(writeDeviceStore, hasLostReply ? loseLastReply(deviceStore()) : deviceStore());
    await page.route("**/api/**", (route) => route.abort());
    await page.goto(`/items/${about.oilId}`);
    await goOffline();
    await page.unrouteAll();
    for (const shown of ["7.75 GL", `Offline – ${hasLostReply ? 3 : 2} changes pending`])
      await text(page, shown).first().waitFor();
    await eventually(async () => expect(await thumbnails(page).count()).toBe(2));
    await page.goto("/edit-item");
    await fill(page, { NIIN: "00999" });
    await text(page, "MADE-UP PART").waitFor();
    await fill(page, { NIIN: "" });

    await goOnline();
    await signIn(page, { email: about.lead, password: PASSWORD });
    await eventually(async () => {
      const { items, photos } = await app.api.call(admin, "GET", "/changes");
      expect([items.find(({ id }) => id === about.oilId).quantity, photos.length]).toEqual([7.75, 2]);
    });
  });
});

describe("a device on which two people left work with release 0.2.0", () => {
  const { app, about, admin, deviceStore } = setUpRelease("0.2.0");

  test("is shared, and each change and photo arrives once under its own name", async () => {
    const { page } = await app.open(null, { address: "/favicon.ico" });
    const get = (route) => app.api.call(admin, "GET", route);
    const before = await get("/changes");
    await page.evaluate(writeDeviceStore, withSecondAuthor(deviceStore(), admin.id));
    // Nothing is sent until the work of both is in the shared queue.
    await page.route(/api\/(changes|photos)/, (route) => route.abort());
    await page.goto("/");
    await signIn(page, { email: about.lead, password: PASSWORD });
    await button(page, "Profile").click();
    await shareDevice(page, "111111");
    await addClerk(page, { email: about.admin, password: PASSWORD }, "222222");
    await switchButton(page).click();
    await page.unrouteAll();

    const leadId = (await get("/members")).members.find(({ email }) => email === about.lead).userId;
    await eventually(async () => {
      const now = await get("/changes");
      const added = (list) => now[list].filter(({ version }) => version > before.version);
      expect(added("transactions").map(({ userId }) => userId)).toEqual([leadId, admin.id]);
      expect(
        added("photos")
          .map(({ createdBy }) => createdBy)
          .sort(),
      ).toEqual([leadId, admin.id].sort());
    });
  });
});
