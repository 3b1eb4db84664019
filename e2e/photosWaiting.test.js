import sharp from "sharp";
import { jpeg } from "../backend/tests/support/images.js";
import {
  button,
  dialog,
  eventually,
  expectAccessibleInBothThemes,
  fill,
  heading,
  screenshot,
  signIn,
  text,
} from "./support/index.js";
import {
  app,
  arrived,
  issueWithPhoto,
  item,
  itemPerTest,
  open,
  org,
  photo,
  photosOnServer,
  storedOnDevice,
  tile,
} from "./support/photographedItem.js";
import { asFile, pick, storedFiles, thumbnails } from "./support/photos.js";

itemPerTest();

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
