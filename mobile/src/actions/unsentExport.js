import { CSV_START, toCsvLines } from "@benchstock/domain/csv.js";
import { i18n } from "../i18n";
import { saveCsv, saveJpeg } from "../platform/files";
import { openFolder } from "../platform/photoFolder";
import { unsentFolderOf } from "../sync/photos/records";
import { describeChange } from "../utils/changes";
import { holdExported } from "./unsentWork";

/** Saves the changes of some `{scope, entries}` as a sheet that a lead can enter them from. They are held first. */
export async function exportUnsent(queues) {
  await holdExported(queues);
  const entries = queues.flatMap((queue) => queue.entries);
  const columns = ["time", "item", "change", "id", ...(entries[0]?.author ? ["clerk"] : [])];
  const header = columns.map((column) => i18n.t(`queue.columns.${column}`));
  const rows = entries.map(({ change, subjects: [item], author }) => [
    change.occurredAt,
    item.nomenclature,
    describeChange(change, item),
    change.clientId,
    ...(author ? [author.displayName] : []),
  ]);
  return saveCsv("unsent-changes.csv", [CSV_START, toCsvLines([header, ...rows])]);
}

/** Saves each photo under the id of its change, as in the sheet, or else of its item. */
export async function exportUnsentPhotos(photos) {
  for (const [at, { scope, id, itemId, transactionId }] of photos.entries()) {
    const file = await unsentFolderOf(scope, openFolder).open(id);
    if (file) await saveJpeg(`unsent-${at + 1}-${transactionId ?? itemId}.jpg`, file);
  }
}
