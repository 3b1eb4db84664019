import { jpeg } from "../../backend/tests/support/images.js";
import { button, eventually, fill, heading, setUpApp } from "./index.js";
import { asFile, pick } from "./photos.js";

export let app, org, item, photo;

/** Gives each test a new `org` with an `item`, on a server of the file's own, and a `photo` to pick. */
export function itemPerTest() {
  app = setUpApp({ ownServer: true });
  beforeAll(async () => (photo = asFile(await jpeg({ width: 1200, height: 900, grain: 20 }))));
  beforeEach(async () => {
    org = await app.api.createOrganization();
    item = await app.api.createItem(org, { quantity: 10 });
  });
}

export async function open(user = org.admin, options) {
  const address = `/items/${item.id}`;
  const device = await app.open(user, { address, ...options });
  if (!options?.address) await heading(device.page, "Details").waitFor();
  return device;
}

export const photosOnServer = async () => (await app.api.call(org.admin, "GET", "/changes")).photos;
export const tile = (page, number, total, state) => button(page, `Photo ${number} of ${total}, ${state}`);

export const arrived = (count, timeout) =>
  eventually(async () => {
    const rows = await photosOnServer();
    expect(rows).toHaveLength(count);
    return rows;
  }, timeout);

export const storedOnDevice = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open("benchstock-photos").onsuccess = ({ target: { result: db } }) => {
          db.transaction("bytes").objectStore("bytes").getAllKeys().onsuccess = ({ target }) =>
            resolve(target.result.map((key) => key.split("/").at(-2)));
        };
      }),
  );

export async function issueWithPhoto(page, quantity) {
  await button(page, "Issue").click();
  await fill(page, { Quantity: quantity, "Issued to": "Test mechanic" });
  await pick(page, "Take photo", photo);
  await expect(tile(page, 1, 1, "Not saved")).toBeShown();
  await button(page, "Confirm issue").click();
  await expect(button(page, "Confirm issue")).toBeGone();
}
