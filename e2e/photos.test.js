import fs from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { cameraJpeg, jpeg, metadataIn, picture, redCorner } from "../backend/tests/support/images.js";
import { button, dialog, eventually, expectAccessible, screenshot, signIn, signOut } from "./support/index.js";
import {
  app,
  arrived,
  item,
  itemPerTest,
  open,
  org,
  photo,
  photosOnServer,
  storedOnDevice,
  tile,
} from "./support/photographedItem.js";
import { asFile, pick, thumbnails } from "./support/photos.js";

itemPerTest();

const storedBytes = ({ storageKey }) => fs.readFile(path.join(app.server.dataDir, "photos", storageKey));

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
