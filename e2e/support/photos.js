import fs from "node:fs/promises";
import path from "node:path";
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
