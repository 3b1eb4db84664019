import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import sharp from "sharp";
import { decodeBarcode } from "../mobile/src/platform/barcodeDecoder.js";
import { ROOT } from "../scripts/steps/run.js";
import {
  button,
  dialog,
  eventually,
  expectAccessible,
  fill,
  heading,
  screenshot,
  setUpApp,
  text,
} from "./support/index.js";

const WEB_DIR = fs.mkdtempSync(path.join(os.tmpdir(), "benchstock-web-"));
fs.cpSync(process.env.WEB_DIR ?? path.join(ROOT, "mobile/dist"), WEB_DIR, { recursive: true });
afterAll(() => fs.rmSync(WEB_DIR, { recursive: true }));

const app = setUpApp({ ownServer: true, settings: { WEB_DIR, PUBLIC_URL: "https://stock.unit.example" } });
const UPDATE = "An update is ready. Tap to reload.";

function releaseUpdate() {
  const change = (name, from, to) => {
    const file = path.join(WEB_DIR, name);
    fs.writeFileSync(file, fs.readFileSync(file, "utf8").replace(from, to));
  };
  change("index.html", "<body>", "<body data-updated>");
  change("sw.js", /(url:"index.html",revision:")/, "$1updated");
}

test("work that waits is explained, and outlives an update that is offered when no form is open", async () => {
  const org = await app.api.createOrganization();
  const item = await app.api.createItem(org, { quantity: 10 });
  const { page, goOffline, goOnline } = await app.open(org.admin, { address: `/items/${item.id}` });
  await heading(page, "10 EA").waitFor();
  await goOffline();
  await button(page, "Issue").click();
  await fill(page, { Quantity: "3", "Issued to": "Test mechanic" });
  await button(page, "Confirm issue").click();
  await text(page, "This browser may erase unsent work").click();
  await button(dialog(page), "Ask the browser to keep it").click();
  await text(page, /made no promise/).waitFor();
  await expectAccessible(page);
  await screenshot(page, "erasure");
  await button(dialog(page), "Close").click();
  expect(await text(page, UPDATE).count()).toBe(0);

  await button(page, "Issue").click();
  await fill(page, { Quantity: "2" });
  releaseUpdate();
  await page.route("**/api/**", (route) => route.abort());
  await goOnline();
  // The first look may come before the browser has given its worker the network back.
  await page.evaluate(async () => {
    const looking = setInterval(() => document.dispatchEvent(new Event("visibilitychange")), 500);
    await new Promise((resolve) => navigator.serviceWorker.addEventListener("controllerchange", resolve));
    clearInterval(looking);
  });
  await button(page, "Back").click();
  expect(await text(page, UPDATE).count()).toBe(0);
  await button(dialog(page), "Discard").click();
  await text(page, UPDATE).waitFor();
  await screenshot(page, "update");
  await goOffline();
  await text(page, UPDATE).click();
  await page.locator("body[data-updated]").waitFor();
  await text(page, "Offline – 1 change pending").waitFor();

  await page.unrouteAll();
  await goOnline();
  await text(page, "This browser may erase unsent work").waitFor({ state: "hidden" });
  await eventually(async () =>
    expect(await app.api.call(org.admin, "GET", `/items/${item.id}`)).toMatchObject({ quantity: 7 }),
  );
});

test("the manifest makes a standalone app, and its icons are the sizes that it says", async () => {
  const get = (route) => fetch(app.server.url + route);
  const [, address] = (await (await get("/inventory")).text()).match(/rel="manifest" href="(.*?)"/);
  const { display, icons } = await (await get(address)).json();
  expect(display).toBe("standalone");
  expect(icons.map(({ sizes }) => sizes)).toEqual(expect.arrayContaining(["192x192", "512x512"]));
  for (const { src, sizes } of [...icons, { src: "/icons/180.png", sizes: "180x180" }]) {
    const { width, height } = await sharp(await (await get(src)).arrayBuffer()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});

test("the poster is one page with the server's code and the join code, and a name stays text", async () => {
  const org = await app.api.createOrganization({ name: "Test <b>Motor</b> Pool ".repeat(3).trim() });
  const { page, context } = await app.open(org.admin, { address: "/admin", serviceWorkers: "block" });
  await button(page, "Print a poster").waitFor();
  // As a server with an authority of its own answers, which makes the longest poster.
  const hashes = { fingerprint: Array(32).fill("AB").join(":"), thumbprint: "cd".repeat(20) };
  const setup = await app.api.call(org.admin, "GET", "/setup");
  await page.route("**/api/setup", (route) => route.fulfill({ json: { ...setup, ...hashes } }));
  await button(page, "Print a poster").click();
  const paper = await context.newPage();
  await paper.setContent(await page.locator("iframe").getAttribute("srcdoc"));
  for (const shown of [org.name, org.joinCode, hashes.thumbprint]) await text(paper, shown).waitFor();
  expect(decodeBarcode(await paper.screenshot({ type: "jpeg" }))).toBe("https://stock.unit.example/start");
  expect((await paper.pdf({ format: "Letter" })).toString("latin1")).toMatch(/\/Count 1\b/);
});

test("a form's button and a dialog stay above a keyboard that covers the page, as Safari's does", async () => {
  const org = await app.api.createOrganization();
  const item = await app.api.createItem(org, { quantity: 10 });
  const { page } = await app.open(org.admin, { address: `/items/${item.id}` });
  const leaveHeight = (height) =>
    page.evaluate((value) => {
      Object.defineProperty(visualViewport, "height", { value, configurable: true });
      visualViewport.dispatchEvent(new Event("resize"));
    }, height);
  const bottomOf = (control) => control.evaluate((element) => element.getBoundingClientRect().bottom);
  await button(page, "Issue").click();
  await fill(page, { Quantity: "2" });
  await leaveHeight(480);
  expect(await bottomOf(button(page, "Confirm issue"))).toBeLessThanOrEqual(480);
  await button(page, "Back").click();
  expect(await bottomOf(button(dialog(page), "Keep editing"))).toBeLessThanOrEqual(480);
  await button(dialog(page), "Keep editing").click();
  await leaveHeight(844);
  expect(await bottomOf(button(page, "Confirm issue"))).toBeGreaterThan(780);
});
