import { updateItem } from "#domain/changes/updateItem.js";
import { refusalOf } from "#domain/errors.js";
import { comparable } from "#domain/text.js";
import { isImportedId } from "./ids.js";
import { isUnderMinimum, joinNotes, UNDER_MINIMUM } from "./merge.js";

const SERIAL_COLUMNS = { notes: "serialNotes", dueOn: "serialDueOn", dueFor: "serialDueFor" };
const KEPT = "Where the file differs from a value that may be newer in the app, the app's is kept.";
export const SIDES = ["app", "file"];

export const conflictAnswer = (questions, row) =>
  questions.settle("conflicts", null, row, () => ({ options: SIDES, usual: "app", assumed: KEPT })).answer;

export const isTicked = ({ answer }) => answer === "file";
export const editsOf = (changes) => Object.fromEntries(changes.filter(isTicked).map(({ edit, to }) => [edit, to]));

/** Why an edit is not made. The write path's own rule is asked beforehand, since a refusal there opens a review. */
function objectionTo(field, to, stored, siblings, actor) {
  const isTaken = (other) => other !== stored && comparable(other.serialNumber) === comparable(to);
  if (siblings) return field === "serialNumber" && siblings.some(isTaken) && `This item already has a serial ${to}.`;
  const context = { actor, state: { item: () => stored }, change: { itemId: stored.id, [field]: to } };
  const refusal = refusalOf(() => updateItem.check(context, "manageItems"));
  return refusal && (refusal.details?.[field] ?? refusal.message);
}

/** A date that was read the usual way round may be the stored one, and a list's note may be a part of the stored one. */
function isImplied(field, to, from, { isExport }, questions) {
  if (field === "notes") return !isExport && comparable(from).includes(comparable(to));
  return field === "dueOn" && questions.isOpen("dateOrder") && to?.replace(/-(..)-(..)/, "-$2-$1") === from;
}

/**
 * Adds to `entry.changes` what the file has changed in a record: `{id, field, from, to, isConflict, answer}`.
 * `siblings` are the item's serials, if the record is one of them.
 */
export function findEdits(entry, comparison, { row, stored, siblings }, { findings, questions, seenVersion, member }) {
  const { written, base, isExport } = comparison;
  // A list may fill in what was left empty on an item that was added by hand.
  const mayFillIn = !isExport && !isImportedId(stored.id);
  // With no base, nothing shows that this record was there for the preview.
  const isUnseen = !base && stored.version > seenVersion;
  for (const edit in written) {
    const from = stored[edit];
    if (!comparison.isChangedInFile(edit) || comparison.agrees(edit, from)) continue;
    const isConflict = base?.[edit] ? comparison.isConflict(edit, from) : !!from || !(base || mayFillIn);
    if ((isConflict || edit === "dueOn") && isImplied(edit, written[edit], from, comparison, questions)) continue;
    // A condition is kept as a note, and must not take the place of the item's own.
    const isAdded = edit === "notes" && !siblings && !entry.hasNotes;
    const to = isAdded ? (joinNotes(from, written.notes) ?? from) : written[edit];
    const field = (siblings && SERIAL_COLUMNS[edit]) ?? edit;
    const objection = objectionTo(edit, to, stored, siblings, member);
    if (objection) {
      (entry.objections ??= []).push({ stored: comparison.stored, edit });
      findings.warning(row, field, objection);
      continue;
    }
    const id = `change:${row}:${field}${siblings ? `:${stored.serialNumber}` : ""}`;
    const isAsked = isConflict && !isAdded;
    const { answer } = questions.choice(id, SIDES, isAsked ? conflictAnswer(questions, row) : "file");
    const change = { id, answer, row, field, edit, stored: comparison.stored, from, to, isConflict: isAsked };
    if (isUnseen) holdBack(change, findings);
    entry.changes.push(change);
  }
}

export function holdBack(change, findings) {
  if (!isTicked(change)) return;
  change.answer = "app";
  findings.warning(change.row, change.field, "This was changed in the app after the preview, so it is kept.");
}

/** Unticks the levels that would leave an item with a minimum above its stock-to level. */
export function checkLevels({ changes, rows }, item, findings) {
  const levels = changes.filter((change) => isTicked(change) && ["minLevel", "stockTo"].includes(change.field));
  if (!levels.length || !isUnderMinimum({ ...item, ...editsOf(levels) })) return;
  for (const change of levels) change.answer = "app";
  findings.problem(rows[0], levels[0].field, `${UNDER_MINIMUM} The levels stay as they are.`, "left_out");
}
