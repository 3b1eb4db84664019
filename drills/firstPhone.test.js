import { X509Certificate } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { chromium } from "playwright-core";
import { jpeg } from "../backend/tests/support/images.js";
import {
  button,
  chooseOrganization,
  eventually,
  expectAccessible,
  fill,
  heading,
  screenshot,
  signIn,
  text,
} from "../e2e/support/index.js";
import { asFile, pick } from "../e2e/support/photos.js";
import { findChromium } from "../scripts/steps/browser.js";
import { OTHER_NAME, OUR_NAME, startForgedSite, startOnNetwork, trustIn } from "./support/network.js";
import { afterwards, scratchFolder } from "./support/programs.js";

let home, context;
afterwards(() => context?.close());

/** Chromium on Linux trusts what is in HOME/.pki/nssdb, so it gets a HOME of its own. No flag relaxes its checks. */
async function restartBrowser() {
  await context?.close();
  context = await chromium.launchPersistentContext(path.join(home, "profile"), {
    executablePath: await findChromium(),
    env: { PATH: process.env.PATH, HOME: home },
    args: [`--host-resolver-rules=MAP ${OUR_NAME} 127.0.0.1, MAP ${OTHER_NAME} 127.0.0.1, MAP * ~NOTFOUND`],
    viewport: { width: 390, height: 844 },
  });
  return context.newPage();
}

test("a new browser trusts the server, starts with it stopped, and its issue and photo arrive once", async () => {
  home = await scratchFolder();
  const server = await startOnNetwork();
  const { api, address } = server;
  const org = await api.createOrganization();
  const [mechanic, item] = [await api.addMember(org), await api.createItem(org, { quantity: 10 })];
  const [, code] = server.log.match(/or open (\S+)/);

  let page = await restartBrowser();
  await expect(page.goto(address)).rejects.toThrow("ERR_CERT_AUTHORITY_INVALID");
  page = await context.newPage();
  await page.goto(code);
  await text(page, /does not trust the server yet/).waitFor();
  await expectAccessible(page);
  await screenshot(page, "first-time");
  const [download] = await Promise.all([page.waitForEvent("download"), text(page, "Download the certificate").click()]);
  const file = path.join(home, "authority.crt");
  await download.saveAs(file);
  expect(server.log).toContain(new X509Certificate(await fs.readFile(file)).fingerprint256);
  await fs.mkdir(path.join(home, ".pki/nssdb"), { recursive: true });
  await trustIn(path.join(home, ".pki/nssdb"), file);

  page = await restartBrowser();
  await page.goto(code);
  await text(page, "This device trusts the server.").waitFor();
  await text(page, "Open Benchstock").click();
  await signIn(page, mechanic);
  await chooseOrganization(page, org);
  await page.goto(`${address}/items/${item.id}`);
  await heading(page, "10 EA").waitFor();
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));

  await server.stop();
  page = await restartBrowser();
  await page.goto(`${address}/items/${item.id}`);
  await button(page, "Issue").click();
  await fill(page, { Quantity: "3", "Issued to": "Test mechanic" });
  await pick(page, "Take photo", asFile(await jpeg()));
  await page.locator("img[src^='blob:']").first().waitFor();
  await button(page, "Confirm issue").click();
  await text(page, "Offline – 2 changes pending").waitFor();

  await server.start();
  await button(page, "Sync: 0 pending, 0 to review").waitFor({ timeout: 60_000 });
  await eventually(async () => {
    const { transactions } = await api.call(org.admin, "GET", `/transactions?item=${item.id}&type=issue`);
    expect(transactions).toMatchObject([{ quantity: 3, balance: 7 }]);
    const { photos } = await api.call(org.admin, "GET", "/changes");
    expect(photos).toMatchObject([{ transactionId: transactions[0].id }]);
  });

  // The same key opens a site under our own name, so it is the other name that is refused.
  expect(await (await page.goto(await startForgedSite(server, OUR_NAME))).text()).toBe("Let in");
  await expect(page.goto(await startForgedSite(server, OTHER_NAME))).rejects.toThrow(/ERR_CERT_/);
});
