import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { jpeg } from "../backend/tests/support/images.js";
import { eventually } from "../e2e/support/waiting.js";
import { OTHER_NAME, OUR_NAME, startForgedSite, startOnNetwork, startWithApi, trustIn } from "./support/network.js";
import { say, scratchFolder, startProgram } from "./support/programs.js";
import { startDriver } from "./support/webDriver.js";

/** Over HTTPS by a name, with the authority in a scratch profile. It starts again by quitting. */
async function firefox(home) {
  const server = await startOnNetwork();
  await trustIn(home, path.join(server.dataDir, "tls/authority.crt"));
  const openBrowser = await startDriver(process.env.GECKODRIVER ?? "geckodriver", (port) => ["--port", port], {
    HOME: home,
  });
  const prefs = { "network.dns.localDomains": `${OUR_NAME},${OTHER_NAME}` };
  const open = () =>
    openBrowser({ acceptInsecureCerts: false, "moz:firefoxOptions": { args: ["-headless", "-profile", home], prefs } });
  return { server, address: server.address, open, restart: (browser) => browser.quit().then(open) };
}

/** At 127.0.0.1, as it trusts only the system's authorities. A driven WebKit forgets all when it quits, so it stays. */
async function webKit(home) {
  const server = await startWithApi();
  const xvfb = await startProgram("Xvfb", ["-displayfd", "1", "-nolisten", "tcp"], {
    isReady: (output) => output.match(/^\d+$/m)[0],
  });
  const env = { HOME: home, DISPLAY: `:${xvfb.ready}` };
  const openBrowser = await startDriver("WebKitWebDriver", (port) => [`--port=${port}`, "--host=127.0.0.1"], env);
  return { server, address: server.url, open: () => openBrowser({}), restart: (browser) => browser };
}

describe.each([
  ["Firefox", firefox],
  ["WebKitGTK", webKit],
])("in %s", (name, prepare) => {
  let server, address, restart, browser, org;

  const ledger = async ({ id }, type) =>
    (await server.api.call(org.admin, "GET", `/transactions?item=${id}&type=${type}`)).transactions;
  const expectLedger = (item, type, rows) =>
    eventually(async () => expect(await ledger(item, type)).toMatchObject(rows));

  async function openNewItem(fields) {
    const item = await server.api.createItem(org, fields);
    await browser.open(`${address}/items/${item.id}`);
    await browser.see(`${fields.quantity} EA`);
    return item;
  }

  async function startIssue(quantity) {
    await browser.press("Issue");
    await browser.fill({ Quantity: quantity, "Issued to": "Test mechanic" });
  }

  beforeAll(async () => {
    const { open, ...prepared } = await prepare(await scratchFolder());
    ({ server, address, restart } = prepared);
    org = await server.api.createOrganization();
    const { email, password } = await server.api.addMember(org);
    browser = await open();
    say(`${name} ${browser.version}`);
    await browser.open(address);
    await browser.fill({ Email: email, Password: password });
    await browser.press("Sign in");
    await browser.pressText(org.name);
    await browser.see("Dashboard");
  });

  test("an issue of 6 from 10 leaves 4, low, with one transaction", async () => {
    const item = await openNewItem({ quantity: 10, minLevel: 4 });
    await startIssue("6");
    await browser.press("Confirm issue");
    for (const shown of ["4 EA", "Low stock"]) await browser.see(shown);
    await expectLedger(item, "issue", [{ quantity: 6, balance: 4 }]);
  });

  test("an issue of 3 from 2 is blocked", async () => {
    const item = await openNewItem({ quantity: 2 });
    await startIssue("3");
    await browser.press("Confirm issue");
    await browser.see("Only 2 EA on hand.");
    expect(await ledger(item, "issue")).toEqual([]);
  });

  test("it starts every time, even when the last page was left in the middle of a write", async () => {
    for (let quantity = 1; quantity <= 12; quantity++) {
      const item = await server.api.createItem(org, { quantity });
      await browser.open(`${address}/items/${item.id}`);
      await eventually(async () => expect(await browser.run("return document.body.innerText")).toMatch(/\w/));
      // Each page is left at another moment of its first sync.
      await sleep(quantity * 25);
    }
  });

  test("with the server stopped it starts, and an issue with its photo and a turn-in later arrive once", async () => {
    const item = await openNewItem({ quantity: 10 });
    await browser.run("return navigator.serviceWorker.ready.then(() => {})");
    await server.stop();
    browser = await restart(browser);
    await browser.open(`${address}/items/${item.id}`);
    await startIssue("3");
    await browser.willPick(await jpeg());
    await browser.press("Take photo");
    await eventually(async () =>
      expect(await browser.run(`return !!document.querySelector("img[src^=blob]")`)).toBe(true),
    );
    await browser.press("Confirm issue");
    await browser.see("7 EA");
    await browser.press("Turn-in");
    await browser.fill({ Quantity: "1", "Turned in by": "Test mechanic" });
    await browser.press("Confirm turn-in");
    await browser.see("8 EA");
    await browser.reload();
    for (const shown of ["Offline – 3 changes pending", "8 EA"]) await browser.see(shown);

    await server.start();
    await browser.press("Sync: 0 pending, 0 to review");
    await expectLedger(item, "issue", [{ quantity: 3, balance: 7 }]);
    await expectLedger(item, "turn_in", [{ quantity: 1, balance: 8 }]);
    const { photos } = await server.api.call(org.admin, "GET", "/changes");
    expect(photos).toMatchObject([{ transactionId: (await ledger(item, "issue"))[0].id }]);
  });

  if (prepare === firefox) {
    test("a certificate that the authority signs for another site is refused", async () => {
      await browser.open(await startForgedSite(server, OUR_NAME));
      await browser.see("Let in");
      await expect(browser.open(await startForgedSite(server, OTHER_NAME))).rejects.toThrow(/certificate|nssFailure/);
    });
  }
});
