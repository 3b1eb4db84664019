import { getDocumentAsync } from "expo-document-picker";
import { workbookOf, XLSX_TYPE } from "./workbook";

const KEEP_FOR_DOWNLOAD_MS = 60_000;
// Chromium drops downloads past ten a second.
const BETWEEN_DOWNLOADS_MS = 200;

let keepForSharing;

/** A Home Screen app on iOS cannot download, so its files go to `listener`, and from there to `shareFiles`. */
export function onFileToShare(listener) {
  keepForSharing = listener;
}

/** It must follow a tap. Resolves to false if the share sheet was closed with nothing chosen. */
export async function shareFiles(files) {
  try {
    await navigator.share({ files });
    return true;
  } catch (error) {
    if (error.name !== "AbortError") throw error;
    return false;
  }
}

function download(name, blob) {
  const file = new File([blob], name, { type: blob.type });
  if (navigator.standalone && navigator.canShare?.({ files: [file] })) return keepForSharing(file);
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_FOR_DOWNLOAD_MS);
}

/** Downloads a CSV file. `parts` yields its text piece by piece. */
export async function saveCsv(name, parts) {
  const blobs = [];
  for await (const part of parts) blobs.push(new Blob([part]));
  download(name, new Blob(blobs, { type: "text/csv" }));
}

/** Downloads rows as an .xlsx file. */
export async function saveXlsx(name, tabName, rows) {
  download(name, new Blob([await workbookOf(tabName, rows)], { type: XLSX_TYPE }));
}

/** Downloads a file that `photoFolder.web.js` opened. */
export async function saveJpeg(name, blob) {
  download(name, blob);
  await new Promise((resolve) => setTimeout(resolve, BETWEEN_DOWNLOADS_MS));
}

export const saveJson = (name, text) => download(name, new Blob([text], { type: "application/json" }));

/** Resolves to the text of a file that the user chooses, or to null. */
export async function pickText() {
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.length ? assets[0].file.text() : null;
}
