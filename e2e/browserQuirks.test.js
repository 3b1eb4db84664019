// All of this runs in Chromium. Where it stands for Safari, it is given what Safari is known to report and refuse.
import { authorityOf } from "../backend/tests/support/https.js";
import { launchBrowser } from "./support/device.js";
import {
  button,
  chooseOrganization,
  dialog,
  eventually,
  expectAccessible,
  screenshot,
  setUpApp,
  signIn,
  text,
} from "./support/index.js";
import { startServer } from "./support/server.js";

const app = setUpApp({ ownServer: true });
const MAC_SAFARI = "Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 Version/18.0 Safari/605.1.15";

function reportAsAnIPad() {
  const facts = { maxTouchPoints: 5, vendor: "Apple Computer, Inc.", standalone: true };
  for (const [name, value] of Object.entries(facts)) Object.defineProperty(navigator, name, { value });
}

test("going past a certificate warning is not taken for trust, on the first-time page or in the app", async () => {
  const org = await app.api.createOrganization();
  const server = await startServer({ DATA_DIR: app.server.dataDir }, ["--network"]);
  const browser = await launchBrowser();
  try {
    const address = server.url.replace("http", "https");
    // This has the effect of "Proceed", for which the headless shell has no page.
    const context = await browser.newContext({ viewport: { width: 390, height: 844 }, ignoreHTTPSErrors: true });
    const page = await context.newPage();
    await page.goto(address);
    await signIn(page, org.admin);
    await chooseOrganization(page, org);
    const banner = text(page, /cannot start the app offline/);
    await banner.waitFor();
    await screenshot(page, "not-trusted");
    const [firstTime] = await Promise.all([context.waitForEvent("page"), banner.click()]);
    await text(firstTime, /does not trust the server yet/).waitFor();

    await firstTime.goto(`${server.url}/start?https`, { waitUntil: "commit" });
    await firstTime.waitForURL(`${address}/start#install`);
    await text(firstTime, /does not trust the server yet/).waitFor();
    await expectAccessible(firstTime);
    const certificate = text(firstTime, "Download the certificate");
    const [download] = await Promise.all([firstTime.waitForEvent("download"), certificate.click()]);
    const authority = authorityOf(app.server);
    expect(String(Buffer.concat(await (await download.createReadStream()).toArray()))).toBe(authority);
  } finally {
    await browser.close();
    await server.dispose();
  }
});

test("the banner goes once the browser stores the app", async () => {
  const org = await app.api.createOrganization();
  const { page } = await app.open(null, { address: "/favicon.ico", defersStoring: false });
  await page.addInitScript(() => {
    navigator.serviceWorker.register = () => Promise.reject(new DOMException("Not trusted", "SecurityError"));
  });
  await page.goto("/");
  await signIn(page, org.admin);
  await chooseOrganization(page, org);
  await text(page, /cannot start the app offline/).waitFor();
  await page.evaluate(() => {
    delete navigator.serviceWorker.register;
    document.dispatchEvent(new Event("visibilitychange"));
  });
  await text(page, /cannot start the app offline/).waitFor({ state: "hidden" });
});

test("an iPad that calls itself a Mac is shown the iPad's steps", async () => {
  const { page } = await app.open(null, { address: "/start", userAgent: MAC_SAFARI });
  const shown = () => page.locator("details[open] summary").allInnerTexts();
  expect(await shown()).toEqual(["Computer"]);
  await page.addInitScript(reportAsAnIPad);
  await page.reload();
  expect(await shown()).toEqual(["iPhone or iPad"]);
});

test("a Home Screen app on iOS saves through the share sheet, and warns that labels may miss", async () => {
  const org = await app.api.createOrganization();
  await app.api.createItem(org, { nomenclature: "Test bolt", quantity: 10 });
  const { page } = await app.open(org.admin, { address: "/labels" });
  await button(page, /^Print 1 label/).waitFor();
  expect(await text(page, /may add margins/).count()).toBe(0);

  const offered = [];
  await page.exposeFunction("offer", (files) => offered.push(files));
  await page.addInitScript(reportAsAnIPad);
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => {
      if (window.event?.type !== "click") throw new DOMException("Not after a tap", "NotAllowedError");
      const count = await window.offer(await Promise.all(files.map(async (file) => [file.name, await file.text()])));
      if (count === 1) throw new DOMException("Closed with nothing chosen", "AbortError");
    };
  });
  page.on("download", () => offered.push("a download"));
  await page.reload();
  await text(page, /may add margins/).waitFor();
  await screenshot(page, "labels-in-safari");

  await page.goto("/transactions");
  await text(page, /Test bolt/).waitFor();
  await button(page, "Export CSV").click();
  await button(dialog(page), "Save").click();
  await eventually(() => expect(offered).toHaveLength(1));
  await screenshot(page, "file-ready");
  await button(dialog(page), "Save").click();
  await dialog(page).waitFor({ state: "hidden" });
  const file = [expect.stringMatching(/\.csv$/), expect.stringContaining("Test bolt")];
  expect(offered).toEqual([[file], [file]]);
});

test("two windows never hold the same pull, since Chromium would make the second wait for the first", async () => {
  const org = await app.api.createOrganization();
  const { page, context } = await app.open(org.admin);
  const other = await context.newPage();
  const heldPulls = [page, other].map((tab) => tab.waitForRequest(/\/changes\?.*wait=/));
  await Promise.all([page.reload(), other.goto("/")]);
  const [one, two] = (await Promise.all(heldPulls)).map((request) => new URL(request.url()));
  expect(one.searchParams.get("since")).toBe(two.searchParams.get("since"));
  expect(one.href).not.toBe(two.href);
});
