import { inventoryCsv } from "@benchstock/domain/inventoryCsv.js";
import { saveCsv } from "../platform/files";
import { currentEngine } from "../stores/engines";

export { canSharePdf, printHtml, sharePdf } from "../platform/printing";

export const lastSyncedAt = () => currentEngine().syncedAt();

/** Saves a section's items as this device shows them. */
export function exportSection(view, { id, name }) {
  const fileName = `inventory-${name.toLowerCase().replace(/[^a-z\d]+/g, "-")}.csv`;
  return saveCsv(fileName, inventoryCsv(view.findItems({ sectionIds: [id] }), view.serialsOf));
}
