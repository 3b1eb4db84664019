import { CSV_START, toCsvLines } from "./csv.js";
import { IMPORT_FIELDS, IMPORT_HEADINGS, isScientific } from "./importing.js";
import { formatNiin } from "./stockNumber.js";

const HEADER = IMPORT_FIELDS.map((field) => (field === "niin" ? "NIIN" : IMPORT_HEADINGS[field][0]));

// The import drops one leading apostrophe from every cell of an export, and distrusts bare scientific notation.
const asCell = (value) =>
  typeof value === "string" && (value.startsWith("'") || isScientific(value)) ? `'${value}` : value;

const itemCells = (item) => ({ ...item, niin: item.niin && formatNiin(item.niin), exportId: item.id });

const serialCells = ({ serialNumber, status, condition, notes, holder, jobRef }) => ({
  ...{ serialNumber, condition, holder, jobRef },
  serialStatus: status,
  serialNotes: notes,
  quantity: status === "on_hand" ? 1 : 0,
});

/** Yields the text of a CSV file that imports back as the same items: a row for each item, or for each serial. */
export function* inventoryCsv(items, serialsOf) {
  const rows = items.flatMap((item) => {
    const serials = serialsOf(item.id);
    return serials.length ? serials.map((serial) => ({ ...itemCells(item), ...serialCells(serial) })) : itemCells(item);
  });
  yield CSV_START + toCsvLines([HEADER]);
  for (let from = 0; from < rows.length; from += 1000) {
    yield toCsvLines(rows.slice(from, from + 1000).map((row) => IMPORT_FIELDS.map((field) => asCell(row[field]))));
  }
}
