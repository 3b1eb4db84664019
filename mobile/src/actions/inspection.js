import { inventoryCsv, inventoryRows } from "@benchstock/domain/inventoryCsv.js";
import { saveCsv, saveXlsx } from "../platform/files";
import { currentEngine } from "../stores/engines";
import { dayOf } from "../utils/days";

export { canSharePdf, printHtml, sharePdf } from "../platform/printing";

export const lastSyncedAt = () => currentEngine().syncedAt();

/** Saves a section's items as this device shows them. `format` is "csv" or "xlsx". */
export function exportSection(view, { id, name }, format) {
  const fileName = `inventory-${name.toLowerCase().replace(/[^a-z\d]+/g, "-")}.${format}`;
  const { loansOn, incidentsOf } = view.state;
  const items = view.findItems({ sectionIds: [id] });
  const stock = { items, serialsOf: view.serialsOf, loansOn, incidentsOf, dayOf, now: view.now() };
  return format === "csv"
    ? saveCsv(fileName, inventoryCsv(stock))
    : saveXlsx(fileName, "Inventory", inventoryRows(stock));
}
