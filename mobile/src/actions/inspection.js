import { inventoryCsv, inventoryRows } from "@benchstock/domain/inventoryCsv.js";
import { lotsOnHand } from "@benchstock/domain/lots.js";
import { saveCsv, saveXlsx } from "../platform/files";
import { allPages } from "../services/paging";
import { fetchStockPage } from "../services/stock";
import { currentEngine } from "../stores/engines";
import { currentClient } from "../stores/session";
import { dayOf, startOfDay } from "../utils/days";

export { canSharePdf, printHtml, sharePdf } from "../platform/printing";

export const lastSyncedAt = () => currentEngine().syncedAt();

/** A section's items as they were at the end of a day here. Only the server has the whole ledger. */
export async function loadPastStock(section, day) {
  const at = new Date(startOfDay(day, 1) - 1).toISOString();
  const fetchPage = (after) => fetchStockPage(currentClient(), { at, section: section.id, after, limit: 1000 });
  return (await allPages(fetchPage)).flatMap(({ rows }) => rows);
}

/** Saves a section's items as this device shows them. `format` is "csv" or "xlsx". */
export function exportSection(view, { id, name }, format) {
  const fileName = `inventory-${name.toLowerCase().replace(/[^a-z\d]+/g, "-")}.${format}`;
  const { loansOn, incidentsOf } = view.state;
  const items = view.findItems({ sectionIds: [id] });
  const lotsOf = (item) => lotsOnHand(view.state, item);
  const stock = { items, serialsOf: view.serialsOf, lotsOf, loansOn, incidentsOf, dayOf, now: view.now() };
  return format === "csv"
    ? saveCsv(fileName, inventoryCsv(stock))
    : saveXlsx(fileName, "Inventory", inventoryRows(stock));
}
