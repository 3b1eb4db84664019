import fs from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { cameraJpeg, jpeg, metadataIn, picture, redCorner } from "../backend/tests/support/images.js";
import {
  button,
  dialog,
  eventually,
  expectAccessible,
  expectAccessibleInBothThemes,
  fill,
  heading,
  screenshot,
  setUpApp,
  signIn,
  signOut,
  text,
} from "./support/index.js";
import { asFile, pick, storedFiles, thumbnails } from "./support/photos.js";

const app = setUpApp({ ownServer: true });
let org, item, photo;

beforeAll(async () => (photo = asFile(await jpeg({ width: 1200, height: 900, grain: 20 }))));
beforeEach(async () => {
  org = await app.api.createOrganization();
  item = await app.api.createItem(org, { quantity: 10 });
});

async function open(user = org.admin, options) {
  const address = `/items/${item.id}`;
  const device = await app.open(user, { address, ...options });
  if (!options?.address) await heading(device.page, "Details").waitFor();
  return device;
}

const photosOnServer = async () => (await app.api.call(org.admin, "GET", "/changes")).photos;
const storedBytes = ({ storageKey }) => fs.readFile(path.join(app.server.dataDir, "photos", storageKey));
const tile = (page, number, total, state) => button(page, `Photo ${number} of ${total}, ${state}`);

const arrived = (count, timeout) =>
  eventually(async () => {
    const rows = await photosOnServer();
    expect(rows).toHaveLength(count);
    return rows;
  }, timeout);

const storedOnDevice = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open("benchstock-photos").onsuccess = ({ target: { result: db } }) => {
          db.transaction("bytes").objectStore("bytes").getAllKeys().onsuccess = ({ target }) =>
            resolve(target.result.map((key) => key.split("/").at(-2)));
        };
      }),
  );

async function issueWithPhoto(page, quantity) {
  await button(page, "Issue").click();
  await fill(page, { Quantity: quantity, "Issued to": "Test mechanic" });
  await pick(page, "Take photo", photo);
  await expect(tile(page, 1, 1, "Not saved")).toBeShown();
  await button(page, "Confirm issue").click();
  await expect(button(page, "Confirm issue")).toBeGone();
}

test("acceptance check 10: a 12-megapixel photo shows a thumbnail and arrives upright at 1600 px", async () => {
  const { page } = await open(await app.api.addMember(org));
  await pick(page, "Take photo", asFile(await cameraJpeg({ width: 4032, height: 3024, orientation: 6, grain: 20 })));
  await expect(thumbnails(page)).toBeShown();
  await expect(tile(page, 1, 1, "Uploaded")).toBeShown();

  const stored = await storedBytes((await arrived(1))[0]);
  expect(await sharp(stored).metadata()).toMatchObject({ format: "jpeg", width: 1200, height: 1600 });
  expect(await redCorner(stored)).toBe("top right");
  expect(await metadataIn(stored)).toEqual([]);
});

test("a small photo is not enlarged; a clear PNG and 48 megapixels work; the rest is explained", async () => {
  const { page } = await open();
  const clear = sharp({ create: { width: 300, height: 200, channels: 4, background: "#00000000" } });
  await pick(
    page,
    "Choose photo",
    asFile(await jpeg({ width: 800, height: 600 })),
    asFile(Buffer.from("not pixels"), "photo.heic", "image/heic"),
    asFile(await clear.png().toBuffer(), "drawing.png", "image/png"),
    asFile(await jpeg({ width: 8000, height: 6000 })),
  );
  await expect(page.getByText("cannot read that file as a picture")).toBeShown();
  const rows = await arrived(3);
  expect(rows.map(({ width, height }) => `${width}x${height}`)).toEqual(["800x600", "300x200", "1600x1200"]);
  expect((await sharp(await storedBytes(rows[1])).stats()).channels[0].min).toBe(255);

  const webp = asFile(await picture().webp().toBuffer(), "photo.webp", "image/webp");
  await pick(page, "Choose photo", webp, asFile(Buffer.from("%PDF-1.4"), "manual.pdf", "application/pdf"), webp, webp);
  await expect(page.getByText("manual.pdf was not added")).toBeShown();
  await expect(page.getByText("no room for all of them")).toBeShown();
  await arrived(5);
  await expect(button(page, "Take photo")).toBeGone();
});

test("photos taken offline outlive the browser and a link that drops them, and each arrives once", async () => {
  const device = await open(org.admin, { persistent: true });
  let { page } = device;
  await device.goOffline();
  await issueWithPhoto(page, "2");
  await page.goto("/edit-item");
  await fill(page, { Nomenclature: "PUMP,FUEL" });
  await pick(page, "Choose photo", photo, photo);
  await expect(tile(page, 2, 2, "Not saved")).toBeShown();
  await button(page, "Take photo").scrollIntoViewIfNeeded();
  await screenshot(page, "photos-editor");
  await button(page, "Save").click();
  await expect(tile(page, 2, 2, "Pending")).toBeShown();

  page = await device.reopen("/pending");
  await expect(text(page, "Offline – 5 changes pending")).toBeShown();
  await eventually(async () => expect(await thumbnails(page).count()).toBe(3));
  device.link.spoilUploads(["halfway", "halfway", "reply", "halfway", "reply"]);
  await device.goOnline();
  await expect(heading(page, "All sent")).toBeShown({ timeout: 60_000 });

  expect(device.link.uploadsLeftToSpoil()).toBe(0);
  const { photos, items, transactions } = await app.api.call(org.admin, "GET", "/changes");
  const pump = items.find(({ nomenclature }) => nomenclature === "PUMP,FUEL");
  const issue = transactions.find(({ type }) => type === "issue");
  expect(photos.map(({ itemId, transactionId }) => transactionId ?? itemId).sort()).toEqual(
    [pump.id, pump.id, issue.id].sort(),
  );
  expect(await storedFiles(app.server, org)).toHaveLength(6);
  await eventually(async () => expect(await storedOnDevice(page)).not.toContain("unsent"));
});

test("a refused issue's photo waits with the review and goes with the correction", async () => {
  const device = await open();
  const { page } = device;
  await device.goOffline();
  await issueWithPhoto(page, "8");
  const rival = { clientId: crypto.randomUUID(), itemId: item.id, type: "issue", quantity: 5, toFrom: "Test rival" };
  await app.api.call(org.admin, "POST", "/transactions", rival);
  await device.goOnline();
  await button(page, "1 of your changes needs review").click();
  await expect(page.getByText("Its photo waits here")).toBeShown();
  await screenshot(page, "photos-review");

  await button(page, "Correct and resend").click();
  await expect(button(page, "Confirm issue")).toBeShown();
  await expect(tile(page, 1, 1, "Pending")).toBeShown();
  await expect(button(page, "Take photo")).toBeGone();
  await fill(page, { Quantity: "4" });
  await screenshot(page, "photos-correction");
  await button(page, "Confirm issue").click();
  const [row] = await arrived(1);
  const { transactions } = await app.api.call(org.admin, "GET", "/transactions");
  expect(transactions.find(({ id }) => id === row.transactionId).quantity).toBe(4);
});

test("a form that is discarded leaves no photo, on the device or the server", async () => {
  const { page } = await open();
  await button(page, "Issue").click();
  await pick(page, "Take photo", photo);
  await tile(page, 1, 1, "Not saved").click();
  await button(page, "Close").click();
  await screenshot(page, "photos-issue");
  await expectAccessible(page);
  expect(await storedOnDevice(page)).toEqual(["unsent"]);
  await button(page, "Back").click();
  await button(dialog(page), "Discard").click();
  await eventually(async () => expect(await storedOnDevice(page)).toEqual([]));
  expect(await photosOnServer()).toEqual([]);
});

test("a photo seen once shows offline; sign-out clears it, and keeps an unsent one", async () => {
  await pick((await open()).page, "Take photo", photo);
  await arrived(1);
  const maintainer = await app.api.addMember(org);
  const device = await open(maintainer);
  const { page } = device;
  await tile(page, 1, 1, "Uploaded").click();
  await expect(button(page, "Zoom in")).toBeShown();
  await expect(button(page, "Remove")).toBeGone();
  await device.goOffline();
  await page.reload();
  await expect(button(page, "Zoom in")).toBeShown();

  await page.goto(`/items/${item.id}`);
  await expect(thumbnails(page)).toBeShown();
  await pick(page, "Take photo", photo);
  await expect(tile(page, 2, 2, "Pending")).toBeShown();
  await signOut(page);
  await expect(page.getByText("1 unsent change waits on this device")).toBeShown();
  expect(await storedOnDevice(page)).toEqual(["unsent"]);
  await device.goOnline();
  await signIn(page, maintainer);
  await arrived(2);
});

test("a form whose session ends while it is open keeps its photo", async () => {
  const maintainer = await app.api.addMember(org);
  const { page } = await open(maintainer);
  const [pull] = await Promise.all([page.waitForRequest(/api\/changes/), app.api.createItem(org)]);
  const token = pull.headers().authorization.replace("Bearer ", "");
  await button(page, "Issue").click();
  await fill(page, { Quantity: "1", "Issued to": "Test mechanic" });
  await pick(page, "Take photo", photo);
  await app.api.call({ token }, "POST", "/auth/signout");
  // A held pull learns of the end when there is news.
  await app.api.createItem(org);
  await expect(text(page, /^Your session has ended. Finish this form/)).toBeShown();
  await button(page, "Confirm issue").click();
  await signIn(page, maintainer);
  expect((await arrived(1))[0].transactionId).toBeTruthy();
});

test("a member who is removed loses the photos that they downloaded", async () => {
  await pick((await open()).page, "Take photo", photo);
  await arrived(1);
  const maintainer = await app.api.addMember(org);
  const { page } = await open(maintainer);
  await expect(thumbnails(page)).toBeShown();
  expect(await storedOnDevice(page)).toEqual(["thumb"]);
  await app.api.call(org.admin, "PATCH", `/members/${maintainer.membershipId}`, { status: "removed" });
  await eventually(async () => expect(await storedOnDevice(page)).toEqual([]));
});

test("a second tab shows a waiting photo, and uploads it when the first has closed", async () => {
  const device = await open();
  const second = await device.context.newPage();
  await second.goto(`/items/${item.id}`);
  await device.goOffline();
  await pick(device.page, "Take photo", photo);
  await expect(tile(second, 1, 1, "Pending")).toBeShown();
  await device.page.close();
  await device.goOnline();
  await arrived(1);
});

test("a thumbnail outlasts a 503, and a photo that is removed while its retry is in flight stays removed", async () => {
  await pick((await open()).page, "Take photo", photo);
  const [first] = await arrived(1);
  const { page, context, link } = await open(await app.api.addMember(org), { address: "/", serviceWorkers: "block" });
  await context.route("**/photos/*?size=thumb", (route) => route.fulfill({ status: 503, json: {} }), { times: 1 });
  await page.goto(`/items/${item.id}`);
  await expect(thumbnails(page)).toBeShown();

  link.spoilUploads(Array(99).fill("halfway"));
  await pick(page, "Take photo", photo);
  await button(page, "Remove").click();
  link.spoilUploads([]);
  await arrived(2, 30_000);
  await button(dialog(page), "Remove").click();
  await expect(tile(page, 1, 1, "Uploaded")).toBeShown();
  await eventually(async () => expect((await photosOnServer()).filter((row) => !row.deletedAt)).toEqual([first]));
});

test("a photo that its item has no room for, and one whose item was deleted, each say what to do", async () => {
  const device = await open(await app.api.addMember(org));
  const { page } = device;
  await device.goOffline();
  await pick(page, "Take photo", photo);
  await pick((await open()).page, "Choose photo", ...Array(5).fill(asFile(await jpeg())));
  await arrived(5);
  await device.goOnline();
  await expect(text(page, "5 of 5, 1 waiting")).toBeShown();
  await text(page, /^This item already has 5 photos/).scrollIntoViewIfNeeded();
  await screenshot(page, "photos-no-room");

  await app.api.call(org.admin, "DELETE", `/items/${item.id}`);
  await page.goto("/pending");
  await expect(text(page, /^Its item was deleted/)).toBeShown();
  await expect(button(page, "Retry")).toBeGone();
  await screenshot(page, "photos-item-deleted");
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Save a copy").click()]);
  expect(await sharp(await download.path()).metadata()).toMatchObject({ format: "jpeg", width: 1200 });
});

test("the viewer swipes, pinches and removes", async () => {
  const { page, context } = await open(org.admin, { hasTouch: true });
  await pick(page, "Choose photo", photo, photo);
  await expect(tile(page, 2, 2, "Uploaded")).toBeShown();
  await tile(page, 1, 2, "Uploaded").click();
  await expect(button(page, "Zoom in")).toBeShown();

  const session = await context.newCDPSession(page);
  async function slide(...fingers) {
    const touch = (type, touchPoints) => session.send("Input.dispatchTouchEvent", { type, touchPoints });
    const at = (part) => fingers.map(([from, to], id) => ({ id, x: from + (to - from) * part, y: 400 }));
    await touch("touchStart", at(0));
    for (let step = 1; step <= 10; step++) await touch("touchMove", at(step / 10));
    await touch("touchEnd", []);
  }
  const shown = (number) => page.getByRole("img", { name: `Photo ${number} of 2` });

  await slide([300, 80]);
  await expect(shown(2)).toBeShown();
  await slide([170, 60], [220, 330]);
  await expect(button(page, "Zoom out")).toBeShown();
  expect((await shown(2).boundingBox()).width).toBeGreaterThan(600);
  await slide([80, 300]);
  await expect(shown(2)).toBeShown();
  await button(page, "Zoom out").click();
  await button(page, "Previous photo").click();
  await expect(shown(1)).toBeShown();

  await button(page, "Remove").click();
  await button(dialog(page), "Remove").click();
  await expect(page.getByRole("img", { name: "Photo 1 of 1" })).toBeShown();
  await eventually(async () => expect((await photosOnServer()).filter((row) => row.deletedAt)).toHaveLength(1));
});

test("progress, failure and Retry are plain to see in both themes", async () => {
  const { page, link } = await open();
  const look = (name) => expectAccessibleInBothThemes(page, `photos-${name}`);
  await issueWithPhoto(page, "1");
  link.setBandwidth(1_000_000);
  await pick(page, "Take photo", photo);
  await expect(page.getByRole("button", { name: /Photo 1 of 1, \d+%/ })).toBeShown();
  await arrived(2);
  link.setBandwidth();
  link.spoilUploads(Array(99).fill("halfway"));
  await pick(page, "Take photo", photo);
  await expect(tile(page, 2, 2, "Failed")).toBeShown();
  await button(page, "Photo of this transaction, Uploaded").scrollIntoViewIfNeeded();
  await look("history");
  await heading(page, "Photos").evaluate((title) => title.scrollIntoView());
  await look("gallery");
  await tile(page, 2, 2, "Failed").click();
  await expect(button(page, "Zoom in")).toBeShown();
  await look("viewer");
  await page.goto("/inventory");
  await expect(thumbnails(page)).toBeShown();
  await look("list");
  await page.goto("/pending");
  await expect(button(page, "Item photo, Failed")).toBeShown();
  await look("pending");
  link.spoilUploads([]);
  await button(page, "Retry").click();
  await expect(heading(page, "All sent")).toBeShown();
});
