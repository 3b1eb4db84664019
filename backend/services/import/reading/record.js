import * as v from "valibot";
import { invalidField } from "#domain/errors.js";
import { itemFields, serialFields } from "#domain/items.js";
import { parse } from "#domain/parse.js";
import { quantitySchema } from "#domain/quantity.js";
import { idSchema, optionalText } from "#domain/text.js";
import { unitCodeOf } from "#domain/units.js";
import {
  readCategory,
  readNumber,
  readSerialStatus,
  readStockNumber,
  refuseShortened,
  unlessNone,
  unmarked,
} from "./cells.js";

const { sectionId, ...fieldsInAFile } = itemFields;
const itemSchema = v.partial(v.object({ ...fieldsInAFile, quantity: quantitySchema }));
const serialSchema = v.object({
  serialNumber: serialFields.serialNumber,
  condition: serialFields.condition,
  serialNotes: serialFields.notes,
  holder: optionalText(80),
  jobRef: optionalText(60),
});

const mapValues = (cells, change) =>
  Object.fromEntries(Object.entries(cells).map(([key, cell]) => [key, change(cell)]));

/** Cells of our own export are read literally, without the guesses made for typed cells. */
const exportedCells = (cells) => mapValues(cells, (cell) => cell.replace(/^'/, ""));

function typedCells(cells) {
  const typed = mapValues(cells, unmarked);
  for (const field of ["niin", "partNumber", "serialNumber", "minLevel"]) typed[field] &&= unlessNone(typed[field]);
  if (/^[\d.,]+$/.test(typed.unitOfIssue))
    throw invalidField("unitOfIssue", "This is a number, not a unit such as EA.");
  typed.unitOfIssue &&= unitCodeOf(typed.unitOfIssue);
  typed.nomenclature &&= typed.nomenclature.replace(/\s+/g, " ");
  const notesAreTheSerials = typed.serialNumber && typed.serialNotes === undefined;
  return notesAreTheSerials ? { ...typed, serialNotes: typed.notes, notes: undefined } : typed;
}

function readSerials(cells, quantity) {
  const status = readSerialStatus(cells.serialStatus ?? "") ?? (cells.holder ? "issued" : "on_hand");
  const numbers = quantity > 1 ? cells.serialNumber.split(/[,;\n]/) : [cells.serialNumber];
  if (quantity !== undefined && quantity !== numbers.length && (quantity !== 0 || status === "on_hand")) {
    throw invalidField("quantity", `The quantity is ${quantity}, but the serial numbers count ${numbers.length}.`);
  }
  if (status === "issued" && !cells.holder) {
    throw invalidField("serialStatus", "An issued serial needs its holder, in a column headed “Issued to”.");
  }
  return numbers.map((serialNumber) => {
    const { serialNotes, ...serial } = parse(serialSchema, { ...cells, serialNumber });
    return { ...serial, status, notes: serialNotes };
  });
}

/**
 * What one row says, as `{item, serials?, exportId?}`. `written` holds the row's cells by field, and `markOf(field)`
 * gives a cell's decimal mark. Throws a Refusal that names the field at fault.
 */
export function readRecord(written, markOf) {
  const exportId = v.is(idSchema, written.exportId) ? written.exportId.toLowerCase() : undefined;
  for (const field of ["partNumber", "serialNumber"]) refuseShortened(field, written[field] ?? "");
  const cells = exportId ? exportedCells(written) : typedCells(written);
  const { niin, localNumber } = readStockNumber(cells.niin);
  const numberIn = (field) => readNumber(field, cells[field], markOf(field) ?? (exportId && "."));
  const hasTwoNumbers = localNumber && cells.partNumber && localNumber !== cells.partNumber;
  const item = parse(itemSchema, {
    niin,
    partNumber: cells.partNumber || localNumber,
    nomenclature: cells.nomenclature || undefined,
    unitOfIssue: cells.unitOfIssue || undefined,
    category: cells.serialNumber ? "serialized" : readCategory(cells.category ?? ""),
    quantity: numberIn("quantity"),
    minLevel: numberIn("minLevel"),
    location: cells.location,
    notes: hasTwoNumbers ? `Stock number ${localNumber}\n${cells.notes ?? ""}` : cells.notes,
  });
  return { item, exportId, serials: cells.serialNumber ? readSerials(cells, item.quantity) : undefined };
}
