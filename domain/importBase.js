/**
 * A base is what an item or a serial held when a file left the app, or what the file said when it was last imported.
 * An import holds the file and the app against it, to see which of them changed a field.
 */
import { sortedByKey } from "./order.js";
import { addQuantities } from "./quantity.js";
import { comparable } from "./text.js";

const FORMAT = "b1";
// Exports in people's folders list these by place, so a change to the list needs a new format.
const FACTS = ["id", "exportedAt", "quantity", "away", "isPartial"];
const FIELDS = [
  ...["niin", "fsc", "partNumber", "nomenclature", "shopName", "unitOfIssue", "category", "minLevel", "stockTo"],
  ...["location", "notes", "dueOn", "dueFor", "serialNumber", "status", "holder", "condition"],
];
/** A base ends with one more part if its item has lots. */
const PARTS = [...FACTS, ...FIELDS, "lots"];
const partsOf = (base) => (base.lots ? PARTS : PARTS.slice(0, -1));

/** All of an item's lots as one value, which a preview can show. */
export const lotsText = (lots) =>
  sortedByKey(
    lots.filter(({ quantity }) => quantity),
    ({ lot }) => comparable(lot),
  )
    .map(({ lot, dueOn, quantity }) => `${quantity} of ${lot}${dueOn ? ` (${dueOn})` : ""}`)
    .join(", ");

/** A short stand-in for a value, by the FNV-1a hash. Spacing does not count, since spreadsheets change it. */
export function digestOf(value) {
  const text = String(value ?? "").replace(/\s+/g, " ");
  if (!text) return "0";
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return (hash >>> 0).toString(36);
}

/** A base as text that no spreadsheet takes for a number, a date or a formula. */
export const writeBase = (base) => [FORMAT, ...partsOf(base).map((part) => base[part] ?? "")].join("/");

/** The base in a text, or nothing if it is missing or damaged. */
export function readBase(text) {
  const [format, ...values] = (text ?? "").split("/");
  if (format !== FORMAT || ![PARTS.length - 1, PARTS.length].includes(values.length)) return undefined;
  const base = {};
  PARTS.forEach((part, at) => {
    if (!values[at]) return;
    base[part] = part === "quantity" || part === "away" ? Number(values[at]) : values[at];
  });
  const isTime = !base.exportedAt || /^\d{1,14}$/.test(base.exportedAt);
  return isTime && !Number.isNaN(base.quantity) ? base : undefined;
}

export const awayOf = ({ quantityOut, quantityMissing }) => addQuantities(quantityOut, quantityMissing);

function exportedBase(record, facts) {
  const digests = FIELDS.filter((field) => field in record).map((field) => [field, digestOf(record[field])]);
  return writeBase({ ...Object.fromEntries(digests), ...facts });
}

/** The cell of an export's row that holds its item's base, and then its serial's or lot's. `exportedAt` is in milliseconds. */
export function baseCellOf(item, part, exportedAt) {
  const facts = { exportedAt, quantity: item.quantity, away: awayOf(item), lots: item.lotsDigest };
  const ofItem = exportedBase(item, facts);
  return part ? `${ofItem}+${exportedBase(part, { exportedAt, id: part.id })}` : ofItem;
}

/** The item's base and the serial's or lot's. */
export const basesInCell = (cell = "") => cell.split("+").map(readBase);
