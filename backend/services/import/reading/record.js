import * as v from "valibot";
import { invalidField } from "#domain/errors.js";
import { basesInCell } from "#domain/importBase.js";
import { isLent, itemFields, serialFields } from "#domain/items.js";
import { MAX_LOT_LENGTH } from "#domain/lots.js";
import { quantitySchema } from "#domain/quantity.js";
import { referenceSchema } from "#domain/references.js";
import { idSchema, optionalText } from "#domain/text.js";
import { unitCodeOf } from "#domain/units.js";
import { codeKeyOf } from "../identity.js";
import { isFormulaError, isNothing, quoted, readStockNumber, refuseShortened, splitUnit, unmarked } from "./cells.js";
import { NUMBER_FIELDS } from "./itemRows.js";
import { saysFitted } from "./words.js";

const SCHEMAS = {
  ...itemFields,
  quantity: quantitySchema,
  condition: serialFields.condition,
  serialNotes: serialFields.notes,
  holder: optionalText(80),
  jobRef: optionalText(60),
  serialNumber: serialFields.serialNumber,
  lot: optionalText(MAX_LOT_LENGTH),
};

/** A value as its field's rule leaves it. Most rows fill few fields, so each is checked by itself. */
function checked(field, value, schema = SCHEMAS[field]) {
  if (value === undefined) return undefined;
  const { success, output, issues } = v.safeParse(schema, value);
  if (!success) throw invalidField(field, issues[0].message);
  return output;
}

// In these, "unknown" or "none" may be just what the writer means to say.
const FREE_TEXT = ["nomenclature", "notes", "serialNotes", "condition", "serialStatus", "section"];

/** Cells of our own export are read literally, and an empty one clears its field. */
const exportedCells = (written) =>
  Object.fromEntries(Object.entries(written).map(([field, cell]) => [field, cell.replace(/^'/, "")]));

/** In a typed list an empty cell says nothing, so it is left out. */
function typedCells(written, warn) {
  const cells = {};
  for (const field in written) {
    const cell = unmarked(written[field]);
    if (isFormulaError(cell)) warn(field, `This cell shows the error ${cell}, and is taken as empty.`);
    else if (cell && (FREE_TEXT.includes(field) || !isNothing(cell))) cells[field] = cell;
  }
  if (/^0+$/.test(cells.serialNumber)) delete cells.serialNumber;
  if (/^[\d.,]+$/.test(cells.unitOfIssue)) throw invalidField("unitOfIssue", "This is a number, not a unit.");
  cells.unitOfIssue &&= unitCodeOf(cells.unitOfIssue);
  cells.nomenclature &&= [cells.nomenclature, cells.nameDetail].filter(Boolean).join(", ").replace(/\s+/g, " ");
  if (!cells.serialNumber) return cells;
  // Where a list has no columns of the serial's own, what its row says is about that serial.
  if (!("serialNotes" in written)) [cells.serialNotes, cells.notes] = [cells.notes];
  if (!("serialDueOn" in written))
    [cells.serialDueOn, cells.serialDueFor, cells.dueOn, cells.dueFor] = [cells.dueOn, cells.dueFor];
  return cells;
}

/** The row's numbers, and its unit, which may stand beside them as in `2 boxes`. */
function readAmounts(cells, readNumber) {
  const amounts = { unitOfIssue: cells.unitOfIssue || undefined };
  for (const field of NUMBER_FIELDS) {
    if (!cells[field]) continue;
    const { number, unit } = splitUnit(cells[field]);
    if (unit && unit !== unitCodeOf((amounts.unitOfIssue ??= unit))) {
      throw invalidField(field, `${quoted(cells[field])} is not in this row's unit, ${amounts.unitOfIssue}.`);
    }
    amounts[field] = readNumber(field, number);
  }
  if (cells.minLevel === "") amounts.minLevel = 0;
  if (cells.stockTo === "") amounts.stockTo = null;
  const { unitOfIssue, minLevel, stockTo } = amounts;
  return { amount: checked("quantity", amounts.quantity), amounts: { unitOfIssue, minLevel, stockTo } };
}

function readNumbers(cells) {
  const { niin, fsc, localNumber } = readStockNumber(cells.niin);
  const hasTwoNumbers = localNumber && cells.partNumber && localNumber !== cells.partNumber;
  return {
    niin: cells.niin === "" ? null : niin,
    fsc: fsc ?? (niin && /^\d{4}\b/.exec(cells.fsc)?.[0]),
    partNumber: cells.partNumber || (localNumber ?? cells.partNumber),
    notes: hasTwoNumbers ? `Stock number ${localNumber}\n${cells.notes ?? ""}` : cells.notes,
  };
}

function readSerialNumbers(cell, quantity, status) {
  const numbers = quantity > 1 ? cell.split(/[,;\n]/).filter((number) => number.trim()) : [cell];
  if (quantity !== undefined && quantity !== numbers.length && (quantity !== 0 || status === "on_hand")) {
    throw invalidField("quantity", `The quantity is ${quantity}, but this row lists ${numbers.length} by serial.`);
  }
  return numbers.map((serialNumber) => checked("serialNumber", serialNumber));
}

/** A quantity that stands for several rows counts once, and not against each row's serial. */
function quantityOf({ row, quantityMergedFrom }, { serialNumber }, quantity, warn) {
  if (!quantityMergedFrom) return quantity;
  if (serialNumber) return /[,;\n]/.test(serialNumber) ? quantity : undefined;
  if (quantityMergedFrom === row) return quantity;
  warn("quantity", `This quantity is merged with that of row ${quantityMergedFrom}, and is counted there.`);
  return 0;
}

function readLoan(row, cells, status, { warn, day }) {
  const holder = checked("holder", cells.holder);
  if (status === "on_hand") return warn(row, "holder", `This row is on hand, so ${holder} gets no loan.`);
  const loan = { holder, jobRef: checked("jobRef", cells.jobRef), dueBack: day(row, cells, "dueBack") };
  if (status !== "issued" || !cells.serialNumber || !saysFitted(cells.serialStatus)) return loan;
  return { ...loan, equipment: checked("holder", holder, referenceSchema) };
}

/** The row's `{lot, dueOn}`, or null. Where a list has no column for a lot's date, the row's date is the lot's. */
function takeLot({ row, written }, cells, meaning) {
  const field = "lotDueOn" in written ? "lotDueOn" : "dueOn";
  if (!cells.lot && !cells.lotDueOn) return null;
  refuseShortened("lot", written.lot ?? "");
  const dueOn = cells[field] === "" ? null : meaning.day(row, cells, field);
  if (field === "dueOn") [cells.dueOn, cells.dueFor] = [];
  return { lot: checked("lot", cells.lot) ?? dueOn, dueOn };
}

/** The fields of an item that some parts of a row give. */
function itemOf(parts) {
  const item = {};
  for (const part of parts) {
    for (const field in part) if (part[field] !== undefined) item[field] = checked(field, part[field]);
  }
  return item;
}

/**
 * What one row says. `carried` is the base in an export's row. `meaning` reads what depends on the rest of the file.
 * Throws a Refusal that names the field at fault.
 */
export function readRecord(source, meaning, usualQuantity) {
  const { row, written } = source;
  const warn = (field, message) => meaning.warn(row, field, message);
  const exportId = written.exportId && v.is(idSchema, written.exportId) ? written.exportId.toLowerCase() : undefined;
  const [carried, ofSerialOrLot] = exportId ? basesInCell(written.exportBase) : [];
  for (const field of ["partNumber", "serialNumber"]) refuseShortened(field, written[field] ?? "");
  const cells = exportId ? exportedCells(written) : typedCells(written, warn);
  const { section, serialNumber, shopName, location } = cells;
  const { category, usualCategory } = serialNumber ? { category: "serialized" } : meaning.category(row, cells);
  const { amount, amounts } = readAmounts(cells, (field, number) => meaning.number(source, field, number, !!exportId));
  const hasLots = !isLent({ category: category ?? usualCategory ?? meaning.usualCategory });
  const lot = hasLots && ("lot" in written || "lotDueOn" in written) ? takeLot(source, cells, meaning) : undefined;
  const words = { category, nomenclature: cells.nomenclature || undefined, shopName, location };
  const item = itemOf([readNumbers(cells), words, amounts, meaning.due(row, cells, "dueOn", "dueFor")]);
  const quantity = quantityOf(source, cells, amount, warn) ?? (serialNumber ? undefined : usualQuantity);
  const condition = checked("condition", cells.condition);
  const { status, holder } = meaning.status(row, cells, !!exportId);
  const loan = holder && readLoan(row, { ...cells, holder }, status, meaning);
  const record = { row, exportId, carried, section, item, usualCategory, quantity, status, loan, condition };
  if (!serialNumber) return Object.assign(record, { lot, exportedLotId: ofSerialOrLot?.id });
  const due = meaning.due(row, cells, "serialDueOn", "serialDueFor");
  const facts = {
    row,
    carried: ofSerialOrLot,
    status,
    loan,
    condition,
    notes: checked("serialNotes", cells.serialNotes),
    ...due,
  };
  const serialOf = (number) => ({ ...facts, serialNumber: number, key: codeKeyOf(number), quantity: 1 });
  return Object.assign(record, { serials: readSerialNumbers(serialNumber, quantity, status).map(serialOf) });
}
