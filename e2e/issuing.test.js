import sharp from "sharp";
import { jpeg } from "../backend/tests/support/images.js";
import {
  button,
  chooseOrganization,
  dialog,
  eventually,
  expectAccessibleInBothThemes,
  field,
  fill,
  heading,
  screenshot,
  setUpApp,
  signIn,
  signOut,
  text,
} from "./support/index.js";
import { asFile, pick, thumbnails } from "./support/photos.js";

const app = setUpApp();
let org, maintainer, lead;

beforeEach(async () => {
  org = await app.api.createOrganization();
  [maintainer, lead] = await Promise.all(["maintainer", "lead"].map((role) => app.api.addMember(org, { role })));
});

const read = (item) => app.api.call(org.admin, "GET", `/items/${item.id}`);
const ledger = async (item, type) =>
  (await app.api.call(org.admin, "GET", `/transactions?item=${item.id}&type=${type}`)).transactions;
const expectLedger = (item, type, rows) => eventually(async () => expect(await ledger(item, type)).toMatchObject(rows));

async function openItem(member, item, options) {
  const device = await app.open(member, { address: `/items/${item.id}`, ...options });
  await text(device.page, "On hand").first().waitFor();
  return device;
}

async function issue(page, quantity, person = "Test mechanic") {
  await button(page, "Issue").click();
  await fill(page, { Quantity: quantity, "Issued to": person });
  await button(page, "Confirm issue").click();
}

test("acceptance check 5: an issue of 6 from 10 leaves 4, low, with one transaction", async () => {
  const item = await app.api.createItem(org, { quantity: 10, minLevel: 4 });
  const { page } = await openItem(maintainer, item);
  expect(await text(page, "Low stock").count()).toBe(0);
  await button(page, "Issue").click();
  await fill(page, { Quantity: "6", "Issued to": "Test mechanic" });
  await text(page, "Leaves 4 EA on hand").waitFor();
  await button(page, "Confirm issue").evaluate((confirm) => [1, 2, 3].forEach(() => confirm.click()));
  await heading(page, "4 EA").waitFor();
  await text(page, "Low stock").waitFor();
  await expectLedger(item, "issue", [{ quantity: 6, balance: 4, userName: "Test maintainer" }]);
});

test("acceptance check 6: an issue of 3 from 2 is blocked, and the form keeps what was typed", async () => {
  const item = await app.api.createItem(org, { quantity: 2 });
  const { page } = await openItem(maintainer, item);
  await issue(page, "3");
  await text(page, "Only 2 EA on hand.").waitFor();
  expect(await field(page, "Issued to").inputValue()).toBe("Test mechanic");
  expect(await ledger(item, "issue")).toEqual([]);
  expect((await app.api.call(lead, "GET", "/reviews")).reviews).toEqual([]);
});

test("acceptance check 7: issuing one of three serials records its holder and leaves 2", async () => {
  const item = await app.api.createItem(org, { category: "serialized", nomenclature: "MULTIMETER" });
  for (const number of ["S-1", "S-2", "S-3"]) await app.api.createSerial(org, item, number);
  const { page } = await openItem(maintainer, item);
  await button(page, "Issue").click();
  await page.getByRole("radio", { name: "S-2" }).click();
  await button(page, "Confirm issue").click();
  await text(page, "Enter the person's name.").waitFor();
  await text(page, "Enter the work order or job reference.").waitFor();
  await fill(page, { "Issued to": "Test mechanic", "Work order / job": "WO-7" });
  await button(page, "Confirm issue").click();
  await heading(page, "2 EA").waitFor();
  await text(page, "2 of 3 in, out to Test mechanic").waitFor();
  await expectLedger(item, "issue", [{ serialNumber: "S-2" }]);
  expect(await read(item)).toMatchObject({
    quantity: 2,
    serials: [{}, { status: "issued", holder: "Test mechanic" }, {}],
  });

  await button(page, "Turn-in").click();
  await page.getByRole("radio", { name: "Unserviceable" }).click();
  await button(page, "Confirm turn-in").click();
  await expectLedger(item, "turn_in", [{ toFrom: "Test mechanic", jobRef: "WO-7", delta: 0 }]);
});

test.each([
  ["", "bench_stock", false],
  [", across a reload while offline", "bench_stock", true],
  [", of a tool that nobody holds", "tool", false],
])("acceptance check 8: an offline turn-in waits, then syncs once%s", async (_, category, reloads) => {
  const item = await app.api.createItem(org, { category, quantity: 5 });
  const { page, goOffline, goOnline } = await openItem(maintainer, item);
  await goOffline();
  await button(page, "Turn-in").click();
  await fill(page, { Quantity: "2", "Turned in by": "Test mechanic", "Work order / job": "WO-8" });
  expect(await text(page, /adds to the number owned/).count()).toBe(category === "tool" ? 1 : 0);
  await button(page, "Confirm turn-in").click();
  await heading(page, "7 EA").waitFor();
  if (reloads) await page.reload();
  await text(page, "Offline – 1 change pending").waitFor();
  await heading(page, "7 EA").waitFor();
  await text(page, "Pending").first().waitFor();
  expect(await ledger(item, "turn_in")).toEqual([]);
  await goOnline();
  await text(page, "Pending").first().waitFor({ state: "hidden" });
  await button(page, "Sync: 0 pending, 0 to review").waitFor();
  await heading(page, "7 EA").waitFor();
  expect(await ledger(item, "turn_in")).toMatchObject([{ quantity: 2, balance: 7 }]);
});

test("a repeat issue takes three taps from the list and no typing", async () => {
  const item = await app.api.createItem(org, { category: "pol", nomenclature: "OIL", unitOfIssue: "GL", quantity: 10 });
  const { page } = await openItem(maintainer, item);
  await issue(page, "1,000");
  await text(page, "Do you mean 1000 or 1? Type it that way.").waitFor();
  await fill(page, { Quantity: "2,5", "Work order / job": "WO-3" });
  await button(page, "Confirm issue").click();
  await heading(page, "7.5 GL").waitFor();
  await page.goto("/inventory");
  await button(page, "Issue OIL").click();
  await page.getByRole("button", { name: "Same as last time" }).click();
  await button(page, "Confirm issue").click();
  await text(page, "5 GL").waitFor();
  await expectLedger(item, "issue", Array(2).fill({ quantity: 2.5, toFrom: "Test mechanic", jobRef: "WO-3" }));
});

test("two offline phones issue the last unit, and the loser is reviewed", async () => {
  const item = await app.api.createItem(org, { quantity: 1 });
  const [first, second] = [await openItem(lead, item), await openItem(maintainer, item)];
  for (const device of [first, second]) {
    await device.goOffline();
    await issue(device.page, "1");
    await heading(device.page, "0 EA").waitFor();
  }
  await text(second.page, "Offline – 1 change pending").click();
  await text(second.page, "Issue 1 EA · Test mechanic").waitFor();
  await expectAccessibleInBothThemes(second.page, "pending");
  await first.goOnline();
  await expectLedger(item, "issue", [{ userName: "Test lead" }]);
  await second.goOnline();
  await text(second.page, "1 of your changes needs review").click();
  await text(second.page, "Only 0 EA on hand.").waitFor();
  expect(await button(second.page, "Dismiss").count()).toBe(0);

  await button(first.page, "Receive").click();
  await fill(first.page, { Quantity: "3" });
  await button(first.page, "Confirm receipt").click();
  await button(first.page, "Sync: 0 pending, 1 to review").click();
  await button(first.page, "Dismiss").waitFor();
  await expectAccessibleInBothThemes(first.page, "reviews");

  await text(second.page, "3 EA").waitFor();
  await button(second.page, "Correct and resend").click();
  await button(second.page, "Confirm issue").click();
  for (const { page } of [first, second]) await text(page, "Nothing to review").waitFor();
  expect(await read(item)).toMatchObject({ quantity: 2 });
});

test("a lead dismisses a refused issue with a note", async () => {
  const item = await app.api.createItem(org);
  const refused = {
    clientId: crypto.randomUUID(),
    itemId: item.id,
    type: "issue",
    quantity: 1,
    toFrom: "Test mechanic",
  };
  await expect(app.api.call(maintainer, "POST", "/transactions", refused)).rejects.toThrow("409");
  const { page } = await app.open(lead, { address: "/reviews" });
  await button(page, "Dismiss").click();
  await button(dialog(page), "Dismiss").click();
  await text(page, "Say why, in at least 3 characters.").waitFor();
  await fill(page, { Reason: "Entered twice" });
  await button(dialog(page), "Dismiss").click();
  await eventually(async () => expect((await app.api.call(lead, "GET", "/reviews")).reviews).toEqual([]));
});

test("one person's unsent changes wait for them, unseen by the next person on the device", async () => {
  const item = await app.api.createItem(org, { quantity: 10 });
  const { page, goOffline, goOnline } = await openItem(maintainer, item);
  async function enterAs(member) {
    await signIn(page, member);
    await chooseOrganization(page, org);
    await page.goto(`/items/${item.id}`);
  }
  await goOffline();
  for (const left of ["9 EA", "8 EA"]) {
    await issue(page, "1");
    await heading(page, left).waitFor();
  }
  await signOut(page);
  await page.getByText("2 unsent changes wait on this device").waitFor();
  await goOnline();
  await enterAs(lead);
  await heading(page, "10 EA").waitFor();
  expect(await ledger(item, "issue")).toEqual([]);
  await signOut(page);
  await enterAs(maintainer);
  await expectLedger(item, "issue", Array(2).fill({ userName: "Test maintainer" }));
});

// A browser offers no Web Locks to a plain HTTP address on the unit's network.
const withoutWebLocks = () => delete Navigator.prototype.locks;

test.each([
  ["with", () => {}],
  ["without", withoutWebLocks],
])("two tabs share one queue, %s Web Locks", async (_, prepareTab) => {
  const item = await app.api.createItem(org, { quantity: 10 });
  const { page, context, goOffline, goOnline } = await openItem(maintainer, item);
  await context.addInitScript(prepareTab);
  await page.reload();
  const other = await context.newPage();
  await other.goto(`/items/${item.id}`);
  await heading(other, "10 EA").waitFor();
  await goOffline();
  await issue(page, "1");
  await heading(other, "9 EA").waitFor();
  await issue(other, "2");
  for (const tab of [page, other]) await text(tab, "Offline – 2 changes pending").waitFor();
  await goOnline();
  for (const tab of [page, other]) await button(tab, "Sync: 0 pending, 0 to review").waitFor();
  for (const tab of [page, other]) await heading(tab, "7 EA").waitFor();
  expect(await ledger(item, "issue")).toMatchObject([{ balance: 7 }, { balance: 9 }]);
});

test("without Web Locks, a tab waits while another is sending, and takes over when that one closes", async () => {
  const item = await app.api.createItem(org, { quantity: 10 });
  const { page, context } = await openItem(maintainer, item, { serviceWorkers: "block" });
  await context.addInitScript(withoutWebLocks);
  await page.reload();
  const other = await context.newPage();
  await page.route("**/api/changes", () => {});
  await Promise.all([page.waitForRequest("**/api/changes"), issue(page, "1")]);
  await other.goto(`/items/${item.id}`);
  await issue(other, "2");
  await heading(other, "7 EA").waitFor();
  await button(other, "Sync: 2 pending, 0 to review").waitFor();
  expect(await ledger(item, "issue")).toEqual([]);
  await page.close();
  await expectLedger(item, "issue", [{ balance: 7 }, { balance: 9 }]);
});

test("a form outlives the end of its session, and its change lands after signing in", async () => {
  const item = await app.api.createItem(org, { quantity: 10 });
  const { page } = await openItem(maintainer, item);
  await button(page, "Issue").click();
  await fill(page, { "Issued to": "Test mechanic" });
  await app.api.call(null, "POST", "/auth/password/forgot", { email: maintainer.email });
  const token = new URL(await app.api.latestLink(maintainer.email, "reset")).searchParams.get("token");
  await app.api.call(null, "POST", "/auth/password/reset", { token, password: maintainer.password });
  // A held pull learns of the end when there is news.
  await app.api.createItem(org);
  await text(page, /^Your session has ended/).waitFor();
  await button(page, "Confirm issue").click();
  await page.getByText("1 unsent change waits on this device").waitFor();
  await signIn(page, maintainer);
  await expectLedger(item, "issue", [{ balance: 9 }]);
});

test("a removed member exports what they could not send", async () => {
  const item = await app.api.createItem(org, { quantity: 10 });
  const { page, goOffline, goOnline } = await openItem(maintainer, item);
  await goOffline();
  await issue(page, "4", "=Test mechanic");
  await heading(page, "6 EA").waitFor();
  await pick(page, "Take photo", asFile(await jpeg()));
  await thumbnails(page).waitFor();
  await app.api.call(org.admin, "PATCH", `/members/${maintainer.membershipId}`, { status: "removed" });
  await goOnline();
  await page.getByText("1 unsent change is for an organization that you no longer belong to").waitFor();
  async function savedBy(label) {
    const [download] = await Promise.all([page.waitForEvent("download"), button(page, label).click()]);
    return Buffer.concat(await (await download.createReadStream()).toArray());
  }
  expect(String(await savedBy("Export"))).toContain('"BOLT,MACHINE",Issue 4 EA · =Test mechanic');
  expect(await sharp(await savedBy("Export photos")).metadata()).toMatchObject({ format: "jpeg" });
  await screenshot(page, "removed-member");
  expect(await ledger(item, "issue")).toEqual([]);
});
