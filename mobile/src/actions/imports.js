import { saveCsv } from "../platform/files";
import { countItems, sendImport } from "../services/imports";
import { engineFor } from "../stores/engines";
import { clientFor } from "../stores/session";
import { timeZoneHere } from "../utils/days";

export { pickSpreadsheet } from "../platform/spreadsheetPicker";

const PROGRESS_EVERY_MS = 700;

export const previewImport = (orgId, request, onSent) => sendImport(clientFor(orgId), request, onSent);

export const saveProblemRows = (csv) => saveCsv("rows-to-correct.csv", [csv]);

/** Imports a file. `onProgress` gets `{sent}` while the file travels, then `{added}` as the section's items grow. */
export async function commitImport(orgId, request, onProgress) {
  const client = clientFor(orgId);
  const before = await countItems(client, request.sectionId);
  let isRunning = true;
  let timer;
  async function watch() {
    const now = await countItems(client, request.sectionId).catch(() => before);
    if (!isRunning) return;
    if (now > before) onProgress({ added: now - before });
    timer = setTimeout(watch, PROGRESS_EVERY_MS);
  }
  timer = setTimeout(watch, PROGRESS_EVERY_MS);
  try {
    return await sendImport(
      client,
      { ...request, commit: true, tz: timeZoneHere() },
      (sent) => isRunning && onProgress({ sent }),
    );
  } finally {
    isRunning = false;
    clearTimeout(timer);
    engineFor(orgId).wake();
  }
}
