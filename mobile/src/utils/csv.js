import { csvFile } from "@benchstock/domain/csv.js";
import { t } from "../i18n";

/** A CSV file with a column for each of `cells`, which gives it from a row. Its titles are the `columns` of a `group` of texts. */
export function csvOfCells(group, cells, rows) {
  const columnOf = ([name, of]) => ({ title: t(`${group}.columns.${name}`), of, isValue: name === "nsn" });
  return csvFile(Object.entries(cells).map(columnOf), rows);
}
