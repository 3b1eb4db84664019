import { nameOfColumn } from "./reading/columns.js";
import { isDate } from "./reading/dates.js";

/** Warns of rows that were added together although a column that is left out, such as a size, tells them apart. */
export function warnOfHiddenDifferences(entries, { rows }, columns, findings) {
  const merged = entries.filter((entry) => entry.rows.length > 1 && !entry.serials);
  if (!merged.length) return;
  const cellsAt = new Map(rows.map(({ row, cells }) => [row, cells]));
  for (const column of columns.filter(({ field }) => !field)) {
    // Prices, dates and line numbers differ between rows of one item.
    const wordsAt = (row) => (cellsAt.get(row)[column.index] ?? "").match(/\p{L}/u)?.input ?? "";
    const differs = ({ rows: [first, ...others] }) => others.some((row) => wordsAt(row) !== wordsAt(first));
    const entry = merged.find(differs);
    if (!entry || isDate(wordsAt(entry.rows[0]))) continue;
    const advice = "To keep such rows apart, match that column to the bin, the section, or the size or variant.";
    const message = `Rows of this item are added together, but differ in ${nameOfColumn(column)}. ${advice}`;
    findings.warning(entry.rows[0], null, message);
  }
}
