import { CAUSES, isUnserviceableLine } from "../custody.js";
import { invalidField, Refusal } from "../errors.js";
import { isLent } from "../items.js";
import { addQuantities } from "../quantity.js";
import { standingId } from "./loans.js";

const OPPOSITE = { issue: "turn_in", turn_in: "issue", receive: "adjust" };

/** A turn-in that only said whose an unrecorded return was has put nothing on the shelf to take off again. */
const isPairing = ({ type, serialId, delta }) => type === "turn_in" && !serialId && delta === 0;

/** The fields of the change that undoes a transaction, or null if none can. A serial's receipt is undone in its editor. */
export function oppositeOf(transaction, { holder, note }) {
  const { id, type, itemId, serialId, serialStatus, quantity, toFrom, personId, jobRef } = transaction;
  const { loanId, equipment, fitted } = transaction;
  const ofReport = { kind: "incident.settle", incidentId: id, itemId, result: "undone" };
  if (isUnserviceableLine(transaction)) return ofReport;
  if (transaction.transferId || transaction.undoes || transaction.basis || transaction.explainedBy) return null;
  if (CAUSES.includes(type)) return ofReport;
  if (type === "fit") return { kind: "loan.fit", loanId, itemId, undoes: id };
  if (!OPPOSITE[type] || isPairing(transaction)) return null;
  if (serialId && serialStatus !== { issue: "issued", turn_in: "on_hand" }[type]) return null;
  const common = { kind: "transaction", type: OPPOSITE[type], itemId, jobRef, note, undoes: id, isUndo: true };
  if (type === "receive") return { ...common, quantity: -quantity };
  const where = { equipment, ...(fitted && type === "turn_in" && { fitted }) };
  return { ...common, ...where, serialId, quantity, personId, toFrom: holder ?? toFrom };
}

/** Reads the transaction that a change undoes, and those that have undone it so far. */
export function readUndone(state, { undoes }) {
  const id = standingId(state, undoes);
  state.unrecordedReturn(id);
  return { id, original: state.transaction(id), undoing: state.transactionsUndoing(id) };
}

const MOST_UNDOS_FOLLOWED = 5;

/** The issue that began the loan or the fitting that a line ended, though Undos of earlier such lines have opened it again. */
export function firstIssueOf(state, { loanId, issueId }, followed = 0) {
  const opening = state.transaction(loanId ?? issueId);
  const undone = followed < MOST_UNDOS_FOLLOWED && state.transaction(opening?.undoes);
  return (undone && firstIssueOf(state, undone, followed + 1)) || opening;
}

/** An Undo says that something never happened, so it has that thing's time. A tool's turn-in names its loan either way. */
export function timeOfUndone(state, { type, itemId, undoes, isUndo }) {
  const item = undoes && state.item(itemId);
  if (!item || (type === "turn_in" && isLent(item) && !isUndo)) return undefined;
  const id = standingId(state, undoes);
  // A device keeps open loans and returns for longer than it keeps the ledger.
  return state.transaction(id)?.occurredAt ?? (isLent(item) && (state.loan(id) ?? state.unrecordedReturn(id))?.since);
}

/** A transaction is undone once, though a consumable may come back in parts. */
export function checkUndo({ state, change, hasWholeLedger }) {
  const { id, original, undoing } = readUndone(state, change);
  // It may be too old for a phone to hold.
  if (!original && change.type === "turn_in" && !hasWholeLedger) return;
  if (!original && change.type === "issue" && state.unrecordedReturn(id)) return;
  if (!original) throw new Refusal("not_found", { message: "The transaction to undo was not found." });
  if (isUnserviceableLine(original)) throw invalidField("undoes", "Settle its report as undone instead.");
  const isOpposite =
    OPPOSITE[original.type] === change.type && (change.quantity ?? 1) > 0 === (change.type !== "adjust");
  if (!isOpposite || original.transferId || isPairing(original) || original.itemId !== change.itemId) {
    throw invalidField("undoes", "This is not the opposite of that transaction.");
  }
  const undone = [...undoing, change].reduce((sum, { quantity }) => addQuantities(sum, Math.abs(quantity ?? 1)), 0);
  if (undone <= original.quantity) return;
  const message = undoing.length
    ? undefined
    : `That transaction was for only ${original.quantity} ${original.unitOfIssue}.`;
  throw new Refusal("already_undone", { message });
}
