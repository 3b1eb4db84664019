import { formatStockNumber } from "@benchstock/domain/stockNumber.js";
import { saveCsv } from "../platform/files";
import { sendComponentSheet } from "../services/imports";
import { currentClient } from "../stores/session";
import { csvOfCells } from "../utils/csv";

/** Has the server read a sheet. Resolves to `{components, problems, warnings}`, and saves nothing. */
export const readComponentSheet = (itemId, file) => sendComponentSheet(currentClient(), { itemId, file });

/** Takes rows of `listShortages`. */
export function exportShortages(view, rows) {
  const cells = {
    nsn: ({ component }) => formatStockNumber(component),
    component: ({ component }) => component.nomenclature,
    short: ({ component }) => component.short,
    kit: ({ item }) => item.nomenclature,
    serial: ({ serial }) => serial.serialNumber,
    section: ({ item }) => view.section(item.sectionId)?.name,
  };
  return saveCsv("kit-shortages.csv", csvOfCells("kits", cells, rows));
}
