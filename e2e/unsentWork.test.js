import fs from "node:fs/promises";
import { jpeg } from "../backend/tests/support/images.js";
import { benchstock } from "../backend/tests/support/installation.js";
import { button, dialog, eventually, fill, screenshot, setUpApp, signIn, signOut, text } from "./support/index.js";
import { asFile, pick, thumbnails } from "./support/photos.js";

const app = setUpApp({ ownServer: true });
let org, maintainer, item;

beforeEach(async () => {
  org = await app.api.createOrganization();
  maintainer = await app.api.addMember(org);
  item = await app.api.createItem(org, { quantity: 10 });
});

const read = (route) => app.api.call(org.admin, "GET", route);

async function issueFour(page, left = "6 EA") {
  await button(page, "Issue").click();
  await fill(page, { Quantity: "4", "Issued to": "Test mechanic" });
  await button(page, "Confirm issue").click();
  await text(page, left).first().waitFor();
}

async function offlineWithAnIssue() {
  const device = await app.open(maintainer, { address: `/items/${item.id}` });
  await text(device.page, "10 EA").first().waitFor();
  await device.goOffline();
  await issueFour(device.page);
  return device;
}

async function savedBy(page, control) {
  const [download] = await Promise.all([page.waitForEvent("download"), control.click()]);
  return Buffer.concat(await (await download.createReadStream()).toArray());
}

test("a file carries an issue and a photo to another address's storage, and freeing space loses neither", async () => {
  const { page: old } = await offlineWithAnIssue();
  await pick(old, "Take photo", asFile(await jpeg()));
  await thumbnails(old).waitFor();
  await old.goto("/profile");
  await button(old, "Free up space").click();
  await button(dialog(old), "Remove the copies").click();
  const buffer = await savedBy(old, button(old, "Save my work"));

  const { page } = await app.open(maintainer, { address: "/profile" });
  await pick(page, "Load my work", { name: "unsent.json", mimeType: "application/json", buffer });
  await page.getByText("2 changes and photos were loaded").waitFor();
  await screenshot(page, "load-unsent-work");
  await eventually(async () => expect(await read(`/items/${item.id}`)).toMatchObject({ quantity: 6, photos: [{}] }));
});

test("an issue that was exported for entry by hand goes to review, and not into the ledger", async () => {
  const { page, goOnline } = await offlineWithAnIssue();
  await page.goto("/pending");
  await button(page, "Export").click();
  expect(String(await savedBy(page, button(dialog(page), "Export and hold")))).toContain("Issue 4 EA");
  await goOnline();
  await eventually(async () => expect((await read("/reviews")).reviews).toMatchObject([{ code: "exported" }]));
  expect((await read(`/items/${item.id}`)).quantity).toBe(10);
});

test("someone whose account a restore lost signs up again, sees their work, and it lands once admitted", async () => {
  const run = (...args) => benchstock(args, { DATA_DIR: app.server.dataDir });
  const backup = (await run("backup", `${app.server.dataDir}-usb`)).output.match(/photos to (.*)/)[1];
  const newcomer = await app.api.addMember(org);
  const { page, storeApp } = await app.open(newcomer, { address: `/items/${item.id}` });
  await issueFour(page);
  await eventually(async () => expect((await read(`/items/${item.id}`)).quantity).toBe(6));

  await storeApp();
  await app.server.kill();
  await issueFour(page, "2 EA");
  await fs.rm(app.server.dataDir, { recursive: true });
  expect((await run("restore", backup)).status).toBe(0);
  await app.server.start();
  const account = await app.api.call(null, "POST", "/auth/signin", {
    email: org.admin.email,
    password: org.admin.password,
  });
  Object.assign(org.admin, await app.api.call(account, "POST", "/auth/org", { orgId: org.id }));
  const again = await app.api.createUser({ email: newcomer.email, verified: false });
  expect((await run("accounts", "verify", again.email)).status).toBe(0);

  await signIn(page, again);
  await button(page, "Show the changes").click();
  await dialog(page).getByText("Issue 4 EA").waitFor();
  await screenshot(page, "stranded-changes");
  await app.api.addMember(org, { user: again });
  await page.reload();
  await eventually(async () => expect((await read(`/items/${item.id}`)).quantity).toBe(2));
});

test("work for an organization that one has lost is shown at sign-in, though only one other is left", async () => {
  await app.api.createOrganization({ name: "Test Bravo", user: maintainer });
  const { page, goOnline } = await offlineWithAnIssue();
  await signOut(page);
  await app.api.call(org.admin, "PATCH", `/members/${maintainer.membershipId}`, { status: "removed" });
  await goOnline();
  await signIn(page, maintainer);
  await expect(button(page, "Show the changes")).toBeShown();
});
