import { csvFile } from "#domain/csv.js";
import { comparable } from "#domain/text.js";

const SAME_ITEM = "None. It is the same item as a row with a problem, so the two must be imported together.";

const itemKeyOf = ({ written: { nomenclature, niin, location = "" } }) =>
  comparable(`${nomenclature || niin}\n${location}`);

/** Maps each row with a fault, and each other row of the same item, to its problem. */
export function rowsToCorrect({ rows }, faults) {
  const problems = new Map(faults.map(({ row, message }) => [row, message]));
  const items = new Set(rows.filter(({ row }) => problems.has(row)).map(itemKeyOf));
  const wanted = items.size ? rows.filter((source) => items.has(itemKeyOf(source))) : [];
  return new Map(wanted.map(({ row }) => [row, problems.get(row) ?? SAME_ITEM]));
}

/** The cells go back as they were written, but for a code whose digits a spreadsheet would drop. */
const keepingDigits = (cell) => (/^(0\d+|\d{12,})$/.test(cell) ? `'${cell}` : cell);

/** Those rows as CSV, under the file's own headings and with its separator, which tells how its numbers are written. */
export function problemRowsCsv({ header, rows, separator }, problems) {
  const wanted = rows.filter(({ row }) => problems.has(row));
  const width = wanted.reduce((most, { cells }) => Math.max(most, cells.length), header.cells.length);
  const columns = [
    { title: "Row", of: ({ row }) => row },
    { title: "Problem", of: ({ row }) => problems.get(row) },
    ...Array.from({ length: width }, (_, at) => ({
      title: header.cells[at],
      of: ({ cells }) => keepingDigits(cells[at]),
      isValue: true,
    })),
  ];
  return [...csvFile(columns, wanted, separator)].join("");
}
