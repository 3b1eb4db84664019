import fs from "node:fs";
import path from "node:path";
import zlib from "node:zlib";
import { fromSegment } from "../mobile/src/sync/segments.js";
import { ROOT } from "../scripts/steps/run.js";
import { writeDeviceStore } from "./support/deviceStore.js";
import { eventually, fill, PASSWORD, setUpApp, signIn, text } from "./support/index.js";
import { thumbnails } from "./support/photos.js";

const FIXTURES = path.join(ROOT, "fixtures");
const releases = fs.readdirSync(FIXTURES).filter((name) => /^\d/.test(name));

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

describe.each(releases)("what release %s stored", (release) => {
  const app = setUpApp();
  const read = (name) => fs.readFileSync(path.join(FIXTURES, release, name));
  const about = JSON.parse(read("about.json"));
  let admin;

  beforeAll(async () => {
    const { server, api } = app;
    await server.stop();
    fs.rmSync(server.dataDir, { recursive: true });
    fs.cpSync(path.join(FIXTURES, release, "photos"), path.join(server.dataDir, "photos"), { recursive: true });
    const file = path.join(server.dataDir, "benchstock.sqlite");
    fs.writeFileSync(file, zlib.gunzipSync(read("benchstock.sqlite.gz")));
    await server.start();
    const account = await api.call(null, "POST", "/auth/signin", { email: about.admin, password: PASSWORD });
    admin = await api.call(account, "POST", "/auth/org", { orgId: about.orgId });
  });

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

  test("opens whole on a device with no signal, and its queued work lands once, though a reply was lost", async () => {
    const { page, goOffline, goOnline } = await app.open(null, { address: "/favicon.ico" });
    // The store names its server, whose port differs in each run.
    const port = (url) => new RegExp(`(:|%3A)${new URL(url).port}\\b(?=[/"\\\\])`, "g");
    const stored = read("device.json")
      .toString()
      .replace(port(about.server), `$1${new URL(app.server.url).port}`);
    await page.evaluate(writeDeviceStore, loseLastReply(JSON.parse(stored)));
    await page.route("**/api/**", (route) => route.abort());
    await page.goto(`/items/${about.oilId}`);
    await goOffline();
    await page.unrouteAll();
    for (const shown of ["7.75 GL", "Offline – 3 changes pending"]) await text(page, shown).first().waitFor();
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
