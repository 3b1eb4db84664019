import { cellsOf } from "@benchstock/domain/csv.js";
import { Refusal } from "@benchstock/domain/errors.js";
import { ledgerColumns, ledgerCsv } from "@benchstock/domain/ledgerCsv.js";
import { t } from "../i18n";
import { saveCsv, saveXlsx } from "../platform/files";
import { timeZoneHere } from "../utils/days";

// A workbook is built whole in memory, unlike a CSV file.
const MAX_WORKBOOK_ROWS = 50_000;

async function workbookRows(timeZone, batches, itemOf) {
  const columns = ledgerColumns(timeZone, itemOf);
  const rows = [columns.map(({ title }) => title)];
  for await (const transactions of batches) {
    for (const row of transactions) rows.push(cellsOf(columns, row));
    if (rows.length - 1 <= MAX_WORKBOOK_ROWS) continue;
    throw new Refusal("too_large", { message: t("ledger.tooLongForWorkbook", { rows: MAX_WORKBOOK_ROWS }) });
  }
  return rows;
}

/** Saves `batches` of transactions as `name.csv` or `name.xlsx`, with times in this device's zone. */
export async function exportLedger({ name, format }, batches, itemOf) {
  const timeZone = timeZoneHere();
  if (format === "csv") return saveCsv(`${name}.csv`, ledgerCsv(timeZone, batches, itemOf));
  return saveXlsx(`${name}.xlsx`, t("ledger.title"), await workbookRows(timeZone, batches, itemOf));
}
