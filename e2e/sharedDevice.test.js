import { idOfName } from "#domain/custody.js";
import { labelCode } from "#domain/labelCodes.js";
import { jpeg } from "../backend/tests/support/images.js";
import { addClerk, lockScreen, shareDevice, switchButton, typePin, unlockAs } from "./support/clerks.js";
import {
  button,
  dialog,
  eventually,
  expectAccessible,
  fill,
  openFromMenu,
  screenshot,
  setUpApp,
  text,
} from "./support/index.js";
import { asFile, pick } from "./support/photos.js";
import { handheldScanner } from "./support/scanner.js";

const app = setUpApp({ ownServer: true });
const photo = asFile(await jpeg({ width: 120, height: 90 }));
const PINS = ["135790", "246801", "975310"];

async function openHammer(page, onHand) {
  await openFromMenu(page, "Inventory");
  await page.getByRole("button", { name: /^HAMMER/ }).click();
  await text(page, `${onHand} EA`).first().waitFor();
}

async function confirmWithPhoto(page, label) {
  await pick(page, "Take photo", photo);
  await page.getByRole("button", { name: "Not saved" }).waitFor();
  await button(page, label).click();
  await expect(button(page, label)).toBeGone();
}

async function issueTo(page, name) {
  await button(page, "Issue").click();
  await fill(page, { Quantity: "1", "Issued to": name, "Work order / job": "WO-1" });
  await confirmWithPhoto(page, "Confirm issue");
}

async function turnInFrom(page, name) {
  await page.getByRole("button", { name: new RegExp(`^Turn in · .*${name}`) }).click();
  await confirmWithPhoto(page, "Confirm turn-in");
}

test("three clerks take turns with the server stopped, and everything arrives once, in order, under their names", async () => {
  const org = await app.api.createOrganization();
  const clerks = [
    await app.api.addMember(org, { role: "lead", displayName: "SSG Example" }),
    await app.api.addMember(org, { displayName: "SPC Sample" }),
    await app.api.addMember(org, { displayName: "PFC Specimen" }),
  ];
  const hammer = await app.api.createItem(org, { nomenclature: "HAMMER,HAND", category: "tool", quantity: 10 });
  const device = await app.open(clerks[0], { persistent: true, address: "/profile" });
  let { page } = device;
  await shareDevice(page, PINS[0]);
  for (const at of [1, 2]) {
    await addClerk(page, clerks[at], PINS[at]);
    await button(page, "1 Items").waitFor();
    await switchButton(page).click();
  }
  await device.storeApp();
  await app.server.stop();

  await unlockAs(page, clerks[0], PINS[0]);
  await openHammer(page, 10);
  await issueTo(page, "Test driver A");

  await page.evaluate(() => addEventListener("pointerdown", () => (window.taps = (window.taps ?? 0) + 1), true));
  await switchButton(page).click();
  await unlockAs(page, clerks[1], PINS[1]);
  expect(await page.evaluate(() => window.taps)).toBe(8);
  await openHammer(page, 9);
  await issueTo(page, "Test driver B");
  await turnInFrom(page, "Test driver A");

  page = await device.reopen("/pending");
  await expect(lockScreen(page)).toBeShown();
  await text(page, "Offline – 6 changes pending").waitFor();
  await expectAccessible(page);
  await screenshot(page, "shared-lock");
  await (
    await handheldScanner(page)
  )(labelCode(org.id, "person", idOfName("PFC Specimen")));
  await typePin(page, PINS[0]);
  await text(page, "Wrong PIN. 4 tries are left.").waitFor();
  await expectAccessible(page);
  await page.keyboard.type(PINS[2]);
  await page.getByText("SSG Example ·").first().waitFor();
  await button(page, "Back").click();
  await openHammer(page, 9);
  await turnInFrom(page, "Test driver B");

  await app.server.start();
  await page.evaluate(() => dispatchEvent(new Event("online")));
  const [a, b, c] = clerks.map(({ id }) => id);
  await eventually(async () => {
    const { transactions, photos, items, reviews } = await app.api.call(org.admin, "GET", "/changes");
    const lines = transactions.sort((one, other) => one.version - other.version).slice(1);
    expect(lines.map(({ type, toFrom, userId }) => [type, toFrom, userId])).toEqual([
      ["issue", "Test driver A", a],
      ["issue", "Test driver B", b],
      ["turn_in", "Test driver A", b],
      ["turn_in", "Test driver B", c],
    ]);
    const uploadersOf = ({ id }) =>
      photos.filter(({ transactionId }) => transactionId === id).map(({ createdBy }) => createdBy);
    expect(lines.map(uploadersOf)).toEqual([[a], [b], [b], [c]]);
    expect([items, reviews]).toMatchObject([[{ id: hammer.id, quantity: 10, quantityOut: 0 }], []]);
  }, 45_000);

  const admin = await app.open(org.admin, { address: "/admin/devices" });
  await text(admin.page, "PFC Specimen, SPC Sample, SSG Example").waitFor();
  await button(admin.page, "End this device, Tool room window").click();
  await button(dialog(admin.page), "End this device").click();
  await text(admin.page, "No shared devices").waitFor();
  await text(page, "Every session on this device has ended. Sign in again to go on.").waitFor();
}, 120_000);
