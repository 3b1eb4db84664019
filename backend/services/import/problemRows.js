import { CSV_START, toCsvLines } from "#domain/csv.js";
import { comparable } from "#domain/text.js";
import { groupBy } from "./groupBy.js";

const SAME_ITEM = "None. It is the same item as a row with a problem, so the two must be imported together.";

const itemKeyOf = ({ written: { nomenclature, niin, location = "" } }) =>
  comparable(`${nomenclature || niin}\n${location}`);

/** The rows with faults as CSV, under the file's own headings, to correct and import. */
export function problemRowsCsv({ header, rows, separator }, faults) {
  if (!faults.length) return undefined;
  const faultsAt = groupBy(faults, ({ row }) => row);
  const faultyItems = new Set(rows.filter(({ row }) => faultsAt.has(row)).map(itemKeyOf));
  const lines = rows
    .filter((source) => faultyItems.has(itemKeyOf(source)))
    .map(({ row, cells }) => [row, faultsAt.get(row)?.[0].message ?? SAME_ITEM, ...cells]);
  // The file's own separator, since it tells how its numbers are written.
  return CSV_START + toCsvLines([["Row", "Problem", ...header.cells], ...lines], separator);
}
