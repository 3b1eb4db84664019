import fs from "node:fs/promises";
import path from "node:path";
import { startNetwork } from "./network.js";
import { button } from "./page.js";

export const asFile = (buffer, name = "photo.jpg", mimeType = "image/jpeg") => ({ name, mimeType, buffer });

/** Presses a button that opens the picker, and hands it files. */
export async function pick(page, label, ...files) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, label).click()]);
  await chooser.setFiles(files);
}

/** The thumbnails that have really been drawn. */
export const thumbnails = (scope) => scope.locator("img[src^='blob:']").filter({ visible: true });

/** Every file in the server's photo folder. */
export async function storedFiles({ dataDir }, { id: orgId }) {
  const folder = path.join(dataDir, "photos", orgId);
  const names = await fs.readdir(folder).catch(() => []);
  return names.map((name) => path.join(folder, name));
}

/** Opens a device whose `link` the caller controls. `open(options)` opens the device itself. */
export async function onOwnLink(serverUrl, open) {
  const link = await startNetwork(serverUrl);
  const device = await open({ proxy: { server: link.address } });
  const { goOffline, goOnline, close } = device;
  return Object.assign(device, {
    link,
    goOffline: () => goOffline().then(() => link.setOffline(true)),
    goOnline() {
      link.setOffline(false);
      return goOnline();
    },
    close: () => close().finally(link.close),
  });
}
