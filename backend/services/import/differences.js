import { totalOf } from "#domain/custody.js";
import { isLent, isSerialized } from "#domain/items.js";
import { comparable } from "#domain/text.js";
import { unitCodeOf } from "#domain/units.js";
import { groupBy } from "./groupBy.js";
import { isImportedId, serialIdOf } from "./ids.js";
import { codeKeyOf } from "./likeness.js";
import { settleDoubt } from "./match.js";
import { joinNotes } from "./merge.js";
import { quoted } from "./reading/cells.js";
import { askInChunks } from "./stock.js";

const IDENTIFYING = ["niin", "fsc", "partNumber", "nomenclature", "unitOfIssue", "location"];
const SERIAL_COLUMNS = { condition: "condition", notes: "serialNotes", dueOn: "serialDueOn", dueFor: "serialDueFor" };
const STATUS_WORDS = { on_hand: "on hand", turned_in: "out of the unit" };

const awayOf = ({ quantityOut, quantityMissing }) => quantityOut + quantityMissing;
const isPlainNumber = (text) => /^[\d.,]+$/.test(text);
const spaced = (text) => text.replace(/\s+/g, " ");

/** Whether a cell says what is stored, allowing for what a spreadsheet or a typist does to it. */
function saysTheSame(field, written, stored, { isExport, isDateOrderOpen }) {
  if ((written ?? "") === (stored ?? "")) return true;
  if (typeof written !== "string" || typeof stored !== "string") return false;
  if (field === "dueOn") return isDateOrderOpen && written.replace(/-(..)-(..)/, "-$2-$1") === stored;
  const hasLostZeros =
    isPlainNumber(stored) && written.length < stored.length && codeKeyOf(written) === codeKeyOf(stored);
  if (hasLostZeros) return true;
  if (isExport) return spaced(written) === spaced(stored);
  if (field === "unitOfIssue") return unitCodeOf(written) === unitCodeOf(stored);
  return field === "notes"
    ? comparable(stored).includes(comparable(written))
    : comparable(written) === comparable(stored);
}

function editsOf(fields, written, stored, reading) {
  const edits = {};
  for (const field of fields) {
    if (written[field] !== undefined && !saysTheSame(field, written[field], stored[field], reading))
      edits[field] = written[field];
  }
  return edits;
}

/** Why an edit is not made. Those that the write path would refuse are caught here, since each would open a review. */
function objectionTo(field, to, { isEditedSince }, item) {
  if (isEditedSince && IDENTIFYING.includes(field)) {
    return `This was changed to ${quoted(item[field] ?? "")} after the row was first imported, so it is kept.`;
  }
  if (field === "unitOfIssue" && item.hasHistory)
    return `The unit stays ${item.unitOfIssue}: the item has transactions.`;
  if (field !== "category") return undefined;
  const after = { category: to };
  if (item.hasHistory && isSerialized(after) !== isSerialized(item)) {
    return "An item with transactions cannot become or stop being serialized.";
  }
  if (isLent(after) && !Number.isInteger(item.quantity))
    return "The category stays: tools are counted in whole numbers.";
  if (!isLent(after) && awayOf(item) > 0) return "The category stays: some of this tool is signed out, lost or broken.";
}

function compareFields(entry, item, findings) {
  const { stated, hasNotes, reading } = entry;
  // A condition is kept as a note, and must not take the place of the item's own.
  if (stated.notes && !hasNotes) stated.notes = joinNotes(item.notes, stated.notes) ?? item.notes;
  const edits = editsOf(Object.keys(stated), stated, item, reading);
  for (const [field, to] of Object.entries(edits)) {
    const objection = objectionTo(field, to, entry, item);
    if (objection) {
      findings.warning(entry.rows[0], field, objection);
      delete edits[field];
    } else entry.changes.push({ field, from: item[field], to });
  }
  entry.edits = edits;
}

/** Each written serial's stored one: by its number, by the id that an import gave it, or without its leading zeros. */
function pairSerials(entry) {
  const open = new Set(entry.existing.serials ?? []);
  const pairs = new Map();
  const ways = [
    [({ serialNumber }) => comparable(serialNumber)],
    [({ serialNumber }) => serialIdOf(entry.id, serialNumber), ({ id }) => id],
    [({ serialNumber }) => codeKeyOf(serialNumber)],
  ];
  for (const [keyOfWritten, keyOfStored = keyOfWritten] of ways) {
    const stored = groupBy(open, keyOfStored);
    for (const serial of entry.serials.filter((written) => !pairs.has(written))) {
      const found = stored.get(keyOfWritten(serial))?.pop();
      if (found) pairs.set(serial, found);
      open.delete(found);
    }
  }
  return { pairs, unlisted: [...open] };
}

function compareSerial(entry, written, stored, findings) {
  const { serialNumber } = stored;
  const edits = editsOf(Object.keys(SERIAL_COLUMNS), written, stored, entry.reading);
  for (const [field, to] of Object.entries(edits)) {
    entry.changes.push({ field: SERIAL_COLUMNS[field], serialNumber, from: stored[field], to });
  }
  if (Object.keys(edits).length) entry.serialEdits.push({ row: written.row, stored, edits });
  const holder = written.status === "issued" && written.loan.holder;
  if (written.status === stored.status && (!holder || comparable(holder) === comparable(stored.holder))) return;
  const status = stored.holder ? `issued to ${stored.holder}` : (STATUS_WORDS[stored.status] ?? stored.status);
  const message = `Serial ${serialNumber} is ${status} here, and an import does not change that. Record any movement on the item.`;
  findings.warning(written.row, "serialStatus", message);
}

/** Leaves in `entry.serials` those that the item lacks. */
function compareSerials(entry, { findings, questions }) {
  const { pairs, unlisted } = pairSerials(entry);
  for (const [written, stored] of pairs) compareSerial(entry, written, stored, findings);
  entry.serials = entry.serials.filter((serial) => !pairs.has(serial));
  // A serial that the file lacks may be one of its new ones, typed another way by hand or in an export.
  const mayBeRetyped = unlisted.length > 0 && (entry.exportId || !isImportedId(entry.id));
  if (!mayBeRetyped) return;
  entry.serials = entry.serials.filter(({ row, serialNumber }) => {
    if (settleDoubt(questions, row) === "new") return true;
    const message = `Serial ${serialNumber} may be serial ${unlisted[0].serialNumber}, which the file lacks, so it is not added.`;
    findings.problem(row, "serialNumber", message, "left_out");
    return false;
  });
}

function compareQuantity(entry, item, { findings, questions, seenVersion }) {
  const { quantity, rows, stated } = entry;
  if (quantity === undefined || quantity === item.quantity || isSerialized(item) || isSerialized(entry)) return;
  const [row] = rows;
  const differs = `The file has ${quantity} ${stated.unitOfIssue ?? item.unitOfIssue}, and the record ${item.quantity} ${item.unitOfIssue}.`;
  const unit = entry.edits.unitOfIssue ?? item.unitOfIssue;
  const isInAnotherUnit = stated.unitOfIssue && unitCodeOf(stated.unitOfIssue) !== unitCodeOf(unit);
  if (isInAnotherUnit || (isLent({ ...item, ...entry.edits }) && !Number.isInteger(quantity))) {
    return findings.warning(row, "quantity", `${differs} Use Count on the item.`);
  }
  const options = ["keep", "count"];
  const forAll = questions.settle("counts", null, row, () => ({ options, usual: "keep" }));
  const id = `count:${row}`;
  entry.count = {
    id,
    options,
    answer: questions.answerTo(id, options, forAll.answer),
    from: item.quantity,
    to: quantity,
  };
  if (entry.count.answer === "keep")
    return findings.warning(row, "quantity", `${differs} The recorded quantity is kept.`, "differs");
  if (!(item.version > seenVersion)) return;
  entry.count.answer = "keep";
  findings.warning(row, "quantity", `${differs} The item changed after the preview, so this count is not recorded.`);
}

function compareWhatIsAway(entry, item, findings) {
  const inFile = totalOf(entry.away);
  if (inFile && inFile !== awayOf(item)) {
    const message = `The file has ${inFile} signed out, lost or broken, and the record ${awayOf(item)}. Record any movement on the item.`;
    findings.warning(entry.away[0].row, "serialStatus", message);
  }
  entry.away = [];
}

function compare(entry, item, context) {
  const reading = { isExport: !!entry.exportId, isDateOrderOpen: context.questions.isOpen("dateOrder") };
  Object.assign(entry, { changes: [], serialEdits: [], version: item.version, reading });
  compareFields(entry, item, context.findings);
  compareQuantity(entry, item, context);
  compareWhatIsAway(entry, item, context.findings);
  if (!entry.serials) return;
  if (isSerialized({ ...item, ...entry.edits })) return compareSerials(entry, context);
  const message = "This item is here without serial numbers, so this one is not added.";
  for (const { row } of entry.serials.splice(0)) context.findings.problem(row, "serialNumber", message, "left_out");
}

/**
 * Works out what each entry would do to its existing item: `edits` and `serialEdits`, listed for people in `changes`;
 * new `serials`; and a `count` to offer. Who holds what is never changed from a file.
 */
export async function findDifferences(ask, entries, context) {
  const byId = new Map(entries.filter(({ existing }) => existing).map((entry) => [entry.id, entry]));
  for await (const items of askInChunks(ask, "itemsWithIds", [...byId.keys()])) {
    for (const item of items) compare(byId.get(item.id), item, context);
  }
}
