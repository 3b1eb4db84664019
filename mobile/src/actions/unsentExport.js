import { csvFile } from "@benchstock/domain/csv.js";
import { t } from "../i18n";
import { saveCsv, saveJpeg } from "../platform/files";
import { openFolder } from "../platform/photoFolder";
import { unsentFolderOf } from "../sync/photos/records";
import { describeChange } from "../utils/changes";
import { holdExported } from "./unsentWork";

/** Saves the changes of some `{scope, entries}` as a sheet that a lead can enter them from. They are held first. */
export async function exportUnsent(queues) {
  await holdExported(queues);
  const entries = queues.flatMap((queue) => queue.entries);
  const title = (name) => t(`queue.columns.${name}`);
  const columns = [
    { title: title("time"), of: ({ change }) => change.occurredAt, isValue: true },
    { title: title("item"), of: ({ subjects: [item] }) => item.nomenclature },
    { title: title("change"), of: ({ change, subjects: [item] }) => describeChange(change, item) },
    { title: title("id"), of: ({ change }) => change.clientId },
    ...(entries[0]?.author ? [{ title: title("clerk"), of: ({ author }) => author?.displayName }] : []),
  ];
  return saveCsv("unsent-changes.csv", csvFile(columns, entries));
}

/** Saves each photo under the id of its change, as in the sheet, or else of its item. */
export async function exportUnsentPhotos(photos) {
  for (const [at, { scope, id, itemId, transactionId }] of photos.entries()) {
    const file = await unsentFolderOf(scope, openFolder).open(id);
    if (file) await saveJpeg(`unsent-${at + 1}-${transactionId ?? itemId}.jpg`, file);
  }
}
