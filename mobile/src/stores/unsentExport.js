import { CSV_START, toCsvLines } from "@benchstock/domain/csv.js";
import { i18n } from "../i18n";
import { saveCsv } from "../services/files";
import { describeChange } from "../utils/changes";

/** Saves queue entries as a sheet that a lead can enter them from. */
export function exportUnsent(entries) {
  const header = ["time", "item", "change", "id"].map((column) => i18n.t(`queue.columns.${column}`));
  const rows = entries.map(({ change, item }) => [
    change.occurredAt,
    item.nomenclature,
    describeChange(change, item),
    change.clientId,
  ]);
  return saveCsv("unsent-changes.csv", [CSV_START, toCsvLines([header, ...rows])]);
}
