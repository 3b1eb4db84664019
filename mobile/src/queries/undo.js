import { personWithId } from "@benchstock/domain/changes/people.js";
import { oppositeOf } from "@benchstock/domain/changes/undo.js";
import { idFrom } from "@benchstock/domain/ids.js";
import { linesThatCount, withUndone } from "@benchstock/domain/undone.js";
import { previewChange } from "../sync/prepare.js";

const NOTES = { receive: "Receipt undone" };

/** The change, but for its `clientId`, that undoes a transaction; or null. A tool goes back out as it was lent. */
export function undoOf({ state }, transaction) {
  const holder = personWithId(state, transaction.personId)?.name;
  const change = oppositeOf(transaction, { holder, note: NOTES[transaction.type] });
  return change?.type === "issue" ? { ...change, dueAt: state.loan(transaction.loanId)?.dueAt } : change;
}

/** What undoing a transaction would do, as `{effect}` or `{refusal}`. Null if it is too old to be on the device. */
export function previewUndo(view, { id }) {
  const transaction = view.state.transaction(id);
  const change = transaction && undoOf(view, transaction);
  return change ? previewChange(view, { ...change, clientId: idFrom(id, "preview") }) : null;
}

/** A serial that has gone out again did come back, and an Undo would lend it to someone who no longer has it. */
function hasGoneOutSince(view, { type, itemId, serialId, occurredAt }) {
  if (type !== "turn_in" || !serialId) return false;
  const later = view.state.movementsAfter({ itemId, occurredAt }).filter((line) => line.serialId === serialId);
  return linesThatCount(later.map((line) => markedLine(view, line))).some((line) => line.type === "issue");
}

export const canUndo = (view, transaction) =>
  !!previewUndo(view, transaction)?.effect && !hasGoneOutSince(view, transaction);

export const isUndone = (view, { id }) => view.state.transactionsUndoing(id).length > 0;

/** A line with how much of it is `undone`, by the server's word or by this device's own rows. */
export const markedLine = (view, line) => withUndone(line, view.state.transactionsUndoing(line.id));
